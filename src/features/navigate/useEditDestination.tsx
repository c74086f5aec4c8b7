import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import type {Destination} from '../../domain/navigation/destination';
import {useServices} from '../../services/ServicesContext';
import {useDialog} from '../../shared/dialog/useDialog';
import {useToast} from '../../shared/dialog/useToast';
import {DestinationMenu, type DestinationAction} from './DestinationMenu';

/** Returns a function that shows a destination's menu and carries out the chosen action. */
export function useEditDestination(): (destination: Destination) => Promise<void> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {destinations} = useServices();
  const {confirm, showSheet} = useDialog();
  const {showSuccess, trySave} = useToast();

  function rename({id}: Destination): void {
    navigation.navigate('RenameDestination', {destinationId: id});
  }

  function setHome({id, label}: Destination): void {
    if (trySave(() => destinations.setHome(id))) {
      showSuccess(t('navigate.edit.homeSet', {label}));
    }
  }

  async function remove({id, label}: Destination): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      tone: 'danger',
      title: t('navigate.edit.deleteTitle'),
      message: t('navigate.edit.deleteMessage', {label}),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      trySave(() => destinations.remove(id));
    }
  }

  return async function editDestination(destination) {
    const action = await showSheet<DestinationAction>(close => (
      <DestinationMenu destination={destination} onClose={close} />
    ));
    if (action !== null) {
      await {rename, setHome, remove}[action](destination);
    }
  };
}
