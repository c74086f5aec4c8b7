import {getFirestore} from 'firebase-admin/firestore';
import type {CallableRequest, CallableResponse} from '../../../src/domain/api/callables';
import {getAccountRef, getCredentialRef, readAccessStatus} from '../support/accounts';
import {Refusal} from '../support/refusal';

/** Marks the account, which ends all access at once. `purgeAccount` then deletes its records. */
export async function handleDeleteAccount({
  deviceSecret,
}: CallableRequest<'deleteAccount'>): Promise<CallableResponse<'deleteAccount'>> {
  await getFirestore().runTransaction(async transaction => {
    const credential = (await transaction.get(getCredentialRef(deviceSecret))).data();
    if (!credential) {
      return;
    }
    const status = await readAccessStatus(transaction, credential);
    if (status === 'accountMoved') {
      throw new Refusal(status);
    }
    if (status === 'active') {
      transaction.update(getAccountRef(credential.uid), {status: 'deleting'});
    }
  });
  return null;
}
