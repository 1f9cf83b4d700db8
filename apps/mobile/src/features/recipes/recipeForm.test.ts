import { parseRecipeForm } from './recipeForm';

function parseTofuRecipe(yieldMode, yieldText) {
  return parseRecipeForm('recipe-1', ['tofu'], {
    name: 'Tofu',
    gramsTextByFoodId: { tofu: '100' },
    yieldMode,
    yieldTextByMode: { [yieldMode]: yieldText },
    portionCount: 1,
  }).recipe;
}

it.each(['0', '0,0', '０'])('accepts %p as no added water', (text) => {
  expect(parseTofuRecipe('addedWater', text)).toMatchObject({ addedWaterGrams: 0 });
});

it('rejects a finished weight of 0', () => {
  expect(parseTofuRecipe('finishedWeight', '0')).toBeNull();
});
