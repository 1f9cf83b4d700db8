import { sumPurineMg } from '@gout/domain';
import { getFood } from './catalog';
import type { Food } from './food';
import { convertToPurineComponent, type FoodAmount } from './mixture';

export interface PurineContribution extends FoodAmount {
  /** The ingredient's fraction of the purines in the food, from 0 to 1. */
  share: number;
}

/** Lists the ingredients of a `calculated` food, largest share first. Empty for any other food. */
export function listPurineContributions(food: Food): PurineContribution[] {
  if (food.valueMethod !== 'calculated') return [];
  const amounts = food.ingredients.map(({ foodId, grams }) => ({ food: getFood(foodId), grams }));
  const totalMg = sumPurineMg(amounts.map(convertToPurineComponent));
  return amounts
    .map((amount) => ({
      ...amount,
      share: totalMg === 0 ? 0 : sumPurineMg([convertToPurineComponent(amount)]) / totalMg,
    }))
    .sort((left, right) => right.share - left.share || right.grams - left.grams);
}
