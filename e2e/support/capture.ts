import {expect, type Locator, type Page} from '@playwright/test';

export type CameraCondition = 'normal' | 'denied' | 'broken' | 'dark' | 'blurred';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function setCameraCondition(page: Page, condition: CameraCondition): Promise<void> {
  return page.evaluate(value => localStorage.setItem('previewCamera.condition', value), condition);
}

export async function openCamera(
  page: Page,
  mode: 'Single' | 'Multi-page' | 'Batch',
): Promise<void> {
  await getButton(page, 'Scan').click();
  await page.getByRole('radio', {name: mode}).click();
}

/** Presses the shutter of multi-page or batch mode until the counter shows `shotCount`. */
export async function takeShots(page: Page, shotCount: number, firstShotNumber = 1): Promise<void> {
  for (let shotNumber = firstShotNumber; shotNumber <= shotCount; shotNumber++) {
    await page.getByRole('button', {name: /^(Take photo|Add page)$/}).click();
    await expect(
      page.getByRole('button', {name: new RegExp(`^${shotNumber} \\w+ scanned`)}),
    ).toBeVisible();
  }
}

/** Leaves the pointer down. */
export async function dragCorner(
  page: Page,
  label: string,
  offset: {x: number; y: number},
): Promise<void> {
  const handle = page.getByLabel(label);
  await handle.hover();
  const {x, y, width, height} = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {steps: 4});
}
