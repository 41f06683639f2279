import path from 'node:path';
import {expect, type Page} from '@playwright/test';
import sharp from 'sharp';
import {listAccessibilityViolations} from './accessibility';
import {type ViewportName, VIEWPORTS} from './viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 350;
const OVERVIEW_GAP = 16;

/** A regular expression that selects variants by name, such as `dark|200`. */
const VARIANT_PATTERN = new RegExp(process.env.VARIANTS ?? '');

type Variant = [viewportName: ViewportName, colorScheme: 'light' | 'dark', textPercent?: number];

/** For a document opened from the list, which a wide window moves to the detail pane. */
export const PHONE_VARIANTS: Variant[] = [
  ['phone', 'light'],
  ['phone', 'dark'],
  ['small', 'light'],
  ['phone', 'light', 200],
];
const DEFAULT_VARIANTS: Variant[] = [...PHONE_VARIANTS, ['tablet', 'light']];

async function setTextSize(page: Page, textPercent = 100): Promise<void> {
  // The server's web pages have no preview controls.
  await page.evaluate(fontScale => window.slipstack?.setFontScale(fontScale), textPercent / 100);
}

/**
 * Saves the current screen as `screenshots/<name>/<variant>.png` for each variant, and all variants
 * side by side as `screenshots/<name>.png`. An accessibility violation fails the test at its end.
 */
export async function captureScreen(
  page: Page,
  name: string,
  variants = DEFAULT_VARIANTS,
): Promise<void> {
  const originalViewport = page.viewportSize() ?? VIEWPORTS.phone;
  const images = [];
  let width = OVERVIEW_GAP;
  for (const variant of variants.filter(other => VARIANT_PATTERN.test(other.join('-')))) {
    const [viewportName, colorScheme, textPercent] = variant;
    const variantName = variant.join('-');
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await page.emulateMedia({colorScheme});
    await setTextSize(page, textPercent);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const input = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, name, `${variantName}.png`),
    });
    // Larger text changes no role or colour, and makes no target smaller.
    if (textPercent === undefined) {
      expect.soft(await listAccessibilityViolations(page), `${name}/${variantName}`).toEqual([]);
    }
    images.push({input, left: width, top: OVERVIEW_GAP});
    width += VIEWPORTS[viewportName].width + OVERVIEW_GAP;
  }
  await setTextSize(page);
  await page.setViewportSize(originalViewport);
  await page.emulateMedia({colorScheme: 'light'});

  const height = VIEWPORTS.phone.height + 2 * OVERVIEW_GAP;
  await sharp({create: {width, height, channels: 3, background: '#9aa0a6'}})
    .composite(images)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
