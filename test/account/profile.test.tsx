import {act, waitFor} from '@testing-library/react-native';
import {doc, getDoc} from 'firebase/firestore';
import {getFamilyLinkPath} from '../../src/domain/api/paths';
import {FIRST_RETRY_DELAY_MS} from '../../src/services/firebase/RetryingTask';
import {REQUEST_TIMEOUT_MS} from '../../src/services/firebase/withDeadline';
import {
  openSettingsItem,
  readServerProfile,
  renderSignedUpApp,
  typeText,
  waitForServerProfile,
} from '../support/account/accountFlows';
import {createProxiedDevice} from '../support/account/createProxiedDevice';
import {createSignedInDevice, renderApp, type RenderedApp} from '../support/renderApp';
import {RemoteUser} from '../support/server/RemoteUser';

async function openProfileForm(app?: RenderedApp) {
  const openedApp = app ?? (await renderApp(createSignedInDevice()));
  await openSettingsItem(openedApp, /Edit your name and phone numbers/);
  return openedApp;
}

async function saveField(app: RenderedApp, label: string, text: string) {
  await typeText(app, label, text);
  await app.press('Save');
}

describe('profile form', () => {
  test.each([
    ['Insurer', '０９８ー０００ー００００', '0980000000'],
    ['Agent', '(098) 000−0000', '0980000000'],
    ['Road service', '＃８１３９', '#8139'],
  ])('saves the %s number %s as %s', async (label, text, expectedNumber) => {
    const app = await openProfileForm();

    await saveField(app, label, text);

    expect(await app.findByRole('button', {name: `${label}, ${expectedNumber}`})).toBeOnTheScreen();
  });

  test('removes a number that is cleared', async () => {
    const app = await openProfileForm(
      await renderApp(createSignedInDevice({agentPhone: '0980000000'})),
    );

    await saveField(app, 'Agent', ' ');

    expect(await app.findByRole('button', {name: 'Agent, Not set'})).toBeOnTheScreen();
  });

  test.each([
    ['Display name', '　', 'Enter your name.'],
    ['Display name', 'あ'.repeat(41), 'Use 40 characters or fewer.'],
    ['Agent', 'ask Yumi', 'Enter one phone number, in digits only.'],
  ])('refuses the %s "%s" and keeps the text', async (label, text, expectedMessage) => {
    const app = await openProfileForm();

    await saveField(app, label, text);

    expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
    expect(app.getByLabelText(label).props.value).toBe(text);
  });

  test('keeps the text and reports a failed write', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await openProfileForm();
    app.device.storage.shouldFailWrite = () => true;

    await saveField(app, 'Display name', 'Yumi');

    expect(await app.findByText(/Could not save/)).toBeOnTheScreen();
    expect(app.getByLabelText('Display name')).toHaveDisplayValue('Yumi');
    warn.mockRestore();
  });

  test('keeps the text when the user goes back and then chooses to keep editing', async () => {
    const app = await openProfileForm();
    await typeText(app, 'Display name', 'Yumi');

    await app.press('Back');
    await app.press('Keep editing');

    await waitFor(() => expect(app.queryByText('Leave without saving?')).not.toBeOnTheScreen());
    expect(app.getByLabelText('Display name')).toHaveDisplayValue('Yumi');
  });

  test('saves nothing when the user confirms leaving', async () => {
    const app = await openProfileForm();
    await typeText(app, 'Display name', 'Yumi');

    await app.press('Back');
    await app.press('Leave');

    expect(await app.findByRole('button', {name: /^Haruko, /})).toBeOnTheScreen();
  });

  test('focuses the number whose row was pressed', async () => {
    const app = await renderApp(createSignedInDevice());

    await openSettingsItem(app, /^Agent/);

    expect(app.getByLabelText('Agent')).toHaveProp('autoFocus', true);
  });
});

describe('profile sync', () => {
  test('keeps markup, placeholders and emoji in a name as typed', async () => {
    const displayName = '<b>おばぁ</b> & {{name}} 🌺';
    const app = await renderSignedUpApp('Kazuko');

    await saveField(await openProfileForm(app), 'Display name', displayName);

    expect(await app.findByText(displayName)).toBeOnTheScreen();
    await waitForServerProfile(app.uid, {displayName});
  });

  test('passes a new display name on to a linked watcher', async () => {
    const app = await renderSignedUpApp('Kazuko');
    const watcher = await RemoteUser.signUp('Yumi');
    const {code} = await act(() =>
      app.getServices().firebase.callFunction('createInviteCode', {requestId: 'invite'}),
    );
    await act(() => watcher.call('redeemInviteCode', {code}));
    const linkRef = doc(watcher.firestore, getFamilyLinkPath(app.uid, watcher.uid));

    await saveField(await openProfileForm(app), 'Display name', 'Grandma');

    await waitFor(async () => expect((await getDoc(linkRef)).get('driverName')).toBe('Grandma'), {
      interval: 200,
    });
  });

  test('restores an unreadable profile from the server', async () => {
    const app = await renderSignedUpApp('Kazuko');
    app.device.storage.set('profile', '{"displayName":');

    const {profile} = (await app.restart()).getServices();

    await waitFor(() => expect(profile.getState().displayName).toBe('Kazuko'));
  });

  test('sends an offline edit after a restart and a reconnection', async () => {
    const app = await renderSignedUpApp('Kazuko');
    await act(async () => app.device.network.setOnline(false));
    await saveField(await openProfileForm(app), 'Display name', 'Offline edit');
    await app.findByText(/It will be sent when you are online/);
    await app.restart();
    expect(await readServerProfile(app.uid)).toMatchObject({displayName: 'Kazuko'});

    await act(async () => app.device.network.setOnline(true));

    await waitForServerProfile(app.uid, {displayName: 'Offline edit'});
  });

  test('completes an edit whose acknowledgement misses the deadline', async () => {
    const {device, proxy} = await createProxiedDevice();
    const {profile} = (await renderSignedUpApp('Kazuko', device)).getServices();
    proxy.holdResponses();
    await act(async () => profile.update({displayName: 'Retried'}));
    await waitFor(() => expect(proxy.heldByteCount).toBeGreaterThan(0));
    await act(async () => device.clock.advance(REQUEST_TIMEOUT_MS));
    expect(profile.getState().isSynced).toBe(false);

    proxy.restore();
    await act(async () => device.clock.advance(FIRST_RETRY_DELAY_MS));

    await waitFor(() => expect(profile.getState().isSynced).toBe(true));
  });

  test('sends an edit that is made while the previous one is in flight', async () => {
    const {uid, getServices} = await renderSignedUpApp('Kazuko');

    await act(async () => {
      getServices().profile.update({displayName: 'First'});
      getServices().profile.update({displayName: 'Second'});
    });

    await waitForServerProfile(uid, {displayName: 'Second'});
  });
});
