import { readFileSync } from 'node:fs';
import path from 'node:path';
import { analyzeIngredients } from '../../packages/catalog/src/ingredients/analyzeIngredients';
import type { IngredientFlag } from '../../packages/catalog/src/ingredients/ingredientFlags';
import { reportPercentTarget } from '../reportTarget';

interface Label {
  text: string;
  expectedFlags: IngredientFlag[];
  scoredFlags: IngredientFlag[];
}

/** The Simplified Chinese labels have no expected flags. */
const SCORED_LANGUAGES = ['en', 'fr', 'es', 'de', 'zh-Hant'];
const TARGET_PERCENT = 95;

function readLabels(dataDirectory: string, language: string): Label[] {
  return readFileSync(path.join(dataDirectory, 'labels', `${language}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

const [dataDirectory = ''] = process.argv.slice(2);
for (const language of SCORED_LANGUAGES) {
  const outcomes = readLabels(dataDirectory, language).flatMap((label) => {
    const { flags } = analyzeIngredients(label.text);
    return label.scoredFlags.map((flag) => ({
      isFound: flags.includes(flag),
      isExpected: label.expectedFlags.includes(flag),
    }));
  });
  const foundCount = outcomes.filter(({ isFound }) => isFound).length;
  const expectedCount = outcomes.filter(({ isExpected }) => isExpected).length;
  const correctCount = outcomes.filter(({ isFound, isExpected }) => isFound && isExpected).length;
  reportPercentTarget(`${language} flag precision`, correctCount, foundCount, TARGET_PERCENT);
  reportPercentTarget(`${language} flag recall`, correctCount, expectedCount, TARGET_PERCENT);
}
