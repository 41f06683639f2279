import {createHash, randomBytes} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {AppDevice} from './appDevice';
import {getServerUrl, type TestMember, type TestUser} from './backend';
import {getButton, getField} from './documentDetail';
import {fetchDocument} from './documents';

type Peers = Record<'erpnext' | 'nextcloud' | 'webdav' | 'username' | 'password', string>;

export async function fetchPeers(): Promise<Peers> {
  return (await fetch(`${getServerUrl()}/dev/destinations`)).json();
}

/** Returns the page on which a peer lists what has arrived. */
export async function fetchPeerIndex(peerUrl: string): Promise<string> {
  return (await fetch(new URL('/', peerUrl))).text();
}

export async function openDestinations(app: AppDevice, user: TestUser): Promise<void> {
  await app.signIn(user);
  await app.openTab('Settings');
  await getButton(app.page, 'Destinations').click();
}

export async function openDestinationForm(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add a destination').click();
  await page.getByRole('dialog').getByText(name, {exact: true}).click();
}

export async function submitWebdavForm(page: Page, password?: string): Promise<void> {
  const peers = await fetchPeers();
  await getField(page, 'WebDAV address').fill(peers.webdav);
  await getField(page, 'Username').fill(peers.username);
  await page.getByLabel('Password', {exact: true}).fill(password ?? peers.password);
  await getButton(page, 'Connect').click();
}

export function answerConsent(page: Page, buttonName: string): Promise<void> {
  return page.frameLocator('iframe').getByRole('button', {name: buttonName}).click();
}

export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', {name: label}).click();
  await page.getByRole('radio', {name: option}).click();
}

/** Sends the documents to a Nextcloud whose app password has been revoked, and waits for the errors. */
export async function createSyncErrors(member: TestMember, documentIds: string[]): Promise<void> {
  const {api, workspace} = member;
  const codeVerifier = randomBytes(32).toString('base64url');
  const {flowId, url} = await api.request('post', '/destinations/nextcloud/start', {
    body: {
      workspaceId: workspace.id,
      kind: 'nextcloud',
      address: (await fetchPeers()).nextcloud,
      directory: 'Slipstack',
      codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    },
  });
  await fetch(url, {method: 'POST'});
  const {destination} = await api.request('post', '/destinations/nextcloud/poll', {
    body: {flowId, codeVerifier},
  });
  await fetch(url, {method: 'DELETE'});
  await api.request('post', '/documents/send', {
    body: {workspaceId: workspace.id, documentIds, destinationId: destination?.id},
  });
  for (const id of documentIds) {
    await expect.poll(async () => (await fetchDocument(member, id)).hasSyncError).toBe(true);
  }
}
