import type {LatLng} from '../../../src/domain/geo/coordinates';
import {isClosedRing, isSamePosition} from '../geometry';

/** Joins `ways`, given in any order and direction, into closed rings. Throws at a gap. */
export function joinRings(ways: readonly LatLng[][], sourceName: string): LatLng[][] {
  const remainingWays = [...ways];
  const rings: LatLng[][] = [];
  for (let ring = remainingWays.pop(); ring; ring = remainingWays.pop()) {
    while (!isClosedRing(ring)) {
      const end: LatLng = ring[ring.length - 1];
      const index = remainingWays.findIndex(
        way => isSamePosition(way[0], end) || isSamePosition(way[way.length - 1], end),
      );
      if (index === -1) {
        throw new Error(`${sourceName}: the outline has a gap at ${end.lat}, ${end.lng}`);
      }
      const [way] = remainingWays.splice(index, 1);
      ring = ring.concat((isSamePosition(way[0], end) ? way : way.toReversed()).slice(1));
    }
    rings.push(ring);
  }
  return rings;
}
