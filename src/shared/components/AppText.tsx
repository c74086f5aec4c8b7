import type {ReactElement} from 'react';
import {Platform, Text, type TextProps} from 'react-native';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {getMaxFontScale, TYPOGRAPHY, type TextVariant} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is secondary text. Without a tone the text has the main text colour. */
  tone?: Tone;
  /** For text on a solid or a gradient. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  color,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const typography = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography.fontSize)}
      // React Native maps `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        typography,
        {color: color ?? (tone ? palette[tone].text : palette.text), flexShrink: 1},
        isCentered && {textAlign: 'center'},
        // iOS scales only the font, so a fixed line in a slightly lower frame never fits.
        textProps.adjustsFontSizeToFit && Platform.OS === 'ios' && {lineHeight: undefined},
        style,
      ]}
      {...textProps}
    />
  );
}
