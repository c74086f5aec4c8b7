import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Timestamp,
} from 'firebase-admin/firestore';
import type {Profile} from '../../../src/domain/account/profile';
import {getFamilyLinkPath, getProfilePath} from '../../../src/domain/api/paths';
import type {FamilyLink} from '../../../src/domain/family/familyLink';

/** `accounts/{uid}` */
export interface Account {
  status: 'active' | 'deleting';
  /** Incremented by each transfer. */
  credentialVersion: number;
  transferCodeHash: string | null;
  createdAt: Timestamp;
}

/** `credentials/{hash of the device secret}`. It outlives a transfer, to answer `accountMoved`. */
export interface Credential {
  uid: string;
  credentialVersion: number;
  /** The transfer code that created this credential, which identifies a retry. */
  redeemedCodeHash: string | null;
}

/** `inviteCodes/{code}` */
export interface InviteCode {
  driverId: string;
  requestId: string;
  status: 'pending' | 'used' | 'revoked';
  /** The link that this code created, which identifies a retry. */
  activationId: string | null;
  expiresAt: Timestamp;
}

/** `rateLimits/{action}_{subject}_{end of the hour}` */
export interface RateLimitCounter {
  /** A uid, or the keyed hash of an address. */
  subject: string;
  count: number;
  expiresAt: Timestamp;
}

interface Documents {
  accounts: Account;
  credentials: Credential;
  inviteCodes: InviteCode;
  rateLimits: RateLimitCounter;
  familyLinks: FamilyLink;
}

/** These documents are not parsed on read, since only this code writes them. */
export function getCollection<Id extends keyof Documents>(
  collectionId: Id,
): CollectionReference<Documents[Id]> {
  return getFirestore().collection(collectionId) as CollectionReference<Documents[Id]>;
}

export function getLinkRef(driverId: string, watcherId: string): DocumentReference<FamilyLink> {
  return getFirestore().doc(
    getFamilyLinkPath(driverId, watcherId),
  ) as DocumentReference<FamilyLink>;
}

/** The rules have validated the profile. */
export function getProfileRef(uid: string): DocumentReference<Profile> {
  return getFirestore().doc(getProfilePath(uid)) as DocumentReference<Profile>;
}
