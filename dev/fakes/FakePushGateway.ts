import type {Firestore} from 'firebase/firestore';
import {Emitter} from '../../src/domain/Emitter';
import {FirestorePushGateway} from '../../src/native/push/FirestorePushGateway';
import type {PushGateway, PushMessage} from '../../src/ports/PushGateway';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';
import {combineSubscriptions} from '../../src/services/combineSubscriptions';

/** Delivers messages in-process: those given to `deliver`, and those that the server writes. */
export class FakePushGateway implements PushGateway {
  /** While false, every message is dropped. */
  isAvailable = true;
  readonly deliveredMessages: PushMessage[] = [];

  private readonly messages = new Emitter<PushMessage>();
  private server: PushGateway | null = null;

  /** Relays the notification documents that the functions write to `firestore`. */
  connect(firestore: Firestore): PushGateway {
    this.server = new FirestorePushGateway(firestore);
    return this;
  }

  register(token: string): void {
    this.server?.register(token);
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    const stopRelay = this.server?.onMessage(message => this.deliver(message));
    return combineSubscriptions(this.messages.subscribe(handler), () => stopRelay?.());
  }

  deliver(message: PushMessage): void {
    if (this.isAvailable) {
      this.deliveredMessages.push(message);
      this.messages.emit(message);
    }
  }
}
