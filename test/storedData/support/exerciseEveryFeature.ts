import {setImmediate as flushPromises} from 'node:timers/promises';
import {signUp} from '../../../dev/accounts/signUp';
import {AppProcess} from '../../../dev/AppProcess';
import type {FakeDevice} from '../../../dev/fakes/createFakeDevice';
import {DriveSimulator} from '../../../dev/simulation/DriveSimulator';
import {SAMPLE_ROUTE} from '../../../dev/simulation/sampleRoute';
import {applyOffset} from '../../../src/domain/geo/coordinates';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../../src/domain/units';
import type {Services} from '../../../src/services/createServices';
import type {ResultRef} from '../../../src/services/sharing/resultRef';
import {createDriveSummaryFixture} from '../../support/server/documentFixtures';
import {RemoteUser} from '../../support/server/RemoteUser';
import {waitForServer} from '../../support/server/waitForServer';

/** On the simulator's road, 700 m from its start. No bundled list supersedes its `year`. */
const SPOT = {
  ...applyOffset(SAMPLE_ROUTE[0], {eastM: 500, northM: 500}),
  id: 'spot-1',
  name: '泊交差点',
  radiusM: 100,
  accidents: 12,
  year: 2099,
};

async function setUpAccount(services: Services) {
  const {account, destinations, profile, settings} = services;
  await signUp(services, '和子');
  profile.update({insurerPhone: '0980000000', roadServicePhone: '#8139', shareByDefault: true});
  await waitForServer(async () => expect(profile.getState().isSynced).toBe(true));
  // Joining an account that has data, as after a transfer, starts a restore.
  await account.signIn();
  settings.update({language: 'en', theme: 'dark', voiceVolume: 0.5, clipRetentionDays: 30});
  destinations.add({label: '自宅', lat: 26.2124, lng: 127.6792, isHome: true});
  destinations.add({label: 'Clinic', lat: 26.3344, lng: 127.8056, isHome: false});
}

/** Links in both directions, receives a result, and leaves one invite code pending. */
async function linkFamily({family}: Services) {
  const relative = await RemoteUser.signUp('Yumi');
  await relative.call('redeemInviteCode', {code: (await family.invites.getOrCreate()).code});
  await family.links.redeemInviteCode(await relative.createInviteCode());
  await relative.shareResult('drive', {...createDriveSummaryFixture(), score: 76});
  await waitForServer(async () => expect(family.feed.store.getState().items).toHaveLength(2));
  const [{activationId}] = family.links.store.getState().drivers;
  const refresh = family.results.createRefreshTask(activationId);
  const stopRefresh = refresh.start();
  await waitForServer(async () => expect(refresh.status.getState()).toBe('loaded'));
  stopRefresh();
  family.feed.markRead(family.feed.store.getState().items.slice(1));
  family.prompts.update({hasAnsweredShareQuestion: true, hasAnsweredTransferOffer: true});
  await family.invites.getOrCreate();
}

async function downloadSpots({spotCache}: Services, device: FakeDevice) {
  // A due time more than a week ahead makes the list due at once.
  device.clock.shiftWallClock(-7 * DAY_MS);
  await spotCache.refreshIfDue(async () => [SPOT]);
  device.clock.shiftWallClock(7 * DAY_MS);
}

/** 200 s at 60 km/h and then a hard brake. The camera runs for 1 s only, to keep the files small. */
async function recordDashcamDrive({dashcam, recorder}: Services, device: FakeDevice) {
  const simulator = new DriveSimulator(device, {speedKmh: 60});
  const stopSimulator = simulator.start();
  device.screenLock.state = 'locked';
  device.lifecycle.setForeground(false);
  await recorder.startDrive('dashcam');
  await simulator.runFor(200 * SECOND_MS);
  simulator.inject('hardBrake');
  device.lifecycle.setForeground(true);
  await simulator.runFor(1.5 * SECOND_MS);
  dashcam.saveClip();
  device.lifecycle.setForeground(false);
  await simulator.runFor(9 * SECOND_MS);
  stopSimulator();
}

async function waitUntilShared({sharing}: Services, ref: ResultRef) {
  sharing.skipDelay(ref);
  await waitForServer(async () => expect(sharing.getStatus(ref)).toBe('shared'));
}

function saveAptitudeResult({aptitudeResults, clock, sharing}: Services) {
  const id = crypto.randomUUID();
  aptitudeResults.save({
    id,
    takenAt: clock.now(),
    cognitionScore: 76,
    visualScore: 70,
    grade: 'B',
    medianReactionMs: 740,
    accuracyPercent: 95,
    shared: false,
  });
  sharing.enqueueNewResult({resultType: 'aptitude', resultId: id});
}

/**
 * Leaves every kind of record on `device`: one drive is uploaded, a second drive and an aptitude
 * result are queued offline, and the process dies in a third drive. It needs the emulators.
 */
export async function exerciseEveryFeature(device: FakeDevice) {
  const appProcess = new AppProcess(device);
  const {services} = appProcess;
  device.permissionGateway.grantAll();
  appProcess.start();
  try {
    await setUpAccount(services);
    await linkFamily(services);
    await downloadSpots(services, device);

    await recordDashcamDrive(services, device);
    services.recorder.stopDrive();
    await waitUntilShared(services, {
      resultType: 'drive',
      resultId: services.drives.listNewest()[0].id,
    });
    await waitForServer(async () =>
      expect(device.storage.getString('trophies')).toContain('"pendingDrives":[]'),
    );

    device.network.setOnline(false);
    const simulator = new DriveSimulator(device);
    const stopSimulator = simulator.start();
    await services.recorder.startDrive('pocket');
    await simulator.runDrive({distanceKm: 5, events: ['hardBrake', 'hardBrake']});
    services.recorder.stopDrive();
    stopSimulator();
    saveAptitudeResult(services);

    device.clock.advance(10 * MINUTE_MS);
    await recordDashcamDrive(services, device);
    await flushPromises();
  } finally {
    appProcess.kill();
    device.lifecycle.setForeground(true);
  }
}
