const nodeProject = require('../setup/node-project');

/** Runs the driver, tunnel and key suites on `deviceTransport`, with the device's Buffer and stream packages. */
module.exports = {
  ...nodeProject,
  displayName: 'device-runtime',
  testMatch: [
    '<rootDir>/test/integration/transport/**/*.test.ts',
    '<rootDir>/test/device-runtime/**/*.test.ts',
  ],
  setupFilesAfterEnv: [`${__dirname}/install-device-runtime.ts`],
  transformIgnorePatterns: [
    'node_modules/(?!(@noble|react-native-tcp-socket))',
  ],
};
