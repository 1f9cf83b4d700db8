import {
  addDays,
  addMonths,
  countDaysBetween,
  getMsUntilMidnight,
  isLocalDate,
  toLocalDate,
} from './localDate';

it.each([
  ['2026-03-10T03:00:00+08:00', 480],
  ['2026-03-10T18:00:00-07:00', -420],
])('dates %s by the local calendar', (timestamp, utcOffsetMinutes) => {
  expect(toLocalDate(Date.parse(timestamp), utcOffsetMinutes)).toBe('2026-03-10');
});

it('measures the time until local midnight', () => {
  expect(getMsUntilMidnight(Date.parse('2026-03-10T23:50:00+05:45'), 345)).toBe(600_000);
});

it('adds days across a year boundary', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2026-03-07', '2026-03-30')).toBe(23);
});

it('clamps to the end of a shorter month', () => {
  expect(addMonths('2026-05-31', -3)).toBe('2026-02-28');
});

it.each(['2026-02-30', '2026-2-3', '10/03/2026', '2026', ''])('rejects "%s" as a date', (text) => {
  expect(isLocalDate(text)).toBe(false);
});

it('accepts a leap day', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
});
