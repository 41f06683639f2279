/* global jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Screens use Skia only to draw outlines. The end-to-end tests run the real library.
jest.mock('@shopify/react-native-skia', () => ({Canvas: () => null, Path: () => null}));

require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();
// The first render of a screen loads its modules, which can exceed the default of 1 s.
require('@testing-library/react-native').configure({asyncUtilTimeout: 5000});
