import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {exerciseEveryFeature} from './support/exerciseEveryFeature';
import {readFixtureIndex, writeFixture} from './support/storedDataFixture';

const device = createFakeDevice();
/** A store reads its key at launch, so a new one is noticed even if nothing here writes it. */
const readSpy = jest.spyOn(device.storage, 'getString');
const writeSpy = jest.spyOn(device.storage, 'set');

/** Replaces the IDs and indexes in `keys` with `*`. */
function listKinds(keys: string[]) {
  return [...new Set(keys.map(key => key.replace(/\/([0-9a-f-]{36}|\d+)$/, '/*')))].sort();
}

function readCurrentFixture() {
  return readFixtureIndex(Number(device.storage.getString('formatVersion')));
}

beforeAll(async () => {
  await exerciseEveryFeature(device);
  if (process.env.WRITE_STORED_DATA) {
    writeFixture(device);
  }
}, 120_000);

it('the fixture has every kind of key that the app reads or writes', () => {
  const usedKeys = [...readSpy.mock.calls, ...writeSpy.mock.calls].map(([key]) => key);

  expect(listKinds(Object.keys(readCurrentFixture().records))).toEqual(listKinds(usedKeys));
});

it('the fixture names every secret that the app stores', () => {
  expect(readCurrentFixture().secretNames).toEqual([...device.secrets.values.keys()].sort());
});
