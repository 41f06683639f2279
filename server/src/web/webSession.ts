import type {CookieOptions, Request, Response} from 'express';
import {findSession, type Session} from '../auth/sessions.ts';
import {areSecretsEqual, computeSignature, generateToken} from '../auth/tokens.ts';
import type {Config} from '../config.ts';
import type {ServerContext} from '../context.ts';
import {ProblemError} from '../http/problems.ts';

const SESSION_COOKIE_NAME = 'slipstack_session';
const VISITOR_COOKIE_NAME = 'slipstack_visitor';
const COOKIE_MAX_AGE_MS = 30 * 24 * 60 * 60_000;

export const CSRF_FIELD_NAME = 'csrfToken';

/** The API ignores cookies, so they are sent to the web pages only. */
function getCookieOptions(config: Config): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl.startsWith('https:'),
    path: '/web',
    maxAge: COOKIE_MAX_AGE_MS,
  };
}

function readCookie(request: Request, name: string): string | null {
  const value: unknown = request.cookies[name];
  return typeof value === 'string' && value !== '' ? value : null;
}

export async function findWebSession(
  {database}: ServerContext,
  request: Request,
): Promise<Session | null> {
  const token = readCookie(request, SESSION_COOKIE_NAME);
  return token === null ? null : findSession(database, token);
}

export function setSessionCookie(config: Config, response: Response, token: string): void {
  response.cookie(SESSION_COOKIE_NAME, token, getCookieOptions(config));
}

export function clearSessionCookie(config: Config, response: Response): void {
  response.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(config));
}

/** The token is bound to the session cookie or, before sign-in, to a random visitor cookie. */
export function issueCsrfToken(config: Config, request: Request, response: Response): string {
  let cookieValue =
    readCookie(request, SESSION_COOKIE_NAME) ?? readCookie(request, VISITOR_COOKIE_NAME);
  if (cookieValue === null) {
    cookieValue = generateToken();
    response.cookie(VISITOR_COOKIE_NAME, cookieValue, getCookieOptions(config));
  }
  return computeSignature(config.encryptionKey, 'csrf', cookieValue);
}

export function requireCsrfToken(expectedToken: string, submittedToken = ''): void {
  if (!areSecretsEqual(expectedToken, submittedToken)) {
    throw new ProblemError('form_expired', `${CSRF_FIELD_NAME} does not match the cookie.`);
  }
}
