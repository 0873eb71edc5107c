module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // Metro inlines requires, so a module loads on first use. Jest does the
      // same, and a test file loads only the screens that it opens.
      api.env('test') ? {lazyImportExportTransform: () => true} : {},
    ],
  ],
  plugins: [
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
});
