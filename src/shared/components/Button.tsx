import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {LARGE_TOUCH_TARGET, RADIUS, SPACING} from '../theme/metrics';
import {BRAND, type Palette} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {useCompactLayout} from '../theme/useCompactLayout';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type ButtonVariant =
  'primary' | 'danger' | 'tinted' | 'outline' | 'inverse' | 'link' | 'dangerLink';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Gives its room to the label in the compact layout. */
  icon?: LucideIcon;
  /** Draws the icon as a solid shape, for play and stop. */
  isIconFilled?: boolean;
  isLarge?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isIconFilled = false,
  isLarge = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const {color, ...surface} = getColors(palette)[isDisabled ? 'disabled' : variant];
  const isCompact = useCompactLayout();
  const isLink = variant === 'link' || variant === 'dangerLink';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isLink && styles.solid,
        isLarge && styles.large,
        !isCompact && styles.padded,
        surface,
        style,
      ]}>
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && !isCompact && Icon && (
        <Icon color={color} fill={isIconFilled ? color : 'none'} size={isLarge ? 24 : 20} />
      )}
      <AppText
        variant={isLarge ? 'title' : isLink ? 'bodyStrong' : 'heading'}
        color={color}
        isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

type ButtonColors = {color: string} & Pick<ViewStyle, 'backgroundColor' | 'borderColor'>;

function getColors(palette: Palette): Record<ButtonVariant | 'disabled', ButtonColors> {
  return {
    primary: {color: BRAND.onSolid, backgroundColor: BRAND.solidBlue},
    danger: {color: BRAND.onSolid, backgroundColor: BRAND.solidRed},
    tinted: {color: palette.primary.text, backgroundColor: palette.primary.tint},
    outline: {color: palette.text, backgroundColor: palette.surface, borderColor: palette.border},
    inverse: {color: BRAND.solidDeepBlue, backgroundColor: BRAND.onSolid},
    link: {color: palette.primary.text},
    dangerLink: {color: palette.danger.text},
    disabled: {color: palette.neutral.text, backgroundColor: palette.neutral.tint},
  };
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  padded: {paddingHorizontal: SPACING.lg},
  solid: {minHeight: 56},
  large: {minHeight: LARGE_TOUCH_TARGET, gap: SPACING.md},
});
