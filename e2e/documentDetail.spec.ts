import type {TestMember} from './support/backend';
import {getButton, getField, goBack, openDocument} from './support/documentDetail';
import {loadDocumentFixtures} from './support/documentFixtures';
import {fetchDocument, getDocumentRows, uploadDocument, uploadInvoice} from './support/documents';
import {expect, test} from './support/fixtures';
import {createTestFile, getUploadRows, importFiles} from './support/uploads';

const YEAR_MS = 365 * 24 * 60 * 60_000;

async function generateMismatchedReceipt() {
  const {generateReceiptImage} = await loadDocumentFixtures();
  const totals = {netTotal: '10.00', taxTotal: '2.00', grossTotal: '12.50'};
  return createTestFile('receipt.jpg', (await generateReceiptImage(totals)).content);
}

function pollDocument(owner: TestMember, documentId: string) {
  return expect.poll(() => fetchDocument(owner, documentId), {intervals: [100]});
}

test.beforeEach(({app, owner}) => app.signIn(owner));

test('flags net, tax and gross of a receipt whose totals disagree', async ({app, page}) => {
  await importFiles(app, [await generateMismatchedReceipt()]);
  await app.openTab('Uploads');

  // The first recognition of a run also loads the models.
  await getUploadRows(page, 'Needs review').click({timeout: 45_000});

  await expect(page.getByText('Net and tax add up to £12.00, not £12.50.')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Confirm:/})).toHaveCount(3);
  for (const label of ['Net', 'Tax', 'Total']) {
    await expect(getButton(page, `Confirm: ${label}`)).toBeVisible();
  }
  await expect(page.getByTestId('field-highlight')).toBeInViewport();
});

test('clears the flags and becomes ready once the corrected gross is saved', async ({
  page,
  owner,
}) => {
  const id = await uploadDocument(owner, await generateMismatchedReceipt());
  await openDocument(page, /Needs review/);

  await getField(page, 'Total').fill('12.00');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', {name: /^Confirm:/})).toHaveCount(0);
  await pollDocument(owner, id).toMatchObject({
    status: 'ready',
    flaggedFields: [],
    grossTotal: '12.00',
    edited: true,
  });
  await goBack(page);
  await expect(getDocumentRows(page)).toContainText('Ready');
});

test('blocks saving a paid document without a paid date', async ({page, owner}) => {
  const id = await uploadInvoice(owner);
  await openDocument(page, /Harbour Stationery/);

  await page.getByRole('switch', {name: 'Paid'}).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText(/paid date required/i)).toBeInViewport();
  expect(await fetchDocument(owner, id)).toMatchObject({isPaid: false});
});

test('lets the latest edit win per field against an offline device whose clock is a year fast', async ({
  app,
  page,
  owner,
  launchSecondDevice,
}) => {
  const id = await uploadInvoice(owner);
  const second = await launchSecondDevice();
  await second.signIn(owner);
  await page.clock.setSystemTime(Date.now() + YEAR_MS);
  await openDocument(page, /Harbour Stationery/);
  await openDocument(second.page, /Harbour Stationery/);
  await app.setOnline(false);

  await getField(second.page, 'Notes').fill('Earlier note');
  await getButton(second.page, 'Save').click();
  await pollDocument(owner, id).toMatchObject({notes: 'Earlier note'});
  await getField(page, 'Notes').fill('Offline note');
  await getField(page, 'Vendor').fill('Offline Vendor');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await app.restartApp();
  await getField(second.page, 'Vendor').fill('Later Vendor');
  await getButton(second.page, 'Save').click();
  await pollDocument(owner, id).toMatchObject({vendorName: 'Later Vendor'});
  await openDocument(page, /Offline Vendor/);
  await app.setOnline(true);

  await pollDocument(owner, id).toMatchObject({vendorName: 'Later Vendor', notes: 'Offline note'});
  await expect(page.getByText('Changed elsewhere')).toBeVisible();
  await expect(page.getByText('You entered “Offline Vendor”')).toBeVisible();
  await getButton(page, 'Restore mine: Vendor').click();
  await getButton(page, 'Save').click();
  await expect(getField(second.page, 'Vendor')).toHaveValue('Offline Vendor');
});

test('zooms the page with a pinch', async ({page, owner}) => {
  await uploadInvoice(owner);
  await openDocument(page, /Harbour Stationery/);
  const image = page.getByRole('img', {name: 'Page 1'}).first();
  const getWidth = async () => (await image.boundingBox())?.width ?? 0;
  const initialWidth = await getWidth();
  const devtools = await page.context().newCDPSession(page);

  for (let spread = 20; spread <= 120; spread += 10) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-spread, spread].map((offset, id) => ({id, x: 195 + offset, y: 200})),
    });
  }

  await expect.poll(getWidth).toBeGreaterThan(1.5 * initialWidth);
});

test('sends an attachment that was added offline, after a restart', async ({app, page, owner}) => {
  const id = await uploadInvoice(owner);
  await openDocument(page, /Harbour Stationery/);
  await app.setOnline(false);
  await getButton(page, 'Add an attachment').click();
  await app.pickFiles([createTestFile('Lieferschein Büro.txt', Buffer.from('Delivered'))], () =>
    page.getByRole('dialog').getByText('Files', {exact: true}).click(),
  );
  await expect(page.getByText('1 KB · Waiting to send')).toBeVisible();

  await app.restartApp();
  await app.setOnline(true);

  await pollDocument(owner, id).toMatchObject({
    attachments: [{fileName: 'Lieferschein Büro.txt', sizeBytes: 9}],
  });
});
