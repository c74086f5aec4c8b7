import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequiredContext} from '../useRequiredContext';
import {ToastContext} from './ToastHost';

interface Toaster {
  showSuccess(message: string): void;
  showFailure(message: string): void;
  /** Runs a write to local storage. When it throws, tells the user and returns false. */
  trySave(write: () => void): boolean;
}

export function useToast(): Toaster {
  const {t} = useTranslation();
  const showToast = useRequiredContext(ToastContext, 'ToastContext');
  return useMemo(
    () => ({
      showSuccess: message => showToast({kind: 'success', message}),
      showFailure: message => showToast({kind: 'failure', message}),
      trySave(write) {
        try {
          write();
          return true;
        } catch (error) {
          console.warn('A write to local storage failed', error);
          showToast({kind: 'failure', message: t('common.saveFailed')});
          return false;
        }
      },
    }),
    [showToast, t],
  );
}
