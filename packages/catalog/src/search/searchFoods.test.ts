import { LANGUAGES } from '@gout/domain';
import fc from 'fast-check';
import { listFoods } from '../catalog';
import { searchFoods } from './searchFoods';

it.each([
  ['fr', 'cerise', 'cherries'],
  ['en', 'cerise', 'cherries'],
  ['fr', 'raisin', 'grapes'],
  ['fr', 'prune', 'plum'],
  ['en', 'lentils', 'lentils-cooked'],
  ['de', 'Bier', 'beer'],
  ['zh-Hant', '冬瓜', 'winter-melon'],
  ['zh-Hans', 'tofu', 'tofu'],
])('in %s resolves %p to %s', (language, query, id) => {
  expect(searchFoods(query, language)[0]).toMatchObject({ food: { id }, isApproximate: false });
});

it.each([
  ['fr', 'the', /^Thé/],
  ['es', 'jamon', /^Jamón/],
  ['fr', 'boeuf', /^Bœuf/],
  ['zh-Hant', '蝦', /^蝦/],
  ['zh-Hans', '虾', /^虾/],
  ['zh-Hans', '蝦', /^虾/],
])('in %s resolves %p to a name that matches %p', (language, query, pattern) => {
  expect(searchFoods(query, language)[0].food.names[language]).toMatch(pattern);
});

it('ranks a food first for its own display name', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...listFoods()),
      fc.constantFrom(...LANGUAGES),
      (food, language) => {
        expect(searchFoods(food.names[language], language)[0].food.id).toBe(food.id);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['an empty', ''],
  ['a 10,000-character', 'rice '.repeat(2000)],
  ['an emoji', '🍺🦐'],
  ['a regular-expression', '^(.*)+[\\'],
  ['an object property', 'constructor'],
])('finds nothing for %s query', (_, query) => {
  expect(searchFoods(query, 'en')).toEqual([]);
});

it('ignores symbols around a name', () => {
  expect(searchFoods('🍺 (beer.*', 'en')[0].food.id).toBe('beer');
});

it('lists no food twice for any query', () => {
  const queries = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(queries, fc.constantFrom(...LANGUAGES), (query, language) => {
      const ids = searchFoods(query, language).map(({ food }) => food.id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('resolves rice to the cooked value, with a bowl serving', () => {
  expect(searchFoods('rice', 'en')[0].food).toMatchObject({
    preparation: 'cooked',
    servings: expect.arrayContaining([expect.objectContaining({ unitKey: 'bowl' })]),
  });
});
