import { listEquivalentCodes } from './barcode';
import { findTableProduct, type BarcodeTable, type Product } from './barcodeTable';

export type { Product };

function loadBarcodeTable(): BarcodeTable {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load it at launch.
  return require('./data/products.json');
}

/** Accepts EAN-13, EAN-8, UPC-A and UPC-E. */
export function findProductByBarcode(code: string): Product | undefined {
  return listEquivalentCodes(code)
    .map((equivalentCode) => findTableProduct(loadBarcodeTable(), equivalentCode))
    .find(Boolean);
}
