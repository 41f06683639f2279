import type {Config} from '../src/config.ts';
import {WEBMAIL_PROVIDERS, type WebmailProvider} from '../src/mailboxes/tables.ts';
import {WEBMAIL_OIDC_PROVIDERS} from '../src/mailboxes/webmailProviders.ts';
import {startIdentityPeer, type IdentityPeer} from './identity/identityPeer.ts';
import {startImapPeer, type ImapPeer, type PeerMessage} from './imap/imapPeer.ts';

/** The local identity providers, and for each webmail provider an IMAP server that trusts them. */
export interface WebmailPeers {
  identityPeer: IdentityPeer;
  imapPeers: Record<WebmailProvider, ImapPeer>;
  /** Points a server at these peers instead of the real providers. */
  configOverrides: Pick<Config, 'oidcSettings' | 'webmailServers' | 'outboundAllowedHosts'>;
  close(): Promise<void>;
}

export interface WebmailPeerOptions {
  /** A free port is used when this one is absent or taken. */
  identityPort?: number;
  createMessages?: (provider: WebmailProvider) => Promise<PeerMessage[]>;
}

export async function startWebmailPeers(
  publicUrl: string,
  {identityPort = 0, createMessages}: WebmailPeerOptions = {},
): Promise<WebmailPeers> {
  const identityPeer = await startIdentityPeer(publicUrl, identityPort).catch(() =>
    startIdentityPeer(publicUrl, 0),
  );
  const imapPeers = {} as WebmailPeers['imapPeers'];
  const webmailServers = {} as Config['webmailServers'];
  for (const provider of WEBMAIL_PROVIDERS) {
    const {verifyAccessToken} = identityPeer.providers[WEBMAIL_OIDC_PROVIDERS[provider]];
    const peer = await startImapPeer({
      verifyAccessToken,
      createMessages: createMessages && (() => createMessages(provider)),
    });
    imapPeers[provider] = peer;
    webmailServers[provider] = {host: peer.host, port: peer.port, useSsl: false};
  }
  return {
    identityPeer,
    imapPeers,
    configOverrides: {
      oidcSettings: identityPeer.settings,
      webmailServers,
      outboundAllowedHosts: ['localhost', '127.0.0.1'],
    },
    async close(): Promise<void> {
      await Promise.all([identityPeer, ...Object.values(imapPeers)].map(peer => peer.close()));
    },
  };
}
