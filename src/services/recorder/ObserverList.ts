import type {Drive} from '../../domain/drive/drive';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {DriveObserver} from './DriveObserver';

type CallbackArguments = {
  [Name in keyof DriveObserver]-?: Parameters<NonNullable<DriveObserver[Name]>>;
};
type Callbacks = {[Name in keyof CallbackArguments]?: (...args: CallbackArguments[Name]) => void};

export class ObserverList {
  private readonly observers = new Set<Callbacks>();

  add(observer: DriveObserver): Unsubscribe {
    this.observers.add(observer);
    return () => {
      this.observers.delete(observer);
    };
  }

  /** Stops at the first observer that throws, and lets its error through. */
  notifyBeforeSave(drive: Drive): void {
    this.observers.forEach(observer => observer.onBeforeSave?.(drive));
  }

  /** An observer that throws affects neither the caller nor the others. */
  notify<Name extends keyof CallbackArguments>(name: Name, ...args: CallbackArguments[Name]): void {
    for (const observer of this.observers) {
      try {
        observer[name]?.(...args);
      } catch (error) {
        console.warn(`DriveObserver.${name} threw`, error);
      }
    }
  }
}
