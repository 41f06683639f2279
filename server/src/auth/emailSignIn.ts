import {randomInt} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {Config} from '../config.ts';
import type {ServerContext} from '../context.ts';
import {runInTransaction, type Transaction} from '../db/database.ts';
import {ProblemError} from '../http/problems.ts';
import {consumeRateLimit, refundRateLimit, type RateLimit} from '../http/rateLimit.ts';
import type {SignInResult} from './schemas.ts';
import {createSession} from './sessions.ts';
import {createSignInMail} from './signInMail.ts';
import {signInCodes} from './tables.ts';
import {areSecretsEqual, computeSignature} from './tokens.ts';
import {findOrCreateUser, serializeUser, type VerifiedIdentity} from './users.ts';

const CODE_VALIDITY_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RATE_LIMIT_WINDOW_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;
/** The daily limit of an address, as a multiple of its limit per window. */
const DAILY_LIMIT_FACTOR = 6;

function createWindowLimit(name: string, requestCount: number): RateLimit {
  return {name, requestCount, windowSeconds: RATE_LIMIT_WINDOW_SECONDS};
}

function getAddressLimits({signInLimitPerAddress}: Config): RateLimit[] {
  return [
    createWindowLimit('code-address', signInLimitPerAddress),
    {
      name: 'code-address-daily',
      requestCount: signInLimitPerAddress * DAILY_LIMIT_FACTOR,
      windowSeconds: DAY_SECONDS,
    },
  ];
}

/** Keyed, because a plain hash of six digits can be reversed by enumeration. */
function hashCode(config: Config, email: string, code: string): string {
  return computeSignature(config.encryptionKey, 'sign-in-code', `${email}:${code}`);
}

/** Mails a new code, which replaces the previous one. Known and unknown addresses behave alike. */
export async function startEmailSignIn(
  {config, database, mailer}: ServerContext,
  email: string,
  clientNetwork: string,
): Promise<void> {
  const ipLimit = createWindowLimit('code-ip', config.signInLimitPerIp);
  await consumeRateLimit(database, ipLimit, clientNetwork);
  const addressLimits = getAddressLimits(config);
  for (const limit of addressLimits) {
    await consumeRateLimit(database, limit, email);
  }

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: hashCode(config, email, code),
    failedAttemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_VALIDITY_MINUTES * 60_000),
  };
  await database
    .insert(signInCodes)
    .values({email, ...values})
    .onConflictDoUpdate({target: signInCodes.email, set: values});
  try {
    await mailer.sendMail(createSignInMail(email, code, CODE_VALIDITY_MINUTES));
  } catch (error) {
    // The refund must not buy further guesses, so the undelivered code is deleted first.
    const [deletedCode] = await database
      .delete(signInCodes)
      .where(eq(signInCodes.codeHash, values.codeHash))
      .returning();
    if (deletedCode?.failedAttemptCount === 0) {
      await Promise.all(addressLimits.map(limit => refundRateLimit(database, limit, email)));
    }
    throw error;
  }
}

/** Returns the problem instead of throwing it, so that the failed attempt is committed. */
async function redeemCode(
  transaction: Transaction,
  email: string,
  codeHash: string,
): Promise<ProblemError | null> {
  const matchesEmail = eq(signInCodes.email, email);
  const [storedCode] = await transaction
    .select()
    .from(signInCodes)
    .where(matchesEmail)
    .for('update');
  if (!storedCode || storedCode.expiresAt <= new Date()) {
    return new ProblemError('code_expired', 'The address has no unused, unexpired code.');
  }
  const attemptCount = storedCode.failedAttemptCount + 1;
  if (attemptCount <= MAX_ATTEMPT_COUNT && areSecretsEqual(storedCode.codeHash, codeHash)) {
    await transaction.delete(signInCodes).where(matchesEmail);
    return null;
  }
  await transaction.update(signInCodes).set({failedAttemptCount: attemptCount}).where(matchesEmail);
  return attemptCount < MAX_ATTEMPT_COUNT
    ? new ProblemError('code_incorrect', 'The code is incorrect.', {
        remainingAttemptCount: MAX_ATTEMPT_COUNT - attemptCount,
      })
    : new ProblemError('code_attempts_exceeded', `A code allows ${MAX_ATTEMPT_COUNT} attempts.`);
}

/** Creates the user on their first sign-in. */
export async function verifyEmailSignIn(
  {config, database}: ServerContext,
  {email, code}: {email: string; code: string},
  clientNetwork: string,
  profile: Omit<VerifiedIdentity, 'email'> = {authProvider: 'email'},
): Promise<SignInResult> {
  const ipLimit = createWindowLimit('verify-ip', config.signInLimitPerIp * 2);
  await consumeRateLimit(database, ipLimit, clientNetwork);

  const result = await runInTransaction(database, async transaction => {
    const problemError = await redeemCode(transaction, email, hashCode(config, email, code));
    if (problemError) {
      return problemError;
    }
    const user = await findOrCreateUser(transaction, {email, ...profile});
    return {token: await createSession(transaction, user.id), user: serializeUser(user)};
  });
  if (result instanceof ProblemError) {
    throw result;
  }
  return result;
}
