import { buildMedication } from '@gout/domain/test/builders';
import { createI18n } from '../../i18n/createI18n';
import { Formatter } from '../../i18n/Formatter';
import {
  createEditForm,
  createEmptyForm,
  parseMedicationForm,
  removeDoseChange,
} from './medicationForm';

const TODAY = '2026-03-20';
const FIRST_DOSE = { date: '2026-03-01', dailyDoseMg: 100 };
const ALLOPURINOL = buildMedication('allopurinol', { doseHistory: [FIRST_DOSE] });
const formatter = new Formatter(createI18n('en', 'GB'));

function parseNewForm(fields) {
  const form = { ...createEmptyForm('new-id', TODAY), choice: 'custom', doseText: '1', ...fields };
  return parseMedicationForm(form, [ALLOPURINOL], formatter);
}

function parseEditForm(fields) {
  const form = { ...createEditForm(ALLOPURINOL, TODAY, formatter), ...fields };
  return parseMedicationForm(form, [ALLOPURINOL], formatter);
}

it('accepts a decimal comma in the dose', () => {
  const { medication } = parseNewForm({ choice: 'colchicine', doseText: '0,5' });
  expect(medication.doseHistory).toEqual([{ date: TODAY, dailyDoseMg: 0.5 }]);
});

it('rejects a daily medication without a dose', () => {
  expect(parseNewForm({ choice: 'febuxostat', doseText: '' }).medication).toBeNull();
});

it('resolves a typed built-in name to its id', () => {
  const { medication } = parseNewForm({ customName: ' COLCHICINE ' });
  expect(medication).toMatchObject({ id: 'colchicine', customName: null });
});

it.each([
  [' ', 'nameRequired'],
  ['allopurinol', 'duplicateName'],
])('rejects the name "%s" with %s', (customName, expected) => {
  expect(parseNewForm({ customName }).nameError).toBe(expected);
});

it('appends a changed dose to the history', () => {
  const { doseHistory } = parseEditForm({ doseText: '200' }).medication;
  expect(doseHistory).toEqual([FIRST_DOSE, { date: TODAY, dailyDoseMg: 200 }]);
});

it('appends nothing for an unchanged dose', () => {
  expect(parseEditForm({ reminderTime: '09:00' }).medication.doseHistory).toEqual([FIRST_DOSE]);
});

it('moves the start of an unchanged dose to an earlier date', () => {
  const { doseHistory } = parseEditForm({ changeDate: '2026-01-01' }).medication;
  expect(doseHistory).toEqual([{ date: '2026-01-01', dailyDoseMg: 100 }]);
});

it('rejects a stop date before the last dose change', () => {
  const { dateError } = parseEditForm({ schedule: 'stopped', changeDate: '2026-02-01' });
  expect(dateError).toBe('beforeLastChange');
});

describe('removing the last dose change', () => {
  const doseHistory = [FIRST_DOSE, { date: '2026-03-10', dailyDoseMg: 200 }];
  const form = createEditForm({ ...ALLOPURINOL, doseHistory }, TODAY, formatter);

  it.each([
    [{}, { doseText: '100' }],
    [{ changeDate: '2026-03-15' }, { doseText: '200' }],
    [{ schedule: 'stopped' }, { schedule: 'stopped' }],
  ])('after the edit %j leaves %j', (fields, expected) => {
    const editedForm = { ...form, ...fields };
    expect(removeDoseChange(editedForm, '2026-03-10', TODAY, formatter)).toMatchObject(expected);
  });
});
