import { statSync } from 'node:fs';
import { findFood } from '../catalog';
import table from './data/products.json';
import { findProductByBarcode } from './findProductByBarcode';

function findTableCode(pattern) {
  return table.rows.find((row) => pattern.test(row)).slice(0, 13);
}

it('finds a product by its EAN-13 code', () => {
  const code = findTableCode(/^3/);
  expect(findProductByBarcode(code).code).toBe(code);
});

it('finds a product by its UPC-A code', () => {
  const code = findTableCode(/^007/);
  expect(findProductByBarcode(code.slice(1)).code).toBe(code);
});

it('finds a product by its EAN-8 code', () => {
  const code = findTableCode(/^000004/);
  expect(findProductByBarcode(code.slice(5)).code).toBe(code);
});

it('finds a product by its UPC-E code', () => {
  const code = findTableCode(/^004900000/);
  expect(findProductByBarcode(`049${code.slice(9, 12)}0${code[12]}`).code).toBe(code);
});

it.each(['9999999999994', 'not a barcode'])('finds no product for "%s"', (code) => {
  expect(findProductByBarcode(code)).toBeUndefined();
});

describe('the bundled table', () => {
  it('has at least 19,000 products', () => {
    expect(table.rows.length).toBeGreaterThanOrEqual(19_000);
  });

  it('is smaller than 3 MB', () => {
    expect(statSync(require.resolve('./data/products.json')).size).toBeLessThan(3_000_000);
  });

  it('refers only to catalog foods', () => {
    expect(table.foodIds.filter((id) => !findFood(id))).toEqual([]);
  });
});
