import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { importProducts } from './importProducts';

const CSV_HEADER = 'code,product_name,ingredients_text\n';
const TSV_HEADER = 'code\tproduct_name\tingredients_text\tunique_scans_n\n';
const SODA_CSV = `${CSV_HEADER}012345678905,Soda pétillant,"water, sugar"\n`;
const SODA_TSV = `${TSV_HEADER}012345678905\tSoda pétillant\twater, sugar\t1\n`;

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'barcodes-'));
afterAll(() => rmSync(exportDirectory, { recursive: true }));

function writeExport(content, fileName = 'export.csv') {
  const exportPath = path.join(exportDirectory, fileName);
  writeFileSync(exportPath, content);
  return exportPath;
}

async function importNames(content, maxProductCount?) {
  return (await importProducts(writeExport(content), maxProductCount)).map(({ name }) => name);
}

it.each([
  ['comma-separated', 'export.csv', SODA_CSV],
  ['tab-separated', 'export.csv', SODA_TSV],
  ['quoted tab-separated', 'export.csv', SODA_TSV.replace(/[^\t\n]+/g, '"$&"')],
  ['gzipped', 'export.csv.gz', gzipSync(SODA_TSV)],
  ['spreadsheet', 'export.csv', `\ufeffProducts\n\n${SODA_CSV}`.replaceAll('\n', '\r\n')],
])('imports the facts of a %s export', async (_layout, fileName, content) => {
  expect(await importProducts(writeExport(content, fileName))).toEqual([
    {
      code: '0012345678905',
      name: 'Soda pétillant',
      foodIds: ['water', 'sugar'],
      flags: [],
      verdict: 'moderate',
    },
  ]);
});

it('reads a quotation mark in a tab-separated export as text', async () => {
  const content = `${TSV_HEADER}96385074\t"Best oats\toats\t\n012345678905\tRice\trice\t\n`;
  expect(await importNames(content)).toEqual(['"Best oats', 'Rice']);
});

it.each([
  '9.64E+7,Oats,oats',
  '96385074,,oats',
  '96385074,(未命名),oats',
  '96385074,Oats,',
  '96385074,Oats, rolled,oats',
])('skips the incomplete or invalid row "%s"', async (row) => {
  expect(await importNames(SODA_CSV + row)).toEqual(['Soda pétillant']);
});

it('keeps the most scanned products', async () => {
  const content = `${SODA_TSV}96385074\tOats\toats\t9\n04252614\tRice\trice\t5\n`;
  expect(await importNames(content, 1)).toEqual(['Oats']);
});

it('names the required columns if one is missing', async () => {
  await expect(importNames('code,product_name\n96385074,Oats')).rejects.toThrow('ingredients_text');
});

it('names the row of an unterminated quoted field', async () => {
  await expect(importNames(`${SODA_CSV}96385074,Oats,"oats`)).rejects.toThrow('row 3');
});

it('rejects an export without products', async () => {
  await expect(importNames(CSV_HEADER)).rejects.toThrow('has no row');
});

it('rejects a truncated gzip file', async () => {
  const exportPath = writeExport(gzipSync(SODA_TSV).subarray(0, -12), 'export.csv.gz');
  await expect(importProducts(exportPath)).rejects.toThrow('unexpected end of file');
});

it('rejects a missing file', async () => {
  await expect(importProducts(path.join(exportDirectory, 'missing.csv'))).rejects.toThrow('ENOENT');
});
