import {PUBLISH_DELAY_MS} from '../../src/services/sharing/ResultUpload';
import {FamilyPhone} from '../family/support/FamilyPhone';
import {readSharedResultIds} from '../family/support/serverState';
import {waitForServer} from '../support/server/waitForServer';

/** Three drives. Offline, the first is withdrawn, the second deleted and the third shared. */
async function queueChangesOffline() {
  const phone = await FamilyPhone.signUp('和子');
  const withdrawnRef = await phone.shareDrive();
  const deletedRef = await phone.shareDrive();
  await phone.goOffline();
  const {drives, sharing} = phone.services;
  sharing.withdraw(withdrawnRef);
  sharing.withdraw(deletedRef);
  drives.remove(deletedRef.resultId);
  const sharedRef = phone.finishDrive();
  sharing.share(sharedRef);
  return {phone, withdrawnRef, sharedRef};
}

function restartWithUnreadableRecord(phone: FamilyPhone, key: string) {
  phone.kill();
  phone.device.storage.set(key, '{');
  phone.goOnline();
  phone.restart();
}

it('derives the entries of an unreadable upload queue from the server', async () => {
  const {phone, sharedRef} = await queueChangesOffline();

  restartWithUnreadableRecord(phone, 'sharing/queue');

  await waitForServer(async () =>
    expect(await readSharedResultIds(phone.uid)).toEqual([sharedRef.resultId]),
  );
});

it('keeps both queues when an unreadable account record forces a new sign-in', async () => {
  const {phone, withdrawnRef, sharedRef} = await queueChangesOffline();

  restartWithUnreadableRecord(phone, 'account');
  await phone.services.account.signIn();
  phone.device.clock.advance(PUBLISH_DELAY_MS);

  await waitForServer(async () => {
    expect(await readSharedResultIds(phone.uid)).toEqual([sharedRef.resultId]);
    expect(phone.device.storage.getString('sharing/restore')).toBe('{"isPending":false}');
  });
  expect(phone.services.drives.listNewest()).toMatchObject([
    {id: sharedRef.resultId, shared: true},
    {id: withdrawnRef.resultId, shared: false},
  ]);
  expect(phone.services.trophies.store.getState().counters.driveCount).toBe(3);
});

it('follows a withdrawal that another phone made while it held the account', async () => {
  const phone = await FamilyPhone.signUp('和子');
  const ref = await phone.shareDrive();
  const otherPhone = await phone.transferAccount();
  await waitForServer(async () =>
    expect(otherPhone.services.sharing.getStatus(ref)).toBe('shared'),
  );
  otherPhone.services.sharing.withdraw(ref);
  await waitForServer(async () => expect(await readSharedResultIds(phone.uid)).toEqual([]));

  const code = await otherPhone.services.account.issueTransferCode(crypto.randomUUID());
  await phone.services.account.redeemTransferCode(code);

  await waitForServer(async () => expect(phone.services.sharing.getStatus(ref)).toBe('private'));
});

it('downloads the trophies of an unreadable record', async () => {
  const phone = await FamilyPhone.signUp('和子');
  phone.finishDrive({score: 88});
  await waitForServer(async () =>
    expect(phone.device.storage.getString('trophies')).toContain('"pendingDrives":[]'),
  );

  restartWithUnreadableRecord(phone, 'trophies');

  await waitForServer(async () =>
    expect(phone.services.trophies.store.getState().earned).toMatchObject([{code: 'firstDrive'}]),
  );
});
