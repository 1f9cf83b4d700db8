import { format } from 'node:util';
import { View } from 'react-native';

// Jest resolves the precompiled build, whose gesture callbacks Babel cannot turn into worklets.
// This selects the source entry that Metro bundles.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Jest has no layout engine, and LegendList ignores touches until it has measured its rows.
View.prototype.measure = (callback) => callback(0, 0, 390, 80, 0, 0);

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
