import {getNotificationsPath} from '../../../src/domain/api/paths';
import {DAY_MS, HOUR_MS} from '../../../src/domain/units';
import {findDocumentsContaining} from '../../../test/support/server/findUserTraces';
import {handleAwardTrophies} from '../callables/awardTrophies';
import {handleDeleteAccount} from '../callables/deleteAccount';
import {handleIssueTransferCode} from '../callables/issueTransferCode';
import {handleRedeemTransferCode} from '../callables/redeemTransferCode';
import {handleSignIn} from '../callables/signIn';
import {deleteExpiredRecords} from '../triggers/deleteExpiredRecords';
import {fanOutResult} from '../triggers/fanOutResult';
import {propagateDisplayName} from '../triggers/propagateDisplayName';
import {purgeAccount} from '../triggers/purgeAccount';
import {
  addWatcher,
  createContext,
  createDeviceSecret,
  createInviteCode,
  createUser,
  firestore,
  getOutcome,
  listNotifications,
  NOW,
  PROJECT_ID,
  redeemInviteCode,
  shareDrive,
} from './support/server';

let user;

beforeEach(async () => {
  user = await createUser();
});

function findTraces() {
  return findDocumentsContaining([user.uid], PROJECT_ID);
}

async function deleteAndPurge({deviceSecret} = user) {
  await handleDeleteAccount({deviceSecret});
  await purgeAccount(user.uid);
}

describe.each([
  ['is being deleted', () => handleDeleteAccount(user)],
  ['is gone', () => deleteAndPurge()],
])('when the account %s', (_, deleteAccount) => {
  beforeEach(deleteAccount);

  it.each([
    ['signIn', () => handleSignIn({...user, createAccount: false}, createContext())],
    ['issueTransferCode', () => handleIssueTransferCode({...user, requestId: 'request-1'})],
    ['createInviteCode', () => createInviteCode(user)],
    ['redeemInviteCode', () => redeemInviteCode(user, '222222')],
    [
      'awardTrophies',
      () =>
        handleAwardTrophies({queueId: 'queue-1', drives: []}, createContext({token: user.token})),
    ],
  ])('%s refuses with accountDeleted and adds no record', async (_, call) => {
    const traces = await findTraces();

    expect(await getOutcome(call())).toBe('accountDeleted');
    expect(await findTraces()).toEqual(traces);
  });

  it('deleteAccount succeeds', async () => {
    expect(await getOutcome(handleDeleteAccount(user))).toBe('ok');
  });
});

describe('purgeAccount', () => {
  it('leaves no trace when it and other triggers run again afterwards', async () => {
    await addWatcher(user);
    const {change} = await shareDrive(user);
    await fanOutResult(change);

    await deleteAndPurge();
    await purgeAccount(user.uid);
    await fanOutResult(change);
    await propagateDisplayName(user.uid);

    expect(await findTraces()).toEqual([]);
  });

  it("deletes the credentials of the account's earlier phones", async () => {
    const {code} = await handleIssueTransferCode({...user, requestId: 'request-1'});
    const deviceSecret = createDeviceSecret();
    await handleRedeemTransferCode({code, deviceSecret, replaceAccount: false}, createContext());

    await deleteAndPurge({deviceSecret});

    expect(await findTraces()).toEqual([]);
  });

  it('deletes more notifications than one page holds', async () => {
    const notifications = firestore.collection(getNotificationsPath('watcher'));
    const batch = firestore.batch();
    for (let count = 0; count < 501; count += 1) {
      batch.create(notifications.doc(), {senderId: user.uid});
    }
    await batch.commit();

    await deleteAndPurge();

    expect(await findTraces()).toEqual([]);
  });

  it("keeps a watcher's notifications about other drivers", async () => {
    const watcher = await addWatcher(user);
    const otherDriver = await createUser();
    await redeemInviteCode(watcher, await createInviteCode(otherDriver));
    await fanOutResult((await shareDrive(user)).change);
    await fanOutResult((await shareDrive(otherDriver)).change);

    await deleteAndPurge();

    expect(await listNotifications(watcher)).toMatchObject([{senderId: otherDriver.uid}]);
  });
});

describe('deleteExpiredRecords', () => {
  it.each([
    ['a counter within its hour', 0, ['inviteCodes', 'rateLimits']],
    ['no counter after its hour', HOUR_MS, ['inviteCodes']],
    ['a code for 7 days after its expiry', 8 * DAY_MS, ['inviteCodes']],
    ['no code beyond that', 8 * DAY_MS + 1, []],
  ])('keeps %s', async (_, elapsedMs, expectedCollections) => {
    await createInviteCode(user);

    await deleteExpiredRecords(NOW + elapsedMs);

    const collections = (await findTraces()).map(path => path.split('/')[0]).sort();
    expect(collections).toEqual(['accounts', 'credentials', ...expectedCollections, 'users']);
  });
});
