import { LANGUAGES } from '@gout/domain';
import { createEntryError, type CatalogError, type Entry } from './entrySchema';

/** Describes each value of `entry` that no other entry may have. */
function listUniqueKeys({ id, names, measurements = [] }: Entry): string[] {
  return [
    `id "${id}"`,
    ...LANGUAGES.map(
      (language) =>
        `${language} display name "${names[language][0].normalize('NFKC').toLowerCase()}"`,
    ),
    ...measurements.map(
      ({ sourceId, publishedName, purineMgPer100g }) =>
        `table row ${sourceId} "${publishedName}" ${purineMgPer100g}`,
    ),
  ];
}

export function findDuplicates(entries: Entry[]): CatalogError[] {
  const firstEntriesByKey = new Map<string, Entry>();
  const errors: CatalogError[] = [];
  for (const entry of entries) {
    for (const key of listUniqueKeys(entry)) {
      const firstEntry = firstEntriesByKey.get(key);
      if (firstEntry) {
        const message = `duplicate ${key}, also on ${firstEntry.id} in ${firstEntry.filePath}`;
        errors.push(createEntryError(entry, message));
      } else {
        firstEntriesByKey.set(key, entry);
      }
    }
  }
  return errors;
}
