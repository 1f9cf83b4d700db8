import { LANGUAGES, type Language } from '@gout/domain';
import type { Food, Frequency } from '../food';
import { isUncookedForm } from '../isUncookedForm';
import { matchTerm, type MatchType } from './matchTerm';
import { parseQuery, type Query } from './parseQuery';
import type { SearchDocument } from './searchDocument';
import { findDocuments, type IndexedCatalog } from './searchIndex';
import { containsHan } from './words';

/** Results are ordered by ascending sum of penalties. A match type without a penalty is rejected. */
type MatchPenalties = Partial<Record<MatchType, number>>;

const FULL_NAME_PENALTIES: MatchPenalties = { exact: 0, equivalent: 12 };
const WHOLE_WORD_PENALTIES: MatchPenalties = { ...FULL_NAME_PENALTIES, wholeWords: 100 };

const PRIMARY_LANGUAGE_PENALTIES: MatchPenalties = {
  ...WHOLE_WORD_PENALTIES,
  headNoun: 85,
  prefix: 115,
  wordPrefix: 135,
  substring: 180,
};

// An exact match follows the usual completions in the primary language, because it can be a
// coincidence while typing: English `sal` offers salmon before Spanish `sal`.
const OTHER_LANGUAGE_PENALTIES: MatchPenalties = {
  exact: 126,
  equivalent: 138,
  wholeWords: 220,
  prefix: 235,
  wordPrefix: 255,
  substring: 300,
};

// An exact match in the other Chinese script is no coincidence.
const OTHER_SCRIPT_PENALTIES: MatchPenalties = {
  ...OTHER_LANGUAGE_PENALTIES,
  exact: 40,
  headNoun: 205,
};

const FREQUENCY_PENALTIES: Record<Frequency, number> = { everyday: 0, common: 10, rare: 25 };
const ALIAS_PENALTY = 11;
const UNCOOKED_PENALTY = 0.5;

/**
 * A weak match is part of a name in another language, or the middle of a Chinese name. The three
 * penalties above cannot raise a better match type to these values.
 */
const MIN_WEAK_MATCH_PENALTIES = { latin: 220, han: 180 };

const MIN_OTHER_LANGUAGE_QUERY_LENGTH = 3;

function getDocumentPenalty(
  { terms, qualifier }: SearchDocument,
  query: Query,
  matchPenalties: MatchPenalties,
): number {
  let minPenalty = Infinity;
  terms.forEach((term, termIndex) => {
    const matchType = matchTerm(term, qualifier, query);
    if (!matchType) return;
    const penalty = (matchPenalties[matchType] ?? Infinity) + (termIndex > 0 ? ALIAS_PENALTY : 0);
    minPenalty = Math.min(minPenalty, penalty);
  });
  return minPenalty;
}

function getFoodPenalty(food: Food): number {
  return FREQUENCY_PENALTIES[food.frequency] + (isUncookedForm(food) ? UNCOOKED_PENALTY : 0);
}

function rankFoods(
  { getFood, index }: IndexedCatalog,
  searches: { query: Query; matchPenalties: MatchPenalties }[],
): { foods: Food[]; minPenalty: number } {
  const matches: { food: Food; penalty: number }[] = [];
  for (const { query, matchPenalties } of searches) {
    for (const document of findDocuments(index, query.language, [query.requiredText])) {
      const penalty = getDocumentPenalty(document, query, matchPenalties);
      if (penalty === Infinity) continue;
      const food = getFood(document.foodId);
      matches.push({ food, penalty: penalty + getFoodPenalty(food) });
    }
  }
  matches.sort((left, right) => left.penalty - right.penalty);
  return {
    foods: [...new Set(matches.map(({ food }) => food))],
    minPenalty: matches[0]?.penalty ?? Infinity,
  };
}

export function findDirectMatches(
  catalog: IndexedCatalog,
  words: string[],
  primaryLanguage: Language,
): { foods: Food[]; hasStrongMatch: boolean } {
  const text = words.join('');
  const isHan = containsHan(text);
  const isSpecific = isHan || text.length >= MIN_OTHER_LANGUAGE_QUERY_LENGTH;
  const otherPenalties = isHan ? OTHER_SCRIPT_PENALTIES : OTHER_LANGUAGE_PENALTIES;
  const searches = (isSpecific ? LANGUAGES : [primaryLanguage]).map((language) => {
    const isPrimaryLanguage = language === primaryLanguage;
    return {
      query: parseQuery(words, language, isPrimaryLanguage),
      matchPenalties: isPrimaryLanguage ? PRIMARY_LANGUAGE_PENALTIES : otherPenalties,
    };
  });
  const { foods, minPenalty } = rankFoods(catalog, searches);
  return { foods, hasStrongMatch: minPenalty < MIN_WEAK_MATCH_PENALTIES[isHan ? 'han' : 'latin'] };
}

/** Finds the foods that have `words` as a complete name or alias. */
export function findFullNameMatches(
  catalog: IndexedCatalog,
  words: string[],
  language: Language,
): Food[] {
  const query = parseQuery(words, language, false);
  return rankFoods(catalog, [{ query, matchPenalties: FULL_NAME_PENALTIES }]).foods;
}

export function findWholeWordMatches(catalog: IndexedCatalog, query: Query): Food[] {
  return rankFoods(catalog, [{ query, matchPenalties: WHOLE_WORD_PENALTIES }]).foods;
}
