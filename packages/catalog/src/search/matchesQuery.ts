import { LANGUAGES, type Language } from '@gout/domain';
import type { Food } from '../food';
import { matchTerm } from './matchTerm';
import { parseQuery, splitQuery, type Query } from './parseQuery';
import { createSearchDocument } from './searchDocument';

function matchesName(name: string, query: Query): boolean {
  const { terms, qualifier } = createSearchDocument('', [name]);
  return (
    query.words.length > 0 && terms.some((term) => matchTerm(term, qualifier, query) !== undefined)
  );
}

/** Applies the direct matching of `searchFoods` to one `name` of unknown language. */
export function matchesQuery(name: string, query: string): boolean {
  const words = splitQuery(query);
  // Parentheses in a user's own name do not mark a qualifier.
  const plainName = name.replace(/[()（）]/g, ' ');
  return LANGUAGES.some((language) => matchesName(plainName, parseQuery(words, language, true)));
}

/** Returns the shortest alias that matches `query`, or undefined if the display name matches. */
export function findMatchingAlias(
  { names, aliases }: Food,
  query: string,
  language: Language,
): string | undefined {
  const parsedQuery = parseQuery(splitQuery(query), language, true);
  if (matchesName(names[language], parsedQuery)) return undefined;
  return aliases[language]
    .filter((alias) => matchesName(alias, parsedQuery))
    .sort((left, right) => left.length - right.length)[0];
}
