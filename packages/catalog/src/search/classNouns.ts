import type { FoodCategory, Language } from '@gout/domain';
import type { Food } from '../food';
import { findFullNameMatches } from './findDirectMatches';
import type { IndexedCatalog } from './searchIndex';

/** Normalized words, in the four Latin-script languages, that only state a food's category. */
const CLASS_NOUN_PATTERNS: Partial<Record<FoodCategory, RegExp>> = {
  alcohol: /^(?:beer|wine|cocktail|biere|vin|cerveza|vino|bier|wein)$/,
  bakery: /^(?:bread|pain|pan|brot)$/,
  condiments: /^(?:sauce|dip|dressing|seasoning|epice|salsa|sosse|gewurz)s?$/,
  dairyAndEggs: /^(?:cheese|fromage|queso|kase)$/,
  drinks: /^(?:drink|beverage|soda|boisson|bebida|refresco|getrank)s?$/,
  fish: /^(?:fish|poisson|pescado|fisch)$/,
  fruit: /^(?:fruit|fruta|obst)s?$/,
  grains: /^(?:cereal|pasta|noodle|cereale|pate|nudeln)s?$/,
  meat: /^(?:meat|viande|carne|fleisch)$/,
  nuts: /^(?:nut|seed|graine|semilla)s?$/,
  processedMeat: /^(?:sausage|saucisse|saucisson|salchicha|wurst)s?$/,
  soups: /^(?:soup|soupe|sopa|suppe)$/,
  sweets:
    /^(?:bar|candy|candies|cookie|cake|dessert|barre|bonbon|biscuit|gateau|galleta|postre|kuchen)s?$/,
  vegetables: /^(?:vegetable|lettuce|legume|salade|verdura|lechuga|gemuse)s?$/,
};

/** Finds the foods that `words` name together with their class: `snickers bar`, `fromage comte`. */
export function findClassNounMatches(
  catalog: IndexedCatalog,
  words: string[],
  language: Language,
): Food[] {
  return Object.entries(CLASS_NOUN_PATTERNS).flatMap(([category, pattern]) => {
    const nameWords = words.filter((word) => !pattern.test(word));
    if (nameWords.length === 0 || nameWords.length === words.length) return [];
    return findFullNameMatches(catalog, nameWords, language).filter(
      (food) => food.category === category,
    );
  });
}
