import { getVerdict, sumGrams, type Ingredient } from '@gout/domain';
import type { Food, FoodValue, Measurement, RecipeOrigin } from '../src/food';
import { mapLanguages } from '../src/mapLanguages';
import { calculateMixture, type InheritedValues } from '../src/mixture';
import type { Entry } from './entrySchema';

type DerivedValue = FoodValue & InheritedValues & Pick<Food, 'sourceId'>;

interface EntryRecipe {
  ingredients: Ingredient[];
  yieldGrams: number;
  recipeOrigin: RecipeOrigin;
}

const NO_MEAT_TAGS = { isRedMeat: false, isOrganMeat: false };

function getUpperMedian(measurements: Measurement[]): Measurement {
  const sorted = [...measurements].sort(
    (left, right) => left.purineMgPer100g - right.purineMgPer100g,
  );
  const median = sorted[Math.floor(sorted.length / 2)];
  if (!median) throw new RangeError('measurements must not be empty');
  return median;
}

function findRecipe({ recipe, waterContent }: Entry): EntryRecipe | undefined {
  if (recipe) {
    const { ingredients, yieldGrams = sumGrams(ingredients), origin } = recipe;
    return { ingredients, yieldGrams, recipeOrigin: origin };
  }
  if (!waterContent) return undefined;
  // Dry matter is constant, so the weight is inversely proportional to the dry matter percentage.
  const weightRatio = (100 - waterContent.fromPercent) / (100 - waterContent.toPercent);
  return {
    ingredients: [{ foodId: waterContent.foodId, grams: 100 }],
    yieldGrams: Math.round(weightRatio * 10_000) / 100,
    recipeOrigin: 'waterContent',
  };
}

/** Returns the ids of the foods that the value of `entry` is derived from. */
export function listDependencyIds(entry: Entry): string[] {
  if (entry.similarFoodId) return [entry.similarFoodId];
  return findRecipe(entry)?.ingredients.map(({ foodId }) => foodId) ?? [];
}

function deriveValue(entry: Entry, getFood: (id: string) => Food): DerivedValue {
  const { measurements, similarFoodId } = entry;
  if (measurements) {
    const { purineMgPer100g, sourceId } = getUpperMedian(measurements);
    return { valueMethod: 'measured', measurements, purineMgPer100g, sourceId, ...NO_MEAT_TAGS };
  }
  if (similarFoodId) {
    const { purineMgPer100g, sourceId, isRedMeat, isOrganMeat } = getFood(similarFoodId);
    const inherited = { purineMgPer100g, sourceId, isRedMeat, isOrganMeat };
    return { valueMethod: 'imputed', similarFoodId, ...inherited };
  }
  const recipe = findRecipe(entry);
  if (recipe) {
    const mixture = calculateMixture(
      recipe.ingredients.map(({ foodId, grams }) => ({ food: getFood(foodId), grams })),
      recipe.yieldGrams,
    );
    return { valueMethod: 'calculated', sourceId: null, ...recipe, ...mixture };
  }
  return { valueMethod: 'assumedZero', purineMgPer100g: 0, sourceId: null, ...NO_MEAT_TAGS };
}

/** `getFood` must resolve every id in `listDependencyIds(entry)`. */
export function deriveFood(entry: Entry, getFood: (id: string) => Food): Food {
  const value = deriveValue(entry, getFood);
  const { fructoseFlag, alcoholType } = entry;
  return {
    id: entry.id,
    names: mapLanguages((language) => entry.names[language][0]),
    aliases: mapLanguages((language) => entry.names[language].slice(1)),
    category: entry.category,
    cuisine: entry.cuisine,
    mealRole: entry.mealRole,
    frequency: entry.frequency,
    preparation: entry.preparation,
    ...value,
    servings: [...entry.servings, { unitKey: 'gram', grams: 1 }],
    fructoseFlag,
    alcoholFlag: alcoholType !== 'none',
    alcoholType,
    isRedMeat: entry.isRedMeat ?? value.isRedMeat,
    isOrganMeat: entry.isOrganMeat ?? (entry.category === 'organMeat' || value.isOrganMeat),
    protective: entry.protectiveKind !== undefined,
    protectiveKind: entry.protectiveKind,
    verdict: getVerdict({ purineMgPer100g: value.purineMgPer100g, fructoseFlag, alcoholType }),
  };
}
