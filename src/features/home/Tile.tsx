import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {IconBadge} from '../../shared/components/IconBadge';
import {SPACING} from '../../shared/theme/metrics';
import type {Tone} from '../../shared/theme/palette';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

/** The narrowest screen on which two tiles each hold the icon beside six Japanese characters. */
const MIN_ROW_LAYOUT_WIDTH = 375;

interface TileProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  status: string;
  onPress: () => void;
}

export function Tile({icon, tone, title, status, onPress}: TileProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const isRow = useCompactLayout() || width / fontScale >= MIN_ROW_LAYOUT_WIDTH;
  return (
    <Card
      action={{label: `${title}, ${status}`, onPress}}
      style={[styles.tile, isRow && styles.row]}>
      <IconBadge icon={icon} tone={tone} size={38} />
      <View style={isRow && styles.textsInRow}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="neutral">
          {status}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  textsInRow: {flex: 1},
});
