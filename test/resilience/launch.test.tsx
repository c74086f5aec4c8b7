import {act} from '@testing-library/react-native';
import type {FakeDevice} from '../../dev/fakes/createFakeDevice';
import {createFixtureDevice, readFixtureIndex} from '../storedData/support/storedDataFixture';
import {renderApp} from '../support/renderApp';
import {openEmergency} from './support/openEmergency';

const CORRUPT_TEXT = '{"id":';
const FIXTURE_KEYS = Object.keys(readFixtureIndex(1).records);
/** Finishing the fixture's interrupted drive changes or removes these. */
const RECOVERY_KEY_PATTERN = /^(recorder\/|clips\/sessions|trophies|sharing\/queue)|\/index\//;
/** The records that change so that the server's data is downloaded again. */
const DEPENDENT_KEYS: Record<string, string[]> = {
  'family/account': ['sharing/restore'],
  'family/links': ['family/feed', 'family/results'],
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

function readRecords({storage}: FakeDevice, keys: string[]) {
  return Object.fromEntries(keys.map(key => [key, JSON.parse(storage.getString(key) ?? 'null')]));
}

describe('with one unreadable record, the app reaches Emergency and loses no other', () => {
  it.each(FIXTURE_KEYS)('%s', async corruptKey => {
    const device = createFixtureDevice(1);
    const otherKeys = FIXTURE_KEYS.filter(
      key =>
        key !== corruptKey &&
        !RECOVERY_KEY_PATTERN.test(key) &&
        !DEPENDENT_KEYS[corruptKey]?.includes(key),
    );
    const expectedRecords = readRecords(device, otherKeys);
    device.storage.set(corruptKey, CORRUPT_TEXT);

    const app = await renderApp(device);

    expect(await openEmergency(app)).toBeOnTheScreen();
    expect(readRecords(device, otherKeys)).toEqual(expectedRecords);
    expect(Object.values(device.storage.exportValues())).toContain(CORRUPT_TEXT);
    const {drives, clips} = app.getServices();
    expect(drives.listNewest()).toHaveLength(corruptKey.startsWith('drives/item/') ? 2 : 3);
    expect(clips.list()).toHaveLength(/^clips\/(item|sessions)/.test(corruptKey) ? 1 : 2);
  });
});

it.each([CORRUPT_TEXT, 'null', '[]', '{}'])(
  'reaches Emergency when every record is %s',
  async text => {
    const device = createFixtureDevice(1);
    FIXTURE_KEYS.forEach(key => device.storage.set(key, text));

    expect(await openEmergency(await renderApp(device))).toBeOnTheScreen();
  },
);

describe('when every write fails', () => {
  function fillDisk(device: FakeDevice) {
    device.storage.shouldFailWrite = () => true;
    device.files.setFreeBytes(0);
    return device;
  }

  it('reaches Emergency and changes no record', async () => {
    const device = fillDisk(createFixtureDevice(1));
    const recordKeys = FIXTURE_KEYS.filter(key => !key.includes('/index/'));
    const expectedRecords = readRecords(device, recordKeys);

    expect(await openEmergency(await renderApp(device))).toBeOnTheScreen();
    expect(readRecords(device, recordKeys)).toEqual(expectedRecords);
  });

  it('reaches Emergency on a new install', async () => {
    const device = fillDisk(createFixtureDevice(1));
    device.storage.clearAll();

    expect(await openEmergency(await renderApp(device))).toBeOnTheScreen();
  });

  it('saves the interrupted drive and its clip once there is space', async () => {
    const device = fillDisk(createFixtureDevice(1));
    const {drives, clips, trophies} = (await renderApp(device)).getServices();
    device.storage.shouldFailWrite = () => false;
    device.files.setFreeBytes(1e9);

    await act(async () => device.lifecycle.setForeground(true));

    expect(drives.count()).toBe(3);
    expect(trophies.store.getState().counters.driveCount).toBe(3);
    expect(clips.list()).toHaveLength(2);
  });
});

it('counts a drive for the trophies although their first write failed', async () => {
  const device = createFixtureDevice(1);
  device.storage.shouldFailWrite = key => key === 'trophies';
  const app = await renderApp(device);
  device.storage.shouldFailWrite = () => false;

  const {trophies} = (await app.restart()).getServices();

  expect(trophies.store.getState().counters.driveCount).toBe(3);
});

it('deletes the unreadable copy of a route with its drive', async () => {
  const device = createFixtureDevice(1);
  const {drives} = (await renderApp(device)).getServices();
  const {id} = drives.listNewest()[1];
  device.storage.set(`drives/detail/${id}`, CORRUPT_TEXT);
  drives.getDetail(id);

  act(() => drives.remove(id));

  expect(Object.values(device.storage.exportValues())).not.toContain(CORRUPT_TEXT);
});
