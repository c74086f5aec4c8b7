import type {EventType} from '../../src/domain/drive/drive';
import type {LatLng} from '../../src/domain/geo/coordinates';
import {HOUR_MS, KMH_PER_MPS, SECOND_MS} from '../../src/domain/units';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';
import {combineSubscriptions} from '../../src/services/combineSubscriptions';
import type {FakeDevice} from '../fakes/createFakeDevice';
import {advanceClock} from './advanceClock';
import type {PhoneOrientation} from './phoneOrientation';
import {RouteFollower} from './RouteFollower';
import {SAMPLE_ROUTE} from './sampleRoute';
import {SimulatedDriver, type DriverAction} from './SimulatedDriver';
import {SimulatedSensors, type SensorOptions} from './SimulatedSensors';
import {Vehicle} from './Vehicle';

type SimulatedDevice = Pick<
  FakeDevice,
  'clock' | 'motionSensor' | 'locationProvider' | 'screenLock' | 'lifecycle'
>;

export interface SimulatorOptions extends SensorOptions {
  position?: LatLng;
  headingDeg?: number;
  /** The initial speed and cruise speed. The vehicle is parked by default. */
  speedKmh?: number;
  /** How long a fix lags behind the motion that it describes. */
  gpsLatencyMs?: number;
}

export type InjectedEvent = EventType | 'impact';

const SAMPLE_INTERVAL_MS = 20;
const FREE_FALL_MS = 300;
const LANDING_MS = 40;
const LANDING_G = 3;
/** Normal driving after an injected event, so that the next one is a separate event. */
const EVENT_SEPARATION_MS = 4000;
const RUN_TIMEOUT_MS = 24 * HOUR_MS;

const INJECTED_ACTIONS: Record<InjectedEvent, DriverAction> = {
  hardBrake: {forwardG: -0.45, durationMs: 1200, minSpeedKmh: 30},
  hardAccel: {forwardG: 0.4, durationMs: 1200},
  sharpTurn: {leftG: 0.5, durationMs: 1200, minSpeedKmh: 30},
  speeding: {durationMs: 12_000, minSpeedKmh: 82},
  phoneUse: {durationMs: 6000, minSpeedKmh: 20},
  impact: {forwardG: -3, durationMs: 100, minSpeedKmh: 30},
};

/**
 * A vehicle with a phone in it. It emits 50 Hz samples and 1 Hz fixes, also while parked, whenever
 * the device's clock advances. Commands return at once; the `run` methods advance the clock.
 */
export class DriveSimulator {
  isGpsAvailable = true;
  isMotionAvailable = true;

  private readonly vehicle: Vehicle;
  private readonly driver = new SimulatedDriver();
  private readonly sensors: SimulatedSensors;
  private verticalG = 1;

  constructor(
    private readonly device: SimulatedDevice,
    private readonly options: SimulatorOptions = {},
  ) {
    this.vehicle = new Vehicle(options.position ?? SAMPLE_ROUTE[0], options.headingDeg ?? 45);
    this.sensors = new SimulatedSensors(options);
    this.setCruiseSpeed(options.speedKmh ?? 0);
    this.vehicle.speedMps = this.driver.cruiseSpeedMps;
  }

  get position(): LatLng {
    return this.vehicle.position;
  }

  get speedKmh(): number {
    return this.vehicle.speedMps * KMH_PER_MPS;
  }

  get odometerKm(): number {
    return this.vehicle.odometerM / 1000;
  }

  /** At rest, with no cruise speed and no pending action. */
  get isParked(): boolean {
    const {cruiseSpeedMps, hasActions} = this.driver;
    return this.vehicle.speedMps === 0 && cruiseSpeedMps === 0 && !hasActions;
  }

  /** Starts emitting. The simulator is independent of the app, so it outlives a restart. */
  start(): Unsubscribe {
    const {clock} = this.device;
    return combineSubscriptions(
      clock.setInterval(() => this.step(), SAMPLE_INTERVAL_MS),
      clock.setInterval(() => this.emitFix(), SECOND_MS),
    );
  }

  /** Changes speed gently. 0 stops the vehicle. */
  setCruiseSpeed(speedKmh: number): void {
    this.driver.cruiseSpeedMps = speedKmh / KMH_PER_MPS;
  }

  /** Moves to the first waypoint, drives to the last and parks there. */
  followRoute(waypoints: readonly LatLng[], speedKmh = 40): void {
    const route = new RouteFollower(waypoints);
    this.moveTo(waypoints[0], route.startHeadingDeg);
    this.driver.route = route;
    this.setCruiseSpeed(speedKmh);
  }

