import { compareVerdicts, getPurineVerdict } from '@gout/domain';
import { findFood, getFood } from '../catalog';
import { MEAT_AND_FISH_CATEGORIES } from '../categoryGroups';
import type { Food } from '../food';
import { compareByFrequency } from '../frequency';
import type { Term } from './termIndex';

const LOW_SUGAR_FRUIT_IDS = ['lemon', 'lime', 'yuzu', 'acerola', 'avocado', 'rhubarb'];

export function isMeatOrFish(food: Food): boolean {
  return MEAT_AND_FISH_CATEGORIES.includes(food.category);
}

/** A grain or pulse is listed dry but eaten with several times its weight in water. */
function getEatenForm(food: Food): Food {
  if (food.preparation !== 'dry') return food;
  const baseId = food.id.replace(/-dry$/, '');
  const fallback = baseId.endsWith('beans') ? getFood('white-beans-cooked') : food;
  return findFood(`${baseId}-cooked`) ?? findFood(`${baseId}-canned`) ?? fallback;
}

function compareBySeverity(left: Food, right: Food): number {
  return compareVerdicts(
    getPurineVerdict(right.purineMgPer100g),
    getPurineVerdict(left.purineMgPer100g),
  );
}

/** Selects among foods that share a name: by state, then the most severe, then the most often eaten. */
function selectFood(candidates: Food[], isDried: boolean): Food | undefined {
  const foodsInState = candidates.filter((food) => (food.preparation === 'dried') === isDried);
  return (foodsInState.length > 0 ? foodsInState : candidates)
    .map(getEatenForm)
    .sort((left, right) => compareBySeverity(left, right) || compareByFrequency(left, right))[0];
}

/** Returns the terms that name the source of a derivative or additive: "soy" in "soy lecithin". */
function findSourceIndexes(terms: Term[]): Set<number> {
  return new Set(
    terms.flatMap(({ kind }, index) => {
      if (kind !== 'derivative' && kind !== 'additive') return [];
      return [index - 1, index + 1].find((neighbor) => terms[neighbor]?.kind === 'food') ?? [];
    }),
  );
}

function convertToJuice(food: Food): Food {
  const isSweetFruit = food.category === 'fruit' && !LOW_SUGAR_FRUIT_IDS.includes(food.id);
  return isSweetFruit ? getFood('fruit-juice') : food;
}

/** Returns the foods that the terms of one ingredient name. */
export function resolveFoods(terms: Term[]): Food[] {
  const isDried = terms.some(({ kind }) => kind === 'dried');
  const isJuice = terms.some(({ kind }) => kind === 'juice');
  const nouns = terms.filter(({ kind }) => kind !== 'descriptor' && kind !== 'dried');
  const sourceIndexes = findSourceIndexes(nouns);
  const namedFoods = nouns
    .filter(({ kind }, index) => kind !== 'default' && !sourceIndexes.has(index))
    .flatMap(({ foods }) => selectFood(foods, isDried) ?? []);
  const hasAnimalName = namedFoods.some(isMeatOrFish);
  const defaultFoods = nouns
    .flatMap(({ kind, foods }) => (kind === 'default' ? foods : []))
    .filter((food) => (isMeatOrFish(food) ? !hasAnimalName : namedFoods.length === 0));
  const foods = [...namedFoods, ...defaultFoods];
  return [...new Set(isJuice ? foods.map(convertToJuice) : foods)];
}
