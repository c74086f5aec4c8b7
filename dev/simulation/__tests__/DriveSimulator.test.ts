import type {MotionSample, RawFix} from '../../../src/domain/drive/sensorData';
import {calculateDistanceM} from '../../../src/domain/geo/coordinates';
import {sum} from '../../../src/domain/math';
import {STANDARD_GRAVITY} from '../../../src/domain/units';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {FakeClock} from '../../fakes/FakeClock';
import {DriveSimulator, type SimulatorOptions} from '../DriveSimulator';
import {SAMPLE_ROUTE} from '../sampleRoute';

function startSimulator(options: SimulatorOptions = {}) {
  const device = createFakeDevice(new FakeClock(0));
  const samples: MotionSample[] = [];
  const fixes: RawFix[] = [];
  device.motionSensor.subscribe(sample => samples.push(sample), jest.fn());
  device.locationProvider.watch(fix => fixes.push(fix), jest.fn());
  const simulator = new DriveSimulator(device, {vibrationG: 0, ...options});
  simulator.start();
  return {simulator, samples, fixes};
}

it('emits 50 samples and 1 fix a second while parked', async () => {
  const {simulator, samples, fixes} = startSimulator();

  await simulator.runFor(2000);

  expect(samples).toHaveLength(100);
  expect(fixes).toMatchObject([{speedMps: 0}, {speedMps: 0}]);
});

it('measures gravity along the axis that points up', async () => {
  const {simulator, samples} = startSimulator({orientation: {yawDeg: 0, pitchDeg: 90, rollDeg: 0}});

  await simulator.runFor(20);

  expect(samples[0].y).toBeCloseTo(STANDARD_GRAVITY);
});

it('emits samples that integrate to the speed of the fixes', async () => {
  const {simulator, samples, fixes} = startSimulator();
  simulator.setCruiseSpeed(50);

  await simulator.runFor(8000);

  expect(sum(samples.map(sample => sample.y * 0.02))).toBeCloseTo(fixes[7].speedMps);
});

it('turns left under a positive leftG', async () => {
  const {simulator, samples, fixes} = startSimulator({speedKmh: 36, headingDeg: 90});
  simulator.accelerate({leftG: 0.5, durationMs: 1000});

  await simulator.runFor(1000);

  expect(samples[0].x).toBeCloseTo(-0.5 * STANDARD_GRAVITY);
  expect(fixes[0].headingDeg).toBeCloseTo(90 - 28.1, 1);
});

it('follows a route below 0.26 g and parks at its end', async () => {
  const {simulator, samples} = startSimulator();

  simulator.followRoute(SAMPLE_ROUTE, 60);
  await simulator.runUntilParked();

  expect(samples.filter(({x, y}) => Math.hypot(x, y) > 0.26 * STANDARD_GRAVITY)).toEqual([]);
  expect(calculateDistanceM(simulator.position, SAMPLE_ROUTE.at(-1))).toBeLessThan(5);
});

it('repeats its noise for the same seed', async () => {
  const options = {seed: 7, vibrationG: 0.1};
  const runs = [startSimulator(options), startSimulator(options)];

  await Promise.all(runs.map(({simulator}) => simulator.runFor(1000)));

  expect(runs[0].samples).toEqual(runs[1].samples);
});
