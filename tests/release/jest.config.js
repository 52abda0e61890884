// These tests run the Expo CLI on the production entry. They take minutes and need no server.
module.exports = {
  testEnvironment: 'node',
  testTimeout: 900_000,
  transform: { '\\.ts$': ['babel-jest', { rootMode: 'upward' }] },
};
