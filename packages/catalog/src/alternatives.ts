import {
  calculateServingPurineMg,
  compareVerdicts,
  isHighPurineServing,
  type FoodCategory,
} from '@gout/domain';
import { getFood, listFoods } from './catalog';
import { ANIMAL_CATEGORIES } from './categoryGroups';
import { ASIAN_CUISINES, type Food, type Frequency, type MealRole } from './food';
import { isUncookedForm } from './isUncookedForm';

const MAX_ALTERNATIVE_COUNT = 3;
/** Reserves one result for a Safe alternative to a High-risk food. */
const MAX_MODERATE_COUNT = 2;
/** Servings up to this amount count as equal, so tea (4 mg) can replace lemonade (0 mg). */
const NEGLIGIBLE_SERVING_PURINE_MG = 20;
/** A much lighter serving is another kind of food: chewing gum cannot replace a cookie. */
const MIN_SERVING_WEIGHT_RATIO = 0.2;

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

/** Seasonings and cooking ingredients are not interchangeable within their role. */
const SUBSTITUTIONS: { foodIds: string[]; substituteIds: string[] }[] = [
  { foodIds: ['yeast-dry', 'yeast-fresh'], substituteIds: ['baking-powder'] },
  {
    foodIds: ['bouillon-powder', 'chicken-bouillon-powder'],
    substituteIds: ['vegetable-broth', 'garlic', 'thyme'],
  },
  {
    foodIds: ['chinese-stock-powder', 'dashi-powder'],
    substituteIds: ['vegetable-broth', 'miso', 'ginger'],
  },
  {
    foodIds: ['bonito-flakes', 'shrimp-dried', 'shrimp-tiny-dried', 'sakura-shrimp-dried'],
    substituteIds: ['sesame-seeds', 'spring-onion'],
  },
  {
    foodIds: ['bran', 'rice-bran', 'soy-flour', 'okara'],
    substituteIds: ['wheat-flour-whole', 'flaxseed'],
  },
  {
    foodIds: ['porcini-dried', 'morels-dried', 'bamboo-fungus-dried', 'almond-mushrooms-dried'],
    substituteIds: ['mushrooms-canned', 'wood-ear-soaked'],
  },
  {
    foodIds: ['mincemeat-sweet', 'fruit-pie-filling', 'citrus-peel-candied', 'cherries-candied'],
    substituteIds: ['apple', 'cherries', 'orange'],
  },
  {
    foodIds: ['fondant-icing', 'sprinkles', 'ganache'],
    substituteIds: ['whipped-cream', 'cocoa-powder', 'almonds'],
  },
  { foodIds: ['cake-mix'], substituteIds: ['wheat-flour'] },
  { foodIds: ['gelatin'], substituteIds: ['agar', 'pectin'] },
  { foodIds: ['coffee-creamer-flavored'], substituteIds: ['milk-low-fat', 'half-and-half'] },
  { foodIds: ['nutritional-yeast'], substituteIds: ['parmesan'] },
  { foodIds: ['mirin'], substituteIds: ['vinegar-rice'] },
  { foodIds: ['green-tea-leaves-dried'], substituteIds: ['green-tea'] },
  { foodIds: ['coconut-drink-powder'], substituteIds: ['coconut-water'] },
];

const FREQUENCY_SCORES: Record<Frequency, number> = { everyday: 3, common: 1, rare: -6 };

/** Id words that unrelated foods share. */
const GENERIC_ID_WORDS = new Set([
  ...'raw cooked dry dried fresh canned soaked smoked salted powder'.split(' '),
  ...'fried boiled grilled roast roasted steamed braised stir fry pot'.split(' '),
  ...'white black red green sweet hot'.split(' '),
  ...'kidney sugar scallion sauce soup alcohol free and with'.split(' '),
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

function isProcessed({ category, preparation }: Food): boolean {
  return (
    category === 'processedMeat' ||
    (category === 'fish' && (preparation === 'ready' || preparation === 'cured'))
  );
}

function containsCategory(food: Food, categories: FoodCategory[]): boolean {
  if (categories.includes(food.category)) return true;
  return (
    food.valueMethod === 'calculated' &&
    food.ingredients.some(({ foodId }) => containsCategory(getFood(foodId), categories))
  );
}

function getServingPurineMg({ purineMgPer100g, servings }: Food): number {
  return calculateServingPurineMg(purineMgPer100g, servings[0].grams, 1);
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
    // Meat or fish is Safe only by dilution or by a single low figure: roast duck with rice.
    [candidate.verdict === 'safe' && containsCategory(candidate, ANIMAL_CATEGORIES), -4],
    [candidate.fructoseFlag, -4],
    [isProcessed(candidate), -3],
    [candidate.category === 'fastFood', -3],
    [isHighPurineServing(getServingPurineMg(candidate)), -3],
    [candidate.servings[0].grams < food.servings[0].grams * MIN_SERVING_WEIGHT_RATIO, -4],
    [candidate.isRedMeat || containsCategory(candidate, ['shellfish']), -8],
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

function listCandidates(food: Food): Food[] {
  const suitableFoods = listFoods().filter((candidate) => isSuitable(candidate, food));
  const substitution = SUBSTITUTIONS.find(({ foodIds }) => foodIds.includes(food.id));
  if (substitution) {
    return suitableFoods.filter(({ id }) => substitution.substituteIds.includes(id));
  }
  const role = getReplacementRole(food, suitableFoods);
  return suitableFoods.filter(({ mealRole }) => mealRole === role);
}

/** Removes candidates with more purines per default serving than `food`, unless none would remain. */
function filterByServingPurines(candidates: Food[], food: Food): Food[] {
  const maxPurineMg = Math.max(getServingPurineMg(food), NEGLIGIBLE_SERVING_PURINE_MG);
  const matches = candidates.filter((candidate) => getServingPurineMg(candidate) <= maxPurineMg);
  return matches.length > 0 ? matches : candidates;
}

/** Returns up to three distinct foods with a milder verdict that can replace `food` in a meal. */
export function findAlternatives(food: Food): Food[] {
  if (food.verdict === 'safe') return [];
  const rankedCandidates = filterByServingPurines(listCandidates(food), food)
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
