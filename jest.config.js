const { createNodeProject, createPhoneProject } = require('./test/setup/projects');

module.exports = {
  // The first screen test of a fresh clone waits for Babel to transform React Native.
  testTimeout: 300_000,
  // Each screen test file loads the whole app, so a worker's heap grows until it is restarted.
  workerIdleMemoryLimit: '800MB',
  projects: [
    createNodeProject('node', ['<rootDir>/test/**/*.test.ts', '!**/test/browser/**']),
    createPhoneProject('ios', ['<rootDir>/test/**/*.test.tsx']),
    createPhoneProject('android', ['<rootDir>/test/**/*.test.tsx']),
  ],
};
