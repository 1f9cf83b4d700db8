import { buildDayLog, buildFoodEntry } from '../test/builders';
import { addDays } from './localDate';
import { findTriggers, getEvidenceStrength, getTriggerProgress } from './triggers';

const TEST_VECTOR = { dayCount: 20, alcoholDays: [3, 7, 10, 14, 17], flareDays: [4, 11, 18] };

/** Days 1 to 68 are in one 90-day block. */
function getDate(dayNumber) {
  return addDays('2025-12-29', dayNumber);
}

function buildInput({ dayCount, alcoholDays = [], redMeatDays = [], flareDays = [] }) {
  const dayLogs = Array.from({ length: dayCount }, (_, index) =>
    buildDayLog(getDate(index + 1), {
      alcoholDrinks: alcoholDays.includes(index + 1) ? 2 : 0,
      redMeat: redMeatDays.includes(index + 1),
      flare: flareDays.includes(index + 1),
    }),
  );
  return { dayLogs, foodEntries: [], today: getDate(dayCount) };
}

it('matches the test vector', () => {
  expect(findTriggers(buildInput(TEST_VECTOR))).toEqual([
    {
      factor: 'alcohol',
      flaresAfter: 3,
      totalFlares: 3,
      exposureDays: 5,
      windowHours: 48,
      excludedEpisodeCount: 0,
      baseRate: 10 / 19,
      lift: 1.9,
      pValue: expect.closeTo(1 / 6, 12),
      evidenceStrength: 'inconclusive',
    },
  ]);
});

it('gives the same result for unsorted input', () => {
  const input = buildInput(TEST_VECTOR);
  const dayLogs = [...input.dayLogs].reverse();
  expect(findTriggers({ ...input, dayLogs })).toEqual(findTriggers(input));
});

it('counts a day log without nothingToReport as a logged day', () => {
  const input = buildInput(TEST_VECTOR);
  for (const dayLog of input.dayLogs) delete dayLog.nothingToReport;
  expect(findTriggers(input)).toMatchObject([{ baseRate: 10 / 19 }]);
});

it('ignores a deleted day log', () => {
  const input = buildInput(TEST_VECTOR);
  input.dayLogs.find(({ date }) => date === getDate(18)).deleted = true;
  expect(findTriggers(input)).toMatchObject([{ totalFlares: 2, excludedEpisodeCount: 0 }]);
});

it('ignores a flare after today', () => {
  const input = { ...buildInput(TEST_VECTOR), today: getDate(17) };
  expect(findTriggers(input)).toMatchObject([{ totalFlares: 2, excludedEpisodeCount: 0 }]);
});

it.each([
  [13, 0],
  [14, 1],
])('with %i logged days returns %i insights', (dayCount, expectedCount) => {
  const input = buildInput({ dayCount, alcoholDays: [3, 10], flareDays: [4, 11] });
  expect(findTriggers(input)).toHaveLength(expectedCount);
});

it('counts each date with a day log or a food entry once', () => {
  const foodEntries = [2, 3, 3].map((dayNumber) => buildFoodEntry(getDate(dayNumber)));
  const input = { ...buildInput({ dayCount: 2 }), foodEntries, today: getDate(3) };
  expect(getTriggerProgress(input).loggedDayCount).toBe(3);
});

it('counts consecutive flare days as one episode', () => {
  const input = buildInput({ dayCount: 30, flareDays: [4, 5] });
  expect(getTriggerProgress(input).episodeCount).toBe(1);
});

it('omits a factor that preceded only one flare', () => {
  const input = buildInput({ dayCount: 30, alcoholDays: [3], flareDays: [4, 11] });
  expect(findTriggers(input)).toEqual([]);
});

it('does not count an exposure on the day of the onset', () => {
  const input = buildInput({ dayCount: 30, alcoholDays: [4, 11], flareDays: [4, 11] });
  expect(findTriggers(input)).toEqual([]);
});

it.each([
  [20, [1.5]],
  [21, []],
])('requires a lift of at least 1.5 (%i days give %j)', (dayCount, expectedLifts) => {
  const alcoholDays = [2, 6, 9, 13, 18, 20];
  const input = buildInput({ dayCount, alcoholDays, flareDays: [4, 11] });
  expect(findTriggers(input).map(({ lift }) => lift)).toEqual(expectedLifts);
});

it.each([
  [14, 19, 4 / 18],
  [15, 20, 2 / 15],
])('selects the base windows when %i windows are at risk', (_, dayCount, baseRate) => {
  const input = buildInput({ dayCount, alcoholDays: [3, 10], flareDays: [4, 11] });
  expect(findTriggers(input)).toMatchObject([{ baseRate }]);
});

it('excludes an episode that has no window', () => {
  const input = buildInput({ dayCount: 30, alcoholDays: [9, 19], flareDays: [1, 10, 20] });
  expect(findTriggers(input)).toMatchObject([{ totalFlares: 2, excludedEpisodeCount: 1 }]);
});

it('ranks by lift', () => {
  const exposures = { alcoholDays: [3, 9, 19], redMeatDays: [9, 19] };
  const input = buildInput({ dayCount: 30, ...exposures, flareDays: [10, 20] });
  expect(findTriggers(input).map(({ factor }) => factor)).toEqual(['redMeat', 'alcohol']);
});

it('compares a category only with days that have food entries', () => {
  const snapshot = { category: 'shellfish', verdict: 'high' };
  const foodEntries = [
    ...[9, 19].map((dayNumber) => buildFoodEntry(getDate(dayNumber), { snapshot })),
    ...[3, 14, 25].map((dayNumber) => buildFoodEntry(getDate(dayNumber))),
  ];
  const input = { ...buildInput({ dayCount: 30, flareDays: [10, 20] }), foodEntries };
  expect(findTriggers(input)).toMatchObject([{ factor: 'shellfish', baseRate: 4 / 10 }]);
});

it('rates five flares after the only five exposures as strong', () => {
  const alcoholDays = [9, 19, 29, 39, 49];
  const input = buildInput({ dayCount: 60, alcoholDays, flareDays: [10, 20, 30, 40, 50] });
  expect(findTriggers(input)).toMatchObject([{ evidenceStrength: 'strong' }]);
});

it.each([
  [0.003, 1, 'strong'],
  [0.004, 1, 'inconclusive'],
  [0.002, 5, 'strong'],
  [0.002, 6, 'inconclusive'],
])('rates pValue %d among %i factors as %s', (pValue, factorCount, expected) => {
  expect(getEvidenceStrength(pValue, factorCount)).toBe(expected);
});
