import {signInWithCustomToken} from 'firebase/auth';
import {disableNetwork, enableNetwork, type Firestore} from 'firebase/firestore';
import {httpsCallable} from 'firebase/functions';
import type {CallableName, CallableRequest, CallableResponse} from '../../domain/api/callables';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import {ConnectionError} from './connectionErrors';
import {FirebaseInstance} from './FirebaseInstance';

/**
 * The Firebase SDK without account rules or deadlines; other services use `FirebaseGateway`.
 * The app is created by the first request, so an offline launch does not pay for it.
 */
export class FirebaseConnection implements Startable {
  private instance: FirebaseInstance | null = null;
  private isStopped = false;

  constructor(
    private readonly core: Pick<CoreServices, 'connectivity' | 'firebaseConfig' | 'secrets'>,
  ) {}

  start(): Unsubscribe {
    this.isStopped = false;
    return combineSubscriptions(
      this.core.connectivity.subscribe(({isOnline}, previous) => {
        // netinfo repeats `true` on a change of network. Enabling twice breaks open listeners.
        if (isOnline !== previous.isOnline) {
          this.setFirestoreOnline(isOnline);
        }
      }),
      () => {
        this.isStopped = true;
        this.disconnect();
      },
    );
  }

  /** Ends all traffic. The next request creates a new Firebase app. */
  disconnect(): void {
    this.instance?.dispose();
    this.instance = null;
  }

  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>> {
    return this.send(async ({functions}) => {
      const call = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name);
      return (await call(request)).data;
    });
  }

  async signIn(customToken: string): Promise<void> {
    await this.send(({auth}) => signInWithCustomToken(auth, customToken));
  }

  /** Waits until Auth has loaded its stored user. */
  getSignedInUid(): Promise<string | null> {
    return this.send(async ({auth}) => {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    });
  }

  runInFirestore<Result>(request: (firestore: Firestore) => Promise<Result>): Promise<Result> {
    return this.send(({firestore}) => request(firestore));
  }

  /** An outcome that arrives after `disconnect` is replaced, so that no caller stores it. */
  private async send<Result>(
    request: (instance: FirebaseInstance) => Promise<Result>,
  ): Promise<Result> {
    const {connectivity, firebaseConfig, secrets} = this.core;
    if (this.isStopped) {
      throw new ConnectionError('cancelled');
    }
    if (!connectivity.getState().isOnline) {
      throw new ConnectionError('offline');
    }
    const instance = (this.instance ??= new FirebaseInstance(firebaseConfig, secrets));
    return request(instance).finally(() => {
      if (instance.isDisposed) {
        throw new ConnectionError('cancelled');
      }
    });
  }

  /** React Native gives Firestore no network events, so it would sit out its own backoff. */
  private setFirestoreOnline(isOnline: boolean): void {
    if (this.instance) {
      (isOnline ? enableNetwork : disableNetwork)(this.instance.firestore).catch(error =>
        console.warn(`Could not set Firestore's network state to ${isOnline}`, error),
      );
    }
  }
}
