import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {ServiceHost} from '../../services/ServiceHost';
import {useToast} from '../../shared/dialog/useToast';

/** Confirms a deletion. It is mounted above the screens, because a deletion replaces them all. */
export function DataDeletedToast({host}: {host: ServiceHost}): null {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  useEffect(
    () =>
      host.current.subscribe((_, previous) => {
        const isAccountDeleted = previous.services.account.state.getState().phase === 'deleting';
        showSuccess(t(isAccountDeleted ? 'auth.deleting.done' : 'auth.moved.eraseDone'));
      }),
    [host, showSuccess, t],
  );
  return null;
}
