import {Readable, type Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify/sync';
import {SPREADSHEET_COLUMNS, type ExportedDocument} from './spreadsheetColumns.ts';

const FORMULA_START = /^[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/;
/** Quoting keeps a text in one cell also where a spreadsheet splits on semicolons or tabs. */
const CSV_OPTIONS = {record_delimiter: 'windows', quoted_match: /[;\t\r\n]/} as const;

function getCells(document: ExportedDocument): string[] {
  return SPREADSHEET_COLUMNS.map(column => {
    const value = column.getValue(document) ?? '';
    return column.type === 'text' && FORMULA_START.test(value) ? `'${value}` : value;
  });
}

async function* generateCsv(batches: AsyncIterable<ExportedDocument[]>): AsyncGenerator<string> {
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  yield stringify([SPREADSHEET_COLUMNS.map(column => column.title)], {...CSV_OPTIONS, bom: true});
  for await (const batch of batches) {
    yield stringify(batch.map(getCells), CSV_OPTIONS);
  }
}

export async function writeCsv(
  batches: AsyncIterable<ExportedDocument[]>,
  output: Writable,
): Promise<void> {
  await pipeline(Readable.from(generateCsv(batches), {objectMode: false}), output);
}
