import PencilOff from 'lucide-react-native/icons/pencil-off';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import type {Destination} from '../../domain/navigation/destination';
import {useServices} from '../../services/ServicesContext';
import {useDialog} from '../../shared/dialog/useDialog';
import {useToast} from '../../shared/dialog/useToast';
import {DestinationMenu, type DestinationAction} from './DestinationMenu';
import {RenameSheet} from './RenameSheet';

/** Returns a function that shows a destination's menu and carries out the chosen action. */
export function useEditDestination(): (destination: Destination) => Promise<void> {
  const {t} = useTranslation();
  const {destinations} = useServices();
  const {confirm, showSheet} = useDialog();
  const {showSuccess, trySave} = useToast();

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      icon: PencilOff,
      tone: 'warning',
      title: t('navigate.edit.discardTitle'),
      confirmLabel: t('auth.discard.confirm'),
      cancelLabel: t('auth.discard.cancel'),
    });
  }

  /** The sheet opens again with the typed text after a failed save or an unintended dismissal. */
  async function rename(destination: Destination, initialText = destination.label): Promise<void> {
    let text = initialText;
    const label = await showSheet<string>(close => (
      <RenameSheet
        initialText={initialText}
        onChangeText={newText => (text = newText)}
        onClose={close}
      />
    ));
    const isFinished =
      label === null
        ? text === destination.label || (await confirmDiscard())
        : trySave(() => destinations.rename(destination.id, label));
    if (!isFinished) {
      await rename(destination, text);
    }
  }

  async function setHome({id, label}: Destination): Promise<void> {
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
