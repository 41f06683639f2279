import {once} from 'node:events';
import {createServer, type AddressInfo, type Socket} from 'node:net';
import createHoodiecrowServer from 'hoodiecrow-imap';
import {describe, expect, it, onTestFinished} from 'vitest';
import {composeMessage} from '../../dev/imap/sampleMail.ts';
import {selectFolderPaths} from '../../src/mailboxes/imap/folderSelection.ts';
import {openImapSession} from '../../src/mailboxes/imap/imapSession.ts';
import {selectParts} from '../../src/mailboxes/messages/partSelection.ts';
import {createAddressGuard} from '../../src/outbound/addressGuard.ts';
import {createSelfSignedPem, trustCertificate} from '../support/tls.ts';
import {ACCOUNT, usePasswordPeer} from './passwordPeer.ts';

const addressGuard = createAddressGuard({allowedHosts: ['127.0.0.1']});
const login = {user: ACCOUNT.user, pass: ACCOUNT.password};
const since = new Date(0);
const peer = usePasswordPeer();

function openSession(server = {}, options = {}, credentials = login) {
  const {host, port} = peer;
  return openImapSession({host, port, useSsl: false, ...server}, credentials, {
    addressGuard,
    ...options,
  });
}

async function listenOnFreePort(server: ReturnType<typeof createServer>) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}

function startScriptedServer(handleSocket: (socket: Socket) => void) {
  return listenOnFreePort(createServer(socket => handleSocket(socket.on('error', () => {}))));
}

async function appendAndOpen(mail: Parameters<typeof composeMessage>[0]) {
  await peer.appendMessages([await composeMessage(mail)]);
  const session = await openSession();
  onTestFinished(() => session.close());
  const {highestUid} = (await session.openFolder('INBOX'))!;
  const [summary] = await session.fetchSummaries([highestUid]);
  return {session, uid: highestUid, parts: selectParts(summary.structure)};
}

describe('connection errors', () => {
  it('names a wrong password', async () => {
    await expect(openSession({}, {}, {...login, pass: 'wrong'})).rejects.toMatchObject({
      code: 'authentication_failed',
    });
  });

  it('names a closed port', async () => {
    const server = createServer();
    const port = await listenOnFreePort(server);
    await once(server.close(), 'close');

    await expect(openSession({port})).rejects.toMatchObject({code: 'connection_refused'});
  });

  it('names a server that never greets', async () => {
    const port = await startScriptedServer(() => {});

    await expect(openSession({port}, {connectTimeoutMs: 100})).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it('names SSL on a cleartext port', async () => {
    await expect(openSession({useSsl: true})).rejects.toMatchObject({code: 'tls_failed'});
  });

  it('names an untrusted certificate', async () => {
    const port = await listenOnFreePort(createHoodiecrowServer({secureConnection: true}).server);

    await expect(openSession({port, useSsl: true})).rejects.toMatchObject({
      code: 'certificate_invalid',
    });
  });

  it('does not log in without TLS to a host that is not listed', async () => {
    const publicHostGuard = {...addressGuard, isAllowedHost: () => false};

    await expect(openSession({}, {addressGuard: publicHostGuard})).rejects.toMatchObject({
      code: 'tls_required',
    });
  });

  it.each([
    ['LIMIT', 'rate_limited'],
    ['UNAVAILABLE', 'unavailable'],
  ])('does not take a login refused with [%s] for a wrong password', async (responseCode, code) => {
    const port = await startScriptedServer(socket => {
      socket.write('* OK [CAPABILITY IMAP4rev1] Ready\r\n');
      socket.on('data', line => {
        const [tag, command] = String(line).split(' ');
        socket.write(
          command === 'LOGIN' ? `${tag} NO [${responseCode}] Later\r\n` : `${tag} OK Done\r\n`,
        );
      });
    });

    await expect(openSession({port})).rejects.toMatchObject({code});
  });
});

describe.each([
  ['implicit TLS', true],
  ['STARTTLS', false],
])('with %s', async (_, useSsl) => {
  const pem = await createSelfSignedPem('imap.test');
  const publicHostGuard = {isAllowedHost: () => false, resolveAddress: async () => '127.0.0.1'};

  async function openSecureSession(host: string) {
    const {server} = createHoodiecrowServer({
      plugins: ['STARTTLS'],
      secureConnection: useSsl,
      credentials: {key: pem, cert: pem},
      users: {[ACCOUNT.user]: {password: ACCOUNT.password}},
    });
    const port = await listenOnFreePort(server);
    trustCertificate(pem);
    return openSession({host, port, useSsl}, {addressGuard: publicHostGuard});
  }

  it('logs in when the certificate is trusted', async () => {
    const session = await openSecureSession('imap.test');

    expect(await session.openFolder('INBOX').finally(session.close)).not.toBeNull();
  });

  it('refuses a trusted certificate for another name', async () => {
    await expect(openSecureSession('other.test')).rejects.toMatchObject({
      code: 'certificate_invalid',
    });
  });
});

describe('reading', () => {
  it('leaves out Sent and Trash', async () => {
    const {session} = await appendAndOpen({text: 'Hello'});

    expect(await session.listFolderPaths()).toEqual(['INBOX', 'Archive']);
  });

  it.each([
    ['Gmail', true, 'Alle Nachrichten'],
    ['another server', false, 'INBOX'],
  ])('reads each message of %s from one folder', (_, isGmail, expectedPath) => {
    const folders = [
      {path: 'INBOX', delimiter: '/', flags: new Set<string>()},
      {path: 'Alle Nachrichten', delimiter: '/', flags: new Set(['\\All'])},
    ];

    expect(selectFolderPaths(folders, isGmail)).toEqual([expectedPath]);
  });

  it('finds nothing after the highest UID', async () => {
    const {session, uid} = await appendAndOpen({text: 'Hello'});

    expect(await session.searchUids({afterUid: uid, since})).toEqual([]);
  });

  it('downloads the attachment of a forwarded message', async () => {
    const content = Buffer.from('%PDF-1.7 \xff\x00', 'binary');
    const original = await composeMessage({
      text: 'Hi',
      attachments: [{filename: 'Büro.pdf', content}],
    });
    const attachments = [{contentType: 'message/rfc822', content: original.content}];
    const {session, uid, parts} = await appendAndOpen({text: 'See below', attachments});

    expect(parts.files).toMatchObject([{fileName: 'Büro.pdf'}]);
    expect(await session.downloadPart(uid, parts.files[0].partId, 1000)).toEqual(content);
  });

  it('decodes the body of a forwarded single-part message', async () => {
    const original = await composeMessage({html: '<p>Total £12.00</p>'});
    const attachments = [{contentType: 'message/rfc822', content: original.content}];
    const {session, uid, parts} = await appendAndOpen({text: 'See below', attachments});

    const content = await session.downloadPart(uid, parts.bodies[0].partId, 1000);

    expect(String(content)).toContain('Total £12.00');
  });

  it('rejects instead of returning an empty result once the connection is closed', async () => {
    const {session, uid} = await appendAndOpen({text: 'Hello'});
    session.close();

    await expect(session.fetchSummaries([uid])).rejects.toMatchObject({code: 'unavailable'});
  });
});
