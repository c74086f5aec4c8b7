import {STANDARD_GRAVITY} from '../../units';
import {AnalyzedDrive} from './AnalyzedDrive';

const COLLISION = {forwardG: -3, durationMs: 100};

let drive: AnalyzedDrive;

beforeEach(() => {
  drive = new AnalyzedDrive({speedKmh: 40});
  drive.runFor(12_000);
});

/** A 3 g shock along the phone's x axis, which leaves the car's speed unchanged. */
function applyShock() {
  drive.mapSample = sample => ({...sample, x: sample.x + 3 * STANDARD_GRAVITY});
  drive.runFor(60);
  drive.mapSample = sample => sample;
  drive.runFor(100);
}

function stopAndWait(waitMs: number) {
  drive.simulator.setCruiseSpeed(0);
  while (drive.simulator.speedKmh > 0) {
    drive.runFor(100);
  }
  drive.runFor(waitMs);
}

it('reports an impact within 0.3 s, with its time and peak', () => {
  const startMs = drive.clock.now();

  drive.simulator.accelerate({...COLLISION, durationMs: 350});
  drive.runFor(300);

  expect(drive.impacts).toEqual([
    {timestampMs: expect.closeTo(startMs, -2), peakG: expect.closeTo(3, 0.5)},
  ]);
});

it.each([
  {forwardG: -2.7, impactCount: 1},
  {forwardG: -2.3, impactCount: 0},
])('reports $impactCount impacts for $forwardG g', ({forwardG, impactCount}) => {
  drive.perform({...COLLISION, forwardG});

  expect(drive.impacts).toHaveLength(impactCount);
});

it('reports no hard brake for an impact', () => {
  drive.perform(COLLISION);

  expect(drive.finish()).toEqual([]);
});

it('reports the shocks of one collision once', () => {
  drive.perform(COLLISION, {forwardG: 0, durationMs: 500}, COLLISION);

  expect(drive.impacts).toHaveLength(1);
});

it('reports an impact in a tunnel', () => {
  drive.simulator.isGpsAvailable = false;
  drive.runFor(30_000);

  drive.perform(COLLISION);

  expect(drive.impacts).toHaveLength(1);
});

it('reports an impact 2 s after the car has stopped', () => {
  stopAndWait(2000);

  applyShock();

  expect(drive.impacts).toHaveLength(1);
});

it('reports no impact 6 s after the car has stopped', () => {
  stopAndWait(6000);

  applyShock();

  expect(drive.impacts).toEqual([]);
});

it('reports an impact whose samples end with the drive', () => {
  drive.simulator.accelerate(COLLISION);
  drive.runFor(40);

  drive.finish();

  expect(drive.impacts).toHaveLength(1);
});
