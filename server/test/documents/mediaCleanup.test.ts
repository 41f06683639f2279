import {describe, expect, it} from 'vitest';
import {cleanUpMediaJob, getMediaKey} from '../../src/documents/documentMedia.ts';
import {createDocument, getDocument, listMediaFiles} from '../support/documents.ts';
import {createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

const runCleanup = payload => cleanUpMediaJob.handler({context: server.context, payload});

describe('cleanUpMediaJob', () => {
  it('deletes the files of an upload that was never committed', async () => {
    const {workspaceId} = await createOwner(server);
    const document = {workspaceId, id: crypto.randomUUID()};
    const key = getMediaKey(document, 'originals/1');
    await server.context.mediaStorage.writeFile(key, Buffer.from('partial'));

    await runCleanup({document});

    expect(await listMediaFiles(server, workspaceId)).toEqual([]);
  });

  it('deletes replaced page images and keeps the current files', async () => {
    const owner = await createOwner(server);
    const document = await getDocument(owner, await createDocument(server, owner));
    const currentFiles = await listMediaFiles(server, owner.workspaceId);
    const replacedKey = getMediaKey(document, 'pages/replaced/1.jpg');
    await server.context.mediaStorage.writeFile(replacedKey, Buffer.from('page'));

    await runCleanup({document});
    for (const id of ['replaced', document.thumbnailKey.split('/')[1]]) {
      await runCleanup({document, subdirectory: {kind: 'pages', id}});
    }

    expect(await listMediaFiles(server, owner.workspaceId)).toEqual(currentFiles);
  });
});
