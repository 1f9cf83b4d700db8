import { includesAny } from './words';

const NEGATION_PATTERN =
  / (?:no|non|without|free(?! range)|zero|diet|unsweetened|sans|sin|ohne) |frei(?:e[nrs]?)? |[无無](?:糖|醇|酒精|肉)|不含/;

/** `text` is normalized and padded. */
export function containsNegation(text: string): boolean {
  return NEGATION_PATTERN.test(text);
}

/** Returns true if the padded `term` names a food that lacks `word`: `alcohol free beer`. */
export function negatesWord(term: string, word: string): boolean {
  return (
    containsNegation(term) &&
    includesAny(term, [
      ` ${word} free `,
      ` ${word}frei`,
      ` non ${word}`,
      ...['no', 'without', 'zero', 'sans', 'sin', 'ohne'].map((marker) => ` ${marker} ${word} `),
      `无${word}`,
      `無${word}`,
    ])
  );
}
