import { buildFlareLog } from '../test/builders';
import { listLatestEpisodes } from './latestEpisodes';

const FLARE_LOGS = ['01', '04', '06', '10', '11'].map((day) => buildFlareLog(`2026-03-${day}`));

it.each([
  [2, ['2026-03-10', '2026-03-04']],
  [5, ['2026-03-10', '2026-03-04', '2026-03-01']],
])('returns at most %i complete episodes, latest first', (maxCount, expected) => {
  const episodes = listLatestEpisodes(FLARE_LOGS, maxCount);
  expect(episodes.map(({ startDate }) => startDate)).toEqual(expected);
});
