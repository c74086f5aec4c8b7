import {getFirestore, type Transaction} from 'firebase-admin/firestore';
import type {CallableRequest, CallableResponse} from '../../../src/domain/api/callables';
import {
  createSignInResponse,
  getAccountRef,
  getCredentialRef,
  hashSecret,
  readAccessStatus,
} from '../support/accounts';
import {type Credential, getCollection, getProfileRef} from '../support/collections';
import type {CallContext} from '../support/defineCallable';
import {failedCodesPerAddress} from '../support/params';
import {countAddressAttempt, uncountAttempt} from '../support/rateLimits';
import {Refusal} from '../support/refusal';

/** The phone's credential, if it gives access to an account now. */
async function findActiveCredential(
  transaction: Transaction,
  deviceSecret: string,
): Promise<Credential | null> {
  const credential = (await transaction.get(getCredentialRef(deviceSecret))).data();
  const isActive = credential && (await readAccessStatus(transaction, credential)) === 'active';
  return isActive ? credential : null;
}

/** The phone's own account would become unreachable, so it is deleted. */
async function deleteReplacedAccount(
  transaction: Transaction,
  uid: string,
  isConfirmed: boolean,
): Promise<void> {
  // An account without a profile holds nothing that its owner could miss.
  if (!isConfirmed && (await transaction.get(getProfileRef(uid))).exists) {
    throw new Refusal('phoneHasAccount');
  }
  transaction.update(getAccountRef(uid), {status: 'deleting'});
}

async function transferAccount(
  transaction: Transaction,
  {deviceSecret, code, replaceAccount}: CallableRequest<'redeemTransferCode'>,
): Promise<Credential> {
  const codeHash = hashSecret(code);
  const ownCredential = await findActiveCredential(transaction, deviceSecret);
  if (ownCredential?.redeemedCodeHash === codeHash) {
    return ownCredential;
  }

  const matches = getCollection('accounts').where('transferCodeHash', '==', codeHash).limit(1);
  const account = (await transaction.get(matches)).docs.at(0);
  if (account?.data().status !== 'active') {
    throw new Refusal('unknownCode');
  }
  if (account.id === ownCredential?.uid) {
    throw new Refusal('ownCode');
  }
  if (ownCredential) {
    await deleteReplacedAccount(transaction, ownCredential.uid, replaceAccount);
  }

  const credentialVersion = account.data().credentialVersion + 1;
  const credential = {uid: account.id, credentialVersion, redeemedCodeHash: codeHash};
  transaction.update(account.ref, {credentialVersion, transferCodeHash: null});
  transaction.set(getCredentialRef(deviceSecret), credential);
  return credential;
}

export async function handleRedeemTransferCode(
  request: CallableRequest<'redeemTransferCode'>,
  context: CallContext,
): Promise<CallableResponse<'redeemTransferCode'>> {
  const counterRef = await countAddressAttempt(
    'redeemCode',
    failedCodesPerAddress.value(),
    context,
  );
  const credential = await getFirestore().runTransaction(transaction =>
    transferAccount(transaction, request),
  );
  await uncountAttempt(counterRef);
  return createSignInResponse(credential);
}
