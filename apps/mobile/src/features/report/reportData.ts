import {
  createUrateSeries,
  findTriggers,
  getTriggerProgress,
  groupEpisodes,
  MIN_TRIGGER_EPISODES,
  MIN_TRIGGER_LOGGED_DAYS,
  type DayLog,
  type Episode,
  type FoodEntry,
  type LabResult,
  type LabUnit,
  type LocalDate,
  type Medication,
  type Profile,
  type TriggerInsight,
  type UrateReading,
  type UrateSeries,
} from '@gout/domain';
import { summarizeMedications, type MedicationSummary } from './medicationSummary';
import { filterByPeriod, type ReportPeriod } from './reportPeriod';

const MAX_TRIGGER_COUNT = 3;

/** The whole diary. `labResults` is in ascending date order. */
export interface ReportDiary {
  dayLogs: DayLog[];
  foodEntries: FoodEntry[];
  labResults: LabResult[];
  medications: Medication[];
  profile: Profile;
}

export interface ReportData {
  period: ReportPeriod;
  /** Of the whole diary. */
  firstLoggedDate: LocalDate;
  patientName: string;
  urateSeries: UrateSeries;
  /** Can be older than `period`. */
  latestReading: UrateReading | undefined;
  medications: Medication[];
  medicationSummaries: MedicationSummary[];
  /** An episode that began before `period` and reaches into it is listed whole. */
  episodes: Episode[];
  flareDayCount: number;
  loggedDayCount: number;
  /** Null if the diary has too few logged days or episodes for the analysis. */
  triggers: TriggerInsight[] | null;
}

/** Covers the whole diary, so that the report agrees with the Insights screen. */
function findTopTriggers(
  { dayLogs, foodEntries }: ReportDiary,
  today: LocalDate,
): TriggerInsight[] | null {
  const input = { dayLogs, foodEntries, today };
  const { loggedDayCount, episodeCount } = getTriggerProgress(input);
  if (loggedDayCount < MIN_TRIGGER_LOGGED_DAYS || episodeCount < MIN_TRIGGER_EPISODES) return null;
  return findTriggers(input).slice(0, MAX_TRIGGER_COUNT);
}

function getFirstLoggedDate({ dayLogs, foodEntries }: ReportDiary, today: LocalDate): LocalDate {
  return [...dayLogs, ...foodEntries].reduce(
    (earliestDate, { date }) => (date < earliestDate ? date : earliestDate),
    today,
  );
}

export function createReportData(
  diary: ReportDiary,
  period: ReportPeriod,
  unit: LabUnit,
): ReportData {
  const { labResults, medications, profile } = diary;
  const dayLogs = filterByPeriod(diary.dayLogs, period);
  const foodEntries = filterByPeriod(diary.foodEntries, period);
  const episodes = groupEpisodes(diary.dayLogs.filter(({ date }) => date <= period.endDate));
  const series = createUrateSeries({ labResults, episodes, targetMgDl: profile.targetMgDl, unit });
  const firstLoggedDate = getFirstLoggedDate(diary, period.endDate);
  return {
    period,
    firstLoggedDate,
    patientName: profile.patientName,
    urateSeries: { ...series, readings: filterByPeriod(series.readings, period) },
    latestReading: series.readings.at(-1),
    medications,
    medicationSummaries: summarizeMedications(medications, dayLogs, period, firstLoggedDate),
    episodes: episodes.filter(({ endDate }) => endDate >= period.startDate),
    flareDayCount: dayLogs.filter(({ flare }) => flare).length,
    loggedDayCount: new Set([...dayLogs, ...foodEntries].map(({ date }) => date)).size,
    triggers: findTopTriggers(diary, period.endDate),
  };
}
