import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {useCompactLayout} from '../theme/useCompactLayout';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconBadge} from './IconBadge';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  caption?: string;
  /** Decorative: it gives its room to the text in the compact layout. */
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown in place of the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Replaces the title and caption for a screen reader. */
  label?: string;
}

function getLabel({label, title, caption}: ListRowProps): string {
  return label ?? [title, caption].filter(Boolean).join(', ');
}

function RowContent({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const isCompact = useCompactLayout();
  const chevron = onPress && <ChevronRight color={palette.secondaryText} size={20} />;
  return (
    <View style={styles.row}>
      {icon && !isCompact ? <IconBadge icon={icon} tone={tone} size={40} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" tone="neutral">
            {caption}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </View>
  );
}

/** A row inside a card. */
export function ListRow(props: ListRowProps): ReactElement {
  return props.onPress ? (
    <Touchable label={getLabel(props)} onPress={props.onPress}>
      <RowContent {...props} />
    </Touchable>
  ) : (
    <RowContent {...props} />
  );
}

/** A row that is its own card. */
export function ListCard(props: ListRowProps): ReactElement {
  const {onPress} = props;
  return (
    <Card action={onPress && {label: getLabel(props), onPress}} style={styles.card}>
      <RowContent {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: TOUCH_TARGET},
  texts: {flex: 1},
  card: {flexGrow: 1, padding: SPACING.md},
});
