import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {createSyncErrors} from './support/destinations';
import {readArchive} from '../server/test/support/archives.ts';
import {getDocumentRows, uploadInvoice} from './support/documents';
import {expect, test} from './support/fixtures';
import {VIEWPORTS} from './support/viewports';

/** The list recycles its rows, so their order on screen is not their order in the DOM. */
async function getFirstRowText(page: Page): Promise<string | undefined> {
  const rows = await getDocumentRows(page).evaluateAll(elements =>
    elements.map(element => ({
      top: element.getBoundingClientRect().top,
      text: element.textContent,
    })),
  );
  return rows.sort((left, right) => left.top - right.top)[0]?.text ?? undefined;
}

async function exportDocuments(page: Page, formatName: RegExp): Promise<Buffer> {
  await page.getByRole('button', {name: 'Export'}).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: formatName}).click(),
  ]);
  return readFile(await download.path());
}

test('a new workspace shows the empty state with Scan and Import', async ({app, page, owner}) => {
  await app.signIn(owner);

  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Scan', exact: true})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Import', exact: true})).toBeVisible();
});

test('filtering by tag and sync errors lists only matching documents, and clearing restores the list', async ({
  app,
  page,
  owner,
}) => {
  const [railId, , hardwareId] = await Promise.all([
    uploadInvoice(owner, {vendorName: 'Westline Rail'}, {tags: ['travel']}),
    uploadInvoice(owner, {vendorName: 'Bluebell Cabs'}, {tags: ['travel']}),
    uploadInvoice(owner, {vendorName: 'Quay Hardware'}, {tags: ['office']}),
  ]);
  await createSyncErrors(owner, [railId, hardwareId]);
  await app.signIn(owner);
  const sheet = page.getByRole('dialog');

  await page.getByRole('button', {name: 'Filter'}).click();
  await sheet.getByRole('checkbox', {name: 'travel'}).click();
  await expect(getDocumentRows(page)).toHaveCount(2);
  await sheet.getByRole('switch', {name: 'Only with sync errors'}).click();
  await sheet.getByRole('button', {name: 'Show 1 document'}).click();
  await expect(getDocumentRows(page)).toHaveText([/Westline Rail/]);

  await page.getByRole('button', {name: 'Filter, 2 active'}).click();
  await sheet.getByRole('button', {name: 'Reset'}).click();
  await sheet.getByRole('button', {name: 'Show 3 documents'}).click();
  await expect(getDocumentRows(page)).toHaveCount(3);
});

test('the list is searchable offline after a restart', async ({app, page, owner}) => {
  await app.signIn(owner);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await Promise.all([
    uploadInvoice(owner, {vendorName: 'Café Lumière'}),
    uploadInvoice(owner, {vendorName: 'Westline Rail'}),
  ]);
  await expect(getDocumentRows(page, 'Ready')).toHaveCount(2);
  await app.setOnline(false);

  await app.restartApp();
  await page.getByRole('searchbox').fill('cafe');

  await expect(getDocumentRows(page)).toHaveText([/Café Lumière/]);
});

test('an export in each format holds the documents of the current search', async ({
  app,
  page,
  owner,
}) => {
  await Promise.all([
    uploadInvoice(owner, {vendorName: 'Smith & Sons + Co'}),
    uploadInvoice(owner, {vendorName: 'Westline Rail'}),
    app.signIn(owner),
  ]);
  await page.getByRole('searchbox').fill('smith & sons');
  await expect(getDocumentRows(page)).toHaveText([/Smith & Sons/]);

  const csv = await exportDocuments(page, /CSV file/);
  const workbook = await readArchive(await exportDocuments(page, /Excel workbook/));
  const originals = await readArchive(await exportDocuments(page, /ZIP of the originals/));

  const [, ...rows] = csv.toString().trim().split('\n');
  expect(rows).toEqual([expect.stringContaining('Smith & Sons + Co')]);
  expect(workbook['xl/worksheets/sheet1.xml']?.toString().match(/Smith|Westline/g)).toEqual([
    'Smith',
  ]);
  expect(Object.keys(originals)).toEqual([expect.stringContaining('Smith & Sons + Co')]);
});

test.describe('on a tablet', () => {
  test.use({viewport: VIEWPORTS.tablet});

  test('the chosen columns are shown and persist after a restart', async ({app, page, owner}) => {
    await uploadInvoice(owner, {vendorName: 'Westline Rail'});
    await app.signIn(owner);
    const headers = page.getByTestId('column-header');

    await page.getByRole('button', {name: 'Columns'}).click();
    await page.getByRole('dialog').getByRole('checkbox', {name: 'Date', exact: true}).click();
    await page.getByRole('dialog').getByRole('checkbox', {name: 'Status'}).click();
    await page.getByRole('button', {name: 'Done'}).click();
    await expect(headers).toHaveText(['Vendor', 'Due date', 'Total']);

    await app.restartApp();
    await expect(headers).toHaveText(['Vendor', 'Due date', 'Total']);
  });

  test('a header sorts the table in both directions', async ({app, page, owner}) => {
    await Promise.all([
      uploadInvoice(owner, {vendorName: 'Westline Rail'}),
      uploadInvoice(owner, {vendorName: 'Bluebell Cabs'}),
    ]);
    await app.signIn(owner);

    await page.getByRole('button', {name: 'Sort by Vendor'}).click();
    await expect.poll(() => getFirstRowText(page)).toContain('Bluebell Cabs');
    await page.getByRole('button', {name: /^Vendor, sorted/}).click();
    await expect.poll(() => getFirstRowText(page)).toContain('Westline Rail');
  });

  test('resizing keeps the open document and its unsaved edits', async ({app, page, owner}) => {
    await uploadInvoice(owner, {vendorName: 'Westline Rail'});
    await app.signIn(owner);
    const notesField = page.getByRole('textbox', {name: 'Notes'});
    await getDocumentRows(page).click();
    await notesField.fill('Client visit');

    await page.setViewportSize(VIEWPORTS.phone);
    await expect(page.getByTestId('detail-pane')).toHaveCount(0);
    await expect(notesField).toHaveValue('Client visit');
    await page.setViewportSize(VIEWPORTS.tablet);
    await expect(page.getByTestId('detail-pane').getByLabel('Notes')).toHaveValue('Client visit');
  });
});
