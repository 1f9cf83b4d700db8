import type { Language } from '@gout/domain';
import type { Food } from '../food';
import { mapLanguages } from '../mapLanguages';
import { normalizeText } from '../normalizeText';
import { containsHan, padText, removeSpaces, splitWords } from './words';

/** The names of one food in one language. All text is normalized and padded with `padText`. */
export interface SearchDocument {
  /** The names without their qualifiers, starting with the display name. */
  terms: string[];
  /** The words in parentheses, such as `cooked`. They apply to every term. */
  qualifier: string;
  /** Every word and unspaced term, so that one substring test rules out most documents. */
  filterText: string;
}

export interface LanguageIndex {
  /** One document per food, in catalog order. */
  documents: SearchDocument[];
  /** The space-separated vocabulary for typo correction, keyed by first letter. */
  wordsByInitial: Record<string, string>;
}

export type SearchIndex = Record<Language, LanguageIndex>;

export interface IndexedCatalog {
  foods: Food[];
  index: SearchIndex;
}

const QUALIFIER_PATTERN = /[(（][^)）]*[)）]/g;

/** Returns normalized `text`, with each umlaut both as a bare vowel and as the vowel plus `e`. */
function listSpellings(text: string): string[] {
  const expandedText = text.replace(/[äöü]/gi, '$&e');
  return (expandedText === text ? [text] : [text, expandedText]).map(normalizeText);
}

function getQualifier(name: string): string {
  return name.match(QUALIFIER_PATTERN)?.join(' ') ?? '';
}

function listTerms(name: string): string[] {
  const baseName = name.replace(QUALIFIER_PATTERN, ' ');
  if (!containsHan(name)) return listSpellings(baseName);
  // Chinese has no spaces, and its qualifier joins the noun: 香菇（干） is typed as 干香菇 or 香菇干.
  const term = normalizeText(baseName);
  const qualifierWords = splitWords(normalizeText(getQualifier(name)));
  return [term, ...qualifierWords.flatMap((word) => [word + term, term + word])];
}

function joinUniqueWords(texts: string[]): string {
  return padText([...new Set(texts.flatMap(splitWords))].join(' '));
}

/** `names` starts with the display name. */
export function createSearchDocument(names: string[]): SearchDocument {
  const terms = [...new Set(names.flatMap(listTerms))];
  const qualifiers = names.map(getQualifier).flatMap(listSpellings);
  return {
    terms: terms.map(padText),
    qualifier: joinUniqueWords(qualifiers),
    filterText: joinUniqueWords([...terms, ...terms.map(removeSpaces), ...qualifiers]),
  };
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

export function buildSearchIndex(foods: Pick<Food, 'names' | 'aliases'>[]): SearchIndex {
  return mapLanguages((language) => {
    const documents = foods.map(({ names, aliases }) =>
      createSearchDocument([names[language], ...aliases[language]]),
    );
    return { documents, wordsByInitial: groupWordsByInitial(documents) };
  });
}
