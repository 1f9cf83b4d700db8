const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
/** `1,200` and `1.200` mean 1200 in some languages and 1.2 in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

export type ParsedDecimal =
  | { isValid: true; value: number }
  | { isValid: false; reason: 'notANumber' | 'ambiguousSeparator' };

/** Parses an unsigned number typed with a decimal comma or point, in half- or full-width digits. */
export function parseDecimal(text: string): ParsedDecimal {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/[,。·]/, '.');
  if (!DECIMAL_PATTERN.test(normalizedText)) return { isValid: false, reason: 'notANumber' };
  if (AMBIGUOUS_PATTERN.test(normalizedText)) {
    return { isValid: false, reason: 'ambiguousSeparator' };
  }
  return { isValid: true, value: Number(normalizedText) };
}

export type ParsedAmount =
  | { isValid: true; value: number }
  | { isValid: false; reason: 'notANumber' | 'ambiguousSeparator' | 'tooLarge'; max: number };

/** Parses a number that must be greater than 0 and at most `max`. */
export function parseAmount(text: string, max: number): ParsedAmount {
  const parsed = parseDecimal(text);
  if (!parsed.isValid) return { ...parsed, max };
  if (parsed.value === 0) return { isValid: false, reason: 'notANumber', max };
  return parsed.value > max ? { isValid: false, reason: 'tooLarge', max } : parsed;
}
