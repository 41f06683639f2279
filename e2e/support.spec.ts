import type {Page} from '@playwright/test';
import {getServerUrl} from './support/backend';
import {loadDocumentFixtures} from './support/documentFixtures';
import {getDocumentRows} from './support/documents';
import {expect, test} from './support/fixtures';
import {createTestFile, getUploadRows, importFiles} from './support/uploads';
import {openWebPage, sendChatText, sendSupportReply, STAFF_EMAIL} from './support/webPages';

async function createInvoiceFile(vendorName: string) {
  const {generateUblInvoice} = await loadDocumentFixtures();
  return createTestFile('invoice.xml', Buffer.from(generateUblInvoice({vendorName})));
}

function countCachedFiles(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const {platform, session} = window.slipstack.services;
    const {account, activeWorkspaceId} = session.getState();
    return (
      await platform.fileStorage.listDirectory(`cache/${account?.key}/${activeWorkspaceId}/files`)
    ).length;
  });
}

test('an offline message reaches the console once, and the reply appears live', async ({
  app,
  page,
  owner,
  context,
}) => {
  await app.signIn(owner);
  await app.setOnline(false);
  await app.openTab('Support');
  await sendChatText(page, 'Where is my export?');
  await app.restartApp();
  await app.openTab('Support');
  await expect(page.getByText('Sends when online')).toBeVisible();

  await app.setOnline(true);
  await expect(page.getByText(/Sends when online|Sending…/)).toBeHidden();
  const consolePage = await context.newPage();
  await openWebPage(consolePage, '/web/support', STAFF_EMAIL);
  await consolePage.getByRole('link', {name: owner.user.displayName}).click();
  await expect(consolePage.getByRole('listitem')).toHaveText([/Where is my export\?/]);
  await sendSupportReply(consolePage, 'In the menu on Documents.');

  await expect(page.getByText('In the menu on Documents.')).toBeVisible();
});

test('an intake token adds a document with its source until it is revoked', async ({
  app,
  page,
  owner,
  context,
}) => {
  await app.signIn(owner);
  const webPage = await context.newPage();
  await openWebPage(webPage, '/web/workspaces', owner.user.email);
  await webPage.getByRole('link', {name: 'Intake tokens'}).click();
  await webPage.getByLabel('What is it for?').fill('Browser');
  await webPage.getByRole('button', {name: 'Create token'}).click();
  const request = {
    headers: {Authorization: `Bearer ${await webPage.locator('#new-token').innerText()}`},
    multipart: {source: 'extension', files: await createInvoiceFile('Quay Hardware')},
  };

  await expect(await context.request.post(`${getServerUrl()}/intake`, request)).toBeOK();
  await getDocumentRows(page, 'Quay Hardware').click();
  await expect(page.getByText('Saved from the browser')).toBeVisible();

  await webPage.getByRole('button', {name: 'Revoke Browser'}).click();
  await expect(webPage.getByRole('status')).toHaveText(/revoked/);
  expect((await context.request.post(`${getServerUrl()}/intake`, request)).status()).toBe(401);
});

test('deleting the local cache frees the files and keeps everything unsent', async ({
  app,
  page,
  owner,
}) => {
  await app.signIn(owner);
  await importFiles(app, [await createInvoiceFile('Quay Hardware')]);
  await getDocumentRows(page, 'Quay Hardware').waitFor();
  await expect.poll(() => countCachedFiles(page)).toBeGreaterThan(0);
  await app.setOnline(false);
  await importFiles(app, [await createInvoiceFile('Westline Rail')]);
  await app.openTab('Support');
  await sendChatText(page, 'Still unsent');

  await app.openTab('Settings');
  await page.getByText('Delete local cache').click();
  await page.getByRole('button', {name: 'Delete cache'}).click();
  await expect(page.getByText('Local cache deleted')).toBeVisible();
  expect(await countCachedFiles(page)).toBe(0);

  await app.restartApp();
  await app.setOnline(true);
  await app.openTab('Uploads');
  await expect(getUploadRows(page, 'Westline Rail')).toBeVisible();
  const listMessages = () =>
    owner.api.request('get', '/chat', {query: {workspaceId: owner.workspace.id}});
  await expect.poll(listMessages).toMatchObject({items: [{text: 'Still unsent'}]});
});
