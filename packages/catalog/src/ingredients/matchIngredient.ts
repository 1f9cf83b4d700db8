import type { Food } from '../food';
import { normalizeText } from '../normalizeText';
import { correctOcrErrors, findTerms } from './findTerms';
import { findIngredientFlags, type IngredientFlag } from './ingredientFlags';
import { removeNegation } from './labelText';
import type { LabelIngredient } from './parseIngredientList';
import { resolveFoods } from './resolveFoods';
import type { Term } from './termIndex';

export interface MatchedIngredient extends LabelIngredient {
  normalizedText: string;
  /**
   * A `derivative` such as oil lacks the purines of its source. A `generic` ingredient such as
   * "filling" names no food. An `unknown` one has a word that could name any food.
   */
  kind: 'food' | 'derivative' | 'additive' | 'generic' | 'unknown';
  foods: Food[];
  flags: IngredientFlag[];
  /** Sugar, syrup, honey, sweet juice, or a food that is rich in them. */
  isSweet: boolean;
  children: MatchedIngredient[];
}

function getIngredientKind(terms: Term[], foods: Food[]): MatchedIngredient['kind'] {
  const kinds = terms.map(({ kind }) => kind);
  if (foods.length === 0 && kinds.includes('additive')) return 'additive';
  if (kinds.includes('unknown')) return 'unknown';
  if (foods.length === 0) return 'generic';
  return foods.length === 1 && kinds.includes('derivative') ? 'derivative' : 'food';
}

/** Cider or port in a sauce adds little sugar, and an alcoholic drink has its own rule. */
function isSweetFood(food: Food): boolean {
  return food.fructoseFlag && food.category !== 'alcohol';
}

export function matchIngredient(ingredient: LabelIngredient): MatchedIngredient {
  const normalizedText = correctOcrErrors(normalizeText(removeNegation(ingredient.text)));
  const terms = findTerms(normalizedText);
  const foods = resolveFoods(terms);
  const flags = findIngredientFlags(normalizedText);
  return {
    ...ingredient,
    normalizedText,
    kind: getIngredientKind(terms, foods),
    foods,
    flags,
    isSweet: flags.includes('fructoseRichSweetener') || foods.some(isSweetFood),
    children: ingredient.children.map(matchIngredient),
  };
}

export function flattenIngredients(ingredients: MatchedIngredient[]): MatchedIngredient[] {
  return ingredients.flatMap((parent) => [parent, ...flattenIngredients(parent.children)]);
}

export function isUnmatched({ kind }: MatchedIngredient): boolean {
  return kind === 'generic' || kind === 'unknown';
}

export function hasFood(ingredient: MatchedIngredient, foodIds: string[]): boolean {
  return ingredient.foods.some(({ id }) => foodIds.includes(id));
}
