import type { Recipe } from './diary';

export interface PurineComponent {
  grams: number;
  purineMgPer100g: number;
}

export function sumGrams(components: readonly { grams: number }[]): number {
  return components.reduce((totalGrams, { grams }) => totalGrams + grams, 0);
}

export function sumPurineMg(components: readonly PurineComponent[]): number {
  return components.reduce(
    (totalMg, { grams, purineMgPer100g }) => totalMg + (grams * purineMgPer100g) / 100,
    0,
  );
}

/** Rounds to one decimal. Assumes that cooking changes the weight but removes no purines. */
export function calculateMixturePurineMgPer100g(
  components: readonly PurineComponent[],
  yieldGrams: number,
): number {
  if (!(yieldGrams > 0)) {
    throw new RangeError(`yieldGrams must be greater than 0, received ${yieldGrams}`);
  }
  return Math.round((sumPurineMg(components) * 1000) / yieldGrams) / 10;
}

export function getRecipeYieldGrams(
  recipe: Pick<Recipe, 'ingredients' | 'addedWaterGrams' | 'finishedGrams'>,
): number {
  return recipe.finishedGrams ?? sumGrams(recipe.ingredients) + recipe.addedWaterGrams;
}
