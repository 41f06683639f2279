import {describe, expect, it} from 'vitest';
import {createEmailAddress, createMember, createOwner, createUser} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';
import {createWebClient} from '../support/webClient.ts';

const server = useTestServer();

async function createSignedInClient(email = createEmailAddress()) {
  const client = createWebClient(server);
  await client.signIn(email);
  return client;
}

async function createInvitee() {
  const {workspaceId} = await createOwner(server, {name: 'Inviting Workspace'});
  const invitee = await createMember(server, workspaceId, {status: 'invited'});
  return {invitee, path: `/web/invitations/${invitee.membershipId}`};
}

describe('web sign-in', () => {
  it('sends a signed-out visitor to the sign-in page', async () => {
    expect((await createWebClient(server).agent.get('/')).text).toContain('Email me a code');
  });

  it('returns to the requested page', async () => {
    const {invitee, path} = await createInvitee();

    const response = await createWebClient(server).signIn(invitee.email, path);

    expect(response.text).toContain('Join Inviting Workspace');
  });

  it('ignores a return address on another site', async () => {
    const {agent} = await createSignedInClient();

    const response = await agent.get('/web/sign-in').query({next: '//example.com'}).redirects(0);

    expect(response.headers.location).toBe('/web/workspaces');
  });

  it('explains an unusable code beside its field', async () => {
    const fields = {email: createEmailAddress(), code: '123456'};

    const response = await createWebClient(server).submitForm('/web/sign-in/code', fields);

    expect(response.text).toMatch(/id="code-error"[^>]*>\s*That code has expired/);
  });

  it('ends the session on sign-out', async () => {
    const client = await createSignedInClient();

    await client.submitForm('/web/sign-out');

    expect((await client.agent.get('/web/workspaces')).text).toContain('Email me a code');
  });

  it('does not accept the session cookie on the API', async () => {
    const {token} = await createUser(server);

    const response = await server.api.get('/me').set('Cookie', `slipstack_session=${token}`);

    expect(response.status).toBe(401);
  });
});

describe('the workspaces page', () => {
  it('creates a workspace that the app lists', async () => {
    const user = await createUser(server);
    const client = await createSignedInClient(user.email);

    await client.submitForm('/web/workspaces', {name: 'Büro', baseCurrency: 'EUR'});

    expect((await user.api.get('/workspaces')).body.items).toMatchObject([{name: 'Büro'}]);
  });

  it('keeps the typed name, escaped, when the currency is missing', async () => {
    const client = await createSignedInClient();

    const response = await client.submitForm('/web/workspaces', {name: '"><b>', baseCurrency: ''});

    expect(response.status).toBe(422);
    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it("rejects a form with another session's CSRF token", async () => {
    const client = await createSignedInClient();
    const csrfToken = await (await createSignedInClient()).getCsrfToken();

    const response = await client.submitForm('/web/workspaces', {
      name: 'A',
      baseCurrency: 'EUR',
      csrfToken,
    });

    expect(response.status).toBe(403);
  });
});

describe('the invitation page', () => {
  it('does not accept the invitation when it is only opened', async () => {
    const {invitee, path} = await createInvitee();

    await (await createSignedInClient(invitee.email)).agent.get(path).expect(200);

    expect((await invitee.api.get('/workspaces')).body.items).toEqual([]);
  });

  it.each([
    ['accept', 'You’ve joined Inviting Workspace'],
    ['decline', 'Invitation declined'],
  ])('lets the invitee %s', async (answer, expectedText) => {
    const {invitee, path} = await createInvitee();
    const client = await createSignedInClient(invitee.email);

    expect((await client.submitForm(`${path}/${answer}`)).text).toContain(expectedText);
    expect((await invitee.api.get('/workspaces')).body.invitations).toEqual([]);
  });

  it('reveals nothing to another address', async () => {
    const {path} = await createInvitee();

    const response = await (await createSignedInClient()).agent.get(path);

    expect(response.status).toBe(404);
    expect(response.text).not.toContain('Inviting Workspace');
  });
});

describe('web assets', () => {
  it.each(['styles.css', 'logo.svg', 'fonts/Inter-Regular.ttf'])(
    'serves %s as cacheable',
    async name => {
      const response = await server.api.head(`/web/assets/${name}`);

      expect(response.headers['cache-control']).toMatch(/^public/);
    },
  );
});
