import type { Food } from '../src/food';
import { deriveFood, listDependencyIds } from './deriveFood';
import { createEntryError, type CatalogError, type Entry } from './entrySchema';

/**
 * Derives each food after its dependencies. An entry with an unresolvable dependency is omitted;
 * a dependency in `invalidIds` already has an error of its own and is not reported again.
 */
export function resolveEntries(
  entries: Entry[],
  invalidIds: ReadonlySet<string | undefined>,
): { foodsByEntry: Map<Entry, Food | null>; errors: CatalogError[] } {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const foodsByEntry = new Map<Entry, Food | null>();
  const errors: CatalogError[] = [];

  function getResolvedFood(id: string): Food {
    const entry = entriesById.get(id);
    const food = entry && foodsByEntry.get(entry);
    if (!food) throw new Error(`food "${id}" was read before it was resolved`);
    return food;
  }

  function resolveDependency(entry: Entry, id: string, ancestorIds: string[]): boolean {
    const rejectDependency = (message: string): false => {
      errors.push(createEntryError(entry, message));
      return false;
    };
    const dependency = entriesById.get(id);
    if (!dependency) return invalidIds.has(id) ? false : rejectDependency(`unknown food "${id}"`);
    if (entry.similarFoodId && !dependency.measurements) {
      return rejectDependency(`similarFoodId "${id}" is not a measured food`);
    }
    if (ancestorIds.includes(id)) {
      return rejectDependency(`cyclic ingredients: ${[...ancestorIds, id].join(' > ')}`);
    }
    return resolveEntry(dependency, ancestorIds);
  }

  function resolveEntry(entry: Entry, ancestorIds: string[]): boolean {
    if (!foodsByEntry.has(entry)) {
      const unresolvedIds = listDependencyIds(entry).filter(
        (id) => !resolveDependency(entry, id, [...ancestorIds, entry.id]),
      );
      foodsByEntry.set(entry, unresolvedIds.length > 0 ? null : deriveFood(entry, getResolvedFood));
    }
    return foodsByEntry.get(entry) !== null;
  }

  for (const entry of entries) resolveEntry(entry, []);
  return { foodsByEntry, errors };
}
