import {initializeApp} from 'firebase-admin/app';
import {
  onDocumentDeleted,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/v2/firestore';
import {setGlobalOptions} from 'firebase-functions/v2/options';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {FUNCTIONS_REGION} from '../../src/domain/api/callables';
import {FAMILY_LINKS_PATH, getProfilePath, getSharedResultsPath} from '../../src/domain/api/paths';
import {familyLinkSchema} from '../../src/domain/family/familyLink';
import type {ResultType} from '../../src/domain/family/sharedResults';
import {handleAwardTrophies} from './callables/awardTrophies';
import {handleCreateInviteCode} from './callables/createInviteCode';
import {handleDeleteAccount} from './callables/deleteAccount';
import {handleIssueTransferCode} from './callables/issueTransferCode';
import {handleRedeemInviteCode} from './callables/redeemInviteCode';
import {handleRedeemTransferCode} from './callables/redeemTransferCode';
import {handleSignIn} from './callables/signIn';
import {defineCallable} from './support/defineCallable';
import {addressHashKey} from './support/params';
import {deleteExpiredRecords} from './triggers/deleteExpiredRecords';
import {deleteLinkNotifications} from './triggers/deleteLinkNotifications';
import {fanOutResult} from './triggers/fanOutResult';
import {propagateDisplayName} from './triggers/propagateDisplayName';
import {purgeAccount} from './triggers/purgeAccount';

initializeApp();
setGlobalOptions({region: FUNCTIONS_REGION, maxInstances: 20});

const ADDRESS_LIMITED = {secrets: [addressHashKey]};
const BULK_DELETE_TIMEOUT_SECONDS = 540;

export const signIn = defineCallable('signIn', handleSignIn, ADDRESS_LIMITED);
export const issueTransferCode = defineCallable('issueTransferCode', handleIssueTransferCode);
export const redeemTransferCode = defineCallable(
  'redeemTransferCode',
  handleRedeemTransferCode,
  ADDRESS_LIMITED,
);
export const deleteAccount = defineCallable('deleteAccount', handleDeleteAccount);
export const createInviteCode = defineCallable('createInviteCode', handleCreateInviteCode);
export const redeemInviteCode = defineCallable(
  'redeemInviteCode',
  handleRedeemInviteCode,
  ADDRESS_LIMITED,
);
export const awardTrophies = defineCallable('awardTrophies', handleAwardTrophies);

function defineResultTrigger(type: ResultType) {
  const document = `${getSharedResultsPath('{driverId}', type)}/{documentId}`;
  return onDocumentWritten({document, retry: true}, ({data, params: {driverId, documentId}}) => {
    const result = data?.after.data() ?? data?.before.data();
    // The emulator also reports the deletion of a missing document, as a resent delete is.
    return result && fanOutResult({type, driverId, documentId, resultId: result.resultId});
  });
}

export const onSharedDriveWritten = defineResultTrigger('drive');
export const onSharedAptitudeResultWritten = defineResultTrigger('aptitude');

export const onFamilyLinkDeleted = onDocumentDeleted(
  {document: `${FAMILY_LINKS_PATH}/{linkId}`, retry: true},
  ({data}) => deleteLinkNotifications(familyLinkSchema.parse(data?.data())),
);

export const onProfileUpdated = onDocumentUpdated(
  {document: getProfilePath('{uid}'), retry: true},
  async ({data, params}) => {
    if (data?.before.get('displayName') !== data?.after.get('displayName')) {
      await propagateDisplayName(params.uid);
    }
  },
);

export const onAccountUpdated = onDocumentUpdated(
  {document: 'accounts/{uid}', retry: true, timeoutSeconds: BULK_DELETE_TIMEOUT_SECONDS},
  async ({data, params}) => {
    if (data?.after.get('status') === 'deleting') {
      await purgeAccount(params.uid);
    }
  },
);

export const onNightlySchedule = onSchedule(
  {
    schedule: 'every day 03:00',
    timeZone: 'Asia/Tokyo',
    timeoutSeconds: BULK_DELETE_TIMEOUT_SECONDS,
  },
  () => deleteExpiredRecords(Date.now()),
);
