import type { Language } from '@gout/domain';
import { normalizeText } from '../normalizeText';
import { isFillerWord, listWordForms } from './grammar';
import { containsHan, padText, splitWords } from './words';

/** The strings that one word of a query can match in a padded term. */
interface QueryWord {
  /** The singular and plural, padded. */
  forms: string[];
  /** The word after a space. */
  prefix: string;
  /** What may match inside a word. */
  substrings: string[];
}

export interface Query {
  language: Language;
  /** Excludes filler words, unless the query has no others. */
  words: QueryWord[];
  /** The query without spaces. */
  unspacedText: string;
  unspacedForms: string[];
  /** Occurs in the serialized text of every matching document. */
  requiredText: string;
}

/** No food name is longer, and the limit bounds the work for a pasted text. */
const MAX_QUERY_LENGTH = 120;

/** A shorter Latin word occurs inside unrelated words: `tea` in `steak`. */
const MIN_SUBSTRING_LENGTH = 4;
const MIN_SUFFIX_LENGTH = 3;

/** Returns the normalized words of `text`, or none if it exceeds `MAX_QUERY_LENGTH`. */
export function splitQuery(text: string): string[] {
  return text.trim().length > MAX_QUERY_LENGTH ? [] : splitWords(normalizeText(text));
}

export function getCommonPrefix(texts: string[]): string {
  let prefix = texts[0] ?? '';
  while (!texts.every((text) => text.startsWith(prefix))) prefix = prefix.slice(0, -1);
  return prefix;
}

function listSubstrings(word: string, forms: string[], isPrimaryLanguage: boolean): string[] {
  if (containsHan(word)) return [word];
  if (!isPrimaryLanguage || word.length < MIN_SUFFIX_LENGTH) return [];
  if (word.length < MIN_SUBSTRING_LENGTH) return [`${word} `, `${word}s `];
  const longForms = forms.filter((form) => form.length >= MIN_SUBSTRING_LENGTH);
  return [word, ...longForms.map((form) => `${form} `)];
}

function getRequiredText(words: QueryWord[], unspacedText: string): string {
  const longestStem = words
    .map(({ forms }) => getCommonPrefix(forms).trim())
    .reduce((longest, stem) => (stem.length > longest.length ? stem : longest), '');
  // A Latin query this short occurs in most documents, but can match only at the start of a word.
  const isShort = unspacedText.length < MIN_SUFFIX_LENGTH && !containsHan(unspacedText);
  return isShort ? ` ${longestStem}` : longestStem;
}

/** Only the primary language matches inside Latin words; in the others that gives chance matches. */
export function parseQuery(texts: string[], language: Language, isPrimaryLanguage: boolean): Query {
  const contentTexts = texts.filter((text) => !isFillerWord(text, language));
  const words = (contentTexts.length > 0 ? contentTexts : texts).map((text) => {
    const forms = listWordForms(text, language);
    const substrings = listSubstrings(text, forms, isPrimaryLanguage);
    return { forms: forms.map(padText), prefix: ` ${text}`, substrings };
  });
  const unspacedText = texts.join('');
  return {
    language,
    words,
    unspacedText,
    unspacedForms: listWordForms(unspacedText, language),
    requiredText: getRequiredText(words, unspacedText),
  };
}
