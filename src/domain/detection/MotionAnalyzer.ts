import type {Fix, MotionSample} from '../drive/sensorData';
import {SECOND_MS, STANDARD_GRAVITY} from '../units';
import {AccelerationBuffer} from './AccelerationBuffer';
import {GpsLatencyEstimator} from './GpsLatencyEstimator';
import {GpsTrack} from './GpsTrack';
import {ImpactDetector} from './ImpactDetector';
import type {MotionListener} from './maneuver';
import {ManeuverDetector} from './ManeuverDetector';
import {OrientationTracker} from './OrientationTracker';
import {STEP_MS} from './step';
import {MANEUVER_THRESHOLDS, type ManeuverThresholds} from './thresholds';
import {norm, normalize, projectOntoPlane, scale, type Vector, ZERO_VECTOR} from './vector';

/** A step is judged once GPS has reported on this much time after it. */
const LOOKAHEAD_MS = 2500;
const TICK_MS = 250;
/** After a longer gap in the samples, the analysis starts again. */
const MAX_SAMPLE_GAP_MS = SECOND_MS;
/** In (m/s²)². No phone measures 100 g. */
const MAX_SQUARED_MAGNITUDE = (100 * STANDARD_GRAVITY) ** 2;
/** Impacts cannot wait for GPS, so they take the mean over this span as gravity. */
const RECENT_MEAN_MS = 2 * SECOND_MS;
/** A crossing is an early warning in any horizontal direction, a little below every threshold. */
const CROSSING_G = 0.26;
const CROSSING_SPAN_MS = 400;
const CROSSING_REPEAT_MS = SECOND_MS;

/**
 * Finds hard brakes, hard accelerations, sharp turns and impacts in the accelerometer and GPS
 * streams of one drive, with the phone in any orientation. docs/detection.md gives the method.
 */
export class MotionAnalyzer {
  private readonly buffer = new AccelerationBuffer();
  private readonly track = new GpsTrack();
  private readonly latency = new GpsLatencyEstimator(this.buffer);
  private readonly orientation = new OrientationTracker(this.buffer, this.latency);
  private readonly maneuvers: ManeuverDetector;
  private readonly impacts: ImpactDetector;
  private recentMean: Vector = ZERO_VECTOR;
  private lastSampleMs = -Infinity;
  private lastCrossingMs = -Infinity;
  private nextTickMs = Infinity;
  private nextStepMs = Infinity;

  constructor(
    private readonly listener: MotionListener,
    thresholds: ManeuverThresholds = MANEUVER_THRESHOLDS,
  ) {
    this.maneuvers = new ManeuverDetector(this.buffer, thresholds);
    this.impacts = new ImpactDetector(this.track, {
      onImpact: impact => listener.onImpact(impact),
      onDrop: landedAtMs => this.handleDrop(landedAtMs),
    });
  }

  /** Ignores a sample that is not later than the previous one, or that no sensor could produce. */
  addSample(sample: MotionSample): void {
    const {timestampMs, x, y, z} = sample;
    const squaredMagnitude = x * x + y * y + z * z;
    const elapsedMs = timestampMs - this.lastSampleMs;
    if (!(elapsedMs > 0 && squaredMagnitude < MAX_SQUARED_MAGNITUDE)) {
      return;
    }
    this.lastSampleMs = timestampMs;
    if (elapsedMs > MAX_SAMPLE_GAP_MS) {
      this.restart(sample);
      return;
    }
    this.buffer.add(sample);
    this.impacts.addSample(sample, squaredMagnitude, this.recentMean);
    if (this.buffer.endMs >= this.nextTickMs) {
      this.runTick();
    }
  }

  addFix(fix: Fix): void {
    this.track.addFix(fix);
  }

  /** Decides what is pending with the data at hand. Call it at the end of a drive. */
  flush(): void {
    this.impacts.flush();
    this.latency.update(this.track.intervals);
    this.judgeSteps(this.buffer.endMs);
  }

  private restart(sample: MotionSample): void {
    this.flush();
    this.buffer.restart(sample.timestampMs);
    this.recentMean = scale(sample, 1 / STANDARD_GRAVITY);
    this.nextStepMs = sample.timestampMs;
    this.nextTickMs = sample.timestampMs + CROSSING_SPAN_MS;
  }

  /** The steps before the fall are judged now, while their orientation is still known. */
  private handleDrop(landedAtMs: number): void {
    this.judgeSteps(this.buffer.endMs - STEP_MS);
    this.orientation.reset(landedAtMs);
  }

  private runTick(): void {
    const {buffer} = this;
    const nowMs = buffer.endMs;
    this.nextTickMs = nowMs + TICK_MS;
    this.checkCrossing(nowMs);
    this.recentMean = buffer.getMean(Math.max(nowMs - RECENT_MEAN_MS, buffer.startMs), nowMs);
    this.latency.update(this.track.intervals);
    this.judgeSteps(nowMs - LOOKAHEAD_MS - this.latency.maxPlausibleLatencyMs);
  }

  private checkCrossing(nowMs: number): void {
    const spanStartMs = nowMs - CROSSING_SPAN_MS;
    const up = normalize(this.orientation.latestGravity ?? this.recentMean);
    const horizontalG = norm(projectOntoPlane(this.buffer.getMean(spanStartMs, nowMs), up));
    if (horizontalG >= CROSSING_G && nowMs - this.lastCrossingMs >= CROSSING_REPEAT_MS) {
      this.lastCrossingMs = nowMs;
      this.listener.onThresholdCrossing(spanStartMs);
    }
  }

  private judgeSteps(untilMs: number): void {
    for (; this.nextStepMs + STEP_MS <= untilMs; this.nextStepMs += STEP_MS) {
      this.judgeStep(this.nextStepMs);
    }
  }

  /** The orientation is followed at rest too, but nothing counts unless the car is driving. */
  private judgeStep(startMs: number): void {
    const steps = this.orientation.advance(startMs, this.track.intervals);
    if (!this.track.hasDrivenSince(startMs - STEP_MS)) {
      this.orientation.discardUnalignedSteps();
      return;
    }
    for (const step of steps) {
      this.maneuvers.detect(step).forEach(maneuver => this.listener.onManeuver(maneuver));
    }
  }
}
