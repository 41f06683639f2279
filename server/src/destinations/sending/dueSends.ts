import {and, eq, exists, inArray, isNull, lt, lte, or, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {documents, type DocumentRow} from '../../documents/tables.ts';
import {TRANSIENT_ERROR_CODES} from '../destinationErrors.ts';
import {IS_ACTIVE} from '../queries.ts';
import {destinations, syncRecords, type SyncRecordRow} from '../tables.ts';

/** About one day at the longest retry delay. */
const MAX_ATTEMPT_COUNT = 100;

export interface DueSend {
  record: SyncRecordRow;
  document: DocumentRow;
}

/** A record waits while its document is not ready. */
function buildDueCondition(): SQL | undefined {
  return and(
    eq(syncRecords.destinationId, destinations.id),
    eq(documents.status, 'ready'),
    or(isNull(destinations.retryAt), lte(destinations.retryAt, new Date())),
    IS_ACTIVE,
    or(
      eq(syncRecords.state, 'pending'),
      and(
        eq(syncRecords.state, 'error'),
        inArray(syncRecords.error, TRANSIENT_ERROR_CODES),
        lt(syncRecords.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    ),
  );
}

/** Untried records come first, so a document that always fails does not block the others. */
export function listDueSends(
  queryable: Queryable,
  destinationId: string,
  limit: number,
): Promise<DueSend[]> {
  return queryable
    .select({record: syncRecords, document: documents})
    .from(syncRecords)
    .innerJoin(documents, eq(documents.id, syncRecords.documentId))
    .innerJoin(destinations, eq(destinations.id, destinationId))
    .where(buildDueCondition())
    .orderBy(syncRecords.attemptCount, syncRecords.at, documents.creationNumber)
    .limit(limit);
}

export async function listDueDestinationIds(
  queryable: Queryable,
  destinationId?: string,
): Promise<string[]> {
  const dueRecords = queryable
    .select({id: syncRecords.id})
    .from(syncRecords)
    .innerJoin(documents, eq(documents.id, syncRecords.documentId))
    .where(buildDueCondition());
  const rows = await queryable
    .select({id: destinations.id})
    .from(destinations)
    .where(and(destinationId ? eq(destinations.id, destinationId) : undefined, exists(dueRecords)));
  return rows.map(row => row.id);
}
