import {getFirestore} from 'firebase-admin/firestore';
import {createHmac} from 'node:crypto';
import {TRANSFER_CODE_LENGTH} from '../../../src/domain/account/codes';
import type {CallableRequest, CallableResponse} from '../../../src/domain/api/callables';
import {authorizeDeviceSecret, getAccountRef, hashSecret} from '../support/accounts';
import {encodeCode} from '../support/encodeCode';

export function handleIssueTransferCode({
  deviceSecret,
  requestId,
}: CallableRequest<'issueTransferCode'>): Promise<CallableResponse<'issueTransferCode'>> {
  return getFirestore().runTransaction(async transaction => {
    const {uid, credentialVersion} = await authorizeDeviceSecret(transaction, deviceSecret);
    // Derived from the secret, so that a retry returns the same code although only a hash is kept.
    const digest = createHmac('sha256', deviceSecret)
      .update(`${uid}/${credentialVersion}/${requestId}`)
      .digest();
    const code = encodeCode(digest, TRANSFER_CODE_LENGTH);
    transaction.update(getAccountRef(uid), {transferCodeHash: hashSecret(code)});
    return {code};
  });
}
