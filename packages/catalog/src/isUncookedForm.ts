import type { FoodCategory } from '@gout/domain';
import type { Food } from './food';

/** Excludes `organMeat`. */
export const ANIMAL_CATEGORIES: FoodCategory[] = [
  'meat',
  'poultry',
  'processedMeat',
  'fish',
  'shellfish',
];

/** Raw meat or fish can have a milder verdict than the cooked form that is eaten. */
export function isUncookedForm({ preparation, category, mealRole }: Food): boolean {
  if (preparation === 'dry') return mealRole !== 'cookingIngredient';
  return (
    preparation === 'raw' && (category === 'organMeat' || ANIMAL_CATEGORIES.includes(category))
  );
}
