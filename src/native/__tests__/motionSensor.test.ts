import {DeviceEventEmitter, NativeEventEmitter, NativeModules, Platform} from 'react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {DriveSimulator} from '../../../dev/simulation/DriveSimulator';
import {flushPromises, setPlatform} from '../../../test/native/platform';
import {MotionAnalyzer} from '../../domain/detection/MotionAnalyzer';
import {STANDARD_GRAVITY} from '../../domain/units';

const nativeSensor = {
  isAvailable: jest.fn(),
  setUpdateInterval: jest.fn(),
  startUpdates: jest.fn(),
  stopUpdates: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNSensorsAccelerometer = nativeSensor;

/** Loads the library's real JavaScript afresh, since it caches the sensor's availability. */
function createSensor(os) {
  setPlatform(os);
  const reactNative = {NativeEventEmitter, NativeModules, Platform};
  let sensor;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => reactNative);
    sensor = jest.requireActual('../motionSensor').createMotionSensor();
  });
  return sensor;
}

function emitReading(reading) {
  DeviceEventEmitter.emit('RNSensorsAccelerometer', reading);
}

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners('RNSensorsAccelerometer');
  nativeSensor.isAvailable.mockResolvedValue(true);
});

it.each([
  ['android', 9.80665],
  ['ios', -1],
])('reports +9.8 m/s² on z for a phone that lies face up on %s', async (os, z) => {
  const onSample = jest.fn();
  createSensor(os).subscribe(onSample, jest.fn());
  await flushPromises();

  emitReading({x: 0, y: 0, z, timestamp: 1000});

  expect(onSample.mock.calls[0][0]).toMatchObject({timestampMs: 1000, z: 9.80665});
});

it('requests 50 Hz before the sensor starts', async () => {
  createSensor('android').subscribe(jest.fn(), jest.fn());
  expect(nativeSensor.setUpdateInterval).toHaveBeenCalledWith(20);
  expect(nativeSensor.startUpdates).not.toHaveBeenCalled();

  await flushPromises();

  expect(nativeSensor.startUpdates).toHaveBeenCalledTimes(1);
});

it('reports a missing sensor as an Error', async () => {
  nativeSensor.isAvailable.mockRejectedValue(new Error('No sensor found'));
  const onError = jest.fn();

  createSensor('android').subscribe(jest.fn(), onError);
  await flushPromises();

  expect(onError).toHaveBeenCalledWith(new Error('Sensor accelerometer is not available'));
});

it('stops the sensor when unsubscribed', async () => {
  const unsubscribe = createSensor('android').subscribe(jest.fn(), jest.fn());
  await flushPromises();
  emitReading({x: 0, y: 0, z: 9.8, timestamp: 1000});

  unsubscribe();

  expect(nativeSensor.stopUpdates).toHaveBeenCalledTimes(1);
});

it('stops the sensor when unsubscribed before the availability check ends', async () => {
  const onSample = jest.fn();
  createSensor('android').subscribe(onSample, jest.fn())();
  await flushPromises();

  emitReading({x: 0, y: 0, z: 9.8, timestamp: 1000});

  expect(nativeSensor.stopUpdates).toHaveBeenCalledTimes(1);
  expect(onSample).not.toHaveBeenCalled();
});

it.each([
  ['android', 1],
  ['ios', -1 / STANDARD_GRAVITY],
])('detects a 0.4 g, 1 s brake in the units and sign of %s as one hardBrake', async (os, scale) => {
  const device = createFakeDevice();
  const simulator = new DriveSimulator(device, {
    orientation: {yawDeg: 40, pitchDeg: 60, rollDeg: -20},
  });
  const eventTypes = [];
  const analyzer = new MotionAnalyzer({
    onManeuver: ({type}) => eventTypes.push(type),
    onImpact: () => eventTypes.push('impact'),
    onThresholdCrossing: jest.fn(),
  });
  device.motionSensor.subscribe(
    ({timestampMs, x, y, z}) =>
      emitReading({timestamp: timestampMs, x: x * scale, y: y * scale, z: z * scale}),
    jest.fn(),
  );
  device.locationProvider.watch(fix => analyzer.addFix(fix), jest.fn());
  createSensor(os).subscribe(sample => analyzer.addSample(sample), jest.fn());
  await flushPromises();

  simulator.start();
  await simulator.runFor(10_000);
  simulator.setCruiseSpeed(50);
  await simulator.runFor(50_000);
  simulator.accelerate({forwardG: -0.4, durationMs: 1000});
  await simulator.runFor(20_000);
  analyzer.flush();

  expect(eventTypes).toEqual(['hardBrake']);
});
