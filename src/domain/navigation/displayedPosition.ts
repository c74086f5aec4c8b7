import type {Fix} from '../drive/sensorData';
import {calculateDistanceM} from '../geo/coordinates';
import {getAccuracyM} from '../location/fixQuality';
import {MINUTE_MS} from '../units';

const MAX_CURRENT_AGE_MS = MINUTE_MS;

/** Whether the phone may have moved on since `fix`. */
export function isStaleFix(fix: Fix, now: number): boolean {
  return now - fix.timestampMs > MAX_CURRENT_AGE_MS;
}

/**
 * Keeps the displayed position, with the time of `latest`, while `latest` confirms it. Otherwise
 * GPS jitter changes the digits that a user is reading out, and reorders the list under a finger.
 */
export function stabilizeFix(displayed: Fix | null, latest: Fix | null): Fix | null {
  if (displayed === null || latest === null) {
    return latest;
  }
  const accuracyRatio = getAccuracyM(latest) / getAccuracyM(displayed);
  const hasSimilarAccuracy = accuracyRatio > 0.5 && accuracyRatio < 2;
  return hasSimilarAccuracy && calculateDistanceM(displayed, latest) <= getAccuracyM(displayed)
    ? {...displayed, timestampMs: latest.timestampMs}
    : latest;
}

/** "8 m", "120 m" or "1.2 km". */
export function formatLength(lengthM: number): string {
  const stepM = lengthM < 100 ? 1 : 10;
  const roundedM = Math.round(lengthM / stepM) * stepM;
  return roundedM < 1000 ? `${roundedM}\u00A0m` : `${(roundedM / 1000).toFixed(1)}\u00A0km`;
}

/** "26.26512, 127.72298" */
export function formatCoordinates({lat, lng}: Pick<Fix, 'lat' | 'lng'>): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
