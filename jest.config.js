// Workers inherit this, so results do not depend on the machine. See test/support/timeZones.ts.
process.env.TZ = 'UTC';

const SQL_TRANSFORM = { '\\.sql$': '<rootDir>/test/setup/sqlTransformer.js' };
const ROOT_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };
const ESM_ONLY_PACKAGES = 'fast-png|iobuffer';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?(dist|ios|android|\\.expo)/'],
};

function createNodeProject(displayName, options) {
  return {
    ...sharedOptions,
    displayName,
    transform: { '\\.[jt]sx?$': '<rootDir>/test/setup/esbuildTransformer.js', ...SQL_TRANSFORM },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES})/)`],
    moduleNameMapper: ROOT_ALIAS,
    // Reading a global through Jest's sandbox is slow enough to dominate numeric code.
    sandboxInjectedGlobals: ['Math'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
    ...options,
  };
}

function createPhoneProject(platform, options) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    transform: SQL_TRANSFORM,
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
      ...otherPatterns,
    ],
    moduleNameMapper: {
      ...ROOT_ALIAS,
      // The preset resolves lucide's .mjs build, which it does not transform.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: ['<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
    ...options,
  };
}

module.exports = {
  // The first screen test of a fresh clone waits for Babel to transform React Native.
  testTimeout: 300_000,
  projects: [
    createNodeProject('node', {
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/browser/'],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
