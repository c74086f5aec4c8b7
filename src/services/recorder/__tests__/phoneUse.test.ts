import {startSimulatedDrive} from '../../../../test/support/recorderHarness';
import {MINUTE_MS} from '../../../domain/units';

/** 1 min at 40 km/h with the phone locked in a pocket. */
async function startPocketedDrive(options = {}) {
  const app = await startSimulatedDrive({speedKmh: 40, ...options});
  const setScreen = (state, isInForeground = false) => {
    app.device.screenLock.state = state;
    app.device.lifecycle.setForeground(isInForeground);
  };
  setScreen('locked');
  await app.simulator.runFor(MINUTE_MS);
  return {...app, setScreen};
}

it.each([
  ['this app', true],
  ['another app', false],
])('scores 90 for one 20 s unlock into %s over 5 km', async (_, isInForeground) => {
  const {simulator, setScreen, stopDrive} = await startPocketedDrive();
  setScreen('unlocked', isInForeground);
  await simulator.runFor(20_000);
  setScreen('locked');

  await simulator.runToOdometer(5);

  expect(stopDrive().drive).toMatchObject({score: 90, eventCounts: {phoneUse: 1}});
});

it('scores 100 for 5 km with the drive screen awake and in front', async () => {
  const {simulator, stopDrive} = await startSimulatedDrive({mode: 'dashcam'});

  await simulator.runDrive({distanceKm: 5});

  expect(stopDrive().drive).toMatchObject({score: 100, eventCounts: {phoneUse: 0}});
});

it('does not count Google Maps in front after a hand-off', async () => {
  const {device, simulator, stopDrive} = await startSimulatedDrive({isNavigationHandOff: true});
  device.lifecycle.setForeground(false);

  await simulator.runDrive({distanceKm: 5});

  expect(stopDrive().drive.score).toBe(100);
});

it('does not count an unknown lock state', async () => {
  const {simulator, setScreen, stopDrive} = await startPocketedDrive();
  setScreen('unknown');

  await simulator.runFor(MINUTE_MS);

  expect(stopDrive().drive.eventCounts.phoneUse).toBe(0);
});

it.each([
  [9, 0],
  [11, 1],
])('counts an unlock at %d km/h as %d events', async (speedKmh, expectedCount) => {
  const {simulator, setScreen, stopDrive} = await startPocketedDrive({speedKmh});
  setScreen('unlocked');

  await simulator.runFor(20_000);

  expect(stopDrive().drive.eventCounts.phoneUse).toBe(expectedCount);
});

it.each([
  ['the drive screen', 0, true],
  ['another app', 1, false],
])('counts driving off with %s in front as %d events', async (_, expectedCount, isInForeground) => {
  const {simulator, setScreen, stopDrive} = await startPocketedDrive({speedKmh: 0});
  setScreen('unlocked', isInForeground);
  await simulator.runFor(10_000);

  await simulator.runDrive({distanceKm: 0.5});

  expect(stopDrive().drive.eventCounts.phoneUse).toBe(expectedCount);
});

it('counts two separate unlocks as two events', async () => {
  const {simulator, setScreen, stopDrive} = await startPocketedDrive();

  for (const state of ['unlocked', 'locked', 'unlocked', 'locked']) {
    setScreen(state);
    await simulator.runFor(10_000);
  }

  expect(stopDrive().drive.eventCounts.phoneUse).toBe(2);
});

it('does not count locking the phone when the lock is reported 1 s late', async () => {
  const {device, simulator, stopDrive} = await startSimulatedDrive({speedKmh: 40});
  await simulator.runFor(10_000);

  device.lifecycle.setForeground(false);
  await simulator.runFor(1000);
  device.screenLock.state = 'locked';
  await simulator.runFor(10_000);

  expect(stopDrive().drive.eventCounts.phoneUse).toBe(0);
});
