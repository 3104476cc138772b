jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Jest does not compile global.css, so useCSSVariable has no values without this mock.
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (names) => {
    const getValue = (name) => (name.startsWith('--color-') ? '#808080' : undefined);
    return Array.isArray(names) ? names.map(getValue) : getValue(names);
  },
}));
