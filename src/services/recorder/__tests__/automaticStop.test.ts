import {startSimulatedDrive} from '../../../../test/support/recorderHarness';
import {calculateDistanceM} from '../../../domain/geo/coordinates';
import {decodePolyline} from '../../../domain/geo/polyline';
import {MINUTE_MS} from '../../../domain/units';

async function driveTenMinutes(options = {}) {
  const app = await startSimulatedDrive({speedKmh: 40, ...options});
  await app.simulator.runFor(10 * MINUTE_MS);
  return {...app, isRecording: () => app.recorder.store.getState().activeDrive !== null};
}

it('ends a drive after walking, and removes the walk with its events', async () => {
  const {simulator, getOutcome} = await driveTenMinutes();
  const parkingPosition = simulator.position;
  simulator.setCruiseSpeed(4);
  await simulator.runFor(MINUTE_MS);
  simulator.accelerate({forwardG: 0.4, durationMs: 700});
  simulator.dropPhone({yawDeg: 30, pitchDeg: 80, rollDeg: 10});

  await simulator.runFor(29 * MINUTE_MS);

  const {drive, detail} = getOutcome();
  expect(drive).toMatchObject({endReason: 'automatic', score: 100});
  expect((drive.endedAt - drive.startedAt) / MINUTE_MS).toBeCloseTo(10, 0);
  expect(drive.distanceKm).toBeCloseTo(6.67, 1);
  expect(detail.events).toEqual([]);
  const routeEnd = decodePolyline(detail.routePolyline).at(-1);
  expect(calculateDistanceM(routeEnd, parkingPosition)).toBeLessThan(50);
});

it('speaks one notice', async () => {
  const {device, simulator} = await driveTenMinutes();
  simulator.setCruiseSpeed(0);

  await simulator.runFor(11 * MINUTE_MS);

  expect(device.speech.utterances).toHaveLength(1);
  expect(device.speech.utterances[0].text).toContain('the drive has ended');
});

it('continues through repeated 4 min stops in traffic', async () => {
  const {simulator, isRecording} = await driveTenMinutes();

  for (let stopIndex = 0; stopIndex < 3; stopIndex++) {
    await simulator.runDrive({distanceKm: 0.1, speedKmh: 20});
    await simulator.runFor(4 * MINUTE_MS);
  }

  expect(isRecording()).toBe(true);
});

it.each([
  ['pocket', 10],
  ['dashcam', 30],
])('ends a %s drive after %d min at rest', async (mode, timeoutMinutes) => {
  const {simulator, isRecording} = await driveTenMinutes({mode});
  simulator.setCruiseSpeed(0);

  await simulator.runFor(timeoutMinutes * MINUTE_MS);
  expect(isRecording()).toBe(true);

  await simulator.runFor(10_000);
  expect(isRecording()).toBe(false);
});

it('ends a drive after 30 min without a fix, at the last fix', async () => {
  const {simulator, isRecording, getOutcome} = await driveTenMinutes();
  simulator.isGpsAvailable = false;

  await simulator.runFor(29 * MINUTE_MS);
  expect(isRecording()).toBe(true);

  await simulator.runFor(MINUTE_MS);
  const {drive} = getOutcome();
  expect(drive.endedAt - drive.startedAt).toBe(10 * MINUTE_MS);
});

it('discards a drive in which the car never moved', async () => {
  const {simulator, getOutcome} = await startSimulatedDrive({positionNoiseM: 8, speedNoiseMps: 1});

  await simulator.runFor(11 * MINUTE_MS);

  expect(getOutcome().status).toBe('discarded');
});
