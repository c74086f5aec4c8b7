import pTimeout from 'p-timeout';
import BackgroundService from 'react-native-background-actions';
import type {BackgroundTask} from '../ports/BackgroundTask';
import {NOTIFICATION_COLOR, NOTIFICATION_ICON} from './notificationAppearance';

const START_TIMEOUT_MS = 5000;

/**
 * Resolves when the task runs. The library's own promise resolves before the Android service has
 * started, and Android kills a process that stops a foreground service in that interval.
 */
function startService(title: string, body: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const runUntilStopped = () => {
      resolve();
      // The service ends when this promise resolves, so only `stop` ends it.
      return new Promise<void>(() => {});
    };
    BackgroundService.start(runUntilStopped, {
      taskName: 'Drive',
      taskTitle: title,
      taskDesc: body,
      taskIcon: {name: NOTIFICATION_ICON, type: 'drawable'},
      color: NOTIFICATION_COLOR,
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
}

export function createBackgroundTask(): BackgroundTask {
  return {
    start: ({title, body}) =>
      pTimeout(startService(title, body), {
        milliseconds: START_TIMEOUT_MS,
        message: `The foreground service did not start within ${START_TIMEOUT_MS} ms`,
      }),
    stop: () => BackgroundService.stop(),
  };
}
