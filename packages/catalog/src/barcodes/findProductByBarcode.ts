import { listEquivalentCodes } from './barcode';
import { findTableProduct, type BarcodeTable, type Product } from './barcodeTable';

export type { Product };

function loadBarcodeTable(): BarcodeTable {
  // An import statement would load the table at app launch.
  return require('./data/products.json');
}

/** Accepts EAN-13, EAN-8, UPC-A and UPC-E. */
export function findProductByBarcode(code: string): Product | undefined {
  return listEquivalentCodes(code)
    .map((equivalentCode) => findTableProduct(loadBarcodeTable(), equivalentCode))
    .find(Boolean);
}
