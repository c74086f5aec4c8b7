import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {useCompactLayout} from '../theme/useCompactLayout';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface BannerProps {
  /** Decorative: it gives its room to the text in the compact layout. */
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

/** A tinted notice. A `danger` banner is announced by screen readers. */
export function Banner({
  icon: Icon,
  tone = 'primary',
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const colors = usePalette()[tone];
  const isCompact = useCompactLayout();
  return (
    <View
      aria-live={tone === 'danger' ? 'polite' : 'off'}
      style={[styles.banner, {backgroundColor: colors.tint}, action && styles.bannerWithAction]}>
      {!isCompact && <Icon color={colors.text} size={22} />}
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
        {action && (
          <Touchable {...action}>
            <AppText variant="bodyStrong" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.lg},
  bannerWithAction: {paddingBottom: 0},
  texts: {flex: 1, justifyContent: 'center'},
  actionLabel: {paddingVertical: SPACING.sm, textDecorationLine: 'underline'},
});
