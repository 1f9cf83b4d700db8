import type { Food } from '@gout/catalog';
import type { FoodSnapshot, Language, Serving } from '@gout/domain';

export function createFoodSnapshot(
  food: Food,
  { grams }: Serving,
  language: Language,
): FoodSnapshot {
  const { purineMgPer100g, verdict, category, fructoseFlag, alcoholType, isRedMeat } = food;
  const name = food.names[language];
  return { name, grams, purineMgPer100g, verdict, category, fructoseFlag, alcoholType, isRedMeat };
}
