import { buildFlareLog } from '../test/builders';
import { listLatestFlareLogs } from './latestEpisodes';

function buildFlareLogs(daysOfMonth) {
  return daysOfMonth.map((day) => buildFlareLog(`2026-03-${day}`));
}

it.each([
  [2, ['04', '06', '10', '11']],
  [5, ['01', '04', '06', '10', '11']],
])('returns the logs of at most %i complete episodes', (maxEpisodeCount, expectedDays) => {
  const flareLogs = buildFlareLogs(['01', '04', '06', '10', '11']);
  expect(listLatestFlareLogs(flareLogs, maxEpisodeCount)).toEqual(buildFlareLogs(expectedDays));
});
