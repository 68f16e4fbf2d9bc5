/** Each directory may import only from the ones listed for it. */
const LAYERS = {
  app: ['components', 'domains', 'core', 'tokens'],
  components: ['domains', 'core', 'tokens'],
  domains: ['core', 'tokens'],
  device: ['core'],
  core: [],
  tokens: [],
  'map-page': ['domains', 'core'],
};
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'scripts'];

const LAYER_ZONES = [
  ...Object.entries(LAYERS).map(([target, allowed]) => ({
    target,
    from: [...Object.keys(LAYERS), ...DEVELOPMENT_DIRECTORIES].filter(
      (directory) => directory !== target && !allowed.includes(directory),
    ),
    message: `${target}/ may import from: ${allowed.join(', ') || 'no other directory'}.`,
  })),
  { target: ['App.tsx', 'index.ts'], from: DEVELOPMENT_DIRECTORIES },
];

const BARRELS = {
  regex: '^(date-fns(/locale)?|lucide-react-native(/icons)?|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'This bundles the whole package. Import the single function, icon or font weight.',
};

const NATIVE_MODULES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-ml-kit/*',
    '/react-native-webview',
    ...[
      'asset',
      'calendar',
      'constants',
      'crypto',
      'document-picker',
      'file-system',
      'haptics',
      'image-manipulator',
      'image-picker',
      'localization',
      'location',
      'notifications',
      'sharing',
      'sqlite',
    ].map((name) => `/expo-${name}`),
  ],
  allowTypeImports: true,
  message: 'Only device/ imports this module. Use useServices().',
};

const REACT_NATIVE = {
  regex: '^(react-native|expo-router)',
  allowTypeImports: true,
  message: 'Rules run in plain Node. Only the hooks of a domain may import React Native.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

function createImportRestrictions(shippedFiles) {
  return [
    { files: shippedFiles, rules: restrictImports(BARRELS, NATIVE_MODULES) },
    { files: ['device/**'], rules: restrictImports(BARRELS) },
    {
      files: ['domains/**/*.ts'],
      ignores: ['**/hooks.ts', '**/use*.ts'],
      rules: restrictImports(BARRELS, NATIVE_MODULES, REACT_NATIVE),
    },
  ];
}

module.exports = { createImportRestrictions, LAYER_ZONES };
