import Unlink from 'lucide-react-native/icons/unlink';
import {useTranslation} from 'react-i18next';
import type {LinkedPerson} from '../../services/family/linkedPerson';
import {useServices} from '../../services/ServicesContext';
import {useDialog} from '../../shared/dialog/useDialog';
import {useToast} from '../../shared/dialog/useToast';

/** Returns a function that asks for confirmation and resolves to whether the link has ended. */
export function useUnlink(): (person: LinkedPerson) => Promise<boolean> {
  const {t} = useTranslation();
  const {confirm} = useDialog();
  const {showFailure, showSuccess} = useToast();
  const {links} = useServices().family;

  return async function confirmUnlink(person) {
    const isConfirmed = await confirm({
      icon: Unlink,
      tone: 'danger',
      title: t('family.unlink.title', {name: person.name}),
      message: t(`family.unlink.${person.role}Message`, {name: person.name}),
      confirmLabel: t('family.unlink.action'),
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await links.unlink(person);
      showSuccess(t('family.unlink.done'));
      return true;
    } catch {
      showFailure(t('family.unlink.failed'));
      return false;
    }
  };
}
