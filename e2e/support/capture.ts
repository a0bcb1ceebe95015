import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots';
// The last viewport and color scheme are the defaults, so a capture restores them.
const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
// Lists measure themselves over several frames and emit no event when they finish.
const LAYOUT_DELAY_MS = 300;

interface CaptureOptions {
  /** Scrolled into view before each screenshot. */
  scrollTo?: Locator;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    // The title belongs to the preview's page. The phone app has no document.
    .disableRules('document-title')
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.replace(
            / (class|style)="[^"]*"/g,
            '',
          )} ${failureSummary}`,
      ),
    );
}

/** Saves the current state in both color schemes and viewports, and checks it with axe. */
export async function captureScreen(
  page: Page,
  name: string,
  {scrollTo}: CaptureOptions = {},
) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      if (scrollTo) {
        await scrollTo.scrollIntoViewIfNeeded();
        await page.waitForTimeout(LAYOUT_DELAY_MS);
      }
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}-${viewport.width}.png`,
      });
    }
    expect
      .soft(await findSeriousViolations(page), `axe: ${name}, ${colorScheme}`)
      .toEqual([]);
  }
}
