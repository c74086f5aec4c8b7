import {getFirestore} from 'firebase-admin/firestore';
import {getCollection, getProfileRef} from '../support/collections';

/** Copies the current name, not the event's, since events can come out of order. */
export async function propagateDisplayName(uid: string): Promise<void> {
  await getFirestore().runTransaction(async transaction => {
    const profile = (await transaction.get(getProfileRef(uid))).data();
    if (!profile) {
      return;
    }
    const links = getCollection('familyLinks');
    const driverLinks = await transaction.get(links.where('driverId', '==', uid));
    const watcherLinks = await transaction.get(links.where('watcherId', '==', uid));
    driverLinks.forEach(link => transaction.update(link.ref, {driverName: profile.displayName}));
    watcherLinks.forEach(link => transaction.update(link.ref, {watcherName: profile.displayName}));
  });
}
