require('react-native-reanimated').setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-element-dropdown renders its list only after measureInWindow invokes the callback.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measureInWindow.mockImplementation(
  callback => callback(0, 0, 300, 40),
);

// NativeWind skips component registration when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require('../../build/native-styles.json'),
);

// The preset runs as iOS, whose BackHandler ignores listeners.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const { AppState, DeviceEventEmitter } = require('react-native');
AppState.currentState = 'active';
AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState.${type}`, listener);

// Testing Library's own cleanup first yields, which lets list and tab timers update outside act().
afterEach(() => require('@testing-library/react-native').cleanup());
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});

// The test renderer has no native view tags, and the bottom sheet warns without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
