/* eslint-env jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();
// The first render of a screen loads its modules, which can exceed the default of 1 s.
require('@testing-library/react-native').configure({asyncUtilTimeout: 5000});
