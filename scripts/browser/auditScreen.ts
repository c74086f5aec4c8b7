import type {Locator, Page} from 'playwright-core';
import {LARGE_TOUCH_TARGET, TOUCH_TARGET} from '../../src/shared/theme/metrics';

// The callbacks of `evaluateAll` are sent to the page as source text, so each uses only its arguments.

/** react-native-web gives every pressable a `tabindex`, and marks each `Text` with `dir`. */
const CONTROL_SELECTOR = '[tabindex="0"], button, input, textarea, [role="slider"]';
const TEXT_SELECTOR = 'div[dir="auto"], h1[dir="auto"]';
const EMERGENCY_NUMBER_PATTERN = /\b11[09]\b/;

/** Leaves out the screens that stay mounted behind the current one. */
function findVisible(page: Page, selector: string): Locator {
  return page.locator(`:is(${selector}):not([aria-hidden="true"] *)`).filter({visible: true});
}

async function auditControls(page: Page): Promise<string[]> {
  // React Navigation sets the document's title to the name of the current route.
  const isDriveScreen = (await page.title()) === 'Drive';
  const controls = await findVisible(page, CONTROL_SELECTOR).evaluateAll(
    (elements: HTMLElement[]) =>
      elements.map(element => ({
        hasRole: element.matches('[role], button, input, textarea'),
        label: element.getAttribute('aria-label')?.trim() ?? '',
        text: element.innerText,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
  );
  return controls.flatMap(({hasRole, label, text, size}) => {
    const isLarge = isDriveScreen || EMERGENCY_NUMBER_PATTERN.test(label);
    const minSize = isLarge ? LARGE_TOUCH_TARGET : TOUCH_TARGET;
    return [
      ...(hasRole ? [] : ['has no role']),
      ...(label === '' ? ['has no label'] : []),
      ...(size < minSize ? [`has a ${size} dp target, expected at least ${minSize} dp`] : []),
    ].map(fault => `control "${label || text}" ${fault}`);
  });
}

/** Text must fit the screen, its control and each clipping ancestor, unless scrolling reveals it. */
function findClippedTexts(elements: HTMLElement[]): string[] {
  const tolerance = 1.5;
  return elements
    .filter(element => {
      const box = element.getBoundingClientRect();
      let isClipped = box.left < -tolerance || box.right > window.innerWidth + tolerance;
      isClipped ||= element.scrollWidth > element.clientWidth + tolerance;
      // Glyphs can exceed their line box, so only half a line or more counts.
      const halfLineHeight = parseFloat(getComputedStyle(element).fontSize) / 2;
      isClipped ||= element.scrollHeight > element.clientHeight + halfLineHeight;
      let canScroll = false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const style = getComputedStyle(parent);
        canScroll ||= style.overflowY === 'auto';
        if (style.overflowX === 'hidden' || parent.matches('button, [tabindex="0"]')) {
          const bounds = parent.getBoundingClientRect();
          const excessX = Math.max(bounds.left - box.left, box.right - bounds.right);
          const excessY = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
          isClipped ||= excessX > tolerance || (!canScroll && excessY > tolerance);
        }
      }
      return isClipped;
    })
    .map(element => `text "${element.textContent}" is clipped`);
}

/** Latin words, and numbers up to the 11 digits of a Japanese phone number, must stay on one line. */
function findBrokenWords(elements: HTMLElement[]): string[] {
  return elements
    .flatMap(element => Array.from(element.childNodes))
    .filter(node => node instanceof Text)
    .flatMap(node =>
      Array.from(node.data.matchAll(/\b(?:[A-Za-z]{2,}|\d{2,11})\b/g))
        .filter(match => {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          return range.getClientRects().length > 1;
        })
        .map(match => `text "${node.data}" wraps inside "${match[0]}"`),
    );
}

/** Returns one line per accessibility or layout fault of the screen as it is rendered now. */
export async function auditScreen(page: Page): Promise<string[]> {
  const texts = findVisible(page, TEXT_SELECTOR);
  const findings = await Promise.all([
    auditControls(page),
    texts.evaluateAll(findClippedTexts),
    texts.evaluateAll(findBrokenWords),
  ]);
  return [...new Set(findings.flat())];
}
