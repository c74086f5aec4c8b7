import {encode} from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import {calculateBounds} from '../../../src/domain/geo/bounds';
import {METERS_PER_DEGREE, type LatLng} from '../../../src/domain/geo/coordinates';
import type {EncodedShape} from '../../../src/domain/geo/encodedShape';

/** Rounds to five decimals, about 1 m: the precision of an encoded polyline. */
export function roundPosition({lat, lng}: LatLng): LatLng {
  return {lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5))};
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

/** The shoelace area (in square degrees) and the centroid of a closed ring. */
function measureRing(ring: readonly LatLng[]): {area: number; centroid: LatLng} {
  const [origin] = ring;
  let [doubleArea, latMoment, lngMoment] = [0, 0, 0];
  for (let index = 1; index < ring.length; index++) {
    const [startLat, startLng] = [
      ring[index - 1].lat - origin.lat,
      ring[index - 1].lng - origin.lng,
    ];
    const [endLat, endLng] = [ring[index].lat - origin.lat, ring[index].lng - origin.lng];
    const crossProduct = startLng * endLat - endLng * startLat;
    doubleArea += crossProduct;
    latMoment += (startLat + endLat) * crossProduct;
    lngMoment += (startLng + endLng) * crossProduct;
  }
  const divisor = 3 * doubleArea || 1;
  return {
    area: Math.abs(doubleArea) / 2,
    centroid: {lat: origin.lat + latMoment / divisor, lng: origin.lng + lngMoment / divisor},
  };
}

export function calculateLargestRingCentroid(rings: readonly LatLng[][]): LatLng {
  const [largestRing] = rings.map(measureRing).sort((first, second) => second.area - first.area);
  return roundPosition(largestRing.centroid);
}
