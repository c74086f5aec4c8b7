import type {Firestore} from 'firebase/firestore';
import type {PushGateway} from '../../src/ports/PushGateway';

export class FakePushGateway implements PushGateway {
  connect(_firestore: Firestore): PushGateway {
    return this;
  }

  register(): void {}

  onMessage(): () => void {
    return () => {};
  }
}
