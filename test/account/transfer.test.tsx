import {act, waitFor} from '@testing-library/react-native';
import {
  findMainTabs,
  issueTransferCode,
  openSettingsItem,
  readServerProfile,
  renderSignedUpApp,
  typeText,
} from '../support/account/accountFlows';
import {createProxiedDevice} from '../support/account/createProxiedDevice';
import {createDriveFixture} from '../support/createDriveFixture';
import {renderApp, type RenderedApp} from '../support/renderApp';
import {findUserTraces} from '../support/server/findUserTraces';
import {RemoteUser} from '../support/server/RemoteUser';

async function submitCode(app: RenderedApp, code: string) {
  await typeText(app, 'Transfer code', code);
  await app.press('Move my account');
}

async function transferFromWelcome(app: RenderedApp, code: string) {
  await app.press('Moving from another phone?');
  await submitCode(app, code);
}

async function transferFromSettings(app: RenderedApp, code: string) {
  await openSettingsItem(app, /^Move to this phone/);
  await submitCode(app, code);
}

async function createRemoteAccount(displayName: string) {
  const user = await RemoteUser.signUp(displayName);
  const request = {deviceSecret: user.deviceSecret, requestId: 'transfer'};
  return {uid: user.uid, code: (await user.call('issueTransferCode', request)).code};
}

/** A phone with one local drive, whose account has just been moved to `newPhone`. */
async function renderOldPhone() {
  const app = await renderSignedUpApp('Kazuko');
  await act(async () => app.getServices().drives.save(createDriveFixture()));
  const newPhone = new RemoteUser();
  const code = await issueTransferCode(app);
  await newPhone.call('redeemTransferCode', {
    deviceSecret: newPhone.deviceSecret,
    code,
    replaceAccount: false,
  });
  await act(async () => app.device.lifecycle.setForeground(true));
  await app.findByText('Your account has moved');
  return {app, newPhone};
}

function getUid(app: RenderedApp) {
  return app.getServices().account.state.getState().uid;
}

describe('new phone', () => {
  test('skips the profile form with the code that the old phone copied', async () => {
    const oldApp = await renderSignedUpApp('Kazuko');
    await openSettingsItem(oldApp, /^Move to a new phone/);
    await oldApp.press('Get a transfer code');
    await oldApp.press('Copy');
    const newApp = await renderApp();

    await transferFromWelcome(newApp, oldApp.device.clipboard.text);

    await findMainTabs(newApp);
    const {account, profile} = newApp.getServices();
    expect(account.state.getState()).toMatchObject({
      uid: oldApp.uid,
      restoreId: expect.any(String),
    });
    expect(profile.getState().displayName).toBe('Kazuko');
  });

  test('accepts a code in full-width lower case', async () => {
    const {uid, code} = await createRemoteAccount('Kazuko');
    const toFullWidth = (character: string) =>
      String.fromCharCode(character.charCodeAt(0) + 0xfee0);
    const app = await renderApp();

    await transferFromWelcome(app, [...code.toLowerCase()].map(toFullWidth).join('　'));

    await findMainTabs(app);
    expect(getUid(app)).toBe(uid);
  });

  test.each([
    ['ABCD-EFGH', /The code has 16 characters/],
    ['ABCD-EFGH-JKMN-PQR0', /no 0, O, 1, I or L/],
    ['ABCD-EFGH-JKMN-PQRS', /mistyped, already used or replaced/],
  ])('explains why %s is refused', async (code, expectedMessage) => {
    const app = await renderApp();

    await transferFromWelcome(app, code);

    expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('succeeds on a retry after a lost response', async () => {
    const {uid, code} = await createRemoteAccount('Kazuko');
    const {device, proxy} = await createProxiedDevice();
    const app = await renderApp(device);
    proxy.holdResponses();
    await transferFromWelcome(app, code);
    await waitFor(() => expect(proxy.heldByteCount).toBeGreaterThan(0));
    proxy.startOutage();
    await app.findByText('Could not finish the move');

    proxy.restore();
    await app.press('Move my account');

    await findMainTabs(app);
    expect(getUid(app)).toBe(uid);
  });
});

describe('phone that has an account', () => {
  test('replaces and deletes that account after a confirmation', async () => {
    const {uid, code} = await createRemoteAccount('Kazuko');
    const app = await renderSignedUpApp('Temporary');

    await transferFromSettings(app, code);
    await app.press('Delete it and move');

    expect(await app.findByRole('tab', {name: 'Home', selected: true})).toBeOnTheScreen();
    expect(getUid(app)).toBe(uid);
    await waitFor(async () => expect(await findUserTraces(app.uid)).toEqual([]), {interval: 500});
  });

  test('keeps that account when the user cancels', async () => {
    const {code} = await createRemoteAccount('Kazuko');
    const app = await renderSignedUpApp('Kept');

    await transferFromSettings(app, code);
    await app.press('Cancel');

    await app.findByRole('button', {name: 'Move my account', busy: false});
    expect(getUid(app)).toBe(app.uid);
    expect(await readServerProfile(app.uid)).toMatchObject({displayName: 'Kept'});
  });

  test('refuses its own code', async () => {
    const app = await renderSignedUpApp('Kazuko');

    await transferFromSettings(app, await issueTransferCode(app));

    expect(await app.findByText(/this phone’s own code/)).toBeOnTheScreen();
  });

  test('finds the new account after a lost response, and drops the old one’s pending edit', async () => {
    const {uid, code} = await createRemoteAccount('Kazuko');
    const app = await renderSignedUpApp('Temporary');
    await act(async () => app.device.network.setOnline(false));
    await act(async () => app.getServices().profile.update({displayName: 'Pending edit'}));
    const deviceSecret = app.device.secrets.values.get('deviceSecret') ?? '';
    await new RemoteUser().call('redeemTransferCode', {deviceSecret, code, replaceAccount: true});

    await act(async () => app.device.network.setOnline(true));

    await waitFor(() => expect(getUid(app)).toBe(uid));
    expect(app.getServices().profile.getState().displayName).toBe('Kazuko');
    expect(await readServerProfile(uid)).toMatchObject({displayName: 'Kazuko'});
  });
});

describe('old phone', () => {
  test('keeps the notice and its drives after a restart', async () => {
    const {app} = await renderOldPhone();

    const restartedApp = await app.restart();

    expect(restartedApp.getByText('Your account has moved')).toBeOnTheScreen();
    expect(restartedApp.getServices().drives.count()).toBe(1);
  });

  test('starts a new account and keeps its drives', async () => {
    const {app} = await renderOldPhone();

    await app.press(/^Start with a new account/);
    await app.press('Agree and sign in');
    await app.press('Continue');

    await findMainTabs(app);
    expect(getUid(app)).not.toBe(app.uid);
    expect(app.getServices().drives.count()).toBe(1);
  });

  test('takes the account back with a new code', async () => {
    const {app, newPhone} = await renderOldPhone();
    const {code} = await newPhone.call('issueTransferCode', {
      deviceSecret: newPhone.deviceSecret,
      requestId: 'back',
    });

    await app.press(/^Enter a transfer code/);
    await submitCode(app, code);

    await findMainTabs(app);
    expect(getUid(app)).toBe(app.uid);
  });

  test('erases its own data without deleting the account', async () => {
    const {app} = await renderOldPhone();

    await app.press(/^Erase this phone’s data/);
    await app.press('Erase');

    await app.findByText('This phone’s data has been erased');
    expect(app.getServices().drives.count()).toBe(0);
    expect(await readServerProfile(app.uid)).toMatchObject({displayName: 'Kazuko'});
  });
});
