import type {TextStyle} from 'react-native';

export const TYPOGRAPHY = {
  timer: {fontSize: 72, lineHeight: 84, fontWeight: '800'},
  display: {fontSize: 34, lineHeight: 42, fontWeight: '800'},
  figure: {fontSize: 26, lineHeight: 32, fontWeight: '800'},
  title: {fontSize: 22, lineHeight: 29, fontWeight: '800'},
  heading: {fontSize: 18, lineHeight: 25, fontWeight: '700'},
  bodyStrong: {fontSize: 16, lineHeight: 23, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 23, fontWeight: '400'},
  captionStrong: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
  caption: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  label: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  /** For tab labels and chart axes, whose width is fixed. */
  small: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Reading text doubles with the system setting. Text that is already large grows less. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TYPOGRAPHY.timer.fontSize) {
    return 1;
  }
  if (fontSize >= TYPOGRAPHY.figure.fontSize || fontSize <= TYPOGRAPHY.small.fontSize) {
    return 1.25;
  }
  return Math.min(2, 32 / fontSize);
}
