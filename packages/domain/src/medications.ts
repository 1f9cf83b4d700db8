import type { DoseChange, Medication } from './diary';
import { compareByDate, type LocalDate } from './localDate';

/** Stored diaries refer to these ids, so an id is never renamed or removed. */
export const BUILT_IN_MEDICATION_IDS = [
  'allopurinol',
  'febuxostat',
  'benzbromarone',
  'probenecid',
  'colchicine',
  'nsaid',
  'steroid',
] as const;

/** Returns the daily dose in effect on `date`: 0 before the first dose and after a stop. */
export function getDailyDoseMg(medication: Medication, date: LocalDate): number {
  return medication.doseHistory.findLast((change) => change.date <= date)?.dailyDoseMg ?? 0;
}

/** Inserts `change` in date order, replacing an existing change of the same date. */
export function addDoseChange(doseHistory: DoseChange[], change: DoseChange): DoseChange[] {
  return [...doseHistory.filter(({ date }) => date !== change.date), change].sort(compareByDate);
}
