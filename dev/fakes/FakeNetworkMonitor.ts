import {Emitter} from '../../src/domain/Emitter';
import type {NetworkMonitor} from '../../src/ports/NetworkMonitor';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;

  private readonly changes = new Emitter<boolean>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    // netinfo delivers its first state asynchronously.
    Promise.resolve().then(() => this.changes.emit(this.isOnline));
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
