import {act, waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {
  issueTransferCode,
  openSettingsItem,
  readServerProfile,
  renderSignedUpApp,
} from '../support/account/accountFlows';
import {createProxiedDevice} from '../support/account/createProxiedDevice';
import {createDriveFixture} from '../support/createDriveFixture';
import {createSignedInDevice, renderApp, type RenderedApp} from '../support/renderApp';
import {findUserTraces} from '../support/server/findUserTraces';
import {RemoteUser} from '../support/server/RemoteUser';

async function confirmDeletion(app: RenderedApp) {
  await openSettingsItem(app, /^Delete account/);
  await app.press('Delete my account');
  await app.press('Delete everything');
}

function waitForNoTraces(uid: string, personalTexts: string[] = []) {
  return waitFor(async () => expect(await findUserTraces(uid, personalTexts)).toEqual([]), {
    interval: 500,
  });
}

test('leaves no trace on the server', async () => {
  const displayName = randomUUID();
  const app = await renderSignedUpApp(displayName);
  const driver = await RemoteUser.signUp('Driver');
  const code = await driver.createInviteCode();
  await act(() => app.getServices().firebase.callFunction('redeemInviteCode', {code}));
  await act(() => issueTransferCode(app));
  expect(await findUserTraces(app.uid)).not.toEqual([]);

  await confirmDeletion(app);

  await waitForNoTraces(app.uid, [displayName]);
});

test('leaves the phone as a fresh install', async () => {
  const freshValues = (await renderApp()).device.storage.exportValues();
  const app = await renderSignedUpApp('Kazuko');
  const {files, secrets, storage} = app.device;
  await act(async () => app.getServices().drives.save(createDriveFixture()));
  await files.appendBase64('clip-1.mp4', 'AAAA');

  await confirmDeletion(app);

  await app.findByText('Agree and sign in');
  expect(storage.exportValues()).toEqual(freshValues);
  expect(secrets.values.size).toBe(0);
  expect(files.contents.size).toBe(0);
});

test('confirms the deletion on Welcome', async () => {
  const app = await renderSignedUpApp('Kazuko');

  await confirmDeletion(app);

  expect(await app.findByText('Your account has been deleted')).toBeOnTheScreen();
});

test('is not offered while offline', async () => {
  const app = await renderApp(createSignedInDevice());

  await openSettingsItem(app, /^Delete account/);

  expect(app.getByRole('button', {name: 'Delete my account'})).toBeDisabled();
  expect(app.getByText(/Connect to the internet/)).toBeOnTheScreen();
});

test('does nothing when the user cancels the confirmation', async () => {
  const app = await renderSignedUpApp('Kazuko');
  await openSettingsItem(app, /^Delete account/);

  await app.press('Delete my account');
  await app.press('Cancel');

  await waitFor(() => expect(app.queryByText('Delete everything')).not.toBeOnTheScreen());
  expect(app.getServices().account.state.getState().phase).toBe('ready');
});

test('resumes after a restart when the request did not reach the server', async () => {
  const {device, proxy} = await createProxiedDevice();
  const app = await renderSignedUpApp('Kazuko', device);
  proxy.startOutage();
  await confirmDeletion(app);
  await app.findByText('Deleting your account…');
  expect(await readServerProfile(app.uid)).toBeDefined();

  proxy.restore();
  const restartedApp = await app.restart();

  await restartedApp.findByText('Agree and sign in');
  await waitForNoTraces(app.uid);
});

test('resumes after a lost response without recreating the Auth user', async () => {
  const app = await renderSignedUpApp('Kazuko');
  const {device} = app;
  await act(async () => device.network.setOnline(false));
  await act(async () => app.getServices().account.requestDeletion());
  await app.findByText('Waiting for a connection');
  const deviceSecret = device.secrets.values.get('deviceSecret') ?? '';
  await new RemoteUser().call('deleteAccount', {deviceSecret});
  await waitForNoTraces(app.uid);

  device.network.isOnline = true;
  const restartedApp = await app.restart();

  await restartedApp.findByText('Agree and sign in');
  expect(await findUserTraces(app.uid)).toEqual([]);
});

test('finishes erasing the phone when a restart follows the removal of the secrets', async () => {
  const device = createSignedInDevice();
  const app = await renderApp(device);
  await act(async () => app.getServices().account.requestDeletion());
  device.secrets.values.clear();

  device.network.isOnline = true;
  const restartedApp = await app.restart();

  expect(await restartedApp.findByText('Agree and sign in')).toBeOnTheScreen();
});

test('spares an account that has moved to another phone', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await renderSignedUpApp('Kazuko');
  const code = await issueTransferCode(app);
  await act(async () => app.device.network.setOnline(false));
  await act(async () => app.getServices().account.requestDeletion());
  const newPhone = new RemoteUser();
  await newPhone.call('redeemTransferCode', {
    deviceSecret: newPhone.deviceSecret,
    code,
    replaceAccount: false,
  });

  await act(async () => app.device.network.setOnline(true));

  await app.findByText('Your account has moved');
  expect(await readServerProfile(app.uid)).toMatchObject({displayName: 'Kazuko'});
  warn.mockRestore();
});

test('keeps local drives when the server no longer knows the account', async () => {
  const app = await renderApp(createSignedInDevice());
  await act(async () => app.getServices().drives.save(createDriveFixture()));

  await act(async () => app.device.network.setOnline(true));

  await app.findByText('This phone is no longer connected');
  expect(app.getServices().drives.count()).toBe(1);
});
