import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {
  createSignedInDevice,
  renderApp,
  type RenderedApp,
} from '../../../../test/support/renderApp';
import {type Clip, getClipFileName} from '../../../domain/clips/clip';
import {DATA_CREDITS} from '../../../domain/places/dataCredits';
import {DAY_MS} from '../../../domain/units';
import {DARK_PALETTE} from '../../../shared/theme/palette';

async function openSettings(device = createSignedInDevice()) {
  const app = await renderApp(device);
  await app.press('Settings', 'tab');
  return app;
}

async function setVolume(app: RenderedApp, percent: number) {
  await act(async () => fireEvent(app.getByLabelText('Voice volume'), 'valueChange', percent));
}

async function saveClip(app: RenderedApp, trigger: Clip['trigger'], ageDays: number) {
  const id = `${trigger}-${ageDays}`;
  await app.device.files.appendBase64(getClipFileName(id), 'AAAA');
  await act(async () =>
    app.getServices().clips.save({
      id,
      driveId: 'drive',
      trigger,
      event: null,
      position: null,
      triggeredAt: app.device.clock.now() - ageDays * DAY_MS,
      durationMs: 30_000,
      triggerOffsetMs: 15_000,
      sizeBytes: 20_000_000,
    }),
  );
}

function listClipIds(app: RenderedApp) {
  return app
    .getServices()
    .clips.list()
    .map(clip => clip.id);
}

describe('persistence', () => {
  test.each([
    ['radio', 'Dashcam', true],
    ['radio', '30 days', true],
    ['radio', 'English', true],
    ['radio', 'Dark', true],
    ['switch', 'Share results by default', true],
    ['switch', 'Accident-spot alerts', false],
  ])('keeps the %s "%s" after a restart', async (role, name, checked) => {
    const app = await openSettings();
    expect(app.getByRole(role, {name, checked: !checked})).toBeOnTheScreen();
    await app.press(name, role);

    const restartedApp = await app.restart();
    await restartedApp.press('Settings', 'tab');

    expect(restartedApp.getByRole(role, {name, checked})).toBeOnTheScreen();
  });

  test('keeps the volume after a restart', async () => {
    const app = await openSettings();
    await setVolume(app, 40);

    const restartedApp = await app.restart();
    await restartedApp.press('Settings', 'tab');

    expect(restartedApp.getByText('40%')).toBeOnTheScreen();
  });

  test('reports a failed write and keeps the old value', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await openSettings();
    app.device.storage.shouldFailWrite = () => true;

    await app.press('Dark', 'radio');

    expect(app.getByText(/Could not save/)).toBeOnTheScreen();
    expect(app.getByRole('radio', {name: 'Automatic'})).toBeChecked();
    warn.mockRestore();
  });
});

describe('display and mode', () => {
  test('changes the language at once', async () => {
    const app = await openSettings();

    await app.press('日本語', 'radio');

    expect(app.getByRole('tab', {name: 'ホーム'})).toBeOnTheScreen();
  });

  test('changes the theme at once', async () => {
    const app = await openSettings();

    await app.press('Dark', 'radio');

    expect(app.getByText('Theme')).toHaveStyle({color: DARK_PALETTE.text});
  });

  test('selects the default mode on Home', async () => {
    const app = await openSettings();

    await app.press('Dashcam', 'radio');
    await app.press('Home', 'tab');

    expect(app.getByRole('radio', {name: 'Dashcam'})).toBeChecked();
  });
});

describe('voice', () => {
  test('speaks the test sentence at the chosen volume', async () => {
    const app = await openSettings();

    await setVolume(app, 40);
    await app.press('Test the voice');

    expect(app.device.speech.utterances).toEqual([
      {text: expect.stringContaining('how alerts will sound'), language: 'en', volume: 0.4},
    ]);
  });

  test('offers to install a missing voice', async () => {
    const app = await openSettings();
    app.device.speech.installedLanguages = ['ja'];

    await app.press('Test the voice');
    await app.press('Install a voice');

    expect(app.device.speech.installRequestCount).toBe(1);
  });
});

describe('clips', () => {
  test('shows the storage used', async () => {
    const app = await openSettings();

    await saveClip(app, 'auto', 1);
    await saveClip(app, 'manual', 1);

    expect(app.getByText('40 MB · 2 of 50 clips')).toBeOnTheScreen();
  });

  test('deletes only older auto clips when a shorter retention is confirmed', async () => {
    const app = await openSettings();
    await saveClip(app, 'auto', 1);
    await saveClip(app, 'auto', 10);
    await saveClip(app, 'manual', 20);

    await app.press('7 days', 'radio');
    await app.findByText('Delete 1 older clip?');
    await app.press(/^Delete$/);

    await waitFor(() => expect(listClipIds(app)).toEqual(['auto-1', 'manual-20']));
  });

  test('keeps the retention and the clips when the user cancels', async () => {
    const app = await openSettings();
    await saveClip(app, 'auto', 10);

    await app.press('7 days', 'radio');
    await app.press('Cancel');

    expect(await app.findByRole('radio', {name: 'No limit'})).toBeChecked();
    expect(listClipIds(app)).toEqual(['auto-10']);
  });
});

describe('permissions and credits', () => {
  test('requests a denied permission after giving the reason', async () => {
    const device = createSignedInDevice();
    device.permissionGateway.statuses.camera = 'denied';
    const app = await openSettings(device);

    await app.press('Permissions, 2 of 3 allowed');
    await app.press('Allow the camera');
    await app.press('Continue');

    await waitFor(() => expect(app.getAllByText('Allowed')).toHaveLength(3));
  });

  test('shows a change made in the system settings on return to the app', async () => {
    const app = await openSettings();
    await app.press(/^Permissions/);

    app.device.permissionGateway.statuses.location = 'approximate';
    await act(async () => app.device.lifecycle.setForeground(true));

    expect(app.getByText('Approximate only')).toBeOnTheScreen();
  });

  test('shows every attribution and opens its source', async () => {
    const app = await openSettings();
    await app.press(/^Data credits, Version \d/);

    for (const {attribution} of DATA_CREDITS) {
      await act(async () => fireEvent.press(app.getByText(attribution)));
    }

    expect(app.device.urlOpener.openedUrls).toEqual(DATA_CREDITS.map(credit => credit.url));
  });
});
