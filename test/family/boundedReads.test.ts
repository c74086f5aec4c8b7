import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import type {Firestore} from 'firebase/firestore';
import {readFileSync} from 'node:fs';
import {getFamilyLinkPath, getSharedResultsPath} from '../../src/domain/api/paths';
import {summarizeWeek} from '../../src/domain/drive/weeklySummary';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/units';
import * as documentFetching from '../../src/services/family/fetchDocuments';
import {fetchDriverResults} from '../../src/services/family/fetchDriverResults';
import {createDriveSummaryFixture} from '../support/server/documentFixtures';

/** A project without functions, so that thousands of seeded results start no trigger. */
const PROJECT_ID = 'demo-yonna-reads';
/** A Sunday at noon. */
const NOW = new Date(2027, 0, 10, 12).getTime();
const ACTIVATED_AT = {seconds: 1_000_000_000, nanoseconds: 123_456_000};

const admin = getFirestore(initializeApp({projectId: PROJECT_ID}, PROJECT_ID));
const fetchSpy = jest.spyOn(documentFetching, 'fetchDocuments');
let environment: RulesTestEnvironment;

beforeAll(async () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({projectId: PROJECT_ID, firestore: {rules}});
});

afterAll(() => Promise.all([environment.cleanup(), admin.terminate()]));

/** Seeds a driver with `driveCount` results, `intervalMs` apart, and reads them as the watcher. */
async function readAsWatcher(driveCount: number, intervalMs: number) {
  const [driverId, watcherId] = [crypto.randomUUID(), crypto.randomUUID()];
  const batch = admin.batch();
  for (const uid of [driverId, watcherId]) {
    batch.set(admin.doc(`accounts/${uid}`), {status: 'active', credentialVersion: 1});
  }
  const activatedAt = new Timestamp(ACTIVATED_AT.seconds, ACTIVATED_AT.nanoseconds);
  batch.set(admin.doc(getFamilyLinkPath(driverId, watcherId)), {activatedAt});
  for (let index = 0; index < driveCount; index++) {
    const startedAt = NOW - index * intervalMs;
    const score = startedAt > NOW - 6.5 * DAY_MS ? 90 : 70;
    batch.create(admin.collection(getSharedResultsPath(driverId, 'drive')).doc(), {
      ...createDriveSummaryFixture({startedAt, score}),
      sharedAt: Timestamp.fromMillis(startedAt),
    });
  }
  await batch.commit();

  fetchSpy.mockClear();
  const watcher = environment.authenticatedContext(watcherId, {credentialVersion: 1});
  const results = await fetchDriverResults(
    watcher.firestore() as unknown as Firestore,
    {id: driverId, name: '和子', role: 'driver', activationId: '1', activatedAt: ACTIVATED_AT},
    NOW,
  );
  const pages = await Promise.all(fetchSpy.mock.results.map(({value}) => value));
  return {results, queryCount: pages.length, documentCount: pages.flat().length};
}

it('reads the same with 10 and with 5,000 shared results', async () => {
  const expectedReads = {queryCount: 2, documentCount: 10};
  expect(await readAsWatcher(10, 40 * HOUR_MS)).toMatchObject(expectedReads);
  expect(await readAsWatcher(5000, 40 * HOUR_MS)).toMatchObject(expectedReads);
});

it('reads the whole of both weeks for a frequent driver, and nothing older', async () => {
  const {results, documentCount} = await readAsWatcher(100, 7 * HOUR_MS);
  expect(summarizeWeek(results.drives, NOW)).toMatchObject({averageScore: 90, scoreChange: 20});
  expect(documentCount).toBe(47);
});

it('reads at most 140 drives', async () => {
  expect(await readAsWatcher(200, MINUTE_MS)).toMatchObject({documentCount: 140});
});
