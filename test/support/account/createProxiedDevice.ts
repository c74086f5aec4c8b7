import {setLogLevel} from 'firebase/firestore';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {NetworkProxy} from './NetworkProxy';

// Firestore logs each stream that an outage or a refusal ends.
setLogLevel('silent');

const openProxies: NetworkProxy[] = [];

afterAll(() => Promise.all(openProxies.map(proxy => proxy.close())));

/** A device whose server traffic passes through `proxy`, which closes with the test file. */
export async function createProxiedDevice() {
  const device = createFakeDevice();
  const proxy = await NetworkProxy.attach(device);
  openProxies.push(proxy);
  return {device, proxy};
}
