import { getFood, type Food } from '@gout/catalog';
import type { Language } from '@gout/domain';
import type { TFunction } from 'i18next';

/** Returns the one food that the value of `food` is derived from, if there is just one. */
export function findBaseFood(food: Food): Food | undefined {
  if (food.valueMethod === 'imputed') return getFood(food.similarFoodId);
  if (food.valueMethod !== 'calculated' || food.recipeOrigin !== 'waterContent') return undefined;
  const [ingredient] = food.ingredients;
  return ingredient && getFood(ingredient.foodId);
}

export function describeValueMethod(t: TFunction, food: Food, language: Language): string {
  const name = findBaseFood(food)?.names[language] ?? '';
  if (food.valueMethod === 'calculated') {
    if (food.recipeOrigin === 'user') return t('check.methods.user');
    if (food.recipeOrigin === 'waterContent') return t('check.methods.waterContent', { name });
  }
  return t(`check.methods.${food.valueMethod}`, { name });
}
