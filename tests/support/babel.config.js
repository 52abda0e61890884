module.exports = {
  extends: '../../babel.config.js',
  overrides: [
    {
      // Each test file loads the app anew. With this, it loads and transforms only the library modules that it uses.
      test: /node_modules/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
