/** Jest options shared by the projects that run under Node against real servers. */
module.exports = {
  rootDir: `${__dirname}/../..`,
  roots: ['<rootDir>/test'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/setup/start-database-servers.ts',
  globalTeardown: '<rootDir>/test/setup/stop-database-servers.ts',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@noble|stemmer|devalue|d3-|internmap))',
  ],
};
