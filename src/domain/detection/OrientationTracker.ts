import {SECOND_MS} from '../units';
import {type AccelerationBuffer, BUFFER_DURATION_MS} from './AccelerationBuffer';
import {ForwardAxisMemory} from './ForwardAxisMemory';
import type {GpsLatencyEstimator} from './GpsLatencyEstimator';
import type {GpsInterval} from './GpsTrack';
import {type GravityEstimate, GravityEstimator} from './GravityEstimator';
import {collectObservations, type Observation} from './observations';
import {findMoveTime, isTilt, MIN_MOVE_G, MIN_SIDE_COUNT} from './phoneMoves';
import {type AlignedStep, STEP_MS} from './step';
import {distance, normalize, type Vector} from './vector';
import {createFrame, fitWindow, measureMismatch, solveFrame} from './vehicleFrame';

interface UnalignedStep {
  startMs: number;
  gravity: GravityEstimate;
}

/** With fewer, a window cannot tell gravity from acceleration. */
const MIN_OBSERVATION_COUNT = 3;
/** A move is located to within one GPS interval. */
const SETTLING_MS = SECOND_MS;
/** Without GPS, a tilt is judged on the mean over this span, which evens out bumps. */
const TILT_SPAN_MS = 3 * SECOND_MS;
/** That of an ordinary phone. */
const INITIAL_MISMATCH_G = 0.05;
const MISMATCH_MEMORY_STEP_COUNT = 30;
/** A window that holds a move fits worse than this, so most need no search. */
const MIN_MOVE_MISMATCH_G = 0.06;

function coversStep(observations: readonly Observation[], stepStartMs: number): boolean {
  const centerMs = stepStartMs + STEP_MS / 2;
  return (
    observations.length >= MIN_OBSERVATION_COUNT &&
    observations.some(({startMs, endMs}) => startMs - STEP_MS <= centerMs && centerMs <= endMs)
  );
}

/** Follows the orientation of the phone in the car, one step at a time. */
export class OrientationTracker {
  private readonly axis = new ForwardAxisMemory();
  private readonly gravity = new GravityEstimator();
  private mismatchG = INITIAL_MISMATCH_G;
  /** The phone has not moved since this time, which may lie ahead of the current step. */
  private steadySinceMs = -Infinity;
  /** Steps of a GPS outage that wait for the forward axis. */
  private unalignedSteps: UnalignedStep[] = [];

  constructor(
    private readonly buffer: AccelerationBuffer,
    private readonly latency: GpsLatencyEstimator,
  ) {}

  /** Some seconds old. Null at first and after a move. */
  get latestGravity(): Vector | null {
    return this.gravity.current;
  }

  /** The phone will lie in an unknown orientation from `settledAtMs` on. */
  reset(settledAtMs: number): void {
    this.axis.clear();
    this.handleMove(settledAtMs);
  }

  /** Forgets the steps that wait for the forward axis. */
  discardUnalignedSteps(): void {
    this.unalignedSteps = [];
  }

  /** Returns the steps that can now be judged, oldest first: usually the one at `startMs`. */
  advance(startMs: number, intervals: readonly GpsInterval[]): AlignedStep[] {
    if (startMs < this.steadySinceMs) {
      return [];
    }
    const observations = this.collectWindow(startMs, intervals);
    const hasGps = coversStep(observations, startMs);
    const laterCount = observations.filter(item => item.startMs >= startMs).length;
    if ((!hasGps || laterCount < MIN_SIDE_COUNT) && this.isTilting(startMs)) {
      return this.handleMove(startMs + TILT_SPAN_MS);
    }
    if (!hasGps) {
      return this.alignWithoutGps(startMs);
    }
    const sinceMove = observations.filter(item => item.startMs >= this.steadySinceMs);
    return coversStep(sinceMove, startMs) ? this.alignWithGps(startMs, sinceMove) : [];
  }

  private collectWindow(startMs: number, intervals: readonly GpsInterval[]): Observation[] {
    // Without a heading, GPS can show the forward axis, but would deny every turn.
    const usableIntervals = this.axis.isAligned(this.mismatchG)
      ? intervals.filter(interval => !interval.lacksHeading)
      : intervals;
    const centerMs = startMs + STEP_MS / 2;
    return collectObservations(this.buffer, usableIntervals, centerMs, this.latency.latencyMs);
  }

  private isTilting(startMs: number): boolean {
    const {buffer, gravity} = this;
    const upcomingMean = buffer.getMean(startMs, Math.min(startMs + TILT_SPAN_MS, buffer.endMs));
    return gravity.current !== null && isTilt(gravity.current, upcomingMean);
  }

  private alignWithGps(startMs: number, observations: Observation[]): AlignedStep[] {
    const fit = fitWindow(observations);
    const up = normalize(this.gravity.current ?? fit.mean.measured);
    const evidence = this.axis.combineWith(fit, up);
    const windowFrame = solveFrame(fit.mean, evidence);
    const windowMismatchG = measureMismatch(windowFrame, observations);
    const moveMs =
      windowMismatchG < MIN_MOVE_MISMATCH_G
        ? null
        : findMoveTime(windowFrame, observations, {
            mismatchG: this.mismatchG,
            isLatencyKnown: this.latency.isKnown,
          });
    if (moveMs !== null || this.hasTilted(fit.mean.measured, windowFrame.gravity)) {
      return this.handleMove(moveMs ?? startMs);
    }

    this.mismatchG += (windowMismatchG - this.mismatchG) / MISMATCH_MEMORY_STEP_COUNT;
    const inputErrorG = Math.max(windowMismatchG, this.mismatchG);
    const gravity = this.gravity.addCorrected(windowFrame.gravity, inputErrorG);
    this.axis.followTilt(gravity.vector);
    this.axis.learn(fit);
    // GPS confirms each event of this step, so a tentative axis is enough for it.
    if (!this.axis.isAligned(0)) {
      return [];
    }
    const earlierSteps = this.axis.isAligned(this.mismatchG) ? this.unalignedSteps.splice(0) : [];
    return [
      ...earlierSteps.map(step => this.createStep(step, [])),
      this.createStep({startMs, gravity}, observations),
    ];
  }

  /** Notices a move that lies in no window, such as one during a gap in the samples. */
  private hasTilted(windowMean: Vector, windowGravity: Vector): boolean {
    const {current} = this.gravity;
    return (
      current !== null &&
      isTilt(current, windowMean) &&
      distance(current, windowGravity) >= MIN_MOVE_G
    );
  }

  private alignWithoutGps(startMs: number): AlignedStep[] {
    const gravity = this.gravity.addUncorrected(this.buffer.getMean(startMs, startMs + STEP_MS));
    this.axis.followTilt(gravity.vector);
    if (this.axis.isAligned(this.mismatchG)) {
      return [this.createStep({startMs, gravity}, [])];
    }
    this.unalignedSteps.push({startMs, gravity});
    while (this.unalignedSteps[0].startMs < startMs - BUFFER_DURATION_MS) {
      this.unalignedSteps.shift();
    }
    return [];
  }

  private createStep({startMs, gravity}: UnalignedStep, observations: Observation[]): AlignedStep {
    const frame = createFrame(gravity.vector, this.axis.evidence);
    return {startMs, frame, gravityErrorG: gravity.errorG, observations, mismatchG: this.mismatchG};
  }

  /** The steps up to the move are not judged. */
  private handleMove(moveMs: number): AlignedStep[] {
    this.axis.weaken();
    this.gravity.restart();
    this.steadySinceMs = moveMs + SETTLING_MS;
    this.discardUnalignedSteps();
    return [];
  }
}
