import type { DayLog, FoodEntry } from './diary';
import { FOOD_CATEGORIES, type FoodCategory } from './food';

/** Fewer glasses than this in a day is low water. */
export const LOW_WATER_THRESHOLD_GLASSES = 4;

const DAY_LOG_FACTORS = ['alcohol', 'redMeat', 'lowWater'] as const;

/** The High-risk foods of one category. Alcoholic drinks count toward `alcohol` instead. */
export type CategoryFactor = Exclude<FoodCategory, 'alcohol'>;
export type TriggerFactor = (typeof DAY_LOG_FACTORS)[number] | CategoryFactor;

export const TRIGGER_FACTORS: TriggerFactor[] = [
  ...DAY_LOG_FACTORS,
  ...FOOD_CATEGORIES.filter(isCategoryFactor),
];

export function isCategoryFactor(factor: TriggerFactor): factor is CategoryFactor {
  return factor !== 'alcohol' && factor !== 'redMeat' && factor !== 'lowWater';
}

/** Lists one day's exposures, in the order of `TRIGGER_FACTORS`. */
export function listExposedFactors(
  dayLog: DayLog | undefined,
  foodEntries: FoodEntry[],
): TriggerFactor[] {
  const { alcoholDrinks = 0, redMeat = false, waterGlasses = null } = dayLog ?? {};
  const factors = new Set<TriggerFactor>();
  if (alcoholDrinks > 0) factors.add('alcohol');
  if (redMeat) factors.add('redMeat');
  if (waterGlasses !== null && waterGlasses < LOW_WATER_THRESHOLD_GLASSES) factors.add('lowWater');
  for (const { snapshot } of foodEntries) {
    const { alcoholType, category, isRedMeat, verdict } = snapshot;
    if (isRedMeat) factors.add('redMeat');
    if (alcoholType !== 'none') factors.add('alcohol');
    else if (verdict === 'high' && isCategoryFactor(category)) factors.add(category);
  }
  return TRIGGER_FACTORS.filter((factor) => factors.has(factor));
}

/** Returns whether a logged day records `factor` as either exposed or not exposed. */
export function isExposureKnown(
  factor: TriggerFactor,
  dayLog: DayLog | undefined,
  foodEntries: FoodEntry[],
): boolean {
  if (factor === 'lowWater') return typeof dayLog?.waterGlasses === 'number';
  return isCategoryFactor(factor) ? foodEntries.length > 0 : true;
}
