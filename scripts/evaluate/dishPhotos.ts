import { getFood, searchFoods } from '@gout/catalog';
import type { Language } from '@gout/domain';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createModelRecognizer } from '../../apps/server/src/scan/createModelRecognizer';
import labelsByFoodId from '../../apps/server/src/scan/data/labelsByFoodId.json';
import { matchFoods } from '../../apps/server/src/scan/matchFoods';
import { formatPercent, reportCountTarget, reportPercentTarget } from '../reportTarget';
import varietyFoodIdsByClass from './varietyFoodIdsByClass.json';

const PHOTO_DIRECTORY = path.join(process.argv[2] ?? '', 'photos');
const MIN_MAPPED_LABEL_COUNT = 400;
const MIN_TOP_3_PERCENT = 75;
const MIN_NON_FOOD_REJECTION_PERCENT = 95;

/**
 * The expected food of each class for which catalog search finds nothing or a different dish. Most
 * of these class names are English descriptions of Japanese dishes. Only this evaluation uses them.
 */
const EXPECTED_FOOD_IDS_BY_CLASS: Record<string, string> = {
  'beef curry': 'curry-rice-japanese',
  'beet salad': 'beetroot-salad',
  beignets: 'doughnut',
  'boiled fish': 'braised-fish',
  'chicken n egg on rice': 'oyakodon',
  'chicken rice': 'chicken-fried-rice',
  'chilled noodle': 'hiyashi-chuka',
  'cold tofu': 'hiyayakko',
  croquette: 'korokke',
  'cutlet curry': 'katsu-curry',
  'dried fish': 'horse-mackerel-half-dried',
  'egg sunny side up': 'fried-egg',
  'fish shaped pancake with bean jam': 'wheel-cake',
  'fried noodle': 'yakisoba',
  'ginger pork saute': 'pork-shogayaki',
  'goya chanpuru': 'goya-champuru',
  gratin: 'potato-gratin',
  'hambarg steak': 'hambagu',
  'Japanese style pancake': 'okonomiyaki',
  'omelet with fried rice': 'omurice',
  'pork cutlet on rice': 'katsudon',
  'ramen noodle': 'ramen-shoyu',
  'rice ball': 'onigiri',
  'sauteed spinach': 'spinach-stir-fry',
  'seasoned beef with potatoes': 'nikujaga',
  'simmered pork': 'red-braised-pork',
  'sirloin cutlet': 'tonkatsu',
  'soba noodle': 'zaru-soba',
  'spicy chili flavored tofu': 'mapo-tofu',
  'steamed egg hotchpotch': 'chawanmushi',
  'steamed meat dumpling': 'siu-mai',
  'sushi bowl': 'kaisendon',
  'udon noodle': 'udon-soup',
  香辣小龙虾: 'crayfish-spicy',
};

/** The other catalog foods that are the dish of a class, or a variety of it. */
const VARIETY_FOOD_IDS_BY_CLASS: Record<string, string[]> = varietyFoodIdsByClass;

/** No label of the model names these dishes. Their foods have labels only for other dishes. */
const CLASSES_WITHOUT_LABEL = ['baby back ribs', 'raisin bread', 'toast'];

interface Photo {
  file: string;
  /** The class name, or null for a photo without food. */
  dish: string | null;
  language: Language;
}

interface PhotoResult extends Photo {
  expectedFoodId: string | undefined;
  varietyFoodIds: string[];
  matchedFoodIds: string[];
}

function findExpectedFoodId({ dish, language }: Photo): string | undefined {
  if (dish === null) return undefined;
  const foodId = EXPECTED_FOOD_IDS_BY_CLASS[dish];
  if (foodId !== undefined) return getFood(foodId).id;
  return searchFoods(dish, language).find(({ isApproximate }) => !isApproximate)?.food.id;
}

function listVarietyFoodIds({ dish }: Photo): string[] {
  if (dish === null) return [];
  return (VARIETY_FOOD_IDS_BY_CLASS[dish] ?? []).map((foodId) => getFood(foodId).id);
}

