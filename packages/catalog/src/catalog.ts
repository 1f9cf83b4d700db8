import type { FoodCategory } from '@gout/domain';
import type { Food } from './food';
import { compareByFrequency } from './frequency';
import { FOODS } from './generated/foods';

const foodsById = new Map(FOODS.map((food) => [food.id, food]));

export function listFoods(): Food[] {
  // The search index refers to positions in FOODS, so callers receive a copy that they may sort.
  return FOODS.slice();
}

export function findFood(id: string): Food | undefined {
  return foodsById.get(id);
}

export function getFood(id: string): Food {
  const food = findFood(id);
  if (!food) throw new RangeError(`id must name a catalog food, received "${id}"`);
  return food;
}

/** Lists the most often eaten foods first. */
export function listFoodsInCategory(category: FoodCategory): Food[] {
  return FOODS.filter((food) => food.category === category).sort(compareByFrequency);
}

/** Lists the most often eaten foods first. */
export function listProtectiveFoods(): Food[] {
  return FOODS.filter((food) => food.protective).sort(compareByFrequency);
}
