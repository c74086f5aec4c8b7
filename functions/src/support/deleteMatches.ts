import {getFirestore, type Query} from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/** Deletes every document that `query` matches, one page at a time. */
export async function deleteMatches(query: Query): Promise<void> {
  const page = await query.select().limit(PAGE_SIZE).get();
  if (page.empty) {
    return;
  }
  const batch = getFirestore().batch();
  page.forEach(document => batch.delete(document.ref));
  await batch.commit();
  if (page.size === PAGE_SIZE) {
    await deleteMatches(query);
  }
}
