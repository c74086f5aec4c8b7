import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import type {Fix, RawFix} from '../../../domain/drive/sensorData';
import {applyOffset} from '../../../domain/geo/coordinates';
import {HOUR_MS, KMH_PER_MPS, MINUTE_MS} from '../../../domain/units';
import {LocationService} from '../LocationService';

const ORIGIN = {lat: 26.2124, lng: 127.6809};

function setUp(subscribeOptions = {}) {
  const device = createFakeDevice();
  const location = new LocationService(device);
  const fixes: Fix[] = [];
  const unsubscribe = location.subscribe(fix => fixes.push(fix), subscribeOptions);

  /** Advances 1 s, and emits a fix `eastM` from the origin that is `ageMs` old. */
  function emitFix(eastM: number, overrides: Partial<RawFix> = {}, ageMs = 0) {
    device.clock.advance(1000);
    device.locationProvider.emit({
      ...applyOffset(ORIGIN, {eastM, northM: 0}),
      timestampMs: device.clock.now() - ageMs,
      speedMps: 0,
      headingDeg: null,
      accuracyM: 5,
      ...overrides,
    });
  }

  return {device, location, fixes, unsubscribe, emitFix};
}

describe('the watch', () => {
  it('runs until the last subscriber leaves', () => {
    const {device, location, unsubscribe} = setUp();
    const unsubscribeSecond = location.subscribe(() => {});

    unsubscribe();
    expect(device.locationProvider.isWatching).toBe(true);

    unsubscribeSecond();
    expect(device.locationProvider.isWatching).toBe(false);
  });

  it('pauses while the app is in the background', () => {
    const {device} = setUp();

    device.lifecycle.setForeground(false);
    expect(device.locationProvider.isWatching).toBe(false);

    device.lifecycle.setForeground(true);
    expect(device.locationProvider.isWatching).toBe(true);
  });

  it('continues in the background for a subscriber with runsInBackground', () => {
    const {device} = setUp({runsInBackground: true});

    device.lifecycle.setForeground(false);

    expect(device.locationProvider.isWatching).toBe(true);
  });

  it('restarts for a new subscriber after it was refused', () => {
    const {device, location} = setUp();
    device.locationProvider.emitError('permissionDenied');
    const watch = jest.spyOn(device.locationProvider, 'watch');

    location.subscribe(() => {});

    expect(watch).toHaveBeenCalledTimes(1);
  });

  it('publishes an error until the next fix', () => {
    const {device, location, emitFix} = setUp();

    device.locationProvider.emitError('unavailable');
    expect(location.store.getState().error).toBe('unavailable');

    emitFix(0);
    expect(location.store.getState().error).toBeNull();
  });
});

describe('velocity', () => {
  it('is 30 km/h for fixes 8.3 m apart with speed -1 and then 0', () => {
    const {fixes, emitFix} = setUp();

    for (let index = 0; index < 20; index++) {
      emitFix(index * 8.3, {speedMps: index < 10 ? -1 : 0});
    }

    const speedsKmh = fixes.map(({speedMps}) => speedMps && Math.round(speedMps * KMH_PER_MPS));
    expect(speedsKmh).toEqual([null, null, null, ...Array(17).fill(30)]);
  });

  it('is 0 when the position stops changing', () => {
    const {fixes, emitFix} = setUp();

    emitFix(0, {speedMps: 4});
    emitFix(3, {speedMps: 2});
    emitFix(4, {speedMps: 0});

    expect(fixes.map(fix => fix.speedMps)).toEqual([4, 2, 0]);
  });

  it('is unknown for a speed that neither the last speed nor the displacement supports', () => {
    const {fixes, emitFix} = setUp();

    emitFix(0, {speedMps: 10});
    emitFix(10, {speedMps: 45});

    expect(fixes[1].speedMps).toBeNull();
  });

  it('takes the heading from displacement when Android reports 0', () => {
    const {fixes, emitFix} = setUp();

    emitFix(0, {speedMps: 10, headingDeg: 90});
    emitFix(10, {speedMps: 10, headingDeg: 0});

    expect(fixes[1].headingDeg).toBeCloseTo(90);
  });
});

describe('a coarse fix', () => {
  it('is delivered with its accuracy and without a speed', () => {
    const {fixes, emitFix} = setUp();

    emitFix(0, {accuracyM: 1500, speedMps: 20});

    expect(fixes).toMatchObject([{accuracyM: 1500, speedMps: null}]);
  });

  it('does not replace a current precise fix', () => {
    const {location, emitFix} = setUp();

    emitFix(0);
    emitFix(700, {accuracyM: 1500});

    expect(location.store.getState().lastFix?.accuracyM).toBe(5);
  });
});

describe('a cached fix', () => {
  it('becomes lastFix with its own time, and reaches no subscriber', () => {
    const {device, location, fixes, emitFix} = setUp();

    emitFix(0, {speedMps: 20}, HOUR_MS);

    expect(fixes).toEqual([]);
    expect(location.store.getState().lastFix).toMatchObject({
      timestampMs: device.clock.now() - HOUR_MS,
      speedMps: null,
    });
  });

  it('stays stale when the system repeats it', () => {
    const {device, fixes, emitFix} = setUp();
    const timestampMs = device.clock.now() - HOUR_MS;

    for (let index = 0; index < 5; index++) {
      emitFix(0, {timestampMs});
    }

    expect(fixes).toEqual([]);
  });
});

it.each([5 * MINUTE_MS, -5 * MINUTE_MS])(
  'delivers fixes when the clock is off by %d ms',
  skewMs => {
    const {device, fixes, emitFix} = setUp();

    for (let index = 0; index < 5; index++) {
      emitFix(0, {}, skewMs);
    }

    expect(fixes).toHaveLength(3);
    expect(fixes[2].timestampMs).toBe(device.clock.now());
  },
);

it.each([
  [4, 0],
  [5, 1],
])('answers %d fixes at a distant position with %d fixes', (jumpCount, expectedCount) => {
  const {fixes, emitFix} = setUp();
  for (let index = 0; index < 10; index++) {
    emitFix(0);
  }

  for (let index = 0; index < jumpCount; index++) {
    emitFix(5000);
  }

  expect(fixes.slice(10)).toHaveLength(expectedCount);
});
