import { buildDayLog, buildFlareLog, buildFoodEntry } from '../test/builders';
import { addDays, fromEpochDay } from './localDate';
import { indexLoggedDays, listDayWindows, listFactorWindows } from './triggerWindows';

const BLOCK_START_DATE = fromEpochDay(90 * 228);

function getDate(dayIndex) {
  return addDays(BLOCK_START_DATE, dayIndex);
}

function buildDayLogs(dayCount, flareIndexes = []) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildDayLog(getDate(index), { flare: flareIndexes.includes(index) }),
  );
}

function listWindows(dayLogs, { foodEntries = [], factor = 'alcohol', todayIndex = 200 } = {}) {
  const dayWindows = listDayWindows(indexLoggedDays(dayLogs, foodEntries), getDate(todayIndex));
  return listFactorWindows(dayWindows, factor);
}

/** For a diary logged from day 0, lists the days whose stratum differs from the previous day's. */
function listStratumChangeIndexes(windows) {
  return windows.flatMap(({ stratumKey }, index) =>
    index > 0 && stratumKey !== windows[index - 1].stratumKey ? [index + 1] : [],
  );
}

it('exposes the windows of the two days after an exposure', () => {
  const dayLogs = [buildDayLog(getDate(0), { alcoholDrinks: 1 }), buildDayLog(getDate(1))];
  expect(listWindows(dayLogs).map(({ isExposed }) => isExposed)).toEqual([true, true, false]);
});

it('has no window after today', () => {
  expect(listWindows(buildDayLogs(1), { todayIndex: 1 })).toHaveLength(1);
});

it('has no low-water window where water was not recorded', () => {
  expect(listWindows(buildDayLogs(3), { factor: 'lowWater' })).toEqual([]);
});

it('has no category window where no food was recorded', () => {
  expect(listWindows(buildDayLogs(3), { factor: 'fish' })).toEqual([]);
});

it.each(['alcohol', 'redMeat', 'fish'])('knows %s on a day with only a food entry', (factor) => {
  expect(listWindows([], { foodEntries: [buildFoodEntry(getDate(0))], factor })).toHaveLength(2);
});

it('is not at risk on the two days after a flare day', () => {
  const windows = listWindows(buildDayLogs(2, [0]));
  expect(windows.map(({ isAtRisk }) => isAtRisk)).toEqual([false, false, true]);
});

it('has one onset for an episode that includes an unlogged day', () => {
  const dayLogs = [buildDayLog(getDate(0)), buildFlareLog(getDate(1)), buildFlareLog(getDate(3))];
  expect(listWindows(dayLogs).filter(({ isOnset }) => isOnset)).toHaveLength(1);
});

it('separates a window with one known day from those with two', () => {
  expect(listStratumChangeIndexes(listWindows(buildDayLogs(5), { todayIndex: 5 }))).toEqual([2]);
});

it('changes stratum on the 15th day after a flare day', () => {
  const windows = listWindows(buildDayLogs(20, [0]), { todayIndex: 20 });
  expect(listStratumChangeIndexes(windows)).toEqual([2, 15]);
});

it('changes stratum at each 90-day block', () => {
  const windows = listWindows(buildDayLogs(200), { todayIndex: 200 });
  expect(listStratumChangeIndexes(windows)).toEqual([2, 90, 180]);
});
