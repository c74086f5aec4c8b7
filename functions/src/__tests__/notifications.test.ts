import {getProfilePath} from '../../../src/domain/api/paths';
import {createDriveSummaryFixture} from '../../../test/support/server/documentFixtures';
import {handleDeleteAccount} from '../callables/deleteAccount';
import {deleteLinkNotifications} from '../triggers/deleteLinkNotifications';
import {fanOutResult} from '../triggers/fanOutResult';
import {propagateDisplayName} from '../triggers/propagateDisplayName';
import {
  addWatcher,
  createInviteCode,
  createUser,
  firestore,
  listLinks,
  listNotifications,
  redeemInviteCode,
  shareDrive,
} from './support/server';

let driver;
let watcher;

beforeEach(async () => {
  driver = await createUser('和子');
  watcher = await addWatcher(driver);
});

async function unlinkWatcher() {
  const [link] = await listLinks(driver);
  await link.ref.delete();
  return link.data();
}

describe('fanOutResult', () => {
  it('notifies every watcher once', async () => {
    const secondWatcher = await addWatcher(driver);
    const {change} = await shareDrive(driver, createDriveSummaryFixture({score: 88}));

    await fanOutResult(change);

    const expected = [
      {
        type: 'drive',
        senderId: driver.uid,
        senderName: '和子',
        resultId: change.resultId,
        score: 88,
      },
    ];
    expect(await listNotifications(watcher)).toMatchObject(expected);
    expect(await listNotifications(secondWatcher)).toMatchObject(expected);
  });

  it('changes nothing when the event is repeated', async () => {
    const {change} = await shareDrive(driver);
    await fanOutResult(change);
    const notifications = await listNotifications(watcher);

    await fanOutResult(change);

    expect(await listNotifications(watcher)).toEqual(notifications);
  });

  it.each([[[0, 1, 1]], [[1, 1, 0]]])(
    'removes a late duplicate and notifies once, with events in the order %j',
    async eventOrder => {
      const summary = createDriveSummaryFixture();
      const copies = [await shareDrive(driver, summary), await shareDrive(driver, summary)];

      for (const index of eventOrder) {
        await fanOutResult(copies[index].change);
      }

      expect((await copies[0].ref.parent.get()).docs.map(({id}) => id)).toEqual([copies[0].ref.id]);
      expect(await listNotifications(watcher)).toHaveLength(1);
    },
  );

  it('deletes the notification of a withdrawn result', async () => {
    const {ref, change} = await shareDrive(driver);
    await fanOutResult(change);

    await ref.delete();
    await fanOutResult(change);

    expect(await listNotifications(watcher)).toEqual([]);
  });

  it('keeps the notification when the event of a withdrawal follows a new share', async () => {
    const summary = createDriveSummaryFixture();
    const withdrawn = await shareDrive(driver, summary);
    await withdrawn.ref.delete();
    await fanOutResult((await shareDrive(driver, summary)).change);

    await fanOutResult(withdrawn.change);

    expect(await listNotifications(watcher)).toHaveLength(1);
  });

  it('does not notify a watcher who linked after the result was shared', async () => {
    const {change} = await shareDrive(driver);
    const laterWatcher = await addWatcher(driver);

    await fanOutResult(change);

    expect(await listNotifications(laterWatcher)).toEqual([]);
  });

  it.each([
    ['the link is deleted', () => unlinkWatcher()],
    ['the driver is being deleted', () => handleDeleteAccount(driver)],
    ['the watcher is being deleted', () => handleDeleteAccount(watcher)],
  ])('does not notify when %s before the event', async (_, interfere) => {
    const {change} = await shareDrive(driver);
    await interfere();

    await fanOutResult(change);

    expect(await listNotifications(watcher)).toEqual([]);
  });
});

describe('deleteLinkNotifications', () => {
  it('deletes those of the old link and keeps those of a newer link', async () => {
    await fanOutResult((await shareDrive(driver)).change);
    const oldLink = await unlinkWatcher();
    await redeemInviteCode(watcher, await createInviteCode(driver));
    const {change} = await shareDrive(driver);
    await fanOutResult(change);

    await deleteLinkNotifications(oldLink);

    expect(await listNotifications(watcher)).toMatchObject([{resultId: change.resultId}]);
    expect(await listNotifications(driver)).toHaveLength(1);
  });
});

describe('propagateDisplayName', () => {
  it('updates the links in both directions', async () => {
    await redeemInviteCode(driver, await createInviteCode(watcher));
    await firestore.doc(getProfilePath(driver.uid)).update({displayName: 'おばあ'});

    await propagateDisplayName(driver.uid);

    expect((await listLinks(driver))[0].data()).toMatchObject({
      driverName: 'おばあ',
      watcherName: 'Ken',
    });
    expect((await listLinks(watcher))[0].data()).toMatchObject({
      driverName: 'Ken',
      watcherName: 'おばあ',
    });
  });
});
