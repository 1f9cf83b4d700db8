import {
  ALCOHOL_TYPES,
  getRecipeYieldGrams,
  getVerdict,
  sumGrams,
  type AlcoholType,
  type Recipe,
} from '@gout/domain';
import { getFood } from './catalog';
import type { Food, MealRole } from './food';
import { mapLanguages } from './mapLanguages';
import { calculateMixture, type FoodAmount } from './mixture';

const DRINK_ROLES: MealRole[] = ['drink', 'socialDrink'];
const DRINK_INGREDIENT_ROLES: MealRole[] = [...DRINK_ROLES, 'fruit', 'sweetener', 'seasoning'];

/** The free sugar shares from which the catalog sets `fructoseFlag`. */
const MIN_DRINK_SUGAR_SHARE = 0.05;
const MIN_FOOD_SUGAR_SHARE = 0.225;
/** The share from which a flagged ingredient of unknown sugar content flags the recipe. */
const MIN_FLAGGED_SHARE = 0.5;

function isDrink(amounts: FoodAmount[], addedWaterGrams: number): boolean {
  return (
    (addedWaterGrams > 0 || amounts.some(({ food }) => DRINK_ROLES.includes(food.mealRole))) &&
    amounts.every(({ food }) => DRINK_INGREDIENT_ROLES.includes(food.mealRole))
  );
}

function isSweet(amounts: FoodAmount[], yieldGrams: number, minSugarShare: number): boolean {
  const flagged = amounts.filter(({ food }) => food.fructoseFlag);
  const sugars = flagged.filter(({ food }) => food.mealRole === 'sweetener');
  return (
    sumGrams(sugars) / yieldGrams >= minSugarShare ||
    sumGrams(flagged) / yieldGrams >= MIN_FLAGGED_SHARE
  );
}

/** `ALCOHOL_TYPES` lists beer and spirits before the milder types. */
function getMostSevereAlcoholType(amounts: FoodAmount[]): AlcoholType {
  const types = amounts.filter(({ food }) => food.alcoholFlag).map(({ food }) => food.alcoholType);
  return ALCOHOL_TYPES.find((type) => types.includes(type)) ?? 'none';
}

/**
 * A catalog entry states its flags; a user's recipe cannot, so they are estimated. As in the
 * catalog, only a drink is alcoholic. Throws for an unknown `foodId` or a yield of 0 g.
 */
export function createRecipeFood(recipe: Recipe): Food {
  if (!(recipe.portionCount > 0)) {
    throw new RangeError(`portionCount must be greater than 0, received ${recipe.portionCount}`);
  }
  const yieldGrams = getRecipeYieldGrams(recipe);
  const amounts = recipe.ingredients.map(({ foodId, grams }) => ({ food: getFood(foodId), grams }));
  const mixture = calculateMixture(amounts, yieldGrams);
  const isDrinkRecipe = isDrink(amounts, recipe.addedWaterGrams);
  const minSugarShare = isDrinkRecipe ? MIN_DRINK_SUGAR_SHARE : MIN_FOOD_SUGAR_SHARE;
  const fructoseFlag = isSweet(amounts, yieldGrams, minSugarShare);
  const alcoholType = isDrinkRecipe ? getMostSevereAlcoholType(amounts) : 'none';

  return {
    id: recipe.id,
    names: mapLanguages(() => recipe.name),
    aliases: mapLanguages(() => []),
    category: 'dishes',
    mealRole: 'mainDish',
    frequency: 'everyday',
    preparation: 'cooked',
    valueMethod: 'calculated',
    recipeOrigin: 'user',
    ingredients: recipe.ingredients,
    yieldGrams,
    ...mixture,
    sourceId: null,
    servings: [
      { unitKey: 'portion', grams: yieldGrams / recipe.portionCount },
      { unitKey: 'gram', grams: 1 },
    ],
    fructoseFlag,
    alcoholFlag: alcoholType !== 'none',
    alcoholType,
    protective: false,
    verdict: getVerdict({ purineMgPer100g: mixture.purineMgPer100g, fructoseFlag, alcoholType }),
  };
}
