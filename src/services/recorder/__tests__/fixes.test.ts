import fc from 'fast-check';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {SAMPLE_ROUTE} from '../../../../dev/simulation/sampleRoute';
import {startSimulatedDrive} from '../../../../test/support/recorderHarness';
import type {RawFix} from '../../../domain/drive/sensorData';
import {applyOffset, calculateDistanceM} from '../../../domain/geo/coordinates';
import {decodePolyline} from '../../../domain/geo/polyline';
import {MINUTE_MS} from '../../../domain/units';

const displace = (fix: RawFix, northM: number): RawFix => ({
  ...fix,
  ...applyOffset(fix, {eastM: -northM, northM}),
});

/** Each returns what the provider emits instead of one good fix. */
const FAULTS: Record<string, (fix: RawFix) => RawFix[]> = {
  nullIsland: fix => [{...fix, lat: 0, lng: 0}],
  farJump: fix => [displace(fix, 20_000)],
  nearJump: fix => [displace(fix, 300)],
  jumpWithoutSpeed: fix => [{...displace(fix, 500), speedMps: null}],
  jumpBeforeGoodFix: fix => [displace(fix, 1000), fix],
  nanPosition: fix => [{...fix, lat: NaN}],
  nanVelocity: fix => [{...fix, speedMps: NaN, headingDeg: NaN}],
  nanTimestamp: fix => [{...fix, timestampMs: NaN}],
  outOfRange: fix => [{...fix, lat: 126}],
  zeroSpeed: fix => [{...fix, speedMps: 0, headingDeg: 0}],
  speedSpike: fix => [{...fix, speedMps: 60}],
  duplicate: fix => [fix, fix],
  outOfOrder: fix => [fix, {...displace(fix, 20), timestampMs: fix.timestampMs - 2000}],
  cached: fix => [{...displace(fix, 3000), timestampMs: fix.timestampMs - 5 * MINUTE_MS}],
  future: fix => [{...fix, timestampMs: fix.timestampMs + 5 * MINUTE_MS}],
  poorAccuracy: fix => [{...displace(fix, 800), accuracyM: 1500, speedMps: 0}],
};

/** A drive whose provider emits `transformFix(fix, fixIndex)` for each simulated fix. */
function startFaultyDrive(transformFix: (fix: RawFix, fixIndex: number) => RawFix[], options = {}) {
  const device = createFakeDevice();
  const emit = device.locationProvider.emit.bind(device.locationProvider);
  let fixIndex = 0;
  device.locationProvider.emit = fix => transformFix(fix, fixIndex++).forEach(emit);
  return startSimulatedDrive(options, device);
}

async function recordWithFaults(faults: ReadonlyMap<number, string>) {
  const {simulator, stopDrive} = await startFaultyDrive(
    (fix, fixIndex) => FAULTS[faults.get(fixIndex) ?? '']?.(fix) ?? [fix],
    {headingDeg: 45},
  );
  await simulator.runDrive({distanceKm: 5, events: ['hardBrake', 'hardBrake']});
  return stopDrive();
}

function expectCleanOutcome({drive, detail}) {
  expect(drive.distanceKm).toBeCloseTo(5, 1);
  expect(drive).toMatchObject({score: 88, eventCounts: {hardBrake: 2, speeding: 0}});
  for (const point of decodePolyline(detail.routePolyline)) {
    const distanceM = calculateDistanceM(SAMPLE_ROUTE[0], point) * Math.SQRT1_2;
    const roadPoint = applyOffset(SAMPLE_ROUTE[0], {eastM: distanceM, northM: distanceM});
    expect(calculateDistanceM(point, roadPoint)).toBeLessThan(10);
  }
}

