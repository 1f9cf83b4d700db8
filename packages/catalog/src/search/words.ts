export function containsHan(text: string): boolean {
  return /[\u3400-\u9fff\u{20000}-\u{323af}]/u.test(text);
}

export function splitWords(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

export function removeSpaces(text: string): string {
  return text.split(' ').join('');
}

/** Adds a space at both ends, so that every word boundary in `text` is a space. */
export function padText(text: string): string {
  return ` ${text} `;
}

export function includesAny(text: string, candidates: string[]): boolean {
  return candidates.some((candidate) => text.includes(candidate));
}
