import {
  ALCOHOL_TYPES,
  getRecipeYieldGrams,
  getVerdict,
  sumGrams,
  type AlcoholType,
  type FoodCategory,
  type Recipe,
} from '@gout/domain';
import { getFood } from './catalog';
import { MEAT_AND_FISH_CATEGORIES } from './categoryGroups';
import type { Food, MealRole } from './food';
import { mapLanguages } from './mapLanguages';
import { calculateMixture, type FoodAmount } from './mixture';

const DRINK_ROLES: MealRole[] = ['drink', 'socialDrink'];
const DRINK_INGREDIENT_ROLES: MealRole[] = [...DRINK_ROLES, 'fruit', 'sweetener', 'seasoning'];
/** The rest can be cream, egg or a garnish. */
const MIN_DRINK_INGREDIENT_SHARE = 2 / 3;
/** Any amount of a solid food from these categories makes a recipe a dish. */
const DISH_CATEGORIES: FoodCategory[] = [...MEAT_AND_FISH_CATEGORIES, 'grains', 'legumes'];

/** The free sugar shares from which the catalog sets `fructoseFlag`. */
const MIN_DRINK_SUGAR_SHARE = 0.05;
const MIN_FOOD_SUGAR_SHARE = 0.225;
/** The catalog has no sugar contents, so these shares are assumed for a food with `fructoseFlag`. */
const ASSUMED_SUGAR_SHARES = { sweetener: 1, drink: 0.1, other: 0.5 };

function isLiquid({ mealRole }: Food): boolean {
  return DRINK_ROLES.includes(mealRole);
}

function isDrink(amounts: FoodAmount[], addedWaterGrams: number): boolean {
  const foods = amounts.map(({ food }) => food);
  if (addedWaterGrams === 0 && !foods.some(isLiquid)) return false;
  if (foods.some((food) => DISH_CATEGORIES.includes(food.category) && !isLiquid(food))) {
    return false;
  }
  // Water is excluded because it is also most of a soup.
  const otherAmounts = amounts.filter(({ food }) => food.id !== 'water');
  const drinkAmounts = otherAmounts.filter(({ food }) =>
    DRINK_INGREDIENT_ROLES.includes(food.mealRole),
  );
  return sumGrams(drinkAmounts) >= sumGrams(otherAmounts) * MIN_DRINK_INGREDIENT_SHARE;
}

function estimateSugarGrams({ food, grams }: FoodAmount): number {
  if (!food.fructoseFlag) return 0;
  if (food.mealRole === 'sweetener') return grams * ASSUMED_SUGAR_SHARES.sweetener;
  return grams * (isLiquid(food) ? ASSUMED_SUGAR_SHARES.drink : ASSUMED_SUGAR_SHARES.other);
}

function isSweet(amounts: FoodAmount[], yieldGrams: number, minSugarShare: number): boolean {
  const sugarGrams = amounts.reduce((total, amount) => total + estimateSugarGrams(amount), 0);
  return sugarGrams / yieldGrams >= minSugarShare;
}

/** The result selects the alternatives that Food Detail offers. */
function classifyRecipe(
  isDrinkRecipe: boolean,
  { fructoseFlag, alcoholType }: Pick<Food, 'fructoseFlag' | 'alcoholType'>,
): Pick<Food, 'category' | 'mealRole'> {
  if (alcoholType !== 'none') return { category: 'alcohol', mealRole: 'socialDrink' };
  if (isDrinkRecipe) return { category: 'drinks', mealRole: 'drink' };
  if (fructoseFlag) return { category: 'sweets', mealRole: 'dessert' };
  return { category: 'dishes', mealRole: 'mainDish' };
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
    ...classifyRecipe(isDrinkRecipe, { fructoseFlag, alcoholType }),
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
