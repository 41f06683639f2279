import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** A phone's screen reader scrolls a `ScrollView` without focusing it. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
/** react-native-web removes the role of a modal that another one covers. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

/** Lists the screen's WCAG A and AA violations and, in the app, its undersized touch targets. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in `page`. The default mode opens a second page, which blurs the first.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({iframes: false, resultTypes: ['violations']})
    .exclude(COVERED_MODAL_SELECTOR)
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const smallTargets = await page.evaluate(() => window.slipstack?.listSmallTouchTargets() ?? []);
  return [
    ...violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} in ${node.html}`),
    ),
    ...smallTargets.map(description => `target-size: ${description}`),
  ];
}
