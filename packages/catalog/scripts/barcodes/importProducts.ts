import { listEquivalentCodes } from '../../src/barcodes/barcode';
import type { Product } from '../../src/barcodes/barcodeTable';
import { analyzeIngredients } from '../../src/ingredients/analyzeIngredients';
import { readExport, type ExportRow } from './readExport';

/** Keeps the table under 3 MB. */
const MAX_PRODUCT_COUNT = 30_000;
/** Some exports write "(unnamed)" in Chinese for an empty `product_name`. */
const MISSING_NAMES = ['', '(未命名)'];

function selectMostScannedRows(
  rows: Map<string, ExportRow>,
  rowCount: number,
): Map<string, ExportRow> {
  const sortedEntries = [...rows].sort((left, right) => right[1].scanCount - left[1].scanCount);
  return new Map(sortedEntries.slice(0, rowCount));
}

function convertToProduct(code: string, { name, ingredientsText }: ExportRow): Product {
  const { foodIds, flags, verdict } = analyzeIngredients(ingredientsText, name);
  return { code, name, foodIds, flags, verdict };
}

/** Imports the most scanned products that have a valid barcode, a name and an ingredient list. */
export async function importProducts(
  exportPath: string,
  maxProductCount = MAX_PRODUCT_COUNT,
): Promise<Product[]> {
  let rowsByCode = new Map<string, ExportRow>();
  await readExport(exportPath, (row) => {
    const [code] = listEquivalentCodes(row.code);
    if (code === undefined || MISSING_NAMES.includes(row.name) || row.ingredientsText === '') {
      return;
    }
    // A parsed cell is a slice that retains its whole input chunk; the clone releases the chunk.
    rowsByCode.set(code, structuredClone(row));
    if (rowsByCode.size === 2 * maxProductCount) {
      rowsByCode = selectMostScannedRows(rowsByCode, maxProductCount);
    }
  });
  if (rowsByCode.size === 0) {
    throw new Error(
      `exportFile "${exportPath}" has no row with a valid code, name and ingredients`,
    );
  }
  return [...selectMostScannedRows(rowsByCode, maxProductCount)].map((entry) =>
    convertToProduct(...entry),
  );
}
