const HERMES_MESSAGE = 'Hermes does not have this.';
const ENTRY_MESSAGE = 'Behaviour differs only through the services that an entry point hands in.';

const MISSING_METHODS = ['toSorted', 'toReversed', 'toSpliced'];
const MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
const MISSING_GLOBALS = ['Buffer', 'crypto', 'document', 'localStorage', 'WebAssembly', 'window'];

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
    { name: '__DEV__', message: ENTRY_MESSAGE },
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
    ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
  ],
};

const WEB_BRANCH_SELECTORS = [
  "BinaryExpression[left.property.name='OS'][right.value='web']",
  "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
].map((selector) => ({ selector, message: ENTRY_MESSAGE }));

const ENVIRONMENT_SELECTOR = {
  selector: "MemberExpression[object.name='process'][property.name='env']",
  message: 'Only index.ts reads the environment.',
};

module.exports = { ENVIRONMENT_SELECTOR, HERMES_RULES, WEB_BRANCH_SELECTORS };
