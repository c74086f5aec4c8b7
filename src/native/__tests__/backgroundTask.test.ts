import {AppRegistry, NativeModules} from 'react-native';
import {setPlatform} from '../../../test/native/platform';
import {createSystemClock} from '../systemClock';

const nativeModule = {
  start: jest.fn(),
  stop: jest.fn(),
  updateNotification: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNBackgroundActions = nativeModule;
// The library's real JavaScript reads the native module while it loads.
const {createBackgroundTask} = jest.requireActual('../backgroundTask');

const NOTIFICATION = {title: 'Yonna Drive', body: 'Scoring your drive'};
const FINAL_NOTIFICATION = {title: 'Yonna Drive', body: 'Your drive has ended'};
const GRACE_PERIOD_MS = 25_000;
const clock = createSystemClock();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

/** What Android does once the service is in the foreground. Resolves when the task ends. */
function runHeadlessTask() {
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  return provideTask()();
}

async function startRunningTask() {
  const backgroundTask = createBackgroundTask(clock);
  const onTaskEnd = jest.fn();
  const starting = backgroundTask.start(NOTIFICATION);
  runHeadlessTask().then(onTaskEnd);
  await starting;
  return {backgroundTask, onTaskEnd};
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setPlatform('android');
  nativeModule.start.mockReset().mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

it('starts a foreground service of type location', () => {
  createBackgroundTask(clock).start(NOTIFICATION);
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
  const starting = createBackgroundTask(clock).start(NOTIFICATION).then(onStarted);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onStarted).not.toHaveBeenCalled();

  runHeadlessTask();
  await starting;

  expect(onStarted).toHaveBeenCalled();
});

it('keeps the task running until stop', async () => {
  const {onTaskEnd} = await startRunningTask();

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(onTaskEnd).not.toHaveBeenCalled();
});

describe('stop', () => {
  it('ends the task only after the grace period', async () => {
    const {backgroundTask, onTaskEnd} = await startRunningTask();

    await backgroundTask.stop(FINAL_NOTIFICATION);
    await jest.advanceTimersByTimeAsync(GRACE_PERIOD_MS - 1);
    expect(onTaskEnd).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('shows the final notification on Android', async () => {
    const {backgroundTask} = await startRunningTask();

    await backgroundTask.stop(FINAL_NOTIFICATION);

    expect(nativeModule.updateNotification.mock.lastCall[0].taskDesc).toBe('Your drive has ended');
  });

  it('begins a new task on iOS, where the first has expired', async () => {
    setPlatform('ios');
    const backgroundTask = createBackgroundTask(clock);
    await backgroundTask.start(NOTIFICATION);

    await backgroundTask.stop(FINAL_NOTIFICATION);

    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });

  it('has no grace period when the service did not start', async () => {
    await createBackgroundTask(clock).stop(FINAL_NOTIFICATION);

    expect(nativeModule.stop).toHaveBeenCalled();
  });
});

describe('a start after a stop', () => {
  it('keeps the running service during the grace period', async () => {
    const {backgroundTask, onTaskEnd} = await startRunningTask();
    await backgroundTask.stop(FINAL_NOTIFICATION);

    await backgroundTask.start(NOTIFICATION);
    await jest.advanceTimersByTimeAsync(2 * GRACE_PERIOD_MS);

    expect(onTaskEnd).not.toHaveBeenCalled();
    expect(nativeModule.updateNotification.mock.lastCall[0].taskDesc).toBe('Scoring your drive');
  });

  it('starts a new service after the grace period', async () => {
    const {backgroundTask} = await startRunningTask();
    await backgroundTask.stop(FINAL_NOTIFICATION);
    await jest.advanceTimersByTimeAsync(GRACE_PERIOD_MS);

    backgroundTask.start(NOTIFICATION);
    runHeadlessTask();

    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });
});

it('rejects when Android silently refuses the service', async () => {
  const outcome = createBackgroundTask(clock)
    .start(NOTIFICATION)
    .catch(error => error.message);

  await jest.advanceTimersByTimeAsync(5000);

  expect(await outcome).toBe('The foreground service did not start within 5000 ms');
});

it('rejects when the native module rejects', async () => {
  nativeModule.start.mockRejectedValue(new Error('Task icon not found'));

  await expect(createBackgroundTask(clock).start(NOTIFICATION)).rejects.toThrow(
    'Task icon not found',
  );
});

it('resolves on iOS, which has no service', async () => {
  setPlatform('ios');

  await expect(createBackgroundTask(clock).start(NOTIFICATION)).resolves.toBeUndefined();
});
