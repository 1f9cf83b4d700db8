import type { Food } from '../src/food';
import { listConsistencyErrors } from './consistencyRules';
import { parseDataFile, type DataFile } from './dataFiles';
import { createEntryError, type CatalogError } from './entrySchema';
import { findDuplicates } from './findDuplicates';
import { listPlausibilityErrors } from './plausibilityRules';
import { resolveEntries } from './resolveEntries';

/** Collects every error in `dataFiles`. `foods` is complete only if `errors` is empty. */
export function compileCatalog(dataFiles: DataFile[]): { foods: Food[]; errors: CatalogError[] } {
  const parsedFiles = dataFiles.map(parseDataFile);
  const entries = parsedFiles.flatMap((file) => file.entries);
  const schemaErrors = parsedFiles.flatMap((file) => file.errors);
  const resolution = resolveEntries(entries, new Set(schemaErrors.map(({ id }) => id)));

  const foods = entries.flatMap((entry) => resolution.foodsByEntry.get(entry) ?? []);
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  const errors = [...schemaErrors, ...findDuplicates(entries), ...resolution.errors];
  for (const entry of entries) {
    const food = resolution.foodsByEntry.get(entry);
    if (!food) continue;
    const messages = [...listPlausibilityErrors(food), ...listConsistencyErrors(food, foodsById)];
    errors.push(...messages.map((message) => createEntryError(entry, message)));
  }
  return { foods, errors };
}
