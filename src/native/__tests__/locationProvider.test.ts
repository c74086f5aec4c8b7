import {DeviceEventEmitter, NativeModules} from 'react-native';
import {FakeClock} from '../../../dev/fakes/FakeClock';
import {setPlatform} from '../../../test/native/platform';

const nativeModule = {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;
// The library's real JavaScript reads the native module while it loads.
const {createLocationProvider} = jest.requireActual('../locationProvider');

const onFix = jest.fn();
const onError = jest.fn();
let clock;
let stopWatch;

function startWatch(os) {
  setPlatform(os);
  clock = new FakeClock();
  stopWatch = createLocationProvider(clock).watch(onFix, onError);
}

function emitPosition(coords) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    timestamp: 5000,
    coords: {latitude: 26.2, longitude: 127.7, speed: 12, heading: 90, accuracy: 5, ...coords},
  });
}

afterEach(() => {
  stopWatch();
  jest.clearAllMocks();
});

it('enables background updates and leaves permission prompts to the app', () => {
  startWatch('ios');

  expect(nativeModule.setConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    locationProvider: 'android',
  });
});

it('asks for a precise fix every second, also at rest', () => {
  startWatch('android');

  expect(nativeModule.startObserving).toHaveBeenCalledWith({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    maximumAge: 0,
  });
});

it('converts a position to a fix', () => {
  startWatch('android');

  emitPosition({});

  expect(onFix).toHaveBeenCalledWith({
    timestampMs: 5000,
    lat: 26.2,
    lng: 127.7,
    speedMps: 12,
    headingDeg: 90,
    accuracyM: 5,
  });
});

it.each([
  [-1, null],
  [0, 0],
])('converts a speed and heading of %d to %p', (value, expected) => {
  startWatch('ios');

  emitPosition({speed: value, heading: value});

  expect(onFix.mock.calls[0][0]).toMatchObject({speedMps: expected, headingDeg: expected});
});

it.each([
  [1, 'permissionDenied'],
  [2, 'unavailable'],
  [3, 'timeout'],
])('reports error code %d as %s', (code, expected) => {
  startWatch('ios');

  DeviceEventEmitter.emit('geolocationError', {code});

  expect(onError).toHaveBeenCalledWith(expected);
});

it('restarts an Android watch that started while location was off', () => {
  startWatch('android');
  DeviceEventEmitter.emit('geolocationError', {code: 2});

  clock.advance(3000);
  emitPosition({});

  expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
  expect(onFix).toHaveBeenCalledTimes(1);
});

it('keeps an iOS watch running after an error, since a stop would suspend the app', () => {
  startWatch('ios');
  DeviceEventEmitter.emit('geolocationError', {code: 2});

  clock.advance(60_000);

  expect(nativeModule.stopObserving).not.toHaveBeenCalled();
});

it('does not restart a watch that was stopped after an error', () => {
  startWatch('android');
  DeviceEventEmitter.emit('geolocationError', {code: 2});

  stopWatch();
  clock.advance(60_000);

  expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
});

it('leaves a later watch running when an earlier one is stopped twice', () => {
  startWatch('android');
  const stopEarlierWatch = stopWatch;
  stopEarlierWatch();
  startWatch('android');

  stopEarlierWatch();
  emitPosition({});

  expect(onFix).toHaveBeenCalledTimes(1);
});
