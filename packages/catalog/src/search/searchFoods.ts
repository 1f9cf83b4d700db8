import type { Language } from '@gout/domain';
import { FOODS } from '../generated/foods';
import { SEARCH_INDEX } from '../generated/searchIndex';
import { searchCatalog, type SearchResult } from './searchCatalog';
import { loadSearchIndex, type SearchIndex } from './searchIndex';

export type { SearchResult };

/** Loaded by the first search, so that launch does not wait for it. */
let index: SearchIndex | undefined;

/** Searches the names and aliases of all languages, best match first. `language` is the app's. */
export function searchFoods(query: string, language: Language): SearchResult[] {
  index ??= loadSearchIndex(SEARCH_INDEX);
  return searchCatalog({ foods: FOODS, index }, query, language);
}
