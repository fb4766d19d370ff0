const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jsxA11y = require('eslint-plugin-jsx-a11y');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>: the package root adds 2,200 modules.',
};

const RAW_PRIMITIVE_IMPORTS = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Modal', 'Pressable', 'Switch', 'Text', 'TextInput', 'TouchableOpacity'],
  message: 'Use the primitive from src/ui.',
};

const ACCESSIBILITY_SYNTAX = [
  {
    selector:
      'JSXOpeningElement[name.name="Pressable"]:not(:has(JSXAttribute[name.name=/^(role|aria-hidden)$/]))',
    message: 'A Pressable needs a role.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(Pressable|TextInput)$/]:not(:has(JSXAttribute[name.name=/^aria-(label|hidden)$/]))',
    message: 'A control needs an aria-label that starts with its visible text.',
  },
];

const DESIGN_SYSTEM_SYNTAX = [
  { selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]', message: 'Use a colour from src/ui/tokens.' },
  { selector: 'Property[key.name=/^font(Size|Family|Weight)$/]', message: 'Use a Text variant.' },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'User text needs a translation key.' },
];

const HERMES_MESSAGE = 'Hermes lacks this built-in.';

const NON_HERMES_PROPERTIES = [
  ...['toSorted', 'fromAsync', 'fromHex', 'toHex', 'fromBase64', 'toBase64'].map((property) => ({
    property,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const NON_HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // An iterator helper, such as `map.values().filter()`.
  'MemberExpression[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!="Object"][property.name!="next"]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const BROWSER_PROP_SYNTAX = {
  selector:
    'JSXAttribute[name.name=/^(tabIndex|touchAction)$/], JSXAttribute[value.value="main"], Property[key.name=/^outline[A-Z]/]',
  message: 'Only a browser uses this prop. Put it in dev/simulator.',
};

const RAW_STRING_SYNTAX = {
  selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
  message: 'React Native renders a string only inside Text.',
};

const SOURCE_SYNTAX = [...NON_HERMES_SYNTAX, BROWSER_PROP_SYNTAX, RAW_STRING_SYNTAX];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript resolves these already, and the rules parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [
      { rules: Object.assign({}, ...typescriptEslint.configs.strictTypeChecked.map(({ rules }) => rules)) },
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'jsx-a11y': jsxA11y },
    rules: {
      'jsx-a11y/aria-props': 'error',
      'jsx-a11y/aria-proptypes': 'error',
      'jsx-a11y/aria-role': 'error',
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'localStorage',
        'navigator',
        'fetch',
        'Buffer',
      ],
      'no-restricted-imports': ['error', { paths: [ICON_ROOT_IMPORT] }],
      'no-restricted-properties': ['error', ...NON_HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...SOURCE_SYNTAX, ...ACCESSIBILITY_SYNTAX],
    },
  },
  {
    files: ['src/{app,screens}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [ICON_ROOT_IMPORT, RAW_PRIMITIVE_IMPORTS] }],
      'no-restricted-syntax': ['error', ...SOURCE_SYNTAX, ...DESIGN_SYSTEM_SYNTAX],
    },
  },
]);
