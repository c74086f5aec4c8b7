import type {LatLng} from './coordinates';

export interface Bounds {
  southWest: LatLng;
  northEast: LatLng;
}

/** The smallest bounds that contain `positions`, which must not be empty. */
export function calculateBounds(positions: readonly LatLng[]): Bounds {
  const southWest = {lat: Infinity, lng: Infinity};
  const northEast = {lat: -Infinity, lng: -Infinity};
  for (const {lat, lng} of positions) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  return {southWest, northEast};
}
