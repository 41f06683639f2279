import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  attachmentNames: string[];
  /** The sign-in code, when the message carries one. */
  code: string | null;
}

export interface SmtpPeerOptions extends SMTPServerOptions {
  /** The default is a free port. */
  port?: number;
}

export interface SmtpPeer {
  url: string;
  /** Oldest first. */
  messages: ReceivedMail[];
  close(): Promise<void>;
}

async function parseMail(source: Buffer, to: string[]): Promise<ReceivedMail> {
  const {subject = '', text = '', html = '', attachments} = await PostalMime.parse(source);
  const attachmentNames = attachments.map(attachment => attachment.filename ?? '');
  return {to, subject, text, html, attachmentNames, code: /^\d{6}\b/.exec(subject)?.[0] ?? null};
}

/**
 * Starts an SMTP server on a loopback port. It keeps every message and delivers none, and
 * rejects the recipient `unknown@` of any domain.
 */
export async function startSmtpPeer(
  onMail?: (mail: ReceivedMail) => void,
  {port = 0, ...serverOptions}: SmtpPeerOptions = {},
): Promise<SmtpPeer> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...serverOptions,
    onRcptTo({address}, _session, callback) {
      const isUnknown = address.startsWith('unknown@');
      callback(isUnknown ? Object.assign(new Error('No such mailbox'), {responseCode: 550}) : null);
    },
    onData(stream, {envelope}, callback) {
      const recipients = envelope.rcptTo.map(recipient => recipient.address);
      buffer(stream)
        .then(source => parseMail(source, recipients))
        .then(mail => {
          messages.push(mail);
          onMail?.(mail);
          callback();
        }, callback);
    },
  });
  // A client that aborts its TLS handshake would otherwise end the process.
  smtpServer.on('error', () => {});
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
