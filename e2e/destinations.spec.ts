import {listMail} from './support/backend';
import {
  answerConsent,
  chooseOption,
  createSyncErrors,
  fetchPeerIndex,
  fetchPeers,
  openDestinationForm,
  openDestinations,
  submitWebdavForm,
} from './support/destinations';
import {getButton, getField, goBack, openDocument} from './support/documentDetail';
import {getDocumentRows, uploadInvoice} from './support/documents';
import {expect, test} from './support/fixtures';

test('connects ERPNext and auto-sends a ready document', async ({app, page, owner}) => {
  const {erpnext} = await fetchPeers();
  await openDestinations(app, owner);
  await openDestinationForm(page, 'ERPNext');
  await getField(page, 'ERPNext address').fill(erpnext);
  await getButton(page, 'Continue to ERPNext').click();
  await answerConsent(page, 'Allow');
  await chooseOption(page, 'Company', 'Harbour Studio Ltd');
  await chooseOption(page, 'Expense account', 'Travel Expenses');
  await chooseOption(page, 'Tax account', 'Input VAT');
  await getButton(page, 'Save').click();
  await page.getByRole('switch', {name: 'Send automatically'}).first().click();
  await expect(page.getByText('Auto-send').last()).toBeVisible();

  await uploadInvoice(owner, {vendorName: 'Quarry Print'});

  await expect(page.getByText(/^Latest:/)).toBeVisible();
  expect(await fetchPeerIndex(erpnext)).toContain('Quarry Print');
});

test('connects a drive and a ledger and sends a selection to each', async ({app, page, owner}) => {
  const {webdav} = await fetchPeers();
  await uploadInvoice(owner, {vendorName: 'Lantern Books'});
  await openDestinations(app, owner);
  await openDestinationForm(page, 'WebDAV drive');
  await submitWebdavForm(page);
  await expect(page.getByText('Default destination')).toBeVisible();
  await goBack(page);
  await openDestinationForm(page, 'Spreadsheet');
  await page.getByRole('radio', {name: 'WebDAV'}).click();
  await submitWebdavForm(page);
  await expect(page.getByText('Default destination')).toBeVisible();
  await app.restartApp();

  for (const name of ['WebDAV drive', 'Spreadsheet']) {
    await getDocumentRows(page).click({delay: 700});
    await getButton(page, 'Send').click();
    await page.getByRole('radio', {name}).click();
    await getButton(page, `Send to ${name}`).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await expect.poll(() => fetchPeerIndex(webdav)).toMatch(/\d{4}\/\d\d\/[\d-]+ Lantern Books/);
  await expect.poll(() => fetchPeerIndex(webdav)).toContain('Slipstack ledger.xlsx');
});

test('mails a document to a bills inbox and marks a later edit', async ({app, page, owner}) => {
  const address = `${owner.workspace.id}@books.example`;
  const id = await uploadInvoice(owner, {vendorName: 'Lantern Books'});
  await openDestinations(app, owner);
  await openDestinationForm(page, 'Bills inbox');
  await getField(page, 'Bills inbox address').fill(address);
  await getButton(page, 'Connect').click();
  await expect(page.getByText('Default destination')).toBeVisible();
  await app.restartApp();
  await openDocument(page, 'Lantern Books');

  await getButton(page, 'Send: Bills inbox').click();
  await expect(page.getByText(/^Sent ·/)).toBeVisible();
  await owner.api.request('patch', '/documents/{id}', {
    path: {id},
    body: {changes: {invoiceNumber: 'B-2'}},
  });

  await expect(page.getByText('Changed since sent')).toBeVisible();
  expect(await listMail(address)).toMatchObject([
    {attachmentNames: [expect.stringMatching(/\.pdf$/)]},
  ]);
});

test('reconnecting an expired Nextcloud resumes a failed send', async ({app, page, owner}) => {
  await createSyncErrors(owner, [await uploadInvoice(owner, {vendorName: 'Ferry Road Signs'})]);
  await app.signIn(owner);
  await openDocument(page, 'Ferry Road Signs');

  await getButton(page, 'Reconnect: Nextcloud').click();
  await getButton(page, 'Continue to Nextcloud').click();
  await answerConsent(page, 'Grant access');

  await expect(page.getByText(/^Sent ·/)).toBeVisible();
  expect(await fetchPeerIndex((await fetchPeers()).nextcloud)).toContain('Ferry Road Signs');
});
