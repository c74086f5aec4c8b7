import {seedLocalSession} from '../../../../dev/accounts/seedLocalSession';
import {AppProcess} from '../../../../dev/AppProcess';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {DriveSimulator} from '../../../../dev/simulation/DriveSimulator';
import {emitFix} from '../../../../test/support/emitFix';
import {CACHED_SPOT, cacheSpots, createApproach} from '../../../../test/support/spotFixtures';
import BUNDLED_SPOTS from '../../../assets/data/accident-spots.json';
import {applyOffset} from '../../../domain/geo/coordinates';
import {MINUTE_MS} from '../../../domain/units';

const processes: AppProcess[] = [];

afterEach(() => {
  processes.splice(0).forEach(appProcess => appProcess.kill());
  jest.restoreAllMocks();
});

function createDevice(profileOverrides = {}) {
  const device = cacheSpots(seedLocalSession(createFakeDevice(), profileOverrides));
  device.permissionGateway.grantAll();
  return device;
}

function launch(device) {
  const appProcess = new AppProcess(device);
  processes.push(appProcess);
  appProcess.start();
  return {...appProcess.services, kill: () => appProcess.kill()};
}

/** Starts a drive 300 m south of the spot, at 30 km/h, and drives `distanceKm`. */
async function driveThroughSpot(device, distanceKm = 0.3) {
  const app = launch(device);
  const simulator = new DriveSimulator(device, createApproach(300));
  const stopSimulator = simulator.start();
  await app.recorder.startDrive('pocket');
  const driveId = app.recorder.store.getState().activeDrive.id;
  await simulator.runToOdometer(distanceKm);
  return {...app, driveId, simulator, stopSimulator};
}

test('with distances of 99, 102 and 98 m and re-entry at 599 s and 601 s, alerts at 0 s and 601 s only', async () => {
  const device = createDevice();
  await launch(device).recorder.startDrive('pocket');
  const distancesBySecond = {0: 99, 1: 102, 2: 98, 599: 98, 601: 98};
  const alertSeconds: number[] = [];
  for (let second = 0; second <= 605; second++) {
    const position = applyOffset(CACHED_SPOT, {eastM: 0, northM: distancesBySecond[second] ?? 104});
    emitFix(device, position, {speedMps: 5});
    if (device.speech.utterances.length > alertSeconds.length) {
      alertSeconds.push(second);
    }
  }
  expect(alertSeconds).toEqual([0, 601]);
});

test('alerts from the bundled list on a first launch offline', async () => {
  const device = createDevice();
  device.storage.remove('spots/list');
  const {spotAlerter} = await driveThroughSpot(device, 0.2);
  expect(spotAlerter.store.getState().bannerSpot).toEqual(BUNDLED_SPOTS[0]);
});

test('speaks in the language and at the volume of the settings, without the name', async () => {
  const device = createDevice();
  launch(device).settings.update({language: 'ja', voiceVolume: 0.4});
  await driveThroughSpot(device);
  expect(device.speech.utterances).toEqual([
    {
      text: 'お知らせです。この先、事故多発地点です。速度を落として、ご注意ください。',
      language: 'ja',
      volume: 0.4,
    },
  ]);
});

test('speaks with the screen locked', async () => {
  const device = createDevice();
  device.screenLock.state = 'locked';
  device.lifecycle.setForeground(false);
  await driveThroughSpot(device);
  expect(device.speech.utterances).toHaveLength(1);
});

test('logs the spot without an alert while spotAlerts is off', async () => {
  const device = createDevice({spotAlerts: false});
  const {passedSpots, spotAlerter, driveId} = await driveThroughSpot(device);
  expect(device.speech.utterances).toEqual([]);
  expect(spotAlerter.store.getState().bannerSpot).toBeNull();
  expect(passedSpots.list(driveId)).toMatchObject([CACHED_SPOT]);
});

test('keeps the cooldown across process death', async () => {
  const device = createDevice();
  const firstLaunch = await driveThroughSpot(device);
  firstLaunch.kill();
  firstLaunch.stopSimulator();

  const {passedSpots, driveId} = await driveThroughSpot(device);
  expect(passedSpots.list(driveId)).toHaveLength(1);
  expect(device.speech.utterances).toHaveLength(1);
});

test('keeps the passed spots of a drive that process death interrupts', async () => {
  const device = createDevice();
  const {kill, driveId} = await driveThroughSpot(device, 2);
  kill();
  expect(launch(device).passedSpots.list(driveId)).toMatchObject([CACHED_SPOT]);
});

test('removes the passed spots of a discarded drive', async () => {
  const {recorder, passedSpots, driveId} = await driveThroughSpot(createDevice());
  expect(passedSpots.list(driveId)).toHaveLength(1);
  recorder.stopDrive();
  expect(passedSpots.list(driveId)).toEqual([]);
});

test('omits a spot that is entered on foot after the drive', async () => {
  const device = createDevice();
  const {recorder, passedSpots} = launch(device);
  const simulator = new DriveSimulator(device, createApproach(2300));
  simulator.start();
  await recorder.startDrive('pocket');
  await simulator.runToOdometer(2);
  simulator.setCruiseSpeed(4);
  await simulator.runFor(11 * MINUTE_MS);

  const {status, drive} = recorder.store.getState().outcome;
  expect(status).toBe('done');
  expect(passedSpots.list(drive.id)).toEqual([]);
});

test('alerts on a full disk, and stores the spot at Stop when there is space again', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = createDevice();
  device.storage.shouldFailWrite = key => key.startsWith('spots/');
  const {recorder, passedSpots, driveId} = await driveThroughSpot(device, 2);
  expect(device.speech.utterances).toHaveLength(1);

  device.storage.shouldFailWrite = () => false;
  recorder.stopDrive();
  expect(passedSpots.list(driveId)).toMatchObject([CACHED_SPOT]);
});

test('keeps a spot that was passed after the clock jumped forward', async () => {
  const device = createDevice();
  const {driveId, passedSpots, recorder, simulator} = await driveThroughSpot(device, 0.05);
  device.clock.shiftWallClock(60 * MINUTE_MS);
  await simulator.runToOdometer(2);

  recorder.stopDrive();

  expect(passedSpots.list(driveId)).toMatchObject([{id: CACHED_SPOT.id}]);
});
