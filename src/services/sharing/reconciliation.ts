import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import {getSharedResultsPath} from '../../domain/api/paths';
import type {ResultType} from '../../domain/family/sharedResults';
import type {FirebaseGateway} from '../account/FirebaseGateway';
import type {LocalResults} from './LocalResults';
import {getResultKey, type ResultRef} from './resultRef';
import type {UploadQueue} from './UploadQueue';

const PAGE_SIZE = 100;

interface ReconciliationOptions {
  firebase: FirebaseGateway;
  queue: UploadQueue;
  results: LocalResults;
}

interface ServerResult {
  ref: ResultRef;
  data: unknown;
}

async function downloadResults(
  firebase: FirebaseGateway,
  resultType: ResultType,
): Promise<ServerResult[]> {
  const snapshots: QueryDocumentSnapshot[] = [];
  let lastOfFullPage: QueryDocumentSnapshot | undefined;
  do {
    const cursor = lastOfFullPage ? [startAfter(lastOfFullPage)] : [];
    const page = await firebase.runRequest(({firestore, uid}) => {
      const documents = collection(firestore, getSharedResultsPath(uid, resultType));
      return getDocsFromServer(
        query(documents, orderBy(documentId()), ...cursor, limit(PAGE_SIZE)),
      );
    });
    snapshots.push(...page.docs);
    lastOfFullPage = page.docs.at(PAGE_SIZE - 1);
  } while (lastOfFullPage);
  return snapshots.map(snapshot => ({
    ref: {resultType, resultId: snapshot.get('resultId')},
    data: snapshot.data(),
  }));
}

async function downloadAllResults(firebase: FirebaseGateway): Promise<ServerResult[]> {
  return [
    ...(await downloadResults(firebase, 'drive')),
    ...(await downloadResults(firebase, 'aptitude')),
  ];
}

function selectAbsentRefs(refs: ResultRef[], serverResults: ServerResult[]): ResultRef[] {
  const serverKeys = new Set(serverResults.map(({ref}) => getResultKey(ref)));
  return refs.filter(ref => !serverKeys.has(getResultKey(ref)));
}

/**
 * Makes the phone match the server, except for the results with a change that is queued at any time
 * during the download: such a change, a deletion for example, is newer. It is safe to repeat.
 */
export async function restoreSharedResults({
  firebase,
  queue,
  results,
}: ReconciliationOptions): Promise<void> {
  const changedKeys = new Set(queue.list().map(getResultKey));
  const unsubscribe = queue.subscribe(() =>
    queue.list().forEach(entry => changedKeys.add(getResultKey(entry))),
  );
  const serverResults = await downloadAllResults(firebase).finally(unsubscribe);
  const isUnchanged = (ref: ResultRef): boolean => !changedKeys.has(getResultKey(ref));
  serverResults
    .filter(({ref}) => isUnchanged(ref))
    .forEach(({ref, data}) => results.restore(ref.resultType, data));
  selectAbsentRefs(results.listShared(), serverResults)
    .filter(isUnchanged)
    .forEach(ref => results.setShared(ref, false));
}

/** The results that are on the server and not shared on the phone, or the other way round. */
export async function listMismatchedResults({
  firebase,
  results,
}: ReconciliationOptions): Promise<ResultRef[]> {
  const serverResults = await downloadAllResults(firebase);
  return [
    ...serverResults.map(({ref}) => ref).filter(ref => !results.isShared(ref)),
    ...selectAbsentRefs(results.listShared(), serverResults),
  ];
}
