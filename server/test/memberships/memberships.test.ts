import {describe, expect, it} from 'vitest';
import {listWorkspaceAccesses} from '../../src/memberships/access.ts';
import {createMember, createOwner, type TestMember} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function createTeam(memberValues = {}) {
  const owner = await createOwner(server);
  const {workspaceId} = owner;
  return {owner, workspaceId, member: await createMember(server, workspaceId, memberValues)};
}

function updateMember(actor: TestMember, target: TestMember, changes: object) {
  return actor.api.patch(`/memberships/${target.membershipId}`).send(changes);
}

function removeMember(actor: TestMember, target: TestMember) {
  return actor.api.delete(`/memberships/${target.membershipId}`);
}

function transferOwnership(actor: TestMember, target: TestMember) {
  return actor.api.post(`/memberships/${target.membershipId}/transfer-ownership`);
}

async function getOwnWorkspace(member: TestMember) {
  return (await member.api.get('/workspaces')).body.items[0];
}

describe('the members list', () => {
  it('has members and invitations, ordered by role, without removed members', async () => {
    const {owner, workspaceId} = await createTeam();
    await createMember(server, workspaceId, {role: 'admin', status: 'invited'});
    await createMember(server, workspaceId, {status: 'removed'});

    const {body} = await owner.api.get('/memberships').query({workspaceId});

    expect(body.items).toMatchObject([
      {role: 'owner', status: 'active', invitedEmail: null},
      {role: 'admin', status: 'invited', isExpired: false},
      {role: 'member', status: 'active'},
    ]);
  });

  it('tells an admin that they cannot manage an owner', async () => {
    const {member: admin, workspaceId} = await createTeam({role: 'admin'});

    const {body} = await admin.api.get('/memberships').query({workspaceId});

    expect(body.items).toMatchObject([{canManage: false}, {canManage: true}]);
  });
});

describe('changing access', () => {
  it('increases accessVersion when the scope changes', async () => {
    const {owner, member} = await createTeam({visibility: 'tags', visibleTags: ['a', 'b']});

    await updateMember(owner, member, {visibleTags: ['a']}).expect(200);

    expect(await getOwnWorkspace(member)).toMatchObject({visibleTags: ['a'], accessVersion: 2});
  });

  it('keeps accessVersion when nothing changes', async () => {
    const {owner, member} = await createTeam({visibility: 'tags', visibleTags: ['a', 'b']});

    await updateMember(owner, member, {role: 'member', visibleTags: ['B', 'a']}).expect(200);

    expect((await getOwnWorkspace(member)).accessVersion).toBe(1);
  });

  it('limits a demoted admin to their own uploads by default', async () => {
    const {owner, member: admin} = await createTeam({role: 'admin'});

    expect((await updateMember(owner, admin, {role: 'member'})).body.visibility).toBe('own');
  });

  it('does not let a member widen their own scope', async () => {
    const {member} = await createTeam();

    expect((await updateMember(member, member, {visibility: 'all'})).body.code).toBe('forbidden');
  });

  it("drops the workspace from a removed member's list", async () => {
    const {owner, member} = await createTeam();

    await removeMember(owner, member).expect(204);

    expect(await getOwnWorkspace(member)).toBeUndefined();
  });

  it('records who changed whose access, newest first', async () => {
    const {owner, member, workspaceId} = await createTeam();
    await updateMember(owner, member, {visibility: 'all'});
    await removeMember(member, member);

    const {body} = await owner.api.get('/memberships/history').query({workspaceId});

    expect(body.items).toMatchObject([
      {action: 'left', actorName: member.displayName, memberEmail: member.email},
      {
        action: 'access_changed',
        actorName: owner.displayName,
        previousGrant: {visibility: 'own'},
        grant: {visibility: 'all'},
      },
    ]);
  });

  it('pages the history', async () => {
    const {owner, member, workspaceId} = await createTeam({visibility: 'tags'});
    for (let index = 0; index < 51; index++) {
      await updateMember(owner, member, {visibleTags: [`tag ${index}`]});
    }
    const {body: firstPage} = await owner.api.get('/memberships/history').query({workspaceId});

    const {body} = await owner.api
      .get('/memberships/history')
      .query({workspaceId, cursor: firstPage.nextCursor});

    expect(body).toMatchObject({items: [{grant: {visibleTags: ['tag 0']}}], nextCursor: null});
  });
});

describe('ownership', () => {
  it('does not let the last owner leave while another owner is only invited', async () => {
    const {owner} = await createTeam({role: 'owner', status: 'invited'});

    expect((await removeMember(owner, owner)).body.code).toBe('last_owner');
  });

  it('does not demote the last owner', async () => {
    const {owner} = await createTeam();

    expect((await updateMember(owner, owner, {role: 'admin'})).body.code).toBe('last_owner');
    expect((await getOwnWorkspace(owner)).role).toBe('owner');
  });

  it('makes the successor an owner and the caller an admin', async () => {
    const {owner, member} = await createTeam();

    await transferOwnership(owner, member).expect(200);

    expect(await getOwnWorkspace(member)).toMatchObject({role: 'owner', visibility: 'all'});
    expect((await getOwnWorkspace(owner)).role).toBe('admin');
  });

  it('is not transferred to an invitee', async () => {
    const {owner, member} = await createTeam({status: 'invited'});

    expect((await transferOwnership(owner, member)).status).toBe(409);
  });

  const operations = Object.entries({
    leave: (actor: TestMember) => removeMember(actor, actor),
    remove: removeMember,
    demote: (actor: TestMember, other: TestMember) => updateMember(actor, other, {role: 'admin'}),
    resign: (actor: TestMember) => updateMember(actor, actor, {role: 'member'}),
    transfer: transferOwnership,
  });
  const operationPairs = operations.flatMap((first, index) =>
    operations.slice(index).map(second => [first[0], second[0], first[1], second[1]] as const),
  );

  it.each(operationPairs)(
    'remains when two owners %s and %s concurrently',
    async (_, __, first, second) => {
      const {owner, member: otherOwner, workspaceId} = await createTeam({role: 'owner'});

      const responses = await Promise.all([first(owner, otherOwner), second(otherOwner, owner)]);

      const accesses = await listWorkspaceAccesses(server.database, workspaceId);
      expect(accesses.filter(({role}) => role === 'owner')).toHaveLength(1);
      expect(Math.max(...responses.map(({status}) => status))).toBeLessThan(500);
    },
  );
});