async function scanPhotos(): Promise<PhotoResult[]> {
  const lines = readFileSync(path.join(PHOTO_DIRECTORY, 'index.jsonl'), 'utf8').trim().split('\n');
  const recognizer = await createModelRecognizer();
  const results: PhotoResult[] = [];
  for (const line of lines) {
    const photo: Photo = JSON.parse(line);
    const jpeg = readFileSync(path.join(PHOTO_DIRECTORY, photo.file));
    const { candidates } = await recognizer.recognizePlate(jpeg, new AbortController().signal);
    const matchedFoodIds = matchFoods(candidates).map(({ foodId }) => foodId);
    results.push({
      ...photo,
      expectedFoodId: findExpectedFoodId(photo),
      varietyFoodIds: listVarietyFoodIds(photo),
      matchedFoodIds,
    });
  }
  await recognizer.close();
  return results;
}

function hasExpectedMatch({ expectedFoodId, matchedFoodIds }: PhotoResult): boolean {
  return matchedFoodIds.some((foodId) => foodId === expectedFoodId);
}

function hasVarietyMatch({ varietyFoodIds, matchedFoodIds }: PhotoResult): boolean {
  return matchedFoodIds.some((foodId) => varietyFoodIds.includes(foodId));
}

function countCorrectPhotos(results: PhotoResult[]): number {
  return results.filter((result) => hasExpectedMatch(result) || hasVarietyMatch(result)).length;
}

function countMatchedPhotos(results: PhotoResult[]): number {
  return results.filter(({ matchedFoodIds }) => matchedFoodIds.length > 0).length;
}

function countClasses(results: PhotoResult[]): number {
  return new Set(results.map(({ dish }) => dish)).size;
}

function isExpectedFoodMapped({ expectedFoodId }: PhotoResult): boolean {
  return expectedFoodId !== undefined && expectedFoodId in labelsByFoodId;
}

function hasMappedLabel(result: PhotoResult): boolean {
  if (CLASSES_WITHOUT_LABEL.some((dish) => dish === result.dish)) return false;
  return (
    isExpectedFoodMapped(result) || result.varietyFoodIds.some((foodId) => foodId in labelsByFoodId)
  );
}

function reportResults(results: PhotoResult[]): void {
  const labelCount = Object.values(labelsByFoodId).flat().length;
  reportCountTarget('mapped labels', labelCount, MIN_MAPPED_LABEL_COUNT);

  const dishes = results.filter(({ dish }) => dish !== null);
  const nonFood = results.filter(({ dish }) => dish === null);
  const mapped = dishes.filter(hasMappedLabel);
  const unmapped = dishes.filter((result) => !hasMappedLabel(result));
  const strictlyMapped = dishes.filter(isExpectedFoodMapped);
  reportPercentTarget(
    `top-3 on ${countClasses(mapped)} classes with a mapped label`,
    countCorrectPhotos(mapped),
    mapped.length,
    MIN_TOP_3_PERCENT,
  );
  reportPercentTarget(
    'non-food photos with no match',
    nonFood.length - countMatchedPhotos(nonFood),
    nonFood.length,
    MIN_NON_FOOD_REJECTION_PERCENT,
  );
  console.log(
    `top-3 with strict scoring on ${countClasses(strictlyMapped)} classes: ${formatPercent(strictlyMapped.filter(hasExpectedMatch).length, strictlyMapped.length)}`,
  );
  console.log(
    `top-3 on all ${countClasses(dishes)} classes: ${formatPercent(countCorrectPhotos(dishes), dishes.length)}`,
  );
  console.log(
    `top-3 on photos of mapped classes with a suggestion: ${formatPercent(countCorrectPhotos(mapped), countMatchedPhotos(mapped))}`,
  );
  console.log(
    `photos of unmapped classes with a suggestion: ${formatPercent(countMatchedPhotos(unmapped), unmapped.length)}`,
  );
}

void scanPhotos().then(reportResults);
