import {useNavigation} from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {FeedItem} from '../../domain/sharing/feedItem';
import {useServices} from '../../services/ServicesContext';
import {Card} from '../../shared/components/Card';
import {GradeBadge} from '../../shared/components/GradeBadge';
import {IconBadge} from '../../shared/components/IconBadge';
import {ListRow} from '../../shared/components/ListRow';
import {ScoreRing} from '../../shared/components/ScoreRing';
import {Chip} from '../../shared/components/Chip';
import {formatDistance, joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

export function FeedRow({item, isUnread}: {item: FeedItem; isUnread: boolean}): ReactElement {
  const {t} = useTranslation();
  const {formatTime, formatVerdict} = useFormatter();
  const navigation = useNavigation();
  const isCompact = useCompactLayout();
  const {links} = useServices().family;
  const name = useStore(links.store, () => links.find(item.activationId)?.name ?? item.senderName);
  const title = t(`family.feed.${item.type}`, {name});
  const time = formatTime(item.createdAt);
  const caption =
    item.type === 'drive'
      ? `${formatVerdict(item.score)}\n${joinFacts(time, formatDistance(item.distanceKm))}`
      : time;
  const unreadChip = isUnread ? <Chip label={t('family.feed.isNew')} tone="danger" /> : null;

  function describeResult(): string | null {
    if (item.type === 'aptitude') {
      return t('common.grade', {grade: item.grade});
    }
    return item.type === 'drive' && item.score !== null
      ? t('common.score.label', {score: item.score})
      : null;
  }

  function openSender(): void {
    if (item.type === 'watcherLinked') {
      navigation.navigate('Tabs', {screen: 'Family'}, {pop: true});
    } else {
      navigation.navigate('WatchedDriver', {driverId: item.senderId});
    }
  }

  const label = [isUnread && t('family.feed.isNew'), title, describeResult(), caption]
    .filter(Boolean)
    .join(', ');
  return (
    <Card action={{label, onPress: openSender}} style={styles.card}>
      {isCompact ? (
        <>
          <View style={styles.badges}>
            <FeedBadge item={item} />
            {unreadChip}
          </View>
          <ListRow title={title} caption={caption} />
        </>
      ) : (
        <ListRow
          title={title}
          caption={caption}
          leading={<FeedBadge item={item} />}
          trailing={unreadChip}
        />
      )}
    </Card>
  );
}

function FeedBadge({item}: {item: FeedItem}): ReactElement {
  switch (item.type) {
    case 'drive':
      return <ScoreRing score={item.score} size="small" />;
    case 'aptitude':
      return <GradeBadge grade={item.grade} />;
    case 'watcherLinked':
      return <IconBadge icon={UserCheck} tone="accent" size={52} />;
  }
}

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
  badges: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
