import {getTrophiesPath, getTrophyProgressPath} from '../../src/domain/api/paths';
import {adminFirestore} from '../support/server/admin';
import {waitForServer} from '../support/server/waitForServer';
import {FamilyPhone} from './support/FamilyPhone';
import {readDocuments} from './support/serverState';

let phone: FamilyPhone;

beforeEach(async () => {
  phone = await FamilyPhone.signUp('和子');
});

function listEarnedCodes() {
  return phone.services.trophies.store
    .getState()
    .earned.map(({code}) => code)
    .sort();
}

function waitForServerDriveCount(expectedCount: number) {
  return waitForServer(async () => {
    const progress = await adminFirestore.doc(getTrophyProgressPath(phone.uid)).get();
    expect(progress.get('counters.driveCount')).toBe(expectedCount);
  });
}

it('shows a trophy offline and has the server award it later, for an unshared drive', async () => {
  await phone.goOffline();
  const {resultId} = phone.finishDrive({score: 88});
  expect(listEarnedCodes()).toEqual(['firstDrive']);

  phone.restart();
  phone.goOnline();
  await waitForServerDriveCount(1);
  expect(await readDocuments(getTrophiesPath(phone.uid))).toMatchObject([
    {code: 'firstDrive', driveId: resultId},
  ]);
});

it('counts a drive once when the recorder reports it twice', async () => {
  await phone.goOffline();
  const {resultId} = phone.finishDrive();
  phone.restart();
  phone.finishDrive({id: resultId});
  expect(phone.services.trophies.store.getState().counters.driveCount).toBe(1);
});

it('counts a drive once when the response is lost', async () => {
  phone.proxy.holdResponses();
  phone.finishDrive();
  await waitForServerDriveCount(1);
  phone.proxy.startOutage();
  phone.restart();
  phone.proxy.restore();
  phone.finishDrive();
  await waitForServerDriveCount(2);
  expect(phone.services.trophies.store.getState().counters.driveCount).toBe(2);
});

it('submits a backlog that is longer than one request', async () => {
  await phone.goOffline();
  Array.from({length: 60}, () => phone.finishDrive({score: 95}));
  phone.goOnline();
  await waitForServerDriveCount(60);
  expect(listEarnedCodes()).toEqual(['firstDrive', 'hundredKmSafe', 'steadyFive']);
});

it('does not repair a streak when the low-scoring drive is deleted', async () => {
  await phone.goOffline();
  const refs = [90, 90, 79, 90, 90, 90].map(score => phone.finishDrive({score}));
  phone.services.drives.remove(refs[2].resultId);
  phone.goOnline();
  await waitForServerDriveCount(6);
  expect(listEarnedCodes()).toEqual(['firstDrive']);
});
