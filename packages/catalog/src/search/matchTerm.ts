import { isStopWord } from './grammar';
import { negatesWord } from './negation';
import type { Query } from './parseQuery';
import { containsHan, includesAny, padText, removeSpaces, splitWords } from './words';

/**
 * - `exact`: the same letters, ignoring spaces.
 * - `equivalent`: the same words, ignoring order, plural endings, stop words and qualifiers.
 * - `headNoun`: a Chinese term ends with the query, and so names a kind of it.
 * - `wholeWords`: each query word is a word of the term.
 * - `prefix`: the term starts with the query.
 * - `wordPrefix`: each query word starts a word of the term.
 * - `substring`: a query word occurs only inside a word.
 */
export type MatchType =
  'exact' | 'equivalent' | 'headNoun' | 'wholeWords' | 'prefix' | 'wordPrefix' | 'substring';

/** A shorter prefix crosses a space by chance: `pear` in `pea risotto`. */
const MIN_UNSPACED_PREFIX_LENGTH = 5;

/** Returns true if every word of `term`, except stop words, is a word of `query`. */
export function isTermCovered(term: string, { words, language }: Query): boolean {
  return splitWords(term).every(
    (termWord) =>
      isStopWord(termWord, language) ||
      words.some(({ forms }) => forms.includes(padText(termWord))),
  );
}

function matchWords(text: string, query: Query): MatchType | undefined {
  let matchType: MatchType = 'wholeWords';
  for (const { forms, prefix, substringPattern } of query.words) {
    if (includesAny(text, forms)) continue;
    if (text.includes(prefix)) {
      if (matchType === 'wholeWords') matchType = 'wordPrefix';
    } else if (substringPattern?.test(text)) {
      matchType = 'substring';
    } else {
      return undefined;
    }
  }
  return matchType;
}

/** Rejects a complete word plus one letter, which is a typo: `salmonn` for `salmon nigiri`. */
function canCrossSpace(term: string, prefix: string): boolean {
  return (
    prefix.length >= MIN_UNSPACED_PREFIX_LENGTH && !term.startsWith(padText(prefix.slice(0, -1)))
  );
}

function getMatchType(term: string, qualifier: string, query: Query): MatchType | undefined {
  const { unspacedText, unspacedForms, words } = query;
  const unspacedTerm = removeSpaces(term);
  if (unspacedTerm === unspacedText) return 'exact';
  if (unspacedForms.includes(unspacedTerm)) return 'equivalent';
  if (unspacedTerm.endsWith(unspacedText) && containsHan(unspacedText)) return 'headNoun';

  // A qualifier only narrows a match: `oil` alone does not find `Tuna (canned in oil)`.
  const wordMatchType = matchWords(words.length > 1 ? term + qualifier : term, query);
  if (wordMatchType === 'wholeWords') {
    return isTermCovered(term, query) ? 'equivalent' : 'wholeWords';
  }
  const isPrefix =
    unspacedTerm.startsWith(unspacedText) &&
    (wordMatchType !== undefined || canCrossSpace(term, unspacedText));
  return isPrefix ? 'prefix' : wordMatchType;
}

/** `term` and `qualifier` come from one `SearchDocument`. */
export function matchTerm(term: string, qualifier: string, query: Query): MatchType | undefined {
  // Most terms fail this test, which is much cheaper than the full comparison.
  if (query.isShort && !term.includes(query.requiredText)) return undefined;
  const matchType = getMatchType(term, qualifier, query);
  return matchType && !negatesWord(term, query.unspacedText) ? matchType : undefined;
}
