import type { Language } from '@gout/domain';
import { distance } from 'fastest-levenshtein';
import { isKnownWord, type SearchIndex } from './searchIndex';
import { splitWords } from './words';

/** One edit turns a shorter word into another food too often: `beet`, `beef`, `beer`. */
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function removeDoubleLetters(word: string): string {
  return word.replace(/(.)\1/g, '$1');
}

/** Returns the Levenshtein distance, counting a transposition or a moved double letter as one edit. */
function countEdits(left: string, right: string): number {
  const editCount = distance(left, right);
  if (editCount !== 2) return editCount;
  const isSingleError =
    sortLetters(left) === sortLetters(right) ||
    removeDoubleLetters(left) === removeDoubleLetters(right);
  return isSingleError ? 1 : 2;
}

function getMaxEditCount(wordLength: number): number {
  if (wordLength >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  return wordLength >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

/** Returns the nearest catalog word with the same first letter, or `word` if none is near enough. */
export function correctTypo(index: SearchIndex, word: string, language: Language): string {
  if (isKnownWord(index, word, language)) return word;

  const vocabulary = index[language].wordsByInitial[word.charAt(0)] ?? '';
  let nearest = { word, editCount: Infinity };
  for (const candidate of splitWords(vocabulary)) {
    const maxEditCount = getMaxEditCount(Math.max(word.length, candidate.length));
    if (Math.abs(candidate.length - word.length) > maxEditCount) continue;
    const editCount = countEdits(word, candidate);
    if (editCount <= maxEditCount && editCount < nearest.editCount) {
      nearest = { word: candidate, editCount };
    }
  }
  return nearest.word;
}
