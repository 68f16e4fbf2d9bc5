const babelJest = require('babel-jest');

// Metro handles `import()` itself, so the preset leaves it in, and Jest's sandbox cannot run it.
function hasDynamicImport(source, filePath) {
  return !filePath.includes('node_modules') && source.includes('import(');
}

// babel-jest keys its cache on the whole Jest config. Without that, the screen benchmarks and an
// edited config reuse the transformed React Native, which takes minutes to produce.
module.exports = {
  createTransformer(babelOptions) {
    const plainTransformer = babelJest.createTransformer(babelOptions);
    const importTransformer = babelJest.createTransformer({
      ...babelOptions,
      plugins: ['dynamic-import-node'],
    });
    const getTransformer = (source, filePath) =>
      hasDynamicImport(source, filePath) ? importTransformer : plainTransformer;

    return {
      canInstrument: true,
      process: (source, filePath, options) =>
        getTransformer(source, filePath).process(source, filePath, options),
      getCacheKey: (source, filePath, options) =>
        getTransformer(source, filePath).getCacheKey(source, filePath, {
          ...options,
          configString: '',
        }),
    };
  },
};
