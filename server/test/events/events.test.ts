import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {runInTransaction} from '../../src/db/database.ts';
import {publishEvent} from '../../src/events/publishEvent.ts';
import {startServer} from '../../src/startServer.ts';
import {openEventStream} from '../support/eventStream.ts';
import {createMember, createOwner, createUser} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

/** Another instance on the same database, which shares no memory with `server`. */
async function startSecondServer() {
  const {port, context, stop} = await startServer(server.context);
  return {url: `http://127.0.0.1:${port}`, database: context.database, stop};
}

describe('GET /events', () => {
  it('delivers a change that another instance made', async ({onTestFinished}) => {
    const owner = await createOwner(server);
    const {workspaceId} = owner;
    const member = await createMember(server, workspaceId);
    const secondServer = await startSecondServer();
    onTestFinished(secondServer.stop);
    const stream = await openEventStream(secondServer, member);

    await owner.api.delete(`/memberships/${member.membershipId}`).expect(204);

    expect(await stream.readEvents()).toEqual([{type: 'access.changed', workspaceId}]);
  });

  it('stops sending team events as soon as an admin is demoted', async () => {
    const owner = await createOwner(server);
    const {workspaceId} = owner;
    const admin = await createMember(server, workspaceId, {role: 'admin'});
    const member = await createMember(server, workspaceId);
    const stream = await openEventStream(server, admin);

    await owner.api.patch(`/memberships/${member.membershipId}`).send({visibility: 'all'});
    await owner.api.patch(`/memberships/${admin.membershipId}`).send({role: 'member'});
    await owner.api.delete(`/memberships/${member.membershipId}`);

    expect(await stream.readEvents()).toEqual([
      {type: 'members.changed', workspaceId},
      {type: 'access.changed', workspaceId},
    ]);
  });

  it('discards the events of a transaction that rolls back', async () => {
    const user = await createUser(server);
    const stream = await openEventStream(server, user);

    const result = runInTransaction(server.database, async transaction => {
      await publishEvent(transaction, [user.id], {type: 'access.changed'});
      throw new Error('Rollback');
    });

    await expect(result).rejects.toThrow('Rollback');
    expect(await stream.readEvents()).toEqual([]);
  });

  it('delivers an event whose recipients exceed one notification', async () => {
    const user = await createUser(server);
    const stream = await openEventStream(server, user);
    const userIds = [...Array.from({length: 500}, () => randomUUID()), user.id];

    await publishEvent(server.database, userIds, {type: 'access.changed'});

    expect(await stream.readEvents()).toEqual([{type: 'access.changed'}]);
  });

  it('ends only the stream of the session that signs out', async () => {
    const phone = await createUser(server);
    const phoneStream = await openEventStream(server, phone);
    const tabletStream = await openEventStream(server, await createUser(server, phone.email));

    await phone.api.post('/auth/sign-out');

    await phoneStream.closed;
    expect(await tabletStream.readEvents()).toEqual([]);
  });

  it('ends open streams on shutdown', async () => {
    const secondServer = await startSecondServer();
    const stream = await openEventStream(secondServer, await createUser(server));

    await secondServer.stop();

    await expect(stream.closed).resolves.toBeUndefined();
  });
});
