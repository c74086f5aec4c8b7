import History from 'lucide-react-native/icons/history';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Clip} from '../../domain/clips/clip';
import {findMunicipalityName} from '../../services/places/findMunicipalityName';
import {useServices} from '../../services/ServicesContext';
import {Banner} from '../../shared/components/Banner';
import {Card} from '../../shared/components/Card';
import {ListRow} from '../../shared/components/ListRow';
import {joinFacts} from '../../shared/format/createFormatter';
import {formatMegabytes} from '../../shared/format/formatMegabytes';
import {useFormatter} from '../../shared/format/useFormatter';
import {MapPanel} from '../../shared/map/MapPanel';
import {SPACING} from '../../shared/theme/metrics';
import {describeClip} from './describeClip';

const MAP_HEIGHT = 160;

/** What happened, when and where. */
export function ClipDetails({clip}: {clip: Clip}): ReactElement {
  const {id, position, trigger, triggeredAt, triggerOffsetMs, sizeBytes} = clip;
  const {t} = useTranslation();
  const {formatFullDate, formatTime} = useFormatter();
  const townName = findMunicipalityName(useServices(), position);
  const {title, icon, tone} = describeClip(clip, t);
  const time = `${formatFullDate(triggeredAt)} ${formatTime(triggeredAt)}`;
  const caption = joinFacts(time, ...(townName ? [townName] : []), formatMegabytes(sizeBytes));
  const missingTriggerKey = trigger === 'interrupted' ? 'interruptedNote' : 'triggerMissing';
  return (
    <>
      {triggerOffsetMs === null && (
        <Banner icon={History} tone="warning" message={t(`clips.player.${missingTriggerKey}`)} />
      )}
      <Card style={styles.card}>
        <ListRow title={title} caption={caption} icon={icon} tone={tone} />
      </Card>
      {position ? (
        <MapPanel
          accessibilityLabel={t('clips.player.map')}
          height={MAP_HEIGHT}
          markers={[{id, position, icon, tone: 'danger', accessibilityLabel: title}]}
        />
      ) : (
        <Banner icon={MapPinOff} tone="neutral" message={t('clips.player.noPosition')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
});
