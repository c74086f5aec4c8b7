import type {Fix} from '../drive/sensorData';
import {toCompassDirection, type CompassDirection} from '../geo/compass';
import {applyOffset, type LatLng} from '../geo/coordinates';
import {getAccuracyM, isPreciseFix} from '../location/fixQuality';
import type {Address, NearbyPlace, Place} from '../places/place';

const CIRCLE_SAMPLE_COUNT = 8;

interface Gazetteer {
  findAddress(position: LatLng): Address | null;
  findNearestLandmark(position: LatLng): NearbyPlace | null;
}

export interface Landmark {
  place: Place;
  distanceM: number;
  /** From the landmark to the fix, which is the way that a rescuer travels. */
  direction: CompassDirection;
}

export interface Whereabouts {
  address: Address | null;
  landmark: Landmark | null;
}

function sampleAccuracyCircle(fix: Fix): LatLng[] {
  const radiusM = getAccuracyM(fix);
  return Array.from({length: CIRCLE_SAMPLE_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SAMPLE_COUNT;
    return applyOffset(fix, {eastM: radiusM * Math.sin(angle), northM: radiusM * Math.cos(angle)});
  });
}

/** Only the parts of the address that also hold on the land at the edge of the fix's accuracy. */
function findCoarseAddress(fix: Fix, gazetteer: Gazetteer): Address | null {
  const address = gazetteer.findAddress(fix);
  const neighbors = sampleAccuracyCircle(fix).flatMap(point => gazetteer.findAddress(point) ?? []);
  if (
    address === null ||
    neighbors.some(({municipalityCode}) => municipalityCode !== address.municipalityCode)
  ) {
    return null;
  }
  return neighbors.every(({town}) => town === address.town)
    ? address
    : {...address, town: null, townRomaji: null};
}

function findLandmark(fix: Fix, gazetteer: Gazetteer): Landmark | null {
  const place = gazetteer.findNearestLandmark(fix);
  if (place === null) {
    return null;
  }
  const direction = toCompassDirection((place.bearingDeg + 180) % 360);
  return {place, distanceM: place.distanceM, direction};
}

/** What a caller can tell a dispatcher about `fix`, and nothing that its accuracy leaves open. */
export function locateFix(fix: Fix, gazetteer: Gazetteer): Whereabouts {
  return isPreciseFix(fix)
    ? {address: gazetteer.findAddress(fix), landmark: findLandmark(fix, gazetteer)}
    : {address: findCoarseAddress(fix, gazetteer), landmark: null};
}
