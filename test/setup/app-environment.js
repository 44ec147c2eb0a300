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
