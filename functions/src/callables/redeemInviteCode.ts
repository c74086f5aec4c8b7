import {FieldValue, getFirestore, type Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import type {CallableRequest, CallableResponse} from '../../../src/domain/api/callables';
import {getNotificationsPath} from '../../../src/domain/api/paths';
import type {FamilyLink} from '../../../src/domain/family/familyLink';
import {authorizeToken, isAccountActive, requireDisplayName} from '../support/accounts';
import {getCollection, getLinkRef, type InviteCode} from '../support/collections';
import type {CallContext} from '../support/defineCallable';
import {failedCodesPerAddress} from '../support/params';
import {countAccountAttempt, countAddressAttempt, uncountAttempt} from '../support/rateLimits';
import {Refusal} from '../support/refusal';
import {requireWatcherVacancy} from '../support/watcherLimit';

const FAILED_CODES_PER_ACCOUNT_PER_HOUR = 10;

function requirePending(invite: InviteCode, now: number): void {
  if (invite.status === 'used') {
    throw new Refusal('usedCode');
  }
  if (invite.status === 'revoked' || invite.expiresAt.toMillis() <= now) {
    throw new Refusal('expiredCode');
  }
}

/** Creates the link and the driver's notification of it. */
function createLink(transaction: Transaction, link: Omit<FamilyLink, 'activatedAt'>): void {
  const {driverId, watcherId, watcherName, activationId} = link;
  const serverTime = FieldValue.serverTimestamp();
  transaction.create(getLinkRef(driverId, watcherId), {...link, activatedAt: serverTime});
  transaction.create(getFirestore().collection(getNotificationsPath(driverId)).doc(activationId), {
    type: 'watcherLinked',
    senderId: watcherId,
    senderName: watcherName,
    activationId,
    createdAt: serverTime,
  });
}

async function redeemCode(
  transaction: Transaction,
  code: string,
  context: CallContext,
): Promise<CallableResponse<'redeemInviteCode'>> {
  const watcherId = await authorizeToken(transaction, context);
  const inviteRef = getCollection('inviteCodes').doc(code);
  const invite = (await transaction.get(inviteRef)).data();
  if (!invite || !(await isAccountActive(transaction, invite.driverId))) {
    throw new Refusal('unknownCode');
  }
  const {driverId} = invite;
  if (driverId === watcherId) {
    throw new Refusal('ownCode');
  }
  const existingLink = (await transaction.get(getLinkRef(driverId, watcherId))).data();
  if (existingLink?.activationId === invite.activationId) {
    return {driverId, driverName: existingLink.driverName};
  }
  requirePending(invite, context.now);
  if (existingLink) {
    throw new Refusal('alreadyLinked');
  }
  await requireWatcherVacancy(transaction, driverId);

  const driverName = await requireDisplayName(transaction, driverId);
  const watcherName = await requireDisplayName(transaction, watcherId);
  const activationId = randomUUID();
  createLink(transaction, {driverId, driverName, watcherId, watcherName, activationId});
  transaction.update(inviteRef, {status: 'used', activationId});
  return {driverId, driverName};
}

export async function handleRedeemInviteCode(
  {code}: CallableRequest<'redeemInviteCode'>,
  context: CallContext,
): Promise<CallableResponse<'redeemInviteCode'>> {
  const counterRefs = [
    await countAccountAttempt('redeemCode', FAILED_CODES_PER_ACCOUNT_PER_HOUR, context),
    await countAddressAttempt('redeemCode', failedCodesPerAddress.value(), context),
  ];
  const response = await getFirestore().runTransaction(transaction =>
    redeemCode(transaction, code, context),
  );
  await Promise.all(counterRefs.map(uncountAttempt));
  return response;
}
