import { YEAST_IDS } from './data/foodTerms';
import { hasFood, isUnmatched, type MatchedIngredient } from './matchIngredient';
import { isMeatOrFish } from './resolveFoods';

const MAIN_INGREDIENT_COUNT = 3;
/** Below this share, an ingredient after the first is not a main ingredient. */
const MIN_MAIN_PERCENT = 5;
/** From this printed share, an ingredient is a main ingredient at any index. */
const MIN_MAJOR_PERCENT = 20;
/** A shorter bracket can be an allergen or origin note instead of a composition. */
const MIN_COMPOSITION_LENGTH = 3;

function isBread(list: MatchedIngredient[]): boolean {
  const isDough = list[0]?.foods[0]?.category === 'grains' && list[1]?.foods[0]?.id === 'water';
  return isDough || list.some((ingredient) => hasFood(ingredient, YEAST_IDS));
}

function isSavory(list: MatchedIngredient[]): boolean {
  const baseFoods = list[0]?.foods.slice(0, 1) ?? [];
  return (
    isBread(list) ||
    baseFoods.some(
      (food) => isMeatOrFish(food) || ['vegetables', 'legumes'].includes(food.category),
    )
  );
}

/** Sugar is a seasoning in third position of a savory product, or where it weighs less than the salt. */
function isSeasoningSugar(list: MatchedIngredient[], index: number): boolean {
  const [, second, third, fourth] = list;
  if (index !== 2 || !second || !third?.isSweet) return false;
  if ((third.percent ?? fourth?.percent ?? 0) >= MIN_MAIN_PERCENT) return false;
  return isSavory(list) || hasFood(second, ['salt']);
}

/** Lists are in descending order of weight, so printed shares limit the unprinted ones after them. */
function selectIngredientsByWeight(list: MatchedIngredient[], count: number): MatchedIngredient[] {
  let remainingPercent = 100;
  let maxPercent = 100;
  return list.filter((ingredient, index) => {
    // "100% whole wheat" describes the ingredient, not its share.
    const percent = ingredient.percent === 100 ? undefined : ingredient.percent;
    if (percent !== undefined) {
      remainingPercent -= percent;
      maxPercent = Math.min(percent, remainingPercent);
    }
    if (index >= count) return (percent ?? 0) >= MIN_MAJOR_PERCENT && !isNote(ingredient);
    if (index === 0) return true;
    return (percent ?? maxPercent) >= MIN_MAIN_PERCENT && !isSeasoningSugar(list, index);
  });
}

/** Text such as "total fat content 30%". */
function isNote(ingredient: MatchedIngredient): boolean {
  return isUnmatched(ingredient) && ingredient.children.length < MIN_COMPOSITION_LENGTH;
}

function hasRelevantComponents({ kind, foods, children }: MatchedIngredient): boolean {
  if (children.length === 0 || kind === 'derivative' || kind === 'additive') return false;
  return !foods.some(({ mealRole }) => mealRole === 'stock');
}

/** Adds the main components of a compound ingredient, or substitutes them if its name is unmatched. */
function expandCompound(ingredient: MatchedIngredient, isMajor: boolean): MatchedIngredient[] {
  if (!hasRelevantComponents(ingredient)) return [ingredient];
  const { kind, foods, children } = ingredient;
  const components = selectMainIngredients(children, isMajor ? MAIN_INGREDIENT_COUNT : 1);
  if (kind === 'food') {
    const isMinorSeasoning = !isMajor && foods.every(({ mealRole }) => mealRole === 'seasoning');
    return [ingredient, ...components.filter((part) => !isMinorSeasoning && !isUnmatched(part))];
  }
  const isComposition = kind === 'generic' || children.length >= MIN_COMPOSITION_LENGTH;
  return isComposition ? components : [ingredient, ...components];
}

/** Returns the ingredients that make up most of a product. The heaviest is first. */
export function selectMainIngredients(
  list: MatchedIngredient[],
  count = MAIN_INGREDIENT_COUNT,
): MatchedIngredient[] {
  return selectIngredientsByWeight(list, count).flatMap((ingredient, index) => {
    const isMajor = index === 0 || (ingredient.percent ?? 0) >= MIN_MAJOR_PERCENT;
    return expandCompound(ingredient, isMajor && count === MAIN_INGREDIENT_COUNT);
  });
}
