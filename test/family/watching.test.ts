import {collection, getDocsFromServer} from 'firebase/firestore';
import {getSharedResultsPath} from '../../src/domain/api/paths';
import type {LinkedPerson} from '../../src/services/family/linkedPerson';
import {waitForServer} from '../support/server/waitForServer';
import {FamilyPhone} from './support/FamilyPhone';
import {readNotifiedResultIds} from './support/serverState';

const DRIVER_NAME = '<b>和子</b> & {{name}} 🚗';

let driver: FamilyPhone;
let watcher: FamilyPhone;
let link: LinkedPerson;

beforeEach(async () => {
  driver = await FamilyPhone.signUp(DRIVER_NAME);
  watcher = await FamilyPhone.signUp('Yumi');
  link = await watcher.watchDriver(driver);
});

async function downloadDrives({activationId} = link) {
  const {results} = watcher.services.family;
  const refresh = results.createRefreshTask(activationId);
  const stop = refresh.start();
  await waitForServer(async () => expect(refresh.status.getState()).toBe('loaded'));
  stop();
  return results.store.getState().byActivationId[activationId].drives;
}

function waitForUnreadCount(expectedCount: number) {
  return waitForServer(async () =>
    expect(watcher.services.family.feed.unread.getState().count).toBe(expectedCount),
  );
}

describe('links', () => {
  it('denies the driver the shared drives of the watcher', async () => {
    await watcher.shareDrive();
    const {firestore} = await driver.services.firebase.getSession();
    const watcherDrives = collection(firestore, getSharedResultsPath(watcher.uid, 'drive'));
    await expect(getDocsFromServer(watcherDrives)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('leaves nothing of the driver on the phone after the driver unlinks', async () => {
    await driver.shareDrive();
    await waitForUnreadCount(1);
    await downloadDrives();

    const {links} = driver.services.family;
    await links.unlink(links.list()[0]);

    await waitForUnreadCount(0);
    const storedText = JSON.stringify(watcher.device.storage.exportValues());
    expect(storedText).not.toMatch(new RegExp(`${driver.uid}|和子|resultId`));
    expect(watcher.device.notifier.displayed).toEqual([]);
  });

  it('does not reveal earlier results after linking again', async () => {
    await driver.shareDrive({score: 61});
    await watcher.services.family.links.unlink(link);
    const newLink = await watcher.watchDriver(driver);
    await driver.shareDrive({score: 92});
    expect(await downloadDrives(newLink)).toMatchObject([{score: 92}]);
  });

  it('keeps the cached results when the server is unreachable', async () => {
    await driver.shareDrive({score: 92});
    await downloadDrives();
    watcher.proxy.startOutage();
    watcher.restart();

    const {links, results} = watcher.services.family;
    const refresh = results.createRefreshTask(link.activationId);
    refresh.start();
    await waitForServer(async () => expect(refresh.status.getState()).toBe('failed'));
    expect(links.list()).toEqual([link]);
    expect(results.store.getState().byActivationId[link.activationId].drives).toHaveLength(1);
  });

  it('shows the same invite code after a restart', async () => {
    const invite = await driver.services.family.invites.getOrCreate();
    driver.restart();
    expect(await driver.services.family.invites.getOrCreate()).toEqual(invite);
  });
});

describe('notifications', () => {
  it('shows the name as typed, and no score', async () => {
    await driver.shareDrive({score: 88});
    await waitForUnreadCount(1);
    expect(watcher.device.notifier.displayed).toMatchObject([
      {title: `${DRIVER_NAME} shared a drive`, body: 'Tap to open Yonna Drive.'},
    ]);
  });

  it('tells the driver of a new watcher', async () => {
    await waitForServer(async () =>
      expect(driver.device.notifier.displayed).toMatchObject([
        {title: 'Yumi now watches over you'},
      ]),
    );
  });

  it('does not repeat after a restart', async () => {
    await driver.shareDrive();
    await waitForUnreadCount(1);
    watcher.restart();
    await waitForServer(async () =>
      expect(watcher.device.pushGateway.deliveredMessages).toHaveLength(2),
    );
    expect(watcher.device.notifier.displayCount).toBe(1);
  });

  it('arrives at the next launch when the app was closed', async () => {
    watcher.kill();
    const {resultId} = await driver.shareDrive();
    await waitForServer(async () =>
      expect(await readNotifiedResultIds(watcher.uid)).toEqual([resultId]),
    );
    watcher.restart();
    await waitForServer(async () => expect(watcher.device.notifier.displayCount).toBe(1));
  });

  it('holds a press until the navigator subscribes, and reports it once', async () => {
    await driver.shareDrive();
    await waitForUnreadCount(1);
    const {notifier} = watcher.device;
    notifier.press(notifier.displayed[0]);

    const listener = jest.fn();
    watcher.services.family.notifications.onPress(listener)();
    watcher.services.family.notifications.onPress(listener)();
    expect(listener.mock.calls).toEqual([[driver.uid]]);
  });
});

describe('feed', () => {
  it('fills without push', async () => {
    watcher.device.pushGateway.isAvailable = false;
    const {resultId} = await driver.shareDrive();
    await waitForServer(async () =>
      expect(await readNotifiedResultIds(watcher.uid)).toEqual([resultId]),
    );
    watcher.device.lifecycle.setForeground(true);
    await waitForUnreadCount(1);
  });

  it('drops a withdrawn result at the next refresh', async () => {
    const ref = await driver.shareDrive();
    await waitForUnreadCount(1);
    driver.services.sharing.withdraw(ref);
    await waitForServer(async () => expect(await readNotifiedResultIds(watcher.uid)).toEqual([]));
    watcher.device.lifecycle.setForeground(true);
    await waitForUnreadCount(0);
    expect(watcher.device.notifier.displayed).toEqual([]);
  });
});
