import type {z} from 'zod';
import {generateToken} from '../auth/tokens.ts';
import {
  getRedirectUri,
  readConsentFlow,
  redeemConsentFlow,
  startConsentFlow,
} from '../consent/consentFlows.ts';
import type {ConsentProof, ConsentStart} from '../consent/schemas.ts';
import type {ServerContext} from '../context.ts';
import {requireWorkspaceAccess} from '../memberships/access.ts';
import {
  buildAuthorizationUrl,
  registerClient,
  requestTokens,
  verifySite,
  type OauthClient,
} from './adapters/erpnext/oauth.ts';
import {
  getNextcloudAddress,
  pollLoginFlow,
  startLoginFlow,
  type LoginFlow,
} from './adapters/nextcloudLogin.ts';
import {authorizeConnection, connectDrive, saveDestination} from './connectDestination.ts';
import {decryptCredentials, type DestinationTarget} from './credentials.ts';
import {DestinationError} from './destinationErrors.ts';
import {listDestinations} from './queries.ts';
import type {startErpnextConsentSchema, startNextcloudConsentSchema} from './schemas.ts';
import type {DestinationRow} from './tables.ts';

const ERPNEXT_PURPOSE = 'erpnext-destination';
const NEXTCLOUD_PURPOSE = 'nextcloud-destination';

interface ErpnextFlow {
  target: DestinationTarget;
  client: OauthClient;
  codeVerifier: string;
}

interface NextcloudFlow {
  target: Omit<DestinationTarget, 'username'>;
  poll: LoginFlow['poll'];
}

/** Returns null when the credentials were deleted or cannot be decrypted. */
function readStoredClient(context: ServerContext, destination: DestinationRow): OauthClient | null {
  try {
    const {clientId, clientSecret} = decryptCredentials<OauthClient>(context, destination);
    return {clientId, clientSecret};
  } catch (error) {
    if (error instanceof DestinationError) {
      return null;
    }
    throw error;
  }
}

/** On a site without client registration, a reconnect uses the client that was entered earlier. */
async function obtainClient(
  context: ServerContext,
  {workspaceId, address}: DestinationTarget,
): Promise<OauthClient> {
  const client = await registerClient(context, address, getRedirectUri(context.config, 'erpnext'));
  if (client) {
    return client;
  }
  const destination = (await listDestinations(context.database, workspaceId)).find(
    row => row.kind === 'erpnext' && row.address === address,
  );
  const storedClient = destination && readStoredClient(context, destination);
  if (!storedClient) {
    throw new DestinationError('client_required', 'the site does not register OAuth clients');
  }
  return storedClient;
}

export async function startErpnextConsent(
  context: ServerContext,
  userId: string,
  request: z.infer<typeof startErpnextConsentSchema>,
): Promise<ConsentStart> {
  const {workspaceId, codeChallenge} = request;
  await authorizeConnection(context, userId, workspaceId);
  // Frappe cannot be installed under a path.
  const address = new URL(request.address).origin;
  const target = {workspaceId, kind: 'erpnext', address, username: '', directory: ''} as const;
  await verifySite(context, address);
  const client = request.client ?? (await obtainClient(context, target));
  const data: ErpnextFlow = {target, client, codeVerifier: generateToken()};
  const flow = await startConsentFlow(context, {
    purpose: ERPNEXT_PURPOSE,
    provider: 'erpnext',
    userId,
    codeChallenge,
    data,
  });
  const url = buildAuthorizationUrl(address, {...flow, ...client, ...data});
  return {flowId: flow.flowId, url, browser: 'in_app'};
}

export async function completeErpnextConsent(
  context: ServerContext,
  userId: string,
  proof: ConsentProof,
): Promise<string> {
  const owner = {purpose: ERPNEXT_PURPOSE, userId};
  const {data, callbackUrl} = await redeemConsentFlow<ErpnextFlow>(context, owner, proof);
  const {target, client, codeVerifier} = data;
  await requireWorkspaceAccess(context.database, userId, target.workspaceId, 'manageDestinations');
  const credentials = await requestTokens(context, target.address, client, {
    grant_type: 'authorization_code',
    code: callbackUrl.searchParams.get('code') ?? '',
    redirect_uri: getRedirectUri(context.config, 'erpnext'),
    code_verifier: codeVerifier,
  });
  return saveDestination(context, target, {userId, credentials});
}

export async function startNextcloudConsent(
  context: ServerContext,
  userId: string,
  {codeChallenge, ...request}: z.infer<typeof startNextcloudConsentSchema>,
): Promise<ConsentStart> {
  await authorizeConnection(context, userId, request.workspaceId);
  const target = {...request, address: getNextcloudAddress(request.address)};
  const {login, poll} = await startLoginFlow(context, target.address);
  const {flowId} = await startConsentFlow(context, {
    purpose: NEXTCLOUD_PURPOSE,
    provider: 'nextcloud',
    userId,
    codeChallenge,
    data: {target, poll} satisfies NextcloudFlow,
  });
  return {flowId, url: login, browser: 'in_app'};
}

/** Returns the destination's identifier, or null while the user has not granted access. */
export async function pollNextcloudConsent(
  context: ServerContext,
  userId: string,
  proof: Omit<ConsentProof, 'code'>,
): Promise<string | null> {
  const owner = {purpose: NEXTCLOUD_PURPOSE, userId};
  const {target, poll} = await readConsentFlow<NextcloudFlow>(context, owner, proof);
  await requireWorkspaceAccess(context.database, userId, target.workspaceId, 'manageDestinations');
  const grant = await pollLoginFlow(context, target.address, poll);
  // One account can have several login names, and a reconnect must find the same destination.
  return (
    grant &&
    connectDrive(context, userId, {...target, username: grant.accountId}, grant.credentials)
  );
}
