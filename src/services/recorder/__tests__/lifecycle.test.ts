import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {advanceClock} from '../../../../dev/simulation/advanceClock';
import {SAMPLE_ROUTE} from '../../../../dev/simulation/sampleRoute';
import {launchRecorder, startSimulatedDrive} from '../../../../test/support/recorderHarness';
import {countEvents, EVENT_TYPES} from '../../../domain/drive/drive';
import {calculateDistanceM} from '../../../domain/geo/coordinates';
import {decodePolyline} from '../../../domain/geo/polyline';
import {HOUR_MS, MINUTE_MS} from '../../../domain/units';

afterEach(() => jest.restoreAllMocks());

describe('startDrive', () => {
  it.each(['denied', 'approximate'] as const)('refuses %s location access', async status => {
    const {device, recorder} = launchRecorder();
    device.permissionGateway.statuses.location = status;

    expect(await recorder.startDrive('pocket')).toBe('locationDenied');
    expect(device.backgroundTask.isRunning).toBe(false);
  });

  it('starts one drive for two concurrent calls', async () => {
    const onDriveStart = jest.fn();
    const {recorder} = launchRecorder(undefined, {observer: {onDriveStart}});

    await Promise.all([recorder.startDrive('pocket'), recorder.startDrive('pocket')]);

    expect(onDriveStart).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen awake and the process running', async () => {
    const {device} = await startSimulatedDrive();

    expect(device.keepAwake.isActive).toBe(true);
    expect(device.backgroundTask.isRunning).toBe(true);
  });

  it('records when the system refuses the background task', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = createFakeDevice();
    jest.spyOn(device.backgroundTask, 'start').mockRejectedValue(new Error('refused'));
    const {simulator, stopDrive} = await startSimulatedDrive({}, device);

    await simulator.runDrive({distanceKm: 2.2});

    expect(stopDrive().drive.score).toBe(100);
  });
});

describe('stopDrive', () => {
  it('saves 5 km with two hard brakes with a score of 88', async () => {
    const {simulator, stopDrive, drives} = await startSimulatedDrive();
    await simulator.runDrive({distanceKm: 5, events: ['hardBrake', 'hardBrake']});

    const {drive, detail} = stopDrive();

    expect(drive).toMatchObject({score: 88, endReason: 'user', eventCounts: {hardBrake: 2}});
    expect(drives.listNewest()).toEqual([drive]);
    expect(drives.getDetail(drive.id)).toEqual(detail);
  });

  it.each(EVENT_TYPES)('counts one injected %s as one event', async type => {
    const {simulator, stopDrive} = await startSimulatedDrive();

    await simulator.runDrive({distanceKm: 3, events: [type]});

    expect(stopDrive().drive.eventCounts).toEqual(countEvents([{type}]));
  });

  it('counts a brake that still awaits confirmation', async () => {
    const {simulator, stopDrive} = await startSimulatedDrive({speedKmh: 40});
    await simulator.runDrive({distanceKm: 1, events: ['hardAccel']});
    simulator.setCruiseSpeed(40);
    await simulator.runFor(MINUTE_MS);
    simulator.inject('hardBrake');
    await simulator.runFor(2500);

    expect(stopDrive().drive.eventCounts.hardBrake).toBe(1);
  });

  it('stores a simplified route that passes every waypoint', async () => {
    const {simulator, stopDrive} = await startSimulatedDrive();
    simulator.followRoute(SAMPLE_ROUTE);
    await simulator.runUntilParked();

    const route = decodePolyline(stopDrive().detail.routePolyline);

    expect(route.length).toBeLessThan(60);
    for (const waypoint of SAMPLE_ROUTE) {
      expect(Math.min(...route.map(point => calculateDistanceM(point, waypoint)))).toBeLessThan(30);
    }
  });

  it('places an event where it began', async () => {
    const {simulator, stopDrive} = await startSimulatedDrive({speedKmh: 40});
    await simulator.runFor(MINUTE_MS);
    const brakePosition = simulator.position;
    simulator.inject('hardBrake');
    await simulator.runFor(MINUTE_MS);

    const [event] = stopDrive().detail.events;

    expect(calculateDistanceM(event.position, brakePosition)).toBeLessThan(15);
  });

  it.each([
    {distanceKm: 0.95, speedKmh: 15},
    {distanceKm: 2, speedKmh: 60},
  ])('discards $distanceKm km at $speedKmh km/h and stores nothing', async script => {
    const {device, simulator, stopDrive, drives} = await startSimulatedDrive();
    await simulator.runDrive(script);

    expect(stopDrive()).toMatchObject({status: 'discarded', drive: {score: null}});
    expect(device.storage.getAllKeys()).toEqual([]);
    expect(drives.count()).toBe(0);
  });

  it('saves the drive unshared', async () => {
    const {simulator, stopDrive} = await startSimulatedDrive();

    await simulator.runDrive({distanceKm: 2.2});

    expect(stopDrive().drive.shared).toBe(false);
  });

  it('releases the sensors, the screen and the background task', async () => {
    const {device, stopDrive} = await startSimulatedDrive();

    stopDrive();
    await advanceClock(device.clock, 1);

    expect(device.motionSensor.isSubscribed).toBe(false);
    expect(device.locationProvider.isWatching).toBe(false);
    expect(device.keepAwake.isActive).toBe(false);
    expect(device.backgroundTask.isRunning).toBe(false);
  });
});

