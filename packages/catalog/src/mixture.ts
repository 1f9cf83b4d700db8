import { calculateMixturePurineMgPer100g, sumGrams, type PurineComponent } from '@gout/domain';
import type { Food } from './food';

export interface FoodAmount {
  food: Food;
  grams: number;
}

export type InheritedValues = Pick<Food, 'purineMgPer100g' | 'isRedMeat' | 'isOrganMeat'>;

/** The share of the finished weight from which a mixture inherits a meat tag. */
const MIN_MEAT_SHARE = 0.03;

export function convertToPurineComponent({ food, grams }: FoodAmount): PurineComponent {
  return { grams, purineMgPer100g: food.purineMgPer100g };
}

/** The one calculation behind both catalog dishes and user recipes. */
export function calculateMixture(amounts: FoodAmount[], yieldGrams: number): InheritedValues {
  // Stock is mostly water, so its weight does not count as meat.
  const solids = amounts.filter(({ food }) => food.mealRole !== 'stock');
  const inheritsTag = (tag: 'isRedMeat' | 'isOrganMeat'): boolean =>
    sumGrams(solids.filter(({ food }) => food[tag])) / yieldGrams >= MIN_MEAT_SHARE;

  return {
    purineMgPer100g: calculateMixturePurineMgPer100g(
      amounts.map(convertToPurineComponent),
      yieldGrams,
    ),
    isRedMeat: inheritsTag('isRedMeat'),
    isOrganMeat: inheritsTag('isOrganMeat'),
  };
}
