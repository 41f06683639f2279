import {and, desc, eq, gt, lte, notExists} from 'drizzle-orm';
import type {ServerContext} from '../context.ts';
import {
  createCredentialCipher,
  DecryptionError,
  type CredentialCipher,
} from '../credentials/credentialCipher.ts';
import type {Queryable} from '../db/database.ts';
import type {WorkspaceAccess} from '../memberships/access.ts';
import type {SyncQuery} from './requestSchemas.ts';
import type {DocumentSync} from './schemas.ts';
import {serializeSummaries, SUMMARY_COLUMNS} from './summaries.ts';
import {documentChangeCounters, documentRemovals, documents} from './tables.ts';
import {buildVisibilityCondition} from './visibility.ts';

const DEFAULT_PAGE_SIZE = 500;

interface SyncPosition {
  /** The client has every change up to this number. */
  changeNumber: number;
  /** The workspace's change number at the reset. Earlier removals are never reported. */
  resetNumber: number;
}

function decryptPosition(
  cipher: CredentialCipher,
  cursor: string | undefined,
  cursorContext: string,
): SyncPosition | null {
  try {
    return cursor ? cipher.decryptJson<SyncPosition>(cursor, cursorContext) : null;
  } catch (error) {
    if (error instanceof DecryptionError) {
      return null;
    }
    throw error;
  }
}

async function getLatestChangeNumber(queryable: Queryable, workspaceId: string): Promise<number> {
  const [counter] = await queryable
    .select()
    .from(documentChangeCounters)
    .where(eq(documentChangeCounters.workspaceId, workspaceId));
  return counter?.changeNumber ?? 0;
}

/** Returns the change number of the newest visible document beyond `maxCount`, or 0. */
async function getTruncationNumber(
  queryable: Queryable,
  access: WorkspaceAccess,
  latestNumber: number,
  maxCount: number,
): Promise<number> {
  const [row] = await queryable
    .select({changeNumber: documents.changeNumber})
    .from(documents)
    .where(and(buildVisibilityCondition(access), lte(documents.changeNumber, latestNumber)))
    .orderBy(desc(documents.changeNumber))
    .offset(maxCount)
    .limit(1);
  return row?.changeNumber ?? 0;
}

/** Lists the documents that were visible before a change in the range and are not visible now. */
async function listRemovedIds(
  queryable: Queryable,
  access: WorkspaceAccess,
  range: {afterNumber: number; lastNumber: number},
): Promise<string[]> {
  const visibleDocument = queryable
    .select({id: documents.id})
    .from(documents)
    .where(and(eq(documents.id, documentRemovals.documentId), buildVisibilityCondition(access)));
  const removals = await queryable
    .selectDistinct({documentId: documentRemovals.documentId})
    .from(documentRemovals)
    .where(
      and(
        buildVisibilityCondition(access, documentRemovals),
        gt(documentRemovals.changeNumber, range.afterNumber),
        lte(documentRemovals.changeNumber, range.lastNumber),
        notExists(visibleDocument),
      ),
    );
  return removals.map(removal => removal.documentId);
}

/**
 * Returns the changes since `cursor`. Change numbers commit in order within a workspace, so none
 * can appear behind a cursor. A cursor decrypts only for the membership and access version that
 * received it; any other value starts again with `isReset`.
 */
export async function syncDocuments(
  {database, config}: ServerContext,
  access: WorkspaceAccess,
  {cursor, maxCount, limit = DEFAULT_PAGE_SIZE}: SyncQuery,
): Promise<DocumentSync> {
  const cipher = createCredentialCipher(config.encryptionKey);
  const cursorContext = `document-sync:${access.membershipId}:${access.accessVersion}`;
  const latestNumber = await getLatestChangeNumber(database, access.workspaceId);
  const position = decryptPosition(cipher, cursor, cursorContext);
  // A position beyond the latest change means that the database was restored from a backup.
  const isReset = position === null || position.changeNumber > latestNumber;
  const truncationNumber =
    isReset && maxCount ? await getTruncationNumber(database, access, latestNumber, maxCount) : 0;
  const {changeNumber, resetNumber} = isReset
    ? {changeNumber: truncationNumber, resetNumber: latestNumber}
    : position;

  const rows = await database
    .select({...SUMMARY_COLUMNS, searchText: documents.searchText})
    .from(documents)
    .where(
      and(
        buildVisibilityCondition(access),
        gt(documents.changeNumber, changeNumber),
        lte(documents.changeNumber, latestNumber),
      ),
    )
    .orderBy(documents.changeNumber)
    .limit(limit + 1);
  const nextRow = rows[limit];
  const lastNumber = nextRow ? nextRow.changeNumber - 1 : latestNumber;
  const afterNumber = Math.max(changeNumber, resetNumber);
  return {
    isReset,
    isTruncated: truncationNumber > 0,
    removedIds: await listRemovedIds(database, access, {afterNumber, lastNumber}),
    items: await serializeSummaries(database, access, rows.slice(0, limit)),
    cursor: cipher.encryptJson({changeNumber: lastNumber, resetNumber}, cursorContext),
    hasMore: nextRow !== undefined,
  };
}
