import { listFoods } from './catalog';
import { createRecipeFood } from './recipeFood';

function buildRecipeFood(gramsByFoodId, fields) {
  return createRecipeFood({
    id: 'recipe-1',
    name: 'Sunday stew',
    ingredients: Object.entries(gramsByFoodId).map(([foodId, grams]) => ({ foodId, grams })),
    addedWaterGrams: 0,
    finishedGrams: null,
    portionCount: 1,
    ...fields,
  });
}

it('reproduces the value of every calculated catalog food', () => {
  const foods = listFoods().filter(({ valueMethod }) => valueMethod === 'calculated');
  const values = foods.map(
    ({ ingredients, yieldGrams }) =>
      buildRecipeFood({}, { ingredients, finishedGrams: yieldGrams }).purineMgPer100g,
  );
  expect(values).toEqual(foods.map(({ purineMgPer100g }) => purineMgPer100g));
});

it('keeps the id and name of the recipe', () => {
  expect(buildRecipeFood({ tofu: 100 })).toMatchObject({
    id: 'recipe-1',
    names: { en: 'Sunday stew', 'zh-Hant': 'Sunday stew' },
  });
});

it('divides the yield into portions', () => {
  const food = buildRecipeFood({ 'lentils-dry': 200 }, { addedWaterGrams: 600, portionCount: 4 });
  expect(food.servings[0]).toEqual({ unitKey: 'portion', grams: 200 });
});

it('treats a drink with beer as beer', () => {
  expect(buildRecipeFood({ beer: 250, water: 250 }).verdict).toBe('high');
});

it('does not flag a stew cooked with beer as alcoholic', () => {
  expect(buildRecipeFood({ 'beef-raw': 500, beer: 330 }).alcoholFlag).toBe(false);
});

it.each([
  [{ rum: 50, 'pineapple-juice': 110, 'coconut-milk': 45 }, true],
  [{ onion: 400, 'wine-white': 100, water: 1000 }, false],
])('for %j sets alcoholFlag to %p', (gramsByFoodId, expected) => {
  expect(buildRecipeFood(gramsByFoodId).alcoholFlag).toBe(expected);
});

it.each([
  [{ rum: 50, cola: 150 }, 'socialDrink'],
  [{ water: 90, sugar: 10 }, 'drink'],
  [{ 'wheat-flour': 70, sugar: 30 }, 'dessert'],
  [{ 'beef-raw': 500 }, 'mainDish'],
])('for %j sets mealRole to %s', (gramsByFoodId, expected) => {
  expect(buildRecipeFood(gramsByFoodId).mealRole).toBe(expected);
});

it.each([
  [{ 'milk-whole': 228, 'cocoa-powder': 7, sugar: 15 }, true],
  [{ 'milk-whole': 250, 'oats-dry': 40, honey: 20 }, false],
  [{ 'wheat-flour': 60, sugar: 20, jam: 20 }, true],
  [{ 'chicken-wing-cooked': 250, cola: 330 }, false],
  [{ 'wheat-flour': 70, sugar: 30 }, true],
  [{ 'wheat-flour': 90, sugar: 10 }, false],
  [{ water: 90, sugar: 10 }, true],
])('for %j sets fructoseFlag to %p', (gramsByFoodId, expected) => {
  expect(buildRecipeFood(gramsByFoodId).fructoseFlag).toBe(expected);
});

it('rejects an unknown ingredient instead of understating the purines', () => {
  expect(() => buildRecipeFood({ 'no-such-food': 100 })).toThrow('"no-such-food"');
});

it('rejects a portionCount of 0', () => {
  expect(() => buildRecipeFood({ tofu: 100 }, { portionCount: 0 })).toThrow('portionCount');
});
