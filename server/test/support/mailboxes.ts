import {getOnlyRow} from '../../src/db/database.ts';
import {mailboxes} from '../../src/mailboxes/tables.ts';
import {createEmailAddress} from './factories.ts';
import type {TestServer} from './testServer.ts';

/** Creates a disconnected mailbox, which documents and scopes can refer to. */
export async function createMailbox(server: Pick<TestServer, 'database'>, workspaceId: string) {
  return getOnlyRow(
    await server.database
      .insert(mailboxes)
      .values({workspaceId, provider: 'imap', address: createEmailAddress(), state: 'disconnected'})
      .returning(),
  );
}
