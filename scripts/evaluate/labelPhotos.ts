import { analyzeIngredients } from '@gout/catalog';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createModelRecognizer } from '../../apps/server/src/scan/createModelRecognizer';
import { reportTarget } from '../reportTarget';

const PHOTO_DIRECTORY = path.join(process.argv[2] ?? '', 'photos', 'labels');

async function evaluateLabelPhotos(): Promise<void> {
  const recognizer = await createModelRecognizer();
  for (const fileName of readdirSync(PHOTO_DIRECTORY)) {
    const jpeg = readFileSync(path.join(PHOTO_DIRECTORY, fileName));
    // The language is fixed, because a label need not be in the app's language.
    const { text } = await recognizer.recognizeText(jpeg, 'en', new AbortController().signal);
    const { verdict, foodIds, unmatchedTerms } = analyzeIngredients(text);
    reportTarget(
      fileName,
      `verdict ${verdict}, foods [${foodIds.join(', ')}], ${unmatchedTerms.length} unmatched terms`,
      'a verdict and a matched food',
      verdict !== null && foodIds.length > 0,
    );
  }
  await recognizer.close();
}

void evaluateLabelPhotos();
