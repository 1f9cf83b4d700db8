import { buildLabResult } from '../test/builders';
import { LAB_UNITS } from './diary';
import {
  getDefaultLabUnit,
  getLabValueInUnit,
  getLabValueRange,
  listPlausibleLabUnits,
  parseLabValue,
} from './labUnits';

it.each([
  ['420', 'umol/L', 7.06],
  ['0.54', 'mmol/L', 9.08],
  ['68', 'mg/L', 6.8],
  ['6,8', 'mg/dL', 6.8],
  ['６．８', 'mg/dL', 6.8],
  ['0.5', 'mg/dL', 0.5],
  ['20', 'mg/dL', 20],
])('parses %s %s as %d mg/dL', (text, unit, valueMgDl) => {
  expect(parseLabValue(text, unit)).toEqual({ isValid: true, valueMgDl });
});

it.each(['45', '20.01', '0.49', '', 'high'])('rejects "%s" mg/dL', (text) => {
  expect(parseLabValue(text, 'mg/dL')).toEqual({ isValid: false });
});

it('returns the entered value in the entered unit', () => {
  const labResult = buildLabResult('2026-03-01', 7.07, {
    enteredValue: 420.4,
    enteredUnit: 'umol/L',
  });
  expect(getLabValueInUnit(labResult, 'umol/L')).toBe(420.4);
});

it('converts a value to another unit', () => {
  expect(getLabValueInUnit(buildLabResult('2026-03-01', 7.06), 'umol/L')).toBe(420);
});

it.each([
  ['GB', 'umol/L'],
  ['AU', 'mmol/L'],
  ['FR', 'mg/L'],
  ['TW', 'mg/dL'],
  [null, 'mg/dL'],
])('defaults region %s to %s', (regionCode, expected) => {
  expect(getDefaultLabUnit(regionCode)).toBe(expected);
});

it.each([
  ['0.54', ['mmol/L']],
  ['6,8', ['mg/dL']],
  ['2', ['mg/dL']],
  ['68', ['mg/L']],
  ['420', ['umol/L']],
  ['1.5', []],
])('finds %s plausible in %j', (text, expected) => {
  expect(listPlausibleLabUnits(text)).toEqual(expected);
});

it.each(LAB_UNITS)('accepts both bounds of the range that it states for %s', (unit) => {
  const { min, max } = getLabValueRange(unit);
  expect(parseLabValue(String(min), unit).isValid).toBe(true);
  expect(parseLabValue(String(max), unit).isValid).toBe(true);
});
