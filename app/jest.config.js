const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  testMatch: ['<rootDir>/{src,test}/**/*.test.{js,jsx}'],
  moduleNameMapper: { '^#rules/(.*)$': '<rootDir>/../rules/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
