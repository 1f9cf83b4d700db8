import { isWithinFreeHistory } from './freeHistory';

it.each([
  ['30 days ago', '2026-03-01', true],
  ['31 days ago', '2026-02-28', false],
  ['tomorrow', '2026-04-01', true],
])('treats %s (%s) as free: %s', (_description, date, expected) => {
  expect(isWithinFreeHistory(date, '2026-03-31')).toBe(expected);
});
