import {describe, expect, it, vi} from 'vitest';
import {openImapSession} from '../../src/mailboxes/imap/imapSession.ts';
import {findMailbox} from '../../src/mailboxes/queries.ts';
import {isOutgoing} from '../../src/mailboxes/sync/importMessage.ts';
import {stubExtractor} from '../support/documents.ts';
import {createOwner} from '../support/factories.ts';
import {createCapturingLogger} from '../support/logs.ts';
import {useTestServer} from '../support/testServer.ts';
import {startImapProxy} from './imapProxy.ts';
import {
  ALLOW_LOOPBACK,
  connectImap,
  connectNewMailbox,
  composeStubInvoice,
  createInvoice,
  runSchedule,
} from './mailboxFixtures.ts';
import {ACCOUNT, usePasswordPeer} from './passwordPeer.ts';

const peer = usePasswordPeer();
const {logger, lines: logLines} = createCapturingLogger();
const server = useTestServer(() => ({
  environment: ALLOW_LOOPBACK,
  dependencies: {extractor: stubExtractor, logger},
}));

/** Connects a mailbox with one recent invoice. Its first fetch is still queued. */
async function connectThroughProxy() {
  await peer.appendMessages([await composeStubInvoice(createInvoice('N-1001', 1))]);
  const proxy = await startImapProxy(peer);
  return {...(await connectNewMailbox(server, proxy)), proxy};
}

describe('connecting', () => {
  it('neither returns the password nor stores it in clear', async () => {
    const mailbox = await connectNewMailbox(server, peer);

    const visibleText = JSON.stringify([
      await mailbox.getDetail(),
      await findMailbox(server.database, mailbox.id),
    ]);

    expect(visibleText).toContain(ACCOUNT.user);
    expect(visibleText).not.toContain(ACCOUNT.password);
  });

  it.each([
    [{password: 'wrong'}, {field: 'password', code: 'authentication_failed'}],
    [{useSsl: true}, {field: 'useSsl', code: 'tls_failed'}],
    [{host: 'localhost'}, {field: 'host', code: 'address_not_allowed'}],
    [{host: 'imap example com'}, {field: 'host'}],
  ])('names the problem with %o and stores nothing', async (overrides, expectedError) => {
    const owner = await createOwner(server);

    const {body} = await connectImap(owner, peer, overrides).expect(422);

    expect(body.errors).toMatchObject([expectedError]);
    expect(
      (await owner.api.get('/mailboxes').query({workspaceId: owner.workspaceId})).body,
    ).toEqual({items: [], providers: ['imap']});
  });

  it('reuses the mailbox of an address that the workspace already has', async () => {
    const {owner, id, path} = await connectNewMailbox(server, peer);
    await owner.api.delete(path).expect(204);

    expect((await connectImap(owner, peer)).body).toMatchObject({id, state: 'connected'});
  });
});

