const {createTransformer: createSwcTransformer} = require('@swc/jest');
const {createTransformer: createBabelTransformer} = require('babel-jest');

// Babel takes minutes to compile the app and its libraries, so SWC compiles
// every file that needs neither Flow nor the worklets plugin.

const FLOW_SOURCE_PATTERN = /@(no)?flow/;
const WORKLET_PATH_PATTERN = /^(?!.*node_modules)|ReanimatedSwipeable/;
const WORKLET_SOURCE_PATTERN =
  /react-native-(reanimated|gesture-handler|worklets)|'worklet'/;

// Metro inlines requires, so a module loads on first use. Both compilers do
// the same, and a test file loads only the screens that it opens.
const babelTransformer = createBabelTransformer();
const swcTransformer = createSwcTransformer({
  jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}},
  module: {lazy: {patterns: ['.*']}},
});

function getTransformer(source, filePath) {
  const needsBabel =
    FLOW_SOURCE_PATTERN.test(source) ||
    (WORKLET_PATH_PATTERN.test(filePath) &&
      WORKLET_SOURCE_PATTERN.test(source));
  return needsBabel ? babelTransformer : swcTransformer;
}

module.exports = {
  getCacheKey: (source, filePath, options) =>
    getTransformer(source, filePath).getCacheKey(source, filePath, options),
  process: (source, filePath, options) =>
    getTransformer(source, filePath).process(source, filePath, options),
};
