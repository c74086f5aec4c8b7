import History from 'lucide-react-native/icons/history';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Clip} from '../../domain/clips/clip';
import {Banner} from '../../shared/components/Banner';
import {ListCard} from '../../shared/components/ListRow';
import {joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';
import {MapPanel} from '../../shared/map/MapPanel';
import {describeClip, formatMegabytes} from './describeClip';
import {useTownName} from './useTownName';

const MAP_HEIGHT = 160;

/** What happened, when and where. */
export function ClipDetails({clip}: {clip: Clip}): ReactElement {
  const {id, position, trigger, triggeredAt, triggerOffsetMs, sizeBytes} = clip;
  const {t} = useTranslation();
  const {formatFullDate, formatTime} = useFormatter();
  const townName = useTownName(position);
  const {title, icon, tone} = describeClip(clip, t);
  const time = `${formatFullDate(triggeredAt)} ${formatTime(triggeredAt)}`;
  const caption = joinFacts(time, ...(townName ? [townName] : []), formatMegabytes(sizeBytes));
  const missingTriggerKey = trigger === 'interrupted' ? 'interruptedNote' : 'triggerMissing';
  return (
    <>
      {triggerOffsetMs === null && (
        <Banner icon={History} tone="warning" message={t(`clips.player.${missingTriggerKey}`)} />
      )}
      <ListCard title={title} caption={caption} icon={icon} tone={tone} />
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
