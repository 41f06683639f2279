import {and, count, eq, inArray, max, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';
import {documents} from '../documents/tables.ts';
import {buildVisibilityCondition} from '../documents/visibility.ts';
import {publishWorkspaceEvent} from '../events/publishEvent.ts';
import {createNotFoundError} from '../http/problems.ts';
import {requireWorkspaceAccess, type WorkspaceAccess} from '../memberships/access.ts';
import type {Destination, SendTarget} from './schemas.ts';
import {destinations, syncRecords, type DestinationRow} from './tables.ts';

export const IS_ACTIVE = eq(destinations.isDisconnected, false);

export function listDestinations(
  queryable: Queryable,
  workspaceId: string,
): Promise<DestinationRow[]> {
  return queryable
    .select()
    .from(destinations)
    .where(and(eq(destinations.workspaceId, workspaceId), IS_ACTIVE))
    .orderBy(destinations.createdAt);
}

/** Does no authorization. Ignores a disconnected destination. */
export async function findDestination(
  queryable: Queryable,
  destinationId: string,
): Promise<DestinationRow | undefined> {
  const [destination] = await queryable
    .select()
    .from(destinations)
    .where(and(eq(destinations.id, destinationId), IS_ACTIVE));
  return destination;
}

export interface DestinationAccess {
  access: WorkspaceAccess;
  destination: DestinationRow;
}

export async function requireManagedDestination(
  queryable: Queryable,
  userId: string,
  destinationId: string,
): Promise<DestinationAccess> {
  const destination = await findDestination(queryable, destinationId);
  if (!destination) {
    throw createNotFoundError();
  }
  const {workspaceId} = destination;
  const access = await requireWorkspaceAccess(queryable, userId, workspaceId, 'manageDestinations');
  return {access, destination};
}

/** Leaves out the local part of a bills inbox, which works as a secret in some products. */
export function serializeSendTarget({id, kind, address, isDefault}: DestinationRow): SendTarget {
  const host = kind === 'bills_inbox' ? address.replace(/^.*@/, '') : new URL(address).hostname;
  return {id, kind, host, isDefault};
}

function countRecords(state: string): SQL<number> {
  return count(sql`case when ${syncRecords.state} = ${state} then 1 end`);
}

export async function serializeDestinations(
  queryable: Queryable,
  access: WorkspaceAccess,
  rows: DestinationRow[],
): Promise<Destination[]> {
  const destinationIds = rows.map(row => row.id);
  const statistics = await queryable
    .select({
      destinationId: syncRecords.destinationId,
      sentCount: countRecords('sent'),
      pendingCount: countRecords('pending'),
      failedCount: countRecords('error'),
      lastSentAt: max(syncRecords.sentAt),
    })
    .from(syncRecords)
    .innerJoin(documents, eq(documents.id, syncRecords.documentId))
    .where(
      and(inArray(syncRecords.destinationId, destinationIds), buildVisibilityCondition(access)),
    )
    .groupBy(syncRecords.destinationId);
  return rows.map(row => {
    const {workspaceId, address, username, directory, accounts, state, errorCode, autoSend} = row;
    const figures = statistics.find(({destinationId}) => destinationId === row.id);
    return {
      ...serializeSendTarget(row),
      ...{workspaceId, address, username, directory, accounts, state, errorCode, autoSend},
      retryAt: row.retryAt?.toISOString() ?? null,
      sentCount: figures?.sentCount ?? 0,
      pendingCount: figures?.pendingCount ?? 0,
      failedCount: figures?.failedCount ?? 0,
      lastSentAt: figures?.lastSentAt?.toISOString() ?? null,
    };
  });
}

/** Changes the row and tells every member who can send. */
export async function updateDestinationRow(
  queryable: Queryable,
  {id, workspaceId}: DestinationRow,
  changes: Partial<DestinationRow>,
): Promise<void> {
  await queryable.update(destinations).set(changes).where(eq(destinations.id, id));
  await publishWorkspaceEvent(queryable, 'sendDocuments', {
    type: 'destination.changed',
    workspaceId,
    destinationId: id,
  });
}
