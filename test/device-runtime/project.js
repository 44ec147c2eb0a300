const nodeProject = require('../setup/node-project');

/** Runs the driver and tunnel suites with the device's Buffer and stream packages. */
module.exports = {
  ...nodeProject,
  displayName: 'device-runtime',
  testMatch: ['<rootDir>/test/integration/transport/**/*.test.ts'],
};
