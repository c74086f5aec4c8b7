import {clamp} from '../math';
import {SECOND_MS} from '../units';
import type {Observation} from './observations';
import type {AlignedStep} from './step';
import {dot, type Vector} from './vector';

/** A span in which the accelerometer stayed above a threshold along `axis`. */
export interface Candidate {
  axis: Vector;
  startMs: number;
  spanMs: number;
  levelG: number;
}

/** Changes in velocity along one axis. All of them in this file are in g·s. */
interface VelocityChange {
  durationS: number;
  gps: number;
  /** What the accelerometer measured beyond GPS. */
  excess: number;
}

/** A manoeuvre may show in GPS this much earlier or later, because phones smooth their speed. */
const LEAD_MS = 500;
const TRAIL_MS = 1000;
/** GPS must show this share of a candidate's change in velocity. */
const MIN_GPS_SHARE = 0.35;
/** The excess that counts as agreement: some multiple of the usual mismatch, within bounds. */
const TOLERANCE_PER_MISMATCH = 1.5;
const MIN_TOLERANCE = 0.03;
const MAX_TOLERANCE = 0.06;
/** The car pitches and rolls, so the accelerometer also reads about this much too high. */
const TOLERANCE_SHARE = 0.1;
/** Smoothing spreads a sharp manoeuvre, so a moderate excess decides only marginal candidates. */
const MAX_MODERATE_DOUBT_G = 0.03;
/** An excess beyond this amount plus this share of what GPS saw is no effect of smoothing. */
const GROSS_EXCESS = 0.2;
const GROSS_EXCESS_SHARE = 0.7;
/** Noise leaves this much mean excess on either side of a manoeuvre. */
const OFFSET_TOLERANCE_G = 0.04;

function listChanges(
  {frame}: AlignedStep,
  axis: Vector,
  observations: readonly Observation[],
): VelocityChange[] {
  const forwardShare = dot(axis, frame.forward);
  const leftShare = dot(axis, frame.left);
  return observations.map(({startMs, endMs, forwardG, leftG, measured}) => {
    const durationS = (endMs - startMs) / SECOND_MS;
    const gps = (forwardG * forwardShare + leftG * leftShare) * durationS;
    return {durationS, gps, excess: dot(measured, axis) * durationS - gps};
  });
}

function sumChanges(changes: readonly VelocityChange[]): VelocityChange {
  const total = {durationS: 0, gps: 0, excess: 0};
  for (const {durationS, gps, excess} of changes) {
    total.durationS += durationS;
    total.gps += gps;
    total.excess += excess;
  }
  return total;
}

/** The extra second keeps one noisy interval from counting in full. */
function averageExcess(changes: readonly VelocityChange[]): number {
  const {excess, durationS} = sumChanges(changes);
  return excess / (durationS + 1);
}

/** The largest change over consecutive intervals, by Kadane's algorithm. */
function findLargestGpsChange(changes: readonly VelocityChange[]): number {
  let largest = 0;
  let running = 0;
  for (const {gps} of changes) {
    running = Math.max(running + gps, 0);
    largest = Math.max(largest, running);
  }
  return largest;
}

/**
 * How much of a candidate's level GPS puts in doubt, in g; 0 in an outage. It compares changes in
 * velocity, because the peak of a short manoeuvre does not show in fixes that are a second apart.
 */
export function measureGpsDoubt(step: AlignedStep, candidate: Candidate): number {
  const {axis, startMs, spanMs, levelG} = candidate;
  const {observations, mismatchG} = step;
  const changes = listChanges(step, axis, observations);
  const countEndedBy = (timeMs: number): number =>
    observations.filter(({endMs}) => endMs <= timeMs).length;
  const firstIndex = countEndedBy(startMs - LEAD_MS);
  const endIndex = observations.filter(item => item.startMs < startMs + spanMs + TRAIL_MS).length;
  const during = changes.slice(firstIndex, endIndex);
  if (during.length === 0) {
    return 0;
  }
  const spanS = spanMs / SECOND_MS;
  if (findLargestGpsChange(during) < MIN_GPS_SHARE * levelG * spanS) {
    return levelG;
  }

  const {excess, gps, durationS} = sumChanges(during);
  const baselineG = averageExcess([...changes.slice(0, firstIndex), ...changes.slice(endIndex)]);
  const ownExcess = excess - baselineG * durationS;
  const tolerance =
    clamp(TOLERANCE_PER_MISMATCH * mismatchG, MIN_TOLERANCE, MAX_TOLERANCE) +
    TOLERANCE_SHARE * Math.abs(gps);
  const moderateDoubtG = Math.min((ownExcess - tolerance) / spanS, MAX_MODERATE_DOUBT_G);
  const grossDoubtG = (ownExcess - GROSS_EXCESS - GROSS_EXCESS_SHARE * Math.abs(gps)) / spanS;

  // A slip that is too small to count as a move leaves an offset on one side of the window.
  const middleIndex = countEndedBy(startMs + (spanMs + SECOND_MS) / 2);
  const offsetG = Math.max(
    averageExcess(changes.slice(0, middleIndex)),
    averageExcess(changes.slice(middleIndex)),
  );
  return Math.max(moderateDoubtG, grossDoubtG, offsetG - OFFSET_TOLERANCE_G, 0);
}
