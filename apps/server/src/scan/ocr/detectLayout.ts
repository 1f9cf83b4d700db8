import type { Language } from '@gout/domain';
import type { Worker } from 'tesseract.js';
import { countReadableCharacters, sampleLines, type LineSample } from './sampleLines';
import { activateLanguages } from './startTesseract';

interface Script {
  /** One Tesseract language is enough to detect its script. */
  probeLanguageCode: string;
  wordPattern: RegExp;
}

/** Misread text yields confident fragments too, so a word counts only from four letters. */
const LATIN: Script = { probeLanguageCode: 'eng', wordPattern: /\p{Script=Latin}{4,}/gu };
const HAN: Script = { probeLanguageCode: 'chi_sim', wordPattern: /\p{Script=Han}+/gu };
/** With eng first, Tesseract keeps its readings of letters that it lacks, such as B for ß. */
const LATIN_LANGUAGE_CODES = ['deu', 'fra', 'spa', 'eng'];
/** Fewer readable characters occur by chance. */
const MIN_CHARACTER_COUNT = 4;
/** A sample with this many readable characters ends the search. */
const CONCLUSIVE_CHARACTER_COUNT = 20;

interface Reading {
  sample: LineSample;
  script: Script;
  characterCount: number;
}

interface Layout {
  uprightImage: Buffer;
  languageCodes: string[];
}

/**
 * Reads a few lines in each combination of image and script, because Tesseract's own orientation
 * and script detection needs its legacy models. Returns undefined if no text is readable.
 */
export async function detectLayout(
  tesseract: Worker,
  images: Buffer[],
  likelyLanguage: Language,
): Promise<Layout | undefined> {
  const scripts = likelyLanguage.startsWith('zh') ? [HAN, LATIN] : [LATIN, HAN];
  const reading = await findBestReading(tesseract, images, scripts);
  if (reading === undefined) return undefined;
  const languageCodes =
    reading.script === HAN
      ? [await detectChineseVariant(tesseract, reading)]
      : LATIN_LANGUAGE_CODES;
  return { uprightImage: reading.sample.image, languageCodes };
}

async function findBestReading(
  tesseract: Worker,
  images: Buffer[],
  scripts: Script[],
): Promise<Reading | undefined> {
  const samplesByImage = new Map<Buffer, LineSample>();
  let bestReading: Reading | undefined;

  for (const script of scripts) {
    await activateLanguages(tesseract, [script.probeLanguageCode]);
    for (const image of images) {
      const sample = samplesByImage.get(image) ?? (await sampleLines(tesseract, image));
      samplesByImage.set(image, sample);
      const characterCount = await countReadableCharacters(tesseract, sample, script.wordPattern);
      const reading = { sample, script, characterCount };
      if (characterCount >= CONCLUSIVE_CHARACTER_COUNT) return reading;
      if (characterCount < MIN_CHARACTER_COUNT) continue;
      if (characterCount > (bestReading?.characterCount ?? 0)) bestReading = reading;
    }
  }
  return bestReading;
}

/** With both variants active, Tesseract prefers the first and misreads the other's characters. */
async function detectChineseVariant(
  tesseract: Worker,
  simplifiedReading: Reading,
): Promise<string> {
  const { sample, characterCount: simplifiedCount } = simplifiedReading;
  await activateLanguages(tesseract, ['chi_tra']);
  const traditionalCount = await countReadableCharacters(tesseract, sample, HAN.wordPattern);
  return traditionalCount > simplifiedCount ? 'chi_tra' : 'chi_sim';
}
