import type {Transaction} from 'firebase-admin/firestore';
import {MAX_WATCHER_COUNT} from '../../../src/domain/family/familyLink';
import {getCollection} from './collections';
import {Refusal} from './refusal';

export async function requireWatcherVacancy(
  transaction: Transaction,
  driverId: string,
): Promise<void> {
  const links = await transaction.get(
    getCollection('familyLinks').where('driverId', '==', driverId),
  );
  if (links.size >= MAX_WATCHER_COUNT) {
    throw new Refusal('familyFull');
  }
}
