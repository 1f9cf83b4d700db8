import { VERDICTS, type Verdict } from '@gout/domain';
import type { IngredientFlag } from '../ingredients/ingredientFlags';

export interface Product {
  /** 13 digits. */
  code: string;
  name: string;
  foodIds: string[];
  flags: IngredientFlag[];
  /** Null if `analyzeIngredients` returns no verdict for the ingredient list. */
  verdict: Verdict | null;
}

/**
 * A row is `code|verdict|flags|foodIds|name`, and `rows` is sorted. The three middle fields hold
 * base-36 indexes into `VERDICTS`, `flags` and `foodIds`. Rows are ASCII, because Hermes stores any
 * other string with two bytes per character.
 */
export interface BarcodeTable {
  flags: IngredientFlag[];
  foodIds: string[];
  rows: string[];
}

const INDEX_RADIX = 36;

function encodeIndexes<Value>(values: Value[], dictionary: readonly Value[]): string {
  return values.map((value) => dictionary.indexOf(value).toString(INDEX_RADIX)).join(' ');
}

function decodeIndexes<Value>(field: string, dictionary: readonly Value[]): Value[] {
  return field
    .split(' ')
    .map((index) => dictionary[parseInt(index, INDEX_RADIX)])
    .filter((value) => value !== undefined);
}

/** The most frequent values come first, so that they get the shortest indexes. */
function buildDictionary<Value>(values: Value[]): Value[] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((left, right) => right[1] - left[1]).map(([value]) => value);
}

export function encodeBarcodeTable(products: Product[]): BarcodeTable {
  const flags = buildDictionary(products.flatMap((product) => product.flags));
  const foodIds = buildDictionary(products.flatMap((product) => product.foodIds));
  const rows = products.map((product) =>
    [
      product.code,
      encodeIndexes(product.verdict ? [product.verdict] : [], VERDICTS),
      encodeIndexes(product.flags, flags),
      encodeIndexes(product.foodIds, foodIds),
      product.name.replace(/[^ -~]+|[%|]/g, encodeURIComponent),
    ].join('|'),
  );
  return { flags, foodIds, rows: rows.sort() };
}

function decodeRow(table: BarcodeTable, row: string): Product {
  const [code = '', verdict = '', flags = '', foodIds = '', name = ''] = row.split('|');
  return {
    code,
    name: decodeURIComponent(name),
    foodIds: decodeIndexes(foodIds, table.foodIds),
    flags: decodeIndexes(flags, table.flags),
    verdict: decodeIndexes(verdict, VERDICTS)[0] ?? null,
  };
}

/** Finds the product with a 13-digit `code` by binary search. */
export function findTableProduct(table: BarcodeTable, code: string): Product | undefined {
  let startIndex = 0;
  let endIndex = table.rows.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const row = table.rows[middleIndex] ?? '';
    if (row.startsWith(code)) return decodeRow(table, row);
    if (row < code) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return undefined;
}
