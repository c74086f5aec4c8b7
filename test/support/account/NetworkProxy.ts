import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Server, type Socket} from 'node:net';
import {EMULATOR_FIREBASE_CONFIG} from '../../../dev/emulatorConfig';
import type {FakeDevice} from '../../../dev/fakes/createFakeDevice';

const EMULATORS = EMULATOR_FIREBASE_CONFIG.emulators;

/** A loopback TCP proxy between one device and the emulators. netinfo does not see its faults. */
export class NetworkProxy {
  /** Bytes that the device has sent, and bytes that `holdResponses` is keeping from it. */
  sentByteCount = 0;
  heldByteCount = 0;

  private mode: 'forward' | 'hold' | 'refuse' = 'forward';
  private heldResponses: {client: Socket; data: Buffer}[] = [];
  private readonly servers: Server[] = [];
  private readonly clients = new Set<Socket>();

  /** Redirects `device.firebaseConfig`, so call it before the services are created. */
  static async attach(device: FakeDevice) {
    const proxy = new NetworkProxy();
    device.firebaseConfig = {
      ...EMULATOR_FIREBASE_CONFIG,
      emulators: {
        host: EMULATORS.host,
        authPort: await proxy.listen(EMULATORS.authPort),
        firestorePort: await proxy.listen(EMULATORS.firestorePort),
        functionsPort: await proxy.listen(EMULATORS.functionsPort),
      },
    };
    return proxy;
  }

  /** Resets every connection and refuses new ones. Held responses are lost. */
  startOutage() {
    this.mode = 'refuse';
    this.takeHeldResponses();
    this.clients.forEach(client => client.destroy());
  }

  /** Requests reach the server; responses wait for `restore`, or are lost with `startOutage`. */
  holdResponses() {
    this.mode = 'hold';
  }

  restore() {
    this.mode = 'forward';
    this.takeHeldResponses().forEach(({client, data}) => client.write(data));
  }

  async close() {
    this.startOutage();
    await Promise.all(this.servers.map(server => once(server.close(), 'close')));
  }

  private takeHeldResponses() {
    this.heldByteCount = 0;
    return this.heldResponses.splice(0);
  }

  private async listen(emulatorPort: number) {
    const server = createServer(client => this.forward(client, emulatorPort));
    this.servers.push(server);
    await once(server.listen(0, EMULATORS.host), 'listening');
    return (server.address() as AddressInfo).port;
  }

  private forward(client: Socket, emulatorPort: number) {
    if (this.mode === 'refuse') {
      client.destroy();
      return;
    }
    const upstream = connect(emulatorPort, EMULATORS.host);
    this.clients.add(client);
    client.on('data', data => {
      this.sentByteCount += data.length;
      upstream.write(data);
    });
    upstream.on('data', data => {
      if (this.mode === 'hold') {
        this.heldByteCount += data.length;
        this.heldResponses.push({client, data});
      } else {
        client.write(data);
      }
    });
    client.on('close', () => {
      this.clients.delete(client);
      upstream.end();
    });
    upstream.on('close', () => this.mode !== 'hold' && client.end());
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
  }
}
