import type { AlcoholType } from '@gout/domain';
import { createLazyValue } from './createLazyValue';
import { ALCOHOL_PATTERNS, FALSE_POSITIVE_PATTERNS, FLAG_PATTERNS } from './data/flagPatterns';

export const INGREDIENT_FLAGS = [
  'addedFructose',
  'fructoseRichSweetener',
  'alcohol',
  'yeastExtract',
  'organMeat',
  'anchovyOrSardine',
  'shellfish',
  'nucleotideAdditive',
] as const;
export type IngredientFlag = (typeof INGREDIENT_FLAGS)[number];

const DRINK_TYPES = ['beer', 'spirits', 'wine', 'other'] as const;

function listFlagSources(flag: IngredientFlag): string[] {
  return flag === 'alcohol' ? Object.values(ALCOHOL_PATTERNS).flat() : FLAG_PATTERNS[flag];
}

const getPatterns = createLazyValue(() => ({
  falsePositive: new RegExp(FALSE_POSITIVE_PATTERNS.join('|'), 'g'),
  flags: INGREDIENT_FLAGS.map((flag) => ({
    flag,
    pattern: new RegExp(listFlagSources(flag).join('|')),
  })),
  drinks: DRINK_TYPES.map((alcoholType) => ({
    alcoholType,
    pattern: new RegExp(ALCOHOL_PATTERNS[alcoholType].join('|')),
  })),
}));

function removeFalsePositives(normalizedText: string): string {
  return normalizedText.replace(getPatterns().falsePositive, ' ');
}

export function findIngredientFlags(normalizedText: string): IngredientFlag[] {
  const text = removeFalsePositives(normalizedText);
  return getPatterns()
    .flags.filter(({ pattern }) => pattern.test(text))
    .map(({ flag }) => flag);
}

export function findAlcoholType(normalizedText: string): AlcoholType {
  const text = removeFalsePositives(normalizedText);
  return getPatterns().drinks.find(({ pattern }) => pattern.test(text))?.alcoholType ?? 'none';
}
