import {calculateBounds, type Bounds} from '../geo/bounds';
import {BoundsIndex} from '../geo/BoundsIndex';
import {applyOffset, calculateDistanceM, calculateOffset, type LatLng} from '../geo/coordinates';
import {clamp} from '../math';
import type {AccidentSpot} from './accidentSpot';

function getSpotBounds(spot: AccidentSpot): Bounds {
  return {
    southWest: applyOffset(spot, {eastM: -spot.radiusM, northM: -spot.radiusM}),
    northEast: applyOffset(spot, {eastM: spot.radiusM, northM: spot.radiusM}),
  };
}

function calculateSegmentDistanceM(position: LatLng, start: LatLng, end: LatLng): number {
  const segment = calculateOffset(start, end);
  const offset = calculateOffset(start, position);
  const squaredLength = segment.eastM ** 2 + segment.northM ** 2;
  const dotProduct = offset.eastM * segment.eastM + offset.northM * segment.northM;
  const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  return Math.hypot(
    offset.eastM - fraction * segment.eastM,
    offset.northM - fraction * segment.northM,
  );
}

/** Spatial queries over a fixed list of spots. */
export class SpotIndex {
  private readonly index: BoundsIndex<AccidentSpot>;

  constructor(spots: readonly AccidentSpot[]) {
    this.index = new BoundsIndex(spots, getSpotBounds);
  }

  /** The spots whose circle the segment from `start` to `end` touches. */
  findOnSegment(start: LatLng, end: LatLng): AccidentSpot[] {
    return this.index
      .findIntersecting(calculateBounds([start, end]))
      .filter(spot => calculateSegmentDistanceM(spot, start, end) <= spot.radiusM);
  }

  /** The spots whose circle overlaps that of `spot`, itself included. */
  findOverlapping(spot: AccidentSpot): AccidentSpot[] {
    return this.index
      .findIntersecting(getSpotBounds(spot))
      .filter(other => calculateDistanceM(spot, other) < spot.radiusM + other.radiusM);
  }
}