describe('fetching', () => {
  it('takes the past week and every folder with received mail', async () => {
    const mailbox = await connectNewMailbox(server, peer);
    await peer.appendMessages([
      await composeStubInvoice(createInvoice('OLD-1', 8)),
      await composeStubInvoice(createInvoice('NEW-1', 6)),
      {...(await composeStubInvoice(createInvoice('NEW-2'))), folderPath: 'Archive'},
      {...(await composeStubInvoice(createInvoice('BIN-1'))), folderPath: 'Trash'},
    ]);

    await server.runJobs();

    expect(await mailbox.listInvoiceNumbers()).toEqual(['NEW-1', 'NEW-2']);
  });

  it('takes mail that Gmail sent from an alias for outgoing', () => {
    const envelope = {from: [{address: 'alias@example.com'}], to: [{address: 'a@example.org'}]};
    const message = {envelope, isDraft: false, isInInbox: false, hasSentLabel: true};

    expect(isOutgoing(message, ACCOUNT.user)).toBe(true);
  });

  it('sends no command that changes the mailbox', async () => {
    const {proxy} = await connectThroughProxy();

    await server.runJobs();

    expect(proxy.commands.join('')).toMatch(/EXAMINE/);
    expect(proxy.commands.join('')).not.toMatch(/ (SELECT|STORE|EXPUNGE|MOVE)\b|BODY\[/);
  });

  it('requests no message again on the next fetch', async () => {
    const mailbox = await connectThroughProxy();
    await server.runJobs();
    mailbox.proxy.commands.length = 0;

    await mailbox.runScheduledFetch();

    expect(mailbox.proxy.commands.join('')).toMatch(/EXAMINE/);
    expect(mailbox.proxy.commands.join('')).not.toMatch(/FETCH/);
  });

  it('downloads only the new message after a UIDVALIDITY change', async () => {
    const mailbox = await connectThroughProxy();
    await server.runJobs();
    await peer.appendMessages([await composeStubInvoice(createInvoice('N-1002'))]);
    await peer.changeUidValidity();
    mailbox.proxy.commands.length = 0;

    await mailbox.runScheduledFetch();

    expect(await mailbox.listInvoiceNumbers()).toEqual(['N-1001', 'N-1002']);
    expect(mailbox.proxy.commands.filter(command => command.includes('.PEEK['))).toHaveLength(1);
  });

  it('does not bring back a deleted document after a reconnect', async () => {
    const mailbox = await connectThroughProxy();
    await server.runJobs();
    const [document] = await mailbox.listDocuments();
    await mailbox.owner.api.delete(`/documents/${document.id}`).expect(204);

    await connectImap(mailbox.owner, mailbox.proxy).expect(201);
    await server.runJobs();

    expect(await mailbox.listDocuments()).toEqual([]);
  });
});

describe('failures', () => {
  it('loses nothing when the connection drops during a download', async () => {
    const mailbox = await connectThroughProxy();
    mailbox.proxy.dropConnectionOn(/PEEK/);
    await server.runJobs();
    expect(await mailbox.getDetail()).toMatchObject({errorCode: 'unavailable', documentCount: 0});

    mailbox.proxy.dropConnectionOn(null);
    await mailbox.runScheduledFetch();

    expect(await mailbox.getDetail()).toMatchObject({errorCode: null, documentCount: 1});
  });

  it.each([
    ['content', 'BODY.PEEK', [{reason: 'unreadable', fileName: 'N-1001.pdf'}]],
    ['structure', 'BODYSTRUCTURE', []],
  ])(
    'gets past a message whose %s always drops the connection',
    async (_, item, skippedInvoices) => {
      const mailbox = await connectThroughProxy();
      const session = await openImapSession(
        {...peer, useSsl: false},
        {user: ACCOUNT.user, pass: ACCOUNT.password},
        server.context,
      );
      const {highestUid} = (await session.openFolder('INBOX').finally(session.close))!;
      await peer.appendMessages([await composeStubInvoice(createInvoice('N-1002'))]);
      mailbox.proxy.dropConnectionOn(new RegExp(`UID FETCH ${highestUid}\\b.*${item}`));

      for (let attempt = 0; attempt < 5; attempt += 1) {
        await mailbox.runScheduledFetch();
      }

      expect(await mailbox.listInvoiceNumbers()).toEqual(['N-1002']);
      expect(await mailbox.getDetail()).toMatchObject({errorCode: null, skippedInvoices});
    },
  );

  it.each([
    ['content', /PEEK/],
    ['structure', /BODYSTRUCTURE/],
  ])('imports a message later whose %s the server refused', async (_, pattern) => {
    const mailbox = await connectThroughProxy();
    mailbox.proxy.refuseCommands(pattern);
    await server.runJobs();
    expect(await mailbox.listDocuments()).toEqual([]);

    mailbox.proxy.refuseCommands(null);
    await mailbox.expireRetryDelays();
    await mailbox.runScheduledFetch();

    expect(await mailbox.getDetail()).toMatchObject({documentCount: 1, skippedInvoices: []});
  });

  it('stops retrying a refused message after four retries', async () => {
    const mailbox = await connectThroughProxy();
    mailbox.proxy.refuseCommands(/BODYSTRUCTURE/);

    for (let fetchCount = 0; fetchCount < 6; fetchCount += 1) {
      await mailbox.runScheduledFetch();
      await mailbox.expireRetryDelays();
    }

    expect(mailbox.proxy.commands.filter(command => command.includes('FETCH'))).toHaveLength(5);
  });

  it('shows a full disk as an error and schedules a retry', async () => {
    const mailbox = await connectThroughProxy();
    const diskError = Object.assign(new Error('ENOSPC'), {code: 'ENOSPC', syscall: 'write'});
    vi.spyOn(server.context.mediaStorage, 'writeFile').mockRejectedValueOnce(diskError);

    await server.runJobs();

    expect(await mailbox.getDetail()).toMatchObject({
      errorCode: 'internal_error',
      isFetchPending: false,
      retryAt: expect.any(String),
    });
  });

  it('logs a failed login without the password', async () => {
    const {proxy} = await connectThroughProxy();
    proxy.dropConnectionOn(/LOGIN|AUTHENTICATE/);
    logLines.length = 0;

    await server.runJobs();

    expect(logLines.join('')).toContain('failed with unavailable');
    expect(logLines.join('')).not.toContain(ACCOUNT.password);
  });

  it('waits before it retries', async () => {
    const {proxy} = await connectThroughProxy();
    proxy.dropConnectionOn(/LIST/);
    await server.runJobs();
    proxy.commands.length = 0;

    await runSchedule(server);

    expect(proxy.commands).toEqual([]);
  });

  it('enters the error state on the third consecutive failure', async () => {
    const mailbox = await connectThroughProxy();
    mailbox.proxy.dropConnectionOn(/LIST/);
    const states = [];

    for (let attempt = 0; attempt < 3; attempt += 1) {
      await mailbox.runScheduledFetch();
      states.push((await mailbox.getDetail()).state);
    }

    expect(states).toEqual(['connected', 'connected', 'error']);
  });
});

it('keeps the documents and deletes the credentials on a disconnect', async () => {
  const mailbox = await connectThroughProxy();
  await server.runJobs();

  await mailbox.owner.api.delete(mailbox.path).expect(204);

  expect(await mailbox.getDetail()).toMatchObject({state: 'disconnected', documentCount: 1});
  expect(await findMailbox(server.database, mailbox.id)).toMatchObject({
    encryptedCredentials: null,
  });
});
