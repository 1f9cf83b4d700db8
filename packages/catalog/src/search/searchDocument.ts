import { normalizeText } from '../normalizeText';
import { containsHan, padText, removeSpaces, splitWords } from './words';

/** The names of one food in one language. All text is normalized and padded with `padText`. */
export interface SearchDocument {
  foodId: string;
  /** The names without their qualifiers, starting with the display name. */
  terms: string[];
  /** The words in parentheses, such as `cooked`. They apply to every term. */
  qualifier: string;
}

const FIELD_SEPARATOR = '|';
const QUALIFIER_PATTERN = /[(（][^)）]*[)）]/g;

/** Returns normalized `text`, with each umlaut both as a bare vowel and as the vowel plus `e`. */
function listSpellings(text: string): string[] {
  const expandedText = text.replace(/[äöü]/gi, '$&e');
  return (expandedText === text ? [text] : [text, expandedText]).map(normalizeText);
}

function getQualifier(name: string): string {
  return name.match(QUALIFIER_PATTERN)?.join(' ') ?? '';
}

export function removeQualifier(name: string): string {
  return name.replace(QUALIFIER_PATTERN, ' ').trim();
}

function listTerms(name: string): string[] {
  const baseName = removeQualifier(name);
  if (!containsHan(name)) return listSpellings(baseName);
  // Chinese has no spaces, and its qualifier joins the noun: 香菇（干） is typed as 干香菇 or 香菇干.
  const term = normalizeText(baseName);
  const qualifierWords = splitWords(normalizeText(getQualifier(name)));
  return [term, ...qualifierWords.flatMap((word) => [word + term, term + word])];
}

/** `names` starts with the display name. */
export function createSearchDocument(foodId: string, names: string[]): SearchDocument {
  const qualifierWords = names.map(getQualifier).flatMap(listSpellings).flatMap(splitWords);
  return {
    foodId,
    terms: [...new Set(names.flatMap(listTerms))].map(padText),
    qualifier: padText([...new Set(qualifierWords)].join(' ')),
  };
}

/** Appends the terms without their spaces, so that a substring test for `hotdog` finds `hot dog`. */
export function serializeDocument({ foodId, terms, qualifier }: SearchDocument): string {
  const unspacedTerms = terms.filter((term) => splitWords(term).length > 1).map(removeSpaces);
  return [foodId, qualifier, ...terms, unspacedTerms.join(' ')].join(FIELD_SEPARATOR);
}

export function parseDocument(text: string): SearchDocument {
  const fields = text.split(FIELD_SEPARATOR);
  return { foodId: fields[0] ?? '', qualifier: fields[1] ?? '', terms: fields.slice(2, -1) };
}
