import pTimeout from 'p-timeout';
import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type {BackgroundTask, TaskNotification} from '../ports/BackgroundTask';
import type {Clock} from '../ports/Clock';
import type {Unsubscribe} from '../ports/Unsubscribe';
import {NOTIFICATION_COLOR, NOTIFICATION_ICON} from './notificationAppearance';

const START_TIMEOUT_MS = 5000;

/**
 * How long the process keeps running after `stop`, to announce an automatic stop, write the last
 * clip and upload the result. Without the task, a locked Android phone runs no JavaScript timers
 * and iOS suspends the app. iOS grants about 30 s.
 */
const GRACE_PERIOD_MS = 25_000;

/**
 * Resolves when the task runs. The library's own promise resolves before the Android service has
 * started, and Android kills a process that stops a foreground service in that interval.
 */
function startService({title, body}: TaskNotification): Promise<void> {
  const taskStart = new Promise<void>((resolve, reject) => {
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
  return pTimeout(taskStart, {
    milliseconds: START_TIMEOUT_MS,
    message: `The foreground service did not start within ${START_TIMEOUT_MS} ms`,
  });
}

function replaceNotification({title, body}: TaskNotification): Promise<void> {
  return BackgroundService.updateNotification({taskTitle: title, taskDesc: body});
}

export function createBackgroundTask(clock: Clock): BackgroundTask {
  let isRunning = false;
  let cancelShutdown: Unsubscribe | null = null;

  function shutDown(): void {
    isRunning = false;
    BackgroundService.stop().catch(error => console.warn('Could not stop the service', error));
  }

  return {
    async start(notification) {
      cancelShutdown?.();
      await (isRunning ? replaceNotification(notification) : startService(notification));
      isRunning = true;
    },
    async stop(notification) {
      cancelShutdown?.();
      if (!isRunning) {
        shutDown();
        return;
      }
      cancelShutdown = clock.setTimeout(shutDown, GRACE_PERIOD_MS);
      // On iOS the first task expires during the drive, while location updates keep the app running.
      await (Platform.OS === 'ios' ? startService : replaceNotification)(notification);
    },
  };
}
