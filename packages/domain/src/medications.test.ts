import { buildMedication } from '../test/builders';
import { addDoseChange, getDailyDoseMg } from './medications';

const doseHistory = [
  { date: '2026-01-10', dailyDoseMg: 100 },
  { date: '2026-03-01', dailyDoseMg: 300 },
];

it.each([
  ['2026-01-09', 0],
  ['2026-02-28', 100],
  ['2026-03-01', 300],
])('finds the dose in effect on %s', (date, expected) => {
  expect(getDailyDoseMg(buildMedication('allopurinol', { doseHistory }), date)).toBe(expected);
});

it('inserts a backdated change in date order', () => {
  const history = addDoseChange(doseHistory, { date: '2026-02-01', dailyDoseMg: 200 });
  expect(history.map((change) => change.dailyDoseMg)).toEqual([100, 200, 300]);
});

it('replaces a change of the same date', () => {
  const history = addDoseChange(doseHistory, { date: '2026-03-01', dailyDoseMg: 200 });
  expect(history.map((change) => change.dailyDoseMg)).toEqual([100, 200]);
});
