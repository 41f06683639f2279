import type {TestMember} from './support/backend';
import {loadDocumentFixtures} from './support/documentFixtures';
import {expect, test} from './support/fixtures';
import {createTestFile, getUploadRows, importFiles} from './support/uploads';

async function listDocuments({api, workspace}: TestMember) {
  return (await api.request('get', '/documents', {query: {workspaceId: workspace.id}})).items;
}

test.beforeEach(({app, owner}) => app.signIn(owner));

test('imports a photo, a PDF and an XML e-invoice as three documents', async ({
  app,
  page,
  owner,
}) => {
  const {generatePdfInvoice, generateReceiptImage, generateUblInvoice} =
    await loadDocumentFixtures();
  await importFiles(app, [
    createTestFile('photo.jpeg', (await generateReceiptImage({invoiceNumber: 'R-1001'})).content),
    createTestFile('Büro SCAN.PDF', await generatePdfInvoice({invoiceNumber: 'P-2002'})),
    createTestFile('invoice.xml', generateUblInvoice({invoiceNumber: 'X-3003'})),
  ]);
  await app.openTab('Uploads');

  await expect(getUploadRows(page, 'Ready')).toHaveCount(3);
  const fileNames = (await listDocuments(owner)).map(document => document.fileName);
  expect(fileNames.sort()).toEqual(['Büro SCAN.PDF', 'invoice.xml', 'photo.jpeg']);
});

test('shows the second import of a PDF as a duplicate, linked to the first', async ({
  app,
  page,
  owner,
}) => {
  const {generatePdfInvoice} = await loadDocumentFixtures();
  const file = createTestFile('invoice.pdf', await generatePdfInvoice());
  await importFiles(app, [file]);
  await app.openTab('Uploads');
  await expect(getUploadRows(page, 'Ready')).toHaveCount(1);
  const [original] = await listDocuments(owner);

  await importFiles(app, [file]);
  await app.openTab('Uploads');

  await expect(getUploadRows(page, 'Duplicate')).toHaveCount(1);
  expect(await listDocuments(owner)).toContainEqual(
    expect.objectContaining({status: 'duplicate', duplicateOfId: original?.id}),
  );
  await getUploadRows(page, 'Duplicate').click();
  await page.getByRole('button', {name: 'View the original'}).click();
  await expect(page.getByRole('button', {name: 'View the original'})).toBeHidden();
  await expect(page.getByRole('textbox', {name: 'Invoice number'})).toHaveValue('INV-20417');
});

test('reports a photo of a landscape as not an invoice', async ({app, page}) => {
  const {generateLandscapePhoto} = await loadDocumentFixtures();
  const file = createTestFile('lake.jpg', (await generateLandscapePhoto()).content);

  await importFiles(app, [file], 'Photo library');
  await app.openTab('Uploads');

  await expect(getUploadRows(page, 'lake.jpg')).toContainText('Not an invoice');
});

test('rejects a shared 25 MB PDF with the size limit and queues nothing', async ({app, page}) => {
  const {generatePdfInvoice} = await loadDocumentFixtures();
  const content = Buffer.concat([await generatePdfInvoice()], 25 * 1024 * 1024);

  await app.shareFiles([createTestFile('archive.pdf', content)]);

  await expect(page.getByRole('dialog')).toContainText(/archive\.pdf.*Files can be up to 20 MB/);
  await page.getByRole('button', {name: 'OK'}).click();
  await app.openTab('Uploads');
  await expect(page.getByText('Nothing waiting to send')).toBeVisible();
});

test('sends a share that was confirmed offline, across restarts', async ({app, page}) => {
  const {generatePdfInvoice} = await loadDocumentFixtures();
  await app.setOnline(false);
  await app.shareFiles([createTestFile('invoice.pdf', await generatePdfInvoice())]);
  await app.restartApp();
  await page.getByRole('button', {name: 'Add 1 file'}).click();
  await expect(page.getByText('1 file added to Uploads')).toBeVisible();
  await app.restartApp();
  await app.openTab('Uploads');
  await expect(getUploadRows(page, 'invoice.pdf')).toContainText('Sends when online');

  await app.setOnline(true);

  await expect(getUploadRows(page)).toContainText('Ready');
});
