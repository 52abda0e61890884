import { format } from 'node:util';

// The first test of a file also transforms and loads the app, and many tests call a real server.
jest.setTimeout(120_000);

// Jest raises the limit to 100, and React's development build captures a stack for each element.
Error.stackTraceLimit = 10;

const consoleErrors: string[] = [];

// A test that expects an error replaces this with `jest.spyOn(console, 'error').mockImplementation()`.
console.error = (...parameters) => void consoleErrors.push(format(...parameters));

function assertNoConsoleErrors(): void {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
}

afterEach(assertNoConsoleErrors);
// The last test's clean-up runs after the hook above.
afterAll(assertNoConsoleErrors);
