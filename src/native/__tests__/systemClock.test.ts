import {createSystemClock} from '../systemClock';

const clock = createSystemClock();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps monotonic time when the wall clock is set', () => {
  const startMs = clock.monotonicNow();

  jest.setSystemTime(1000);

  expect([clock.now(), clock.monotonicNow()]).toEqual([1000, startMs]);
});

it('does not run a cancelled timeout', () => {
  const callback = jest.fn();

  clock.setTimeout(callback, 100)();
  jest.advanceTimersByTime(200);

  expect(callback).not.toHaveBeenCalled();
});

it('runs an interval until it is cancelled', () => {
  const callback = jest.fn();
  const cancel = clock.setInterval(callback, 100);

  jest.advanceTimersByTime(200);
  cancel();
  jest.advanceTimersByTime(200);

  expect(callback).toHaveBeenCalledTimes(2);
});
