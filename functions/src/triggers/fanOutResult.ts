import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  getFirestore,
  type QueryDocumentSnapshot,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import {getNotificationsPath, getSharedResultsPath} from '../../../src/domain/api/paths';
import type {FamilyLink} from '../../../src/domain/family/familyLink';
import type {ResultType} from '../../../src/domain/family/sharedResults';
import {isAccountActive} from '../support/accounts';
import {getCollection} from '../support/collections';

/** A document of `sharedDrives` or `sharedAptitudeResults` that was created or deleted. */
interface ResultChange {
  type: ResultType;
  driverId: string;
  documentId: string;
  resultId: string;
}

function getNotificationRef(link: FamilyLink, {type, resultId}: ResultChange): DocumentReference {
  const notifications = getFirestore().collection(getNotificationsPath(link.watcherId));
  return notifications.doc(`${link.activationId}_${type}_${resultId}`);
}

/** Every document with the change's `resultId`, earliest first. */
async function readCopies(
  transaction: Transaction,
  {type, driverId, resultId}: ResultChange,
): Promise<QueryDocumentSnapshot[]> {
  const results = getFirestore().collection(getSharedResultsPath(driverId, type));
  const query = results.where('resultId', '==', resultId).orderBy('sharedAt');
  return (await transaction.get(query)).docs;
}

/** The links whose watcher can read `result` and has no notification of it yet. */
async function selectLinksToNotify(
  transaction: Transaction,
  links: FamilyLink[],
  result: DocumentData,
  change: ResultChange,
): Promise<FamilyLink[]> {
  if (links.length === 0 || !(await isAccountActive(transaction, change.driverId))) {
    return [];
  }
  const sharedAt: Timestamp = result.sharedAt;
  const isDue = await Promise.all(
    links.map(
      async link =>
        // Timestamps compare at full precision, as they do in the rules.
        sharedAt >= link.activatedAt &&
        (await isAccountActive(transaction, link.watcherId)) &&
        !(await transaction.get(getNotificationRef(link, change))).exists,
    ),
  );
  return links.filter((_, index) => isDue[index]);
}

function createNotification(
  link: FamilyLink,
  type: ResultType,
  result: DocumentData,
): DocumentData {
  const {resultId, score, distanceKm, grade} = result;
  return {
    type,
    senderId: link.driverId,
    senderName: link.driverName,
    activationId: link.activationId,
    createdAt: FieldValue.serverTimestamp(),
    resultId,
    ...(type === 'drive' ? {score, distanceKm} : {grade}),
  };
}

/**
 * Leaves one document and one notification per watcher for a shared result, and no notification
 * for a withdrawn one. It reads the current state, since events repeat and come in any order.
 */
export async function fanOutResult(change: ResultChange): Promise<void> {
  await getFirestore().runTransaction(async transaction => {
    const [original, ...duplicates] = await readCopies(transaction, change);
    const linkQuery = getCollection('familyLinks').where('driverId', '==', change.driverId);
    const links = (await transaction.get(linkQuery)).docs.map(link => link.data());

    if (!original) {
      links.forEach(link => transaction.delete(getNotificationRef(link, change)));
    } else if (original.id === change.documentId) {
      const result = original.data();
      for (const link of await selectLinksToNotify(transaction, links, result, change)) {
        const notification = createNotification(link, change.type, result);
        transaction.create(getNotificationRef(link, change), notification);
      }
    }
    duplicates.forEach(duplicate => transaction.delete(duplicate.ref));
  });
}
