import {deleteApp, initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth, signInWithCustomToken} from 'firebase/auth';
import {
  addDoc,
  collection,
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions, httpsCallable} from 'firebase/functions';
import {randomBytes, randomUUID} from 'node:crypto';
import {EMULATOR_FIREBASE_CONFIG} from '../../../dev/emulatorConfig';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  DEVICE_SECRET_BYTE_COUNT,
  FUNCTIONS_REGION,
  type SignInResponse,
} from '../../../src/domain/api/callables';
import {getProfilePath, getSharedResultsPath} from '../../../src/domain/api/paths';
import type {
  AptitudeSummary,
  DriveSummary,
  ResultType,
} from '../../../src/domain/family/sharedResults';
import {createProfileFixture} from './documentFixtures';

const openUsers = new Set<RemoteUser>();

afterAll(() => Promise.all([...openUsers].map(user => deleteApp(user.app))));

/** A phone without the app: the client SDK, under the rules, against the emulators. */
export class RemoteUser {
  uid = '';
  readonly deviceSecret = randomBytes(DEVICE_SECRET_BYTE_COUNT).toString('hex');
  readonly app = initializeApp(EMULATOR_FIREBASE_CONFIG.options, randomUUID());
  readonly firestore = getFirestore(this.app);
  private readonly auth = initializeAuth(this.app, {persistence: []});
  private readonly functions = getFunctions(this.app, FUNCTIONS_REGION);

  constructor() {
    const {host, authPort, firestorePort, functionsPort} = EMULATOR_FIREBASE_CONFIG.emulators;
    connectAuthEmulator(this.auth, `http://${host}:${authPort}`, {disableWarnings: true});
    connectFirestoreEmulator(this.firestore, host, firestorePort);
    connectFunctionsEmulator(this.functions, host, functionsPort);
    openUsers.add(this);
  }

  /** A new account that is signed in and has a profile. */
  static async signUp(displayName: string): Promise<RemoteUser> {
    const user = new RemoteUser();
    const {deviceSecret} = user;
    await user.signInWith(await user.call('signIn', {deviceSecret, createAccount: true}));
    await user.saveDisplayName(displayName);
    return user;
  }

  async call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>> {
    const callable = httpsCallable<unknown, CallableResponse<Name>>(this.functions, name);
    return (await callable(request)).data;
  }

  async signInWith({uid, customToken}: SignInResponse): Promise<void> {
    await signInWithCustomToken(this.auth, customToken);
    this.uid = uid;
  }

  saveDisplayName(displayName: string): Promise<void> {
    return setDoc(
      doc(this.firestore, getProfilePath(this.uid)),
      createProfileFixture({displayName}),
    );
  }

  async createInviteCode(): Promise<string> {
    return (await this.call('createInviteCode', {requestId: randomUUID()})).code;
  }

  async watchDriver(driver: RemoteUser): Promise<void> {
    await this.call('redeemInviteCode', {code: await driver.createInviteCode()});
  }

  /** Returns the path of the new document. */
  async shareResult(type: ResultType, summary: DriveSummary | AptitudeSummary): Promise<string> {
    const results = collection(this.firestore, getSharedResultsPath(this.uid, type));
    return (await addDoc(results, {...summary, sharedAt: serverTimestamp()})).path;
  }
}