describe('distance, score and route', () => {
  it('are unchanged by one fix at (0, 0)', async () => {
    expectCleanOutcome(await recordWithFaults(new Map([[200, 'nullIsland']])));
  });

  it.each(['nullIsland', 'farJump', 'nearJump', 'speedSpike', 'cached', 'poorAccuracy'])(
    'are unchanged by a first fix with the fault %s',
    async fault => expectCleanOutcome(await recordWithFaults(new Map([[0, fault]]))),
  );

  it.each([
    [['jumpWithoutSpeed', 'jumpWithoutSpeed']],
    [['farJump', 'none', 'farJump']],
    [['nearJump', 'nearJump', 'nearJump', 'nearJump']],
    [['jumpWithoutSpeed', 'jumpWithoutSpeed', 'nullIsland', 'farJump', 'farJump']],
    [['speedSpike', 'nullIsland', 'nullIsland', 'nullIsland', 'future']],
  ])('are unchanged by first fixes with the faults %j', async faults =>
    expectCleanOutcome(await recordWithFaults(new Map(faults.entries()))),
  );

  it('are unchanged by two equally wrong fixes after a gap', async () => {
    const faults = [...Array(20).fill('nullIsland'), 'nearJump', 'nearJump'];
    const indexedFaults = faults.map((fault, index) => [60 + index, fault] as const);

    expectCleanOutcome(await recordWithFaults(new Map(indexedFaults)));
  });

  it('are unchanged by bad fixes of any kind', async () => {
    const fault = fc.tuple(fc.nat(470), fc.constantFrom(...Object.keys(FAULTS)));

    await fc.assert(
      fc.asyncProperty(fc.array(fault, {minLength: 30, maxLength: 60}), async faults =>
        expectCleanOutcome(await recordWithFaults(new Map(faults))),
      ),
      {seed: 58, numRuns: 30, endOnFailure: true},
    );
  });
});

it.each([null, 0])('measures a drive whose fixes all report speed %s', async speedMps => {
  const {simulator, stopDrive} = await startFaultyDrive(fix => [
    {...fix, speedMps, headingDeg: speedMps},
  ]);

  await simulator.runDrive({distanceKm: 5, events: ['hardBrake', 'hardBrake']});

  expectCleanOutcome(stopDrive());
});

it('counts no brake when the reported speed becomes unknown and then 0', async () => {
  const {simulator, stopDrive} = await startFaultyDrive(
    (fix, fixIndex) => [{...fix, speedMps: [fix.speedMps, -1, 0][Math.floor(fixIndex / 80) % 3]}],
    {speedKmh: 30},
  );

  await simulator.runToOdometer(3);

  expect(stopDrive().drive).toMatchObject({score: 100, distanceKm: expect.closeTo(3, 1)});
});

it.each([
  ['a noisy speed', (fix: RawFix) => [fix]],
  ['speed 0', (fix: RawFix) => [{...fix, speedMps: 0}]],
  ['no speed', (fix: RawFix) => [{...fix, speedMps: null}]],
])('adds no distance for 9 min of jitter while parked, with %s', async (_, transformFix) => {
  const options = {positionNoiseM: 6, speedNoiseMps: 0.3};
  const {simulator, stopDrive} = await startFaultyDrive(transformFix, options);

  await simulator.runFor(9 * MINUTE_MS);

  expect(stopDrive().drive.distanceKm).toBeLessThan(0.02);
});

describe('after 60 s without a fix at 60 km/h', () => {
  async function driveThroughTunnel(transformLastFix: (fix: RawFix) => RawFix[]) {
    const {recorder, simulator} = await startFaultyDrive(
      (fix, fixIndex) => {
        if (fixIndex === 118) {
          return transformLastFix(fix);
        }
        return fixIndex >= 60 && fixIndex < 118 ? [] : [fix];
      },
      {speedKmh: 60},
    );
    await simulator.runFor(61_000);
    const before = recorder.store.getState().activeDrive;
    await simulator.runFor(70_000);
    const after = recorder.store.getState().activeDrive;
    return {addedKm: after.distanceKm - before.distanceKm, eventCount: after.eventCount};
  }

  it.each(['poorAccuracy', 'farJump', 'nearJump', 'jumpWithoutSpeed'])(
    'adds the distance driven despite a fix with the fault %s',
    async fault => {
      expect(await driveThroughTunnel(FAULTS[fault])).toEqual({
        addedKm: expect.closeTo((70 * 60) / 3600, 2),
        eventCount: 0,
      });
    },
  );
});

it('counts the distance of a gap when the drive stops at the first fix after it', async () => {
  const {simulator, stopDrive} = await startSimulatedDrive({speedKmh: 60});
  await simulator.runFor(61_000);
  simulator.isGpsAvailable = false;
  await simulator.runFor(59_000);
  simulator.isGpsAvailable = true;
  await simulator.runFor(1000);

  expect(stopDrive().drive.distanceKm).toBeCloseTo(2, 2);
});

it('stores the peak speed of a speeding episode', async () => {
  const {simulator, stopDrive} = await startSimulatedDrive({speedKmh: 80});
  await simulator.runFor(2 * MINUTE_MS);
  simulator.setCruiseSpeed(100);
  await simulator.runFor(2 * MINUTE_MS);

  expect(stopDrive().detail.events).toMatchObject([
    {type: 'speeding', magnitude: expect.closeTo(100)},
  ]);
});
