import {calculateDistanceM, type LatLng} from '../../../src/domain/geo/coordinates';
import {PointIndex} from '../../../src/domain/geo/PointIndex';
import {sum} from '../../../src/domain/math';
import type {AccidentSpot} from '../../../src/domain/spots/accidentSpot';
import {SpotIndex} from '../../../src/domain/spots/SpotIndex';
import {roundPosition} from '../geometry';

const RADIUS_M = 150;
const MIN_ACCIDENT_COUNT = 5;
/** Spots on one national route keep this distance, so that a through driver is not warned constantly. */
const MIN_ROAD_SPACING_M = 900;

/** Ranked together, the outer islands would get almost no spot. */
const REGIONS = [
  {name: 'Yaeyama', westLng: 122, eastLng: 124.5, spotCount: 5},
  {name: 'Miyako', westLng: 124.5, eastLng: 126, spotCount: 5},
  {name: 'Okinawa Islands', westLng: 126, eastLng: 132, spotCount: 150},
];

/** The lines of one national route. */
export type Road = LatLng[][];

/** One candidate per accident, centred on the mean position of the accidents around it. */
function listCandidates(accidents: readonly LatLng[], year: number): AccidentSpot[] {
  const index = new PointIndex(accidents);
  const findAround = (center: LatLng): LatLng[] => index.findNearest(center, RADIUS_M, Infinity);
  return accidents
    .map(findAround)
    .map(neighbors =>
      roundPosition({
        lat: sum(neighbors.map(({lat}) => lat)) / neighbors.length,
        lng: sum(neighbors.map(({lng}) => lng)) / neighbors.length,
      }),
    )
    .map(center => ({
      id: `${center.lat.toFixed(4)}-${center.lng.toFixed(4)}`,
      name: '',
      ...center,
      radiusM: RADIUS_M,
      accidents: findAround(center).length,
      year,
    }))
    .filter(candidate => candidate.accidents >= MIN_ACCIDENT_COUNT)
    .sort(
      (first, second) =>
        second.accidents - first.accidents || first.lat - second.lat || first.lng - second.lng,
    );
}

function findSpotsOnRoad(index: SpotIndex, road: Road): Set<AccidentSpot> {
  return new Set(
    road.flatMap(line =>
      line.slice(1).flatMap((end, startIndex) => index.findOnSegment(line[startIndex], end)),
    ),
  );
}

/** Picks, worst first, circles that do not overlap. The spots have no `name` yet. */
export function selectSpots(
  accidents: readonly LatLng[],
  roads: readonly Road[],
  year: number,
): AccidentSpot[] {
  const candidates = listCandidates(accidents, year);
  const index = new SpotIndex(candidates);
  const candidatesByRoad = roads.map(road => findSpotsOnRoad(index, road));
  const isTooClose = (first: AccidentSpot, second: AccidentSpot): boolean => {
    const isSameRoad = candidatesByRoad.some(spots => spots.has(first) && spots.has(second));
    return calculateDistanceM(first, second) < (isSameRoad ? MIN_ROAD_SPACING_M : 2 * RADIUS_M);
  };

  return REGIONS.flatMap(({westLng, eastLng, spotCount}) => {
    const spots: AccidentSpot[] = [];
    for (const candidate of candidates.filter(({lng}) => lng >= westLng && lng < eastLng)) {
      if (spots.length < spotCount && !spots.some(spot => isTooClose(spot, candidate))) {
        spots.push(candidate);
      }
    }
    return spots;
  }).sort((first, second) => second.accidents - first.accidents);
}
