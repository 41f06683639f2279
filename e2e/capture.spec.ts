import type {Page} from '@playwright/test';
import type {TestMember} from './support/backend';
import {dragCorner, getButton, openCamera, takeShots} from './support/capture';
import {expect, test} from './support/fixtures';
import {getUploadRows} from './support/uploads';

async function listDocuments({api, workspace}: TestMember) {
  return (await api.request('get', '/documents', {query: {workspaceId: workspace.id}})).items;
}

/** Returns the width of the reviewed page over its height, once it has been rendered. */
async function getPreviewAspectRatio(page: Page): Promise<number> {
  await expect(getButton(page, 'Crop')).toBeEnabled();
  return page
    .getByLabel('Preview of')
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth / image.naturalHeight);
}

test.beforeEach(({app, owner}) => app.signIn(owner));

test('sends three receipts that were batch-scanned offline, after a restart and a reconnect', async ({
  app,
  page,
  owner,
}) => {
  await app.setOnline(false);
  await openCamera(page, 'Batch');
  await takeShots(page, 3);
  await getButton(page, 'Done').click();
  await app.openTab('Uploads');
  await expect(getUploadRows(page, 'Queued')).toHaveCount(3);

  await app.restartApp();
  await app.openTab('Uploads');
  await expect(getUploadRows(page, 'Queued')).toHaveCount(3);
  await app.setOnline(true);

  await expect(getUploadRows(page, /Ready|Needs review/)).toHaveCount(3, {timeout: 45_000});
  const invoiceNumbers = (await listDocuments(owner)).map(({invoiceNumber}) => invoiceNumber);
  expect(invoiceNumbers.sort()).toEqual(['4471', '4472', '4473']);
});

test('makes one document of three pages in multi-page mode', async ({page, owner}) => {
  await openCamera(page, 'Multi-page');
  await takeShots(page, 3);

  await getButton(page, 'Done').click();

  await expect.poll(() => listDocuments(owner)).toMatchObject([{source: 'camera', pageCount: 3}]);
});

test('crops a photo to the receipt, then to corners that are dragged', async ({page}) => {
  await openCamera(page, 'Single');
  await expect(page.getByText('Receipt found')).toBeVisible();
  await getButton(page, 'Take photo').click();
  // The first generated receipt measures 640 × 745 pixels, and the photo 1080 × 1440.
  await expect.poll(() => getPreviewAspectRatio(page)).toBeCloseTo(640 / 745, 1);

  await getButton(page, 'Crop').click();
  for (const label of ['Bottom left corner', 'Bottom right corner']) {
    await dragCorner(page, label, {x: 0, y: -120});
    await page.mouse.up();
  }
  await getButton(page, 'Apply').click();

  await expect.poll(() => getPreviewAspectRatio(page)).toBeGreaterThan(1.2);
});
