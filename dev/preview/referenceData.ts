import type {LatLng} from '../../src/domain/geo/coordinates';

/** The preview server lists the reference data here, and serves each drive below it by name. */
export const REFERENCE_DATA_PATH = '/reference-data';

export interface ReferenceData {
  routes: {name: string; waypoints: readonly LatLng[]}[];
  driveNames: string[];
}
