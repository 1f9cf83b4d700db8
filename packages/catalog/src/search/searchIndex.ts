import type { Language } from '@gout/domain';
import type { Food } from '../food';
import { mapLanguages } from '../mapLanguages';
import { listWordForms } from './grammar';
import { createSearchDocument, serializeDocument, type SearchDocument } from './searchDocument';
import { containsHan, includesAny, padText, splitWords } from './words';

interface LanguageIndex {
  /** Serialized documents in catalog order. A substring test rules out most without parsing. */
  documentTexts: string[];
  /** The padded vocabulary for typo correction, keyed by first letter. */
  wordsByInitial: Record<string, string>;
}

export type SearchIndex = Record<Language, LanguageIndex>;

export interface IndexedCatalog {
  foods: readonly Food[];
  index: SearchIndex;
}

function groupWordsByInitial(documents: SearchDocument[]): Record<string, string> {
  const words = documents.flatMap(({ terms, qualifier }) =>
    [...terms, qualifier].flatMap(splitWords),
  );
  const wordsByInitial: Record<string, string> = {};
  for (const word of new Set(words)) {
    if (containsHan(word)) continue;
    const initial = word.charAt(0);
    wordsByInitial[initial] = `${wordsByInitial[initial] ?? ' '}${word} `;
  }
  return wordsByInitial;
}

export function isKnownWord(index: SearchIndex, word: string, language: Language): boolean {
  const vocabulary = index[language].wordsByInitial[word.charAt(0)] ?? '';
  return includesAny(vocabulary, listWordForms(word, language).map(padText));
}

export function buildSearchIndex(foods: Pick<Food, 'names' | 'aliases'>[]): SearchIndex {
  return mapLanguages((language) => {
    const documents = foods.map(({ names, aliases }) =>
      createSearchDocument([names[language], ...aliases[language]]),
    );
    return {
      documentTexts: documents.map(serializeDocument),
      wordsByInitial: groupWordsByInitial(documents),
    };
  });
}
