import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EVENT_TYPES, type EventCounts, type EventType} from '../../domain/drive/drive';
import {SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeContext';
import {useCompactLayout} from '../theme/useCompactLayout';
import {AppText} from './AppText';
import {EVENT_ICONS} from './eventIcons';

interface EventBreakdownProps {
  counts: EventCounts;
  pointsLost?: EventCounts;
}

/** One row per event type, with its count and, for a single drive, the points lost. */
export function EventBreakdown({counts, pointsLost}: EventBreakdownProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      {EVENT_TYPES.map(type => (
        <EventRow key={type} type={type} count={counts[type]} pointsLost={pointsLost?.[type]} />
      ))}
      <AppText variant="caption" tone="neutral">
        {t('common.eventRow.speedingNote')}
      </AppText>
    </View>
  );
}

interface EventRowProps {
  type: EventType;
  count: number;
  pointsLost?: number;
}

function EventRow({type, count, pointsLost}: EventRowProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const isCompact = useCompactLayout();
  const Icon = EVENT_ICONS[type];
  const name = t(`common.events.${type}`);
  const tone = count > 0 ? undefined : 'neutral';
  const labelParts = [
    name,
    t('common.eventRow.times', {count}),
    pointsLost ? t('common.eventRow.pointsLost', {count: pointsLost}) : '',
  ];
  return (
    <View accessible aria-label={labelParts.filter(Boolean).join(', ')} style={styles.row}>
      <View style={[styles.name, isCompact && styles.compactName]}>
        {!isCompact && <Icon color={palette[tone ?? 'warning'].text} size={20} />}
        <AppText tone={tone}>{name}</AppText>
      </View>
      <AppText variant="bodyStrong" tone={tone}>
        {t('common.eventRow.count', {value: count})}
      </AppText>
      {pointsLost !== undefined && (
        <AppText
          variant="bodyStrong"
          tone={pointsLost > 0 ? 'danger' : 'neutral'}
          style={styles.points}>
          {pointsLost > 0 ? t('common.eventRow.points', {value: pointsLost}) : '–'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  name: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  compactName: {flexBasis: '100%'},
  points: {minWidth: 56, textAlign: 'right'},
});
