import {
  getMaxVerdict,
  getPurineVerdict,
  getVerdict,
  raiseVerdict,
  type Verdict,
} from '@gout/domain';
import { getFood } from '../catalog';
import type { Food } from '../food';
import type { AlcoholicDrink } from './drinks';
import { YEAST_IDS } from './data/foodTerms';
import type { IngredientFlag } from './ingredientFlags';
import { hasFood, type MatchedIngredient } from './matchIngredient';

export interface IngredientCause {
  /** The ingredient as printed. */
  text: string;
  foodId?: string;
  flag?: IngredientFlag;
}

/** The product's verdict is at least `verdict` because of `cause`. */
interface Finding {
  verdict: Verdict;
  cause: IngredientCause;
}

const PURINE_RICH_FLAGS: IngredientFlag[] = ['organMeat', 'anchovyOrSardine', 'shellfish'];
const FRUCTOSE_FLAGS: IngredientFlag[] = ['addedFructose', 'fructoseRichSweetener'];
const STOCK_FLAGS: IngredientFlag[] = ['yeastExtract', 'nucleotideAdditive'];
const SAVORY_YEAST_IDS = ['yeast-extract', 'nutritional-yeast'];

export function getHighestVerdict(findings: Finding[]): Verdict {
  return findings.map(({ verdict }) => verdict).reduce(getMaxVerdict, 'safe');
}

function createCause(
  { text, foods, flags }: MatchedIngredient,
  ruleFlags: IngredientFlag[],
): IngredientCause {
  const foodId = foods.find(({ verdict }) => verdict !== 'safe')?.id;
  return { text, foodId, flag: ruleFlags.find((flag) => flags.includes(flag)) };
}

function isDriedHerb(food: Food): boolean {
  return (
    food.mealRole === 'seasoning' &&
    food.valueMethod === 'calculated' &&
    food.ingredients.every(({ foodId }) => getFood(foodId).category === 'vegetables')
  );
}

/** Yeast has its own rule. Herbs never count; stock powder counts if it is the product itself. */
function isPurineSource(food: Food, isFirst: boolean): boolean {
  if (YEAST_IDS.includes(food.id) || SAVORY_YEAST_IDS.includes(food.id)) return false;
  if (isDriedHerb(food)) return false;
  return (
    food.mealRole !== 'seasoning' || (isFirst && ['condiments', 'fish'].includes(food.category))
  );
}

function applyPurineRule(mainIngredients: MatchedIngredient[]): Finding[] {
  return mainIngredients.flatMap((ingredient, index) =>
    ingredient.foods
      .filter((food) => isPurineSource(food, index === 0))
      .map((food) => ({
        verdict: getPurineVerdict(food.purineMgPer100g),
        cause: { ...createCause(ingredient, PURINE_RICH_FLAGS), foodId: food.id },
      })),
  );
}

function applyFructoseRule(
  mainIngredients: MatchedIngredient[],
  allIngredients: MatchedIngredient[],
  purineVerdict: Verdict,
): Finding[] {
  return [
    ...mainIngredients.filter(({ isSweet }) => isSweet),
    ...allIngredients.filter(({ flags }) => flags.includes('addedFructose')),
  ].map((ingredient) => ({
    verdict: raiseVerdict(purineVerdict),
    cause: createCause(ingredient, FRUCTOSE_FLAGS),
  }));
}

function applyMinimumForFlags(
  allIngredients: MatchedIngredient[],
  flags: IngredientFlag[],
): Finding[] {
  return allIngredients
    .map((ingredient) => createCause(ingredient, flags))
    .filter(({ flag }) => flag !== undefined)
    .map((cause) => ({ verdict: 'moderate', cause }));
}

function applyYeastRule(mainIngredients: MatchedIngredient[]): Finding[] {
  return mainIngredients.flatMap((ingredient, index): Finding[] => {
    const isExtract =
      ingredient.flags.includes('yeastExtract') || hasFood(ingredient, SAVORY_YEAST_IDS);
    const cause = createCause(ingredient, ['yeastExtract']);
    if (index > 0) return isExtract ? [{ verdict: 'moderate', cause }] : [];
    return isExtract || hasFood(ingredient, YEAST_IDS) ? [{ verdict: 'high', cause }] : [];
  });
}

/** Stock cubes are mostly salt or flavour enhancer, and their minor ingredients are rich in purines. */
function applyStockRule(allIngredients: MatchedIngredient[]): Finding[] {
  const [first] = allIngredients;
  const isStock =
    first !== undefined && (first.kind === 'additive' || first.foods[0]?.id === 'salt');
  return isStock ? applyMinimumForFlags(allIngredients, STOCK_FLAGS) : [];
}

function applyAlcoholRule({ alcoholType, evidenceTexts }: AlcoholicDrink): Finding[] {
  const verdict = getVerdict({ purineMgPer100g: 0, fructoseFlag: false, alcoholType });
  return evidenceTexts.map((text) => ({ verdict, cause: { text, flag: 'alcohol' } }));
}

/** Lists every reason for a verdict worse than Safe. */
export function listFindings(
  mainIngredients: MatchedIngredient[],
  allIngredients: MatchedIngredient[],
  drinks: AlcoholicDrink[],
): Finding[] {
  const purineFindings = applyPurineRule(mainIngredients);
  return [
    ...drinks.flatMap(applyAlcoholRule),
    ...purineFindings,
    ...applyYeastRule(mainIngredients),
    ...applyMinimumForFlags(allIngredients, PURINE_RICH_FLAGS),
    ...applyStockRule(allIngredients),
    ...applyFructoseRule(mainIngredients, allIngredients, getHighestVerdict(purineFindings)),
  ].filter(({ verdict }) => verdict !== 'safe');
}
