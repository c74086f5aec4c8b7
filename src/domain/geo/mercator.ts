import {METERS_PER_DEGREE, RADIANS_PER_DEGREE, type LatLng} from './coordinates';

export interface Point {
  x: number;
  y: number;
}

/** Web Mercator in units of one degree of longitude; `y` increases northward. */
export function projectMercator({lat, lng}: LatLng): Point {
  return {x: lng, y: Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE};
}

export function unprojectMercator({x, y}: Point): LatLng {
  return {lat: Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE, lng: x};
}

/** The ground length of one Mercator unit at latitude `lat`, equal in every direction. */
export function calculateMetersPerUnit(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
