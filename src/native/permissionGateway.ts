import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {PermissionGateway, PermissionName, PermissionStatus} from '../ports/PermissionGateway';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

/** The library has a prompting and a silent variant of each call. */
const CHECK_CALLS = {
  one: check,
  many: checkMultiple,
  notifications: checkNotifications,
  locationAccuracy: checkLocationAccuracy,
};

const REQUEST_CALLS: typeof CHECK_CALLS = {
  one: request,
  many: requestMultiple,
  notifications: () => requestNotifications(['alert', 'sound']),
  // Rejects when iOS declines to show the prompt.
  locationAccuracy: () =>
    requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY}).catch(() => 'reduced'),
};

type PermissionCalls = typeof CHECK_CALLS;

/** `limited` is iOS's provisional, silent delivery of notifications. */
function toStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

async function getAndroidLocationStatus(calls: PermissionCalls): Promise<PermissionStatus> {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
  // Android 12 ignores a request for fine location that omits coarse location.
  const statuses = await calls.many([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const fineStatus = toStatus(statuses[ACCESS_FINE_LOCATION]);
  const isCoarseOnly = fineStatus !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isCoarseOnly ? 'approximate' : fineStatus;
}

async function getIosLocationStatus(calls: PermissionCalls): Promise<PermissionStatus> {
  const status = toStatus(await calls.one(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE));
  if (status !== 'granted') {
    return status;
  }
  return (await calls.locationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

async function getStatus(name: PermissionName, calls: PermissionCalls): Promise<PermissionStatus> {
  const isIos = Platform.OS === 'ios';
  switch (name) {
    case 'location':
      return isIos ? getIosLocationStatus(calls) : getAndroidLocationStatus(calls);
    case 'camera':
      return toStatus(await calls.one(isIos ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA));
    case 'notifications':
      return toStatus((await calls.notifications()).status);
  }
}

export function createPermissionGateway(): PermissionGateway {
  return {
    check: name => getStatus(name, CHECK_CALLS),
    request: name => getStatus(name, REQUEST_CALLS),
    openSettings: () => openSettings('application'),
  };
}
