import path from 'node:path';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {type ViewportName, VIEWPORTS} from './viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 350;
const OVERVIEW_GAP = 16;

type Variant = [ViewportName, 'light' | 'dark'];

const DEFAULT_VARIANTS: Variant[] = [
  ['phone', 'light'],
  ['phone', 'dark'],
  ['small', 'light'],
  ['tablet', 'light'],
];

/**
 * Saves the current screen as `screenshots/<name>/<viewport>-<scheme>.png` for each variant, and
 * all variants side by side as `screenshots/<name>.png`.
 */
export async function captureScreen(
  page: Page,
  name: string,
  variants = DEFAULT_VARIANTS,
): Promise<void> {
  const originalViewport = page.viewportSize() ?? VIEWPORTS.phone;
  const images = [];
  let width = OVERVIEW_GAP;
  for (const [viewportName, colorScheme] of variants) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const input = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, name, `${viewportName}-${colorScheme}.png`),
    });
    images.push({input, left: width, top: OVERVIEW_GAP});
    width += VIEWPORTS[viewportName].width + OVERVIEW_GAP;
  }
  await page.setViewportSize(originalViewport);
  await page.emulateMedia({colorScheme: 'light'});

  const height = VIEWPORTS.phone.height + 2 * OVERVIEW_GAP;
  await sharp({create: {width, height, channels: 3, background: '#9aa0a6'}})
    .composite(images)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
