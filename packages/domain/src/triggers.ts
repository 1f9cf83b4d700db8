import type { DayLog, FoodEntry } from './diary';
import { groupEpisodes } from './episodes';
import type { TriggerFactor } from './exposures';
import type { LocalDate } from './localDate';
import { calculatePValue } from './triggerSignificance';
import {
  indexLoggedDays,
  listDayWindows,
  listFactorWindows,
  type FactorWindow,
  type LoggedDay,
} from './triggerWindows';

export const MIN_TRIGGER_LOGGED_DAYS = 14;
export const MIN_TRIGGER_EPISODES = 2;
export const TRIGGER_WINDOW_HOURS = 48;

const MIN_FLARES_AFTER = 2;
const MIN_LIFT = 1.5;
const MIN_AT_RISK_WINDOWS = 15;
const SIGNIFICANCE_LEVEL = 0.01;
const MIN_COMPARISON_COUNT = 3;

export type EvidenceStrength = 'strong' | 'inconclusive';

/** The arrays can be in any order. */
export interface TriggerInput {
  dayLogs: DayLog[];
  foodEntries: FoodEntry[];
  today: LocalDate;
}

export interface TriggerProgress {
  loggedDayCount: number;
  episodeCount: number;
}

interface Association {
  /** Episodes whose window is exposed. */
  flaresAfter: number;
  /** Episodes that have a window. */
  totalFlares: number;
  /** The exposed share of ordinary windows. */
  baseRate: number;
  lift: number;
}

export interface TriggerInsight extends Association {
  factor: TriggerFactor;
  exposureDays: number;
  windowHours: typeof TRIGGER_WINDOW_HOURS;
  /** Episodes that are not in `totalFlares`, because `factor` is unknown on both days before. */
  excludedEpisodeCount: number;
  pValue: number;
  evidenceStrength: EvidenceStrength;
}

function omitDeletedAndFutureRecords({ dayLogs, foodEntries, today }: TriggerInput): TriggerInput {
  return {
    dayLogs: dayLogs.filter(({ date, deleted }) => !deleted && date <= today),
    foodEntries: foodEntries.filter(({ date }) => date <= today),
    today,
  };
}

/** Returns the counts that must reach `MIN_TRIGGER_LOGGED_DAYS` and `MIN_TRIGGER_EPISODES`. */
export function getTriggerProgress(input: TriggerInput): TriggerProgress {
  const { dayLogs, foodEntries } = omitDeletedAndFutureRecords(input);
  return {
    loggedDayCount: new Set([...dayLogs, ...foodEntries].map(({ date }) => date)).size,
    episodeCount: groupEpisodes(dayLogs).length,
  };
}

/** A factor without any exposure has no entry. */
function countExposureDays(loggedDays: Iterable<LoggedDay>): Map<TriggerFactor, number> {
  const dayCounts = new Map<TriggerFactor, number>();
  for (const { exposedFactors } of loggedDays) {
    for (const factor of exposedFactors) dayCounts.set(factor, (dayCounts.get(factor) ?? 0) + 1);
  }
  return dayCounts;
}

function countExposedWindows(windows: FactorWindow[]): number {
  return windows.filter(({ isExposed }) => isExposed).length;
}

function measureAssociation(windows: FactorWindow[]): Association {
  const atRiskWindows = windows.filter(({ isAtRisk }) => isAtRisk);
  const onsetWindows = atRiskWindows.filter(({ isOnset }) => isOnset);
  const baseWindows = atRiskWindows.length >= MIN_AT_RISK_WINDOWS ? atRiskWindows : windows;
  const flaresAfter = countExposedWindows(onsetWindows);
  const exposedBaseCount = countExposedWindows(baseWindows);
  return {
    flaresAfter,
    totalFlares: onsetWindows.length,
    baseRate: exposedBaseCount / baseWindows.length,
    // One division of integer products, so that a lift of exactly MIN_LIFT is not rounded below it.
    lift: (flaresAfter * baseWindows.length) / (onsetWindows.length * exposedBaseCount),
  };
}

/** Applies a Bonferroni correction for the `factorCount` factors that were tested. */
export function getEvidenceStrength(pValue: number, factorCount: number): EvidenceStrength {
  const adjustedPValue = pValue * Math.max(MIN_COMPARISON_COUNT, factorCount);
  return adjustedPValue <= SIGNIFICANCE_LEVEL ? 'strong' : 'inconclusive';
}

/** Returns the trigger candidates, highest lift first. docs/triggers.md describes the method. */
export function findTriggers(input: TriggerInput): TriggerInsight[] {
  const { loggedDayCount, episodeCount } = getTriggerProgress(input);
  if (loggedDayCount < MIN_TRIGGER_LOGGED_DAYS || episodeCount < MIN_TRIGGER_EPISODES) return [];

  const { dayLogs, foodEntries, today } = omitDeletedAndFutureRecords(input);
  const loggedDays = indexLoggedDays(dayLogs, foodEntries);
  const dayWindows = listDayWindows(loggedDays, today);
  const exposureDaysByFactor = countExposureDays(loggedDays.values());

  const insights: TriggerInsight[] = [];
  for (const [factor, exposureDays] of exposureDaysByFactor) {
    const windows = listFactorWindows(dayWindows, factor);
    const association = measureAssociation(windows);
    if (association.flaresAfter < MIN_FLARES_AFTER || association.lift < MIN_LIFT) continue;
    const pValue = calculatePValue(windows.filter(({ isAtRisk }) => isAtRisk));
    insights.push({
      factor,
      ...association,
      exposureDays,
      windowHours: TRIGGER_WINDOW_HOURS,
      excludedEpisodeCount: episodeCount - association.totalFlares,
      pValue,
      evidenceStrength: getEvidenceStrength(pValue, exposureDaysByFactor.size),
    });
  }
  return insights.sort((left, right) => right.lift - left.lift || left.pValue - right.pValue);
}
