import {FakeAppLifecycle} from '../../../../dev/fakes/FakeAppLifecycle';
import {FakeClock} from '../../../../dev/fakes/FakeClock';
import {FakeLocationProvider} from '../../../../dev/fakes/FakeLocationProvider';
import {FakeMotionSensor} from '../../../../dev/fakes/FakeMotionSensor';
import {FakeScreenLockMonitor} from '../../../../dev/fakes/FakeScreenLockMonitor';
import {DriveSimulator, type SimulatorOptions} from '../../../../dev/simulation/DriveSimulator';
import type {Fix, MotionSample} from '../../drive/sensorData';
import type {Impact, Maneuver} from '../maneuver';
import {MotionAnalyzer} from '../MotionAnalyzer';

const POCKET_ORIENTATION = {yawDeg: 130, pitchDeg: 65, rollDeg: -40};
export const BRAKE = {forwardG: -0.4, durationMs: 700};
export const TURN = {leftG: 0.45, durationMs: 1000};

const START_MS = Date.UTC(2027, 0, 1);

type Pulse = Parameters<DriveSimulator['accelerate']>[0];

/** A simulated drive that feeds a `MotionAnalyzer`. It starts at 50 km/h on a straight road. */
export class AnalyzedDrive {
  readonly clock = new FakeClock(START_MS);
  readonly simulator: DriveSimulator;
  readonly maneuvers: Maneuver[] = [];
  readonly impacts: Impact[] = [];
  readonly crossingTimesMs: number[] = [];
  readonly analyzer = new MotionAnalyzer({
    onManeuver: maneuver => this.maneuvers.push(maneuver),
    onImpact: impact => this.impacts.push(impact),
    onThresholdCrossing: timestampMs => this.crossingTimesMs.push(timestampMs),
  });

  /** A test replaces these to disturb a sensor. Null drops the reading. */
  mapSample = (sample: MotionSample): MotionSample | null => sample;
  mapFix = (fix: Fix): Fix | null => fix;

  constructor(options: SimulatorOptions = {}) {
    const device = {
      clock: this.clock,
      lifecycle: new FakeAppLifecycle(),
      locationProvider: new FakeLocationProvider(),
      motionSensor: new FakeMotionSensor(),
      screenLock: new FakeScreenLockMonitor(),
    };
    device.motionSensor.subscribe(
      sample => this.addSample(this.mapSample(sample)),
      () => {},
    );
    device.locationProvider.watch(
      fix => this.addFix(this.mapFix(fix)),
      () => {},
    );
    this.simulator = new DriveSimulator(device, {
      speedKmh: 50,
      orientation: POCKET_ORIENTATION,
      ...options,
    });
    this.simulator.start();
  }

  runFor(durationMs: number): void {
    this.clock.advance(durationMs);
  }

  /** Applies the pulses back to back, and then drives normally for 15 s. */
  perform(...pulses: Pulse[]): void {
    for (const pulse of pulses) {
      this.simulator.accelerate(pulse);
      this.runFor(pulse.durationMs);
    }
    this.runFor(15_000);
  }

  /** Ordinary driving, from which the analyzer can learn the forward axis and the GPS latency. */
  warmUp(): void {
    this.runFor(12_000);
    this.perform({forwardG: -0.15, durationMs: 4000});
    this.perform({leftG: 0.15, durationMs: 4000});
  }

  /** Ends the drive and returns the types of its manoeuvres. */
  finish(): string[] {
    this.analyzer.flush();
    return this.maneuvers.map(({type}) => type);
  }

  private addSample(sample: MotionSample | null): void {
    if (sample !== null) {
      this.analyzer.addSample(sample);
    }
  }

  private addFix(fix: Fix | null): void {
    if (fix !== null) {
      this.analyzer.addFix(fix);
    }
  }
}
