import {Emitter} from '../../src/domain/Emitter';
import type {AppLifecycle} from '../../src/ports/AppLifecycle';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';

export class FakeAppLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly changes = new Emitter<boolean>();

  isInForeground(): boolean {
    return this.isForeground;
  }

  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isInForeground: boolean): void {
    this.isForeground = isInForeground;
    this.changes.emit(isInForeground);
  }
}
