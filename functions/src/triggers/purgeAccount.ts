import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {getAccountRef} from '../support/accounts';
import {getCollection, getProfileRef} from '../support/collections';
import {deleteMatches} from '../support/deleteMatches';

async function deleteAuthUser(uid: string): Promise<void> {
  // Unlike deleteUser, deleteUsers succeeds for a user that is already gone.
  const failure = (await getAuth().deleteUsers([uid])).errors.at(0);
  if (failure) {
    throw failure.error;
  }
}

/** Deletes every record of an account in status `deleting`. A retry continues a partial run. */
export async function purgeAccount(uid: string): Promise<void> {
  const firestore = getFirestore();
  await deleteMatches(getCollection('familyLinks').where('driverId', '==', uid));
  await deleteMatches(getCollection('familyLinks').where('watcherId', '==', uid));
  await deleteMatches(firestore.collectionGroup('notifications').where('senderId', '==', uid));
  await deleteMatches(getCollection('inviteCodes').where('driverId', '==', uid));
  await deleteMatches(getCollection('rateLimits').where('subject', '==', uid));
  await firestore.recursiveDelete(getProfileRef(uid));
  await deleteAuthUser(uid);
  // In a transaction, since a transfer can reassign one of these credentials at any time.
  await firestore.runTransaction(async transaction => {
    const credentials = await transaction.get(getCollection('credentials').where('uid', '==', uid));
    credentials.forEach(credential => transaction.delete(credential.ref));
    transaction.delete(getAccountRef(uid));
  });
}
