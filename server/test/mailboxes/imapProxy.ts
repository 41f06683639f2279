import {once} from 'node:events';
import {connect, createServer, type AddressInfo} from 'node:net';
import {onTestFinished} from 'vitest';
import type {ImapPeer} from '../../dev/imap/imapPeer.ts';

/** Relays connections to `peer` and records what the client sends. */
export async function startImapProxy(peer: ImapPeer) {
  const commands: string[] = [];
  let dropPattern: RegExp | null = null;
  const server = createServer({noDelay: true}, client => {
    const upstream = connect({host: peer.host, port: peer.port, noDelay: true});
    for (const socket of [client, upstream]) {
      socket
        .on('error', () => {})
        .on('close', () => [client, upstream].forEach(end => end.destroy()));
    }
    upstream.pipe(client);
    client.on('data', data => {
      commands.push(String(data));
      return dropPattern?.test(String(data)) ? client.destroy() : upstream.write(data);
    });
  });
  await once(server.listen(0, peer.host), 'listening');
  onTestFinished(() => void server.close());
  return {
    host: peer.host,
    port: (server.address() as AddressInfo).port,
    commands,
    dropConnectionOn: (pattern: RegExp | null) => void (dropPattern = pattern),
  };
}
