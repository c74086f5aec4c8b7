import {Emitter} from '../../src/domain/Emitter';
import type {LocalNotification, LocalNotifier} from '../../src/ports/LocalNotifier';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';
import type {FakePermissionGateway} from './FakePermissionGateway';

export class FakeLocalNotifier implements LocalNotifier {
  /** The notification shade. */
  displayed: LocalNotification[] = [];
  /** Counts every notification shown, including one that replaced another. */
  displayCount = 0;

  private readonly presses = new Emitter<Record<string, string>>();

  constructor(private readonly permissionGateway: FakePermissionGateway) {}

  async display(notification: LocalNotification): Promise<void> {
    if (this.permissionGateway.statuses.notifications === 'granted') {
      this.displayed = [...this.displayed.filter(({id}) => id !== notification.id), notification];
      this.displayCount += 1;
    }
  }

  async cancel(notificationId: string): Promise<void> {
    this.displayed = this.displayed.filter(({id}) => id !== notificationId);
  }

  async cancelAll(): Promise<void> {
    this.displayed = [];
  }

  onPress(listener: (data: Record<string, string>) => void): Unsubscribe {
    return this.presses.subscribe(listener);
  }

  press(notification: LocalNotification): void {
    this.cancel(notification.id);
    this.presses.emit(notification.data ?? {});
  }
}
