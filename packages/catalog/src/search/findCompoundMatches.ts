import type { Food } from '../food';
import { findFullNameMatches } from './findDirectMatches';
import { isKnownWord, type IndexedCatalog } from './searchIndex';

/** A shorter word occurs inside unrelated words: `Eis` in `Kreis`. */
const MIN_PART_LENGTH = 4;
const MIN_REMAINDER_LENGTH = 3;

function findFirstNamedFood(catalog: IndexedCatalog, parts: string[]): Food | undefined {
  for (const part of parts) {
    if (!isKnownWord(catalog.index, part, 'de')) continue;
    const [food] = findFullNameMatches(catalog, [part], 'de');
    if (food) return food;
  }
  return undefined;
}

/** Finds the foods that the longest prefix and suffix of a German `word` name, most purines first. */
export function findCompoundMatches(catalog: IndexedCatalog, word: string): Food[] {
  const prefixes: string[] = [];
  const suffixes: string[] = [];
  for (let length = word.length - MIN_REMAINDER_LENGTH; length >= MIN_PART_LENGTH; length--) {
    prefixes.push(word.slice(0, length));
    suffixes.push(word.slice(-length));
  }
  return [prefixes, suffixes]
    .flatMap((parts) => findFirstNamedFood(catalog, parts) ?? [])
    .sort((left, right) => right.purineMgPer100g - left.purineMgPer100g);
}
