import { buildRecipe } from '@gout/domain/test/builders';
import { parseFood, serializeFood } from './foodSerialization';
import { createRecipeFood } from './recipeFood';

const FOOD = createRecipeFood(buildRecipe({ name: 'Bœuf 牛肉' }));
FOOD.aliases.fr = ['daube'];

it('restores every field of a serialized food', () => {
  expect(parseFood(serializeFood(FOOD))).toEqual(FOOD);
});

it('serializes a food as ASCII', () => {
  expect(serializeFood(FOOD)).toMatch(/^[ -~]+$/);
});
