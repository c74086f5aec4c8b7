import {decode, encode} from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import {calculateOffset, type LatLng} from './coordinates';

const SIMPLIFICATION_TOLERANCE_M = 5;

/** Keeps the ends and the points that give `route` its shape. */
export function simplifyRoute<Point extends LatLng>(route: readonly Point[]): Point[] {
  const projected = route.map(point => {
    const {eastM, northM} = calculateOffset(route[0], point);
    return {x: eastM, y: northM, point};
  });
  // simplify-js returns the objects that it is given, but its types omit the extra field.
  const kept = simplify(projected, SIMPLIFICATION_TOLERANCE_M) as typeof projected;
  return kept.map(({point}) => point);
}

/** Google's encoded polyline format, with a precision of about 1 m. */
export function encodePolyline(route: readonly LatLng[]): string {
  return encode(route.map(({lat, lng}) => [lat, lng]));
}

export function decodePolyline(polyline: string): LatLng[] {
  return decode(polyline).map(([lat, lng]) => ({lat, lng}));
}
