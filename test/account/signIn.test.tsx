import {act, waitFor} from '@testing-library/react-native';
import {createHash} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {createFakeDevice, type FakeDevice} from '../../dev/fakes/createFakeDevice';
import {DEVICE_SECRET_KEY} from '../../src/services/account/DeviceSecret';
import {REQUEST_TIMEOUT_MS} from '../../src/services/firebase/withDeadline';
import {
  findMainTabs,
  renderSignedUpApp,
  typeText,
  waitForServerProfile,
} from '../support/account/accountFlows';
import {createProxiedDevice} from '../support/account/createProxiedDevice';
import {renderApp} from '../support/renderApp';
import {adminFirestore} from '../support/server/admin';

const AUTH_USER_KEY = 'firebase:authUser:demo-api-key';

function readStoredUser(device: FakeDevice) {
  return JSON.parse(device.secrets.values.get(AUTH_USER_KEY) ?? 'null');
}

function expireStoredToken(device: FakeDevice) {
  const user = readStoredUser(device);
  user.stsTokenManager.expirationTime = 1;
  device.secrets.values.set(AUTH_USER_KEY, JSON.stringify(user));
}

async function readServerUid(device: FakeDevice) {
  const secret = device.secrets.values.get(DEVICE_SECRET_KEY) ?? '';
  const hash = createHash('sha256').update(secret).digest('hex');
  return (await adminFirestore.doc(`credentials/${hash}`).get()).get('uid');
}

async function startHeldSignIn() {
  const {device, proxy} = await createProxiedDevice();
  const app = await renderApp(device);
  proxy.holdResponses();
  await app.press('Agree and sign in');
  await waitFor(() => expect(proxy.heldByteCount).toBeGreaterThan(0));
  return {app, device, proxy};
}

describe('first sign-in', () => {
  test('leads through the profile form to Home and stores the profile on the server', async () => {
    const app = await renderApp();
    await app.press('Agree and sign in');
    await typeText(app, 'Display name', '和子');
    await app.press('Continue');

    expect(await findMainTabs(app)).toBeOnTheScreen();
    await waitForServerProfile(app.getServices().account.state.getState().uid, {
      displayName: '和子',
      agentPhone: null,
    });
  });

  test('keeps the ID token and the device secret out of local storage', async () => {
    const {device} = await renderSignedUpApp('Kazuko');
    const idToken = readStoredUser(device).stsTokenManager.accessToken;
    const storedText = JSON.stringify(device.storage.exportValues());

    expect(idToken).toMatch(/^ey/);
    expect(storedText).not.toContain(idToken);
    expect(storedText).not.toContain(device.secrets.values.get(DEVICE_SECRET_KEY));
  });

  test('shows progress until 15 s, and then a retry message', async () => {
    const {app, device} = await startHeldSignIn();

    await act(async () => device.clock.advance(REQUEST_TIMEOUT_MS - 1));
    expect(app.getByRole('button', {name: 'Signing in…'})).toBeBusy();

    await act(async () => device.clock.advance(1));
    expect(app.getByText(/took too long to answer/)).toBeOnTheScreen();
    expect(app.getByRole('button', {name: 'Agree and sign in'})).toBeEnabled();
  });

  test('unlocks nothing on a late response, and a retry uses the same account', async () => {
    const {app, device, proxy} = await startHeldSignIn();
    await act(async () => device.clock.advance(REQUEST_TIMEOUT_MS));
    proxy.restore();
    await waitFor(() => expect(readStoredUser(device)).not.toBeNull());
    await act(() => setTimeout(100));
    const firstUid = await readServerUid(device);
    expect(app.getByText('Could not sign in')).toBeOnTheScreen();

    await app.press('Agree and sign in');

    await app.findByText('About you');
    expect(app.getServices().account.state.getState().uid).toBe(firstUid);
  });

  test('shows a retry message when the server refuses the request', async () => {
    const device = createFakeDevice();
    device.secrets.values.set(DEVICE_SECRET_KEY, 'not hexadecimal');
    const app = await renderApp(device);

    await app.press('Agree and sign in');

    expect(await app.findByText(/Wait a moment and try again/)).toBeOnTheScreen();
    expect(app.queryByRole('tab')).not.toBeOnTheScreen();
  });

  test('shows a retry message when the server is unreachable', async () => {
    const {device, proxy} = await createProxiedDevice();
    proxy.startOutage();
    const app = await renderApp(device);

    await app.press('Agree and sign in');

    expect(await app.findByText(/Could not reach the server/)).toBeOnTheScreen();
  });

  test('names the missing connection while offline', async () => {
    const device = createFakeDevice();
    device.network.setOnline(false);
    const app = await renderApp(device);

    await app.press('Agree and sign in');

    expect(await app.findByText(/This phone is offline/)).toBeOnTheScreen();
  });

  test('sends nothing while the keystore cannot store the secret', async () => {
    const {device, proxy} = await createProxiedDevice();
    device.secrets.isLocked = true;
    const app = await renderApp(device);

    await app.press('Agree and sign in');

    expect(await app.findByText(/secure storage/)).toBeOnTheScreen();
    expect(proxy.sentByteCount).toBe(0);
  });

  test('is not needed for Emergency', async () => {
    const app = await renderApp();

    await app.press('Emergency');

    expect(await app.findByRole('button', {name: /^119, /})).toBeEnabled();
  });

  test('returns to the profile form after a restart', async () => {
    const app = await renderApp();
    await app.press('Agree and sign in');
    await app.findByText('About you');

    const restartedApp = await app.restart();

    expect(restartedApp.getByText('About you')).toBeOnTheScreen();
  });
});

