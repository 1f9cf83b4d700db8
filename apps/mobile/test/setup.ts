import { format } from 'node:util';

// React reports many defects only through the console, so any such output fails the test.
let consoleMessages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  jest.spyOn(console, method).mockImplementation((...values) => {
    consoleMessages.push(format(...values));
  });
}

afterEach(() => {
  const messages = consoleMessages;
  consoleMessages = [];
  expect(messages).toEqual([]);
});
