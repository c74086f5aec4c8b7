import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {countEvents} from '../../src/domain/drive/drive';
import {DAY_MS} from '../../src/domain/units';
import {renderPhones, type RenderedPhone} from '../family/support/renderPhones';
import {createDriveFixture} from '../support/createDriveFixture';
import {completeDrive} from '../support/driveActions';

async function createCode(driver: RenderedPhone) {
  await driver.press(/^Family/, 'tab');
  await driver.press(/^Invite family/);
  await driver.press('Copy');
  return driver.device.clipboard.text;
}

async function enterCode(phone: RenderedPhone, text: string) {
  fireEvent.changeText(await phone.findByLabelText('Invite code'), text);
  await phone.press('Link');
}

async function openJoinScreen(phone: RenderedPhone) {
  await phone.press(/^Family/, 'tab');
  await phone.press(/^Enter a code/);
}

/** Leaves both phones on the Family tab. */
async function renderLinkedPhones({allowsNotifications = true} = {}) {
  const [driver, watcher] = await renderPhones('Kazuko', 'Yumi');
  driver.device.permissionGateway.grantAll();
  const code = await createCode(driver);
  await openJoinScreen(watcher);
  await enterCode(watcher, code);
  await watcher.findByText('You now watch over Kazuko');
  await watcher.press('Done');
  await watcher.findByText('Allow notifications');
  await watcher.press(allowsNotifications ? 'Continue' : /^Not now$/);
  await waitFor(() => expect(watcher.queryByText('Allow notifications')).not.toBeOnTheScreen());
  await driver.findByText('Yumi now watches over you');
  await driver.press('Done');
  return {driver, watcher};
}

async function shareDrive(driver: RenderedPhone, overrides = {}) {
  const {drives, sharing} = driver.getServices();
  const drive = createDriveFixture({startedAt: driver.device.clock.now(), score: 88, ...overrides});
  const ref = {resultType: 'drive', resultId: drive.id} as const;
  await act(async () => {
    drives.save(drive);
    sharing.share(ref);
    sharing.skipDelay(ref);
  });
}

test('acceptance 7: a code links a watcher, who gets a push for a shared drive and sees its score', async () => {
  const {driver, watcher} = await renderLinkedPhones();
  expect(await watcher.findByRole('button', {name: /^Kazuko/})).toBeOnTheScreen();
  expect(driver.getByRole('button', {name: 'Unlink Yumi'})).toBeOnTheScreen();

  await driver.press('Home', 'tab');
  await completeDrive(driver, {distanceKm: 5, events: ['hardBrake', 'hardBrake']});
  expect(await driver.findByText(/^Yumi can see the score/)).toBeOnTheScreen();
  await driver.press('Share with family', 'switch');
  await driver.press('Done');

  const {notifier, pushGateway, permissionGateway} = watcher.device;
  await waitFor(() => expect(notifier.displayed).toMatchObject([{title: 'Kazuko shared a drive'}]));
  expect(pushGateway.deliveredMessages).toMatchObject([{type: 'drive', score: 88}]);
  await act(async () => notifier.press(notifier.displayed[0]));
  expect(await watcher.findByLabelText('Hard brakes, 2 times')).toBeOnTheScreen();
  expect(watcher.getByLabelText('Score 88 of 100')).toBeOnTheScreen();
  expect(permissionGateway.requestedNames).toEqual(['notifications']);
}, 120_000);

test("acceptance 8: after the driver unlinks, the watcher's list no longer shows the driver", async () => {
  const {driver, watcher} = await renderLinkedPhones();
  await watcher.findByText('Kazuko');

  await driver.press('Unlink Yumi');
  await driver.findByText('Unlink Yumi?');
  await driver.press(/^Unlink$/);

  expect(await watcher.findByText('Look out for each other')).toBeOnTheScreen();
  expect(watcher.queryByText('Kazuko')).not.toBeOnTheScreen();
  expect(await driver.findByText('Unlinked')).toBeOnTheScreen();
});

test('with notifications denied, the feed shows the result and counts it until it is read', async () => {
  const {driver, watcher} = await renderLinkedPhones({allowsNotifications: false});
  await shareDrive(driver);
  expect(await watcher.findByRole('tab', {name: 'Family, 1 new'})).toBeOnTheScreen();
  expect(watcher.device.notifier.displayCount).toBe(0);

  await watcher.press(/^Updates/);
  await watcher.findByRole('button', {name: /^New, Kazuko shared a drive, Score 88 of 100/});
  await watcher.press('Back');
  expect(await watcher.findByRole('tab', {name: /^Family$/, selected: true})).toBeOnTheScreen();
  expect(watcher.queryByRole('tab', {name: 'Family, 1 new'})).not.toBeOnTheScreen();
});

test('the card of a driver whose last result is 28 days old says so and dates the score', async () => {
  const {driver, watcher} = await renderLinkedPhones();
  await shareDrive(driver, {startedAt: new Date(2020, 2, 5, 9, 40).getTime()});
  await watcher.findByLabelText('Score 88 of 100');

  await act(async () => {
    watcher.device.clock.shiftWallClock(28 * DAY_MS);
    watcher.device.lifecycle.setForeground(true);
  });

  expect(await watcher.findByText('Last shared 28 days ago')).toBeOnTheScreen();
  expect(watcher.getByText(/^5 Mar 2020 09:40/)).toBeOnTheScreen();
});

test('the first link asks about automatic sharing and then offers a transfer code', async () => {
  const {driver} = await renderLinkedPhones();
  await driver.press('Share automatically');
  expect(driver.getServices().profile.getState().shareByDefault).toBe(true);
  expect(await driver.findByRole('button', {name: 'Get a transfer code'})).toBeOnTheScreen();
});

test('a code that cannot be used gets a message with the cause', async () => {
  const [phone] = await renderPhones('Kazuko');
  const ownCode = await createCode(phone);
  await phone.press('Back');
  await openJoinScreen(phone);

  for (const [text, expectedMessage] of [
    ['AB3', /^Type all 6/],
    ['AB3K70', /never 0, O, 1, I or L/],
    ['ａｂ３　ｋ７ｍ', /^This code was not found/],
    [ownCode.toLowerCase(), /^This is your own code/],
  ] as const) {
    await enterCode(phone, text);
    expect(await phone.findByText(expectedMessage)).toBeOnTheScreen();
  }
});

test('a refused result shows "Could not share" until Retry succeeds', async () => {
  const [phone] = await renderPhones('Kazuko');
  await shareDrive(phone, {eventCounts: {...countEvents([]), hardBrake: 10_001}});
  await phone.press('Records', 'tab');
  await phone.press(/Could not share/);
  await phone.findByRole('button', {name: 'Cancel'});

  const {drives} = phone.getServices();
  await act(async () => drives.save({...drives.listNewest()[0], eventCounts: countEvents([])}));
  await phone.press('Retry');

  expect(
    await phone.findByText('Family members who link later will not see it.'),
  ).toBeOnTheScreen();
});
