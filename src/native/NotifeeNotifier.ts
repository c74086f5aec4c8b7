import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {escape} from 'html-escaper';
import {Platform} from 'react-native';
import {Emitter} from '../domain/Emitter';
import type {LocalNotification, LocalNotifier} from '../ports/LocalNotifier';
import type {Unsubscribe} from '../ports/Unsubscribe';
import {NOTIFICATION_COLOR, NOTIFICATION_ICON} from './notificationAppearance';

type NotificationData = Record<string, string>;

/** Notifee parses the title and body as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escape(text).replaceAll('\n', '<br>') : text;
}

export class NotifeeNotifier implements LocalNotifier {
  private readonly presses = new Emitter<NotificationData>();
  /** The latest press that arrived while there was no listener. */
  private pendingPress: NotificationData | null = null;
  /** The press that launches the app arrives both as an event and as the initial notification. */
  private readonly pressedIds = new Set<string | undefined>();

  /** Must run while the bundle loads: Android delivers background events before any view exists. */
  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  async display({id, channel, title, body, data = {}}: LocalNotification): Promise<void> {
    this.pressedIds.delete(id);
    await notifee.createChannel({...channel, importance: AndroidImportance.HIGH, sound: 'default'});
    await notifee.displayNotification({
      id,
      title: formatText(title),
      body: formatText(body),
      data,
      android: {
        channelId: channel.id,
        smallIcon: NOTIFICATION_ICON,
        color: NOTIFICATION_COLOR,
        style: {type: AndroidStyle.BIGTEXT, text: formatText(body)},
        // Without a press action, a press does not open the app.
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    });
  }

  cancel(id: string): Promise<void> {
    return notifee.cancelNotification(id);
  }

  cancelAll(): Promise<void> {
    return notifee.cancelAllNotifications();
  }

  onPress(listener: (data: NotificationData) => void): Unsubscribe {
    const unsubscribe = this.presses.subscribe(listener);
    this.reportEarlierPress().catch(error =>
      console.warn('Could not read the initial notification', error),
    );
    return unsubscribe;
  }

  private async reportEarlierPress(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) {
      this.handlePress(initialNotification.notification);
    }
    this.emitPendingPress();
  }

  private handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      this.handlePress(detail.notification);
    }
  }

  private handlePress({id, data = {}}: Notification): void {
    if (!this.pressedIds.has(id)) {
      this.pressedIds.add(id);
      // `display` writes strings only.
      this.pendingPress = data as NotificationData;
      this.emitPendingPress();
    }
  }

  private emitPendingPress(): void {
    const data = this.pendingPress;
    if (data && this.presses.listenerCount > 0) {
      this.pendingPress = null;
      this.presses.emit(data);
    }
  }
}
