import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {memberships} from '../../src/memberships/tables.ts';
import {
  createEmailAddress,
  createMember,
  createOwner,
  createUser,
  type TestMember,
} from '../support/factories.ts';
import {createMailbox} from '../support/mailboxes.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

function sendInvitation(inviter: TestMember, values: object) {
  const defaults = {email: createEmailAddress(), role: 'member', visibility: 'own'};
  return inviter.api
    .post('/invitations')
    .send({workspaceId: inviter.workspaceId, ...defaults, ...values});
}

async function createInvitation(workspaceName?: string) {
  const owner = await createOwner(server, {name: workspaceName});
  const email = createEmailAddress();
  const {body} = await sendInvitation(owner, {email: email.toUpperCase()}).expect(201);
  return {owner, id: body.id, invitation: body, invitee: await createUser(server, email)};
}

async function expireInvitation(id: string) {
  await server.database
    .update(memberships)
    .set({invitationExpiresAt: new Date()})
    .where(eq(memberships.id, id));
}

async function readMail(address: string) {
  await server.runJobs();
  return server.sentMail.filter(mail => mail.to === address);
}

describe('inviting', () => {
  it('mails a link to the invitation', async () => {
    const {id, invitee} = await createInvitation();

    const [mail] = await readMail(invitee.email);

    expect(mail.text).toContain(`http://slipstack.test/web/invitations/${id}`);
    expect(mail.html).toContain(`href="http://slipstack.test/web/invitations/${id}"`);
  });

  it('escapes the workspace name in the mail', async () => {
    const {invitee} = await createInvitation('<b>Bold</b> & Co');

    const [mail] = await readMail(invitee.email);

    expect(mail.html).toContain('&lt;b&gt;Bold&lt;/b&gt; &amp; Co');
    expect(mail.html).not.toContain('<b>');
  });

  it('sets the expiry 14 days ahead', async () => {
    const {invitation} = await createInvitation();

    expect((Date.parse(invitation.invitationExpiresAt) - Date.now()) / 86_400_000).toBeCloseTo(14);
  });

  it('does not reveal that the address has an account', async () => {
    const {email} = await createUser(server);

    const {body} = await sendInvitation(await createOwner(server), {email});

    expect(body).toMatchObject({userId: null, displayName: null, invitedEmail: email});
  });

  it('normalises the chosen tags', async () => {
    const values = {visibility: 'tags', visibleTags: [' Travel ', 'travel', 'Office', '']};

    const {body} = await sendInvitation(await createOwner(server), values);

    expect(body.visibleTags).toEqual(['office', 'travel']);
  });

  it('gives an admin all documents whatever scope was requested', async () => {
    const {body} = await sendInvitation(await createOwner(server), {role: 'admin'});

    expect(body.visibility).toBe('all');
  });

  it('rejects a mailbox of another workspace', async () => {
    const mailbox = await createMailbox(server, (await createOwner(server)).workspaceId);
    const values = {visibility: 'mailboxes', visibleMailboxIds: [mailbox.id]};

    const {body} = await sendInvitation(await createOwner(server), values);

    expect(body.errors).toMatchObject([{field: 'visibleMailboxIds', code: 'unknown_mailbox'}]);
  });

  it('rejects the address of an active member', async () => {
    const owner = await createOwner(server);

    expect((await sendInvitation(owner, {email: owner.email})).body.code).toBe('already_member');
  });

  it('creates one invitation from concurrent requests', async () => {
    const owner = await createOwner(server);
    const email = createEmailAddress();

    const responses = await Promise.all([1, 2].map(() => sendInvitation(owner, {email})));

    expect(responses.map(({body}) => body.code ?? body.status).sort()).toEqual([
      'already_invited',
      'invited',
    ]);
  });
});

