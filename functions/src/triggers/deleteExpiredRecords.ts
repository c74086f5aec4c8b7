import {Timestamp} from 'firebase-admin/firestore';
import {DAY_MS} from '../../../src/domain/units';
import {getCollection} from '../support/collections';
import {deleteMatches} from '../support/deleteMatches';

/** For this long an old invite code is reported as expired or used, not as unknown. */
const INVITE_CODE_RETENTION_MS = 7 * DAY_MS;

export async function deleteExpiredRecords(now: number): Promise<void> {
  const codeCutoff = Timestamp.fromMillis(now - INVITE_CODE_RETENTION_MS);
  await deleteMatches(getCollection('inviteCodes').where('expiresAt', '<', codeCutoff));
  await deleteMatches(
    getCollection('rateLimits').where('expiresAt', '<', Timestamp.fromMillis(now)),
  );
}
