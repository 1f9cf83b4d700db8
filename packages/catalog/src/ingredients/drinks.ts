import type { AlcoholType, FoodCategory } from '@gout/domain';
import { normalizeText } from '../normalizeText';
import { createLazyValue } from './createLazyValue';
import {
  ALCOHOL_FREE_PATTERN,
  HOPS_PATTERN,
  MALT_PATTERN,
  SOLID_FOOD_PATTERN,
} from './data/drinkPatterns';
import { findAlcoholType } from './ingredientFlags';
import { flattenIngredients, isUnmatched, type MatchedIngredient } from './matchIngredient';
import { isMeatOrFish } from './resolveFoods';

export interface AlcoholicDrink {
  alcoholType: AlcoholType;
  /** The ingredients, or else the product name, that identify the drink. */
  evidenceTexts: string[];
}

interface DrinkLabel {
  list: MatchedIngredient[];
  text: string;
  productName: MatchedIngredient;
}

const DRINK_BASE_CATEGORIES: FoodCategory[] = ['drinks', 'alcohol', 'fruit', 'grains'];
/** A printed strength of at least 1%, such as "4,9 % vol". */
const ALCOHOLIC_STRENGTH_PATTERN = /(?<!\d[.,]?)[1-9]\d?(?:[.,]\d+)? ?% ?(?:vol|abv)\b/i;

const getPatterns = createLazyValue(() => ({
  malt: new RegExp(MALT_PATTERN),
  hops: new RegExp(HOPS_PATTERN),
  alcoholFree: new RegExp(ALCOHOL_FREE_PATTERN),
  solidFood: new RegExp(SOLID_FOOD_PATTERN),
}));

function findIngredientByPattern(
  list: MatchedIngredient[],
  pattern: RegExp,
): MatchedIngredient | undefined {
  return list.find(({ normalizedText }) => pattern.test(normalizedText));
}

function findBeer(list: MatchedIngredient[]): AlcoholicDrink[] {
  // In "Brewed with: water, malt, hops", the ingredients are the children of the first entry.
  const [first] = list;
  const isHeading = first !== undefined && isUnmatched(first) && first.percent === undefined;
  const ingredients = isHeading ? [...first.children, ...list] : list;
  const malt = findIngredientByPattern(ingredients, getPatterns().malt);
  const hops = findIngredientByPattern(ingredients, getPatterns().hops);
  return malt && hops ? [{ alcoholType: 'beer', evidenceTexts: [malt.text, hops.text] }] : [];
}

function isDrink({ list, productName }: DrinkLabel): boolean {
  const ingredients = flattenIngredients(list);
  const foods = ingredients.flatMap((ingredient) => ingredient.foods);
  return (
    foods.slice(0, 1).every(({ category }) => DRINK_BASE_CATEGORIES.includes(category)) &&
    !foods.some(isMeatOrFish) &&
    !findIngredientByPattern([...ingredients, productName], getPatterns().solidFood)
  );
}

function findNamedDrinks(label: DrinkLabel): AlcoholicDrink[] {
  if (!isDrink(label)) return [];
  return [...label.list, label.productName]
    .map(({ text, normalizedText }) => ({
      alcoholType: findAlcoholType(normalizedText),
      evidenceTexts: [text],
    }))
    .filter(({ alcoholType }) => alcoholType !== 'none');
}

/** Lists each indication that the product itself is an alcoholic drink. */
export function findAlcoholicDrinks(label: DrinkLabel): AlcoholicDrink[] {
  const drinks = [...findBeer(label.list), ...findNamedDrinks(label)];
  if (ALCOHOLIC_STRENGTH_PATTERN.test(label.text)) return drinks;
  const isAlcoholFree = [label.productName.text, label.text].some((text) =>
    getPatterns().alcoholFree.test(normalizeText(text)),
  );
  const isZeroPercent = /\b0[.,]0\b|(^| )0 ?%/.test(label.productName.text);
  return isAlcoholFree || isZeroPercent ? [] : drinks;
}

/** A juice can list only its fruit, so that nothing but the product name shows it to be a juice. */
export function isNamedSweetJuice(label: DrinkLabel): boolean {
  const isFruit = label.list[0]?.foods[0]?.category === 'fruit';
  const { foods } = label.productName;
  return (
    isFruit &&
    isDrink(label) &&
    foods.some((food) => food.category === 'drinks' && food.fructoseFlag)
  );
}
