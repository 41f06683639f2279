import {once} from 'node:events';
import {connect, createServer, type AddressInfo} from 'node:net';
import {onTestFinished} from 'vitest';
import type {ImapPeer} from '../../dev/imap/imapPeer.ts';

/** Relays connections to `peer` and records what the client sends. */
export async function startImapProxy(peer: ImapPeer) {
  const commands: string[] = [];
  let dropPattern: RegExp | null = null;
  let refusalPattern: RegExp | null = null;
  const server = createServer({noDelay: true}, client => {
    const upstream = connect({host: peer.host, port: peer.port, noDelay: true});
    for (const socket of [client, upstream]) {
      socket
        .on('error', () => {})
        .on('close', () => [client, upstream].forEach(end => end.destroy()));
    }
    upstream.pipe(client);
    client.on('data', data => {
      const command = String(data);
      commands.push(command);
      if (dropPattern?.test(command)) {
        client.destroy();
      } else if (refusalPattern?.test(command)) {
        client.write(`${command.split(' ')[0]} NO Try again later\r\n`);
      } else {
        upstream.write(data);
      }
    });
  });
  await once(server.listen(0, peer.host), 'listening');
  onTestFinished(() => void server.close());
  return {
    host: peer.host,
    port: (server.address() as AddressInfo).port,
    commands,
    dropConnectionOn: (pattern: RegExp | null) => void (dropPattern = pattern),
    refuseCommands: (pattern: RegExp | null) => void (refusalPattern = pattern),
  };
}
