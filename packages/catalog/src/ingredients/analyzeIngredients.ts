import type { Verdict } from '@gout/domain';
import { findAlcoholicDrinks, isNamedSweetJuice } from './drinks';
import { INGREDIENT_FLAGS, type IngredientFlag } from './ingredientFlags';
import { extractIngredientLists, hasComponentHeading } from './labelText';
import { selectMainIngredients } from './mainIngredients';
import {
  flattenIngredients,
  isUnmatched,
  matchIngredient,
  type MatchedIngredient,
} from './matchIngredient';
import { parseIngredientList } from './parseIngredientList';
import { getHighestVerdict, listFindings, type IngredientCause } from './verdictRules';

export interface IngredientAnalysis {
  /** Null if no rule applies and the text is too long or a main ingredient is unmatched. */
  verdict: Verdict | null;
  flags: IngredientFlag[];
  /** The foods of the main ingredients come first. */
  foodIds: string[];
  /** The ingredients, as printed, that were not recognized. */
  unmatchedTerms: string[];
  /** The ingredients that made the verdict worse than Safe. */
  causes: IngredientCause[];
}

const MAX_TEXT_LENGTH = 8000;
const MAX_PRODUCT_NAME_LENGTH = 200;

function removeDuplicateCauses(causes: IngredientCause[]): IngredientCause[] {
  const causesByKey = new Map<string, IngredientCause>();
  for (const cause of causes) {
    const key = `${cause.foodId ?? cause.text.toLowerCase()} ${cause.flag}`;
    if (!causesByKey.has(key)) causesByKey.set(key, cause);
  }
  return [...causesByKey.values()];
}

/** The brackets of a derivative or additive name its source, which is not in the product. */
function listFoodIds({ kind, foods, children }: MatchedIngredient): string[] {
  const components = kind === 'derivative' || kind === 'additive' ? [] : children;
  return [...foods.map(({ id }) => id), ...components.flatMap(listFoodIds)];
}

function listUnrecognizedIngredients(ingredient: MatchedIngredient): MatchedIngredient[] {
  const { kind, foods, flags, children } = ingredient;
  if (kind === 'derivative' || kind === 'additive') return [];
  const isUnrecognized = kind === 'unknown' && foods.length === 0 && flags.length === 0;
  return [
    ...(isUnrecognized ? [ingredient] : []),
    ...children.flatMap(listUnrecognizedIngredients),
  ];
}

/** A later sentence that is mostly unmatched is other label text, such as an address or a table. */
function isListSentence(sentence: MatchedIngredient[], index: number): boolean {
  const ingredients = flattenIngredients(sentence);
  return index === 0 || ingredients.filter(isUnmatched).length < ingredients.length / 2;
}

function isFullyMatched(mainIngredients: MatchedIngredient[]): boolean {
  return (
    !mainIngredients.some(isUnmatched) && mainIngredients.some(({ foods }) => foods.length > 0)
  );
}

/** Analyzes an ingredient list, or the OCR text of a whole label, in any of the six languages. */
export function analyzeIngredients(text: string, productName = ''): IngredientAnalysis {
  const labelText = text.slice(0, MAX_TEXT_LENGTH);
  const sentencesByList = extractIngredientLists(labelText).map((listText) =>
    parseIngredientList(listText).map((sentence) => sentence.map(matchIngredient)),
  );
  const lists = sentencesByList.map((sentences) => sentences.flat());
  const label = {
    text: labelText,
    list: lists.flat(),
    productName: matchIngredient({
      text: productName.slice(0, MAX_PRODUCT_NAME_LENGTH),
      children: [],
    }),
  };
  const allIngredients = flattenIngredients(label.list);
  const mainLists = lists.map((list) => selectMainIngredients(list));
  const mainIngredients = [
    ...mainLists.flat(),
    ...(isNamedSweetJuice(label) ? [label.productName] : []),
  ];
  const findings = listFindings(mainIngredients, allIngredients, findAlcoholicDrinks(label));
  const causes = findings.map(({ cause }) => cause);

  // Several lists are either components of the product or translations of one list.
  const isLabelMatched =
    mainLists.length > 1 && hasComponentHeading(labelText)
      ? mainLists.every(isFullyMatched)
      : mainLists.some(isFullyMatched);
  const hasVerdict = findings.length > 0 || (isLabelMatched && text.length <= MAX_TEXT_LENGTH);
  const listSentences = sentencesByList.flatMap((sentences) => sentences.filter(isListSentence));
  const unmatchedIngredients = [
    ...(hasVerdict ? [] : mainIngredients.filter(isUnmatched)),
    ...listSentences.flat().flatMap(listUnrecognizedIngredients),
  ];
  const foundFlags = new Set([
    ...allIngredients.flatMap(({ flags }) => flags),
    ...causes.map(({ flag }) => flag),
  ]);
  const mainFoodIds = mainIngredients.flatMap(({ foods }) => foods.map(({ id }) => id));

  return {
    verdict: hasVerdict ? getHighestVerdict(findings) : null,
    flags: INGREDIENT_FLAGS.filter((flag) => foundFlags.has(flag)),
    foodIds: [...new Set([...mainFoodIds, ...label.list.flatMap(listFoodIds)])],
    unmatchedTerms: [...new Set(unmatchedIngredients.map((ingredient) => ingredient.text))].filter(
      Boolean,
    ),
    causes: removeDuplicateCauses(causes),
  };
}
