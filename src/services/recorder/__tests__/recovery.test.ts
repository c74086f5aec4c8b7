import {launchRecorder, startSimulatedDrive} from '../../../../test/support/recorderHarness';
import {calculateDistanceM} from '../../../domain/geo/coordinates';
import {decodePolyline} from '../../../domain/geo/polyline';
import {HOUR_MS, MINUTE_MS} from '../../../domain/units';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** 5 km and two hard brakes, still recording after 8 min 3 s. */
async function recordFiveKilometres(options = {}) {
  const app = await startSimulatedDrive(options);
  await app.simulator.runDrive({distanceKm: 5, events: ['hardBrake', 'hardBrake']});
  await app.simulator.runFor(8 * MINUTE_MS + 3000 - app.device.clock.monotonicNow());
  app.stopSimulator();
  return app;
}

function listCheckpointKeys(device) {
  return device.storage.getAllKeys().filter(key => key.startsWith('recorder/checkpoint/'));
}

describe('after process death', () => {
  it('finishes the drive at the last checkpoint and marks it as interrupted', async () => {
    const {device, kill} = await recordFiveKilometres();
    kill();
    device.clock.advance(2 * HOUR_MS);

    const {drives, getOutcome} = launchRecorder(device);

    const {drive} = getOutcome();
    expect(drives.listNewest()).toEqual([drive]);
    expect(drive).toMatchObject({score: 88, endReason: 'interrupted'});
    expect(drive.endedAt - drive.startedAt).toBe(8 * MINUTE_MS);
  });

  it('recovers the drive only once', async () => {
    const {device, kill} = await recordFiveKilometres();
    kill();
    launchRecorder(device).kill();

    const {recorder} = launchRecorder(device);

    expect(recorder.store.getState().outcome).toBeNull();
    expect(listCheckpointKeys(device)).toEqual([]);
  });

  it('discards a short drive and tells the observers', async () => {
    const {device, simulator, kill} = await startSimulatedDrive({speedKmh: 40});
    await simulator.runFor(MINUTE_MS);
    kill();
    const onDriveFinish = jest.fn();

    launchRecorder(device, {observer: {onDriveFinish}});

    expect(onDriveFinish).toHaveBeenCalledWith(expect.objectContaining({status: 'discarded'}));
  });

  it('keeps an event that was confirmed after the last periodic checkpoint', async () => {
    const {device, recorder, simulator, kill} = await startSimulatedDrive({speedKmh: 40});
    recorder.addObserver({onEvent: kill});
    await simulator.runFor(4 * MINUTE_MS);
    simulator.inject('hardBrake');
    await simulator.runFor(15_000);

    expect(launchRecorder(device).getOutcome().drive.eventCounts.hardBrake).toBe(1);
  });

  it('notifies again, without a duplicate, when the drive was already saved', async () => {
    const {device, stopDrive, kill} = await recordFiveKilometres();
    const remove = jest.spyOn(device.storage, 'remove').mockImplementation();
    const outcome = stopDrive();
    kill();
    remove.mockRestore();
    const onDriveFinish = jest.fn();

    const {drives} = launchRecorder(device, {observer: {onDriveFinish}});

    expect(onDriveFinish).toHaveBeenCalledWith(outcome);
    expect(drives.listNewest()).toEqual([outcome.drive]);
  });
});

describe('a corrupt checkpoint', () => {
  it('yields the drive up to the last readable chunk', async () => {
    const {device, kill} = await recordFiveKilometres();
    kill();
    device.storage.set(listCheckpointKeys(device).at(-1), '{"summary":');

    const {drive} = launchRecorder(device).getOutcome();

    expect(drive.distanceKm).toBeGreaterThan(4.2);
    expect(drive.eventCounts.hardBrake).toBe(2);
  });

  it('is kept as a copy and does not affect the next drive', async () => {
    const {device, kill} = await recordFiveKilometres();
    kill();
    listCheckpointKeys(device).forEach(key => device.storage.set(key, 'corrupt'));

    const {simulator, stopDrive} = await startSimulatedDrive({}, device);
    await simulator.runDrive({distanceKm: 2.2});

    expect(stopDrive().drive.score).toBe(100);
    expect(device.storage.getString('unreadable/recorder/checkpoint/0/0')).toBe('corrupt');
  });
});

describe('on a full disk', () => {
  async function stopOnFullDisk(options = {}) {
    const app = await recordFiveKilometres(options);
    app.device.storage.shouldFailWrite = () => true;
    app.recorder.stopDrive();
    return app;
  }

  it('publishes the drive as unsaved', async () => {
    const {recorder} = await stopOnFullDisk();

    expect(recorder.store.getState()).toMatchObject({
      activeDrive: null,
      outcome: null,
      unsavedOutcome: {drive: {score: 88}},
    });
  });

  it('tells observers of the stop, but not of a finish', async () => {
    const observer = {onDriveStop: jest.fn(), onDriveFinish: jest.fn()};

    await stopOnFullDisk({observer});

    expect(observer.onDriveStop).toHaveBeenCalledTimes(1);
    expect(observer.onDriveFinish).not.toHaveBeenCalled();
  });

  it('saves on retrySave once there is space', async () => {
    const {device, recorder, drives, getOutcome} = await stopOnFullDisk();
    device.storage.shouldFailWrite = () => false;

    expect(recorder.retrySave()).toBe(true);
    expect(drives.listNewest()).toEqual([getOutcome().drive]);
  });

  it('retries when the app returns to the foreground', async () => {
    const {device, drives} = await stopOnFullDisk();
    device.storage.shouldFailWrite = () => false;

    device.lifecycle.setForeground(true);

    expect(drives.count()).toBe(1);
  });

  it('starts no drive that would overwrite the checkpoint', async () => {
    const {recorder} = await stopOnFullDisk();

    expect(await recorder.startDrive('pocket')).toBe('storageFull');
  });

  it('saves at the next launch', async () => {
    const {device, kill} = await stopOnFullDisk();
    kill();
    device.storage.shouldFailWrite = () => false;

    expect(launchRecorder(device).drives.listNewest()).toMatchObject([{score: 88}]);
  });

  it('writes the chunks that it missed once there is space', async () => {
    const {device, simulator, kill} = await startSimulatedDrive();
    const startPosition = simulator.position;
    device.storage.shouldFailWrite = () => true;
    await simulator.runDrive({distanceKm: 5, events: ['hardBrake', 'hardBrake']});
    device.storage.shouldFailWrite = () => false;
    await simulator.runFor(5000);
    kill();

    const {drive, detail} = launchRecorder(device).getOutcome();

    expect(drive.score).toBe(88);
    const [routeStart] = decodePolyline(detail.routePolyline);
    expect(calculateDistanceM(routeStart, startPosition)).toBeLessThan(2);
  });
});

it('writes no larger checkpoints after 20 min than in the first 2 min', async () => {
  const {device, simulator} = await startSimulatedDrive({speedKmh: 40});
  const set = jest.spyOn(device.storage, 'set');
  const measureWrittenLength = async () => {
    set.mockClear();
    await simulator.runFor(2 * MINUTE_MS);
    return set.mock.calls.map(([, value]) => value).join('').length;
  };
  const earlyLength = await measureWrittenLength();
  await simulator.runFor(18 * MINUTE_MS);

  expect(await measureWrittenLength()).toBeLessThan(earlyLength * 1.1);
});
