import {z} from 'zod';

export const latLngSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type LatLng = z.infer<typeof latLngSchema>;

export const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_M = 6_371_008.8;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export interface PlanarOffset {
  eastM: number;
  northM: number;
}

/** Equirectangular projection; the error is below 0.1% over the distances of a prefecture. */
export function calculateOffset(from: LatLng, to: LatLng): PlanarOffset {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return {
    eastM: (to.lng - from.lng) * METERS_PER_DEGREE * longitudeScale,
    northM: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of `calculateOffset`. */
export function applyOffset(from: LatLng, {eastM, northM}: PlanarOffset): LatLng {
  const lat = from.lat + northM / METERS_PER_DEGREE;
  const longitudeScale = Math.cos(((from.lat + lat) / 2) * RADIANS_PER_DEGREE);
  return {lat, lng: from.lng + eastM / (METERS_PER_DEGREE * longitudeScale)};
}

export function calculateDistanceM(from: LatLng, to: LatLng): number {
  const {eastM, northM} = calculateOffset(from, to);
  return Math.hypot(eastM, northM);
}

/** Degrees clockwise from north, in [0, 360). */
export function calculateBearingDeg(from: LatLng, to: LatLng): number {
  const {eastM, northM} = calculateOffset(from, to);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}
