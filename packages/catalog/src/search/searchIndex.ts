import type { Language } from '@gout/domain';
import type { Food } from '../food';
import { mapLanguages } from '../mapLanguages';
import { listWordForms } from './grammar';
import {
  createSearchDocument,
  parseDocument,
  serializeDocument,
  type SearchDocument,
} from './searchDocument';
import { containsHan, includesAny, padText, splitWords } from './words';

interface LanguageIndex {
  /** One serialized document per line, in catalog order. */
  documentLines: string;
  /** The padded vocabulary for typo correction, keyed by first letter. */
  wordsByInitial: Record<string, string>;
}

export type SearchIndex = Record<Language, LanguageIndex>;

export interface IndexedCatalog {
  getFood(id: string): Food;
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

/** Parses only the documents that contain one of `filterTexts`, none of which may be empty. */
export function findDocuments(
  index: SearchIndex,
  language: Language,
  filterTexts: string[],
): SearchDocument[] {
  const { documentLines } = index[language];
  const lines = new Set<string>();
  for (const filterText of filterTexts) {
    let offset = documentLines.indexOf(filterText);
    while (offset >= 0) {
      const endOffset = documentLines.indexOf('\n', offset);
      lines.add(documentLines.slice(documentLines.lastIndexOf('\n', offset) + 1, endOffset));
      offset = documentLines.indexOf(filterText, endOffset);
    }
  }
  return Array.from(lines, parseDocument);
}

export function buildSearchIndex(foods: Pick<Food, 'id' | 'names' | 'aliases'>[]): SearchIndex {
  return mapLanguages((language) => {
    const documents = foods.map(({ id, names, aliases }) =>
      createSearchDocument(id, [names[language], ...aliases[language]]),
    );
    return {
      documentLines: documents.map((document) => `${serializeDocument(document)}\n`).join(''),
      wordsByInitial: groupWordsByInitial(documents),
    };
  });
}
