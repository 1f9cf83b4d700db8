import { getFood, type Food } from '@gout/catalog';
import { parseAmount, parseDecimal, sumGrams, type ParsedAmount, type Recipe } from '@gout/domain';
import type { Formatter } from '../../i18n/Formatter';

export const MAX_NAME_LENGTH = 80;
export const MAX_INGREDIENT_COUNT = 50;
export const MAX_PORTION_COUNT = 50;
const MAX_GRAMS = 20_000;
/** A finished weight below this share of the ingredients was probably typed in kilograms. */
const MIN_YIELD_SHARE = 0.1;
/** A dry ingredient below this share of the total weight causes no prompt for water. */
const MIN_DRY_SHARE = 0.1;

type YieldMode = 'addedWater' | 'finishedWeight';

export interface RecipeForm {
  name: string;
  /** An ingredient without an entry has the weight of its default serving. */
  gramsTextByFoodId: Record<string, string>;
  yieldMode: YieldMode;
  yieldTextByMode: Record<YieldMode, string>;
  portionCount: number;
}

export interface ParsedIngredient {
  food: Food;
  gramsText: string;
  grams: ParsedAmount;
}

export interface ParsedRecipeForm {
  ingredients: ParsedIngredient[];
  /** Null if the field is empty or states 0 g of added water. */
  yieldGrams: ParsedAmount | null;
  isFinishedWeightTooLow: boolean;
  /** Dry ingredients for which the form states neither a liquid nor a finished weight. */
  unhydratedFoods: Food[];
  /** Null while an amount is invalid. The name can still be empty. */
  recipe: Recipe | null;
}

export function createRecipeForm(recipe: Recipe | undefined, formatter: Formatter): RecipeForm {
  const formatGrams = (grams?: number | null): string =>
    grams ? formatter.formatNumber(grams) : '';
  return {
    name: recipe?.name ?? '',
    gramsTextByFoodId: Object.fromEntries(
      (recipe?.ingredients ?? []).map(({ foodId, grams }) => [foodId, formatGrams(grams)]),
    ),
    yieldMode: recipe?.finishedGrams ? 'finishedWeight' : 'addedWater',
    yieldTextByMode: {
      addedWater: formatGrams(recipe?.addedWaterGrams),
      finishedWeight: formatGrams(recipe?.finishedGrams),
    },
    portionCount: recipe?.portionCount ?? 2,
  };
}

function listUnhydratedFoods(amounts: Recipe['ingredients']): Food[] {
  const minGrams = sumGrams(amounts) * MIN_DRY_SHARE;
  const foods = amounts
    .filter(({ grams }) => grams >= minGrams)
    .map(({ foodId }) => getFood(foodId));
  if (foods.some(({ mealRole }) => mealRole === 'drink' || mealRole === 'stock')) return [];
  return foods.filter(({ preparation }) => preparation === 'dry' || preparation === 'dried');
}

function parseYieldGrams(text: string, yieldMode: YieldMode): ParsedAmount | null {
  const decimal = parseDecimal(text);
  const hasNoAddedWater = yieldMode === 'addedWater' && decimal.isValid && decimal.value === 0;
  return text === '' || hasNoAddedWater ? null : parseAmount(text, MAX_GRAMS);
}

export function parseRecipeForm(id: string, foodIds: string[], form: RecipeForm): ParsedRecipeForm {
  const ingredients = foodIds.map(getFood).map((food) => {
    const gramsText = form.gramsTextByFoodId[food.id] ?? String(Math.ceil(food.servings[0].grams));
    return { food, gramsText, grams: parseAmount(gramsText, MAX_GRAMS) };
  });
  const amounts = ingredients.flatMap(({ food, grams }) =>
    grams.isValid ? { foodId: food.id, grams: grams.value } : [],
  );

  const yieldText = form.yieldTextByMode[form.yieldMode].trim();
  const yieldGrams = parseYieldGrams(yieldText, form.yieldMode);
  const validYieldGrams = yieldGrams?.isValid ? yieldGrams.value : null;
  const finishedGrams = form.yieldMode === 'finishedWeight' ? validYieldGrams : null;
  const addedWaterGrams = form.yieldMode === 'addedWater' ? (validYieldGrams ?? 0) : 0;
  const isFinishedWeightTooLow =
    finishedGrams !== null && finishedGrams < sumGrams(amounts) * MIN_YIELD_SHARE;

  const hasValidIngredients = amounts.length > 0 && amounts.length === ingredients.length;
  const hasValidYield = yieldGrams?.isValid !== false && !isFinishedWeightTooLow;
  const { name, portionCount } = form;
  return {
    ingredients,
    yieldGrams,
    isFinishedWeightTooLow,
    unhydratedFoods: yieldText === '' ? listUnhydratedFoods(amounts) : [],
    recipe:
      hasValidIngredients && hasValidYield
        ? {
            id,
            name: name.trim(),
            ingredients: amounts,
            addedWaterGrams,
            finishedGrams,
            portionCount,
          }
        : null,
  };
}
