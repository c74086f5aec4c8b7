import type {Page} from 'playwright-core';
import {PHONE_VIEWPORT} from '../browser/PhonePage';

const SETTLE_MS = 450;
const MAX_HEIGHT = 1700;

const VARIANTS = [
  {name: 'light', colorScheme: 'light', fontScale: 1, viewport: PHONE_VIEWPORT, isExtended: false},
  {name: 'dark', colorScheme: 'dark', fontScale: 1, viewport: PHONE_VIEWPORT, isExtended: true},
  {
    name: 'large',
    colorScheme: 'light',
    fontScale: 2,
    viewport: {width: 320, height: 640},
    isExtended: true,
  },
] as const;

type Variant = (typeof VARIANTS)[number];

async function applyVariant(
  page: Page,
  {colorScheme, fontScale, viewport}: Variant,
  isLandscape: boolean,
): Promise<void> {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(
    isLandscape ? {width: viewport.height, height: viewport.width} : viewport,
  );
  await page.evaluate(scale => window.setFontScale(scale), fontScale);
}

/** Makes the viewport tall enough to show what would otherwise need scrolling. */
async function extendViewport(page: Page, {viewport}: Variant): Promise<void> {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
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

/** Returns one PNG per variant name. A page that the scene has turned to landscape stays so. */
export async function captureVariants(page: Page): Promise<Map<string, Buffer>> {
  const {width, height} = page.viewportSize() ?? PHONE_VIEWPORT;
  const isLandscape = width > height;
  const images = new Map<string, Buffer>();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant, isLandscape);
    await page.waitForTimeout(SETTLE_MS);
    if (variant.isExtended && !isLandscape) {
      await extendViewport(page, variant);
    }
    images.set(variant.name, await page.screenshot());
  }
  await applyVariant(page, VARIANTS[0], isLandscape);
  return images;
}
