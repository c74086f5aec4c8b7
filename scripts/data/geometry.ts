import {encode} from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import {calculateBounds, type Bounds} from '../../src/domain/geo/bounds';
import {METERS_PER_DEGREE, type LatLng} from '../../src/domain/geo/coordinates';
import type {EncodedShape} from '../../src/domain/geo/encodedShape';

/** Rounds to five decimals, about 1 m: the precision of an encoded polyline. */
export function roundPosition({lat, lng}: LatLng): LatLng {
  return {lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5))};
}

export function isSamePosition(first: LatLng, second: LatLng): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

export function isClosedRing(path: readonly LatLng[]): boolean {
  return path.length >= 4 && isSamePosition(path[0], path[path.length - 1]);
}

export function simplifyPath(path: readonly LatLng[], toleranceM: number): LatLng[] {
  const points = path.map(({lat, lng}) => ({x: lng, y: lat}));
  return simplify(points, toleranceM / METERS_PER_DEGREE, true).map(({x, y}) => ({lat: y, lng: x}));
}

export function encodeShape(paths: LatLng[][]): EncodedShape {
  const roundedPaths = paths.map(path => path.map(roundPosition));
  const {southWest, northEast} = calculateBounds(roundedPaths.flat());
  return {
    box: [southWest.lat, southWest.lng, northEast.lat, northEast.lng],
    paths: roundedPaths.map(path => encode(path)),
  };
}

function calculateBoxArea({southWest, northEast}: Bounds): number {
  return (northEast.lat - southWest.lat) * (northEast.lng - southWest.lng);
}

/** The longitudes at which the edges of `ring` cross latitude `lat`. */
function listCrossings(ring: readonly LatLng[], lat: number): number[] {
  return ring.slice(1).flatMap((end, index) => {
    const start = ring[index];
    const fraction = (lat - start.lat) / (end.lat - start.lat);
    return start.lat > lat === end.lat > lat ? [] : [start.lng + fraction * (end.lng - start.lng)];
  });
}

/**
 * The middle of the widest span inside `rings` at the middle latitude of the largest ring. Unlike a
 * centroid, it is inside a concave polygon too.
 */
export function findInteriorPoint(rings: readonly LatLng[][]): LatLng {
  const [{southWest, northEast}] = rings
    .map(calculateBounds)
    .sort((first, second) => calculateBoxArea(second) - calculateBoxArea(first));
  const lat = (southWest.lat + northEast.lat) / 2;
  const crossings = rings
    .flatMap(ring => listCrossings(ring, lat))
    .sort((west, east) => west - east);
  let widestSpan = {west: southWest.lng, width: 0};
  for (let index = 0; index < crossings.length; index += 2) {
    const width = crossings[index + 1] - crossings[index];
    if (width > widestSpan.width) {
      widestSpan = {west: crossings[index], width};
    }
  }
  return roundPosition({lat, lng: widestSpan.west + widestSpan.width / 2});
}
