import type { Food } from '@gout/catalog';

const TAGGED_FIELDS = [
  ['protective', 'protective'],
  ['redMeat', 'isRedMeat'],
  ['organMeat', 'isOrganMeat'],
  ['fructose', 'fructoseFlag'],
  ['alcohol', 'alcoholFlag'],
] as const;

type FoodTag = (typeof TAGGED_FIELDS)[number][0];

export function listFoodTags(food: Food): FoodTag[] {
  return TAGGED_FIELDS.filter(([, field]) => food[field]).map(([tag]) => tag);
}
