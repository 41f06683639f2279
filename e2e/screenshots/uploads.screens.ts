import {createWorkspace} from '../support/backend';
import {captureScreen} from '../support/captureScreen';
import {loadDocumentFixtures} from '../support/documentFixtures';
import {expect, test} from '../support/fixtures';
import {createTestFile, getUploadRows, importFiles} from '../support/uploads';

const LONG_VENDOR_NAME = 'Northern Counties Architectural Ironmongery & Fixings Co Ltd';

test('Uploads', async ({app, page, owner}) => {
  const {generateLandscapePhoto, generatePdfInvoice, generateReceiptImage, generateUblInvoice} =
    await loadDocumentFixtures();
  await app.signIn(owner);
  await app.openTab('Uploads');
  await captureScreen(page, 'uploads-empty');

  const receipt = (await generateReceiptImage({grossTotal: '12.50', invoiceNumber: 'R-1'})).content;
  const invoice = createTestFile('hotel-folio.pdf', await generatePdfInvoice());
  const totals = {netTotal: '1000000.00', taxTotal: '200000.00', grossTotal: '1200000.00'};
  await importFiles(app, [
    createTestFile('IMG_2041.jpg', (await generateLandscapePhoto()).content),
    createTestFile('invoice.xml', generateUblInvoice({vendorName: LONG_VENDOR_NAME, ...totals})),
    createTestFile('IMG_2042.jpg', receipt),
    invoice,
  ]);
  await app.openTab('Uploads');
  await expect(getUploadRows(page, /Ready|Needs review|Not an invoice/)).toHaveCount(4, {
    timeout: 60_000,
  });

  // The first upload is refused, the second fails temporarily and the third stalls.
  const statuses = [422, 500];
  await page.route('**/uploads?*', async route => {
    const status = statuses.shift();
    if (status) {
      await route.fulfill({status, headers: {'access-control-allow-origin': '*'}});
    }
  });
  await importFiles(app, [
    invoice,
    createTestFile('IMG_2043.jpg', receipt),
    createTestFile('IMG_2044.jpg', receipt),
  ]);
  await app.openTab('Uploads');
  await page.waitForTimeout(4000);
  await captureScreen(page, 'uploads');

  await app.setOnline(false);
  const row = await getUploadRows(page, 'IMG_2044').boundingBox();
  await page.mouse.move(300, (row?.y ?? 0) + 40);
  await page.mouse.down();
  await page.mouse.move(180, (row?.y ?? 0) + 40, {steps: 8});
  await page.mouse.up();
  await captureScreen(page, 'uploads-offline');
  await getUploadRows(page, 'IMG_2044').getByTestId('swipe-action').click();
  await captureScreen(page, 'uploads-delete');
});

test('import and share', async ({app, page, owner}) => {
  const {generatePdfInvoice} = await loadDocumentFixtures();
  await createWorkspace(owner, 'Second Studio');
  await app.signIn(owner);
  await page.keyboard.press('Escape');
  const files = [
    createTestFile('hotel-folio.pdf', await generatePdfInvoice()),
    createTestFile('minutes.txt', Buffer.from('Minutes')),
    createTestFile('archive.pdf', Buffer.alloc(21 * 1024 * 1024)),
  ];
  await app.setOnline(false);
  await page.getByRole('button', {name: 'Import files'}).click();
  await captureScreen(page, 'import');
  await page.keyboard.press('Escape');
  await importFiles(app, files);
  await captureScreen(page, 'import-rejections');
  await page.getByRole('button', {name: 'OK'}).click();
  await app.shareFiles(files);
  await captureScreen(page, 'share');
});

test('a removed workspace and a long queue', async ({app, page, owner}) => {
  const {generateUblInvoice} = await loadDocumentFixtures();
  await app.signIn(owner);
  await page.route('**/uploads?*', route =>
    route.fulfill({
      status: 403,
      json: {code: 'membership_revoked'},
      headers: {'access-control-allow-origin': '*'},
    }),
  );
  const file = createTestFile('invoice.xml', generateUblInvoice());
  await importFiles(app, [file]);
  await app.openTab('Uploads');
  await captureScreen(page, 'uploads-removed');
  await page.getByRole('button', {name: 'Move to another workspace'}).click();
  await captureScreen(page, 'uploads-move');
  await page.keyboard.press('Escape');

  await app.setOnline(false);
  await importFiles(app, Array(500).fill(file));
  await app.openTab('Uploads');
  await expect(page.getByText('500 left')).toBeVisible({timeout: 120_000});
  await captureScreen(page, 'uploads-long');
  expect(await getUploadRows(page).count()).toBeLessThan(40);
});
