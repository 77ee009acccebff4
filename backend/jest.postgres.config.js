const {projects, testTimeout} = require('../jest.config');

if (!process.env.DATABASE_URL) {
  console.error(
    'DATABASE_URL is required: a PostgreSQL URL whose user can create databases',
  );
  process.exit(1);
}

/** Runs the route tests on PostgreSQL, and the tests that need several instances. */
module.exports = {
  ...projects.find(project => project.displayName === 'server'),
  displayName: 'postgres',
  rootDir: '..',
  testMatch: ['<rootDir>/backend/src/**/*.{routes,postgres}.test.ts'],
  testPathIgnorePatterns: [],
  globals: {TEST_DATABASE_URL: process.env.DATABASE_URL},
  testTimeout,
};
