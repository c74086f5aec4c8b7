import type {Unsubscribe} from './Unsubscribe';

export interface PushMessage {
  id: string;
}

export interface PushGateway {
  register(token: string): void;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
