import type {Page} from '@playwright/test';
import {signInUser} from '../support/backend';
import {captureScreen, PHONE_VARIANTS} from '../support/captureScreen';
import {getButton, getField, goBack, openDocument} from '../support/documentDetail';
import {loadDocumentFixtures} from '../support/documentFixtures';
import {getDocumentRows, uploadDocument, uploadInvoice} from '../support/documents';
import {expect, test} from '../support/fixtures';
import {createTestFile} from '../support/uploads';
import {VIEWPORTS} from '../support/viewports';

const LONG_VENDOR_NAME = 'Northern Counties Architectural Ironmongery & Fixings Co Ltd';

async function searchAndOpen(page: Page, searchText: string, rowText: RegExp): Promise<void> {
  await page.getByPlaceholder(/^Search/).fill(searchText);
  await openDocument(page, rowText);
}

test.beforeEach(async ({app}) => app.signIn(await signInUser('owner@example.com')));

test('review', async ({page}) => {
  await openDocument(page, /Corner Roastery.*Needs review/);
  await page.getByTestId('field-highlight').waitFor();
  await captureScreen(page, 'detail-review', PHONE_VARIANTS);
  await page.getByRole('button', {name: /^Set total to/}).click();
  await getField(page, 'Total').fill('12.000');
  await getField(page, 'Date').fill('31.2.26');
  await getField(page, 'Vendor').focus();
  await captureScreen(page, 'detail-corrected', PHONE_VARIANTS);
  await getButton(page, 'Add a line').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-payment', PHONE_VARIANTS);
  await getButton(page, 'Add a line').click();
  await captureScreen(page, 'detail-line-item', PHONE_VARIANTS);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Add an attachment').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-tags', PHONE_VARIANTS);
  await getButton(page, 'Full screen').click();
  await captureScreen(page, 'detail-full-screen', PHONE_VARIANTS);
  await getButton(page, 'Close').click();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'detail-menu', PHONE_VARIANTS);
  await page.keyboard.press('Escape');
  await goBack(page);
  await captureScreen(page, 'detail-unsaved', PHONE_VARIANTS);
});

test('statuses and notices', async ({page}) => {
  const cases: Array<[name: string, searchText: string, rowText: RegExp]> = [
    ['alternatives', 'Deux Ponts', /Needs review/],
    ['vendor', 'Quay Hardware', /Needs review/],
    ['duplicate', 'Ashby', /Duplicate/],
    ['bank-details', 'Millpond', /Millpond/],
  ];
  for (const [name, searchText, rowText] of cases) {
    await searchAndOpen(page, searchText, new RegExp(`(?=.*${searchText})(?=.*${rowText.source})`));
    await captureScreen(page, `detail-${name}`, PHONE_VARIANTS);
    await goBack(page);
    await expect(getField(page, 'Vendor')).toBeHidden();
  }
});

test('unread documents', async ({page}) => {
  for (const [name, rowText] of [
    ['failed', /Couldn’t read/],
    ['not-invoice', /Not an invoice/],
  ] as const) {
    await page.getByRole('button', {name: /^Filter/}).click();
    await page.getByRole('dialog').getByRole('checkbox', {name: rowText}).click();
    await page.keyboard.press('Escape');
    await openDocument(page, rowText);
    await captureScreen(page, `detail-${name}`, PHONE_VARIANTS);
    await goBack(page);
  }
});

test('offline edits', async ({app, page, owner}) => {
  const totals = {netTotal: '1000000.00', taxTotal: '200000.00', grossTotal: '1200000.00'};
  const path = {id: await uploadInvoice(owner, {vendorName: LONG_VENDOR_NAME, ...totals})};
  await page.evaluate(() => window.slipstack.services.session.signOut());
  await app.signIn(owner);
  await openDocument(page, /Northern/);
  await page.getByRole('img', {name: 'Page 1'}).first().waitFor();
  await getField(page, 'Vendor').focus();
  await captureScreen(page, 'detail-long-values', PHONE_VARIANTS);
  await app.setOnline(false);
  await getField(page, 'Invoice number').fill('INV-1');
  await getButton(page, 'Save').click();
  await getField(page, 'Due date').fill('20.3.25');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add an attachment').click();
  const {generateReceiptImage} = await loadDocumentFixtures();
  await app.pickFiles(
    [createTestFile('card-slip.jpg', (await generateReceiptImage()).content)],
    () => page.getByRole('dialog').getByText('Files', {exact: true}).click(),
  );
  await captureScreen(page, 'detail-pending', PHONE_VARIANTS);
  await page.getByText('card-slip.jpg').click();
  await captureScreen(page, 'detail-attachment', PHONE_VARIANTS);
  await getButton(page, 'Close').click();

  const changes = {invoiceNumber: 'INV-2', invoiceDate: '2025-04-01'};
  await owner.api.request('patch', '/documents/{id}', {path, body: {changes}});
  await app.setOnline(true);
  await page.getByText('Your change wasn’t saved').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-conflict', PHONE_VARIANTS);
  await page.getByRole('switch', {name: 'Paid'}).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'detail-paid', PHONE_VARIANTS);
  await page.getByRole('switch', {name: 'Paid'}).click();
  await goBack(page);
  await getButton(page, '1 change wasn’t saved').click();
  await captureScreen(page, 'detail-rejected', PHONE_VARIANTS);
  await page.keyboard.press('Escape');

  await page.route(`**/documents/${path.id}`, route => route.abort());
  await page.evaluate(() => window.slipstack.services.documentCache.clearCache());
  await getDocumentRows(page).click();
  await captureScreen(page, 'detail-error', PHONE_VARIANTS);
  await app.setOnline(false);
  await captureScreen(page, 'detail-unavailable', PHONE_VARIANTS);
});

test('tablet pane', async ({page}) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await openDocument(page, /Corner Roastery.*Needs review/);
  await page.getByTestId('field-highlight').waitFor();
  await captureScreen(page, 'detail-pane', [
    ['tablet', 'light'],
    ['tablet', 'dark'],
  ]);
});

test('a PDF of several pages, read again', async ({app, page, owner}) => {
  const {createInvoiceFixture, generatePdfInvoice} = await loadDocumentFixtures();
  const lineItems = Array(30).fill(createInvoiceFixture().lineItems).flat();
  const totals = {netTotal: '300.00', taxTotal: '60.00', grossTotal: '360.00'};
  const content = await generatePdfInvoice({lineItems, ...totals});
  await uploadDocument(owner, createTestFile('invoice.pdf', content));
  await page.evaluate(() => window.slipstack.services.session.signOut());
  await app.signIn(owner);
  await openDocument(page, /Harbour Stationery/);
  await getField(page, 'Total').focus();
  await getButton(page, 'Previous page').waitFor();
  await captureScreen(page, 'detail-pages', PHONE_VARIANTS);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Open the original PDF').click();
  await page.getByTitle('PDF', {exact: true}).waitFor();
  await captureScreen(page, 'detail-original', PHONE_VARIANTS);
  await getButton(page, 'Close').click();

  // Without further responses, the document stays as the request returned it.
  await page.route('**/documents/**', route =>
    route.request().url().endsWith('/reprocess') ? route.continue() : undefined,
  );
  await getButton(page, 'More actions').click();
  await page.getByRole('button', {name: /^Read again/}).click();
  await page.getByText('Reading this document').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-processing', PHONE_VARIANTS);
});
