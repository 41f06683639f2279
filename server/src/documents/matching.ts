import {and, desc, eq, isNotNull, isNull, lt, ne, or, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import {documents, type DocumentRow} from './tables.ts';

/** A document's links to the other documents of its workspace. */
export type DocumentMatches = Pick<
  DocumentRow,
  'isDuplicate' | 'duplicateOfId' | 'possibleDuplicateOfId' | 'otherIbanDocumentId'
>;

const MATCH_INPUTS = [
  'vendorKey',
  'duplicateKey',
  'dismissedDuplicateKey',
  'invoiceNumber',
  'invoiceDate',
  'currency',
  'grossTotal',
  'paymentIban',
  'isInvoice',
  'failureCause',
] as const;

export function hasChangedMatchInputs(previous: DocumentRow, current: DocumentRow): boolean {
  return MATCH_INPUTS.some(columnName => previous[columnName] !== current[columnName]);
}

/** Selects the workspace's other invoices that are not duplicates. */
function buildOriginalCondition(document: DocumentRow): SQL | undefined {
  return and(
    eq(documents.workspaceId, document.workspaceId),
    ne(documents.id, document.id),
    eq(documents.isInvoice, true),
    eq(documents.isDuplicate, false),
  );
}

async function findOldestId(queryable: Queryable, condition?: SQL): Promise<string | null> {
  const [row] = await queryable
    .select({id: documents.id})
    .from(documents)
    .where(condition)
    .orderBy(documents.creationNumber)
    .limit(1);
  return row?.id ?? null;
}

/** Only an earlier upload counts, so the first of several identical uploads is the original. */
async function findOriginalByContent(
  queryable: Queryable,
  document: DocumentRow,
): Promise<string | null> {
  if (document.dismissedDuplicateKey !== null) {
    return null;
  }
  const [match] = await queryable
    .select({originalId: sql<string>`coalesce(${documents.duplicateOfId}, ${documents.id})`})
    .from(documents)
    .where(
      and(
        eq(documents.workspaceId, document.workspaceId),
        eq(documents.contentHash, document.contentHash),
        lt(documents.creationNumber, document.creationNumber),
        ne(documents.status, 'failed'),
      ),
    )
    .orderBy(documents.creationNumber)
    .limit(1);
  return match && match.originalId !== document.id ? match.originalId : null;
}

async function findOriginalByFields(
  queryable: Queryable,
  document: DocumentRow,
): Promise<string | null> {
  const {duplicateKey, dismissedDuplicateKey} = document;
  if (duplicateKey === null || duplicateKey === dismissedDuplicateKey || !document.isInvoice) {
    return null;
  }
  return findOldestId(
    queryable,
    and(
      buildOriginalCondition(document),
      eq(documents.duplicateKey, duplicateKey),
      // "Not a duplicate" separates identical files for good, also after both are corrected.
      or(
        ne(documents.contentHash, document.contentHash),
        dismissedDuplicateKey === null ? isNull(documents.dismissedDuplicateKey) : undefined,
      ),
      // A later document that a person separated from this one does not become its original.
      or(
        lt(documents.creationNumber, document.creationNumber),
        sql`${documents.dismissedDuplicateKey} is distinct from ${duplicateKey}`,
      ),
    ),
  );
}

/** Finds the same vendor, date and total where an invoice number is missing on either side. */
async function findPossibleOriginal(
  queryable: Queryable,
  document: DocumentRow,
): Promise<string | null> {
  const {vendorKey, invoiceDate, grossTotal, currency} = document;
  if (vendorKey === null || invoiceDate === null || grossTotal === null) {
    return null;
  }
  return findOldestId(
    queryable,
    and(
      buildOriginalCondition(document),
      eq(documents.vendorKey, vendorKey),
      eq(documents.invoiceDate, invoiceDate),
      eq(documents.grossTotal, grossTotal),
      currency === null
        ? undefined
        : or(isNull(documents.currency), eq(documents.currency, currency)),
      document.invoiceNumber === null ? undefined : isNull(documents.invoiceNumber),
      sql`${documents.possibleDuplicateOfId} is distinct from ${document.id}`,
      isNull(documents.dismissedDuplicateKey),
    ),
  );
}

/** Returns the vendor's latest invoice with an accepted IBAN, unless one has this IBAN. */
async function findInvoiceWithOtherIban(
  queryable: Queryable,
  document: DocumentRow,
): Promise<string | null> {
  if (document.vendorKey === null || document.paymentIban === null) {
    return null;
  }
  const [match] = await queryable
    .select({id: documents.id, paymentIban: documents.paymentIban})
    .from(documents)
    .where(
      and(
        buildOriginalCondition(document),
        eq(documents.vendorKey, document.vendorKey),
        isNotNull(documents.paymentIban),
        // An IBAN with an open notice is not accepted yet, so a second invoice with it also warns.
        or(
          isNull(documents.otherIbanDocumentId),
          sql`'bank_details_changed' = any(${documents.dismissedNotices})`,
        ),
      ),
    )
    .orderBy(desc(eq(documents.paymentIban, document.paymentIban)), desc(documents.creationNumber))
    .limit(1);
  return match && match.paymentIban !== document.paymentIban ? match.id : null;
}

/** Requires the workspace's write lock, so that two matching documents cannot miss each other. */
export async function findMatches(
  queryable: Queryable,
  document: DocumentRow,
): Promise<DocumentMatches> {
  const duplicateOfId =
    (await findOriginalByContent(queryable, document)) ??
    (await findOriginalByFields(queryable, document));
  const hasNotices = duplicateOfId === null && document.isInvoice;
  return {
    isDuplicate: duplicateOfId !== null,
    duplicateOfId,
    possibleDuplicateOfId:
      hasNotices && document.dismissedDuplicateKey === null
        ? await findPossibleOriginal(queryable, document)
        : null,
    otherIbanDocumentId: hasNotices ? await findInvoiceWithOtherIban(queryable, document) : null,
  };
}

/** Lists the documents that link to `documentId`, oldest first. */
export async function listLinkedIds(queryable: Queryable, documentId: string): Promise<string[]> {
  const rows = await queryable
    .select({id: documents.id})
    .from(documents)
    .where(
      or(
        eq(documents.duplicateOfId, documentId),
        eq(documents.possibleDuplicateOfId, documentId),
        eq(documents.otherIbanDocumentId, documentId),
      ),
    )
    .orderBy(documents.creationNumber);
  return rows.map(row => row.id);
}
