import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {getErrorReason} from '../../../src/domain/api/errorReasons';
import {
  getFamilyLinkPath,
  getNotificationsPath,
  getProfilePath,
  getSharedResultsPath,
} from '../../../src/domain/api/paths';
import {familyLinkSchema} from '../../../src/domain/family/familyLink';
import {notificationSchema} from '../../../src/domain/family/notification';
import {sharedDriveSchema} from '../../../src/domain/family/sharedResults';
import {
  createAptitudeSummaryFixture,
  createDriveSummaryFixture,
} from '../../../test/support/server/documentFixtures';
import {findUserTraces} from '../../../test/support/server/findUserTraces';
import {RemoteUser} from '../../../test/support/server/RemoteUser';
import {waitForServer} from '../../../test/support/server/waitForServer';

// These tests go through the client SDK, the rules and the Functions emulator, which starts a
// process for each function on its first use.
jest.setTimeout(180_000);

async function createFamily() {
  const driver = await RemoteUser.signUp('和子');
  const watcher = await RemoteUser.signUp('Ken');
  await watcher.watchDriver(driver);
  const linkRef = doc(watcher.firestore, getFamilyLinkPath(driver.uid, watcher.uid));
  return {driver, watcher, linkRef};
}

function waitForNotifications(user, expectedTypes) {
  return waitForServer(async () => {
    const {docs} = await getDocs(collection(user.firestore, getNotificationsPath(user.uid)));
    const types = docs.map(document => notificationSchema.parse(document.data()).type);
    expect(types.sort()).toEqual(expectedTypes);
  });
}

it('refuses a malformed request with invalidRequest', async () => {
  const request = {deviceSecret: 'short', createAccount: true};

  expect(await new RemoteUser().call('signIn', request).catch(getErrorReason)).toBe(
    'invalidRequest',
  );
});

it('refuses a request without an ID token with signedOut', async () => {
  expect(await new RemoteUser().createInviteCode().catch(getErrorReason)).toBe('signedOut');
});

it('shows a watcher only the drives shared since the link became active', async () => {
  const driver = await RemoteUser.signUp('和子');
  const watcher = await RemoteUser.signUp('Ken');
  await driver.shareResult('drive', createDriveSummaryFixture({score: 60}));
  await watcher.watchDriver(driver);
  await driver.shareResult('drive', createDriveSummaryFixture({score: 88}));

  const link = await getDoc(doc(watcher.firestore, getFamilyLinkPath(driver.uid, watcher.uid)));
  const {docs} = await getDocs(
    query(
      collection(watcher.firestore, getSharedResultsPath(driver.uid, 'drive')),
      where('sharedAt', '>=', familyLinkSchema.parse(link.data()).activatedAt),
      orderBy('sharedAt', 'desc'),
      limit(30),
    ),
  );

  expect(docs.map(document => sharedDriveSchema.parse(document.data()).score)).toEqual([88]);
});

it('creates and deletes a notification with each type of result', async () => {
  const {driver, watcher} = await createFamily();

  const paths = [
    await driver.shareResult('drive', createDriveSummaryFixture()),
    await driver.shareResult('aptitude', createAptitudeSummaryFixture()),
  ];
  await waitForNotifications(watcher, ['aptitude', 'drive']);

  await Promise.all(paths.map(path => deleteDoc(doc(driver.firestore, path))));
  await waitForNotifications(watcher, []);
});

it('deletes the notifications of both parties with the link', async () => {
  const {driver, watcher, linkRef} = await createFamily();
  await driver.shareResult('drive', createDriveSummaryFixture());
  await waitForNotifications(watcher, ['drive']);
  await waitForNotifications(driver, ['watcherLinked']);

  await deleteDoc(linkRef);

  await waitForNotifications(watcher, []);
  await waitForNotifications(driver, []);
});

it('copies a new display name to the link as typed', async () => {
  const {driver, linkRef} = await createFamily();
  const displayName = '<b>&{{name}} 🌺';

  await driver.saveDisplayName(displayName);

  await waitForServer(async () =>
    expect((await getDoc(linkRef)).get('driverName')).toBe(displayName),
  );
});

it('moves access from the old phone to the new phone in a transfer', async () => {
  const oldPhone = await RemoteUser.signUp('和子');
  const newPhone = new RemoteUser();
  const {code} = await oldPhone.call('issueTransferCode', {
    deviceSecret: oldPhone.deviceSecret,
    requestId: randomUUID(),
  });

  const request = {deviceSecret: newPhone.deviceSecret, code, replaceAccount: false};
  await newPhone.signInWith(await newPhone.call('redeemTransferCode', request));

  const profile = await getDoc(doc(newPhone.firestore, getProfilePath(oldPhone.uid)));
  expect(profile.get('displayName')).toBe('和子');
  await expect(getDoc(doc(oldPhone.firestore, profile.ref.path))).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect(await oldPhone.createInviteCode().catch(getErrorReason)).toBe('accountMoved');
});

it('leaves no trace of a deleted user in Firestore or Auth', async () => {
  const displayName = randomUUID();
  const user = await RemoteUser.signUp(displayName);
  const relative = await RemoteUser.signUp('Ken');
  const {uid, deviceSecret} = user;
  await relative.watchDriver(user);
  await user.watchDriver(relative);
  await user.createInviteCode();
  await user.call('issueTransferCode', {deviceSecret, requestId: randomUUID()});
  await user.shareResult('drive', createDriveSummaryFixture());
  await user.shareResult('aptitude', createAptitudeSummaryFixture());
  const drive = {id: 'drive-1', endedAt: 1, score: 100, scoredDistanceKm: 5, sequenceNumber: 1};
  await user.call('awardTrophies', {queueId: 'queue-1', drives: [drive]});
  await waitForNotifications(relative, ['aptitude', 'drive', 'watcherLinked']);
  const tracesBefore = await findUserTraces(uid);

  await user.call('deleteAccount', {deviceSecret});

  await waitForServer(async () => expect(await findUserTraces(uid, [displayName])).toEqual([]));
  expect(new Set(tracesBefore.map(path => path.split(/[/:]/)[0]))).toEqual(
    new Set([
      'accounts',
      'auth',
      'credentials',
      'familyLinks',
      'inviteCodes',
      'rateLimits',
      'users',
    ]),
  );
});
