const path = require('node:path');

// Workers inherit this, so results do not depend on the machine. See test/support/timeZones.ts.
process.env.TZ = 'UTC';

const SCRIPT_PATTERN = '\\.[jt]sx?$';

const sharedOptions = {
  rootDir: path.resolve(__dirname, '../..'),
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?(dist|ios|android|\\.expo)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.sql$': '<rootDir>/test/setup/sqlTransformer.js',
    '\\.tsv$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    transform: {
      ...sharedOptions.transform,
      [SCRIPT_PATTERN]: '<rootDir>/test/setup/esbuildTransformer.js',
    },
    // Reading a global through Jest's sandbox is slow enough to dominate numeric code.
    sandboxInjectedGlobals: ['Math'],
  };
}

function createPhoneProject(platform, testMatch) {
  const [, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPT_PATTERN];
  return {
    ...sharedOptions,
    id: `termbell-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: {
      ...sharedOptions.transform,
      [SCRIPT_PATTERN]: ['<rootDir>/test/setup/babelTransformer.js', babelOptions],
    },
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // The preset resolves lucide's .mjs build, which it does not transform.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: ['<rootDir>/test/support/renderCounts.ts', '<rootDir>/test/setup/nativeModules.ts'],
  };
}

module.exports = { createNodeProject, createPhoneProject };
