import {createTestCore} from '../../../../test/support/createTestCore';
import {ConnectionError} from '../connectionErrors';
import {MAX_RETRY_DELAY_MS, RetryingTask} from '../RetryingTask';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));
const failRequest = () => Promise.reject(new ConnectionError('timeout'));

async function startTask(implementation: () => Promise<void>, isOnline = true) {
  const {core, device} = createTestCore();
  device.network.setOnline(isOnline);
  core.start();
  await flushPromises();
  const action = jest.fn(implementation);
  const task = new RetryingTask(core, action);
  const stop = task.start();
  await flushPromises();
  return {action, device, stop, task};
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, [1, 2, 4, 8, 16, 32, 64, 128, 150, 150]],
  [1, [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]],
])('doubles the delay up to the limit when the jitter is %d', async (jitter, expectedDelaysSec) => {
  const {core, device} = createTestCore();
  const setTimeout = jest.spyOn(device.clock, 'setTimeout');
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  new RetryingTask(core, failRequest).start();

  for (let retryCount = 0; retryCount < expectedDelaysSec.length; retryCount++) {
    await flushPromises();
    device.clock.advance(MAX_RETRY_DELAY_MS);
  }

  expect(setTimeout.mock.calls.map(([, delayMs]) => delayMs / 1000)).toEqual(expectedDelaysSec);
});

test('does not run again after a success', async () => {
  const {action, device} = await startTask(async () => {});

  device.clock.advance(MAX_RETRY_DELAY_MS);

  expect(action).toHaveBeenCalledTimes(1);
});

test('waits for a connection', async () => {
  const {action, device} = await startTask(async () => {}, false);
  expect(action).not.toHaveBeenCalled();

  device.network.setOnline(true);

  expect(action).toHaveBeenCalledTimes(1);
});

test('skips the delay on return to the foreground', async () => {
  const {action, device} = await startTask(failRequest);

  device.lifecycle.setForeground(true);

  expect(action).toHaveBeenCalledTimes(2);
});

test('merges the requests made during a run into one later run', async () => {
  let finishRun = () => {};
  const {action, task} = await startTask(() => new Promise(resolve => (finishRun = resolve)));
  task.request();
  task.request();
  expect(action).toHaveBeenCalledTimes(1);

  finishRun();
  await flushPromises();
  finishRun();
  await flushPromises();

  expect(action).toHaveBeenCalledTimes(2);
});

test('does not retry after it is stopped', async () => {
  const {action, device, stop} = await startTask(failRequest);

  stop();
  device.clock.advance(MAX_RETRY_DELAY_MS);

  expect(action).toHaveBeenCalledTimes(1);
});
