import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {hashToken} from '../../../auth/tokens.ts';
import type {ServerContext} from '../../../context.ts';
import {getOnlyRow, runInTransaction} from '../../../db/database.ts';
import {decryptCredentials, encryptCredentials, type StoredConnection} from '../../credentials.ts';
import {DestinationError} from '../../destinationErrors.ts';
import {destinations} from '../../tables.ts';
import {
  createStatusError,
  parseResponse,
  requireSuccess,
  sendRequest,
  type RemoteResponse,
} from '../remoteRequest.ts';

/** Besides 400 `invalid_grant`, Frappe raises its own errors for a revoked token or client. */
const REFUSED_GRANT_STATUSES = [400, 401, 403, 404];

export interface OauthClient {
  clientId: string;
  clientSecret: string;
}

export interface ErpnextCredentials extends OauthClient {
  accessToken: string;
  refreshToken: string;
}

function getOauthUrl(address: string, methodName: string): string {
  return `${address}/api/method/frappe.integrations.oauth2.${methodName}`;
}

function postForm(
  context: ServerContext,
  url: string,
  {clientId, clientSecret}: OauthClient,
  fields: Record<string, string>,
): Promise<RemoteResponse> {
  const body = new URLSearchParams({...fields, client_id: clientId, client_secret: clientSecret});
  return sendRequest(context, url, {method: 'POST', body, headers: {Accept: 'application/json'}});
}

export async function verifySite(context: ServerContext, address: string): Promise<void> {
  const response = await sendRequest(context, `${address}/api/method/frappe.ping`);
  parseResponse(response, z.object({message: z.literal('pong')}));
}

/** Returns null when the site does not register clients, as before Frappe 16. */
export async function registerClient(
  context: ServerContext,
  address: string,
  redirectUri: string,
): Promise<OauthClient | null> {
  const response = await sendRequest(context, getOauthUrl(address, 'register_client'), {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Accept: 'application/json'},
    body: JSON.stringify({
      client_name: 'Slipstack',
      redirect_uris: [redirectUri],
      grant_types: ['authorization_code', 'refresh_token'],
      response_types: ['code'],
      token_endpoint_auth_method: 'client_secret_post',
      scope: 'all',
    }),
  });
  if (response.status >= 400 && response.status < 500 && response.status !== 429) {
    return null;
  }
  const client = parseResponse(
    response,
    z.object({client_id: z.string(), client_secret: z.string()}),
  );
  return {clientId: client.client_id, clientSecret: client.client_secret};
}

export function buildAuthorizationUrl(
  address: string,
  request: {clientId: string; redirectUri: string; state: string; codeVerifier: string},
): string {
  const query = new URLSearchParams({
    client_id: request.clientId,
    redirect_uri: request.redirectUri,
    state: request.state,
    response_type: 'code',
    scope: 'all',
    code_challenge: hashToken(request.codeVerifier),
    code_challenge_method: 'S256',
  });
  return `${getOauthUrl(address, 'authorize')}?${query.toString()}`;
}

export async function requestTokens(
  context: ServerContext,
  address: string,
  client: OauthClient,
  grant: Record<string, string>,
): Promise<ErpnextCredentials> {
  const response = await postForm(context, getOauthUrl(address, 'get_token'), client, grant);
  if (REFUSED_GRANT_STATUSES.includes(response.status)) {
    throw new DestinationError('authentication_failed', createStatusError(response).message);
  }
  const tokens = parseResponse(
    response,
    z.object({access_token: z.string(), refresh_token: z.string()}),
  );
  return {...client, accessToken: tokens.access_token, refreshToken: tokens.refresh_token};
}

/**
 * Returns credentials that replace `refusedToken`. A refresh token may be single-use, so one caller
 * refreshes at a time and the others receive its result.
 */
export function refreshCredentials(
  context: ServerContext,
  destinationId: string,
  refusedToken: string,
): Promise<ErpnextCredentials> {
  return runInTransaction(context.database, async transaction => {
    const lockKey = `destination-tokens:${destinationId}`;
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`);
    const hasId = eq(destinations.id, destinationId);
    const destination = getOnlyRow(await transaction.select().from(destinations).where(hasId));
    const stored = decryptCredentials<ErpnextCredentials>(context, destination);
    if (stored.accessToken !== refusedToken) {
      return stored;
    }
    const grant = {grant_type: 'refresh_token', refresh_token: stored.refreshToken};
    const credentials = await requestTokens(context, destination.address, stored, grant);
    await transaction
      .update(destinations)
      .set({encryptedCredentials: encryptCredentials(context, destination, credentials)})
      .where(sql`${hasId} and ${eq(destinations.connectionId, destination.connectionId)}`);
    return credentials;
  });
}

export async function revokeTokens(
  context: ServerContext,
  destination: StoredConnection,
): Promise<void> {
  const credentials = decryptCredentials<ErpnextCredentials>(context, destination);
  const fields = {token: credentials.refreshToken, token_type_hint: 'refresh_token'};
  const url = getOauthUrl(destination.address, 'revoke_token');
  requireSuccess(await postForm(context, url, credentials, fields));
}
