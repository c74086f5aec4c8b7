import {
  applyOffset,
  calculateBearingDeg,
  calculateDistanceM,
  calculateOffset,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '../../src/domain/geo/coordinates';
import {clamp} from '../../src/domain/math';
import {STANDARD_GRAVITY} from '../../src/domain/units';
import type {Vehicle} from './Vehicle';

const PLANNED_DECELERATION = 0.12 * STANDARD_GRAVITY;
const MAX_LATERAL_ACCELERATION = 0.25 * STANDARD_GRAVITY;
const LOOKAHEAD_SEC = 2;
const MIN_LOOKAHEAD_M = 12;
const MIN_CORNER_SPEED_MPS = 4;
/** Corner speed times corner angle, in m/s × rad. It gives about 0.15 g. */
const CORNER_SPEED_FACTOR = 3.5;
const CORNER_HALF_LENGTH_M = 20;
const PLANNING_HORIZON_M = 300;

interface Segment {
  start: LatLng;
  /** The distance along the route at which the segment starts. */
  startM: number;
  lengthM: number;
  bearingRad: number;
}

/** The highest speed from which gentle braking reaches `finalSpeedMps` within `distanceM`. */
export function calculateApproachSpeedMps(finalSpeedMps: number, distanceM: number): number {
  return Math.sqrt(finalSpeedMps ** 2 + 2 * PLANNED_DECELERATION * Math.max(distanceM, 0));
}

function createSegments(waypoints: readonly LatLng[]): Segment[] {
  let startM = 0;
  return waypoints.slice(1).flatMap((end, index) => {
    const start = waypoints[index];
    const lengthM = calculateDistanceM(start, end);
    const bearingRad = calculateBearingDeg(start, end) * RADIANS_PER_DEGREE;
    const segment = {start, startM, lengthM, bearingRad};
    startM += lengthM;
    return lengthM > 0 ? [segment] : [];
  });
}

/** Steers along waypoints by pure pursuit, which rounds each corner. */
export class RouteFollower {
  readonly startHeadingDeg: number;
  readonly lengthM: number;

  private readonly segments: Segment[];
  private segmentIndex = 0;
  private progressM = 0;

  constructor(waypoints: readonly LatLng[]) {
    this.segments = createSegments(waypoints);
    if (this.segments.length === 0) {
      throw new Error('waypoints must contain at least 2 distinct positions');
    }
    const lastSegment = this.segments[this.segments.length - 1];
    this.lengthM = lastSegment.startM + lastSegment.lengthM;
    this.startHeadingDeg = this.segments[0].bearingRad / RADIANS_PER_DEGREE;
  }

  get remainingM(): number {
    return this.lengthM - this.progressM;
  }

  /** Updates the progress, and returns the leftward acceleration that follows the route. */
  steer({position, headingDeg, speedMps}: Vehicle): number {
    this.updateProgress(position);
    const lookaheadM = Math.max(speedMps * LOOKAHEAD_SEC, MIN_LOOKAHEAD_M);
    const target = this.getPositionAt(this.progressM + lookaheadM);
    const errorRad = (headingDeg - calculateBearingDeg(position, target)) * RADIANS_PER_DEGREE;
    const left = (2 * speedMps ** 2 * Math.sin(errorRad)) / lookaheadM;
    return clamp(left, -MAX_LATERAL_ACCELERATION, MAX_LATERAL_ACCELERATION);
  }

  /** The highest speed that the corners nearby allow. */
  calculateSpeedLimitMps(): number {
    let limitMps = Infinity;
    for (let index = Math.max(this.segmentIndex, 1); index < this.segments.length; index++) {
      const distanceM = this.segments[index].startM - this.progressM;
      if (distanceM > PLANNING_HORIZON_M) {
        break;
      }
      if (distanceM > -CORNER_HALF_LENGTH_M) {
        const turnRad = this.segments[index].bearingRad - this.segments[index - 1].bearingRad;
        const angleRad = Math.acos(Math.cos(turnRad));
        const cornerMps = Math.max(CORNER_SPEED_FACTOR / angleRad, MIN_CORNER_SPEED_MPS);
        const approachM = distanceM - CORNER_HALF_LENGTH_M;
        limitMps = Math.min(limitMps, calculateApproachSpeedMps(cornerMps, approachM));
      }
    }
    return limitMps;
  }

  private updateProgress(position: LatLng): void {
    const project = ({start, bearingRad}: Segment): number => {
      const {eastM, northM} = calculateOffset(start, position);
      return eastM * Math.sin(bearingRad) + northM * Math.cos(bearingRad);
    };
    const segment = this.segments[this.segmentIndex];
    const next = this.segments[this.segmentIndex + 1];
    const alongM = project(segment);
    this.progressM = Math.max(this.progressM, segment.startM + alongM);
    // A vehicle that cuts a corner changes segment at the corner's bisector.
    const remainingM = segment.lengthM - alongM;
    if (next && remainingM < CORNER_HALF_LENGTH_M && project(next) >= remainingM) {
      this.segmentIndex += 1;
    }
  }

  /** Extends the last segment for a `distanceM` beyond the end. */
  private getPositionAt(distanceM: number): LatLng {
    let index = this.segmentIndex;
    while (index + 1 < this.segments.length && this.segments[index + 1].startM < distanceM) {
      index += 1;
    }
    const {start, startM, bearingRad} = this.segments[index];
    return applyOffset(start, {
      eastM: (distanceM - startM) * Math.sin(bearingRad),
      northM: (distanceM - startM) * Math.cos(bearingRad),
    });
  }
}
