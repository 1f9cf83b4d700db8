import { buildDayLog, buildFoodEntry } from '../test/builders';
import { listExposedFactors } from './exposures';

const DATE = '2026-03-01';

it.each([
  [{}, []],
  [{ alcoholDrinks: 1 }, ['alcohol']],
  [{ redMeat: true }, ['redMeat']],
  [{ waterGlasses: 0 }, ['lowWater']],
  [{ waterGlasses: 3 }, ['lowWater']],
  [{ waterGlasses: 4 }, []],
])('maps a day log with %j to %j', (fields, expected) => {
  expect(listExposedFactors(buildDayLog(DATE, fields), [])).toEqual(expected);
});

it.each([
  [{ category: 'fish', verdict: 'high' }, ['fish']],
  [{ category: 'fish', verdict: 'moderate' }, []],
  [{ category: 'meat', verdict: 'moderate', isRedMeat: true }, ['redMeat']],
  [{ category: 'alcohol', verdict: 'moderate', alcoholType: 'wine' }, ['alcohol']],
  [{ category: 'dishes', verdict: 'high', alcoholType: 'beer' }, ['alcohol']],
  [{ category: 'alcohol', verdict: 'high', alcoholType: 'none' }, []],
])('maps a food entry with %j to %j', (snapshot, expected) => {
  expect(listExposedFactors(undefined, [buildFoodEntry(DATE, { snapshot })])).toEqual(expected);
});

it('lists a factor once when both the day log and a food entry record it', () => {
  const beer = buildFoodEntry(DATE, { snapshot: { alcoholType: 'beer' } });
  expect(listExposedFactors(buildDayLog(DATE, { alcoholDrinks: 2 }), [beer])).toEqual(['alcohol']);
});
