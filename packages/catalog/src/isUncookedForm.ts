import { MEAT_AND_FISH_CATEGORIES } from './categoryGroups';
import type { Food } from './food';

/** Raw meat or fish can have a milder verdict than the cooked form that is eaten. */
export function isUncookedForm({ preparation, category, mealRole }: Food): boolean {
  if (preparation === 'dry') return mealRole !== 'cookingIngredient';
  return preparation === 'raw' && MEAT_AND_FISH_CATEGORIES.includes(category);
}
