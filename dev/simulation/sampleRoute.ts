import type {LatLng} from '../../src/domain/geo/coordinates';

/** About 5 km, roughly along Route 58 from Jitchaku in Urasoe to Mashiki in Ginowan. */
export const SAMPLE_ROUTE: readonly LatLng[] = [
  {lat: 26.2428, lng: 127.6968},
  {lat: 26.2441, lng: 127.6951},
  {lat: 26.248, lng: 127.6983},
  {lat: 26.2535, lng: 127.7032},
  {lat: 26.2585, lng: 127.7065},
  {lat: 26.2618, lng: 127.7105},
  {lat: 26.2642, lng: 127.7145},
  {lat: 26.2655, lng: 127.7205},
  {lat: 26.2672, lng: 127.726},
  {lat: 26.2703, lng: 127.731},
  {lat: 26.2687, lng: 127.7325},
];
