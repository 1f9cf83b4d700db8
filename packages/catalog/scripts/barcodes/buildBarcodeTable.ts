import { VERDICTS } from '@gout/domain';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeBarcodeTable } from '../../src/barcodes/barcodeTable';
import { importProducts } from './importProducts';

const DEFAULT_OUTPUT_PATH = path.join(__dirname, '../../src/barcodes/data/products.json');

async function buildBarcodeTable(exportPath: string, outputPath: string): Promise<void> {
  const products = await importProducts(exportPath);
  const tableJson = `${JSON.stringify(encodeBarcodeTable(products), null, 1)}\n`;
  writeFileSync(outputPath, tableJson);
  console.log(`Wrote ${products.length} products (${tableJson.length} bytes) to ${outputPath}`);
  for (const verdict of [...VERDICTS, null]) {
    console.log(`${verdict}: ${products.filter((product) => product.verdict === verdict).length}`);
  }
}

const [exportPath, outputPath = DEFAULT_OUTPUT_PATH] = process.argv.slice(2);
if (exportPath === undefined) {
  console.error('Usage: npm run build:barcodes -- <exportFile> [outputFile]');
  process.exit(2);
}
buildBarcodeTable(exportPath, outputPath).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
