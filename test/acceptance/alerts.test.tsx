import {act} from '@testing-library/react-native';
import {DriveSimulator} from '../../dev/simulation/DriveSimulator';
import {startDrive} from '../support/driveActions';
import {createSignedInDevice, renderApp} from '../support/renderApp';
import {CACHED_SPOT, cacheSpots, createApproach} from '../support/spotFixtures';

const ALERT_TEXT = 'Yonna Drive. Accident spot ahead. Slow down and take care.';

function createDevice() {
  return cacheSpots(createSignedInDevice());
}

function listSpokenTexts({device}) {
  return device.speech.utterances.map(({text}) => text);
}

async function completeDriveThroughSpot() {
  const app = await renderApp(createDevice());
  const {simulator} = await startDrive(app, createApproach(300));
  await act(() => simulator.runToOdometer(1.6));
  await app.press('Stop');
  await app.findByText('Drive Result');
  return app;
}

test('acceptance 6: a cached spot alerts once at 30 km/h, and not on re-entry 2 minutes later', async () => {
  const app = await renderApp(createDevice());
  const {simulator} = await startDrive(app, createApproach(200));
  await act(() => simulator.runFor(10_000));
  expect(listSpokenTexts(app)).toEqual([]);

  await act(() => simulator.runFor(4000));
  expect(listSpokenTexts(app)).toEqual([ALERT_TEXT]);

  // The turn is 600 m beyond the point of entry, so the far edge is reached 2 minutes after entry.
  await act(() => simulator.runFor(70_000));
  simulator.moveTo(simulator.position, 180);
  await act(() => simulator.runFor(60_000));
  expect(simulator.position.lat).toBeCloseTo(CACHED_SPOT.lat, 3);
  expect(listSpokenTexts(app)).toEqual([ALERT_TEXT]);
});

test('the drive screen names the spot for 15 s', async () => {
  const app = await renderApp(createDevice());
  const {simulator} = await startDrive(app, createApproach(200));
  await act(() => simulator.runFor(14_000));
  expect(app.getByRole('alert')).toHaveTextContent(`Accident spot${CACHED_SPOT.name}`);

  await act(() => simulator.runFor(15_000));
  expect(app.queryByRole('alert')).toBeNull();
});

test('Drive Result lists the spots passed', async () => {
  const app = await completeDriveThroughSpot();
  const {name, accidents, year} = CACHED_SPOT;
  expect(app.getByText(name)).toBeOnTheScreen();
  expect(
    app.getByText(`${accidents} accidents, ${year - 2}–${year}`, {exact: false}),
  ).toBeOnTheScreen();
});

test('deleting a drive deletes its passed spots', async () => {
  const app = await completeDriveThroughSpot();
  const [{id}] = app.getServices().drives.listNewest();
  await app.press('Delete this drive');
  await app.press('Delete');
  await app.findByText('Drive deleted');
  expect(app.device.storage.getAllKeys().filter(key => key.includes(id))).toEqual([]);
});

test('5 km with Google Maps in front after a hand-off has no phoneUse, and spot alerts play', async () => {
  const app = await renderApp(createDevice());
  const {destinations, drives} = app.getServices();
  destinations.add({label: 'Home', lat: 26.26512, lng: 127.72298, isHome: true});
  await app.press('Navigate', 'tab');
  await app.press('Score this trip', 'switch');
  await app.press('Go Home');
  await app.findByRole('button', {name: 'Stop'});

  const simulator = new DriveSimulator(app.device, createApproach(1000, 0));
  simulator.start();
  act(() => app.device.lifecycle.setForeground(false));
  await act(() => simulator.runDrive({distanceKm: 5}));
  await act(async () => app.device.lifecycle.setForeground(true));
  await app.press('Stop');

  expect(drives.listNewest()).toMatchObject([{score: 100, eventCounts: {phoneUse: 0}}]);
  expect(listSpokenTexts(app)).toEqual([ALERT_TEXT]);
});

test('a missing Japanese voice is reported before the drive, and an alert becomes a notification', async () => {
  const device = createDevice();
  device.device.language = 'ja';
  device.speech.installedLanguages = ['en'];
  const app = await renderApp(device);
  const {t} = app.getServices();
  await app.press('運転をはじめる');
  expect(await app.findByText('日本語の音声が入っていません')).toBeOnTheScreen();

  await app.press(t('drive.noVoice.skip'));
  await app.findByRole('button', {name: t('drive.stop')});
  const display = jest.spyOn(device.notifier, 'display');
  const simulator = new DriveSimulator(device, createApproach(200));
  simulator.start();
  await act(() => simulator.runFor(20_000));
  expect(display.mock.calls).toMatchObject([[{body: t('alerts.speech')}]]);
});

test('Settings has a voice test', async () => {
  const app = await renderApp(createDevice());
  const {t} = app.getServices();
  await app.press('Settings', 'tab');
  await app.press(t('settings.driving.testVoice'));
  expect(listSpokenTexts(app)).toEqual([`Yonna Drive. ${t('settings.driving.testSentence')}`]);
});
