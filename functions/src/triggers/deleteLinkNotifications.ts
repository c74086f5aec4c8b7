import {getFirestore} from 'firebase-admin/firestore';
import {getNotificationsPath} from '../../../src/domain/api/paths';
import type {FamilyLink} from '../../../src/domain/family/familyLink';
import {deleteMatches} from '../support/deleteMatches';

/** Matches on `activationId`, so a late event spares a newer link between the same people. */
export async function deleteLinkNotifications(link: FamilyLink): Promise<void> {
  for (const uid of [link.driverId, link.watcherId]) {
    const notifications = getFirestore().collection(getNotificationsPath(uid));
    await deleteMatches(notifications.where('activationId', '==', link.activationId));
  }
}
