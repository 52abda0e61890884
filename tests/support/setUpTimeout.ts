// The first test of a file also transforms and loads the app, and many tests call a real server.
jest.setTimeout(60_000);
