import {
  type DocumentReference,
  FieldValue,
  getFirestore,
  Timestamp,
} from 'firebase-admin/firestore';
import {createHmac} from 'node:crypto';
import {HOUR_MS} from '../../../src/domain/units';
import {authorizeToken} from './accounts';
import {getCollection, type RateLimitCounter} from './collections';
import type {CallContext} from './defineCallable';
import {addressHashKey} from './params';
import {Refusal} from './refusal';

type LimitedAction = 'createAccount' | 'createInviteCode' | 'redeemCode';
type CounterRef = DocumentReference<RateLimitCounter>;

function getWindowEnd(now: number): number {
  return (Math.floor(now / HOUR_MS) + 1) * HOUR_MS;
}

function getCounterRef(action: LimitedAction, subject: string, now: number): CounterRef {
  return getCollection('rateLimits').doc(`${action}_${subject}_${getWindowEnd(now)}`);
}

/** Counts one attempt by the caller's account in this clock hour, or refuses it. */
export function countAccountAttempt(
  action: LimitedAction,
  hourlyLimit: number,
  context: CallContext,
): Promise<CounterRef> {
  return getFirestore().runTransaction(async transaction => {
    const subject = await authorizeToken(transaction, context);
    const counterRef = getCounterRef(action, subject, context.now);
    const count = (await transaction.get(counterRef)).data()?.count ?? 0;
    if (count >= hourlyLimit) {
      throw new Refusal('rateLimited');
    }
    const expiresAt = Timestamp.fromMillis(getWindowEnd(context.now));
    transaction.set(counterRef, {subject, count: count + 1, expiresAt});
    return counterRef;
  });
}

/**
 * Counts one attempt from the caller's address in this clock hour, or refuses it. Many callers
 * share an address, so it takes no lock: reading after the increment cannot exceed the limit.
 */
export async function countAddressAttempt(
  action: LimitedAction,
  hourlyLimit: number,
  {address, now}: CallContext,
): Promise<CounterRef> {
  const subject = createHmac('sha256', addressHashKey.value()).update(address).digest('hex');
  const counterRef = getCounterRef(action, subject, now);
  const expiresAt = Timestamp.fromMillis(getWindowEnd(now));
  await counterRef.set({subject, count: FieldValue.increment(1), expiresAt}, {merge: true});
  const count = (await counterRef.get()).data()?.count ?? 0;
  if (count > hourlyLimit) {
    throw new Refusal('rateLimited');
  }
  return counterRef;
}

/** For limits on failures: an attempt is counted before it runs and taken back if it succeeds. */
export async function uncountAttempt(counterRef: CounterRef): Promise<void> {
  await counterRef.update({count: FieldValue.increment(-1)});
}
