module.exports = {
  projects: [
    '<rootDir>/jest.app.config.js',
    '<rootDir>/jest.node.config.js',
    '<rootDir>/jest.e2e.config.js',
  ],
  testTimeout: 60_000,
};
