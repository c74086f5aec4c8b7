import {getFirestore, Timestamp, type Transaction} from 'firebase-admin/firestore';
import {randomBytes} from 'node:crypto';
import {INVITE_CODE_LENGTH} from '../../../src/domain/account/codes';
import type {CallableRequest, CallableResponse} from '../../../src/domain/api/callables';
import {DAY_MS} from '../../../src/domain/units';
import {authorizeToken, requireDisplayName} from '../support/accounts';
import {getCollection} from '../support/collections';
import type {CallContext} from '../support/defineCallable';
import {encodeCode} from '../support/encodeCode';
import {countAccountAttempt} from '../support/rateLimits';
import {requireWatcherVacancy} from '../support/watcherLimit';

const CODES_PER_ACCOUNT_PER_HOUR = 20;

async function generateUnusedCode(transaction: Transaction): Promise<string> {
  const code = encodeCode(randomBytes(32), INVITE_CODE_LENGTH);
  const isTaken = (await transaction.get(getCollection('inviteCodes').doc(code))).exists;
  return isTaken ? generateUnusedCode(transaction) : code;
}

export async function handleCreateInviteCode(
  {requestId}: CallableRequest<'createInviteCode'>,
  context: CallContext,
): Promise<CallableResponse<'createInviteCode'>> {
  await countAccountAttempt('createInviteCode', CODES_PER_ACCOUNT_PER_HOUR, context);
  return getFirestore().runTransaction(async transaction => {
    const driverId = await authorizeToken(transaction, context);
    const ownCodes = getCollection('inviteCodes').where('driverId', '==', driverId);
    const repeated = (await transaction.get(ownCodes.where('requestId', '==', requestId))).docs.at(
      0,
    );
    if (repeated) {
      return {code: repeated.id, expiresAt: repeated.data().expiresAt.toMillis()};
    }

    await requireDisplayName(transaction, driverId);
    await requireWatcherVacancy(transaction, driverId);
    const pendingCodes = await transaction.get(ownCodes.where('status', '==', 'pending'));
    const code = await generateUnusedCode(transaction);
    const expiresAt = context.now + DAY_MS;
    pendingCodes.forEach(pendingCode => transaction.update(pendingCode.ref, {status: 'revoked'}));
    transaction.create(getCollection('inviteCodes').doc(code), {
      driverId,
      requestId,
      status: 'pending',
      activationId: null,
      expiresAt: Timestamp.fromMillis(expiresAt),
    });
    return {code, expiresAt};
  });
}
