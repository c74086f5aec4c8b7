import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isProtected, type Clip} from '../../domain/clips/clip';
import {findMunicipalityName} from '../../services/places/findMunicipalityName';
import {useServices} from '../../services/ServicesContext';
import {ListCard} from '../../shared/components/ListRow';
import {joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';
import {usePalette} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {describeClip, formatClipLength} from './describeClip';

export function ClipRow({clip, onPress}: {clip: Clip; onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const time = useFormatter().formatTime(clip.triggeredAt);
  const services = useServices();
  const townName = useCompactLayout() ? null : findMunicipalityName(services, clip.position);
  const description = describeClip(clip, t);
  const caption = joinFacts(time, formatClipLength(clip, t), ...(townName ? [townName] : []));
  const protection = isProtected(clip) ? [t('clips.protected')] : [];
  return (
    <ListCard
      {...description}
      caption={caption}
      label={[description.title, caption, ...protection].join(', ')}
      trailing={
        <>
          {isProtected(clip) && <Lock color={palette.primary.text} size={18} />}
          <ChevronRight color={palette.secondaryText} size={20} />
        </>
      }
      onPress={onPress}
    />
  );
}
