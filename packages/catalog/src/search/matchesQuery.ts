import { LANGUAGES } from '@gout/domain';
import { matchTerm } from './matchTerm';
import { parseQuery, splitQuery } from './parseQuery';
import { createSearchDocument } from './searchDocument';

/** Applies the direct matching of `searchFoods` to one `name` of unknown language. */
export function matchesQuery(name: string, query: string): boolean {
  const words = splitQuery(query);
  if (words.length === 0) return false;
  // Parentheses in a user's own name do not mark a qualifier.
  const { terms, qualifier } = createSearchDocument('', [name.replace(/[()（）]/g, ' ')]);
  return LANGUAGES.some((language) => {
    const parsedQuery = parseQuery(words, language, true);
    return terms.some((term) => matchTerm(term, qualifier, parsedQuery) !== undefined);
  });
}