describe('later launches', () => {
  test('open Home offline with an expired token', async () => {
    const app = await renderSignedUpApp('Kazuko');
    const {device} = app;
    expireStoredToken(device);
    device.network.isOnline = false;

    const restartedApp = await app.restart();

    expect(restartedApp.getByRole('tab', {name: 'Home'})).toBeOnTheScreen();
    expect(readStoredUser(device).uid).toBe(app.uid);
  });

  test('refresh an expired token', async () => {
    const app = await renderSignedUpApp('Kazuko');
    expireStoredToken(app.device);
    const restartedApp = await app.restart();

    await act(async () => restartedApp.getServices().profile.update({displayName: 'Refreshed'}));

    await waitForServerProfile(app.uid, {displayName: 'Refreshed'});
  });

  test('sign in again from the device secret when Auth has no stored user', async () => {
    const app = await renderSignedUpApp('Kazuko');
    app.device.secrets.values.delete(AUTH_USER_KEY);

    await app.restart();

    await waitFor(() => expect(readStoredUser(app.device)?.uid).toBe(app.uid));
  });

  test('open Home with a locked keystore, and sync once it is unlocked', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await renderSignedUpApp('Kazuko');
    app.device.secrets.isLocked = true;
    const restartedApp = await app.restart();
    await act(async () => restartedApp.getServices().profile.update({displayName: 'Unlocked'}));
    expect(await findMainTabs(restartedApp)).toBeOnTheScreen();

    app.device.secrets.isLocked = false;
    await act(async () => app.device.lifecycle.setForeground(true));

    await waitForServerProfile(app.uid, {displayName: 'Unlocked'});
    warn.mockRestore();
  });

  test('restore the account after a reinstall that keeps the keychain', async () => {
    const {device, uid} = await renderSignedUpApp('Kazuko');
    const app = await renderApp({...createFakeDevice(), secrets: device.secrets});

    await app.press('Agree and sign in');

    await findMainTabs(app);
    const {account, profile} = app.getServices();
    expect(account.state.getState()).toMatchObject({uid, restoreId: expect.any(String)});
    expect(profile.getState().displayName).toBe('Kazuko');
  });
});
