const nodeConfig = require('./jest.node.config');

module.exports = {
  ...nodeConfig,
  displayName: 'e2e',
  testMatch: ['<rootDir>/e2e/**/*.test.ts'],
};
