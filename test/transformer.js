const {createTransformer: createSwcTransformer} = require('@swc/jest');
const {createTransformer: createBabelTransformer} = require('babel-jest');

// Babel takes minutes to compile the app and its libraries, so SWC compiles
// every file that does not need the worklets plugin.

const FLOW_SOURCE_PATTERN = /@(no)?flow/;
const WORKLET_PATH_PATTERN = /^(?!.*node_modules)|ReanimatedSwipeable/;
const WORKLET_SOURCE_PATTERN =
  /react-native-(reanimated|gesture-handler|worklets)|'worklet'/;

function createSwcOptions(parser) {
  return {
    jsc: {
      parser,
      target: 'es2022',
      transform: {
        react: {runtime: 'automatic'},
        // Metro's preset assigns class fields, and React Native relies on that.
        useDefineForClassFields: false,
      },
    },
    // As in babel.config.js, a module loads on first use.
    module: {lazy: {patterns: ['.*']}},
  };
}

const workletTransformer = createBabelTransformer();
const flowTransformer = createSwcTransformer(
  createSwcOptions({
    syntax: 'flow',
    jsx: true,
    all: true,
    components: true,
    enums: true,
  }),
);
const defaultTransformer = createSwcTransformer(createSwcOptions());

function getTransformer(source, filePath) {
  if (
    WORKLET_PATH_PATTERN.test(filePath) &&
    WORKLET_SOURCE_PATTERN.test(source)
  ) {
    return workletTransformer;
  }
  return FLOW_SOURCE_PATTERN.test(source)
    ? flowTransformer
    : defaultTransformer;
}

module.exports = {
  getCacheKey: (source, filePath, options) =>
    getTransformer(source, filePath).getCacheKey(source, filePath, options),
  process: (source, filePath, options) =>
    getTransformer(source, filePath).process(source, filePath, options),
};
