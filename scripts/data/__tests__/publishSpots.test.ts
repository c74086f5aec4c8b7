import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import path from 'node:path';
import shippedSpots from '../../../src/assets/data/accident-spots.json';
import {publishSpots} from '../publishSpots';
import {writeFiles} from '../writeFiles';
import {createTemporaryDirectory} from './fixtures';

// A project of its own, so that other tests keep their accidentSpots.
const projectId = `demo-spots-${randomUUID().slice(0, 8)}`;
const app = initializeApp({projectId}, projectId);

beforeEach(() => publishSpots(projectId));
afterAll(() => deleteApp(app));

async function readPublishedSpots() {
  const {docs} = await getFirestore(app).collection('accidentSpots').get();
  return Object.fromEntries(docs.map(document => [document.id, document.data()]));
}

function publishList(spots) {
  const directory = createTemporaryDirectory();
  writeFiles(directory, {'spots.json': JSON.stringify(spots)});
  return publishSpots(projectId, path.join(directory, 'spots.json'));
}

const shippedSpotsById = Object.fromEntries(shippedSpots.map(spot => [spot.id, spot]));

test('writes each shipped spot under its ID', async () => {
  expect(await readPublishedSpots()).toEqual(shippedSpotsById);
});

test('removes the spots that are no longer listed', async () => {
  await publishList([shippedSpots[0]]);
  expect(Object.values(await readPublishedSpots())).toEqual([shippedSpots[0]]);
});

test('rejects an empty list and keeps the published spots', async () => {
  await expect(publishList([])).rejects.toThrow('must contain at least one spot');
  expect(await readPublishedSpots()).toEqual(shippedSpotsById);
});

test('the command fails without --project', () => {
  const nodeArguments = ['--import', 'tsx', 'scripts/data/publishSpots.ts'];
  // Jest gives tests a copy of process.env, which holds the emulator address.
  const result = spawnSync(process.execPath, nodeArguments, {encoding: 'utf8', env: process.env});
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--project is required'),
  });
});
