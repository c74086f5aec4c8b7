import {getAuth} from 'firebase-admin/auth';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import type {SignInResponse} from '../../../src/domain/api/callables';
import {type Account, type Credential, getCollection, getProfileRef} from './collections';
import type {CallContext} from './defineCallable';
import {Refusal} from './refusal';

/** Unsalted, since a device secret (256 bits) and a transfer code (79 bits) are random. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function getAccountRef(uid: string): DocumentReference<Account> {
  return getCollection('accounts').doc(uid);
}

export function getCredentialRef(deviceSecret: string): DocumentReference<Credential> {
  return getCollection('credentials').doc(hashSecret(deviceSecret));
}

export async function isAccountActive(transaction: Transaction, uid: string): Promise<boolean> {
  return (await transaction.get(getAccountRef(uid))).data()?.status === 'active';
}

/** Whether a credential or an ID token still gives access to its account. */
export async function readAccessStatus(
  transaction: Transaction,
  {uid, credentialVersion}: {uid: string; credentialVersion?: unknown},
): Promise<'active' | 'accountDeleted' | 'accountMoved'> {
  const account = (await transaction.get(getAccountRef(uid))).data();
  if (account?.status !== 'active') {
    return 'accountDeleted';
  }
  return account.credentialVersion === credentialVersion ? 'active' : 'accountMoved';
}

/** Returns the caller's uid. Within `transaction`, no write can follow a deletion or transfer. */
export async function authorizeToken(
  transaction: Transaction,
  {token}: CallContext,
): Promise<string> {
  if (!token) {
    throw new Refusal('signedOut');
  }
  const status = await readAccessStatus(transaction, token);
  if (status !== 'active') {
    throw new Refusal(status);
  }
  return token.uid;
}

export async function authorizeDeviceSecret(
  transaction: Transaction,
  deviceSecret: string,
): Promise<Credential> {
  const credential = (await transaction.get(getCredentialRef(deviceSecret))).data();
  if (!credential) {
    throw new Refusal('accountDeleted');
  }
  const status = await readAccessStatus(transaction, credential);
  if (status !== 'active') {
    throw new Refusal(status);
  }
  return credential;
}

export async function requireDisplayName(transaction: Transaction, uid: string): Promise<string> {
  const profile = (await transaction.get(getProfileRef(uid))).data();
  if (!profile) {
    throw new Refusal('profileRequired');
  }
  return profile.displayName;
}

export async function createSignInResponse(credential: Credential): Promise<SignInResponse> {
  const {uid, credentialVersion} = credential;
  const [customToken, profile] = await Promise.all([
    getAuth().createCustomToken(uid, {credentialVersion}),
    getProfileRef(uid).get(),
  ]);
  return {uid, customToken, profile: profile.data() ?? null};
}
