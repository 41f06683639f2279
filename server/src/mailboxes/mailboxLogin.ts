import {and, eq} from 'drizzle-orm';
import {getRedirectUri} from '../consent/consentFlows.ts';
import type {ServerContext} from '../context.ts';
import {DecryptionError} from '../credentials/credentialCipher.ts';
import type {OidcError} from '../oidc/oidcClient.ts';
import {openImapSession, type ImapSession} from './imap/imapSession.ts';
import {MailboxError} from './mailboxErrors.ts';
import {mailboxes, type MailboxRow, type WebmailProvider} from './tables.ts';
import {WEBMAIL_OIDC_PROVIDERS} from './webmailProviders.ts';

/** An IMAP session can end when its access token does, so the token must outlast a run. */
const TOKEN_EXPIRY_MARGIN_MS = 5 * 60_000;

export interface WebmailTokens {
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

export type MailboxCredentials = {password: string} | WebmailTokens;

/** The part of a mailbox that says where it is and as whom to log in. */
export type MailboxAccount = Pick<
  MailboxRow,
  'workspaceId' | 'provider' | 'address' | 'imapAccount'
>;

function getCipherContext({workspaceId, address}: MailboxAccount): string {
  return `mailbox:${workspaceId}:${address}`;
}

export function encryptCredentials(
  context: ServerContext,
  account: MailboxAccount,
  credentials: MailboxCredentials,
): string {
  return context.credentialCipher.encryptJson(credentials, getCipherContext(account));
}

function decryptCredentials(context: ServerContext, mailbox: MailboxRow): MailboxCredentials {
  try {
    return context.credentialCipher.decryptJson(
      mailbox.encryptedCredentials ?? '',
      getCipherContext(mailbox),
    );
  } catch (error) {
    throw error instanceof DecryptionError
      ? new MailboxError('authorization_expired', 'ENCRYPTION_KEY has changed')
      : error;
  }
}

export function openAccountSession(
  {config, addressGuard}: ServerContext,
  account: MailboxAccount,
  credentials: MailboxCredentials,
): Promise<ImapSession> {
  const user = account.imapAccount?.user ?? account.address;
  const server = account.imapAccount ?? config.webmailServers[account.provider as WebmailProvider];
  const login =
    'password' in credentials
      ? {user, pass: credentials.password}
      : {user, accessToken: credentials.accessToken};
  return openImapSession(server, login, {addressGuard});
}

/** Stores the new tokens before they are used, because a rotation has voided the old ones. */
async function refreshTokens(
  context: ServerContext,
  mailbox: MailboxRow,
  refreshToken: string,
): Promise<WebmailTokens> {
  const provider = WEBMAIL_OIDC_PROVIDERS[mailbox.provider as WebmailProvider];
  const issued = await context.oidcClient
    .refreshTokens(provider, refreshToken, getRedirectUri(context.config, provider))
    .catch((error: OidcError) => {
      const code = error.code === 'invalid_grant' ? 'authorization_expired' : error.code;
      throw new MailboxError(code, error.message, error.retryAfterMs);
    });
  const tokens = {
    accessToken: issued.accessToken,
    refreshToken: issued.refreshToken ?? refreshToken,
    expiresAtMs: issued.expiresAtMs,
  };
  await context.database
    .update(mailboxes)
    .set({encryptedCredentials: encryptCredentials(context, mailbox, tokens)})
    .where(and(eq(mailboxes.id, mailbox.id), eq(mailboxes.connectionId, mailbox.connectionId)));
  return tokens;
}

/** Logs in with the stored credentials. The caller must hold the mailbox's lock. */
export async function openMailboxSession(
  context: ServerContext,
  mailbox: MailboxRow,
): Promise<ImapSession> {
  const credentials = decryptCredentials(context, mailbox);
  if ('password' in credentials) {
    return openAccountSession(context, mailbox, credentials);
  }
  if (credentials.expiresAtMs > Date.now() + TOKEN_EXPIRY_MARGIN_MS) {
    try {
      return await openAccountSession(context, mailbox, credentials);
    } catch (error) {
      // A provider can void an access token early. Only the refresh tells whether consent is gone.
      if (!(error instanceof MailboxError && error.code === 'authentication_failed')) {
        throw error;
      }
    }
  }
  return openAccountSession(
    context,
    mailbox,
    await refreshTokens(context, mailbox, credentials.refreshToken),
  );
}
