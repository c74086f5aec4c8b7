import {v4 as createUuid} from 'uuid';
import {MotionAnalyzer} from '../../domain/detection/MotionAnalyzer';
import {AutoStopMonitor, type AutoStopCause} from '../../domain/drive/AutoStopMonitor';
import type {DriveMode, DrivingEvent, EventType} from '../../domain/drive/drive';
import {DriveProgress} from '../../domain/drive/DriveProgress';
import {MotionCoverage} from '../../domain/drive/MotionCoverage';
import {PhoneUseDetector} from '../../domain/drive/PhoneUseDetector';
import type {DriveTotals, Recording} from '../../domain/drive/recording';
import type {Fix, MotionSample} from '../../domain/drive/sensorData';
import {SpeedingDetector} from '../../domain/drive/SpeedingDetector';
import {isPreciseFix} from '../../domain/location/fixQuality';
import {KMH_PER_MPS, SECOND_MS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices} from '../CoreServices';
import type {LocationService} from '../location/LocationService';
import {DriveCheckpoint} from './DriveCheckpoint';
import {DriveClock} from './DriveClock';
import type {ObserverList} from './ObserverList';
import type {ActiveDrive} from './recorderState';
import {SensorStatus} from './SensorStatus';

const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;

export type SessionCore = Pick<
  CoreServices,
  'clock' | 'lifecycle' | 'motionSensor' | 'screenLock' | 'storage'
>;

interface SessionOptions {
  core: SessionCore;
  location: LocationService;
  observers: ObserverList;
  mode: DriveMode;
  isNavigationHandOff: boolean;
}

/** One drive in progress: routes sensor data to the detectors, and keeps the checkpoint. */
export class DriveSession {
  private readonly id = createUuid();
  private readonly clock: DriveClock;
  private readonly checkpoint: DriveCheckpoint;
  private readonly coverage: MotionCoverage;
  private readonly progress: DriveProgress;
  private readonly autoStop: AutoStopMonitor;
  private readonly sensorStatus: SensorStatus;

  private readonly analyzer = new MotionAnalyzer({
    onThresholdCrossing: at =>
      this.options.observers.notify('onThresholdCrossing', this.clock.toWallTime(at)),
    onManeuver: ({type, timestampMs, peakG}) => this.addEvent(type, timestampMs, peakG),
    onImpact: ({timestampMs, peakG}) =>
      this.options.observers.notify('onImpact', {
        at: this.clock.toWallTime(timestampMs),
        position: this.progress.findPosition(timestampMs),
        peakG,
      }),
  });
  private readonly speeding = new SpeedingDetector({
    onStart: (at, peakKmh) => (this.speedingEvent = this.addEvent('speeding', at, peakKmh)),
    onPeak: magnitude =>
      this.speedingEvent && this.checkpoint.putEvent({...this.speedingEvent, magnitude}),
  });
  private readonly phoneUse = new PhoneUseDetector((at, speedKmh) =>
    this.addEvent('phoneUse', at, speedKmh),
  );

  private speedingEvent: DrivingEvent | null = null;
  private eventCount = 0;
  /** Where an automatic stop cuts the drive. */
  private lastDrivingTotals: DriveTotals;
  private stopSensors: Unsubscribe | null = null;

  constructor(private readonly options: SessionOptions) {
    this.clock = new DriveClock(options.core.clock);
    const {startedAt} = this.clock;
    this.checkpoint = new DriveCheckpoint(options.core.storage);
    this.coverage = new MotionCoverage(startedAt);
    this.progress = new DriveProgress(this.coverage, point => this.checkpoint.addRoutePoint(point));
    this.autoStop = new AutoStopMonitor(options.mode, startedAt);
    this.sensorStatus = new SensorStatus(this.coverage, startedAt);
    this.lastDrivingTotals = this.progress.getTotals(startedAt);
  }

  start(): void {
    const {core, location} = this.options;
    core.screenLock.reset();
    this.saveCheckpoint();
    this.stopSensors = combineSubscriptions(
      location.subscribe(fix => this.addFix(fix), {runsInBackground: true}),
      core.motionSensor.subscribe(
        sample => this.addSample(sample),
        () => this.sensorStatus.reportMotionError(),
      ),
      core.clock.setInterval(() => this.saveCheckpoint(), CHECKPOINT_INTERVAL_MS),
    );
  }

