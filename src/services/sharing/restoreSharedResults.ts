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
import type {UploadQueue} from './UploadQueue';

const PAGE_SIZE = 100;

interface RestoreOptions {
  firebase: FirebaseGateway;
  queue: UploadQueue;
  results: LocalResults;
}

/** Copies the account's shared results of one type to the phone. It is safe to repeat. */
export async function restoreSharedResults(
  {firebase, queue, results}: RestoreOptions,
  resultType: ResultType,
): Promise<void> {
  let lastOfFullPage: QueryDocumentSnapshot | undefined;
  do {
    const cursor = lastOfFullPage ? [startAfter(lastOfFullPage)] : [];
    const page = await firebase.runRequest(({firestore, uid}) => {
      const documents = collection(firestore, getSharedResultsPath(uid, resultType));
      return getDocsFromServer(
        query(documents, orderBy(documentId()), ...cursor, limit(PAGE_SIZE)),
      );
    });
    for (const snapshot of page.docs) {
      // A queued change, such as a deletion, is newer than the server's copy.
      if (queue.get({resultType, resultId: snapshot.get('resultId')}) === null) {
        results.restore(resultType, snapshot.data());
      }
    }
    lastOfFullPage = page.docs.at(PAGE_SIZE - 1);
  } while (lastOfFullPage);
}
