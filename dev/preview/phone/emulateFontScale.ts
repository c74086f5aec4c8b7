import {Dimensions} from 'react-native';
import {getMaxFontScale} from '../../../src/shared/theme/typography';

/** react-native-web marks the outermost element of each `Text` and `TextInput` with `dir`. */
const TEXT_SELECTOR = '[dir="auto"]';

/**
 * A browser has no system font scale. This reports one through `Dimensions` and enlarges text as a
 * phone does. Returns the function that sets the scale.
 */
export function emulateFontScale(): (fontScale: number) => void {
  let currentScale = 1;
  const baseSizes = new WeakMap<HTMLElement, {fontSize: number; lineHeight: number}>();

  function scaleText(element: HTMLElement): void {
    const {fontSize, lineHeight} = baseSizes.get(element) ?? {
      fontSize: parseFloat(element.style.fontSize || getComputedStyle(element).fontSize),
      lineHeight: parseFloat(element.style.lineHeight),
    };
    baseSizes.set(element, {fontSize, lineHeight});
    const scale = Math.min(currentScale, getMaxFontScale(fontSize));
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = Number.isNaN(lineHeight) ? '' : `${lineHeight * scale}px`;
  }

  function scaleAllText(): void {
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(scaleText);
  }

  const observer = new MutationObserver(scaleAllText);
  // This listener is registered first, so it amends each new size before the app reads it.
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = currentScale;
  });

  return fontScale => {
    currentScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    scaleAllText();
    observer.disconnect();
    if (fontScale !== 1) {
      observer.observe(document.body, {childList: true, subtree: true});
    }
  };
}
