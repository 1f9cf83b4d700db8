import type { Language } from '@gout/domain';
import { normalizeText } from '../normalizeText';
import { isStopWord, listWordForms } from './grammar';
import { containsNegation } from './negation';
import { containsHan, padText, splitWords } from './words';

/** The strings that one word of a query can match in a padded term. */
interface QueryWord {
  /** The singular and plural, padded. */
  forms: string[];
  /** The word after a space. */
  prefix: string;
  /** Matches the word as part of a longer one. */
  substringPattern?: RegExp;
}

export interface Query {
  language: Language;
  /** Excludes stop words, unless the query has no others. */
  words: QueryWord[];
  hasNegation: boolean;
  /** The query without spaces. */
  unspacedText: string;
  unspacedForms: string[];
  /** A Latin query this short occurs in most terms, but can match only at the start of a word. */
  isShort: boolean;
  /** Occurs in the serialized text of every matching document. */
  requiredText: string;
}

/** No food name is longer, and the limit bounds the work for a pasted text. */
const MAX_QUERY_LENGTH = 120;

const MIN_SUFFIX_LENGTH = 3;

/**
 * Regular expression sources for the first part of a closed compound. Fewer than four letters
 * precede a word by chance (`maggi` in `formaggi`), unless they are listed here. A German compound
 * is never split inside an expanded umlaut (`euter` in `wildkraeuter`).
 */
const COMPOUND_MODIFIERS: Partial<Record<Language, string>> = {
  en: '[a-z]{4}| (?:cat|cup|egg|ham|oat|pan|pea|pop|sea|soy)',
  de: '[a-z]{3}(?![aou]e)[a-z]| (?:aal|alt|bio|eis|kuh|reh|roh|rot|see|tee|wal)',
};

/** Returns the normalized words of `text`, or none if it exceeds `MAX_QUERY_LENGTH`. */
export function splitQuery(text: string): string[] {
  return text.trim().length > MAX_QUERY_LENGTH ? [] : splitWords(normalizeText(text));
}

export function getCommonPrefix(texts: string[]): string {
  let prefix = texts[0] ?? '';
  while (!texts.every((text) => text.startsWith(prefix))) prefix = prefix.slice(0, -1);
  return prefix;
}

function createCompoundPattern(word: string, language: Language): RegExp | undefined {
  const modifier = COMPOUND_MODIFIERS[language];
  if (modifier === undefined) return undefined;
  const heads = listWordForms(word, language).filter(
    (form) => form === word || form.length > MIN_SUFFIX_LENGTH,
  );
  return new RegExp(`(?:${modifier})(?:${heads.join('|')}) `);
}

function parseWord(text: string, language: Language, isPrimaryLanguage: boolean): QueryWord {
  const forms = listWordForms(text, language);
  const word = { forms: forms.map(padText), prefix: ` ${text}` };
  // Normalized text has no regular expression metacharacters.
  if (containsHan(text)) return { ...word, substringPattern: new RegExp(text) };
  if (!isPrimaryLanguage || text.length < MIN_SUFFIX_LENGTH) return word;
  return { ...word, substringPattern: createCompoundPattern(text, language) };
}

function getLongestStem(words: QueryWord[]): string {
  return words
    .map(({ forms }) => getCommonPrefix(forms).trim())
    .reduce((longest, stem) => (stem.length > longest.length ? stem : longest), '');
}

/** Only the primary language matches inside Latin words; in the others that gives chance matches. */
export function parseQuery(texts: string[], language: Language, isPrimaryLanguage: boolean): Query {
  const contentTexts = texts.filter((text) => !isStopWord(text, language));
  const words = (contentTexts.length > 0 ? contentTexts : texts).map((text) =>
    parseWord(text, language, isPrimaryLanguage),
  );
  const unspacedText = texts.join('');
  const isShort = unspacedText.length < MIN_SUFFIX_LENGTH && !containsHan(unspacedText);
  return {
    language,
    words,
    hasNegation: containsNegation(padText(texts.join(' '))),
    unspacedText,
    unspacedForms: listWordForms(unspacedText, language),
    isShort,
    requiredText: (isShort ? ' ' : '') + getLongestStem(words),
  };
}
