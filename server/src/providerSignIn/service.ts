import {and, eq} from 'drizzle-orm';
import type {z} from 'zod';
import {verifyEmailSignIn} from '../auth/emailSignIn.ts';
import type {SignInResult} from '../auth/schemas.ts';
import {createSession} from '../auth/sessions.ts';
import {users, type UserRow} from '../auth/tables.ts';
import {findOrCreateUser, serializeUser} from '../auth/users.ts';
import {redeemOidcConsent, startOidcConsent} from '../consent/oidcConsent.ts';
import type {ConsentProof, ConsentStart} from '../consent/schemas.ts';
import type {ServerContext} from '../context.ts';
import {DecryptionError} from '../credentials/credentialCipher.ts';
import type {Queryable} from '../db/database.ts';
import {ProblemError} from '../http/problems.ts';
import {consumeRateLimit} from '../http/rateLimit.ts';
import {
  AUTHORIZATION_PARAMETERS,
  readProviderIdentity,
  type ProviderIdentity,
} from './providerClaims.ts';
import type {confirmSignInSchema, ProviderSignInResult} from './schemas.ts';
import {providerIdentities, type SignInProvider} from './tables.ts';

const FLOW_OWNER = {purpose: 'sign-in', userId: null};
const LINK_TOKEN_CONTEXT = 'provider-link';
const LINK_TOKEN_LIFETIME_MS = 30 * 60_000;

interface PendingLink {
  identity: ProviderIdentity;
  expiresAtMs: number;
}

export async function startProviderSignIn(
  context: ServerContext,
  {provider, codeChallenge}: {provider: SignInProvider; codeChallenge: string},
  clientNetwork: string,
): Promise<ConsentStart> {
  const limit = {
    name: 'provider-ip',
    requestCount: context.config.signInLimitPerIp,
    windowSeconds: 900,
  };
  await consumeRateLimit(context.database, limit, clientNetwork);
  const flow = {...FLOW_OWNER, provider, codeChallenge, data: provider};
  return startOidcConsent(context, flow, AUTHORIZATION_PARAMETERS[provider]);
}

async function linkIdentity(
  queryable: Queryable,
  {provider, subject}: ProviderIdentity,
  userId: string,
): Promise<void> {
  await queryable
    .insert(providerIdentities)
    .values({provider, subject, userId})
    .onConflictDoNothing();
}

/** Returns null for a new identity whose address still needs our own code. */
async function resolveUser(
  queryable: Queryable,
  identity: ProviderIdentity,
): Promise<UserRow | null> {
  const {provider, subject, email, displayName} = identity;
  const [linked] = await queryable
    .select({user: users})
    .from(providerIdentities)
    .innerJoin(users, eq(users.id, providerIdentities.userId))
    .where(and(eq(providerIdentities.provider, provider), eq(providerIdentities.subject, subject)));
  if (linked) {
    return linked.user;
  }
  if (email === null || !identity.isEmailVerified) {
    return null;
  }
  const user = await findOrCreateUser(queryable, {email, displayName, authProvider: provider});
  await linkIdentity(queryable, identity, user.id);
  return user;
}

export async function completeProviderSignIn(
  context: ServerContext,
  proof: ConsentProof,
): Promise<ProviderSignInResult> {
  const {database, credentialCipher} = context;
  const {data, tokens, callbackUrl} = await redeemOidcConsent<SignInProvider>(
    context,
    FLOW_OWNER,
    proof,
  );
  const identity = readProviderIdentity(data, tokens.claims, callbackUrl.searchParams);
  const user = await resolveUser(database, identity);
  if (user) {
    const token = await createSession(database, user.id);
    return {outcome: 'signed_in', token, user: serializeUser(user)};
  }
  const link: PendingLink = {identity, expiresAtMs: Date.now() + LINK_TOKEN_LIFETIME_MS};
  const linkToken = credentialCipher.encryptJson(link, LINK_TOKEN_CONTEXT);
  return {outcome: 'confirmation_required', email: identity.email, linkToken};
}

function readLinkToken({credentialCipher}: ServerContext, linkToken: string): ProviderIdentity {
  try {
    const link = credentialCipher.decryptJson<PendingLink>(linkToken, LINK_TOKEN_CONTEXT);
    if (link.expiresAtMs > Date.now()) {
      return link.identity;
    }
  } catch (error) {
    if (!(error instanceof DecryptionError)) {
      throw error;
    }
  }
  throw new ProblemError('consent_expired', 'linkToken is invalid or expired.');
}

/** Signs in with a mailed code and links the provider identity of `linkToken` to that user. */
export async function confirmProviderSignIn(
  context: ServerContext,
  {email, code, linkToken}: z.infer<typeof confirmSignInSchema>,
  clientNetwork: string,
): Promise<SignInResult> {
  const identity = readLinkToken(context, linkToken);
  const profile = {authProvider: identity.provider, displayName: identity.displayName};
  const result = await verifyEmailSignIn(context, {email, code}, clientNetwork, profile);
  await linkIdentity(context.database, identity, result.user.id);
  return result;
}
