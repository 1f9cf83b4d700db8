import type { Language } from '@gout/domain';
import { getFood } from '../catalog';
import { SEARCH_INDEX } from '../generated/searchIndex';
import { searchCatalog, type SearchResult } from './searchCatalog';

/** Searches the names and aliases of all languages, best match first. `language` is the app's. */
export function searchFoods(query: string, language: Language): SearchResult[] {
  return searchCatalog({ getFood, index: SEARCH_INDEX }, query, language);
}
