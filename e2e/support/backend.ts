import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {createApiClient, type ApiClient} from '../../src/services/api/createApiClient';
import type {User, Workspace} from '../../src/types/api';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export interface TestUser {
  token: string;
  user: User;
  /** The app's typed client, signed in as this user. */
  api: ApiClient;
}

export interface TestMember extends TestUser {
  workspace: Workspace;
}

interface ReceivedMail {
  subject: string;
  text: string;
  attachmentNames: string[];
  code: string | null;
}

export function getServerUrl(): string {
  return process.env.E2E_SERVER_URL ?? '';
}

export function createEmailAddress(prefix = 'user'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the mail that the local SMTP peer has received for `email`, newest first. */
export async function listMail(email: string): Promise<ReceivedMail[]> {
  const response = await fetch(`${getServerUrl()}/dev/mail?to=${encodeURIComponent(email)}`);
  return response.json();
}

export async function readSignInCode(email: string): Promise<string> {
  const findCode = async (): Promise<string> =>
    (await listMail(email)).find(mail => mail.code)?.code ?? '';
  await expect.poll(findCode).not.toBe('');
  return findCode();
}

/** Signs in through the API. A new address creates a user without a workspace. */
export async function signInUser(email = createEmailAddress()): Promise<TestUser> {
  const serverUrl = getServerUrl();
  const publicApi = createApiClient({getCredentials: () => null});
  await publicApi.requestPublic(serverUrl, 'post', '/auth/email/start', {body: {email}});
  const body = {email, code: await readSignInCode(email)};
  const {token, user} = await publicApi.requestPublic(serverUrl, 'post', '/auth/email/verify', {
    body,
  });
  const api = createApiClient({getCredentials: () => ({accountKey: user.id, serverUrl, token})});
  return {token, user, api};
}

export function createWorkspace(owner: TestUser, name = 'Demo Studio'): Promise<Workspace> {
  return owner.api.request('post', '/workspaces', {body: {name, baseCurrency: 'GBP'}});
}

/** Creates a user who owns one empty workspace. */
export async function createOwner(): Promise<TestMember> {
  const owner = await signInUser(createEmailAddress('owner'));
  return {...owner, workspace: await createWorkspace(owner)};
}
