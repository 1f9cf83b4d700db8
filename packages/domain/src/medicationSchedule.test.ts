import { buildMedication } from '../test/builders';
import { isAllopurinolName, isMedicationActive, listReminderTimes } from './medicationSchedule';

const START = { date: '2026-03-01', dailyDoseMg: 100 };
const STOP = { date: '2026-03-10', dailyDoseMg: 0 };

it.each([
  'ALLOPURINOL 300',
  'alopurinol',
  'Ａｌｌｏｐｕｒｉｎｏｌ',
  'Zyloric',
  '别嘌醇片',
  '別嘌呤醇',
])('recognizes %s as allopurinol', (name) => {
  expect(isAllopurinolName(name)).toBe(true);
});

it.each(['Haloperidol', 'Febuxostat', '巯嘌呤'])('does not recognize %s as allopurinol', (name) => {
  expect(isAllopurinolName(name)).toBe(false);
});

it.each([
  ['2026-02-28', false],
  ['2026-03-09', true],
  ['2026-03-10', false],
])('reports a daily medication on %s as active: %s', (date, expected) => {
  const medication = buildMedication('febuxostat', { doseHistory: [START, STOP] });
  expect(isMedicationActive(medication, date)).toBe(expected);
});

it.each([
  ['2026-03-09', true],
  ['2026-03-10', false],
])('reports a stopped as-needed medication on %s as active: %s', (date, expected) => {
  expect(isMedicationActive(buildMedication('nsaid', { doseHistory: [STOP] }), date)).toBe(
    expected,
  );
});

it('lists a reminder time that two medications share once', () => {
  const fields = { doseHistory: [START], reminderTime: '08:00' };
  const medications = [
    buildMedication('febuxostat', fields),
    buildMedication('colchicine', fields),
  ];
  expect(listReminderTimes(medications)).toEqual(['08:00']);
});

it('lists no reminder time for a stopped medication', () => {
  const fields = { doseHistory: [START, STOP], reminderTime: '08:00' };
  expect(listReminderTimes([buildMedication('febuxostat', fields)])).toEqual([]);
});
