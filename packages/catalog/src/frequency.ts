import { FREQUENCIES, type Food } from './food';

/** Sorts the most often eaten food first. */
export function compareByFrequency(left: Food, right: Food): number {
  return FREQUENCIES.indexOf(left.frequency) - FREQUENCIES.indexOf(right.frequency);
}
