import {Readable, type Writable} from 'node:stream';
import {SPREADSHEET_COLUMNS, type CellType, type ExportedDocument} from './spreadsheetColumns.ts';
import {writeZipArchive} from './zipArchive.ts';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Indexes into `cellXfs` of xl/styles.xml. */
const STYLE_INDEXES = {text: 1, date: 2, amount: 3, heading: 4};
const MS_PER_DAY = 86_400_000;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);

const STATIC_PARTS: Record<string, string> = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
  </Types>`,
  '_rels/.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIPS}/officeDocument" Target="xl/workbook.xml"/>
  </Relationships>`,
  'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS}">
    <sheets><sheet name="Documents" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,
  'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/>
    <Relationship Id="rId2" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>
  </Relationships>`,
  // Built-in number formats: 49 is text, 14 the reader's short date and 4 is #,##0.00.
  'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}">
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border/></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="5">
      <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
      <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="14" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`,
};

/** Escapes markup and the format's own `_xHHHH_` sequences, and drops what XML cannot hold. */
function escapeCellText(text: string): string {
  return text
    .replace(/[^\t\n\r\x20-\ufffd]/g, '')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
}

function formatCell(reference: string, type: CellType | 'heading', value: string): string {
  const attributes = `r="${reference}" s="${STYLE_INDEXES[type]}"`;
  switch (type) {
    case 'amount':
      return `<c ${attributes}><v>${value}</v></c>`;
    case 'date':
      return `<c ${attributes}><v>${(Date.parse(value) - SERIAL_DATE_EPOCH_MS) / MS_PER_DAY}</v></c>`;
    default:
      return `<c ${attributes} t="inlineStr"><is><t>${escapeCellText(value)}</t></is></c>`;
  }
}

/** Formats the heading row when `document` is null. Supports up to 26 columns. */
function formatRow(rowNumber: number, document: ExportedDocument | null): string {
  const cells = SPREADSHEET_COLUMNS.map((column, columnIndex) => {
    const reference = String.fromCharCode(65 + columnIndex) + rowNumber;
    const value = document ? column.getValue(document) : column.title;
    return value ? formatCell(reference, document ? column.type : 'heading', value) : '';
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

async function* generateSheet(batches: AsyncIterable<ExportedDocument[]>): AsyncGenerator<string> {
  const columns = SPREADSHEET_COLUMNS.map(
    ({width}, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columns.join('')}</cols>
    <sheetData>${formatRow(1, null)}`;
  let rowCount = 1;
  for await (const batch of batches) {
    yield batch.map(document => formatRow(++rowCount, document)).join('');
  }
  yield '</sheetData></worksheet>';
}

/** Writes a workbook row by row. Inline strings avoid a shared string table in memory. */
export async function writeXlsx(
  batches: AsyncIterable<ExportedDocument[]>,
  output: Writable,
): Promise<void> {
  const staticEntries = Object.entries(STATIC_PARTS).map(([name, xml]) => ({
    name,
    content: Readable.from(Buffer.from(XML_DECLARATION + xml)),
  }));
  const sheetEntry = {
    name: 'xl/worksheets/sheet1.xml',
    content: Readable.from(generateSheet(batches), {objectMode: false}),
  };
  // Some spreadsheet applications refuse ZIP64 archives.
  await writeZipArchive([...staticEntries, sheetEntry], output, {zip64: false});
}
