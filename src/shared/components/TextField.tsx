import {useState, type ReactElement, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Palette} from '../theme/palette';
import {usePalette, useStyles} from '../theme/ThemeContext';
import {getMaxFontScale, TYPOGRAPHY} from '../theme/typography';
import {AppText} from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY.heading.fontSize)}
        placeholderTextColor={palette.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid]}
        {...inputProps}
      />
      {note !== undefined && (
        <AppText aria-live="polite" variant="caption" tone={error ? 'danger' : 'neutral'}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: {gap: SPACING.xs},
    input: {
      minHeight: 52,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.md,
      borderWidth: 1.5,
      borderColor: palette.neutral.fill,
      backgroundColor: palette.surface,
      color: palette.text,
      fontSize: TYPOGRAPHY.heading.fontSize,
    },
    focused: {borderColor: palette.primary.fill},
    invalid: {borderColor: palette.danger.fill},
  });
