import {
  addDoseChange,
  BUILT_IN_MEDICATION_IDS,
  getMedicationSchedule,
  parseAmount,
  type DoseChange,
  type LocalDate,
  type Medication,
  type MedicationSchedule,
  type ParsedAmount,
} from '@gout/domain';
import type { Formatter } from '../../i18n/Formatter';

export const CUSTOM_CHOICE = 'custom';
export const MAX_NAME_LENGTH = 60;
const MAX_DAILY_DOSE_MG = 10_000;

export interface MedicationForm {
  /** The id that a custom medication is stored under. */
  customId: string;
  /** A built-in medication id, `CUSTOM_CHOICE`, or null until the user chooses. */
  choice: string | null;
  customName: string;
  schedule: MedicationSchedule;
  doseText: string;
  /** The first day of `schedule` and `doseText`. */
  changeDate: LocalDate;
  /** Excludes the change that the form describes. */
  doseHistory: DoseChange[];
  reminderTime: string | null;
}

export interface ParsedMedicationForm {
  nameError: 'choiceRequired' | 'nameRequired' | 'duplicateName' | null;
  dateError: 'beforeLastChange' | null;
  /** Null unless the schedule is daily. */
  dose: ParsedAmount | null;
  /** Null while a field is invalid. */
  medication: Medication | null;
}

/** `doseText` is the user's own last dose or empty: the app never suggests a dose. */
function createDoseFields(
  doseHistory: DoseChange[],
  formatter: Formatter,
): Pick<MedicationForm, 'doseHistory' | 'schedule' | 'doseText'> {
  const doseMg = doseHistory.at(-1)?.dailyDoseMg;
  return {
    doseHistory,
    schedule: getMedicationSchedule(doseHistory),
    doseText: doseMg ? formatter.formatNumber(doseMg) : '',
  };
}

export function createEmptyForm(customId: string, today: LocalDate): MedicationForm {
  return {
    customId,
    choice: null,
    customName: '',
    schedule: 'daily',
    doseText: '',
    changeDate: today,
    doseHistory: [],
    reminderTime: null,
  };
}

export function createEditForm(
  { id, customName, doseHistory, reminderTime }: Medication,
  today: LocalDate,
  formatter: Formatter,
): MedicationForm {
  // After a time zone change, the last change can be later than today.
  const lastChangeDate = doseHistory.at(-1)?.date ?? today;
  return {
    ...createDoseFields(doseHistory, formatter),
    customId: id,
    choice: customName === null ? id : CUSTOM_CHOICE,
    customName: customName ?? '',
    changeDate: lastChangeDate > today ? lastChangeDate : today,
    reminderTime,
  };
}

/** Untouched dose fields follow the remaining history. Edited ones keep the user's input. */
export function removeDoseChange(
  form: MedicationForm,
  removedDate: LocalDate,
  today: LocalDate,
  formatter: Formatter,
): MedicationForm {
  const doseHistory = form.doseHistory.filter(({ date }) => date !== removedDate);
  const { schedule, doseText } = createDoseFields(form.doseHistory, formatter);
  const isEdited =
    form.schedule !== schedule || form.doseText !== doseText || form.changeDate < today;
  return isEdited
    ? { ...form, doseHistory }
    : { ...form, ...createDoseFields(doseHistory, formatter) };
}

function parseIdentity(
  { customId, choice, customName }: MedicationForm,
  medications: Medication[],
  formatter: Formatter,
): Pick<Medication, 'id' | 'customName'> & Pick<ParsedMedicationForm, 'nameError'> {
  if (choice === null) return { id: customId, customName: null, nameError: 'choiceRequired' };
  if (choice !== CUSTOM_CHOICE) return { id: choice, customName: null, nameError: null };

  const custom = { id: customId, customName: customName.trim() };
  if (custom.customName === '') return { ...custom, nameError: 'nameRequired' };

  const storedIds = medications.map(({ id }) => id);
  const hasSameName = (id: string): boolean =>
    id !== customId &&
    formatter.formatMedicationName(id, medications).toLowerCase() ===
      custom.customName.toLowerCase();
  if (storedIds.some(hasSameName)) return { ...custom, nameError: 'duplicateName' };

  // Day logs refer to a stored medication by id, so only a new one can become a built-in one.
  const builtInId = BUILT_IN_MEDICATION_IDS.find(hasSameName);
  return builtInId && !storedIds.includes(customId)
    ? { id: builtInId, customName: null, nameError: null }
    : { ...custom, nameError: null };
}

function createDoseHistory(form: MedicationForm, dailyDoseMg: number): DoseChange[] {
  if (form.schedule === 'asNeeded') return [];
  return addDoseChange(form.doseHistory, { date: form.changeDate, dailyDoseMg }).filter(
    (change, index, changes) => change.dailyDoseMg !== changes[index - 1]?.dailyDoseMg,
  );
}

export function parseMedicationForm(
  form: MedicationForm,
  medications: Medication[],
  formatter: Formatter,
): ParsedMedicationForm {
  const { nameError, ...identity } = parseIdentity(form, medications, formatter);
  const isDaily = form.schedule === 'daily';
  const dose = isDaily ? parseAmount(form.doseText, MAX_DAILY_DOSE_MG) : null;
  if (dose?.isValid === false) return { nameError, dateError: null, dose, medication: null };

  const doseHistory = createDoseHistory(form, dose?.value ?? 0);
  // A later entry in the history would override a backdated stop or restart.
  const dateError =
    getMedicationSchedule(doseHistory) === form.schedule ? null : 'beforeLastChange';
  const medication = { ...identity, doseHistory, reminderTime: isDaily ? form.reminderTime : null };
  return { nameError, dateError, dose, medication: nameError || dateError ? null : medication };
}
