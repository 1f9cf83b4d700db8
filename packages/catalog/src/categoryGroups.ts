import type { FoodCategory } from '@gout/domain';

/** Excludes `organMeat`. */
export const ANIMAL_CATEGORIES: FoodCategory[] = [
  'meat',
  'poultry',
  'processedMeat',
  'fish',
  'shellfish',
];

export const MEAT_AND_FISH_CATEGORIES: FoodCategory[] = [...ANIMAL_CATEGORIES, 'organMeat'];
