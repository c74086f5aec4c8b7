import {DeviceEventEmitter, NativeModules} from 'react-native';
import {flushPromises} from '../../../test/native/platform';

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
// The library's real JavaScript reads the native module while it loads.
const {createNetworkMonitor} = jest.requireActual('../networkMonitor');

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));

async function emitState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await flushPromises();
}

async function subscribe() {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  await flushPromises();
  return listener;
}

it('reports the current state and then each change', async () => {
  const listener = await subscribe();

  await emitState({type: 'none', isConnected: false});

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('does not repeat the state when Wi-Fi changes to cellular', async () => {
  const listener = await subscribe();

  await emitState({type: 'cellular', isConnected: true});

  expect(listener.mock.calls).toEqual([[true]]);
});

it('counts an unknown state as online', async () => {
  const listener = await subscribe();
  await emitState({type: 'none', isConnected: false});

  await emitState({type: 'unknown', isConnected: null});

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reports a cached state asynchronously', async () => {
  const network = createNetworkMonitor();
  network.subscribe(jest.fn());
  await flushPromises();
  const listener = jest.fn();

  network.subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after an immediate unsubscribe', async () => {
  const listener = jest.fn();

  createNetworkMonitor().subscribe(listener)();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('sends no reachability probe', async () => {
  await subscribe();

  expect(fetchSpy).not.toHaveBeenCalled();
});
