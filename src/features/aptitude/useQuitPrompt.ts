import {useNavigation, usePreventRemove} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import SaveOff from 'lucide-react-native/icons/save-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CheckState} from '../../services/aptitude/AptitudeCheck';
import {useDialog} from '../../shared/dialog/useDialog';

function hasProgress(state: CheckState): boolean {
  if (state.status === 'running') {
    return state.flow.test !== 'cognition' || state.flow.step.name !== 'instruction';
  }
  return state.status === 'saveFailed';
}

/** Asks before the user leaves answers or an unsaved result. Returns whether it is asking. */
export function useQuitPrompt(state: CheckState): boolean {
  const {t} = useTranslation();
  const {confirm} = useDialog();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  function confirmQuit(): Promise<boolean> {
    return state.status === 'saveFailed'
      ? confirm({
          icon: SaveOff,
          tone: 'danger',
          title: t('aptitude.unsaved.quitTitle'),
          message: t('aptitude.unsaved.quitMessage'),
          confirmLabel: t('aptitude.unsaved.quitConfirm'),
        })
      : confirm({
          icon: Pause,
          tone: 'danger',
          title: t('aptitude.quit.title'),
          message: t('aptitude.quit.message'),
          confirmLabel: t('aptitude.quit.confirm'),
          cancelLabel: t('aptitude.quit.cancel'),
        });
  }

  usePreventRemove(hasProgress(state), async ({data}) => {
    if (isAsking) {
      return;
    }
    setIsAsking(true);
    if (await confirmQuit()) {
      navigation.dispatch(data.action);
    }
    setIsAsking(false);
  });

  return isAsking;
}