describe('answering an invitation', () => {
  it('lists it apart from the workspaces until it is accepted', async () => {
    const {id, owner, invitee} = await createInvitation();

    expect((await invitee.api.get('/workspaces')).body).toMatchObject({
      items: [],
      invitations: [{id, workspaceName: 'Test Workspace', invitedByName: owner.displayName}],
    });
  });

  it('grants access on acceptance', async () => {
    const {id, owner, invitee} = await createInvitation();

    await invitee.api.post(`/invitations/${id}/accept`).expect(200);

    expect((await invitee.api.get('/workspaces')).body).toMatchObject({
      items: [{id: owner.workspaceId, role: 'member', permissions: {manageTeam: false}}],
      invitations: [],
    });
  });

  it('returns the same membership for a repeated acceptance', async () => {
    const {id, invitee} = await createInvitation();
    const {body} = await invitee.api.post(`/invitations/${id}/accept`).expect(200);

    expect((await invitee.api.post(`/invitations/${id}/accept`)).body).toEqual(body);
  });

  it('cannot be accepted after it was declined', async () => {
    const {id, invitee} = await createInvitation();

    await invitee.api.post(`/invitations/${id}/decline`).expect(204);

    expect((await invitee.api.post(`/invitations/${id}/accept`)).status).toBe(404);
  });

  it('cannot be accepted after it was revoked', async () => {
    const {id, owner, invitee} = await createInvitation();

    await owner.api.delete(`/memberships/${id}`).expect(204);

    expect((await invitee.api.post(`/invitations/${id}/accept`)).status).toBe(404);
  });

  it('cannot be accepted after it has expired', async () => {
    const {id, invitee} = await createInvitation();

    await expireInvitation(id);

    expect((await invitee.api.post(`/invitations/${id}/accept`)).body.code).toBe(
      'invitation_expired',
    );
  });

  it('is listed as expired for its recipient', async () => {
    const {id, invitee} = await createInvitation();

    await expireInvitation(id);

    expect((await invitee.api.get('/workspaces')).body.invitations).toMatchObject([
      {id, isExpired: true},
    ]);
  });

  it('cannot be accepted after its inviter has lost the right to invite', async () => {
    const owner = await createOwner(server);
    const admin = await createMember(server, owner.workspaceId, {role: 'admin'});
    const invitee = await createUser(server);
    const {body} = await sendInvitation(admin, {email: invitee.email, role: 'admin'}).expect(201);

    await owner.api.delete(`/memberships/${admin.membershipId}`).expect(204);

    expect((await invitee.api.post(`/invitations/${body.id}/accept`)).status).toBe(404);
  });
});

describe('inviting again', () => {
  it('renews an expired invitation and mails it again on resend', async () => {
    const {id, owner, invitee} = await createInvitation();
    await expireInvitation(id);

    await owner.api.post(`/invitations/${id}/resend`).expect(200);

    expect(await readMail(invitee.email)).toHaveLength(2);
    expect((await invitee.api.post(`/invitations/${id}/accept`)).status).toBe(200);
  });

  it('limits how often one invitation is resent', async () => {
    const {id, owner} = await createInvitation();
    await Promise.all([1, 2, 3, 4, 5].map(() => owner.api.post(`/invitations/${id}/resend`)));

    expect((await owner.api.post(`/invitations/${id}/resend`)).status).toBe(429);
  });

  it('gives a removed member only the new scope', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner.workspaceId, {
      role: 'admin',
      status: 'removed',
    });

    const {body} = await sendInvitation(owner, {email: member.email}).expect(201);

    expect((await member.api.post(`/invitations/${body.id}/accept`)).body).toMatchObject({
      status: 'active',
      role: 'member',
      visibility: 'own',
    });
  });

  it('answers membership_revoked until a removed member accepts', async () => {
    const owner = await createOwner(server);
    const {workspaceId} = owner;
    const member = await createMember(server, workspaceId, {status: 'removed'});

    await sendInvitation(owner, {email: member.email, role: 'admin'}).expect(201);

    expect((await member.api.get('/memberships').query({workspaceId})).body).toMatchObject({
      code: 'membership_revoked',
      workspaceId,
    });
  });
});
