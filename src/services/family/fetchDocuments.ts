import {getDocs, type Query, type QueryDocumentSnapshot} from 'firebase/firestore';
import {ConnectionError} from '../firebase/connectionErrors';

/** Rejects when the server is unreachable: `getDocs` then resolves with an empty cached result. */
export async function fetchDocuments(query: Query): Promise<QueryDocumentSnapshot[]> {
  const snapshot = await getDocs(query);
  if (snapshot.metadata.fromCache) {
    throw new ConnectionError('offline');
  }
  return snapshot.docs;
}
