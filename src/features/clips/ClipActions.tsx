import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isProtected, type Clip} from '../../domain/clips/clip';
import {useServices} from '../../services/ServicesContext';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {useDialog} from '../../shared/dialog/useDialog';
import {useToast} from '../../shared/dialog/useToast';

export function ClipActions({clip, onDelete}: {clip: Clip; onDelete: () => void}): ReactElement {
  const {t} = useTranslation();
  const {clips} = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportClip(): Promise<void> {
    setIsExporting(true);
    try {
      await clips.share(clip);
    } catch (error) {
      console.warn(`Could not export clip ${clip.id}`, error);
      toast.showFailure(t('clips.player.exportFailed'));
    }
    setIsExporting(false);
  }

  async function deleteClip(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      icon: Trash,
      tone: 'danger',
      title: t('clips.player.deleteTitle'),
      message: t('clips.player.deleteBody'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      onDelete();
      clips.remove([clip]);
      toast.showSuccess(t('clips.player.deleteDone'));
    }
  }

  return (
    <>
      <Button
        label={t('clips.player.export')}
        icon={Share}
        isBusy={isExporting}
        onPress={exportClip}
      />
      {isProtected(clip) ? (
        <Banner icon={Lock} message={t('clips.player.protectedNote')} />
      ) : (
        <Banner
          icon={LockOpen}
          message={t('clips.player.unprotectedNote')}
          action={{
            label: t('clips.player.protect'),
            onPress: () => toast.trySave(() => clips.protect(clip)),
          }}
        />
      )}
      <Button
        label={t('clips.player.delete')}
        variant="dangerLink"
        icon={Trash}
        onPress={deleteClip}
      />
    </>
  );
}
