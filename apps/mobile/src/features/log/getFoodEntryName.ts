import { findFood } from '@gout/catalog';
import type { FoodEntry, Language } from '@gout/domain';

/** A recipe is not in the catalog, so renaming it does not rename its past entries. */
export function getFoodEntryName({ foodId, snapshot }: FoodEntry, language: Language): string {
  return findFood(foodId)?.names[language] ?? snapshot.name;
}
