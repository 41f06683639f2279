import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import type {z} from 'zod';
import {redeemOidcConsent, startOidcConsent} from '../consent/oidcConsent.ts';
import type {ConsentProof, ConsentStart} from '../consent/schemas.ts';
import type {ServerContext} from '../context.ts';
import {getOnlyRow, runInTransaction} from '../db/database.ts';
import {ProblemError} from '../http/problems.ts';
import {consumeRateLimit} from '../http/rateLimit.ts';
import {emailSchema} from '../http/schemas.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {enqueueMailboxSync} from './jobs.ts';
import {MailboxError, type MailboxErrorCode} from './mailboxErrors.ts';
import {
  encryptCredentials,
  openAccountSession,
  type MailboxAccount,
  type MailboxCredentials,
} from './mailboxLogin.ts';
import {publishMailboxChange} from './queries.ts';
import type {connectImapSchema, startMailboxConsentSchema} from './schemas.ts';
import {mailboxes, type MailboxRow, type WebmailProvider} from './tables.ts';
import {WEBMAIL_AUTHORIZATION_PARAMETERS, WEBMAIL_OIDC_PROVIDERS} from './webmailProviders.ts';

const CONSENT_PURPOSE = 'mailbox';
/** The first fetch includes this much earlier mail. */
const INITIAL_LOOKBACK_MS = 7 * 86_400_000;
const CONNECTION_TEST_LIMIT = {name: 'mailbox-connect', requestCount: 20, windowSeconds: 900};

/** The field of the IMAP form that is most likely wrong. Other errors concern `host`. */
const ERROR_FIELDS: Partial<Record<MailboxErrorCode, string>> = {
  authentication_failed: 'password',
  connection_refused: 'port',
  timeout: 'port',
  tls_failed: 'useSsl',
  tls_required: 'useSsl',
};

function createConnectionProblem({code, message}: MailboxError): ProblemError {
  const errors = [{field: ERROR_FIELDS[code] ?? 'host', code, message}];
  return new ProblemError('mailbox_connection_failed', message, {errors});
}

async function testConnection(
  context: ServerContext,
  account: MailboxAccount,
  credentials: MailboxCredentials,
): Promise<void> {
  try {
    const session = await openAccountSession(context, account, credentials);
    const inbox = await session.openFolder('INBOX').finally(() => session.close());
    if (!inbox) {
      throw new MailboxError('unavailable', 'the server refused to open INBOX');
    }
  } catch (error) {
    throw error instanceof MailboxError ? createConnectionProblem(error) : error;
  }
}

/** Connecting an address that the workspace already has reconnects that mailbox. */
async function connectAccount(
  context: ServerContext,
  connectorId: string,
  account: MailboxAccount,
  credentials: MailboxCredentials,
): Promise<MailboxRow> {
  await testConnection(context, account, credentials);
  const fetchSince = new Date(Date.now() - INITIAL_LOOKBACK_MS);
  const connection = {
    ...account,
    connectorId,
    state: 'connected' as const,
    isArchived: false,
    encryptedCredentials: encryptCredentials(context, account, credentials),
    connectionId: randomUUID(),
    errorCode: null,
    failureCount: 0,
    retryAt: null,
    fetchCursors: [],
    nextFetchAt: new Date(),
  };
  return runInTransaction(context.database, async transaction => {
    const mailbox = getOnlyRow(
      await transaction
        .insert(mailboxes)
        .values({...connection, fetchSince})
        .onConflictDoUpdate({
          target: [mailboxes.workspaceId, mailboxes.address],
          set: {
            ...connection,
            // Mail that arrived during an error is caught up. A disconnect was deliberate.
            fetchSince: sql`case when ${mailboxes.state} = 'disconnected' then excluded.fetch_since else ${mailboxes.fetchSince} end`,
            backfillState: sql`case when ${mailboxes.backfillState} = 'failed' then 'running' else ${mailboxes.backfillState} end`,
          },
        })
        .returning(),
    );
    await enqueueMailboxSync(context, transaction, mailbox.id);
    await publishMailboxChange(transaction, mailbox);
    return mailbox;
  });
}

export async function connectImapMailbox(
  context: ServerContext,
  userId: string,
  {workspaceId, password, ...imapAccount}: z.infer<typeof connectImapSchema>,
): Promise<MailboxRow> {
  await requireWorkspaceAccess(context.database, userId, workspaceId, 'manageMailboxes');
  await consumeRateLimit(context.database, CONNECTION_TEST_LIMIT, userId);
  const {user, host} = imapAccount;
  const address = (user.includes('@') ? user : `${user}@${host}`).toLowerCase();
  const account = {workspaceId, provider: 'imap', address, imapAccount} as const;
  return connectAccount(context, userId, account, {password});
}

export async function startMailboxConsent(
  context: ServerContext,
  userId: string,
  {workspaceId, provider, codeChallenge, loginHint}: z.infer<typeof startMailboxConsentSchema>,
): Promise<ConsentStart> {
  await requireWorkspaceAccess(context.database, userId, workspaceId, 'manageMailboxes');
  return startOidcConsent(
    context,
    {
      purpose: CONSENT_PURPOSE,
      userId,
      provider: WEBMAIL_OIDC_PROVIDERS[provider],
      codeChallenge,
      data: {workspaceId, provider},
    },
    {...WEBMAIL_AUTHORIZATION_PARAMETERS[provider], ...(loginHint && {login_hint: loginHint})},
  );
}

export async function completeMailboxConsent(
  context: ServerContext,
  userId: string,
  proof: ConsentProof,
): Promise<MailboxRow> {
  const {data, tokens} = await redeemOidcConsent<{workspaceId: string; provider: WebmailProvider}>(
    context,
    {purpose: CONSENT_PURPOSE, userId},
    proof,
  );
  await requireWorkspaceAccess(context.database, userId, data.workspaceId, 'manageMailboxes');
  const {accessToken, refreshToken, expiresAtMs, claims} = tokens;
  // The claim may be unverified. The IMAP login proves that the token belongs to this address.
  const address = emailSchema.safeParse(claims.email ?? claims.preferred_username).data;
  if (!address || !refreshToken) {
    throw createConnectionProblem(
      new MailboxError('authentication_failed', 'the provider gave no address or no refresh token'),
    );
  }
  return connectAccount(
    context,
    userId,
    {...data, address, imapAccount: null},
    {accessToken, refreshToken, expiresAtMs},
  );
}
