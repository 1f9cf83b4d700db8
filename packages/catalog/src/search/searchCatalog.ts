import type { Language } from '@gout/domain';
import type { Food } from '../food';
import { correctTypo } from './correctTypo';
import { findClassNounMatches } from './classNouns';
import { findCompoundMatches } from './findCompoundMatches';
import { findDirectMatches, findFullNameMatches, findWholeWordMatches } from './findDirectMatches';
import { findPhraseMatches } from './findPhraseMatches';
import { listQueryVariants } from './queryVariants';
import { parseQuery, splitQuery } from './parseQuery';
import { removeQualifier } from './searchDocument';
import { isKnownWord, type IndexedCatalog } from './searchIndex';
import { containsHan } from './words';

export interface SearchResult {
  food: Food;
  /** True for a typo, weak or partial-phrase match. These occur only if nothing matches directly. */
  isApproximate: boolean;
}

const LITERAL_MATCH_CANDIDATE_COUNT = 5;
const MAX_APPROXIMATE_RESULT_COUNT = 6;
const MAX_APPROXIMATE_WORD_COUNT = 8;

/** Returns the two most likely languages of `text`, given its script and the app's `language`. */
function inferLanguages(text: string, language: Language): [Language, Language] {
  if (containsHan(text)) {
    return language === 'zh-Hant' ? ['zh-Hant', 'zh-Hans'] : ['zh-Hans', 'zh-Hant'];
  }
  return [language.startsWith('zh') ? 'en' : language, 'en'];
}

/**
 * A complete display name ranks its food first. Otherwise the typed accents, punctuation and word
 * order decide between the best matches: `pâté` or `pâtes`.
 */
function promoteLiteralMatch(foods: Food[], query: string, language: Language): Food[] {
  const text = query.trim().toLowerCase().replace(/'/g, '’');
  const isLiteral = (name: string): boolean => name.toLowerCase() === text;
  const candidates = foods.slice(0, LITERAL_MATCH_CANDIDATE_COUNT);
  let literalMatch = candidates.find(({ names }) => isLiteral(names[language]));
  if (!literalMatch && /[^a-z\d]/.test(text) && !containsHan(text)) {
    literalMatch = candidates.find(({ names, aliases }) =>
      [removeQualifier(names[language]), ...aliases[language]].some(isLiteral),
    );
  }
  return literalMatch ? [...new Set([literalMatch, ...foods])] : foods;
}

/** A variant must equal a complete name. */
function findVariantMatches(catalog: IndexedCatalog, words: string[], language: Language): Food[] {
  for (const variant of listQueryVariants(words, language)) {
    const variantMatches = findFullNameMatches(catalog, variant, language);
    if (variantMatches.length > 0) return variantMatches;
  }
  return findClassNounMatches(catalog, words, language);
}

function findApproximateMatches(
  catalog: IndexedCatalog,
  words: string[],
  language: Language,
  weakMatches: Food[],
): Food[] {
  const correctedWords = words.map((word) => correctTypo(catalog.index, word, language));
  const typoMatches = findWholeWordMatches(catalog, parseQuery(correctedWords, language, false));
  const nameMatches = [...new Set([...typoMatches, ...weakMatches])];
  if (nameMatches.length > 0) return nameMatches;
  // A phrase has words that are not foods, and correcting those would turn `lunch` into `punch`.
  const query = parseQuery(words, language, false);
  const compounds =
    language === 'de' && !query.hasNegation
      ? words.filter((word) => !isKnownWord(catalog.index, word, language))
      : [];
  const compoundMatches = compounds.flatMap((word) => findCompoundMatches(catalog, word));
  return [...new Set([...compoundMatches, ...findPhraseMatches(catalog, query)])];
}

export function searchCatalog(
  catalog: IndexedCatalog,
  query: string,
  language: Language,
): SearchResult[] {
  const words = splitQuery(query);
  if (words.length === 0) return [];

  const languages = inferLanguages(words.join(''), language);
  const matches = findDirectMatches(catalog, words, languages[0]);
  // A single word can match weakly by chance: the French typo `bierre` starts `Bierrettich`.
  const isReliable = matches.hasStrongMatch || (words.length > 1 && matches.foods.length > 0);
  const directMatches = isReliable
    ? matches.foods
    : findVariantMatches(catalog, words, languages[0]);
  if (directMatches.length > 0 || words.length > MAX_APPROXIMATE_WORD_COUNT) {
    const foods = promoteLiteralMatch(directMatches, query, languages[0]);
    return foods.map((food) => ({ food, isApproximate: false }));
  }

  for (const candidateLanguage of new Set(languages)) {
    const foods = findApproximateMatches(catalog, words, candidateLanguage, matches.foods);
    if (foods.length === 0) continue;
    return foods
      .slice(0, MAX_APPROXIMATE_RESULT_COUNT)
      .map((food) => ({ food, isApproximate: true }));
  }
  return [];
}
