import {setImmediate as flushPromises} from 'node:timers/promises';
import {AppProcess} from '../../dev/AppProcess';
import {DriveSimulator} from '../../dev/simulation/DriveSimulator';
import {createMemoryFile} from '../../dev/video/createMemoryFile';
import {decodePolyline} from '../../src/domain/geo/polyline';
import {readVideoTrack} from '../../src/domain/mp4/readVideoTrack';
import {renderApp} from '../support/renderApp';
import {createFixtureDevice, readFixtureIndex} from './support/storedDataFixture';

let appProcess: AppProcess | undefined;
afterEach(() => appProcess?.kill());

async function openFixture(device = createFixtureDevice(1)) {
  appProcess = new AppProcess(device);
  appProcess.start();
  await flushPromises();
  return appProcess.services;
}

it('finds no record unreadable and leaves none unread', async () => {
  const device = createFixtureDevice(1);
  const readSpy = jest.spyOn(device.storage, 'getString');
  const {aptitudeResults, drives, passedSpots, recorder} = await openFixture(device);

  aptitudeResults.listNewest();
  for (const {id} of drives.listNewest()) {
    drives.getDetail(id);
    passedSpots.list(id);
  }
  await recorder.startDrive('pocket');

  const readKeys = readSpy.mock.calls.map(([key]) => key);
  expect(Object.keys(readFixtureIndex(1).records).filter(key => !readKeys.includes(key))).toEqual(
    [],
  );
  expect(device.storage.getAllKeys().filter(key => key.startsWith('unreadable/'))).toEqual([]);
});

it('opens the account, the profile and the settings', async () => {
  const {account, profile, settings} = await openFixture();

  expect(account.state.getState()).toMatchObject({phase: 'ready', uid: expect.any(String)});
  expect(profile.getState()).toEqual({
    displayName: '和子',
    insurerPhone: '0980000000',
    agentPhone: null,
    roadServicePhone: '#8139',
    shareByDefault: true,
    spotAlerts: true,
    isSynced: true,
  });
  expect(settings.getState()).toMatchObject({
    language: 'en',
    theme: 'dark',
    voiceVolume: 0.5,
    clipRetentionDays: 30,
  });
});

it('opens the drives, and finishes the one in the checkpoint', async () => {
  const {drives} = await openFixture();

  expect(drives.listNewest()).toMatchObject([
    {mode: 'dashcam', endReason: 'interrupted', score: 91, distanceKm: 3.454},
    {mode: 'pocket', endReason: 'user', score: 88, distanceKm: 4.999},
    {mode: 'dashcam', endReason: 'user', score: 91, distanceKm: 3.471},
  ]);
});

it('opens the events, the route and the passed spots of a drive', async () => {
  const {drives, passedSpots} = await openFixture();
  const {id} = drives.listNewest()[1];

  const {events, routePolyline} = drives.getDetail(id);

  expect(events).toMatchObject([{type: 'hardBrake'}, {type: 'hardBrake'}]);
  expect(decodePolyline(routePolyline)[0]).toEqual({
    lat: expect.closeTo(26.2428, 4),
    lng: expect.closeTo(127.6968, 4),
  });
  expect(passedSpots.list(id)).toMatchObject([{name: '泊交差点'}]);
});

it('opens the saved clip, and writes the one that the session requested', async () => {
  const device = createFixtureDevice(1);
  const {clips} = await openFixture(device);
  const expectedClip = {trigger: 'manual', event: {type: 'hardBrake'}, durationMs: 1050};

  expect(clips.list()).toMatchObject([expectedClip, expectedClip]);
  for (const {id} of clips.list()) {
    const file = createMemoryFile(device.files.contents.get(clips.getPath(id)));
    expect((await readVideoTrack(file)).samples).toHaveLength(21);
  }
});

it('opens the aptitude result', async () => {
  const {aptitudeResults} = await openFixture();

  expect(aptitudeResults.listNewest()).toMatchObject([
    {grade: 'B', cognitionScore: 76, visualScore: 70, medianReactionMs: 740, accuracyPercent: 95},
  ]);
});

it('opens the upload queue', async () => {
  const {aptitudeResults, drives, sharing} = await openFixture();
  const [aptitudeResult] = aptitudeResults.listNewest();

  const driveStatuses = drives
    .listNewest()
    .map(({id}) => sharing.getStatus({resultType: 'drive', resultId: id}));

  expect(driveStatuses).toEqual(['waiting', 'waiting', 'shared']);
  expect(sharing.getStatus({resultType: 'aptitude', resultId: aptitudeResult.id})).toBe('waiting');
});

it('opens the trophies and their queue', async () => {
  const {trophies} = await openFixture();

  expect(trophies.store.getState()).toMatchObject({
    counters: {driveCount: 3, bestScore: 91, steadyDriveCount: 3, safeDistanceKm: 3.454},
    earned: [{code: 'firstDrive'}],
  });
});

it('opens the family caches', async () => {
  const {links, feed, results, invites, prompts} = (await openFixture()).family;

  expect(links.list()).toMatchObject([
    {name: 'Yumi', role: 'driver'},
    {name: 'Yumi', role: 'watcher'},
  ]);
  expect(feed.store.getState().items).toMatchObject([{score: 76}, {type: 'watcherLinked'}]);
  expect(feed.unread.getState().count).toBe(1);
  expect(Object.values(results.store.getState().byActivationId)).toMatchObject([
    {drives: [{score: 76}]},
  ]);
  expect((await invites.getOrCreate()).code).toBe('V5ZZKN');
  expect(prompts.getState()).toEqual({
    hasAnsweredShareQuestion: true,
    hasAnsweredTransferOffer: true,
  });
});

it('opens the spot list and its schedule', async () => {
  const {spotCache} = await openFixture();

  expect(spotCache.listSpots()).toMatchObject([{name: '泊交差点', radiusM: 100, accidents: 12}]);
  expect(spotCache.store.getState().refreshedAt).toBe(1_798_971_156_201);
});

it('passes the spot without an alert, because its cooldown is stored', async () => {
  const device = createFixtureDevice(1);
  const {passedSpots, recorder} = await openFixture(device);
  const simulator = new DriveSimulator(device, {speedKmh: 60});
  simulator.start();

  await recorder.startDrive('pocket');
  await simulator.runToOdometer(0.8);

  expect(passedSpots.list(recorder.store.getState().activeDrive.id)).toHaveLength(1);
  expect(device.speech.utterances).toEqual([]);
});

it('opens the destinations', async () => {
  const {destinations} = await openFixture();

  expect(destinations.store.getState().destinations).toMatchObject([
    {label: '自宅', lat: 26.2124, lng: 127.6792, isHome: true},
    {label: 'Clinic', isHome: false},
  ]);
});

it('shows the interrupted drive, and then the stored data on each tab', async () => {
  const app = await renderApp(createFixtureDevice(1));

  expect(await app.findByLabelText('Score 91 of 100')).toBeOnTheScreen();
  await app.press('Done');
  expect(await app.findByText(/和子/)).toBeOnTheScreen();
  await app.press('Records', 'tab');
  expect(await app.findByRole('button', {name: /88/})).toBeOnTheScreen();
  await app.press(/^Clips/, 'tab');
  expect(await app.findByText('2 of 50 clips')).toBeOnTheScreen();
  await app.press(/^Family/, 'tab');
  expect(await app.findAllByText('Yumi')).not.toHaveLength(0);
  await app.press('Navigate', 'tab');
  expect(await app.findByText('Clinic')).toBeOnTheScreen();
});
