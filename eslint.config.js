const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEV_CODE = {regex: '(^|/)dev/', message: 'Production code must not import from dev/.'};
const SERVER_CODE = {
  regex: '/server/(?!src/domain/)',
  message: 'The app may import only server/src/domain from the server.',
};
const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-background-fetch',
    'react-native-blob-util',
    'react-native-camera-kit',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-sensitive-info',
    'react-native-share',
    'react-native-sse',
    'react-native-webview',
    '**/platform/native/*',
  ],
  message: 'Use an interface from src/platform. Only src/platform/native imports native libraries.',
};
const HTTP_CLIENT = {group: ['axios'], message: 'Only src/services sends HTTP requests.'};
const SCREENS = {regex: '/screens/', message: 'Only navigation and screens import screens.'};
const USER_INTERFACE = {
  regex: '^react$|^react-native$|/(screens|components|hooks|context|navigation)/',
  allowTypeImports: true,
  message: 'Services are plain TypeScript and must not depend on the user interface.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [DEV_CODE, SERVER_CODE, ...patterns]},
      ],
    },
  };
}

module.exports = [
  {ignores: ['server/', '**/build/', '**/dist/', 'test-results/', 'src/types/api.generated.ts']},
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-bitwise': 'off',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      'react-native/no-color-literals': 'error',
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], [NATIVE_LIBRARIES, HTTP_CLIENT]),
  restrictImports(
    ['src/{components,context,hooks,theme,utils}/**/*.{ts,tsx}'],
    [NATIVE_LIBRARIES, HTTP_CLIENT, SCREENS],
  ),
  restrictImports(['src/services/**/*.ts'], [NATIVE_LIBRARIES, USER_INTERFACE]),
  restrictImports(['src/platform/native/**/*.{ts,tsx}'], [HTTP_CLIENT, SCREENS]),
];
