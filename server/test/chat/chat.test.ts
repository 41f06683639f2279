import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {answerThread} from '../../src/chat/supportConsole.ts';
import {findThread} from '../../src/chat/threads.ts';
import {MAX_CHAT_MESSAGE_LENGTH, MAX_FILE_SIZE_BYTES} from '../../src/domain/limits.ts';
import {startServer} from '../../src/startServer.ts';
import {createChatImage, listChatTexts, sendChatMessage} from '../support/chat.ts';
import {createTestFile, listMediaFiles} from '../support/documents.ts';
import {openEventStream} from '../support/eventStream.ts';
import {createMember, createOwner, createUser, type TestMember} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function sendReply({id: userId, workspaceId}: TestMember, text: string) {
  const thread = await findThread(server.database, {userId, workspaceId});
  const reply = {authorId: (await createUser(server)).id, idempotencyKey: randomUUID(), text};
  await answerThread(server.database, thread!.id, thread!.lastSequenceNumber, reply);
}

async function createAskingOwner() {
  const owner = await createOwner(server);
  await sendChatMessage(owner, 'Question').expect(200);
  return owner;
}

async function listUnreadChats({api}: TestMember) {
  return (await api.get('/chat/unread').expect(200)).body.items;
}

describe('POST /chat', () => {
  it('stores concurrent replays once', async () => {
    const owner = await createOwner(server);
    const options = {idempotencyKey: 'key', image: await createChatImage()};

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendChatMessage(owner, 'Hello', options).expect(200)),
    );

    expect(new Set(responses.map(({body}) => body.id)).size).toBe(1);
    expect(await listChatTexts(owner)).toEqual(['Hello']);
    expect(await listMediaFiles(server, owner.workspaceId)).toHaveLength(1);
  });

  it('numbers concurrent messages without gaps', async () => {
    const owner = await createOwner(server);

    const responses = await Promise.all([...'abcd'].map(text => sendChatMessage(owner, text)));

    expect(responses.map(({body}) => body.sequenceNumber).sort()).toEqual([1, 2, 3, 4]);
  });

  it('accepts the longest text in a three-byte script with CRLF line breaks', async () => {
    const text = `${'請'.repeat(MAX_CHAT_MESSAGE_LENGTH - 2)}\r\n求`;

    const {body} = await sendChatMessage(await createOwner(server), text).expect(200);

    expect(body.text).toBe(text.replace('\r', ''));
  });

  it.each([
    ['blank', ' \n '],
    ['too long', 'a'.repeat(MAX_CHAT_MESSAGE_LENGTH + 1)],
    ['NUL-containing', 'a\0b'],
  ])('rejects %s text', async (_, text) => {
    const {body} = await sendChatMessage(await createOwner(server), text).expect(422);

    expect(body.code).toBe('validation_failed');
  });

  it('serves an image upright and without metadata', async () => {
    const owner = await createOwner(server);
    const {body} = await sendChatMessage(owner, '', {image: await createChatImage()}).expect(200);

    const response = await owner.api.get(`/chat/messages/${body.id}/image`).expect(200);

    const {width, height, exif} = await sharp(response.body).metadata();
    expect({width, height, exif}).toEqual({width: 20, height: 40, exif: undefined});
    expect(body.imageSize).toEqual({width: 20, height: 40});
  });

  it.each([
    ['a PDF', () => createTestFile(), 'unsupported_file'],
    ['a damaged JPEG', () => Buffer.from('ffd8ffe000', 'hex'), 'unsupported_file'],
    ['an oversized file', () => Buffer.alloc(MAX_FILE_SIZE_BYTES + 1), 'file_too_large'],
  ])('rejects %s as the image', async (_, createImage, code) => {
    const owner = await createOwner(server);

    const {body} = await sendChatMessage(owner, 'Look', {image: createImage()});

    expect(body.code).toBe(code);
    expect(await listChatTexts(owner)).toEqual([]);
  });
});

describe('GET /chat', () => {
  it('pages from the newest message to the oldest', async () => {
    const owner = await createOwner(server);
    for (const text of 'abc') {
      await sendChatMessage(owner, text).expect(200);
    }
    const query = {workspaceId: owner.workspaceId, limit: 2};

    const first = await owner.api.get('/chat').query(query);
    const second = await owner.api.get('/chat').query({...query, cursor: first.body.nextCursor});

    expect(first.body.items).toMatchObject([{text: 'c'}, {text: 'b'}]);
    expect(second.body).toMatchObject({items: [{text: 'a'}], nextCursor: null});
  });

  it("hides a member's thread from the owner", async () => {
    const owner = await createOwner(server);
    await sendChatMessage(await createMember(server, owner.workspaceId), 'Private').expect(200);

    expect(await listChatTexts(owner)).toEqual([]);
  });
});

describe('replies', () => {
  it('counts the replies after the read position', async () => {
    const owner = await createAskingOwner();
    for (const text of ['First', 'Second', 'Third']) {
      await sendReply(owner, text);
    }

    await owner.api
      .post('/chat/read')
      .send({workspaceId: owner.workspaceId, sequenceNumber: 2})
      .expect(204);

    expect(await listUnreadChats(owner)).toMatchObject([
      {unreadCount: 2, latestReply: {text: 'Third'}},
    ]);
  });

  it('does not mark future replies as read', async () => {
    const owner = await createAskingOwner();
    await owner.api
      .post('/chat/read')
      .send({workspaceId: owner.workspaceId, sequenceNumber: 99})
      .expect(204);

    await sendReply(owner, 'Answer');

    expect(await listUnreadChats(owner)).toMatchObject([{unreadCount: 1}]);
  });

  it('withholds a reply from a removed member', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner.workspaceId);
    await sendChatMessage(member, 'Question').expect(200);
    await owner.api.delete(`/memberships/${member.membershipId}`).expect(204);

    await sendReply(member, 'Answer');

    expect(await listUnreadChats(member)).toEqual([]);
  });

  it("reaches only its user's stream on another instance", async ({onTestFinished}) => {
    const owner = await createAskingOwner();
    const admin = await createMember(server, owner.workspaceId, {role: 'admin'});
    const {port, context, stop} = await startServer(server.context);
    onTestFinished(stop);
    const secondServer = {url: `http://127.0.0.1:${port}`, database: context.database};
    const ownerStream = await openEventStream(secondServer, owner);
    const adminStream = await openEventStream(secondServer, admin);

    await sendReply(owner, 'Answer');

    expect(await ownerStream.readEvents()).toMatchObject([{type: 'chat.message'}]);
    expect(await adminStream.readEvents()).toEqual([]);
  });
});
