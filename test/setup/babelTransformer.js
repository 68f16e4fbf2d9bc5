const babelJest = require('babel-jest');

// babel-jest keys its cache on the whole Jest config. Without that, the screen benchmarks and an
// edited config reuse the transformed React Native, which takes minutes to produce.
module.exports = {
  createTransformer(babelOptions) {
    const transformer = babelJest.createTransformer(babelOptions);
    return {
      ...transformer,
      getCacheKey: (source, filePath, options) =>
        transformer.getCacheKey(source, filePath, { ...options, configString: '' }),
    };
  },
};
