import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {CACHED_SPOT, cacheSpots} from '../../../../test/support/spotFixtures';
import BUNDLED_SPOTS from '../../../assets/data/accident-spots.json';
import {DAY_MS} from '../../../domain/units';
import {SpotCache} from '../SpotCache';

const NEXT_YEAR_SPOT = {...CACHED_SPOT, year: CACHED_SPOT.year + 1};

/** A cache of `CACHED_SPOT` whose refresh is due. */
async function createDueCache() {
  const device = cacheSpots(createFakeDevice());
  const cache = new SpotCache(device);
  await cache.refreshIfDue(jest.fn());
  device.clock.advance(7 * DAY_MS);
  return {device, cache, download: jest.fn(async (): Promise<unknown[]> => [NEXT_YEAR_SPOT])};
}

afterEach(() => jest.restoreAllMocks());

test('lists the bundled spots on a new install', () => {
  expect(new SpotCache(createFakeDevice()).listSpots()).toEqual(BUNDLED_SPOTS);
});

test('prefers a bundled list of a later year to the cache', () => {
  const device = cacheSpots(createFakeDevice(), [{...CACHED_SPOT, year: CACHED_SPOT.year - 1}]);
  expect(new SpotCache(device).listSpots()).toEqual(BUNDLED_SPOTS);
});

test('lists the bundled spots when the cache is unreadable', () => {
  const device = createFakeDevice();
  device.storage.set('spots/list', '[{"id":');
  expect(new SpotCache(device).listSpots()).toEqual(BUNDLED_SPOTS);
});

test('does not read the list at launch', async () => {
  const device = cacheSpots(createFakeDevice());
  const getString = jest.spyOn(device.storage, 'getString');
  await new SpotCache(device).refreshIfDue(jest.fn());
  expect(getString.mock.calls).toEqual([['spots/schedule']]);
});

test.each([
  [0, 1],
  [0.5, 4],
  [1, 7],
])('with the random value %d, a new install first downloads after %d days', async (value, days) => {
  jest.spyOn(Math, 'random').mockReturnValue(value);
  const device = createFakeDevice();
  const cache = new SpotCache(device);
  const download = jest.fn(async () => [CACHED_SPOT]);
  await cache.refreshIfDue(download);
  device.clock.advance(days * DAY_MS - 1);
  await cache.refreshIfDue(download);
  expect(download).not.toHaveBeenCalled();

  device.clock.advance(1);
  await cache.refreshIfDue(download);
  expect(download).toHaveBeenCalledTimes(1);
});

test('keeps a downloaded list and its time across a restart', async () => {
  const {device, cache, download} = await createDueCache();
  await cache.refreshIfDue(download);

  const restartedCache = new SpotCache(device);
  expect(restartedCache.listSpots()).toEqual([NEXT_YEAR_SPOT]);
  expect(restartedCache.getLatestYear()).toBe(NEXT_YEAR_SPOT.year);
  expect(restartedCache.store.getState().refreshedAt).toBe(device.clock.now());
});

test('downloads again 7 days after a refresh, and not before', async () => {
  const {device, cache, download} = await createDueCache();
  await cache.refreshIfDue(download);
  device.clock.advance(7 * DAY_MS - 1);
  await cache.refreshIfDue(download);
  expect(download).toHaveBeenCalledTimes(1);

  device.clock.advance(1);
  await cache.refreshIfDue(download);
  expect(download).toHaveBeenCalledTimes(2);
});

test('downloads after the clock is set back by a year', async () => {
  const {device, cache, download} = await createDueCache();
  device.clock.shiftWallClock(-365 * DAY_MS);
  await cache.refreshIfDue(download);
  expect(download).toHaveBeenCalledTimes(1);
});

test.each([
  ['empty', []],
  ['partly invalid', [NEXT_YEAR_SPOT, {...NEXT_YEAR_SPOT, radiusM: '100'}]],
])('keeps the cache when the download is %s', async (_, documents) => {
  const {cache} = await createDueCache();
  await cache.refreshIfDue(async () => documents);
  expect(cache.listSpots()).toEqual([CACHED_SPOT]);
  expect(cache.store.getState().refreshedAt).toBeNull();
});

test('downloads again one day after an invalid list, and not before', async () => {
  const {device, cache, download} = await createDueCache();
  await cache.refreshIfDue(async () => []);
  await cache.refreshIfDue(download);
  expect(download).not.toHaveBeenCalled();

  device.clock.advance(DAY_MS);
  await cache.refreshIfDue(download);
  expect(download).toHaveBeenCalledTimes(1);
});

test('keeps the cache and stays due when the download fails', async () => {
  const {cache, download} = await createDueCache();
  download.mockRejectedValueOnce(new Error('unavailable'));
  await expect(cache.refreshIfDue(download)).rejects.toThrow('unavailable');
  expect(cache.listSpots()).toEqual([CACHED_SPOT]);

  await cache.refreshIfDue(download);
  expect(cache.listSpots()).toEqual([NEXT_YEAR_SPOT]);
});

test('keeps the cache when the new list cannot be stored', async () => {
  const {device, cache, download} = await createDueCache();
  device.storage.shouldFailWrite = key => key === 'spots/list';
  await expect(cache.refreshIfDue(download)).rejects.toThrow('spots/list');
  expect(cache.listSpots()).toEqual([CACHED_SPOT]);
});
