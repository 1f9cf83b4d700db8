import type { Language } from '@gout/domain';
import type { Food } from '../food';
import { mapLanguages } from '../mapLanguages';
import { createSearchDocument, serializeDocument, type SearchDocument } from './searchDocument';
import { containsHan, removeSpaces, splitWords } from './words';

interface StoredLanguageIndex {
  /** One serialized document per line. One long string loads faster than many short ones. */
  documentLines: string;
  /** The padded vocabulary for typo correction, keyed by first letter. */
  wordsByInitial: Record<string, string>;
}

interface LanguageIndex extends Pick<StoredLanguageIndex, 'wordsByInitial'> {
  /** Serialized documents in catalog order. A substring test rules out most without parsing. */
  documentTexts: string[];
  unspacedDocumentTexts: string[];
}

export type StoredSearchIndex = Record<Language, StoredLanguageIndex>;
export type SearchIndex = Record<Language, LanguageIndex>;

export interface IndexedCatalog {
  foods: Food[];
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

export function buildSearchIndex(foods: Pick<Food, 'names' | 'aliases'>[]): StoredSearchIndex {
  return mapLanguages((language) => {
    const documents = foods.map(({ names, aliases }) =>
      createSearchDocument([names[language], ...aliases[language]]),
    );
    return {
      documentLines: documents.map(serializeDocument).join('\n'),
      wordsByInitial: groupWordsByInitial(documents),
    };
  });
}

export function loadSearchIndex(storedIndex: StoredSearchIndex): SearchIndex {
  return mapLanguages((language) => {
    const { documentLines, wordsByInitial } = storedIndex[language];
    return {
      documentTexts: documentLines.split('\n'),
      unspacedDocumentTexts: removeSpaces(documentLines).split('\n'),
      wordsByInitial,
    };
  });
}
