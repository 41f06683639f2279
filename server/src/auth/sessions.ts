import {and, eq, gt} from 'drizzle-orm';
import type {Request} from 'express';
import type {Queryable} from '../db/database.ts';
import {sendNotification} from '../db/notifications.ts';
import {ProblemError} from '../http/problems.ts';
import {sessions, users, type UserRow} from './tables.ts';
import {generateToken, getBearerToken, hashToken} from './tokens.ts';

const DAY_MS = 24 * 60 * 60_000;
/** A session expires after this long without a request. */
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

export interface Session {
  id: string;
  user: UserRow;
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(queryable: Queryable, userId: string): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
  await queryable.insert(sessions).values({userId, tokenHash: hashToken(token), expiresAt});
  return token;
}

/** Also extends the session, at most once a day. */
export async function findSession(queryable: Queryable, token: string): Promise<Session | null> {
  const [row] = await queryable
    .select({id: sessions.id, expiresAt: sessions.expiresAt, user: users})
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, new Date())));
  if (!row) {
    return null;
  }
  const expiresAt = new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
  if (expiresAt.getTime() - row.expiresAt.getTime() > DAY_MS) {
    await queryable.update(sessions).set({expiresAt}).where(eq(sessions.id, row.id));
  }
  return {id: row.id, user: row.user};
}

export async function authenticateRequest(
  queryable: Queryable,
  request: Request,
): Promise<Session> {
  const token = getBearerToken(request);
  const session = token === null ? null : await findSession(queryable, token);
  if (!session) {
    throw new ProblemError('unauthenticated', 'The session token is missing, expired or revoked.');
  }
  return session;
}

/** Revokes one session, or all of the user's without `sessionId`, and ends their event streams. */
export async function revokeSessions(
  queryable: Queryable,
  userId: string,
  sessionId?: string,
): Promise<void> {
  await queryable
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined));
  await sendNotification(queryable, {kind: 'sessions_revoked', userId, sessionId});
}
