import type {Unsubscribe} from './Unsubscribe';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same ID. */
  id: string;
  /** The Android channel; `name` is shown in the system settings. */
  channel: {id: 'family' | 'drive'; name: string};
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  data?: Record<string, string>;
}

export interface LocalNotifier {
  /** Shows nothing when the notification permission is denied. */
  display(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports the `data` of each pressed notification, including one that launched the app. */
  onPress(listener: (data: Record<string, string>) => void): Unsubscribe;
}
