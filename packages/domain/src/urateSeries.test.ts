import { buildFlareLog, buildLabResult } from '../test/builders';
import { groupEpisodes } from './episodes';
import { parseLabValue } from './labUnits';
import { createUrateSeries } from './urateSeries';

function createSeries(enteredValue, enteredUnit, options = {}) {
  const { valueMgDl } = parseLabValue(String(enteredValue), enteredUnit);
  const labResults = [buildLabResult('2026-03-01', valueMgDl, { enteredValue, enteredUnit })];
  return createUrateSeries({
    labResults,
    episodes: [],
    targetMgDl: 6,
    unit: enteredUnit,
    ...options,
  });
}

it.each([
  [6, 'mg/dL', 6, 'withinTarget'],
  [6.01, 'mg/dL', 6, 'aboveTarget'],
  [357, 'umol/L', 357, 'withinTarget'],
  [357.1, 'umol/L', 357, 'aboveTarget'],
  [0.357, 'mmol/L', 0.357, 'withinTarget'],
  [0.36, 'mmol/L', 0.357, 'aboveTarget'],
  [60, 'mg/L', 60, 'withinTarget'],
  [60.04, 'mg/L', 60, 'aboveTarget'],
])('rates %d %s against the default target of %d as %s', (value, unit, target, status) => {
  expect(createSeries(value, unit)).toMatchObject({ target, readings: [{ value, status }] });
});

it('rates a converted value that is displayed as the target as within it', () => {
  expect(createSeries(6.01, 'mg/dL', { unit: 'umol/L' })).toMatchObject({
    target: 357,
    readings: [{ value: 357, status: 'withinTarget' }],
  });
});

it.each([
  [300, 'umol/L'],
  [360, 'umol/L'],
  [0.36, 'mmol/L'],
])('displays a personal target of %d %s as entered', (target, unit) => {
  const targetMgDl = parseLabValue(String(target), unit).valueMgDl;
  expect(createSeries(target, unit, { targetMgDl }).target).toBe(target);
});

it.each([
  ['2026-02-28', false],
  ['2026-03-01', true],
  ['2026-03-02', true],
  ['2026-03-17', true],
  ['2026-03-18', false],
])('marks a result of %s as near a flare of 1 to 3 March: %s', (date, expected) => {
  const { readings } = createUrateSeries({
    labResults: [buildLabResult(date, 5)],
    episodes: groupEpisodes([buildFlareLog('2026-03-01'), buildFlareLog('2026-03-03')]),
    targetMgDl: 6,
    unit: 'mg/dL',
  });
  expect(readings[0].isNearFlare).toBe(expected);
});
