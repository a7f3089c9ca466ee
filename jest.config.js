const { availableParallelism } = require('node:os');

module.exports = {
  projects: [
    '<rootDir>/jest.app.config.js',
    '<rootDir>/jest.node.config.js',
    '<rootDir>/jest.e2e.config.js',
  ],
  // More workers could exhaust PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 60_000,
};
