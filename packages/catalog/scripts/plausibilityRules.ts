import { isDrinkCategory, sumGrams, type FoodCategory, type UnitKey } from '@gout/domain';
import type { Food } from '../src/food';

/** Returns an error message, or false if `food` satisfies the rule. */
type Rule = (food: Food) => string | false;

const NON_MAMMAL_CATEGORIES: FoodCategory[] = ['poultry', 'fish', 'shellfish'];
const MEAT_CATEGORIES: FoodCategory[] = ['meat', 'organMeat', 'processedMeat'];
const MAMMAL_ID_PATTERN = /^(beef|veal|pork|lamb|mutton|goat|venison|horse)(-|$)/;
const POULTRY_ID_PATTERN = /^(chicken|duck|goose|turkey)-/;
const PURINE_FREE_ID_PATTERN = /(^|-)(water|salt|sugar|oil)(-|$)/;
const PURINE_FREE_CATEGORIES: FoodCategory[] = ['drinks', 'condiments', 'sweets'];

const MAX_DRY_DEFAULT_SERVING_GRAMS = 125;
const MAX_SERVING_GRAMS = 1500;
const MAX_GRAMS_BY_UNIT: Partial<Record<UnitKey, number>> = {
  pinch: 3,
  teaspoon: 10,
  tablespoon: 25,
  fluidOunce: 40,
  handful: 100,
  halfCup: 180,
  cup: 360,
};

/** Bounds of `yieldGrams` divided by the ingredient weight: from dehydration to boiling a grain. */
const MIN_YIELD_RATIO = 0.25;
const MAX_YIELD_RATIO = 3.5;

const SUGAR_IDS = ['sugar', 'sugar-brown'];
const SWEET_DRINK_SUGAR_PERCENT = 5;
const SWEET_FOOD_SUGAR_PERCENT = 22.5;

const checkProtectiveVerdict: Rule = ({ protective, verdict }) =>
  protective &&
  verdict !== 'safe' &&
  `protectiveKind requires verdict "safe", received "${verdict}"`;

const checkAssumedZero: Rule = ({ valueMethod, id, category }) =>
  valueMethod === 'assumedZero' &&
  !(PURINE_FREE_ID_PATTERN.test(id) && PURINE_FREE_CATEGORIES.includes(category)) &&
  'assumedZero is allowed only for water, salt, refined sugar and refined oil';

const checkDryServing: Rule = ({ preparation, servings: [{ grams }] }) =>
  (preparation === 'dry' || preparation === 'dried') &&
  grams > MAX_DRY_DEFAULT_SERVING_GRAMS &&
  `default serving of ${grams} g is a cooked weight, but preparation is "${preparation}"`;

const checkServingWeights: Rule = ({ servings }) => {
  const serving = servings.find(
    ({ unitKey, grams }) => grams > (MAX_GRAMS_BY_UNIT[unitKey] ?? MAX_SERVING_GRAMS),
  );
  return serving !== undefined && `${serving.grams} g is too heavy for unit "${serving.unitKey}"`;
};

const checkYield: Rule = (food) => {
  if (food.valueMethod !== 'calculated' || food.recipeOrigin === 'waterContent') return false;
  const ingredientGrams = sumGrams(food.ingredients);
  const ratio = food.yieldGrams / ingredientGrams;
  return (
    (ratio < MIN_YIELD_RATIO || ratio > MAX_YIELD_RATIO) &&
    `yieldGrams ${food.yieldGrams} is implausible for ${ingredientGrams} g of ingredients`
  );
};

const checkAlcoholType: Rule = ({ category, alcoholFlag }) =>
  category === 'alcohol' &&
  !alcoholFlag &&
  'category "alcohol" requires alcoholType; an alcohol-free drink belongs in "drinks"';

// Dried and canned fruit can have added sugar.
const checkWholeFruit: Rule = ({ category, preparation, fructoseFlag }) =>
  category === 'fruit' &&
  preparation === 'raw' &&
  fructoseFlag &&
  'fructoseFlag is not allowed on whole fruit';

const checkAddedSugar: Rule = (food) => {
  if (food.valueMethod !== 'calculated' || food.fructoseFlag) return false;
  const sugarGrams = sumGrams(food.ingredients.filter(({ foodId }) => SUGAR_IDS.includes(foodId)));
  const sugarPercent = (100 * sugarGrams) / food.yieldGrams;
  const isSweet = isDrinkCategory(food.category)
    ? sugarPercent >= SWEET_DRINK_SUGAR_PERCENT
    : sugarPercent > SWEET_FOOD_SUGAR_PERCENT;
  return isSweet && `${sugarGrams} g of sugar in ${food.yieldGrams} g requires fructoseFlag`;
};

const checkMammalTag: Rule = ({ id, category, isRedMeat }) =>
  MEAT_CATEGORIES.includes(category) &&
  MAMMAL_ID_PATTERN.test(id) &&
  !isRedMeat &&
  'mammal meat requires isRedMeat';

const checkNonMammalTag: Rule = ({ id, category, isRedMeat }) =>
  (NON_MAMMAL_CATEGORIES.includes(category) ||
    (category === 'organMeat' && POULTRY_ID_PATTERN.test(id))) &&
  isRedMeat &&
  'isRedMeat must be false for poultry, fish and shellfish';

const checkCuisine: Rule = ({ category, cuisine }) =>
  category === 'dishes' && cuisine === undefined && 'category "dishes" requires cuisine';

const RULES = [
  checkProtectiveVerdict,
  checkAssumedZero,
  checkDryServing,
  checkServingWeights,
  checkYield,
  checkAlcoholType,
  checkWholeFruit,
  checkAddedSugar,
  checkMammalTag,
  checkNonMammalTag,
  checkCuisine,
];

export function listPlausibilityErrors(food: Food): string[] {
  return RULES.map((checkRule) => checkRule(food)).filter((message) => message !== false);
}
