import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// UI libraries ship their own browser renderers as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const APP_SOURCE_PATH_PATTERN = /^(?!.*node_modules).*\.tsx?$/;
// The one library component that relies on the worklets plugin in a browser.
const SWIPEABLE_PATH_PATTERN = /ReanimatedSwipeable\.js$/;
const WORKLET_SOURCE_PATTERN =
  /react-native-(reanimated|gesture-handler|worklets)|'worklet'/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [APP_SOURCE_PATH_PATTERN, SWIPEABLE_PATH_PATTERN],
      code: WORKLET_SOURCE_PATTERN,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.tsx')
            ? ['typescript', 'jsx']
            : ['typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../build/vite',
  plugins: [workletsPlugin],
  base: './',
  define: {
    __DEV__: process.env.NODE_ENV !== 'production',
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: {extensions: EXTENSIONS},
    },
  },
  server: {host: '127.0.0.1'},
  build: {
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {input: `${import.meta.dirname}/phone.html`},
  },
});
