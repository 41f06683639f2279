import {once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {describe, expect, it} from 'vitest';
import {createSerialQueue} from '../../src/db/serialQueue.ts';
import {runDocumentWrite} from '../../src/documents/documentWriter.ts';
import {createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

describe("a workspace's write lock", () => {
  it('excludes the writes of another process', async () => {
    const {workspaceId} = await createOwner(server);
    const otherContext = {...server.context, documentWriteQueue: createSerialQueue()};
    const steps = [];
    async function recordSteps() {
      steps.push('start');
      await delay(50);
      steps.push('end');
    }

    await Promise.all(
      [server.context, otherContext].map(context =>
        runDocumentWrite(context, workspaceId, recordSteps),
      ),
    );

    expect(steps).toEqual(['start', 'end', 'start', 'end']);
  });

  it('leaves connections for other requests while writes wait for it', async () => {
    const owner = await createOwner(server);
    const releaseController = new AbortController();
    const release = once(releaseController.signal, 'abort');
    const writes = Array.from({length: server.context.config.databasePoolSize}, () =>
      runDocumentWrite(server.context, owner.workspaceId, () => release),
    );

    const response = await owner.api.get('/me');
    releaseController.abort();
    await Promise.all(writes);

    expect(response.status).toBe(200);
  });

  it('passes to the next write after one has failed', async () => {
    const {workspaceId} = await createOwner(server);

    const results = await Promise.allSettled([
      runDocumentWrite(server.context, workspaceId, () => Promise.reject(new Error('Failure'))),
      runDocumentWrite(server.context, workspaceId, async () => {}),
    ]);

    expect(results).toMatchObject([{status: 'rejected'}, {status: 'fulfilled'}]);
  });
});
