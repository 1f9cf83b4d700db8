import type { FoodCategory } from '@gout/domain';
import { createLazyValue } from './createLazyValue';
import type { Food } from './food';
import { compareByFrequency } from './frequency';
import { parseFoods } from './generated/foods';

/** The search index refers to indexes into this array. */
export const getFoods = createLazyValue<readonly Food[]>(parseFoods);

const getFoodsById = createLazyValue(() => new Map(getFoods().map((food) => [food.id, food])));

/** Returns a copy that the caller may sort. */
export function listFoods(): Food[] {
  return getFoods().slice();
}

export function findFood(id: string): Food | undefined {
  return getFoodsById().get(id);
}

export function getFood(id: string): Food {
  const food = findFood(id);
  if (!food) throw new RangeError(`id must name a catalog food, received "${id}"`);
  return food;
}

/** Lists the most often eaten foods first. */
export function listFoodsInCategory(category: FoodCategory): Food[] {
  return getFoods()
    .filter((food) => food.category === category)
    .sort(compareByFrequency);
}

/** Lists the most often eaten foods first. */
export function listProtectiveFoods(): Food[] {
  return getFoods()
    .filter((food) => food.protective)
    .sort(compareByFrequency);
}
