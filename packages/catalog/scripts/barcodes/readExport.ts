import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { PassThrough, pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import Papa from 'papaparse';

export interface ExportRow {
  code: string;
  name: string;
  ingredientsText: string;
  scanCount: number;
}

interface ExportLayout {
  delimiter: string;
  columnNames: string[];
  /** False for Open Food Facts' own tab-separated export, where a quotation mark is text. */
  hasQuotedFields: boolean;
}

const REQUIRED_COLUMN_NAMES = ['code', 'product_name', 'ingredients_text'];
const MAX_HEADER_LINE_NUMBER = 20;

function openExport(exportPath: string): Readable {
  const decompressor = exportPath.endsWith('.gz') ? createGunzip() : new PassThrough();
  // pipeline destroys the returned stream with any error, so its reader receives the error.
  return pipeline(createReadStream(exportPath), decompressor, () => {}).setEncoding('utf8');
}

function parseLayout(line: string): ExportLayout {
  const { data, meta } = Papa.parse<string[]>(line);
  const columnNames = data.flat().map((name) => name.trim().toLowerCase().replace(/ /g, '_'));
  const hasQuotedFields = meta.delimiter !== '\t' || line.includes('"');
  return { delimiter: meta.delimiter, columnNames, hasQuotedFields };
}

async function readLayout(exportPath: string): Promise<ExportLayout> {
  const input = openExport(exportPath);
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input })) {
      const layout = parseLayout(line);
      if (REQUIRED_COLUMN_NAMES.every((name) => layout.columnNames.includes(name))) return layout;
      if (++lineNumber === MAX_HEADER_LINE_NUMBER) break;
    }
  } finally {
    input.destroy();
  }
  throw new Error(
    `exportFile "${exportPath}" must be UTF-8 text with the columns ${REQUIRED_COLUMN_NAMES.join(', ')}`,
  );
}

function convertToExportRow(cells: string[], columnNames: string[]): ExportRow {
  const getCell = (columnName: string): string => cells[columnNames.indexOf(columnName)] ?? '';
  return {
    code: getCell('code'),
    name: getCell('product_name').normalize('NFC').replace(/\s+/g, ' ').trim(),
    ingredientsText: getCell('ingredients_text').trim(),
    scanCount: Number(getCell('unique_scans_n')) || 0,
  };
}

/**
 * Streams the rows of an Open Food Facts export, the header included, to `onRow`. Skips a row with
 * more cells than the header, because an unescaped delimiter has shifted its columns.
 */
export async function readExport(
  exportPath: string,
  onRow: (row: ExportRow) => void,
): Promise<void> {
  const { delimiter, columnNames, hasQuotedFields } = await readLayout(exportPath);
  const input = openExport(exportPath);
  let rowNumber = 0;
  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(input, {
      delimiter,
      newline: '\n',
      fastMode: !hasQuotedFields,
      step: ({ data, errors: [error] }) => {
        rowNumber += 1;
        if (error) reject(new Error(`row ${rowNumber} of "${exportPath}": ${error.message}`));
        else if (data.length <= columnNames.length) onRow(convertToExportRow(data, columnNames));
      },
      complete: resolve,
      error: reject,
    });
  }).finally(() => input.destroy());
}
