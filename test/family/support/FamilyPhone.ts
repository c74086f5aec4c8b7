import {setLogLevel} from 'firebase/firestore';
import {setTimeout} from 'node:timers/promises';
import {signUp} from '../../../dev/accounts/signUp';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import type {Drive} from '../../../src/domain/drive/drive';
import {createAccountServices} from '../../../src/services/account/createAccountServices';
import {combineSubscriptions} from '../../../src/services/combineSubscriptions';
import {createFamilyServices} from '../../../src/services/family/createFamilyServices';
import {ObserverList} from '../../../src/services/recorder/ObserverList';
import {NetworkProxy} from '../../support/account/NetworkProxy';
import {createDriveFixture} from '../../support/createDriveFixture';
import {createTestCore} from '../../support/createTestCore';
import {waitForServer} from '../../support/server/waitForServer';

// The SDK logs every outage that these tests cause.
setLogLevel('silent');

const openPhones = new Set<FamilyPhone>();

afterEach(async () => {
  await Promise.all([...openPhones].map(phone => phone.close()));
  openPhones.clear();
});

/** The account and family services of one phone, behind a proxy to the emulators. */
export class FamilyPhone {
  uid = '';
  private process: ReturnType<FamilyPhone['launch']>;

  private constructor(
    readonly device: ReturnType<typeof createFakeDevice>,
    readonly proxy: NetworkProxy,
  ) {
    this.process = this.launch();
    openPhones.add(this);
  }

  static async install() {
    const device = createFakeDevice();
    device.permissionGateway.grantAll();
    return new FamilyPhone(device, await NetworkProxy.attach(device));
  }

  static async signUp(displayName: string) {
    const phone = await FamilyPhone.install();
    phone.uid = await signUp(phone.services, displayName);
    return phone;
  }

  get services() {
    return this.process.services;
  }

  /** Process death and the next launch. */
  restart() {
    this.kill();
    this.process = this.launch();
  }

  kill() {
    this.process.stop();
  }

  async close() {
    this.kill();
    await this.proxy.close();
  }

  /** Cuts the sockets and tells the app, as flight mode does. */
  async goOffline() {
    this.proxy.startOutage();
    this.device.network.setOnline(false);
    // The HTTP client must see its sockets close, or its next request would reuse one.
    await setTimeout(50);
  }

  goOnline() {
    this.proxy.restore();
    this.device.network.setOnline(true);
  }

  /** Saves a drive and reports it as the recorder does. */
  finishDrive(overrides: Partial<Drive> = {}) {
    const drive = createDriveFixture({startedAt: this.device.clock.now(), ...overrides});
    this.process.observers.notifyBeforeSave(drive);
    this.services.drives.save(drive);
    this.process.observers.notify('onDriveFinish', {
      status: 'done',
      drive,
      detail: {routePolyline: '', events: []},
    });
    return {resultType: 'drive', resultId: drive.id} as const;
  }

  /** Finishes a drive, shares it and waits until the server has it. */
  async shareDrive(overrides: Partial<Drive> = {}) {
    const ref = this.finishDrive(overrides);
    this.services.sharing.share(ref);
    this.services.sharing.skipDelay(ref);
    await waitForServer(async () => expect(this.services.sharing.getStatus(ref)).toBe('shared'));
    return ref;
  }

  /** Returns the driver as this phone lists it. */
  async watchDriver(driver: FamilyPhone) {
    const {links} = this.services.family;
    const {code} = await driver.services.family.invites.getOrCreate();
    await links.redeemInviteCode(code);
    await waitForServer(async () => {
      expect(links.store.getState().drivers.map(({id}) => id)).toContain(driver.uid);
      expect(driver.services.family.links.list().map(({id}) => id)).toContain(this.uid);
    });
    return links.store.getState().drivers.filter(({id}) => id === driver.uid)[0];
  }

  /** Moves the account to a new phone with a transfer code. */
  async transferAccount() {
    const newPhone = await FamilyPhone.install();
    const code = await this.services.account.issueTransferCode(crypto.randomUUID());
    await newPhone.services.account.redeemTransferCode(code);
    newPhone.uid = this.uid;
    return newPhone;
  }

  private launch() {
    const {core} = createTestCore(this.device);
    const accountServices = createAccountServices(core, {resetLocalData: async () => {}});
    const observers = new ObserverList();
    const familyServices = createFamilyServices(core, accountServices, {
      addObserver: observer => observers.add(observer),
    });
    return {
      observers,
      services: {...core, ...accountServices, ...familyServices},
      stop: combineSubscriptions(core.start(), accountServices.start(), familyServices.start()),
    };
  }
}
