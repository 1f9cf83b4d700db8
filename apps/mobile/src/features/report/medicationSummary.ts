import { getDailyDoseMg, type DayLog, type DoseChange, type Medication } from '@gout/domain';
import { listDates, type ReportPeriod } from './reportPeriod';

export interface MedicationSummary {
  id: string;
  /** Undefined if the medication had no daily dose in the period. */
  currentDose: DoseChange | undefined;
  takenDayCount: number;
  /** Days with a daily dose or marked as taken, so it is never below `takenDayCount`. */
  totalDayCount: number;
}

function getSortRank({ currentDose }: MedicationSummary): number {
  if (currentDose === undefined) return 2;
  return currentDose.dailyDoseMg > 0 ? 0 : 1;
}

/** Lists current daily medications, then stopped ones, then the rest. `dayLogs` are in `period`. */
export function summarizeMedications(
  medications: Medication[],
  dayLogs: DayLog[],
  period: ReportPeriod,
): MedicationSummary[] {
  const dates = listDates(period);

  function summarizeMedication(id: string): MedicationSummary {
    const medication = medications.find((candidate) => candidate.id === id);
    const doseDates = dates.filter((date) => medication && getDailyDoseMg(medication, date) > 0);
    const takenDates = dayLogs.filter(({ meds }) => meds.includes(id)).map(({ date }) => date);
    const lastChange = medication?.doseHistory.findLast(({ date }) => date <= period.endDate);
    return {
      id,
      currentDose: doseDates.length > 0 ? lastChange : undefined,
      takenDayCount: takenDates.length,
      totalDayCount: new Set([...doseDates, ...takenDates]).size,
    };
  }

  const ids = new Set([...medications.map(({ id }) => id), ...dayLogs.flatMap(({ meds }) => meds)]);
  return Array.from(ids, summarizeMedication)
    .filter(({ totalDayCount }) => totalDayCount > 0)
    .sort((left, right) => getSortRank(left) - getSortRank(right));
}
