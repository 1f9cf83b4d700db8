import {
  BUILT_IN_MEDICATION_IDS,
  getDailyDoseMg,
  isMedicationActive,
  type LocalDate,
  type Medication,
} from '@gout/domain';

interface MedicationChoices {
  dailyIds: string[];
  /** Daily medications, as-needed medications, then `recentIds`. */
  defaultIds: string[];
  /** Starts with `defaultIds`, so expanding the list moves no chip. */
  allIds: string[];
}

export function getMedicationChoices(
  medications: Medication[],
  date: LocalDate,
  recentIds: string[],
): MedicationChoices {
  const dailyIds = medications
    .filter((medication) => getDailyDoseMg(medication, date) > 0)
    .map(({ id }) => id);
  const activeIds = medications
    .filter((medication) => isMedicationActive(medication, date))
    .map(({ id }) => id);
  const storedIds = medications.map(({ id }) => id);
  const defaultIds = [...new Set([...dailyIds, ...activeIds, ...recentIds])];
  const allIds = [...new Set([...defaultIds, ...BUILT_IN_MEDICATION_IDS, ...storedIds])];
  return { dailyIds, defaultIds, allIds };
}
