const EAN_13_LENGTH = 13;

function hasValidCheckDigit(ean13: string): boolean {
  const weightedSum = [...ean13].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return weightedSum % 10 === 0;
}

function padToEan13(code: string): string | undefined {
  const digits = code.normalize('NFKC').replace(/[\s-]/g, '').replace(/^0+/, '');
  return /^\d{1,13}$/.test(digits) ? digits.padStart(EAN_13_LENGTH, '0') : undefined;
}

/**
 * UPC-E omits a run of zeros from a UPC-A number; its sixth data digit tells which run.
 * A conversion maps one 13-digit code to another, and the first that matches applies.
 */
type Conversion = [pattern: RegExp, replacement: string];

function convertCode(code: string, conversions: Conversion[]): string | undefined {
  const conversion = conversions.find(([pattern]) => pattern.test(code));
  return conversion && code.replace(...conversion).replace(/ /g, '');
}

function expandUpcE(code: string): string | undefined {
  return convertCode(code, [
    [/^00000([01]\d\d)(\d{3})([0-2])(\d)$/, '0 $1 $3 0000 $2 $4'],
    [/^00000([01]\d{3})(\d\d)3(\d)$/, '0 $1 00000 $2 $3'],
    [/^00000([01]\d{4})(\d)4(\d)$/, '0 $1 00000 $2 $3'],
    [/^00000([01]\d{5})([5-9])(\d)$/, '0 $1 0000 $2 $3'],
  ]);
}

function compressUpcA(code: string): string | undefined {
  return convertCode(code, [
    [/^0([01]\d\d)([0-2])0000(\d{3})(\d)$/, '00000 $1 $3 $2 $4'],
    [/^0([01]\d{3})00000(\d\d)(\d)$/, '00000 $1 $2 3 $3'],
    [/^0([01]\d{4})00000(\d)(\d)$/, '00000 $1 $2 4 $3'],
    [/^0([01]\d{5})0000([5-9])(\d)$/, '00000 $1 $2 $3'],
  ]);
}

/**
 * Lists the 13-digit codes under which the product with an EAN-13, EAN-8, UPC-A or UPC-E `code` can
 * be recorded, starting with `code` itself. Returns no codes for any other text.
 */
export function listEquivalentCodes(code: string): string[] {
  const paddedCode = padToEan13(code);
  if (paddedCode === undefined) return [];
  // Only the check digit tells UPC-E from EAN-8: a UPC-E code has that of its expansion.
  const upcA = expandUpcE(paddedCode);
  if (upcA !== undefined && hasValidCheckDigit(upcA)) return [paddedCode, upcA];
  const isEan8 = paddedCode.startsWith('00000');
  const upcE = isEan8 ? undefined : compressUpcA(paddedCode);
  return upcE === undefined ? [paddedCode] : [paddedCode, upcE];
}
