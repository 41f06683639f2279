import type {Queryable} from '../db/database.ts';
import {sendNotification} from '../db/notifications.ts';
import {hasPermission, type Permission} from '../domain/policy.ts';
import {listWorkspaceAccesses} from '../memberships/access.ts';
import type {ServerEvent} from './schemas.ts';

/** Keeps a notification under PostgreSQL's payload limit. */
const MAX_USER_COUNT_PER_NOTIFICATION = 150;

/**
 * Sends `event` to the open streams of `userIds` when the transaction commits. Callers compute
 * `userIds` from the current memberships, so a stream holds no access state that can go stale.
 */
export async function publishEvent(
  queryable: Queryable,
  userIds: string[],
  event: ServerEvent,
): Promise<void> {
  const distinctIds = [...new Set(userIds)];
  for (let index = 0; index < distinctIds.length; index += MAX_USER_COUNT_PER_NOTIFICATION) {
    await sendNotification(queryable, {
      kind: 'event',
      userIds: distinctIds.slice(index, index + MAX_USER_COUNT_PER_NOTIFICATION),
      event,
    });
  }
}

/** Sends `event` to the active members of its workspace who have `permission`. */
export async function publishWorkspaceEvent(
  queryable: Queryable,
  permission: Permission,
  event: ServerEvent & {workspaceId: string},
): Promise<void> {
  const accesses = await listWorkspaceAccesses(queryable, event.workspaceId);
  const userIds = accesses
    .filter(access => hasPermission(access.role, permission))
    .map(access => access.userId);
  await publishEvent(queryable, userIds, event);
}
