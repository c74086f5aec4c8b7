import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {Button} from './Button';

interface StateViewProps {
  /** Omit it for a loading state. */
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: {label: string; onPress: () => void};
  children?: ReactNode;
}

/** The loading, empty or error state of a screen or a list. */
export function StateView({
  icon: Icon,
  tone = 'primary',
  title,
  message,
  action,
  children,
}: StateViewProps): ReactElement {
  const colors = usePalette()[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.halo, {backgroundColor: `${colors.fill}12`}]}>
        <View style={[styles.disc, {backgroundColor: `${colors.fill}1F`}]}>
          {Icon ? (
            <Icon color={colors.text} size={48} />
          ) : (
            <ActivityIndicator color={colors.text} size="large" />
          )}
        </View>
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  halo: {marginBottom: SPACING.md, padding: SPACING.xl, borderRadius: RADIUS.pill},
  disc: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  action: {minWidth: 200, maxWidth: '100%', marginTop: SPACING.md, paddingHorizontal: SPACING.xxl},
});
