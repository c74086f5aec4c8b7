import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {calculateTotalBytes} from '../../domain/clips/clip';
import {MAX_CLIP_COUNT, selectExpiredClips} from '../../domain/clips/retention';
import {useServices} from '../../services/ServicesContext';
import type {Settings} from '../../services/settings/settingsStore';
import {Card} from '../../shared/components/Card';
import {ListRow} from '../../shared/components/ListRow';
import {useDialog} from '../../shared/dialog/useDialog';
import {formatMegabytes} from '../../shared/format/formatMegabytes';
import {ChoiceSetting} from './ChoiceSetting';
import {useSetting} from './useSetting';

type RetentionDays = Settings['clipRetentionDays'];

const RETENTION_CHOICES: RetentionDays[] = [7, 30, 90, null];

export function ClipsSection(): ReactElement {
  const {t} = useTranslation();
  const {clips: library, clock} = useServices();
  const {confirm} = useDialog();
  const clips = useStore(library.store, state => state.clips);
  const [retentionDays, setRetentionDays] = useSetting('clipRetentionDays');

  /** A shorter retention deletes clips at once, so the user confirms it. */
  async function selectRetention(days: RetentionDays): Promise<void> {
    const count = selectExpiredClips(clips, days, clock.now()).length;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        icon: Trash2,
        tone: 'danger',
        title: t('settings.clips.expireTitle', {count}),
        message: t('settings.clips.expireMessage', {days}),
        confirmLabel: t('common.delete'),
      }));
    if (isConfirmed) {
      setRetentionDays(days);
    }
  }

  return (
    <Card title={t('settings.clips.title')}>
      <ListRow
        icon={HardDrive}
        tone="accent"
        title={t('settings.clips.storage')}
        caption={t('settings.clips.storageValue', {
          size: formatMegabytes(calculateTotalBytes(clips)),
          clipCount: clips.length,
          maxClipCount: MAX_CLIP_COUNT,
        })}
      />
      <ChoiceSetting
        title={t('settings.clips.retention')}
        caption={t('settings.clips.retentionCaption')}
        options={RETENTION_CHOICES.map(days => ({
          value: days,
          label: days === null ? t('settings.clips.unlimited') : t('settings.clips.days', {days}),
        }))}
        selectedValue={retentionDays}
        onSelect={selectRetention}
      />
    </Card>
  );
}