describe('store', () => {
  it('publishes once a second', async () => {
    const {recorder, simulator} = await startSimulatedDrive({speedKmh: 36});
    const listener = jest.fn();
    recorder.store.subscribe(listener);

    await simulator.runFor(MINUTE_MS);

    expect(listener).toHaveBeenCalledTimes(60);
    expect(recorder.store.getState().activeDrive).toMatchObject({
      elapsedMs: MINUTE_MS,
      distanceKm: expect.closeTo(0.6, 1),
      gpsQuality: 'good',
      motionAccess: 'available',
    });
  });

  it('reports a GPS outage', async () => {
    const {recorder, simulator} = await startSimulatedDrive();
    await simulator.runFor(5000);
    simulator.isGpsAvailable = false;

    await simulator.runFor(15_000);

    expect(recorder.store.getState().activeDrive?.gpsQuality).toBe('lost');
  });

  it('clears the outcome when it is acknowledged', async () => {
    const {recorder, stopDrive} = await startSimulatedDrive();
    stopDrive();

    recorder.acknowledgeOutcome();

    expect(recorder.store.getState()).toMatchObject({activeDrive: null, outcome: null});
  });
});

describe('observers', () => {
  it('are unaffected by an observer that throws', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const throwError = () => {
      throw new Error('observer failure');
    };
    const observer = {onFix: throwError, onDriveFinish: throwError};
    const {recorder, simulator, stopDrive} = await startSimulatedDrive({observer});
    const onDriveFinish = jest.fn();
    recorder.addObserver({onDriveFinish});
    await simulator.runFor(5000);

    const outcome = stopDrive();

    expect(onDriveFinish).toHaveBeenCalledWith(outcome);
  });

  it('are told of an impact with its position', async () => {
    const onImpact = jest.fn();
    const {simulator} = await startSimulatedDrive({speedKmh: 40, observer: {onImpact}});
    await simulator.runFor(MINUTE_MS);
    const {position} = simulator;

    simulator.inject('impact');
    await simulator.runFor(5000);

    expect(onImpact).toHaveBeenCalledTimes(1);
    expect(calculateDistanceM(onImpact.mock.calls[0][0].position, position)).toBeLessThan(15);
  });
});

describe.each([HOUR_MS, -HOUR_MS])('a wall-clock jump of %d ms', offsetMs => {
  it('changes neither duration, distance nor score', async () => {
    const {device, simulator, stopDrive} = await startSimulatedDrive();
    device.clock.setTimeout(() => device.clock.shiftWallClock(offsetMs), 3 * MINUTE_MS);
    await simulator.runDrive({distanceKm: 5, events: ['hardBrake', 'hardBrake']});

    const {drive} = stopDrive();

    expect(drive.endedAt - drive.startedAt).toBe(device.clock.monotonicNow());
    expect(drive).toMatchObject({score: 88, missingMotionMs: 0, distanceKm: expect.closeTo(5, 1)});
  });

  it('gives observers event times on the new clock', async () => {
    const onEvent = jest.fn();
    const {device, simulator} = await startSimulatedDrive({speedKmh: 40, observer: {onEvent}});
    await simulator.runFor(MINUTE_MS);
    device.clock.shiftWallClock(offsetMs);
    const brakeAt = device.clock.now();

    simulator.inject('hardBrake');
    await simulator.runFor(15_000);

    expect(Math.abs(onEvent.mock.calls[0][0].at - brakeAt)).toBeLessThan(1500);
  });
});
