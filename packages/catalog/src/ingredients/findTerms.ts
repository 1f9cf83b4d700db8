import { distance } from 'fastest-levenshtein';
import { createLazyValue } from './createLazyValue';
import { ADDITIVE_WORD_PATTERNS } from './data/additiveTerms';
import { CORRECTABLE_WORDS } from './data/correctableWords';
import { getTermIndex, splitTokens, stemWord, type Term } from './termIndex';

const MAX_TERM_TOKEN_COUNT = 6;
const MAX_COMPOUND_LENGTH = 40;
const MIN_COMPOUND_PART_LENGTH = 4;
const SHORT_COMPOUND_PARTS = ['ol', 'ole', 'ei', 'bio', 'jod', 'roh', 'rot', 'tee', 'kuh'];
/** Numbers, codes such as T65 and stray letters. */
const NOISE_PATTERN = /^([a-z]{1,2}|[a-z]?\d+[a-z]{0,2})$/;

const getAdditivePattern = createLazyValue(() => new RegExp(ADDITIVE_WORD_PATTERNS.join('|')));
const getCorrectableWords = createLazyValue(() => CORRECTABLE_WORDS.trim().split(/\s+/));

function findCompoundPart(part: string): Term | undefined {
  const isValid = part.length >= MIN_COMPOUND_PART_LENGTH || SHORT_COMPOUND_PARTS.includes(part);
  return isValid ? getTermIndex().get(stemWord(part)) : undefined;
}

/** Splits a German compound into at most `maxPartCount` terms, if every part is a term. */
function splitCompound(word: string, maxPartCount = 4): Term[] | undefined {
  const term = findCompoundPart(word);
  if (term) return [term];
  if (maxPartCount === 1 || word.length > MAX_COMPOUND_LENGTH) return undefined;
  for (let headLength = word.length - 2; headLength >= 2; headLength--) {
    const head = findCompoundPart(word.slice(0, headLength));
    const tail = head && splitCompound(word.slice(headLength), maxPartCount - 1);
    if (tail) return [head, ...tail];
  }
  return undefined;
}

function classifyUnlistedWord(word: string): Term[] {
  if (getAdditivePattern().test(stemWord(word))) return [{ kind: 'additive', foods: [] }];
  if (NOISE_PATTERN.test(word)) return [];
  return splitCompound(word) ?? [{ kind: 'unknown', foods: [] }];
}

function findLongestTerm(stems: string[]): { term: Term; tokenCount: number } | undefined {
  for (let tokenCount = stems.length; tokenCount > 0; tokenCount--) {
    const term = getTermIndex().get(stems.slice(0, tokenCount).join(' '));
    if (term) return { term, tokenCount };
  }
  return undefined;
}

/** Covers `normalizedText` from left to right with the longest terms. */
export function findTerms(normalizedText: string): Term[] {
  const tokens = splitTokens(normalizedText.replace(/\b(?:e|ins) ?(?=\d{3})/g, 'e'));
  const stems = tokens.map(stemWord);
  const terms: Term[] = [];
  let index = 0;
  while (index < tokens.length) {
    const match = findLongestTerm(stems.slice(index, index + MAX_TERM_TOKEN_COUNT));
    terms.push(...(match ? [match.term] : classifyUnlistedWord(tokens[index] ?? '')));
    index += match?.tokenCount ?? 1;
  }
  return terms;
}

export function correctOcrErrors(normalizedText: string): string {
  return normalizedText.replace(/\w{5,}/g, (word) => {
    if (getTermIndex().has(stemWord(word))) return word;
    const correction = getCorrectableWords().find(
      (candidate) =>
        Math.abs(candidate.length - word.length) <= 1 && distance(word, candidate) <= 1,
    );
    return correction ?? word;
  });
}
