import {Readable} from 'node:stream';
import {eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../../context.ts';
import {SPREADSHEET_COLUMNS, type ExportedDocument} from '../../exports/spreadsheetColumns.ts';
import {writeXlsx} from '../../exports/xlsxExport.ts';
import {decryptCredentials} from '../credentials.ts';
import {DestinationError} from '../destinationErrors.ts';
import {destinations, ledgerRows, type DestinationRow} from '../tables.ts';
import {collectOutput} from './collectOutput.ts';
import type {DestinationAdapter} from './destinationAdapter.ts';
import {createWebdavClient, generateCandidatePaths, hashContent} from './webdavClient.ts';

const LEDGER_NAME = 'Slipstack ledger';

/** The ledger at `path` is unedited if its content has one of these hashes. */
interface LedgerCheckpoint {
  path: string;
  contentHashes: string[];
}

function selectRowContent(document: ExportedDocument): ExportedDocument {
  const {id, status, source, createdAt, isPaid, paidAt, tags, notes} = document;
  const {vendorName, vendorTaxId, invoiceNumber, invoiceDate, dueDate, currency} = document;
  const {netTotal, taxTotal, grossTotal, paymentIban, paymentReference} = document;
  return {
    ...{id, status, source, createdAt, isPaid, paidAt, tags, notes},
    ...{vendorName, vendorTaxId, invoiceNumber, invoiceDate, dueDate, currency},
    ...{netTotal, taxTotal, grossTotal, paymentIban, paymentReference},
  };
}

async function renderLedger(
  {database}: ServerContext,
  destinationId: string,
  changedRows: ExportedDocument[],
): Promise<Buffer> {
  const storedRows = await database
    .select({content: ledgerRows.content})
    .from(ledgerRows)
    .where(eq(ledgerRows.destinationId, destinationId))
    .orderBy(ledgerRows.sequenceNumber);
  // A map keeps the position of the first entry for a key and the value of the last.
  const rows = [...storedRows.map(row => row.content), ...changedRows];
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return collectOutput(output => writeXlsx(Readable.from([[...rowsById.values()]]), output));
}

/** Replaces only a file that this destination wrote. After an edit, the next free name is used. */
async function uploadLedger(
  context: ServerContext,
  destination: DestinationRow,
  content: Buffer,
): Promise<string> {
  const client = createWebdavClient(context, decryptCredentials(context, destination));
  const checkpoint = destination.checkpoint as LedgerCheckpoint | null;
  const candidatePaths = generateCandidatePaths(`${destination.directory}/${LEDGER_NAME}`, 'xlsx');

  for (const path of checkpoint ? [checkpoint.path, ...candidatePaths] : candidatePaths) {
    const file = await client.findFile(path);
    if (
      file &&
      !(path === checkpoint?.path && checkpoint.contentHashes.includes(file.contentHash))
    ) {
      continue;
    }
    const contentHashes = [hashContent(content), ...(file ? [file.contentHash] : [])];
    await context.database
      .update(destinations)
      .set({checkpoint: {path, contentHashes}})
      .where(eq(destinations.id, destination.id));
    if (await client.writeFile(path, content, file)) {
      return path;
    }
    // A lock changes the ETag without an edit, so the next attempt examines the content again.
    if (file) {
      throw new DestinationError('unavailable', 'the ETag of the ledger changed during the write');
    }
  }
  throw new DestinationError('rejected', 'every candidate path is taken');
}

/** Writes the whole workbook from `ledger_rows`, so a repeated write adds no second row. */
export const ledgerAdapter: DestinationAdapter = {
  canUpdate: true,
  batchSize: 200,
  selectSentValues: document =>
    SPREADSHEET_COLUMNS.map(column => column.getValue({...document, status: 'ready'})),
  async sendDocuments(context, destination, deliveries) {
    const rows = deliveries.map(({document}) => selectRowContent(document));
    const content = await renderLedger(context, destination.id, rows);
    const path = await uploadLedger(context, destination, content);
    await context.database
      .insert(ledgerRows)
      .values(rows.map(row => ({destinationId: destination.id, documentId: row.id, content: row})))
      .onConflictDoUpdate({
        target: [ledgerRows.destinationId, ledgerRows.documentId],
        set: {content: sql`excluded.content`},
      });
    return path;
  },
};
