import {setTimeout} from 'node:timers/promises';
import {getNotificationsPath, getSharedResultsPath} from '../../../src/domain/api/paths';
import type {ResultType} from '../../../src/domain/family/sharedResults';
import type {ResultRef} from '../../../src/services/sharing/resultRef';
import {adminFirestore} from '../../support/server/admin';
import type {FamilyPhone} from './FamilyPhone';

export async function readDocuments(path: string) {
  return (await adminFirestore.collection(path).get()).docs.map(snapshot => snapshot.data());
}

async function readResultIds(path: string): Promise<string[]> {
  return (await readDocuments(path)).map(data => data.resultId).sort();
}

/** Sorted, with one ID for each document. */
export function readSharedResultIds(uid: string, resultType: ResultType = 'drive') {
  return readResultIds(getSharedResultsPath(uid, resultType));
}

export function readNotifiedResultIds(uid: string) {
  return readResultIds(getNotificationsPath(uid));
}

/**
 * Runs `change`, which publishes or withdraws `ref`, and cuts the connection once the server has
 * committed it. Responses pass one batch at a time, so the acknowledgement is still in the proxy.
 */
export async function loseAcknowledgement(phone: FamilyPhone, ref: ResultRef, change: () => void) {
  const {proxy, uid} = phone;
  const copies = adminFirestore
    .collection(getSharedResultsPath(uid, ref.resultType))
    .where('resultId', '==', ref.resultId);
  proxy.holdResponses();
  change();
  const isShared = phone.services.sharing.getStatus(ref) === 'waiting';
  do {
    proxy.restore();
    proxy.holdResponses();
    await setTimeout(50);
  } while ((await copies.get()).empty === isShared);
  proxy.startOutage();
}
