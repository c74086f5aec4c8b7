import {Dimensions} from 'react-native';
import {getMaxFontScale, TYPOGRAPHY} from '../../../src/shared/theme/typography';

function scaleLength(length: number, fontSize: number, fontScale: number): string {
  return `${length * Math.min(fontScale, getMaxFontScale(fontSize))}px !important`;
}

/**
 * react-native-web marks each `Text` with `dir` and writes its variant as an inline style. The rules
 * select by that style, so they follow an element whose variant changes.
 */
function createStyleSheet(fontScale: number): string {
  const textRules = Object.values(TYPOGRAPHY).map(
    ({fontSize, lineHeight}) => `[dir="auto"][style*="font-size: ${fontSize}px"] {
      font-size: ${scaleLength(fontSize, fontSize, fontScale)};
      line-height: ${scaleLength(lineHeight, fontSize, fontScale)};
    }`,
  );
  const {fontSize: inputFontSize} = TYPOGRAPHY.heading;
  const inputRule = `input {font-size: ${scaleLength(inputFontSize, inputFontSize, fontScale)}}`;
  return [...textRules, inputRule].join('\n');
}

/**
 * A browser has no system font scale. This reports one through `Dimensions` and enlarges text as a
 * phone does. Returns the function that sets the scale.
 */
export function emulateFontScale(): (fontScale: number) => void {
  let currentScale = 1;
  const styleElement = document.head.appendChild(document.createElement('style'));

  // This listener is registered first, so it amends each new size before the app reads it.
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = currentScale;
  });

  return fontScale => {
    currentScale = fontScale;
    styleElement.textContent = fontScale === 1 ? '' : createStyleSheet(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
