import type {FakeDevice} from '../../dev/fakes/createFakeDevice';
import type {RawFix} from '../../src/domain/drive/sensorData';
import type {LatLng} from '../../src/domain/geo/coordinates';

/** Advances the clock by 1 s and emits a live, precise fix of a phone at rest. */
export function emitFix(device: FakeDevice, {lat, lng}: LatLng, overrides: Partial<RawFix> = {}) {
  device.clock.advance(1000);
  device.locationProvider.emit({
    lat,
    lng,
    timestampMs: device.clock.now(),
    accuracyM: 8,
    speedMps: 0,
    headingDeg: null,
    ...overrides,
  });
}
