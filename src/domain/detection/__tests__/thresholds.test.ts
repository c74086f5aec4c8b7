import fc from 'fast-check';
import {AnalyzedDrive, BRAKE, TURN} from './AnalyzedDrive';

const BOUNDARY_CASES = [
  {name: '0.40 g brake for 0.7 s', pulse: BRAKE, expected: ['hardBrake']},
  {name: '0.32 g brake for 2 s', pulse: {forwardG: -0.32, durationMs: 2000}, expected: []},
  {name: '0.45 g brake for 0.3 s', pulse: {forwardG: -0.45, durationMs: 300}, expected: []},
  {name: '0.9 g brake for 0.3 s', pulse: {forwardG: -0.9, durationMs: 300}, expected: []},
  {
    name: '0.35 g acceleration for 0.7 s',
    pulse: {forwardG: 0.35, durationMs: 700},
    expected: ['hardAccel'],
  },
  {name: '0.27 g acceleration for 2 s', pulse: {forwardG: 0.27, durationMs: 2000}, expected: []},
  {name: '0.40 g acceleration for 0.3 s', pulse: {forwardG: 0.4, durationMs: 300}, expected: []},
  {
    name: '0.45 g left turn for 0.5 s',
    pulse: {leftG: 0.45, durationMs: 500},
    expected: ['sharpTurn'],
  },
  {
    name: '0.45 g right turn for 0.5 s',
    pulse: {leftG: -0.45, durationMs: 500},
    expected: ['sharpTurn'],
  },
  {name: '0.37 g turn for 3 s', pulse: {leftG: 0.37, durationMs: 3000}, expected: []},
  {name: '0.55 g turn for 0.14 s', pulse: {leftG: 0.55, durationMs: 140}, expected: []},
];

function keepEveryNth(interval: number) {
  let count = 0;
  return <Item>(item: Item) => (count++ % interval === 0 ? item : null);
}

const SITUATIONS = [
  {name: 'after ordinary driving', prepare: (drive: AnalyzedDrive) => drive.warmUp()},
  {
    name: 'as the first change from cruising speed',
    prepare: (drive: AnalyzedDrive) => drive.runFor(12_000),
  },
  {
    name: 'after pulling away from rest',
    options: {speedKmh: 0},
    prepare(drive: AnalyzedDrive) {
      drive.simulator.setCruiseSpeed(50);
      drive.runFor(15_000);
    },
  },
  {
    name: 'as the first manoeuvre, with GPS 3 s late',
    options: {gpsLatencyMs: 3000},
    prepare: (drive: AnalyzedDrive) => drive.runFor(20_000),
  },
  {
    name: 'at 10 Hz',
    prepare(drive: AnalyzedDrive) {
      drive.mapSample = keepEveryNth(5);
      drive.warmUp();
    },
  },
  {
    name: 'in a tunnel',
    prepare(drive: AnalyzedDrive) {
      drive.warmUp();
      drive.simulator.isGpsAvailable = false;
      drive.runFor(40_000);
    },
  },
];

describe.each(SITUATIONS)('$name', ({options, prepare}) => {
  it.each(BOUNDARY_CASES)('reports $expected for a $name', ({pulse, expected}) => {
    const drive = new AnalyzedDrive(options);
    prepare(drive);

    drive.perform(pulse);

    expect(drive.finish()).toEqual(expected);
  });
});

const angleDeg = fc.integer({min: -180, max: 180});
const orientations = fc.record({yawDeg: angleDeg, pitchDeg: angleDeg, rollDeg: angleDeg});

it('holds each threshold in any orientation and at any moment between fixes', () => {
  const delaysMs = fc.integer({min: 0, max: 999});
  const cases = fc.constantFrom(...BOUNDARY_CASES);
  fc.assert(
    fc.property(orientations, delaysMs, cases, (orientation, delayMs, {pulse, expected}) => {
      const drive = new AnalyzedDrive({orientation});
      drive.runFor(12_000 + delayMs);

      drive.perform(pulse);

      expect(drive.finish()).toEqual(expected);
    }),
    {seed: 1, numRuns: 100},
  );
});

it('reports the same events for the same drive in any orientation', () => {
  const pulses = fc.record({
    forwardG: fc.double({min: -0.6, max: 0.5, noNaN: true}),
    leftG: fc.double({min: -0.6, max: 0.6, noNaN: true}),
    durationMs: fc.integer({min: 200, max: 2000}),
  });
  const scripts = fc.array(pulses, {minLength: 3, maxLength: 3});
  fc.assert(
    fc.property(scripts, orientations, orientations, (script, ...orientationPair) => {
      const [first, second] = orientationPair.map(orientation => {
        const drive = new AnalyzedDrive({orientation, vibrationG: 0});
        drive.runFor(12_000);
        [TURN, ...script].forEach(pulse => drive.perform(pulse));
        return drive.maneuvers;
      });

      expect(second).toEqual(first.map(event => ({...event, peakG: expect.closeTo(event.peakG)})));
    }),
    {seed: 2, numRuns: 25},
  );
});
