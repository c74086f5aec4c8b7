import {initializeApp} from 'firebase-admin/app';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import {randomBytes, randomUUID} from 'node:crypto';
import {getErrorReason} from '../../../../src/domain/api/errorReasons';
import {
  getNotificationsPath,
  getProfilePath,
  getSharedResultsPath,
} from '../../../../src/domain/api/paths';
import {notificationSchema} from '../../../../src/domain/family/notification';
import {
  createDriveSummaryFixture,
  createProfileFixture,
} from '../../../../test/support/server/documentFixtures';
import {handleCreateInviteCode} from '../../callables/createInviteCode';
import {handleRedeemInviteCode} from '../../callables/redeemInviteCode';
import {handleSignIn} from '../../callables/signIn';

// The tests call the handlers in this process, against the Firestore and Auth emulators. No
// trigger is registered for this project ID, so a test decides when and how often each one runs.
export const PROJECT_ID = `demo-${randomUUID().slice(0, 8)}`;
export const ADDRESS_LIMIT = 3;
export const NOW = Date.UTC(2027, 0, 9, 1, 30);

Object.assign(process.env, {
  ACCOUNTS_PER_ADDRESS_PER_HOUR: String(ADDRESS_LIMIT),
  FAILED_CODES_PER_ADDRESS_PER_HOUR: String(ADDRESS_LIMIT),
  ADDRESS_HASH_KEY: 'test-key',
});

export const firestore = getFirestore(initializeApp({projectId: PROJECT_ID}));

afterAll(() => firestore.terminate());

export function createDeviceSecret() {
  return randomBytes(32).toString('hex');
}

/** A signed-out call from an address of its own. */
export function createContext(overrides = {}) {
  return {token: undefined, address: randomUUID(), now: NOW, ...overrides};
}

export async function createAccount() {
  const deviceSecret = createDeviceSecret();
  const {uid} = await handleSignIn({deviceSecret, createAccount: true}, createContext());
  return {uid, deviceSecret, token: {uid, credentialVersion: 1}};
}

export async function createUser(displayName = '和子') {
  const account = await createAccount();
  await firestore.doc(getProfilePath(account.uid)).set(createProfileFixture({displayName}));
  return account;
}

export async function createInviteCode({token}) {
  return (await handleCreateInviteCode({requestId: randomUUID()}, createContext({token}))).code;
}

export function redeemInviteCode({token}, code, overrides = {}) {
  return handleRedeemInviteCode({code}, createContext({token, ...overrides}));
}

export async function addWatcher(driver) {
  const watcher = await createUser('Ken');
  await redeemInviteCode(watcher, await createInviteCode(driver));
  return watcher;
}

/** Writes a shared drive as a phone does, and returns the argument of its trigger. */
export async function shareDrive(driver, summary = createDriveSummaryFixture()) {
  const ref = await firestore
    .collection(getSharedResultsPath(driver.uid, 'drive'))
    .add({...summary, sharedAt: FieldValue.serverTimestamp()});
  const change = {
    type: 'drive' as const,
    driverId: driver.uid,
    documentId: ref.id,
    resultId: summary.resultId,
  };
  return {ref, change};
}

export async function listNotifications({uid}) {
  const {docs} = await firestore.collection(getNotificationsPath(uid)).get();
  return docs.map(document => notificationSchema.parse(document.data()));
}

export async function listLinks(driver) {
  return (await firestore.collection('familyLinks').where('driverId', '==', driver.uid).get()).docs;
}

/** `ok`, or the reason of the refusal. Any other failure is thrown. */
export function getOutcome(call: Promise<unknown>) {
  return call.then(
    () => 'ok',
    error => getErrorReason(error) ?? Promise.reject(error),
  );
}
