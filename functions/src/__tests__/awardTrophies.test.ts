import {getTrophiesPath, getTrophyProgressPath} from '../../../src/domain/api/paths';
import {INITIAL_TROPHY_STATE} from '../../../src/domain/trophies/trophies';
import {handleAwardTrophies} from '../callables/awardTrophies';
import {createContext, createUser, firestore} from './support/server';

let user;

beforeEach(async () => {
  user = await createUser();
});

function createDrive(sequenceNumber, score = 85) {
  return {
    id: `drive-${sequenceNumber}`,
    endedAt: sequenceNumber * 1000,
    score,
    scoredDistanceKm: 5,
    sequenceNumber,
  };
}

function submitDrives(drives, queueId = 'queue-1') {
  return handleAwardTrophies({queueId, drives}, createContext({token: user.token}));
}

it('returns the initial state before the first drive', async () => {
  expect(await submitDrives([])).toEqual(INITIAL_TROPHY_STATE);
});

it("stores a trophy once, with the first drive's ID and time", async () => {
  await submitDrives([createDrive(1)]);
  await submitDrives([createDrive(2)]);

  const {docs} = await firestore.collection(getTrophiesPath(user.uid)).get();
  expect(docs.map(trophy => trophy.data())).toEqual([
    {code: 'firstDrive', earnedAt: 1000, driveId: 'drive-1'},
  ]);
});

it('returns the same state and writes nothing for a repeated request', async () => {
  const progressRef = firestore.doc(getTrophyProgressPath(user.uid));
  const drives = [1, 2, 3, 4, 5, 6].map(number => createDrive(number, number === 6 ? 100 : 85));
  const state = await submitDrives(drives);
  const {updateTime} = await progressRef.get();

  expect(await submitDrives(drives)).toEqual(state);
  expect((await progressRef.get()).updateTime).toEqual(updateTime);
});

it('applies only the new drives of an overlapping request', async () => {
  await submitDrives([createDrive(1), createDrive(2)]);

  const {counters} = await submitDrives([createDrive(2), createDrive(3)]);

  expect(counters.driveCount).toBe(3);
});

it('applies drives in the order of sequenceNumber', async () => {
  const {counters} = await submitDrives([createDrive(2, 50), createDrive(1, 85)]);

  expect(counters).toMatchObject({driveCount: 2, steadyDriveCount: 0});
});

it('continues a streak from the queue of a new phone', async () => {
  await submitDrives([1, 2, 3, 4].map(number => createDrive(number)));

  const {earned} = await submitDrives([createDrive(1)], 'queue-2');

  expect(earned.map(trophy => trophy.code)).toEqual(['firstDrive', 'steadyFive']);
});
