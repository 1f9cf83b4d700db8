import type { Food } from '../src/food';
import { parseDataFile, type DataFile } from './dataFiles';
import { createEntryError, type CatalogError } from './entrySchema';
import { findDuplicates } from './findDuplicates';
import { listPlausibilityErrors } from './plausibilityRules';
import { resolveFoods } from './resolveFoods';

/** Collects every error in `dataFiles`. `foods` is complete only if `errors` is empty. */
export function compileCatalog(dataFiles: DataFile[]): { foods: Food[]; errors: CatalogError[] } {
  const parsedFiles = dataFiles.map(parseDataFile);
  const entries = parsedFiles.flatMap((file) => file.entries);
  const schemaErrors = parsedFiles.flatMap((file) => file.errors);
  const resolution = resolveFoods(entries, new Set(schemaErrors.map(({ id }) => id)));

  const foods: Food[] = [];
  const errors = [...schemaErrors, ...findDuplicates(entries), ...resolution.errors];
  for (const entry of entries) {
    const food = resolution.foodsByEntry.get(entry);
    if (!food) continue;
    foods.push(food);
    errors.push(...listPlausibilityErrors(food).map((message) => createEntryError(entry, message)));
  }
  return { foods, errors };
}