  /** Relocates the vehicle onto a straight road. `LocationService` needs some fixes to follow. */
  moveTo(position: LatLng, headingDeg = this.vehicle.headingDeg): void {
    this.vehicle.position = position;
    this.vehicle.headingDeg = headingDeg;
    this.driver.route = null;
  }

  /** Queues a rectangular pulse. `forwardG` is negative for a brake, `leftG` for a right turn. */
  accelerate(pulse: Pick<DriverAction, 'forwardG' | 'leftG' | 'durationMs'>): void {
    this.driver.enqueueAction(pulse);
  }

  /** Queues one clear event. The vehicle first speeds up if the event needs it. */
  inject(type: InjectedEvent): void {
    const callbacks = type === 'phoneUse' ? this.createPhoneUseCallbacks() : {};
    this.driver.enqueueAction({...INJECTED_ACTIONS[type], ...callbacks});
    this.driver.enqueueAction({durationMs: EVENT_SEPARATION_MS});
  }

  rotatePhone(orientation: PhoneOrientation): void {
    this.sensors.setOrientation(orientation);
  }

  /** A free fall and a landing spike, after which the phone lies in `orientation`. */
  dropPhone(orientation: PhoneOrientation): void {
    this.verticalG = 0;
    this.device.clock.setTimeout(() => {
      this.verticalG = LANDING_G;
      this.rotatePhone(orientation);
    }, FREE_FALL_MS);
    this.device.clock.setTimeout(() => (this.verticalG = 1), FREE_FALL_MS + LANDING_MS);
  }

  runFor(durationMs: number): Promise<void> {
    return advanceClock(this.device.clock, durationMs);
  }

  /** Runs until `odometerKm` reaches `targetKm`. */
  runToOdometer(targetKm: number): Promise<void> {
    return this.runUntil(() => this.odometerKm >= targetKm || this.isParked);
  }

  async runUntilParked(): Promise<void> {
    await this.runUntil(() => this.isParked);
    await this.runFor(2 * SECOND_MS);
  }

  /** Drives `distanceKm` on a straight road with `events` spread evenly, and parks. */
  async runDrive(script: {
    distanceKm: number;
    speedKmh?: number;
    events?: readonly InjectedEvent[];
  }): Promise<void> {
    const {distanceKm, speedKmh = 40, events = []} = script;
    const startKm = this.odometerKm;
    this.driver.route = null;
    this.driver.stopOdometerM = (startKm + distanceKm) * 1000;
    this.setCruiseSpeed(speedKmh);
    for (const [index, type] of events.entries()) {
      await this.runToOdometer(startKm + (distanceKm * (index + 1)) / (events.length + 1));
      this.inject(type);
    }
    await this.runUntilParked();
  }

  private async runUntil(isDone: () => boolean): Promise<void> {
    for (let elapsedMs = 0; !isDone(); elapsedMs += SECOND_MS) {
      if (elapsedMs > RUN_TIMEOUT_MS) {
        throw new Error(`The simulation did not finish within ${RUN_TIMEOUT_MS} ms`);
      }
      await this.runFor(SECOND_MS);
    }
  }

  private step(): void {
    const {clock, motionSensor} = this.device;
    const requested = this.driver.chooseAcceleration(this.vehicle, SAMPLE_INTERVAL_MS);
    const achieved = this.vehicle.advance(requested, SAMPLE_INTERVAL_MS / SECOND_MS);
    if (this.isMotionAvailable && motionSensor.isSubscribed) {
      const isMoving = this.vehicle.speedMps > 0;
      motionSensor.emit(this.sensors.createSample(clock.now(), achieved, this.verticalG, isMoving));
    }
  }

  private emitFix(): void {
    if (!this.isGpsAvailable) {
      return;
    }
    const {clock, locationProvider} = this.device;
    const fix = this.sensors.measureFix(this.vehicle);
    clock.setTimeout(
      () => locationProvider.emit({...fix, timestampMs: clock.now()}),
      this.options.gpsLatencyMs ?? 0,
    );
  }

  /** Shows another app on an unlocked screen, and then restores both. */
  private createPhoneUseCallbacks(): Pick<DriverAction, 'onStart' | 'onEnd'> {
    const {screenLock, lifecycle} = this.device;
    const previousState = screenLock.state;
    const wasInForeground = lifecycle.isInForeground();
    return {
      onStart() {
        screenLock.state = 'unlocked';
        lifecycle.setForeground(false);
      },
      onEnd() {
        screenLock.state = previousState;
        lifecycle.setForeground(wasInForeground);
      },
    };
  }
}
