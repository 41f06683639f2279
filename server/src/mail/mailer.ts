import {createTransport} from 'nodemailer';

/** Shorter than the app's 15 s request timeout, so that a stalled SMTP server gives a 503. */
const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 12_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

interface TlsOptions {
  requireTLS?: boolean;
  tls?: {rejectUnauthorized: boolean};
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
  messageId?: string;
  attachments?: {filename: string; content: Buffer; contentType: string}[];
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted the message. Rejects with MailDeliveryError. */
  sendMail(message: MailMessage): Promise<void>;
}

export class MailDeliveryError extends Error {
  /** True when the SMTP server refused the recipient permanently, so that a retry cannot help. */
  readonly isRecipientRejected: boolean;

  constructor(cause: unknown) {
    super('The SMTP server did not accept the message', {cause});
    const {command, responseCode = 0} = cause as {command?: string; responseCode?: number};
    this.isRecipientRejected = command === 'RCPT TO' && responseCode >= 550;
  }
}

/**
 * Credentials leave the machine only over TLS. A relay on the same machine commonly offers
 * STARTTLS with a self-signed certificate, which is accepted there.
 */
export function getTlsOptions(smtpUrl: string): TlsOptions {
  const {protocol, hostname, username} = new URL(smtpUrl);
  if (protocol === 'smtps:') {
    return {};
  }
  return LOOPBACK_HOSTS.includes(hostname)
    ? {tls: {rejectUnauthorized: false}}
    : {requireTLS: username !== ''};
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    ...getTlsOptions(smtpUrl),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({...message, from});
      } catch (error) {
        throw new MailDeliveryError(error);
      }
    },
  };
}
