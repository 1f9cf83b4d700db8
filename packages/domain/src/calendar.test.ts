import { listCalendarWeeks } from './calendar';

it.each([
  ['US', '2026-03-01'],
  ['TW', '2026-03-01'],
  ['DE', '2026-02-23'],
  ['CN', '2026-02-23'],
  ['EG', '2026-02-28'],
  [null, '2026-02-23'],
])('starts the first week of March 2026 in region %s on %s', (regionCode, expected) => {
  expect(listCalendarWeeks('2026-03-20', regionCode)[0][0]).toBe(expected);
});

it.each([
  ['2026-02-10', 'US', 4],
  ['2026-03-10', 'DE', 6],
])('covers the month of %s in region %s with %i weeks', (date, regionCode, expected) => {
  expect(listCalendarWeeks(date, regionCode)).toHaveLength(expected);
});
