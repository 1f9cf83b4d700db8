import type { DayLog } from './diary';
import { groupEpisodes, MAX_EPISODE_STEP_DAYS, type Episode } from './episodes';
import { countDaysBetween } from './localDate';

/**
 * Returns at most `maxCount` episodes, latest first. `flareLogs` must be in ascending date order;
 * only its end is read, so the cost does not depend on its length.
 */
export function listLatestEpisodes(flareLogs: DayLog[], maxCount: number): Episode[] {
  let episodeCount = 0;
  const lastExcludedIndex = flareLogs.findLastIndex(({ date }, index) => {
    const nextLog = flareLogs[index + 1];
    if (!nextLog || countDaysBetween(date, nextLog.date) > MAX_EPISODE_STEP_DAYS) episodeCount += 1;
    return episodeCount > maxCount;
  });
  return groupEpisodes(flareLogs.slice(lastExcludedIndex + 1)).reverse();
}
