const path = require('node:path');

const { transformSync } = require('esbuild');

// Much faster than Babel. It does not hoist jest.mock, which tests of pure modules do not need.
module.exports = {
  process(source, filePath) {
    const { code, map } = transformSync(source, {
      loader: path.extname(filePath).slice(1),
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      sourcefile: filePath,
      sourcemap: 'both',
    });
    return { code, map };
  },
};
