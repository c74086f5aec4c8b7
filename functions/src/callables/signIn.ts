import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import type {CallableRequest, CallableResponse} from '../../../src/domain/api/callables';
import {
  authorizeDeviceSecret,
  createSignInResponse,
  getAccountRef,
  getCredentialRef,
} from '../support/accounts';
import type {CallContext} from '../support/defineCallable';
import {accountsPerAddress} from '../support/params';
import {countAddressAttempt} from '../support/rateLimits';

async function createAccountIfMissing(deviceSecret: string, context: CallContext): Promise<void> {
  const credentialRef = getCredentialRef(deviceSecret);
  if ((await credentialRef.get()).exists) {
    return;
  }
  await countAddressAttempt('createAccount', accountsPerAddress.value(), context);
  await getFirestore().runTransaction(async transaction => {
    // A retry after a timeout can run beside the first request.
    if ((await transaction.get(credentialRef)).exists) {
      return;
    }
    const uid = randomUUID();
    transaction.create(credentialRef, {uid, credentialVersion: 1, redeemedCodeHash: null});
    transaction.create(getAccountRef(uid), {
      status: 'active',
      credentialVersion: 1,
      transferCodeHash: null,
      createdAt: Timestamp.fromMillis(context.now),
    });
  });
}

export async function handleSignIn(
  {deviceSecret, createAccount}: CallableRequest<'signIn'>,
  context: CallContext,
): Promise<CallableResponse<'signIn'>> {
  if (createAccount) {
    await createAccountIfMissing(deviceSecret, context);
  }
  const credential = await getFirestore().runTransaction(
    transaction => authorizeDeviceSecret(transaction, deviceSecret),
    {readOnly: true},
  );
  return createSignInResponse(credential);
}
