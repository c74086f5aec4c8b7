import {SECOND_MS} from '../units';
import {type AccelerationBuffer, FRAME_MS} from './AccelerationBuffer';
import {DirectionalSignal} from './DirectionalSignal';
import {DIRECTIONS} from './directions';
import {measureGpsDoubt} from './gpsConfirmation';
import type {Maneuver} from './maneuver';
import {type AlignedStep, STEP_MS} from './step';
import type {ManeuverThresholds} from './thresholds';
import {dot, scale, type Vector} from './vector';
import {chooseAveraging, measureVibration} from './vibration';

/** A manoeuvre ends when it has stayed below this share of its threshold for `RELEASE_MS`. */
const RELEASE_SHARE = 0.8;
const RELEASE_MS = SECOND_MS;
/** A step is scanned only if one of its coarse means reaches this share of a threshold. */
const SCREENING_SHARE = 0.7;
const SCREENING_SPAN_MS = 250;
/** A manoeuvre leaves the vertical reading as it is. A phone that is tipped by hand lowers it. */
const MIN_VERTICAL_SHARE = 0.8;

/** Applies the thresholds in the vehicle frame. One continuous manoeuvre is one event. */
export class ManeuverDetector {
  /** Per direction, when its reported manoeuvre was last above the release level. */
  private lastActiveMs = DIRECTIONS.map(() => -Infinity);
  private nextStepMs = -Infinity;

  constructor(
    private readonly buffer: AccelerationBuffer,
    private readonly thresholds: ManeuverThresholds,
  ) {}

  /** Returns the manoeuvres that begin in `step`, in time order. */
  detect(step: AlignedStep): Maneuver[] {
    if (step.startMs < this.buffer.startMs) {
      return [];
    }
    this.bridgeSkippedSteps(step.startMs);
    const coarseMeans = this.listCoarseMeans(step.startMs);
    const maneuvers: Maneuver[] = [];
    DIRECTIONS.forEach(({type, axisName, sign}, directionIndex) => {
      const {levelG, durationMs} = this.thresholds[type];
      const axis = scale(step.frame[axisName], sign);
      if (coarseMeans.some(mean => dot(mean, axis) >= SCREENING_SHARE * levelG)) {
        const vibrationG = measureVibration(this.buffer, step.frame, step.startMs + STEP_MS / 2);
        const averaging = chooseAveraging(durationMs, vibrationG);
        const signal = new DirectionalSignal(this.buffer, axis, averaging);
        maneuvers.push(...this.scanSignal(step, signal, directionIndex));
      }
    });
    return maneuvers.sort((first, second) => first.timestampMs - second.timestampMs);
  }

  /** A manoeuvre that was under way when the phone moved must not count again afterwards. */
  private bridgeSkippedSteps(stepStartMs: number): void {
    if (stepStartMs > this.nextStepMs) {
      this.lastActiveMs = this.lastActiveMs.map(activeMs =>
        this.nextStepMs - activeMs <= RELEASE_MS ? stepStartMs : activeMs,
      );
    }
    this.nextStepMs = stepStartMs + STEP_MS;
  }

  private listCoarseMeans(stepStartMs: number): Vector[] {
    const lastStartMs = Math.min(stepStartMs + STEP_MS, this.buffer.endMs - SCREENING_SPAN_MS);
    const means: Vector[] = [];
    for (let startMs = stepStartMs; startMs <= lastStartMs; startMs += SCREENING_SPAN_MS) {
      means.push(this.buffer.getMean(startMs, startMs + SCREENING_SPAN_MS));
    }
    return means;
  }

  private scanSignal(
    step: AlignedStep,
    signal: DirectionalSignal,
    directionIndex: number,
  ): Maneuver[] {
    const {type} = DIRECTIONS[directionIndex];
    const thresholdG = this.thresholds[type].levelG;
    const releaseG = RELEASE_SHARE * thresholdG - signal.averaging.marginG;
    const lastStartMs = Math.min(step.startMs + STEP_MS - FRAME_MS, signal.lastStartMs);
    const maneuvers: Maneuver[] = [];
    for (let startMs = step.startMs; startMs <= lastStartMs; startMs += FRAME_MS) {
      if (signal.getMean(startMs) < releaseG) {
        continue;
      }
      if (startMs - this.lastActiveMs[directionIndex] <= RELEASE_MS) {
        this.lastActiveMs[directionIndex] = startMs;
      } else if (this.isConfirmed(step, signal, startMs, thresholdG)) {
        this.lastActiveMs[directionIndex] = startMs;
        maneuvers.push({type, timestampMs: startMs, peakG: signal.findPeak(startMs, releaseG)});
      }
    }
    return maneuvers;
  }

  /** Every doubt counts in the driver's favour. */
  private isConfirmed(
    step: AlignedStep,
    signal: DirectionalSignal,
    startMs: number,
    thresholdG: number,
  ): boolean {
    const {spanMs} = signal.averaging;
    const {gravity} = step.frame;
    const levelG = signal.getSustainedLevel(startMs) - step.gravityErrorG;
    const mean = this.buffer.getMean(startMs, startMs + spanMs);
    return (
      levelG >= thresholdG &&
      dot(mean, gravity) >= MIN_VERTICAL_SHARE * dot(gravity, gravity) &&
      levelG - measureGpsDoubt(step, {axis: signal.axis, startMs, spanMs, levelG}) >= thresholdG
    );
  }
}
