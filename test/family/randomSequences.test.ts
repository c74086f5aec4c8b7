import fc from 'fast-check';
import {sum} from '../../src/domain/math';
import {waitForServer} from '../support/server/waitForServer';
import {RemoteUser} from '../support/server/RemoteUser';
import {FamilyPhone} from './support/FamilyPhone';
import {operationArbitrary, SequenceRunner, type Operation} from './support/SequenceRunner';
import {readNotifiedResultIds, readSharedResultIds} from './support/serverState';

const SEED = 20270110;
const SEQUENCE_COUNT = 200;
/** The phones run side by side, because most of a sequence is waiting for a reconnection. */
const PHONE_COUNT = 8;
const TIMEOUT_MS = 900_000;

async function createRunner(watchers: RemoteUser[]) {
  const phone = await FamilyPhone.signUp('和子');
  const {invites} = phone.services.family;
  for (const watcher of watchers) {
    invites.clear();
    await watcher.call('redeemInviteCode', {code: (await invites.getOrCreate()).code});
  }
  return new SequenceRunner(phone);
}

it(
  `ends ${SEQUENCE_COUNT} random sequences with exactly the shared results and their notifications`,
  async () => {
    const sequences = fc.sample(fc.array(operationArbitrary, {minLength: 4, maxLength: 9}), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
    });
    const watchers = [await RemoteUser.signUp('Yumi'), await RemoteUser.signUp('Ken')];
    const runners: SequenceRunner[] = [];
    while (runners.length < PHONE_COUNT) {
      runners.push(await createRunner(watchers));
    }

    // A result's ID names its sequence, so a difference below points to `sequences[index]`.
    const pendingSequences: IterableIterator<[number, Operation[]]> = sequences.entries();
    await Promise.all(
      runners.map(async runner => {
        for (const [index, operations] of pendingSequences) {
          await runner.runSequence(`sequence${index}`, operations);
        }
      }),
    );

    const expectedIds = runners.flatMap(runner => [...runner.expectedIds]).sort();
    await waitForServer(async () => {
      for (const {phone, expectedIds: expectedOwnIds} of runners) {
        const driveIds = await readSharedResultIds(phone.uid, 'drive');
        const aptitudeIds = await readSharedResultIds(phone.uid, 'aptitude');
        expect([...driveIds, ...aptitudeIds].sort()).toEqual([...expectedOwnIds].sort());
      }
      for (const watcher of watchers) {
        expect(await readNotifiedResultIds(watcher.uid)).toEqual(expectedIds);
      }
    });
    // The sequences must have exercised what they are for.
    expect(expectedIds.length).toBeGreaterThan(SEQUENCE_COUNT / 2);
    expect(sum(runners.map(runner => runner.lostAcknowledgementCount))).toBeGreaterThan(
      SEQUENCE_COUNT / 4,
    );
  },
  TIMEOUT_MS,
);
