import Geolocation, {type GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {RawFix} from '../domain/drive/sensorData';
import type {Clock} from '../ports/Clock';
import type {LocationErrorCode, LocationProvider} from '../ports/LocationProvider';
import type {Unsubscribe} from '../ports/Unsubscribe';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};

const RESTART_DELAY_MS = 3000;

const ERROR_CODES: Record<number, LocationErrorCode> = {
  1: 'permissionDenied',
  2: 'unavailable',
  3: 'timeout',
};

/** iOS reports an unknown speed, heading or accuracy as a negative number. */
function toKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toRawFix({coords, timestamp}: GeolocationResponse): RawFix {
  return {
    timestampMs: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    speedMps: toKnownValue(coords.speed),
    headingDeg: toKnownValue(coords.heading),
    accuracyM: toKnownValue(coords.accuracy),
  };
}

/** Never calls `getCurrentPosition`, which ends an active watch on iOS. */
export function createLocationProvider(clock: Clock): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    // The GPS receiver's own speed and heading, without the smoothing of the fused provider.
    locationProvider: 'android',
  });

  return {
    watch(onFix, onError) {
      let watchId: number | null = null;
      let cancelRestart: Unsubscribe | null = null;

      function startWatch(): void {
        watchId = Geolocation.watchPosition(
          position => onFix(toRawFix(position)),
          error => {
            // An Android watch that starts while location is off stays dead after it is turned on.
            if (Platform.OS === 'android') {
              cancelRestart ??= clock.setTimeout(restartWatch, RESTART_DELAY_MS);
            }
            onError(ERROR_CODES[error.code] ?? 'unavailable');
          },
          WATCH_OPTIONS,
        );
      }

      function stopWatch(): void {
        cancelRestart?.();
        cancelRestart = null;
        // The library reuses IDs, so clearing one twice would end a later watch.
        if (watchId !== null) {
          Geolocation.clearWatch(watchId);
          watchId = null;
        }
      }

      function restartWatch(): void {
        stopWatch();
        startWatch();
      }

      startWatch();
      return stopWatch;
    },
  };
}
