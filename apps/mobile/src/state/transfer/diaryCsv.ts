import type { DeviceLocale } from '@gout/domain';
import Papa from 'papaparse';
import type { DiaryView } from '../diary/DiaryView';
import { CSV_HEADERS, listCsvRows, type CsvColumn, type CsvValue } from './csvRows';

const COLUMNS = Object.keys(CSV_HEADERS) as CsvColumn[];
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function getDecimalSeparator(locale: DeviceLocale | undefined): string {
  const languageTag = [locale?.languageCode ?? 'en', locale?.regionCode].filter(Boolean).join('-');
  return new Intl.NumberFormat(languageTag).format(0.5).includes(',') ? ',' : '.';
}

function formatCell(value: CsvValue, decimalSeparator: string): string {
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return value ?? '';
}

/**
 * Follows the spreadsheet conventions of `locale`. Where the decimal separator is a comma, Excel
 * splits columns only at semicolons and can read "6.8" as a date.
 */
export function serializeDiaryCsv(view: DiaryView, locale: DeviceLocale | undefined): string {
  const decimalSeparator = getDecimalSeparator(locale);
  const rows = listCsvRows(view).map((row) =>
    COLUMNS.map((column) => formatCell(row[column], decimalSeparator)),
  );
  const csv = Papa.unparse([Object.values(CSV_HEADERS), ...rows], {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
  });
  // Without the byte order mark, Excel decodes the file in a legacy encoding.
  return Papa.BYTE_ORDER_MARK + csv;
}

export function isDiaryCsv(text: string): boolean {
  const [headerLine = ''] = text.split('\n', 1);
  return [CSV_HEADERS.purineMg, CSV_HEADERS.meds].every((header) => headerLine.includes(header));
}
