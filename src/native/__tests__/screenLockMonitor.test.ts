import {FakeAppLifecycle} from '../../../dev/fakes/FakeAppLifecycle';
import {FakeClock} from '../../../dev/fakes/FakeClock';
import {setPlatform} from '../../../test/native/platform';
import {createScreenLockMonitor} from '../screenLockMonitor';

let mockNativeModule;
jest.mock('../specs/NativeScreenLock', () => ({
  __esModule: true,
  get default() {
    return mockNativeModule;
  },
}));

function createMonitor(os) {
  setPlatform(os);
  const clock = new FakeClock();
  const lifecycle = new FakeAppLifecycle();
  const monitor = createScreenLockMonitor(clock, lifecycle);
  function readState(nativeState) {
    mockNativeModule = {getScreenState: async () => nativeState};
    return monitor.getScreenState();
  }
  return {monitor, clock, lifecycle, readState};
}

it.each(['locked', 'unlocked'])('reports %s as it is on Android', async state => {
  expect(await createMonitor('android').readState(state)).toBe(state);
});

it('reports unknown without the native module', async () => {
  mockNativeModule = null;

  expect(await createMonitor('android').monitor.getScreenState()).toBe('unknown');
});

it('reports unknown when the native module rejects', async () => {
  mockNativeModule = {getScreenState: () => Promise.reject(new Error('No context'))};

  expect(await createMonitor('android').monitor.getScreenState()).toBe('unknown');
});

describe('on iOS', () => {
  it('reports unknown until it has seen a lock, as on a phone without a passcode', async () => {
    expect(await createMonitor('ios').readState('unlocked')).toBe('unknown');
  });

  it('reports unlocked after it has seen a lock', async () => {
    const {readState} = createMonitor('ios');

    expect(await readState('locked')).toBe('locked');
    expect(await readState('unlocked')).toBe('unlocked');
  });

  it('forgets the lock on reset', async () => {
    const {monitor, readState} = createMonitor('ios');
    await readState('locked');

    monitor.reset();

    expect(await readState('unlocked')).toBe('unknown');
  });

  it.each([
    [14_999, 'unknown'],
    [15_000, 'unlocked'],
  ])('%d ms after the app leaves the foreground reports %s', async (elapsedMs, expected) => {
    const {clock, lifecycle, readState} = createMonitor('ios');
    await readState('locked');

    lifecycle.setForeground(false);
    clock.advance(elapsedMs);

    expect(await readState('unlocked')).toBe(expected);
  });
});
