import type {Page} from 'playwright-core';
import {PHONE_VIEWPORT} from './PhonePage';

export interface DisplayVariant {
  colorScheme: 'light' | 'dark';
  fontScale: number;
  /** In portrait. */
  viewport: {width: number; height: number};
}

export const DISPLAY_VARIANTS = {
  light: {colorScheme: 'light', fontScale: 1, viewport: PHONE_VIEWPORT},
  dark: {colorScheme: 'dark', fontScale: 1, viewport: PHONE_VIEWPORT},
  large: {colorScheme: 'light', fontScale: 2, viewport: {width: 320, height: 640}},
} satisfies Record<string, DisplayVariant>;

export function isLandscape(page: Page): boolean {
  const {width, height} = page.viewportSize() ?? PHONE_VIEWPORT;
  return width > height;
}

/** A page in landscape stays in landscape. */
export async function applyDisplayVariant(
  page: Page,
  {colorScheme, fontScale, viewport}: DisplayVariant,
): Promise<void> {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(
    isLandscape(page) ? {width: viewport.height, height: viewport.width} : viewport,
  );
  await page.evaluate(scale => window.setFontScale(scale), fontScale);
}
