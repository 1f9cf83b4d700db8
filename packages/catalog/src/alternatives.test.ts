import { calculateServingPurineMg, compareVerdicts } from '@gout/domain';
import { findAlternatives } from './alternatives';
import { getFood, listFoods } from './catalog';

const results = listFoods()
  .filter(({ verdict }) => verdict !== 'safe')
  .map((food) => ({ food, alternatives: findAlternatives(food) }));

function listIdsWithAlternative(isMatch) {
  return results
    .filter(({ food, alternatives }) => alternatives.some((other) => isMatch(other, food)))
    .map(({ food }) => food.id);
}

function listAlternativeIds(foodId) {
  return findAlternatives(getFood(foodId)).map(({ id }) => id);
}

function getServingPurineMg({ purineMgPer100g, servings }) {
  return calculateServingPurineMg(purineMgPer100g, servings[0].grams, 1);
}

it('offers one to three alternatives for every Moderate or High-risk food', () => {
  const failures = results.filter(({ alternatives }) => ![1, 2, 3].includes(alternatives.length));
  expect(failures.map(({ food }) => food.id)).toEqual([]);
});

it('offers none for a Safe food', () => {
  expect(findAlternatives(getFood('cherries'))).toEqual([]);
});

it('offers only milder verdicts', () => {
  expect(
    listIdsWithAlternative((other, food) => compareVerdicts(other.verdict, food.verdict) >= 0),
  ).toEqual([]);
});

it('never offers an alcoholic drink', () => {
  expect(listIdsWithAlternative(({ alcoholFlag }) => alcoholFlag)).toEqual([]);
});

it('never offers an uncooked grain or pulse', () => {
  expect(
    listIdsWithAlternative(
      ({ preparation, mealRole }) => preparation === 'dry' && mealRole !== 'cookingIngredient',
    ),
  ).toEqual([]);
});

it('never offers raw fish', () => {
  expect(
    listIdsWithAlternative(
      ({ preparation, category }) => preparation === 'raw' && category === 'fish',
    ),
  ).toEqual([]);
});

it('includes a Safe alternative for a High-risk fish', () => {
  expect(findAlternatives(getFood('sardine-raw')).map(({ verdict }) => verdict)).toContain('safe');
});

it('keeps the meal role', () => {
  const roles = findAlternatives(getFood('sardine-raw')).map(({ mealRole }) => mealRole);
  expect(roles).toEqual(['protein', 'protein', 'protein']);
});

it('never offers more purines per serving, except up to 20 mg', () => {
  expect(
    listIdsWithAlternative(
      (other, food) => getServingPurineMg(other) > Math.max(getServingPurineMg(food), 20),
    ),
  ).toEqual([]);
});

it('ignores a negligible purine increase', () => {
  expect(listAlternativeIds('whisky')).toContain('beer-alcohol-free');
});

it('offers only a leavening agent for yeast', () => {
  expect(listAlternativeIds('yeast-dry')).toEqual(['baking-powder']);
});

it('does not offer chewing gum for a cookie', () => {
  expect(listAlternativeIds('sugar-cookie')).not.toContain('chewing-gum-sugar-free');
});

it('does not offer roast duck with rice for steamed fish', () => {
  expect(listAlternativeIds('fish-steamed-cantonese')).not.toContain('roast-duck-rice');
});

it('offers alcohol-free wine for wine', () => {
  expect(listAlternativeIds('wine-red')).toContain('wine-alcohol-free');
});

it('never offers cooking fat', () => {
  expect(listIdsWithAlternative(({ id }) => ['vegetable-oil', 'lard'].includes(id))).toEqual([]);
});
