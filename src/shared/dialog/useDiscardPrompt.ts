import {useNavigation, usePreventRemove} from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialog} from './useDialog';

/**
 * Asks before the user leaves a screen that holds typed text. Call the returned function after a
 * successful save, so that the next navigation does not ask.
 */
export function useDiscardPrompt(hasUnsavedText: boolean): () => void {
  const {t} = useTranslation();
  const {confirm} = useDialog();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedText, async ({data}) => {
    const canLeave =
      isSaved.current ||
      (await confirm({
        icon: PencilOff,
        tone: 'warning',
        title: t('auth.discard.title'),
        message: t('auth.discard.message'),
        confirmLabel: t('auth.discard.confirm'),
        cancelLabel: t('auth.discard.cancel'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
