import type { Food } from '../food';
import { compareByFrequency } from '../frequency';
import { isTermCovered } from './matchTerm';
import { containsNegation } from './negation';
import { getCommonPrefix, type Query } from './parseQuery';
import { findDocuments, type IndexedCatalog } from './searchIndex';
import { containsHan, includesAny, removeSpaces } from './words';

/** Locates a food's term within a longer phrase. */
interface PhraseMatcher {
  /** A matching document contains at least one of these. */
  filterTexts: string[];
  /** Returns the indexes of the phrase's words or characters that `term` accounts for. */
  locateTerm: (term: string, qualifier: string) => number[];
}

function createWordMatcher(query: Query): PhraseMatcher {
  const stems = query.words.map(({ forms }) => getCommonPrefix(forms));
  return {
    filterTexts: stems,
    locateTerm: (term, qualifier) =>
      includesAny(term, stems) && isTermCovered(term, query)
        ? query.words.flatMap(({ forms }, index) =>
            includesAny(term + qualifier, forms) ? [index] : [],
          )
        : [],
  };
}

/** One character names the food only at the end of a phrase: 鱼 in 清蒸鱼, but not in 鱼香茄子. */
function createCharacterMatcher(phrase: string): PhraseMatcher {
  return {
    filterTexts: Array.from({ length: phrase.length }, (_, index) => {
      const text = phrase.slice(index, index + 2);
      return text.length === 1 ? ` ${text} ` : ` ${text}`;
    }),
    locateTerm: (term) => {
      const text = removeSpaces(term);
      const startIndex = phrase.indexOf(text, text.length === 1 ? phrase.length - 1 : 0);
      return startIndex < 0 ? [] : Array.from(text, (_, offset) => startIndex + offset);
    },
  };
}

/** Finds the foods that `query` names among other words, longest name first. */
export function findPhraseMatches({ getFood, index }: IndexedCatalog, query: Query): Food[] {
  const { filterTexts, locateTerm } = containsHan(query.unspacedText)
    ? createCharacterMatcher(query.unspacedText)
    : createWordMatcher(query);

  const matches: { food: Food; indexes: number[] }[] = [];
  for (const { foodId, terms, qualifier } of findDocuments(index, query.language, filterTexts)) {
    for (const term of terms) {
      const indexes = locateTerm(term, qualifier);
      if (indexes.length === 0) continue;
      // `alcohol free cider` does not name cider.
      if (query.hasNegation && !containsNegation(term + qualifier)) continue;
      matches.push({ food: getFood(foodId), indexes });
    }
  }

  // `peanut butter toast` names peanut butter, not peanuts and butter.
  const isPartOfLongerMatch = (indexes: number[]): boolean =>
    matches.some(
      (other) =>
        other.indexes.length > indexes.length &&
        indexes.every((phraseIndex) => other.indexes.includes(phraseIndex)),
    );

  return matches
    .filter(({ indexes }) => !isPartOfLongerMatch(indexes))
    .sort(
      (left, right) =>
        right.indexes.length - left.indexes.length ||
        compareByFrequency(left.food, right.food) ||
        // The food with more purines determines the meal's verdict, so it ranks first.
        right.food.purineMgPer100g - left.food.purineMgPer100g,
    )
    .map(({ food }) => food);
}
