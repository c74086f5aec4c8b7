import {AnalyzedDrive, BRAKE, TURN} from './AnalyzedDrive';

const FLAT = {yawDeg: 0, pitchDeg: 0, rollDeg: 0};
const MOVES = [
  {name: 'slips forward by 21°', orientation: {...FLAT, pitchDeg: -21}},
  {name: 'slips backward by 21°', orientation: {...FLAT, pitchDeg: 21}},
  {name: 'slips sideways by 27°', orientation: {...FLAT, rollDeg: 27}},
  {name: 'is stood upright', orientation: {...FLAT, yawDeg: 50, pitchDeg: 90}},
  {name: 'is turned over', orientation: {...FLAT, rollDeg: 180}},
  {name: 'spins by 90° without tilting', orientation: {...FLAT, yawDeg: 90}},
  {name: 'spins by 180° without tilting', orientation: {...FLAT, yawDeg: 180}},
];

let drive: AnalyzedDrive;

beforeEach(() => {
  drive = new AnalyzedDrive({speedKmh: 40, orientation: FLAT});
});

describe.each(MOVES)('when the phone $name', ({orientation}) => {
  beforeEach(() => drive.warmUp());

  it('reports nothing for the move', () => {
    drive.simulator.rotatePhone(orientation);
    drive.runFor(30_000);

    expect(drive.finish()).toEqual([]);
  });

  it('reports nothing for the move in a tunnel', () => {
    drive.simulator.isGpsAvailable = false;
    drive.runFor(10_000);

    drive.simulator.rotatePhone(orientation);
    drive.runFor(30_000);

    expect(drive.finish()).toEqual([]);
  });

  it('reports nothing for the move during a gentle brake', () => {
    drive.clock.setTimeout(() => drive.simulator.rotatePhone(orientation), 1500);
    drive.perform({forwardG: -0.2, durationMs: 3000});

    expect(drive.finish()).toEqual([]);
  });

  it('detects a brake 10 s later', () => {
    drive.simulator.rotatePhone(orientation);
    drive.runFor(10_000);

    drive.perform(BRAKE);

    expect(drive.finish()).toEqual(['hardBrake']);
  });

  it('detects a brake after a move during a gap in the samples', () => {
    drive.simulator.isMotionAvailable = false;
    drive.simulator.rotatePhone(orientation);
    drive.runFor(20_000);
    drive.simulator.isMotionAvailable = true;
    drive.runFor(10_000);

    drive.perform(BRAKE);

    expect(drive.finish()).toEqual(['hardBrake']);
  });
});

it('counts a long turn once when the phone moves in the middle of it', () => {
  drive.warmUp();

  drive.clock.setTimeout(() => drive.simulator.rotatePhone({...FLAT, pitchDeg: 60}), 7000);
  drive.perform({...TURN, leftG: 0.55, durationMs: 16_000});

  expect(drive.finish()).toEqual(['sharpTurn']);
});

describe('a dropped phone that lands turned by 70°', () => {
  describe.each(['yawDeg', 'pitchDeg', 'rollDeg'])('in %s', angleName => {
    beforeEach(() => {
      drive.warmUp();
      drive.simulator.dropPhone({...FLAT, [angleName]: 70});
      drive.runFor(10_000);
    });

    it('causes neither a manoeuvre nor an impact', () => {
      expect([...drive.finish(), ...drive.impacts]).toEqual([]);
    });

    it('detects a later brake', () => {
      drive.perform(BRAKE);

      expect(drive.finish()).toEqual(['hardBrake']);
    });
  });
});

it.each([0, 40])('reports only the brake after 10 s of pocketing at %d km/h', speedKmh => {
  drive = new AnalyzedDrive({speedKmh, orientation: FLAT});
  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 20) {
    const angleDeg = 70 * Math.sin(elapsedMs / 500);
    drive.simulator.rotatePhone({
      yawDeg: elapsedMs / 50,
      pitchDeg: angleDeg,
      rollDeg: elapsedMs / 80,
    });
    drive.runFor(20);
  }
  drive.simulator.setCruiseSpeed(40);
  drive.runFor(15_000);

  drive.perform(BRAKE);

  expect(drive.finish()).toEqual(['hardBrake']);
});

it.each([25, 40, 70])('reports nothing when a hand tips the phone by %d° for 1 s', pitchDeg => {
  drive.warmUp();

  drive.simulator.rotatePhone({...FLAT, pitchDeg});
  drive.runFor(1000);
  drive.simulator.rotatePhone(FLAT);
  drive.runFor(15_000);

  expect(drive.finish()).toEqual([]);
});
