import type { DoseChange, Medication } from './diary';
import type { LocalDate } from './localDate';
import { getDailyDoseMg } from './medications';

export type MedicationSchedule = 'daily' | 'asNeeded' | 'stopped';

/** Generic names in the six languages with their usual misspellings, and common brand names. */
const ALLOPURINOL_PATTERN =
  /al+[oi][\s-]?p+[uo]r|\ballo\b|zyloric|zyloprim|[别別异異]嘌|安[樂乐]普利[諾诺]/i;

export function isAllopurinolName(name: string): boolean {
  return ALLOPURINOL_PATTERN.test(name.normalize('NFKC'));
}

/** Returns the schedule after the last change in `doseHistory`. */
export function getMedicationSchedule(doseHistory: DoseChange[]): MedicationSchedule {
  const lastChange = doseHistory.at(-1);
  if (lastChange === undefined) return 'asNeeded';
  return lastChange.dailyDoseMg > 0 ? 'daily' : 'stopped';
}

export function hasDailyDose(doseHistory: DoseChange[]): boolean {
  return doseHistory.some(({ dailyDoseMg }) => dailyDoseMg > 0);
}

/** A medication that never had a daily dose is active, as needed, until its stop date. */
export function isMedicationActive(medication: Medication, date: LocalDate): boolean {
  if (hasDailyDose(medication.doseHistory)) return getDailyDoseMg(medication, date) > 0;
  return medication.doseHistory.every((stop) => date < stop.date);
}

/** Returns the distinct reminder times of the daily medications in ascending order. */
export function listReminderTimes(medications: Medication[]): string[] {
  const times = medications
    .filter(({ doseHistory }) => getMedicationSchedule(doseHistory) === 'daily')
    .flatMap(({ reminderTime }) => reminderTime ?? []);
  return [...new Set(times)].sort();
}
