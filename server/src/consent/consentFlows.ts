import {randomUUID} from 'node:crypto';
import {and, eq, gt, isNull, lt, type SQL} from 'drizzle-orm';
import {generateToken, hashToken} from '../auth/tokens.ts';
import type {Config} from '../config.ts';
import type {ServerContext} from '../context.ts';
import {ProblemError} from '../http/problems.ts';
import type {ConsentProof} from './schemas.ts';
import {consentFlows} from './tables.ts';

const APP_RETURN_URL = 'slipstack://consent';
const FLOW_LIFETIME_MS = 20 * 60_000;
const CODE_LIFETIME_MS = 5 * 60_000;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Only the same feature, called by the same user, can redeem a flow. */
export interface FlowOwner {
  purpose: string;
  userId: string | null;
}

export interface NewFlow extends FlowOwner {
  provider: string;
  codeChallenge: string;
  /** Any JSON value. It is stored encrypted and returned on redemption. */
  data: unknown;
}

/**
 * Each provider has its own redirect URI. With a shared one, a server whose address a user typed
 * could have another provider's authorization code delivered to itself (RFC 9700, mix-up).
 */
export function getRedirectUri(config: Config, provider: string): string {
  return `${config.publicUrl}/consent/${provider}/callback`;
}

export async function startConsentFlow(
  {config, database, credentialCipher}: ServerContext,
  {data, ...flow}: NewFlow,
): Promise<{flowId: string; state: string; redirectUri: string}> {
  const flowId = randomUUID();
  const state = generateToken();
  await database.delete(consentFlows).where(lt(consentFlows.expiresAt, new Date()));
  await database.insert(consentFlows).values({
    ...flow,
    id: flowId,
    stateHash: hashToken(state),
    encryptedData: credentialCipher.encryptJson(data, `consent:${flowId}`),
    expiresAt: new Date(Date.now() + FLOW_LIFETIME_MS),
  });
  return {flowId, state, redirectUri: getRedirectUri(config, flow.provider)};
}

/** Stores the provider's answer and returns the link that leads back to the app. */
export async function recordCallback(
  {database, credentialCipher}: ServerContext,
  provider: string,
  parameters: URLSearchParams,
): Promise<string> {
  const matchesFlow = and(
    eq(consentFlows.stateHash, hashToken(parameters.get('state') ?? '')),
    eq(consentFlows.provider, provider),
    gt(consentFlows.expiresAt, new Date()),
  );
  const providerError = parameters.get('error');
  if (providerError !== null) {
    await database.delete(consentFlows).where(matchesFlow);
    const isCancelled = CANCELLATION_ERRORS.includes(providerError);
    return `${APP_RETURN_URL}?error=${isCancelled ? 'cancelled' : 'failed'}`;
  }
  const code = generateToken();
  const [flow] = await database
    .update(consentFlows)
    .set({
      stateHash: null,
      codeHash: hashToken(code),
      encryptedCallbackQuery: credentialCipher.encryptJson(parameters.toString(), 'consent'),
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MS),
    })
    .where(matchesFlow)
    .returning();
  return flow
    ? `${APP_RETURN_URL}?flowId=${flow.id}&code=${code}`
    : `${APP_RETURN_URL}?error=expired`;
}

function buildOwnerCondition(
  {purpose, userId}: FlowOwner,
  {flowId, codeVerifier}: Omit<ConsentProof, 'code'>,
): SQL | undefined {
  return and(
    eq(consentFlows.id, flowId),
    eq(consentFlows.purpose, purpose),
    userId === null ? isNull(consentFlows.userId) : eq(consentFlows.userId, userId),
    // hashToken is the S256 transformation of RFC 7636.
    eq(consentFlows.codeChallenge, hashToken(codeVerifier)),
    gt(consentFlows.expiresAt, new Date()),
  );
}

function createExpiredError(): ProblemError {
  return new ProblemError('consent_expired', 'The flow is unknown, expired or already redeemed.');
}

/** Deletes the flow and returns its data, and the redirect URI with the provider's parameters. */
export async function redeemConsentFlow<Data>(
  {config, database, credentialCipher}: ServerContext,
  owner: FlowOwner,
  proof: ConsentProof,
): Promise<{data: Data; callbackUrl: URL}> {
  const [flow] = await database
    .delete(consentFlows)
    .where(and(buildOwnerCondition(owner, proof), eq(consentFlows.codeHash, hashToken(proof.code))))
    .returning();
  if (!flow?.encryptedCallbackQuery) {
    throw createExpiredError();
  }
  const query = credentialCipher.decryptJson<string>(flow.encryptedCallbackQuery, 'consent');
  return {
    data: credentialCipher.decryptJson(flow.encryptedData, `consent:${flow.id}`),
    callbackUrl: new URL(`${getRedirectUri(config, flow.provider)}?${query}`),
  };
}

/** Returns the data of a flow whose provider is polled instead of calling back. */
export async function readConsentFlow<Data>(
  {database, credentialCipher}: ServerContext,
  owner: FlowOwner,
  proof: Omit<ConsentProof, 'code'>,
): Promise<Data> {
  const [flow] = await database
    .select()
    .from(consentFlows)
    .where(buildOwnerCondition(owner, proof));
  if (!flow) {
    throw createExpiredError();
  }
  return credentialCipher.decryptJson(flow.encryptedData, `consent:${flow.id}`);
}
