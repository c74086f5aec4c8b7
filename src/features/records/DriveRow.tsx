import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Drive} from '../../domain/drive/drive';
import {sum} from '../../domain/math';
import {useServices} from '../../services/ServicesContext';
import {useShareStatus} from '../../services/sharing/useShareStatus';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {ScoreRing} from '../../shared/components/ScoreRing';
import {formatDistance, joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {getScoreTone} from '../../shared/theme/resultTones';
import {usePalette} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {formatDriveName} from './formatDriveName';

const SHARE_STATUS_STYLES = {
  shared: {icon: Users, tone: 'primary'},
  waiting: {icon: Clock, tone: 'warning'},
  withdrawing: {icon: Clock, tone: 'warning'},
  refused: {icon: CircleAlert, tone: 'danger'},
} as const;

function ShareStatusLine({status}: {status: keyof typeof SHARE_STATUS_STYLES}): ReactElement {
  const {t} = useTranslation();
  const {icon: Icon, tone} = SHARE_STATUS_STYLES[status];
  return (
    <View style={styles.inline}>
      <Icon color={usePalette()[tone].text} size={16} />
      <AppText variant="caption" tone={tone}>
        {t(`sharing.status.${status}`)}
      </AppText>
    </View>
  );
}

function DriveCard({drive}: {drive: Drive}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const isCompact = useCompactLayout();
  const services = useServices();
  const {formatTime, formatVerdict} = useFormatter();
  const shareStatus = useShareStatus(services.sharing, {resultType: 'drive', resultId: drive.id});
  const {score} = drive;
  const name = formatDriveName(services, drive);
  const eventCount = sum(Object.values(drive.eventCounts));
  const facts = joinFacts(
    formatTime(drive.startedAt),
    formatDistance(drive.distanceKm),
    eventCount > 0 ? t('common.eventCount', {count: eventCount}) : t('records.noEvents'),
  );
  const labelParts = [
    name,
    score === null ? formatVerdict(score) : t('common.score.label', {score}),
    facts,
    ...(shareStatus === 'private' ? [] : [t(`sharing.status.${shareStatus}`)]),
  ];
  return (
    <Card
      action={{
        label: labelParts.join(', '),
        onPress: () => navigation.navigate('DriveResult', {driveId: drive.id}),
      }}
      style={[styles.card, !isCompact && styles.row]}>
      <ScoreRing score={score} size="small" />
      <View style={!isCompact && styles.textsInRow}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" tone="neutral">
          {facts}
        </AppText>
        <View style={styles.statuses}>
          <AppText variant="captionStrong" tone={getScoreTone(score)}>
            {formatVerdict(score)}
          </AppText>
          {shareStatus !== 'private' && <ShareStatusLine status={shareStatus} />}
        </View>
      </View>
      {!isCompact && (
        <View style={styles.inline}>
          {drive.mode === 'dashcam' && <Video color={palette.secondaryText} size={18} />}
          <ChevronRight color={palette.secondaryText} size={20} />
        </View>
      )}
    </Card>
  );
}

/**
 * Each query returns new objects, so rows compare by ID. Only `shared` changes on a saved drive,
 * and the card subscribes to that itself.
 */
export const DriveRow = memo(DriveCard, (previous, next) => previous.drive.id === next.drive.id);

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  textsInRow: {flex: 1},
  statuses: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  inline: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%'},
});
