/** Tesseract reads the frame around a text as vertical bars. */
const FRAME_CHARACTERS = /\|/g;
const LINE_BREAK = / *\n\s*/g;
/** A hyphen before a change of case is part of a compound, as in "Glukose-Fruktose-Sirup". */
const LINE_END_HYPHENATION = /(?<=\p{Ll})-\n(?=\p{Ll})|(?<=\p{Lu})-\n(?=\p{Lu}{2})/gu;
const LINE_BREAK_IN_COMPOUND = /(?<=\p{L}-)\n/gu;
/** Chinese has no word spacing and wraps lines inside words. */
const WHITESPACE_IN_CHINESE =
  /(?<=[\p{Script=Han}、，：；（）])\s+(?=[\p{Script=Han}、，。：；（）])|(?<=\p{Script=Han}) +| +(?=\p{Script=Han})/gu;

export function cleanOcrText(text: string): string {
  return text
    .replace(FRAME_CHARACTERS, '')
    .replace(LINE_BREAK, '\n')
    .replace(LINE_END_HYPHENATION, '')
    .replace(LINE_BREAK_IN_COMPOUND, '')
    .replace(WHITESPACE_IN_CHINESE, '')
    .trim();
}
