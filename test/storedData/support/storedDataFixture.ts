import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createFakeDevice, type FakeDevice} from '../../../dev/fakes/createFakeDevice';
import {FakeClock} from '../../../dev/fakes/FakeClock';
import {DEVICE_SECRET_KEY, generateDeviceSecret} from '../../../src/services/account/DeviceSecret';

const INDEX_FILE_NAME = 'storage.json';

interface FixtureIndex {
  /** The phone's time when the fixture was taken. */
  takenAt: number;
  secretNames: string[];
  /** Each value is stored as its JSON text. */
  records: Record<string, unknown>;
}

function getDirectory(formatVersion: number) {
  return path.join(__dirname, '..', `v${formatVersion}`);
}

export function readFixtureIndex(formatVersion: number): FixtureIndex {
  return JSON.parse(readFileSync(path.join(getDirectory(formatVersion), INDEX_FILE_NAME), 'utf8'));
}

/** An offline phone that holds the fixture. It must stay offline: no server has its account. */
export function createFixtureDevice(formatVersion: number) {
  const {takenAt, records} = readFixtureIndex(formatVersion);
  const device = createFakeDevice(new FakeClock(takenAt));
  device.network.setOnline(false);
  device.permissionGateway.grantAll();
  device.secrets.values.set(DEVICE_SECRET_KEY, generateDeviceSecret());
  Object.entries(records).forEach(([key, value]) => device.storage.set(key, JSON.stringify(value)));
  const directory = getDirectory(formatVersion);
  for (const fileName of readdirSync(directory).filter(name => name !== INDEX_FILE_NAME)) {
    const bytes = new Uint8Array(readFileSync(path.join(directory, fileName)));
    device.files.writeBytes(device.files.getAbsolutePath(fileName), bytes);
  }
  return device;
}

/** Throws when the fixture of the device's format version exists. */
export function writeFixture({clock, files, secrets, storage}: FakeDevice) {
  const directory = getDirectory(Number(storage.getString('formatVersion')));
  const keys = storage.getAllKeys().sort();
  const index: FixtureIndex = {
    takenAt: clock.now(),
    secretNames: [...secrets.values.keys()].sort(),
    records: Object.fromEntries(keys.map(key => [key, JSON.parse(storage.getString(key))])),
  };
  mkdirSync(directory);
  writeFileSync(path.join(directory, INDEX_FILE_NAME), `${JSON.stringify(index, null, 2)}\n`);
  files.contents.forEach((bytes, filePath) =>
    writeFileSync(path.join(directory, path.basename(filePath)), bytes),
  );
}
