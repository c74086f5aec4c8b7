import type {Locator, Page} from 'playwright-core';
import {auditScreen} from '../browser/auditScreen';
import {
  applyDisplayVariant,
  DISPLAY_VARIANTS,
  isLandscape,
  type DisplayVariant,
} from '../browser/displayVariants';

const SETTLE_MS = 450;
const MAX_HEIGHT = 1700;

export interface Capture {
  variantName: string;
  image: Buffer;
  findings: string[];
}

/** Makes the viewport tall enough to show what the screen, or its open sheet, would scroll. */
async function extendViewport(page: Page, {viewport}: DisplayVariant): Promise<void> {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...(document.querySelector('[aria-modal="true"]') ?? document).querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => element.closest('[aria-hidden="true"]') === null)
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
  if (overflowHeight > 0) {
    const height = Math.min(viewport.height + overflowHeight, MAX_HEIGHT);
    await page.setViewportSize({...viewport, height});
    await page.waitForTimeout(SETTLE_MS);
  }
}

/** Audits and captures the screen in each variant. Only `light` keeps the phone's height. */
export async function captureVariants(page: Page, anchor?: Locator): Promise<Capture[]> {
  const captures: Capture[] = [];
  for (const [variantName, variant] of Object.entries(DISPLAY_VARIANTS)) {
    await applyDisplayVariant(page, variant);
    await page.waitForTimeout(SETTLE_MS);
    const findings = await auditScreen(page);
    if (variant !== DISPLAY_VARIANTS.light && !isLandscape(page)) {
      await extendViewport(page, variant);
    }
    await anchor?.evaluate(element => element.scrollIntoView({block: 'center'}));
    captures.push({variantName, findings, image: await page.screenshot()});
  }
  await applyDisplayVariant(page, DISPLAY_VARIANTS.light);
  return captures;
}
