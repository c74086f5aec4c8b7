import {deleteApp, type FirebaseApp, initializeApp} from 'firebase/app';
import {
  type Auth,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import {connectFirestoreEmulator, type Firestore, initializeFirestore} from 'firebase/firestore';
import {type Functions, getFunctions} from 'firebase/functions';
import {v4 as createUuid} from 'uuid';
import {FUNCTIONS_REGION} from '../../domain/api/callables';
import type {FirebaseConfig} from '../../ports/FirebaseConfig';
import type {SecretStore} from '../../ports/SecretStore';

/**
 * `getFunctions` takes a region or a URL, and tells them apart by whether `new URL` throws. React
 * Native's `URL` never throws, so a region would be mistaken for an empty URL.
 */
function getFunctionsUrl(projectId: string, emulators: FirebaseConfig['emulators']): string {
  return emulators
    ? `http://${emulators.host}:${emulators.functionsPort}/${projectId}/${FUNCTIONS_REGION}`
    : `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}

/** One Firebase app. Its name is unique, so that several can exist in one process. */
export class FirebaseInstance {
  readonly auth: Auth;
  readonly firestore: Firestore;
  readonly functions: Functions;
  isDisposed = false;

  private readonly app: FirebaseApp;

  constructor({options, forceLongPolling, emulators}: FirebaseConfig, secrets: SecretStore) {
    this.app = initializeApp(options, createUuid());
    const persistence = getReactNativePersistence(this.createTokenStorage(secrets));
    this.auth = initializeAuth(this.app, {persistence});
    this.firestore = initializeFirestore(this.app, {
      experimentalForceLongPolling: forceLongPolling,
    });
    this.functions = getFunctions(this.app, getFunctionsUrl(options.projectId, emulators));
    if (emulators) {
      const {host, authPort, firestorePort} = emulators;
      connectAuthEmulator(this.auth, `http://${host}:${authPort}`, {disableWarnings: true});
      connectFirestoreEmulator(this.firestore, host, firestorePort);
    }
  }

  /** Ends listeners, drops pending writes and stops writing to the secret store. */
  dispose(): void {
    this.isDisposed = true;
    deleteApp(this.app).catch(error => console.warn('Could not delete the Firebase app', error));
  }

  /**
   * The stored tokens are a cache, since the device secret can always replace them. A locked
   * keystore therefore counts as a miss, and does not fail the request that needed a token.
   */
  private createTokenStorage(secrets: SecretStore): ReactNativeAsyncStorage {
    // Auth puts the app's name into its keys, and the name differs at each launch.
    const toSecretKey = (key: string): string => key.replace(`:${this.app.name}`, '');
    const writeUnlessDisposed = async (write: () => Promise<void>): Promise<void> => {
      if (!this.isDisposed) {
        await write().catch(() => undefined);
      }
    };
    return {
      getItem: key => secrets.get(toSecretKey(key)).catch(() => null),
      setItem: (key, value) => writeUnlessDisposed(() => secrets.set(toSecretKey(key), value)),
      removeItem: key => writeUnlessDisposed(() => secrets.remove(toSecretKey(key))),
    };
  }
}
