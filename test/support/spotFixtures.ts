import type {FakeDevice} from '../../dev/fakes/createFakeDevice';
import BUNDLED_SPOTS from '../../src/assets/data/accident-spots.json';
import {applyOffset} from '../../src/domain/geo/coordinates';

/** The first bundled spot, with a radius of 100 m. */
export const CACHED_SPOT = {...BUNDLED_SPOTS[0], radiusM: 100};

/** Stores `spots` as a weekly refresh does. */
export function cacheSpots(device: FakeDevice, spots = [CACHED_SPOT]) {
  device.storage.set('spots/list', JSON.stringify(spots));
  return device;
}

/** Options for a simulator that drives north through `CACHED_SPOT` from `distanceM` south of it. */
export function createApproach(distanceM: number, speedKmh = 30) {
  const position = applyOffset(CACHED_SPOT, {eastM: 0, northM: -distanceM});
  return {position, headingDeg: 0, speedKmh};
}
