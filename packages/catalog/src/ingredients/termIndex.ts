import { isDrinkCategory } from '@gout/domain';
import { getFood, listFoods } from '../catalog';
import type { Food } from '../food';
import { normalizeText } from '../normalizeText';
import { createLazyValue } from './createLazyValue';
import { ADDITIVE_TERMS } from './data/additiveTerms';
import {
  CONNECTOR_TERMS,
  DESCRIPTOR_TERMS,
  DRIED_TERMS,
  JUICE_TERMS,
} from './data/descriptorTerms';
import { DEFAULT_FOOD_TERMS, DERIVATIVE_TERMS, FOOD_TERMS } from './data/foodTerms';

export interface Term {
  kind:
    | 'food'
    | 'default'
    | 'derivative'
    | 'additive'
    | 'connector'
    | 'dried'
    | 'juice'
    | 'descriptor'
    | 'unknown';
  /** The catalog foods that have this name. */
  foods: Food[];
}

/** The label's language is unknown, so one rule removes the inflections of all four languages. */
export function stemWord(word: string): string {
  return word
    .replace(/(..[^s])[sx]$/, '$1')
    .replace(/(....[elr])n$/, '$1')
    .replace(/(....)e$/, '$1')
    .replace(/(...)y$/, '$1i');
}

/** Splits normalized text into words and single Chinese characters. */
export function splitTokens(normalizedText: string): string[] {
  return normalizedText.match(/[\u3400-\u9fff]|[^ \u3400-\u9fff]+/g) ?? [];
}

function getTermKey(name: string): string {
  return splitTokens(normalizeText(name)).map(stemWord).join(' ');
}

function isDish(food: Food): boolean {
  const isSweetOrSnack = food.category === 'sweets' || food.category === 'snacks';
  return food.cuisine !== undefined || (isSweetOrSnack && food.valueMethod === 'calculated');
}

/**
 * Omits the one-word aliases of drinks. These are mostly brands and slang, which have another
 * meaning on a label: "Boost", "guaraná", "bitter".
 */
function listLabelNames(food: Food): string[] {
  const isDrink = isDrinkCategory(food.category);
  const aliases = Object.values(food.aliases)
    .flat()
    .filter((alias) => !isDrink || getTermKey(alias).includes(' '));
  return [...Object.values(food.names), ...aliases];
}

function addCatalogNames(index: Map<string, Term>): void {
  // A dish on a label is followed by its own ingredients, which are more exact than its recipe.
  for (const food of listFoods().filter((candidate) => !isDish(candidate))) {
    for (const name of listLabelNames(food)) {
      const key = getTermKey(name.replace(/[(（].*/, ''));
      index.set(key, { kind: 'food', foods: [...(index.get(key)?.foods ?? []), food] });
    }
  }
}

/** Maps stemmed tokens, joined by spaces, to their meaning. A later entry replaces an earlier one. */
export const getTermIndex = createLazyValue(() => {
  const index = new Map<string, Term>();
  function addTerms(names: string, kind: Term['kind'], foods: Food[] = []): void {
    for (const name of names.split(',')) index.set(getTermKey(name), { kind, foods });
  }
  function addFoodTerms(namesByFoodId: Record<string, string>, kind: Term['kind']): void {
    for (const [id, names] of Object.entries(namesByFoodId)) addTerms(names, kind, [getFood(id)]);
  }
  addCatalogNames(index);
  addTerms(DESCRIPTOR_TERMS, 'descriptor');
  addTerms(CONNECTOR_TERMS, 'connector');
  addTerms(DRIED_TERMS, 'dried');
  addTerms(JUICE_TERMS, 'juice');
  addTerms(ADDITIVE_TERMS, 'additive');
  addFoodTerms(FOOD_TERMS, 'food');
  addFoodTerms(DEFAULT_FOOD_TERMS, 'default');
  addFoodTerms(DERIVATIVE_TERMS, 'derivative');
  return index;
});
