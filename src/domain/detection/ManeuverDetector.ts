import {SECOND_MS} from '../units';
import {type AccelerationBuffer, FRAME_MS} from './AccelerationBuffer';
import {DIRECTIONS} from './directions';
import {measureUnconfirmedLevel} from './gpsConfirmation';
import type {Maneuver} from './maneuver';
import {type AlignedStep, STEP_MS} from './step';
import {chooseAveraging, DirectionalSignal, measureVibration} from './sustainedLevel';
import type {ManeuverThresholds, Threshold} from './thresholds';
import {dot, scale, type Vector} from './vector';

/** A manoeuvre ends when it has stayed below this share of its threshold for `RELEASE_MS`. */
const RELEASE_SHARE = 0.8;
const GE_K = 1;
const RELEASE_MS = 1000;
/** A step is examined only if one of its coarse means reaches this share of a threshold. */
const SCREENING_SHARE = 0.6;
const SCREENING_OFFSETS_MS = [0, 250, 500, 750, 1000];
const SCREENING_SPAN_MS = 250;
const PEAK_SEARCH_MS = 3 * SECOND_MS;

/** Applies the thresholds in the vehicle frame. One continuous manoeuvre is one event. */
export class ManeuverDetector {
  /** Per direction, when its reported manoeuvre was last above the release level. */
  private readonly lastActiveMs = DIRECTIONS.map(() => -Infinity);
  private nextStepMs = -Infinity;

  constructor(
    private readonly buffer: AccelerationBuffer,
    private readonly thresholds: ManeuverThresholds,
  ) {}

  /** Returns the manoeuvres that begin in `step`. */
  detect(step: AlignedStep): Maneuver[] {
    const {buffer} = this;
    if (step.startMs < buffer.startMs) {
      return [];
    }
    this.bridgeSkippedSteps(step.startMs);
    const coarseMeans = SCREENING_OFFSETS_MS.map(offsetMs => step.startMs + offsetMs)
      .filter(startMs => buffer.contains(startMs, startMs + SCREENING_SPAN_MS))
      .map(startMs => buffer.getMean(startMs, startMs + SCREENING_SPAN_MS));
    const maneuvers: Maneuver[] = [];
    DIRECTIONS.forEach(({type, axisName, sign}, directionIndex) => {
      const axis = scale(step.frame[axisName], sign);
      const screeningG = SCREENING_SHARE * this.thresholds[type].levelG;
      if (coarseMeans.some(mean => dot(mean, axis) >= screeningG)) {
        maneuvers.push(...this.scanDirection(step, directionIndex, axis));
      }
    });
    return maneuvers.sort((first, second) => first.timestampMs - second.timestampMs);
  }

  /** A manoeuvre that was under way when the phone moved must not count again afterwards. */
  private bridgeSkippedSteps(stepStartMs: number): void {
    if (stepStartMs > this.nextStepMs) {
      this.lastActiveMs.forEach((activeMs, index) => {
        if (this.nextStepMs - activeMs <= RELEASE_MS) {
          this.lastActiveMs[index] = stepStartMs;
        }
      });
    }
    this.nextStepMs = stepStartMs + STEP_MS;
  }

  private scanDirection(step: AlignedStep, directionIndex: number, axis: Vector): Maneuver[] {
    const {buffer, lastActiveMs} = this;
    const {type} = DIRECTIONS[directionIndex];
    const threshold = this.thresholds[type];
    const thresholdG = threshold.levelG;
    const signal = new DirectionalSignal(buffer, axis);
    const vibrationG = measureVibration(buffer, step.frame, step.startMs + STEP_MS / 2);
    const {spanMs, marginG} = chooseAveraging(threshold.durationMs, vibrationG);
    const lastStartMs = Math.min(step.startMs + STEP_MS - FRAME_MS, buffer.endMs - spanMs);

    const maneuvers: Maneuver[] = [];
    for (let startMs = step.startMs; startMs <= lastStartMs; startMs += FRAME_MS) {
      if (signal.getMean(startMs, spanMs) < RELEASE_SHARE * thresholdG - marginG) {
        continue;
      }
      if (startMs - lastActiveMs[directionIndex] <= RELEASE_MS) {
        lastActiveMs[directionIndex] = startMs;
        continue;
      }
      const surplusG =
        signal.getSustainedLevel(startMs, spanMs, vibrationG) -
        marginG -
        GE_K * step.gravityErrorG -
        thresholdG;
      if (
        surplusG >= 0 &&
        surplusG >= measureUnconfirmedLevel(step, {axis, startMs, spanMs, thresholdG})
      ) {
        lastActiveMs[directionIndex] = startMs;
        const peakG = this.findPeak(signal, startMs, {levelG: thresholdG, durationMs: spanMs});
        maneuvers.push({type, timestampMs: startMs, peakG});
      }
    }
    return maneuvers;
  }

  private findPeak(signal: DirectionalSignal, fromMs: number, threshold: Threshold): number {
    const {levelG, durationMs} = threshold;
    const lastStartMs = Math.min(fromMs + PEAK_SEARCH_MS, this.buffer.endMs - durationMs);
    let peakG = levelG;
    for (let startMs = fromMs; startMs <= lastStartMs; startMs += FRAME_MS) {
      const meanG = signal.getMean(startMs, durationMs);
      if (meanG < RELEASE_SHARE * levelG) {
        break;
      }
      peakG = Math.max(peakG, meanG);
    }
    return peakG;
  }
}
