import type { Language } from '@gout/domain';
import { PSM, type Worker } from 'tesseract.js';
import { detectLayout } from './detectLayout';
import { activateLanguages, startTesseract } from './startTesseract';

export interface OcrJob {
  /** The same photo in each orientation. */
  images: Uint8Array[];
  language: Language;
}

let tesseract: Worker | undefined;

/** Returns all text in the photo, or an empty string if none is readable. */
export default async function readText({ images, language }: OcrJob): Promise<string> {
  tesseract ??= await startTesseract();
  const imageBuffers = images.map((image) => Buffer.from(image));
  const layout = await detectLayout(tesseract, imageBuffers, language);
  if (layout === undefined) return '';

  await activateLanguages(tesseract, layout.languageCodes);
  // Without preserve_interword_spaces, Tesseract inserts spaces between Chinese characters.
  await tesseract.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    preserve_interword_spaces: '1',
  });
  const { data } = await tesseract.recognize(layout.uprightImage);
  return data.text.replace(/ +/g, ' ').trim();
}
