import type { FoodCategory } from '@gout/domain';
import type { Food } from './food';
import { compareByFrequency } from './frequency';
import { FOOD_JSON_BY_ID } from './generated/foods';

/** Each food is parsed on first use, which keeps the catalog's size out of the launch time. */
const parsedFoodsById = new Map<string, Food>();

export function listFoods(): Food[] {
  return Object.keys(FOOD_JSON_BY_ID).map(getFood);
}

export function findFood(id: string): Food | undefined {
  const json = Object.hasOwn(FOOD_JSON_BY_ID, id) && FOOD_JSON_BY_ID[id];
  if (json && !parsedFoodsById.has(id)) parsedFoodsById.set(id, JSON.parse(json));
  return parsedFoodsById.get(id);
}

export function getFood(id: string): Food {
  const food = findFood(id);
  if (!food) throw new RangeError(`id must name a catalog food, received "${id}"`);
  return food;
}

/** Lists the most often eaten foods first. */
export function listFoodsInCategory(category: FoodCategory): Food[] {
  return listFoods()
    .filter((food) => food.category === category)
    .sort(compareByFrequency);
}

/** Lists the most often eaten foods first. */
export function listProtectiveFoods(): Food[] {
  return listFoods()
    .filter((food) => food.protective)
    .sort(compareByFrequency);
}
