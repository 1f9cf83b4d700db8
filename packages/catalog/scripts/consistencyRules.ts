import type { Food, Preparation } from '../src/food';

/** Returns an error message, or false if `food` is consistent with the foods in `foodsById`. */
type Rule = (food: Food, foodsById: ReadonlyMap<string, Food>) => string | false;

const CUT_ID_PATTERN = /^(\w+)-(ground|steak|chop|tenderloin|ribs|breast|thigh|drumstick|wing)\b/;

/** Omits `cured` and `ready`, which do not imply a water content. */
const STATES_BY_PREPARATION: Partial<Record<Preparation, 'raw' | 'cooked' | 'dry'>> = {
  raw: 'raw',
  soaked: 'raw',
  cooked: 'cooked',
  canned: 'cooked',
  dry: 'dry',
  dried: 'dry',
};

// Laboratories differ more than cuts do, so a separate value would reflect only its laboratory.
const checkCutGrouping: Rule = ({ id, valueMethod, preparation }, foodsById) => {
  const animal = CUT_ID_PATTERN.exec(id)?.[1];
  if (animal === undefined || valueMethod !== 'measured') return false;
  const groupId = `${animal}-${preparation}`;
  return (
    foodsById.get(groupId)?.valueMethod === 'measured' &&
    `measurements of a cut belong in "${groupId}"`
  );
};

const checkImputationState: Rule = (food, foodsById) => {
  const similarFood = food.valueMethod === 'imputed' && foodsById.get(food.similarFoodId);
  if (!similarFood) return false;
  const state = STATES_BY_PREPARATION[food.preparation];
  const similarState = STATES_BY_PREPARATION[similarFood.preparation];
  if (state === undefined || similarState === undefined) return false;
  return (
    state !== similarState &&
    `similarFoodId "${similarFood.id}" is ${similarState}, but preparation is "${food.preparation}"`
  );
};

const RULES = [checkCutGrouping, checkImputationState];

export function listConsistencyErrors(food: Food, foodsById: ReadonlyMap<string, Food>): string[] {
  return RULES.map((checkRule) => checkRule(food, foodsById)).filter(
    (message) => message !== false,
  );
}
