import {AppRegistry, NativeModules} from 'react-native';
import {setPlatform} from '../../../test/native/platform';

const nativeModule = {
  start: jest.fn(),
  stop: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNBackgroundActions = nativeModule;
// The library's real JavaScript reads the native module while it loads.
const {createBackgroundTask} = jest.requireActual('../backgroundTask');

const NOTIFICATION = {title: 'Yonna Drive', body: 'Scoring your drive'};
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

/** What Android does once the service is in the foreground. Resolves when the task ends. */
function runHeadlessTask() {
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  return provideTask()();
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('android');
  nativeModule.start.mockReset().mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

it('starts a foreground service of type location', () => {
  createBackgroundTask().start(NOTIFICATION);
  runHeadlessTask();

  expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
    taskTitle: 'Yonna Drive',
    taskDesc: 'Scoring your drive',
    taskIcon: {name: 'ic_notification', type: 'drawable'},
    foregroundServiceType: ['location'],
  });
});

it('resolves only once the Android service runs', async () => {
  const onStarted = jest.fn();
  const starting = createBackgroundTask().start(NOTIFICATION).then(onStarted);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onStarted).not.toHaveBeenCalled();

  runHeadlessTask();
  await starting;

  expect(onStarted).toHaveBeenCalled();
});

it('keeps the task running until stop', async () => {
  const backgroundTask = createBackgroundTask();
  const onTaskEnd = jest.fn();
  backgroundTask.start(NOTIFICATION);
  runHeadlessTask().then(onTaskEnd);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(onTaskEnd).not.toHaveBeenCalled();

  await backgroundTask.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(onTaskEnd).toHaveBeenCalled();
});

it('rejects when Android silently refuses the service', async () => {
  const outcome = createBackgroundTask()
    .start(NOTIFICATION)
    .catch(error => error.message);

  await jest.advanceTimersByTimeAsync(5000);

  expect(await outcome).toBe('The foreground service did not start within 5000 ms');
});

it('rejects when the native module rejects', async () => {
  nativeModule.start.mockRejectedValue(new Error('Task icon not found'));

  await expect(createBackgroundTask().start(NOTIFICATION)).rejects.toThrow('Task icon not found');
});

it('resolves on iOS, which has no service', async () => {
  setPlatform('ios');

  await expect(createBackgroundTask().start(NOTIFICATION)).resolves.toBeUndefined();
});
