import {setLogLevel} from 'firebase/firestore';
import {signUp} from '../../../../dev/accounts/signUp';
import {AppProcess} from '../../../../dev/AppProcess';
import {EMULATOR_PROJECT_ID} from '../../../../dev/emulatorConfig';
import {publishSpots} from '../../../../scripts/data/publishSpots';
import {createProxiedDevice} from '../../../../test/support/account/createProxiedDevice';
import {waitForServer} from '../../../../test/support/server/waitForServer';
import {CACHED_SPOT, cacheSpots} from '../../../../test/support/spotFixtures';
import BUNDLED_SPOTS from '../../../assets/data/accident-spots.json';
import {DAY_MS} from '../../../domain/units';

// The SDK logs each stream that an outage cancels.
setLogLevel('silent');

let appProcess: AppProcess;

beforeAll(() => publishSpots(EMULATOR_PROJECT_ID));
afterEach(() => appProcess.kill());

/** A signed-in phone that caches `CACHED_SPOT` alone, a week after its first launch. */
async function launchDuePhone() {
  const {device, proxy} = await createProxiedDevice();
  appProcess = new AppProcess(cacheSpots(device));
  appProcess.start();
  await signUp(appProcess.services, 'Haruko');
  device.clock.shiftWallClock(7 * DAY_MS);
  return {device, proxy, spotCache: appProcess.services.spotCache};
}

function waitForPublishedList(spotCache) {
  return waitForServer(async () =>
    expect(new Set(spotCache.listSpots())).toEqual(new Set(BUNDLED_SPOTS)),
  );
}

test('downloads the published list on a return to the foreground after a week', async () => {
  const {device, spotCache} = await launchDuePhone();
  expect(spotCache.listSpots()).toEqual([CACHED_SPOT]);

  device.lifecycle.setForeground(true);
  await waitForPublishedList(spotCache);
  expect(spotCache.store.getState().refreshedAt).toBe(device.clock.now());
});

test('keeps the cache through an outage that netinfo does not report, and refreshes after it', async () => {
  const {device, proxy, spotCache} = await launchDuePhone();
  const refreshIfDue = jest.spyOn(spotCache, 'refreshIfDue');
  proxy.startOutage();
  device.lifecycle.setForeground(true);
  await expect(refreshIfDue.mock.results[0].value).rejects.toThrow();
  expect(spotCache.listSpots()).toEqual([CACHED_SPOT]);

  proxy.restore();
  device.network.setOnline(false);
  device.network.setOnline(true);
  await waitForPublishedList(spotCache);
});
