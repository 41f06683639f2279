import {z} from 'zod';
import type {ServerContext} from '../../context.ts';
import {decryptCredentials, type StoredConnection} from '../credentials.ts';
import {
  formatBasicAuthorization,
  parseResponse,
  requireSuccess,
  sendRequest,
} from './remoteRequest.ts';
import type {WebdavCredentials} from './webdavClient.ts';

const httpUrlSchema = z.url({protocol: /^https?$/});

const loginFlowSchema = z.object({
  login: httpUrlSchema,
  poll: z.object({endpoint: httpUrlSchema, token: z.string()}),
});

export type LoginFlow = z.infer<typeof loginFlowSchema>;

function createOcsHeaders(username: string, password: string): Record<string, string> {
  return {Authorization: formatBasicAuthorization(username, password), 'OCS-APIRequest': 'true'};
}

/** Removes the page path from a URL that was copied from the browser. */
export function getNextcloudAddress(url: string): string {
  return url.replace(/(?<!\/)\/(index\.php|remote\.php|apps|login|settings)(\/.*)?$/, '');
}

export async function startLoginFlow(context: ServerContext, address: string): Promise<LoginFlow> {
  const response = await sendRequest(context, `${address}/index.php/login/v2`, {method: 'POST'});
  return parseResponse(response, loginFlowSchema);
}

/** Returns null until the user has granted access. Nextcloud returns the app password only once. */
export async function pollLoginFlow(
  context: ServerContext,
  address: string,
  {endpoint, token}: LoginFlow['poll'],
): Promise<{accountId: string; credentials: WebdavCredentials} | null> {
  const body = new URLSearchParams({token});
  const response = await sendRequest(context, endpoint, {method: 'POST', body});
  if (response.status === 404) {
    return null;
  }
  const {loginName: username, appPassword: password} = parseResponse(
    response,
    z.object({loginName: z.string(), appPassword: z.string()}),
  );
  // The files are stored under the user's identifier, which can differ from the login name.
  const {ocs} = parseResponse(
    await sendRequest(context, `${address}/ocs/v1.php/cloud/user?format=json`, {
      headers: createOcsHeaders(username, password),
    }),
    z.object({ocs: z.object({data: z.object({id: z.string()})})}),
  );
  const rootUrl = `${address}/remote.php/dav/files/${encodeURIComponent(ocs.data.id)}`;
  return {accountId: ocs.data.id, credentials: {rootUrl, username, password}};
}

export async function revokeAppPassword(
  context: ServerContext,
  destination: StoredConnection,
): Promise<void> {
  const {username, password} = decryptCredentials<WebdavCredentials>(context, destination);
  requireSuccess(
    await sendRequest(context, `${destination.address}/ocs/v2.php/core/apppassword`, {
      method: 'DELETE',
      headers: createOcsHeaders(username, password),
    }),
  );
}
