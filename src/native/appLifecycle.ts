import {AppState, type AppStateStatus} from 'react-native';
import type {AppLifecycle} from '../ports/AppLifecycle';

/** iOS reports `inactive` while the app is still visible, for example under a system prompt. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => isForegroundState(AppState.currentState),
    subscribe(listener) {
      let wasInForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', state => {
        const isInForeground = isForegroundState(state);
        if (isInForeground !== wasInForeground) {
          wasInForeground = isInForeground;
          listener(isInForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
