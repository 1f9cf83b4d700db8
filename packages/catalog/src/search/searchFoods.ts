import type { Language } from '@gout/domain';
import { getFoods } from '../catalog';
import { createLazyValue } from '../createLazyValue';
import { parseSearchIndex } from '../generated/searchIndex';
import { searchCatalog, type SearchResult } from './searchCatalog';

export type { SearchResult };

const getSearchIndex = createLazyValue(parseSearchIndex);

/** Searches the names and aliases of all languages, best match first. `language` is the app's. */
export function searchFoods(query: string, language: Language): SearchResult[] {
  return searchCatalog({ foods: getFoods(), index: getSearchIndex() }, query, language);
}
