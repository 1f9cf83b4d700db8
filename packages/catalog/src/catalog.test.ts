import { findFood, getFood, listFoods, listFoodsInCategory, listProtectiveFoods } from './catalog';

it('finds no food for an unknown id', () => {
  expect(findFood('constructor')).toBeUndefined();
});

it('names the id when getFood fails', () => {
  expect(() => getFood('no-such-food')).toThrow('"no-such-food"');
});

it('keeps its order when a caller reorders the list', () => {
  const [firstFood] = listFoods();
  listFoods().reverse();
  expect(listFoods()[0]).toBe(firstFood);
});

it('lists a category from everyday to rare', () => {
  const frequencies = listFoodsInCategory('vegetables').map(({ frequency }) => frequency);
  expect([...new Set(frequencies)]).toEqual(['everyday', 'common', 'rare']);
});

it('lists every kind of protective food and no other food', () => {
  const kinds = new Set(listProtectiveFoods().map(({ protectiveKind }) => protectiveKind));
  expect(kinds).toEqual(new Set(['cherries', 'coffee', 'lowFatDairy', 'vitaminC']));
});

it('gives cooked lentils a milder verdict than dry lentils', () => {
  expect(getFood('lentils-dry').verdict).toBe('high');
  expect(getFood('lentils-cooked').verdict).toBe('safe');
});
