import {randomUUID} from 'node:crypto';
import type {z} from 'zod';
import type {ServerContext} from '../context.ts';
import {getOnlyRow} from '../db/database.ts';
import {runDocumentWrite} from '../documents/documentWriter.ts';
import {consumeRateLimit} from '../http/rateLimit.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {createWebdavClient, type WebdavCredentials} from './adapters/webdavClient.ts';
import {encryptCredentials, type DestinationTarget} from './credentials.ts';
import {listDestinations} from './queries.ts';
import type {connectDestinationSchema} from './schemas.ts';
import {resumeSends} from './service.ts';
import {destinations} from './tables.ts';

const CONNECTION_LIMIT = {name: 'destination-connect', requestCount: 20, windowSeconds: 900};

export async function authorizeConnection(
  {database}: ServerContext,
  userId: string,
  workspaceId: string,
): Promise<void> {
  await requireWorkspaceAccess(database, userId, workspaceId, 'manageDestinations');
  await consumeRateLimit(database, CONNECTION_LIMIT, userId);
}

/**
 * Returns the destination's identifier. Saving a target that the workspace already has reconnects
 * it. A workspace's only destination becomes its default.
 */
export function saveDestination(
  context: ServerContext,
  target: DestinationTarget,
  login: {userId: string; credentials: object} | null,
): Promise<string> {
  return runDocumentWrite(context, target.workspaceId, async write => {
    const isFirst = (await listDestinations(write.transaction, target.workspaceId)).length === 0;
    const connection = {
      encryptedCredentials: login && encryptCredentials(context, target, login.credentials),
      connectorId: login?.userId ?? null,
      connectionId: randomUUID(),
      isDisconnected: false,
      ...(isFirst && {isDefault: true}),
    };
    const {workspaceId, kind, address, username, directory} = destinations;
    const destination = getOnlyRow(
      await write.transaction
        .insert(destinations)
        .values({...target, ...connection})
        .onConflictDoUpdate({
          target: [workspaceId, kind, address, username, directory],
          set: connection,
        })
        .returning(),
    );
    await resumeSends(write, destination);
    return destination.id;
  });
}

export async function connectDrive(
  context: ServerContext,
  userId: string,
  target: DestinationTarget,
  credentials: WebdavCredentials,
): Promise<string> {
  await createWebdavClient(context, credentials).prepareDirectory(target.directory);
  return saveDestination(context, target, {userId, credentials});
}

export async function connectDestination(
  context: ServerContext,
  userId: string,
  request: z.infer<typeof connectDestinationSchema>,
): Promise<string> {
  await authorizeConnection(context, userId, request.workspaceId);
  if (request.kind === 'bills_inbox') {
    return saveDestination(context, {...request, username: '', directory: ''}, null);
  }
  const {password, ...target} = request;
  const credentials = {rootUrl: target.address, username: target.username, password};
  return connectDrive(context, userId, target, credentials);
}
