import type { DayLog } from './diary';
import { MAX_EPISODE_STEP_DAYS } from './episodes';
import { countDaysBetween } from './localDate';

/**
 * Returns the logs of the latest `maxEpisodeCount` episodes. `flareLogs` must be in ascending date
 * order; only its end is read, so the cost does not depend on its length.
 */
export function listLatestFlareLogs(flareLogs: DayLog[], maxEpisodeCount: number): DayLog[] {
  let episodeCount = 0;
  const lastExcludedIndex = flareLogs.findLastIndex(({ date }, index) => {
    const nextLog = flareLogs[index + 1];
    if (!nextLog || countDaysBetween(date, nextLog.date) > MAX_EPISODE_STEP_DAYS) episodeCount += 1;
    return episodeCount > maxEpisodeCount;
  });
  return flareLogs.slice(lastExcludedIndex + 1);
}
