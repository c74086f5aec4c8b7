import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {SectionLabel} from './SectionLabel';
import {Touchable} from './Touchable';

interface CardProps {
  /** The small capital label at the top. */
  title?: string;
  /** Shown beside `title`. */
  accessory?: ReactNode;
  /** Tints the card. */
  tone?: Tone;
  /** Makes the whole card a button; it must then hold no other control. */
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({title, accessory, tone, action, style, children}: CardProps): ReactElement {
  const palette = usePalette();
  const colors = tone
    ? {backgroundColor: palette[tone].tint, borderColor: palette[tone].fill}
    : {backgroundColor: palette.surface, borderColor: palette.border};
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.header}>
          <SectionLabel>{title}</SectionLabel>
          {accessory}
        </View>
      )}
      {children}
    </>
  );
  return action ? (
    <Touchable {...action} style={[styles.card, colors, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, colors, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.lg, borderWidth: 1},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
