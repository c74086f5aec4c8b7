import {act, fireEvent} from '@testing-library/react-native';
import {completeDrive, startDrive} from '../../../../test/support/driveActions';
import {
  createSignedInDevice,
  renderApp,
  type RenderedApp,
} from '../../../../test/support/renderApp';
import {CACHED_SPOT, cacheSpots, createApproach} from '../../../../test/support/spotFixtures';

async function openSettings(device = cacheSpots(createSignedInDevice())) {
  const app = await renderApp(device);
  await app.press('Settings', 'tab');
  return app;
}

async function driveThroughSpot(app: RenderedApp) {
  await app.press('Home', 'tab');
  const {simulator} = await startDrive(app, createApproach(200));
  await act(() => simulator.runFor(20_000));
}

test('speaks a spot alert at the chosen volume', async () => {
  const app = await openSettings();

  await act(async () => fireEvent(app.getByLabelText('Voice volume'), 'valueChange', 40));
  await driveThroughSpot(app);

  expect(app.device.speech.utterances).toEqual([expect.objectContaining({volume: 0.4})]);
});

test('speaks no spot alert once alerts are switched off', async () => {
  const app = await openSettings();

  await app.press('Accident-spot alerts', 'switch');
  await driveThroughSpot(app);

  expect(app.device.speech.utterances).toEqual([]);
});

test('shows the year and the refresh date of the spot list', async () => {
  const device = cacheSpots(createSignedInDevice());
  const refreshedAt = new Date(2027, 0, 5, 12).getTime();
  device.storage.set('spots/schedule', JSON.stringify({refreshedAt, dueAt: null}));

  const app = await openSettings(device);

  expect(
    app.getByText(`Police data up to ${CACHED_SPOT.year}, updated 5 Jan 2027`),
  ).toBeOnTheScreen();
});

test('shares the next drive once sharing by default is switched on', async () => {
  const app = await openSettings();

  await app.press('Share results by default', 'switch');
  await app.press('Home', 'tab');
  await completeDrive(app, {distanceKm: 2, speedKmh: 30});

  expect(app.getServices().drives.listNewest()).toEqual([expect.objectContaining({shared: true})]);
});
