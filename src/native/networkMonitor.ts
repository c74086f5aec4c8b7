import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../ports/NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe would send a request to Google every minute on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let isSubscribed = true;
      let wasOnline: boolean | null = null;

      async function reportState(isOnline: boolean): Promise<void> {
        // NetInfo reports a cached state synchronously, and a first state even after removal.
        await Promise.resolve();
        if (isSubscribed && isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      }

      const removeListener = NetInfo.addEventListener(state =>
        reportState(state.isConnected !== false),
      );
      return () => {
        isSubscribed = false;
        removeListener();
      };
    },
  };
}
