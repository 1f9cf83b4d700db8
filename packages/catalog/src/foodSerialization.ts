import { LANGUAGES } from '@gout/domain';
import type { Food } from './food';
import { mapLanguages } from './mapLanguages';

/** Stored by position, because their keys would add over 1 MB to the app's bundle. */
const POSITIONAL_FIELDS = [
  'id',
  'category',
  'mealRole',
  'frequency',
  'preparation',
  'valueMethod',
  'sourceId',
  'purineMgPer100g',
  'servings',
  'fructoseFlag',
  'alcoholFlag',
  'alcoholType',
  'isRedMeat',
  'isOrganMeat',
  'protective',
  'verdict',
] as const;

/** The result is ASCII, which Hermes stores with one byte per character instead of two. */
export function serializeFood({ names, aliases, ...fields }: Food): string {
  const nameLists = LANGUAGES.map((language) => [names[language], ...aliases[language]]);
  const otherFields: Partial<typeof fields> = { ...fields };
  for (const field of POSITIONAL_FIELDS) delete otherFields[field];
  const row = [nameLists, otherFields, POSITIONAL_FIELDS.map((field) => fields[field])];
  return JSON.stringify(row).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function parseFood(text: string): Food {
  const [nameLists, food, values] = JSON.parse(text);
  food.names = mapLanguages((language) => nameLists[LANGUAGES.indexOf(language)][0]);
  food.aliases = mapLanguages((language) => nameLists[LANGUAGES.indexOf(language)].slice(1));
  POSITIONAL_FIELDS.forEach((field, index) => (food[field] = values[index]));
  return food;
}
