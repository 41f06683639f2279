import {and, arrayContains, desc, eq} from 'drizzle-orm';
import type {ServerContext} from '../../src/context.ts';
import {saveDestination} from '../../src/destinations/connectDestination.ts';
import {sendDocument} from '../../src/destinations/sending/requestSend.ts';
import {documents} from '../../src/documents/tables.ts';
import {WEBDAV_LOGIN} from '../destinations/webdavPeer.ts';
import type {SeededTeam} from './seedTeam.ts';

/** Adds a working bills inbox, and a drive whose outdated password gives one sync error. */
export async function seedDestinations(
  context: ServerContext,
  {workspaceId, users}: SeededTeam,
  webdavUrl: string,
): Promise<void> {
  const {username} = WEBDAV_LOGIN;
  const inboxId = await saveDestination(
    context,
    {workspaceId, kind: 'bills_inbox', address: 'bills@books.example', username: '', directory: ''},
    null,
  );
  const driveId = await saveDestination(
    context,
    {workspaceId, kind: 'webdav', address: webdavUrl, username, directory: 'Slipstack'},
    {userId: users.owner.id, credentials: {rootUrl: webdavUrl, username, password: 'outdated'}},
  );
  const travelDocuments = await context.database
    .select({id: documents.id})
    .from(documents)
    .where(
      and(
        eq(documents.workspaceId, workspaceId),
        eq(documents.status, 'ready'),
        arrayContains(documents.tags, ['travel']),
      ),
    )
    .orderBy(desc(documents.createdAt))
    .limit(3);
  for (const [index, {id}] of travelDocuments.entries()) {
    await sendDocument(context, users.owner.id, id, {
      destinationId: index === 0 ? driveId : inboxId,
    });
  }
}
