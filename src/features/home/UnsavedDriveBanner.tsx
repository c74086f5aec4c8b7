import HardDrive from 'lucide-react-native/icons/hard-drive';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {Banner} from '../../shared/components/Banner';
import {useToast} from '../../shared/dialog/useToast';

export function UnsavedDriveBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const toast = useToast();
  const hasUnsavedDrive = useStore(recorder.store, state => state.unsavedOutcome !== null);

  function retrySave(): void {
    if (!recorder.retrySave()) {
      toast.showFailure(t('common.saveFailed'));
    }
  }

  return hasUnsavedDrive ? (
    <Banner
      icon={HardDrive}
      tone="danger"
      title={t('home.unsaved.title')}
      message={t('home.unsaved.message')}
      action={{label: t('common.retry'), onPress: retrySave}}
    />
  ) : null;
}
