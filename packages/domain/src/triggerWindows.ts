import type { DayLog, FoodEntry } from './diary';
import { MAX_EPISODE_STEP_DAYS } from './episodes';
import { isExposureKnown, listExposedFactors, type TriggerFactor } from './exposures';
import { toEpochDay, type LocalDate } from './localDate';

const BLOCK_DAYS = 90;
const RECENT_FLARE_DAYS = 14;

export interface LoggedDay {
  dayLog: DayLog | undefined;
  foodEntries: FoodEntry[];
  exposedFactors: TriggerFactor[];
}

/** A day D with the logged days among D−2 and D−1. It is the same for every factor. */
export interface DayWindow {
  loggedDays: LoggedDay[];
  /** Neither D−1 nor D−2 is a flare day, so an episode can start on D. */
  isAtRisk: boolean;
  isOnset: boolean;
  hasRecentFlare: boolean;
  blockIndex: number;
}

/** A window in which one factor is known on at least one day. */
export interface FactorWindow {
  isAtRisk: boolean;
  isOnset: boolean;
  isExposed: boolean;
  /** The significance test compares only windows that have the same key. */
  stratumKey: string;
}

/** Returns the days that have a day log or a food entry, keyed by epoch day. */
export function indexLoggedDays(
  dayLogs: DayLog[],
  foodEntries: FoodEntry[],
): Map<number, LoggedDay> {
  const recordsByDate = new Map<LocalDate, Omit<LoggedDay, 'exposedFactors'>>(
    dayLogs.map((dayLog) => [dayLog.date, { dayLog, foodEntries: [] }]),
  );
  for (const foodEntry of foodEntries) {
    const records = recordsByDate.get(foodEntry.date);
    if (records) records.foodEntries.push(foodEntry);
    else recordsByDate.set(foodEntry.date, { dayLog: undefined, foodEntries: [foodEntry] });
  }
  return new Map(
    Array.from(recordsByDate, ([date, records]) => [
      toEpochDay(date),
      { ...records, exposedFactors: listExposedFactors(records.dayLog, records.foodEntries) },
    ]),
  );
}

/** Lists, in date order, the window of each day up to `today` that follows a logged day. */
export function listDayWindows(loggedDays: Map<number, LoggedDay>, today: LocalDate): DayWindow[] {
  const todayEpochDay = toEpochDay(today);
  const followingDays = [...loggedDays.keys()].flatMap((epochDay) => [epochDay + 1, epochDay + 2]);
  const epochDays = [...new Set(followingDays)]
    .filter((epochDay) => epochDay <= todayEpochDay)
    .sort((left, right) => left - right);

  const windows: DayWindow[] = [];
  let lastFlareEpochDay = -Infinity;
  for (const epochDay of epochDays) {
    const previousDay = loggedDays.get(epochDay - 1);
    // Each flare day is a logged day, so the loop always visits the day after it.
    if (previousDay?.dayLog?.flare) lastFlareEpochDay = epochDay - 1;
    const isAtRisk = epochDay - lastFlareEpochDay > MAX_EPISODE_STEP_DAYS;
    windows.push({
      loggedDays: [loggedDays.get(epochDay - 2), previousDay].filter((day) => day !== undefined),
      isAtRisk,
      isOnset: isAtRisk && loggedDays.get(epochDay)?.dayLog?.flare === true,
      hasRecentFlare: epochDay - lastFlareEpochDay <= RECENT_FLARE_DAYS,
      blockIndex: Math.floor(epochDay / BLOCK_DAYS),
    });
  }
  return windows;
}

export function listFactorWindows(dayWindows: DayWindow[], factor: TriggerFactor): FactorWindow[] {
  const windows: FactorWindow[] = [];
  for (const { loggedDays, isAtRisk, isOnset, hasRecentFlare, blockIndex } of dayWindows) {
    const knownDays = loggedDays.filter(({ dayLog, foodEntries }) =>
      isExposureKnown(factor, dayLog, foodEntries),
    );
    if (knownDays.length === 0) continue;
    windows.push({
      isAtRisk,
      isOnset,
      isExposed: knownDays.some(({ exposedFactors }) => exposedFactors.includes(factor)),
      stratumKey: `${blockIndex}/${knownDays.length}/${hasRecentFlare}`,
    });
  }
  return windows;
}
