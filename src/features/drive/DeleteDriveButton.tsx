import {useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Drive} from '../../domain/drive/drive';
import {deleteDrive} from '../../services/drives/deleteDrive';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../../shared/components/Button';
import {useDialog} from '../../shared/dialog/useDialog';
import {useToast} from '../../shared/dialog/useToast';

export function DeleteDriveButton({drive}: {drive: Drive}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const {confirm} = useDialog();
  const toast = useToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash2,
      tone: 'danger',
      title: t('drive.deletion.title'),
      message: t(drive.shared ? 'drive.deletion.sharedMessage' : 'drive.deletion.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && toast.trySave(() => deleteDrive(services, drive.id))) {
      navigation.goBack();
      toast.showSuccess(t('drive.deletion.done'));
    }
  }

  return (
    <Button
      label={t('drive.deletion.button')}
      variant="dangerLink"
      icon={Trash2}
      onPress={confirmDeletion}
    />
  );
}
