import {AnalyzedDrive, BRAKE, TURN} from './AnalyzedDrive';

let drive: AnalyzedDrive;

beforeEach(() => {
  drive = new AnalyzedDrive({speedKmh: 70});
  drive.warmUp();
});

it('gives a manoeuvre its start time and its peak', () => {
  const startMs = drive.clock.now();

  drive.perform({forwardG: -0.4, durationMs: 1000}, {forwardG: -0.6, durationMs: 1000});

  expect(drive.maneuvers).toEqual([
    {type: 'hardBrake', timestampMs: expect.closeTo(startMs, -2.5), peakG: expect.closeTo(0.6, 1)},
  ]);
});

it('reports a threshold crossing within 1 s', () => {
  const startMs = drive.clock.now();

  drive.simulator.accelerate(BRAKE);
  drive.runFor(1000);

  expect(drive.crossingTimesMs).toEqual([expect.closeTo(startMs, -3)]);
});

it('reports a manoeuvre within 4 s of its start', () => {
  drive.simulator.accelerate({...TURN, durationMs: 10_000});
  drive.runFor(4000);

  expect(drive.maneuvers).toHaveLength(1);
});

it('decides a pending manoeuvre at the end of the drive', () => {
  drive.simulator.accelerate(BRAKE);
  drive.runFor(1500);

  expect(drive.finish()).toEqual(['hardBrake']);
});

it('counts a long turn once', () => {
  drive.perform({...TURN, durationMs: 12_000});

  expect(drive.finish()).toEqual(['sharpTurn']);
});

it('counts a brake once when it eases for half a second', () => {
  drive.perform(BRAKE, {forwardG: -0.2, durationMs: 500}, BRAKE);

  expect(drive.finish()).toEqual(['hardBrake']);
});

it('counts two brakes that are 2 s apart', () => {
  drive.perform(BRAKE, {forwardG: 0, durationMs: 2000}, BRAKE);

  expect(drive.finish()).toEqual(['hardBrake', 'hardBrake']);
});

it('counts both a brake and a turn when they coincide', () => {
  drive.perform({forwardG: -0.45, leftG: 0.5, durationMs: 1000});

  expect(drive.finish().sort()).toEqual(['hardBrake', 'sharpTurn']);
});

it('counts nothing when a brake and a turn pass a threshold only in sum', () => {
  drive.perform({forwardG: -0.3, leftG: 0.35, durationMs: 2000});

  expect(drive.finish()).toEqual([]);
});

it('detects a long first turn before a GPS latency of 3 s is known', () => {
  drive = new AnalyzedDrive({gpsLatencyMs: 3000, speedNoiseMps: 0.2});
  drive.runFor(12_200);

  drive.perform({...TURN, durationMs: 12_000});

  expect(drive.finish()).toEqual(['sharpTurn']);
});

it('keeps the forward axis over ten minutes of straight road, for a brake in a tunnel', () => {
  drive.runFor(600_000);
  drive.simulator.isGpsAvailable = false;
  drive.runFor(10_000);

  drive.perform(BRAKE);

  expect(drive.finish()).toEqual(['hardBrake']);
});

it('reports a brake in a tunnel once later driving shows the forward axis', () => {
  drive = new AnalyzedDrive();
  drive.runFor(12_000);
  drive.simulator.isGpsAvailable = false;
  drive.runFor(20_000);
  const startMs = drive.clock.now();
  drive.perform(BRAKE);

  drive.simulator.isGpsAvailable = true;
  drive.warmUp();

  expect(drive.maneuvers).toMatchObject([
    {type: 'hardBrake', timestampMs: expect.closeTo(startMs, -2.5)},
  ]);
});
