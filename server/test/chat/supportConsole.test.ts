import {randomUUID} from 'node:crypto';
import {beforeAll, expect, it} from 'vitest';
import {findThread} from '../../src/chat/threads.ts';
import {createChatImage, listChatTexts, sendChatMessage} from '../support/chat.ts';
import {createOwner, createUser} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';
import {createWebClient} from '../support/webClient.ts';

const STAFF_EMAIL = 'staff@example.com';

const server = useTestServer({
  environment: {SUPPORT_EMAILS: 'other@example.com, Staff@Example.com'},
});
let staff: ReturnType<typeof createWebClient>;

beforeAll(async () => {
  staff = createWebClient(server);
  await staff.signIn(STAFF_EMAIL);
});

async function createThread(text = 'Question') {
  const owner = await createOwner(server);
  const {body} = await sendChatMessage(owner, text, {image: await createChatImage()}).expect(200);
  const thread = await findThread(server.database, body);
  return {
    owner,
    path: `/web/support/threads/${thread!.id}`,
    imagePath: `/web/support/images/${body.id}`,
  };
}

function createReplyFields(text = 'Answer') {
  return {text, idempotencyKey: randomUUID(), seenSequenceNumber: '1'};
}

async function readQueue(state = 'waiting') {
  return (await staff.agent.get('/web/support').query({state}).expect(200)).text;
}

it('lists the longest wait first', async () => {
  const [first, second] = [await createThread(), await createThread()];
  await sendChatMessage(first.owner, 'Any news?').expect(200);

  expect(await readQueue()).toMatch(new RegExp(`${first.path}[^]*${second.path}`));
});

it.each(['reply', 'dismiss'])('moves a thread to Answered on %s', async action => {
  const {path} = await createThread();

  await staff.submitForm(`${path}/${action}`, createReplyFields());

  expect(await readQueue()).not.toContain(path);
  expect(await readQueue('answered')).toContain(path);
});

it('keeps a thread waiting when its user wrote after the page was loaded', async () => {
  const {owner, path} = await createThread();
  await sendChatMessage(owner, 'One more thing').expect(200);

  await staff.submitForm(`${path}/reply`, createReplyFields());

  expect(await readQueue()).toContain(path);
});

it('sends a twice-submitted reply once', async () => {
  const {owner, path} = await createThread();
  const fields = createReplyFields();

  await staff.submitForm(`${path}/reply`, fields);
  await staff.submitForm(`${path}/reply`, fields);

  expect(await listChatTexts(owner)).toEqual(['Answer', 'Question']);
});

it('sends a different reply from an already submitted form', async () => {
  const {owner, path} = await createThread();
  const fields = createReplyFields();

  await staff.submitForm(`${path}/reply`, fields);
  await staff.submitForm(`${path}/reply`, {...fields, text: 'Correction'});

  expect(await listChatTexts(owner)).toEqual(['Correction', 'Answer', 'Question']);
});

it('keeps the text of a reply that is too long', async () => {
  const text = 'a'.repeat(4001);

  const response = await staff.submitForm(
    `${(await createThread()).path}/reply`,
    createReplyFields(text),
  );

  expect(response.status).toBe(422);
  expect(response.text).toContain(text);
});

it('escapes message text', async () => {
  const {path} = await createThread('<img src=x>');

  for (const page of [await readQueue(), (await staff.agent.get(path)).text]) {
    expect(page).toContain('&lt;img src=x&gt;');
    expect(page).not.toContain('<img src=x>');
  }
});

it('rejects a reply without the CSRF token', async () => {
  const {owner, path} = await createThread();

  await staff.agent.post(`${path}/reply`).type('form').send(createReplyFields()).expect(403);

  expect(await listChatTexts(owner)).toEqual(['Question']);
});

it('serves chat images to staff', async () => {
  const response = await staff.agent.get((await createThread()).imagePath);

  expect(response.type).toBe('image/jpeg');
});

it('refuses every console route to other users', async () => {
  const {owner, path, imagePath} = await createThread();
  const client = createWebClient(server);
  await client.signIn(owner.email);

  const responses = [
    await client.agent.get('/web/support'),
    await client.agent.get(path),
    await client.agent.get(imagePath),
    await client.submitForm(`${path}/reply`, createReplyFields()),
    await client.submitForm(`${path}/dismiss`, createReplyFields()),
  ];

  expect(responses.map(response => response.status)).toEqual([403, 403, 403, 403, 403]);
});

it('gives staff no access to documents', async () => {
  const {workspaceId} = (await createThread()).owner;
  const {api} = await createUser(server, STAFF_EMAIL);

  expect((await api.get('/documents').query({workspaceId})).status).toBe(404);
});
