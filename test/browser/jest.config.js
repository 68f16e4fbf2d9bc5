const { createNodeProject } = require('../setup/projects');

module.exports = {
  ...createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts']),
  globalSetup: '<rootDir>/test/browser/harness/globalSetup.js',
  globalTeardown: '<rootDir>/test/browser/harness/globalTeardown.js',
  testTimeout: 240_000,
};
