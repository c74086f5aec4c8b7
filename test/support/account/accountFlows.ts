import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {signUp} from '../../../dev/accounts/signUp';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {getProfilePath} from '../../../src/domain/api/paths';
import {renderApp, type RenderedApp} from '../renderApp';
import {adminFirestore} from '../server/admin';

/** Launches the app with a new account on the emulators. */
export async function renderSignedUpApp(displayName: string, device = createFakeDevice()) {
  const app = await renderApp(device);
  let uid = '';
  await act(async () => {
    uid = await signUp(app.getServices(), displayName);
  });
  return {...app, uid};
}

export function findMainTabs(app: RenderedApp) {
  return app.findByRole('tab', {name: 'Settings'});
}

export async function openSettingsItem(app: RenderedApp, label: RegExp) {
  await app.press('Settings', 'tab');
  await app.press(label);
}

export async function typeText(app: RenderedApp, label: string, text: string) {
  const field = await app.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function issueTransferCode(app: RenderedApp) {
  return app.getServices().account.issueTransferCode(randomUUID());
}

export async function readServerProfile(uid: string | null) {
  return (await adminFirestore.doc(getProfilePath(String(uid))).get()).data();
}

export function waitForServerProfile(uid: string | null, expectedFields: object) {
  return waitFor(async () => expect(await readServerProfile(uid)).toMatchObject(expectedFields), {
    interval: 200,
  });
}
