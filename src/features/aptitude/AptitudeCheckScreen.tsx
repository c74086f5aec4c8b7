import {StackActions, useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {FlowEvent} from '../../domain/aptitude/checkFlow';
import {AptitudeCheck} from '../../services/aptitude/AptitudeCheck';
import {useServices} from '../../services/ServicesContext';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {useToast} from '../../shared/dialog/useToast';
import {CheckNotice} from './CheckNotice';
import {RunningCheck} from './RunningCheck';
import {UnsavedResult} from './UnsavedResult';
import {useQuitPrompt} from './useQuitPrompt';

export function AptitudeCheckScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showFailure} = useToast();
  const services = useServices();
  const [check] = useState(() => new AptitudeCheck(services, Math.random));
  const state = useStore(check.store);
  const dispatch = useCallback((event: FlowEvent) => check.dispatch(event), [check]);
  const isAskingToQuit = useQuitPrompt(state);
  // A pressed notification can open another screen above this one.
  const isPaused = !useIsFocused() || isAskingToQuit;

  useEffect(() => check.start(), [check]);
  useEffect(() => check.setPaused(isPaused), [check, isPaused]);
  useEffect(() => {
    if (state.status === 'saved') {
      navigation.dispatch(StackActions.replace('AptitudeResult', {resultId: state.resultId}));
      if (state.hasSharingFailed) {
        showFailure(t('aptitude.result.sharingFailed'));
      }
    }
  }, [navigation, showFailure, state, t]);

  function retrySave(): void {
    check.retrySave();
    if (check.store.getState().status === 'saveFailed') {
      showFailure(t('common.saveFailed'));
    }
  }

  function renderNotice(): ReactElement | null {
    switch (state.status) {
      case 'checkingSpeed':
        return (
          <StateView
            tone="accent"
            title={t('aptitude.notice.checkingSpeed.title')}
            message={t('aptitude.notice.checkingSpeed.message')}
          />
        );
      case 'speedUnknown':
        return <CheckNotice status={state.status} onAction={() => check.confirmNotDriving()} />;
      case 'blocked':
      case 'abortedByMovement':
      case 'abortedByLeaving':
        return <CheckNotice status={state.status} onAction={() => check.restart()} />;
      default:
        return null;
    }
  }

  if (state.status === 'running') {
    return <RunningCheck flow={state.flow} dispatch={dispatch} onClose={navigation.goBack} />;
  }
  if (state.status === 'saveFailed') {
    return <UnsavedResult result={state.result} onRetry={retrySave} onClose={navigation.goBack} />;
  }
  return (
    <Screen title={t('aptitude.title')} onClose={navigation.goBack}>
      {renderNotice()}
    </Screen>
  );
}
