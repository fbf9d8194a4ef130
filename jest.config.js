module.exports = {
  projects: [
    { displayName: 'unit', testEnvironment: 'node', testMatch: ['<rootDir>/*/src/**/*.test.ts'] },
    { displayName: 'backend', testEnvironment: 'node', testMatch: ['<rootDir>/backend/tests/**/*.test.ts'] },
  ],
};
