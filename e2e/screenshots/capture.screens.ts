import {dragCorner, getButton, openCamera, setCameraCondition, takeShots} from '../support/capture';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {VIEWPORTS} from '../support/viewports';

test.beforeEach(({app, owner}) => app.signIn(owner));

test('single scan', async ({page}) => {
  await openCamera(page, 'Single');
  await expect(page.getByText('Receipt found')).toBeVisible();
  await captureScreen(page, 'capture-camera');
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Crop')).toBeEnabled();
  await captureScreen(page, 'capture-review');
  await getButton(page, 'Crop').click();
  await captureScreen(page, 'capture-crop');
  await dragCorner(page, 'Top left corner', {x: 4, y: 6});
  await captureScreen(page, 'capture-magnifier', [['phone', 'light']]);
  await page.mouse.up();
  await getButton(page, 'Apply').click();
  await getButton(page, 'Rotate').click();
  await expect(getButton(page, 'Crop')).toBeEnabled();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'capture-leave');
});

test('multi-page scan', async ({app, page}) => {
  await openCamera(page, 'Multi-page');
  await takeShots(page, 2);
  await setCameraCondition(page, 'blurred');
  await takeShots(page, 3, 3);
  await page.getByRole('button', {name: 'Review'}).click();
  await expect(page.getByText('Page 3 looks blurred')).toBeVisible();
  await captureScreen(page, 'capture-pages');
  await page.setViewportSize({width: 740, height: 360});
  await page.screenshot({path: 'screenshots/capture-pages-landscape.png', animations: 'disabled'});
  await page.setViewportSize(VIEWPORTS.phone);
  await getButton(page, 'Keep it').click();
  await expect(page.getByText('Page 3 looks blurred')).toBeHidden();
  await app.restartApp();
  await captureScreen(page, 'capture-unfinished');
  await getButton(page, 'Resume scan').click();
  await captureScreen(page, 'capture-resume');
});

test('batch', async ({page}) => {
  await openCamera(page, 'Batch');
  await takeShots(page, 2);
  await captureScreen(page, 'capture-batch');
  await setCameraCondition(page, 'dark');
  await takeShots(page, 3, 3);
  await expect(page.getByText('Receipt 3 looks too dark')).toBeVisible();
  await captureScreen(page, 'capture-dark');
});

test('the page limit and deleting a page', async ({page}) => {
  // A static import would cache the module as CommonJS, and the document fixtures import it as ESM.
  const {MAX_PAGE_COUNT} = await import('../../server/src/domain/limits.ts');
  await openCamera(page, 'Multi-page');
  await takeShots(page, MAX_PAGE_COUNT);
  await captureScreen(page, 'capture-limit');
  await page.getByRole('button', {name: 'Review'}).click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'capture-delete');
});

test('a full disk', async ({page}) => {
  await openCamera(page, 'Batch');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exhausted', 'QuotaExceededError');
    };
  });
  await getButton(page, 'Take photo').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'capture-full-disk');
});

test('no camera', async ({page}) => {
  await setCameraCondition(page, 'denied');
  await getButton(page, 'Scan').click();
  await captureScreen(page, 'capture-permission');
  await getButton(page, 'Close').click();
  await setCameraCondition(page, 'broken');
  await getButton(page, 'Scan').click();
  await captureScreen(page, 'capture-failure');
});
