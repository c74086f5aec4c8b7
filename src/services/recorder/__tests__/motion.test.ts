import fc from 'fast-check';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {startSimulatedDrive} from '../../../../test/support/recorderHarness';
import {countEvents} from '../../../domain/drive/drive';
import {MINUTE_MS} from '../../../domain/units';

it('gives the same score in any phone orientation', async () => {
  const angle = fc.integer({min: -180, max: 180});
  const orientations = fc.record({yawDeg: angle, pitchDeg: angle, rollDeg: angle});
  const events = ['hardBrake', 'sharpTurn', 'hardAccel'] as const;

  await fc.assert(
    fc.asyncProperty(orientations, async orientation => {
      const {simulator, stopDrive} = await startSimulatedDrive({orientation});

      await simulator.runDrive({distanceKm: 2.5, events});

      expect(stopDrive().drive).toMatchObject({
        score: 72,
        eventCounts: countEvents(events.map(type => ({type}))),
      });
    }),
    {seed: 58, numRuns: 12, endOnFailure: true},
  );
});

it('counts no event for a dropped phone, and detects a later brake', async () => {
  const {device, simulator, stopDrive} = await startSimulatedDrive();
  simulator.setCruiseSpeed(40);
  await simulator.runFor(2 * MINUTE_MS);
  simulator.dropPhone({yawDeg: 0, pitchDeg: 70, rollDeg: 0});
  await simulator.runFor(MINUTE_MS);
  const brakeAt = device.clock.now();
  simulator.inject('hardBrake');
  await simulator.runFor(MINUTE_MS);

  const {events} = stopDrive().detail;

  expect(events).toMatchObject([{type: 'hardBrake'}]);
  expect(Math.abs(events[0].at - brakeAt)).toBeLessThan(1500);
});

it('ignores samples that are not finite, repeated or from the future', async () => {
  const {device, simulator, stopDrive} = await startSimulatedDrive();
  device.clock.setInterval(() => {
    const now = device.clock.now();
    device.motionSensor.emit({timestampMs: now, x: NaN, y: 0, z: Infinity});
    device.motionSensor.emit({timestampMs: NaN, x: 50, y: 0, z: 0});
    device.motionSensor.emit({timestampMs: now - 500, x: 50, y: 0, z: 0});
    device.motionSensor.emit({timestampMs: now + MINUTE_MS, x: 50, y: 0, z: 0});
  }, 7000);

  await simulator.runDrive({distanceKm: 5, events: ['hardBrake', 'hardBrake']});

  expect(stopDrive().drive).toMatchObject({score: 88, missingMotionMs: 0});
});

describe('a gap without samples', () => {
  it('is reported, and its distance is not scored', async () => {
    const {simulator, stopDrive} = await startSimulatedDrive({speedKmh: 36});
    await simulator.runFor(5 * MINUTE_MS);
    simulator.isMotionAvailable = false;
    await simulator.runFor(10 * MINUTE_MS);
    simulator.isMotionAvailable = true;
    await simulator.runFor(5 * MINUTE_MS);

    const {drive} = stopDrive();

    expect(drive.distanceKm).toBeCloseTo(12, 1);
    expect(drive.scoredDistanceKm).toBeCloseTo(6, 1);
    expect(drive.missingMotionMs / MINUTE_MS).toBeCloseTo(10, 1);
  });

  it('has no events, and gives no score with less than 1 km outside it', async () => {
    const {simulator, stopDrive} = await startSimulatedDrive();
    await simulator.runDrive({distanceKm: 0.9});
    simulator.isMotionAvailable = false;

    await simulator.runDrive({distanceKm: 4, events: ['hardBrake', 'speeding', 'phoneUse']});

    expect(stopDrive()).toMatchObject({status: 'done', drive: {score: null}, detail: {events: []}});
  });
});

describe('without motion access', () => {
  it('saves the drive with a null score after a sensor error', async () => {
    const device = createFakeDevice();
    device.motionSensor.isAvailable = false;
    const {simulator, stopDrive, drives} = await startSimulatedDrive({}, device);

    await simulator.runDrive({distanceKm: 3});
    stopDrive();

    expect(drives.listNewest()).toMatchObject([
      {score: null, scoredDistanceKm: 0, distanceKm: expect.closeTo(3, 1)},
    ]);
  });

  it('reports motion as unavailable after 5 s without a first sample', async () => {
    const {recorder, simulator} = await startSimulatedDrive();
    simulator.isMotionAvailable = false;

    await simulator.runFor(4000);
    expect(recorder.store.getState().activeDrive?.motionAccess).toBe('pending');

    await simulator.runFor(1000);
    expect(recorder.store.getState().activeDrive?.motionAccess).toBe('unavailable');
  });
});
