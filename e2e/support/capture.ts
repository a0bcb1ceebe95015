import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';
import {scaleText} from './textScale';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots';
// The last viewport and color scheme are the defaults, so a capture restores them.
const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const LARGE_FONT_SCALE = 2;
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

async function saveScreenshot(
  page: Page,
  fileName: string,
  {scrollTo}: CaptureOptions,
) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (scrollTo) {
    await scrollTo.scrollIntoViewIfNeeded();
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
  await page.screenshot({path: `${OUTPUT_DIRECTORY}/${fileName}.png`});
}

/** Saves the current state in each color scheme and viewport and with large text, and runs axe. */
export async function captureScreen(
  page: Page,
  name: string,
  options: CaptureOptions = {},
) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveScreenshot(
        page,
        `${name}-${colorScheme}-${viewport.width}`,
        options,
      );
    }
    expect
      .soft(await findSeriousViolations(page), `axe: ${name}, ${colorScheme}`)
      .toEqual([]);
  }
  const resetTextScale = await scaleText(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, `${name}-large-text`, options);
  await resetTextScale();
}
