import { compareVerdicts, type FoodCategory } from '@gout/domain';
import { listFoods } from './catalog';
import { ASIAN_CUISINES, type Food, type Frequency, type MealRole } from './food';

const MAX_ALTERNATIVE_COUNT = 3;
/** Leaves room for a Safe alternative to a High-risk food. */
const MAX_MODERATE_COUNT = 2;

const ANIMAL_CATEGORIES: FoodCategory[] = ['meat', 'poultry', 'processedMeat', 'fish', 'shellfish'];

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

const FREQUENCY_SCORES: Record<Frequency, number> = { everyday: 3, common: 1, rare: -6 };

/** Id words that unrelated foods share. */
const GENERIC_ID_WORDS = new Set([
  ...'raw cooked dry dried fresh canned soaked smoked salted powder'.split(' '),
  ...'fried boiled grilled roast roasted steamed braised stir'.split(' '),
  ...'white black red green sweet hot kidney and with'.split(' '),
]);

function listIdWords({ id }: Food): string[] {
  return id.split('-').filter((word) => !GENERIC_ID_WORDS.has(word));
}

function hasSharedIdWord(left: Food, right: Food): boolean {
  const rightWords = listIdWords(right);
  return listIdWords(left).some((word) => rightWords.includes(word));
}

function isAsian({ cuisine }: Food): boolean {
  return ASIAN_CUISINES.some((asianCuisine) => asianCuisine === cuisine);
}

/** Raw meat or fish can have a milder verdict than the cooked form that is eaten. */
function isUncookedForm({ preparation, category, mealRole }: Food): boolean {
  if (preparation === 'dry') return mealRole !== 'cookingIngredient';
  return preparation === 'raw' && ANIMAL_CATEGORIES.includes(category);
}

function isProcessed({ category, preparation }: Food): boolean {
  return (
    category === 'processedMeat' ||
    (category === 'fish' && (preparation === 'ready' || preparation === 'cured'))
  );
}

function isSuitable(candidate: Food, food: Food): boolean {
  return (
    compareVerdicts(candidate.verdict, food.verdict) < 0 &&
    !candidate.alcoholFlag &&
    !candidate.isOrganMeat &&
    !isUncookedForm(candidate)
  );
}

function scoreCandidate(candidate: Food, food: Food): number {
  const criteria: [isMet: boolean, score: number][] = [
    [candidate.category === food.category, 3],
    [candidate.cuisine === food.cuisine, 3],
    [isAsian(candidate) === isAsian(food), 2],
    [hasSharedIdWord(candidate, food), 3],
    [candidate.preparation === food.preparation, 1],
    [candidate.servings[0].unitKey === food.servings[0].unitKey, 1],
    [candidate.verdict === 'safe', 2],
    [candidate.fructoseFlag, -4],
    [isProcessed(candidate), -3],
    [candidate.isRedMeat || candidate.category === 'shellfish', -5],
  ];
  return criteria.reduce(
    (total, [isMet, score]) => (isMet ? total + score : total),
    FREQUENCY_SCORES[candidate.frequency],
  );
}

function getReplacementRole(food: Food, suitableFoods: Food[]): MealRole | undefined {
  // Flour or oil cannot replace bacon or dried shrimp.
  if (food.mealRole === 'cookingIngredient' && ANIMAL_CATEGORIES.includes(food.category)) {
    return 'protein';
  }
  const hasSameRole = suitableFoods.some(({ mealRole }) => mealRole === food.mealRole);
  return hasSameRole ? food.mealRole : FALLBACK_ROLES[food.mealRole];
}

/** Returns up to three distinct foods with a milder verdict that can replace `food` in a meal. */
export function findAlternatives(food: Food): Food[] {
  const suitableFoods = listFoods().filter((candidate) => isSuitable(candidate, food));
  const role = getReplacementRole(food, suitableFoods);
  const rankedCandidates = suitableFoods
    .filter(({ mealRole }) => mealRole === role)
    .map((candidate) => ({ candidate, score: scoreCandidate(candidate, food) }))
    .sort((left, right) => right.score - left.score);

  const alternatives: Food[] = [];
  for (const { candidate } of rankedCandidates) {
    if (alternatives.some((other) => hasSharedIdWord(candidate, other))) continue;
    const moderateCount = alternatives.filter(({ verdict }) => verdict === 'moderate').length;
    if (candidate.verdict === 'moderate' && moderateCount === MAX_MODERATE_COUNT) continue;
    alternatives.push(candidate);
    if (alternatives.length === MAX_ALTERNATIVE_COUNT) break;
  }
  return alternatives;
}
