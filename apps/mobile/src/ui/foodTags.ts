import type { Food } from '@gout/catalog';
import { calculateServingPurineMg, isHighPurineServing } from '@gout/domain';

type FoodTag =
  'protective' | 'redMeat' | 'organMeat' | 'fructose' | 'alcohol' | 'highPurineServing';

export function listFoodTags(food: Food): FoodTag[] {
  const servingPurineMg = calculateServingPurineMg(food.purineMgPer100g, food.servings[0].grams, 1);
  const tags: [FoodTag, boolean][] = [
    ['protective', food.protective],
    ['redMeat', food.isRedMeat],
    ['organMeat', food.isOrganMeat],
    ['fructose', food.fructoseFlag],
    ['alcohol', food.alcoholFlag],
    ['highPurineServing', food.verdict === 'safe' && isHighPurineServing(servingPurineMg)],
  ];
  return tags.filter(([, isPresent]) => isPresent).map(([tag]) => tag);
}
