import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import Video from 'lucide-react-native/icons/video';
import Zap from 'lucide-react-native/icons/zap';
import type {Clip} from '../../domain/clips/clip';
import {SECOND_MS} from '../../domain/units';
import {EVENT_ICONS} from '../../shared/components/eventIcons';
import type {Tone} from '../../shared/theme/palette';

interface ClipDescription {
  title: string;
  icon: LucideIcon;
  tone: Tone;
}

export function describeClip({trigger, event}: Clip, t: TFunction): ClipDescription {
  if (trigger === 'impact') {
    return {title: t('clips.trigger.impact'), icon: Zap, tone: 'danger'};
  }
  if (event) {
    return {title: t(`common.event.${event.type}`), icon: EVENT_ICONS[event.type], tone: 'warning'};
  }
  const title = t(`clips.trigger.${trigger}`);
  return trigger === 'interrupted'
    ? {title, icon: History, tone: 'neutral'}
    : {title, icon: Video, tone: 'primary'};
}

/** "30 s" */
export function formatClipLength({durationMs}: Clip, t: TFunction): string {
  return t('clips.seconds', {seconds: Math.max(Math.round(durationMs / SECOND_MS), 1)});
}
