import {
  BUILT_IN_MEDICATION_IDS,
  getDailyDoseMg,
  type DayLog,
  type DoseChange,
  type LocalDate,
  type Medication,
} from '@gout/domain';
import { listDates, type ReportPeriod } from './reportPeriod';

export interface MedicationSummary {
  id: string;
  /** The changes up to the end of the period. Empty if the period had no daily dose. */
  doseHistory: DoseChange[];
  takenDayCount: number;
  /** Days since the first diary entry that had a daily dose or are marked as taken. */
  totalDayCount: number;
}

function getSortRank({ doseHistory }: MedicationSummary): number {
  const currentDose = doseHistory.at(-1);
  if (currentDose === undefined) return 2;
  return currentDose.dailyDoseMg > 0 ? 0 : 1;
}

/** Lists current daily medications, then stopped ones, then the rest. `dayLogs` are in `period`. */
export function summarizeMedications(
  medications: Medication[],
  dayLogs: DayLog[],
  period: ReportPeriod,
  firstLoggedDate: LocalDate,
): MedicationSummary[] {
  const dates = listDates(period);

  function summarizeMedication(id: string): MedicationSummary {
    const medication = medications.find((candidate) => candidate.id === id);
    const changes = medication?.doseHistory.filter(({ date }) => date <= period.endDate) ?? [];
    const doseDates = dates.filter((date) => medication && getDailyDoseMg(medication, date) > 0);
    const trackedDates = doseDates.filter((date) => date >= firstLoggedDate);
    const takenDates = dayLogs.filter(({ meds }) => meds.includes(id)).map(({ date }) => date);
    return {
      id,
      doseHistory: doseDates.length > 0 ? changes : [],
      takenDayCount: takenDates.length,
      totalDayCount: new Set([...trackedDates, ...takenDates]).size,
    };
  }

  // The built-in ids start with the urate-lowering drugs, and the sort is stable.
  const ids = new Set([
    ...BUILT_IN_MEDICATION_IDS,
    ...medications.map(({ id }) => id),
    ...dayLogs.flatMap(({ meds }) => meds),
  ]);
  return Array.from(ids, summarizeMedication)
    .filter(({ doseHistory, takenDayCount }) => doseHistory.length > 0 || takenDayCount > 0)
    .sort((left, right) => getSortRank(left) - getSortRank(right));
}
