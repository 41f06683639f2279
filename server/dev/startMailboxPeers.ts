import {Router, type RequestHandler} from 'express';
import type {Config} from '../src/config.ts';
import {createConsentBridge} from './consentBridge.ts';
import {startImapPeer} from './imap/imapPeer.ts';
import {createSampleMailbox} from './imap/sampleMail.ts';
import {startWebmailPeers} from './webmailPeers.ts';

const IDENTITY_PORT = 4001;
const IMAP_PORT = 1143;
const IMAP_ACCOUNT = {user: 'books@example.com', password: 'slipstack'};
const VENDOR_NAMES = {
  gmail: 'Nordlicht Hosting Ltd',
  outlook: 'Fernbank Telecom Ltd',
  yahoo: 'Greenway Couriers Ltd',
  imap: 'Tidewater Energy Ltd',
};

export interface MailboxPeers {
  config: Config;
  middleware: RequestHandler;
  close(): Promise<void>;
}

/** Starts a stand-in, with sample mail, for every sign-in provider and kind of mailbox. */
export async function startMailboxPeers(config: Config): Promise<MailboxPeers> {
  const webmail = await startWebmailPeers(config.publicUrl, {
    identityPort: IDENTITY_PORT,
    createMessages: provider => createSampleMailbox(VENDOR_NAMES[provider]),
  });
  const account = IMAP_ACCOUNT;
  const imapOptions = {account, createMessages: () => createSampleMailbox(VENDOR_NAMES.imap)};
  // A second development server finds the usual port in use.
  const imapPeer = await startImapPeer({...imapOptions, port: IMAP_PORT}).catch(() =>
    startImapPeer(imapOptions),
  );
  const imapSettings = {host: 'localhost', port: imapPeer.port, useSsl: false, ...account};
  console.log(`Test IMAP mailbox: ${JSON.stringify(imapSettings)}`);
  const {configOverrides} = webmail;
  return {
    config: {
      ...config,
      ...configOverrides,
      outboundAllowedHosts: [
        ...config.outboundAllowedHosts,
        ...configOverrides.outboundAllowedHosts,
      ],
    },
    middleware: Router()
      .use('/consent', createConsentBridge())
      .get('/dev/imap-account', (_request, response) => void response.json(imapSettings)),
    async close(): Promise<void> {
      await Promise.all([webmail.close(), imapPeer.close()]);
    },
  };
}