  /** Unsubscribes without writing. */
  stop(): void {
    this.stopSensors?.();
    this.stopSensors = null;
  }

  /** Stops, decides the pending manoeuvres and writes the final checkpoint. */
  finish(endReason: 'user' | 'automatic'): Recording {
    this.stop();
    this.progress.flush();
    this.analyzer.flush();
    const tailCut = endReason === 'automatic' ? this.lastDrivingTotals : {};
    const summary = {...this.createSummary(), ...tailCut, endReason};
    this.checkpoint.save(summary);
    return this.checkpoint.toRecording(summary);
  }

  findAutoStopCause(): AutoStopCause | null {
    return this.autoStop.findStopCause(this.clock.now());
  }

  describe(): ActiveDrive {
    const {id, mode, startedAt, endedAt, distanceKm} = this.createSummary();
    return {
      id,
      mode,
      startedAt,
      elapsedMs: endedAt - startedAt,
      distanceKm,
      eventCount: this.eventCount,
      gpsQuality: this.sensorStatus.getGpsQuality(endedAt),
      motionAccess: this.sensorStatus.getMotionAccess(endedAt),
    };
  }

  private addSample({timestampMs, x, y, z}: MotionSample): void {
    const ageMs = this.options.core.clock.now() - timestampMs;
    const at = this.clock.now() - ageMs;
    // A sample stamped before the wall clock was set back appears to come from the future.
    const isValid = Number.isFinite(x + y + z) && ageMs >= -SECOND_MS;
    if (isValid && this.coverage.addSample(at)) {
      this.analyzer.addSample({timestampMs: at, x, y, z});
    }
  }

  private addFix(wallTimeFix: Fix): void {
    const fix = {...wallTimeFix, timestampMs: this.clock.fromWallTime(wallTimeFix.timestampMs)};
    this.sensorStatus.addFix(fix);
    if (!isPreciseFix(fix)) {
      return;
    }
    this.progress.addFix(fix);
    this.analyzer.addFix(fix);
    this.autoStop.addFix(fix);
    if (this.autoStop.isDriving) {
      this.lastDrivingTotals = this.progress.getTotals(fix.timestampMs);
    }
    if (fix.speedMps !== null) {
      this.speeding.addSpeed(fix.timestampMs, fix.speedMps);
      this.pollScreen(fix.timestampMs, fix.speedMps * KMH_PER_MPS);
    }
    this.options.observers.notify('onFix', wallTimeFix);
  }

  private async pollScreen(at: number, speedKmh: number): Promise<void> {
    const {core, isNavigationHandOff} = this.options;
    const isOtherAppInFront = !core.lifecycle.isInForeground() && !isNavigationHandOff;
    const screenState = await core.screenLock.getScreenState();
    if (this.stopSensors !== null) {
      this.phoneUse.addObservation({at, speedKmh, screenState, isOtherAppInFront});
    }
  }

  /** Returns null for an event in a motion gap, where distance is not scored either. */
  private addEvent(type: EventType, at: number, magnitude: number): DrivingEvent | null {
    if (!this.coverage.isCovered(at, this.clock.now())) {
      return null;
    }
    const position = this.progress.findPosition(at);
    const event = {id: createUuid(), type, at: Math.round(at), position, magnitude};
    this.eventCount += 1;
    this.checkpoint.putEvent(event);
    // Confirmation has already taken some seconds, so the event does not wait for the timer.
    this.saveCheckpoint();
    this.options.observers.notify('onEvent', {...event, at: this.clock.toWallTime(at)});
    return event;
  }

  private saveCheckpoint(): void {
    this.checkpoint.save(this.createSummary());
  }

  private createSummary(): Recording['summary'] {
    return {
      id: this.id,
      mode: this.options.mode,
      startedAt: this.clock.startedAt,
      endReason: 'interrupted',
      ...this.progress.getTotals(this.clock.now()),
    };
  }
}
