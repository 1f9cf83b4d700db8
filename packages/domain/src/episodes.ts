import type { DayLog } from './diary';
import { compareByDate, countDaysBetween, type LocalDate } from './localDate';

/** Flare days this far apart have one non-flare day between them and still share an episode. */
export const MAX_EPISODE_STEP_DAYS = 2;

export interface Episode {
  /** Equals `startDate`. */
  id: string;
  startDate: LocalDate;
  endDate: LocalDate;
  /** Null if no flare day has a pain value. */
  maxPain: number | null;
  joints: string[];
  /** In ascending date order. */
  flareLogs: DayLog[];
}

function extendEpisode(episode: Episode, flareLog: DayLog): void {
  episode.endDate = flareLog.date;
  episode.flareLogs.push(flareLog);
  episode.joints = [...new Set([...episode.joints, ...flareLog.joints])];
  if (flareLog.pain !== null) episode.maxPain = Math.max(episode.maxPain ?? 0, flareLog.pain);
}

/** Returns the episodes in ascending date order. `dayLogs` can be in any order. */
export function groupEpisodes(dayLogs: DayLog[]): Episode[] {
  const flareLogs = dayLogs.filter((dayLog) => dayLog.flare && !dayLog.deleted).sort(compareByDate);
  const episodes: Episode[] = [];
  for (const flareLog of flareLogs) {
    const { date } = flareLog;
    let episode = episodes.at(-1);
    if (!episode || countDaysBetween(episode.endDate, date) > MAX_EPISODE_STEP_DAYS) {
      episode = {
        id: date,
        startDate: date,
        endDate: date,
        maxPain: null,
        joints: [],
        flareLogs: [],
      };
      episodes.push(episode);
    }
    extendEpisode(episode, flareLog);
  }
  return episodes;
}

/** Counts from the first flare day to the last, both included. */
export function countEpisodeDays(episode: Episode): number {
  return countDaysBetween(episode.startDate, episode.endDate) + 1;
}
