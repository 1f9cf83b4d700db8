import { compareVerdicts } from '@gout/domain';
import { listFoods } from './catalog';
import { ASIAN_CUISINES, type Food, type Frequency, type MealRole } from './food';

const MAX_ALTERNATIVE_COUNT = 3;

/** The role to draw from if no food with the same role has a milder verdict. */
const FALLBACK_ROLES: Partial<Record<MealRole, MealRole>> = {
  coldCut: 'protein',
  handheld: 'mainDish',
  smallDish: 'snack',
  stock: 'soup',
  dessert: 'fruit',
  sweetSpread: 'savorySpread',
  sweetener: 'fruit',
  supplement: 'vegetable',
};

const FREQUENCY_SCORES: Record<Frequency, number> = { everyday: 3, common: 1, rare: -4 };

/** Id words that describe a form of a food and do not identify it. */
const FORM_WORDS = new Set(
  'raw cooked dry dried fresh canned fried boiled grilled roast roasted steamed braised smoked stir and with'.split(
    ' ',
  ),
);

function listIdWords({ id }: Food): string[] {
  return id.split('-').filter((word) => !FORM_WORDS.has(word));
}

function hasSharedIdWord(left: Food, right: Food): boolean {
  const rightWords = listIdWords(right);
  return listIdWords(left).some((word) => rightWords.includes(word));
}

function isAsian({ cuisine }: Food): boolean {
  return ASIAN_CUISINES.some((asianCuisine) => asianCuisine === cuisine);
}

function isSuitable(candidate: Food, food: Food): boolean {
  return (
    compareVerdicts(candidate.verdict, food.verdict) < 0 &&
    !candidate.alcoholFlag &&
    !candidate.isOrganMeat &&
    candidate.preparation !== 'dry'
  );
}

function scoreCandidate(candidate: Food, food: Food): number {
  const criteria: [isMet: boolean, score: number][] = [
    [candidate.category === food.category, 3],
    [candidate.cuisine === food.cuisine, 3],
    [isAsian(candidate) === isAsian(food), 2],
    [hasSharedIdWord(candidate, food), 2],
    [candidate.verdict === 'safe', 2],
    [candidate.fructoseFlag, -4],
    [candidate.isRedMeat, -5],
  ];
  return criteria.reduce(
    (total, [isMet, score]) => (isMet ? total + score : total),
    FREQUENCY_SCORES[candidate.frequency],
  );
}

/** Returns up to three distinct foods with a milder verdict that can replace `food` in a meal. */
export function findAlternatives(food: Food): Food[] {
  const suitableFoods = listFoods().filter((candidate) => isSuitable(candidate, food));
  const hasSameRole = suitableFoods.some(({ mealRole }) => mealRole === food.mealRole);
  const role = hasSameRole ? food.mealRole : FALLBACK_ROLES[food.mealRole];
  const rankedCandidates = suitableFoods
    .filter(({ mealRole }) => mealRole === role)
    .map((candidate) => ({ candidate, score: scoreCandidate(candidate, food) }))
    .sort((left, right) => right.score - left.score);

  const alternatives: Food[] = [];
  for (const { candidate } of rankedCandidates) {
    if (alternatives.some((other) => hasSharedIdWord(candidate, other))) continue;
    alternatives.push(candidate);
    if (alternatives.length === MAX_ALTERNATIVE_COUNT) break;
  }
  return alternatives;
}
