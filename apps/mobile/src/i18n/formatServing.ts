import { isDrinkCategory, type FoodCategory, type Serving, type UnitSystem } from '@gout/domain';
import type { TFunction } from 'i18next';

const GRAMS_PER_OUNCE = 28.35;
/** A lower weight is metric in both unit systems: 0.4 g instead of 0.014 oz. */
const MIN_GRAMS_IN_OUNCES = 10;
const MILLILITERS_PER_FLUID_OUNCE = 29.57;

export interface WeightFormat {
  /** Drinks are shown by volume, taking 1 g as 1 mL. */
  category: FoodCategory;
  unitSystem: UnitSystem;
}

function roundAmount(amount: number): number {
  return amount < 10 ? Number(amount.toPrecision(2)) : Math.round(amount);
}

export function formatWeight(
  t: TFunction,
  grams: number,
  { category, unitSystem }: WeightFormat,
): string {
  const isDrink = isDrinkCategory(category);
  if (unitSystem === 'metric' || grams < MIN_GRAMS_IN_OUNCES) {
    const amount = roundAmount(grams);
    return isDrink
      ? t('food.milliliters', { value: amount })
      : t('food.units.gram', { count: amount });
  }
  return isDrink
    ? t('food.units.fluidOunce', { count: roundAmount(grams / MILLILITERS_PER_FLUID_OUNCE) })
    : t('food.ounces', { value: roundAmount(grams / GRAMS_PER_OUNCE) });
}

/** Returns, for example, "2 cans". */
export function formatUnitCount(t: TFunction, { unitKey }: Serving, quantity: number): string {
  return t(`food.units.${unitKey}`, { count: quantity });
}

/** Returns, for example, "2 cans (184 g)". */
export function formatServing(
  t: TFunction,
  serving: Serving,
  quantity: number,
  format: WeightFormat,
): string {
  const unitCount = formatUnitCount(t, serving, quantity);
  if (serving.unitKey === 'gram') return unitCount;
  const unitSystem = serving.unitKey === 'fluidOunce' ? 'metric' : format.unitSystem;
  const weight = formatWeight(t, serving.grams * quantity, { ...format, unitSystem });
  return t('food.servingWithWeight', { serving: unitCount, weight });
}
