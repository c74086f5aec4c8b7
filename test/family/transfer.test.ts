import {signUp} from '../../dev/accounts/signUp';
import {PUBLISH_DELAY_MS} from '../../src/services/sharing/ResultUpload';
import {waitForServer} from '../support/server/waitForServer';
import {FamilyPhone} from './support/FamilyPhone';
import {readSharedResultIds} from './support/serverState';

it('restores links, trophies and shared results, and no private drive', async () => {
  const oldPhone = await FamilyPhone.signUp('和子');
  await (await FamilyPhone.signUp('Yumi')).watchDriver(oldPhone);
  const {resultId} = await oldPhone.shareDrive({score: 88});
  oldPhone.finishDrive({score: 100});
  await waitForServer(async () =>
    expect(oldPhone.device.storage.getString('trophies')).toContain('"pendingDrives":[]'),
  );

  const {services} = await oldPhone.transferAccount();

  await waitForServer(async () => {
    expect(services.family.links.list()).toMatchObject([{name: 'Yumi', role: 'watcher'}]);
    expect(services.trophies.store.getState()).toEqual(oldPhone.services.trophies.store.getState());
    expect(services.drives.listNewest()).toMatchObject([
      {id: resultId, score: 88, shared: true, endReason: 'restored'},
    ]);
  });
});

it('withdraws a restored drive', async () => {
  const oldPhone = await FamilyPhone.signUp('和子');
  const ref = await oldPhone.shareDrive();
  const {services, uid} = await oldPhone.transferAccount();
  await waitForServer(async () => expect(services.sharing.getStatus(ref)).toBe('shared'));

  services.sharing.withdraw(ref);

  await waitForServer(async () => expect(await readSharedResultIds(uid)).toEqual([]));
});

it('carries no link, trophy or queued result into a new account on the old phone', async () => {
  const phone = await FamilyPhone.signUp('和子');
  await (await FamilyPhone.signUp('Yumi')).watchDriver(phone);
  await phone.transferAccount();
  await phone.goOffline();
  const queuedRef = phone.finishDrive();
  phone.services.sharing.share(queuedRef);
  phone.goOnline();
  await waitForServer(async () =>
    expect(phone.services.account.state.getState().phase).toBe('moved'),
  );

  phone.services.account.startOver();
  const newUid = await signUp(phone.services, 'Haruko');
  phone.device.clock.advance(PUBLISH_DELAY_MS);

  expect(phone.services.family.links.list()).toEqual([]);
  expect(phone.services.trophies.store.getState().earned).toEqual([]);
  const {resultId} = await phone.shareDrive();
  expect(await readSharedResultIds(newUid)).toEqual([resultId]);
});
