import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

function mockView(testID) {
  const { createElement } = jest.requireActual('react');
  return { __esModule: true, default: (props) => createElement('View', { testID, ...props }) };
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/datetimepicker', () => mockView('date-time-picker'));
jest.mock('react-native-linear-gradient', () => mockView());
jest.mock('react-native-maps', () => ({ ...mockView('map'), Marker: mockView('pin').default }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-video', () => mockView('video'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
