import type { FoodCategory } from '@gout/domain';
import type { Food } from './food';
import { parseFood } from './foodSerialization';
import { compareByFrequency } from './frequency';
import { SERIALIZED_FOODS_BY_ID } from './generated/foods';

/** Each food is parsed on first use, which keeps the catalog's size out of the launch time. */
const parsedFoodsById = new Map<string, Food>();

export function listFoods(): Food[] {
  return Object.keys(SERIALIZED_FOODS_BY_ID).map(getFood);
}

export function findFood(id: string): Food | undefined {
  const parsedFood = parsedFoodsById.get(id);
  if (parsedFood) return parsedFood;

  const text = SERIALIZED_FOODS_BY_ID[id];
  // The type check also rejects an inherited property, such as `constructor`.
  if (typeof text !== 'string') return undefined;
  const food = parseFood(text);
  parsedFoodsById.set(id, food);
  return food;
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
