import {setLogLevel} from 'firebase/firestore';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {getSharedResultsPath, getTrophyProgressPath} from '../../src/domain/api/paths';
import {combineSubscriptions} from '../../src/services/combineSubscriptions';
import {PUBLISH_DELAY_MS} from '../../src/services/sharing/ResultUpload';
import {readSharedResultIds} from '../family/support/serverState';
import {renderApp} from '../support/renderApp';
import {adminFirestore} from '../support/server/admin';
import {waitForServer} from '../support/server/waitForServer';
import {FaultyPhone} from './support/FaultyPhone';
import {Journey} from './support/Journey';
import {generateJourney} from './support/journeySteps';
import {openEmergency} from './support/openEmergency';

const RESULT_TYPES = ['drive', 'aptitude'] as const;
const JOURNEY_TIMEOUT_MS = 180_000;

/** For a longer search, set JOURNEY_SEEDS to a range such as `100-199`. */
const [firstSeed, lastSeed] = (process.env.JOURNEY_SEEDS ?? '1-10').split('-').map(Number);
const SEEDS = Array.from({length: lastSeed - firstSeed + 1}, (_, index) => firstSeed + index);

// The app and the SDK log each fault that these tests cause.
setLogLevel('silent');
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

let cleanUp = () => {};
afterEach(() => cleanUp());

/** Collects the ID of every result that is on the server at any time. */
function watchPublishedIds(uid: string, publishedIds: Set<string>) {
  return combineSubscriptions(
    ...RESULT_TYPES.map(resultType =>
      adminFirestore
        .collection(getSharedResultsPath(uid, resultType))
        .onSnapshot(({docs}) =>
          docs.forEach(snapshot => publishedIds.add(snapshot.get('resultId'))),
        ),
    ),
  );
}

function readNewInstallValues() {
  const phone = new FaultyPhone(createFakeDevice());
  phone.launch();
  phone.kill();
  return phone.device.storage.exportValues();
}

async function expectServerToMatch({phone, expected}: Journey, uid: string) {
  const {device} = phone;
  device.network.setOnline(true);
  phone.launch();
  device.clock.advance(PUBLISH_DELAY_MS);
  const results = [...expected.results.values()];
  await waitForServer(async () => {
    // Each background task retries on a return to the foreground.
    device.lifecycle.setForeground(true);
    const serverIds = await Promise.all(RESULT_TYPES.map(type => readSharedResultIds(uid, type)));
    // The server's copy of an unreadable result stays as it was.
    expect(
      serverIds
        .flat()
        .filter(id => !expected.corruptKey.endsWith(`/item/${id}`))
        .sort(),
    ).toEqual(
      results
        .filter(({isShared}) => isShared)
        .map(({resultId}) => resultId)
        .sort(),
    );
    expect(results.map(result => phone.services.sharing.getStatus(result))).toEqual(
      results.map(({isShared}) => (isShared ? 'shared' : 'private')),
    );
    const progress = await adminFirestore.doc(getTrophyProgressPath(uid)).get();
    expect(progress.get('counters.driveCount') ?? 0).toBe(
      phone.services.trophies.store.getState().counters.driveCount,
    );
  });
  await expected.verifyPhone();
}

async function expectAppToOpen({phone}: Journey) {
  phone.kill();
  phone.device.network.setOnline(false);
  const app = await renderApp(phone.device);
  expect(await openEmergency(app)).toBeOnTheScreen();
  app.kill();
}

/** The process dies after each of `writeCounts` writes, and the next launch resumes. */
async function deleteAccount({phone}: Journey, writeCounts: number[]) {
  const isSignedOut = () => phone.services.account.state.getState().phase === 'signedOut';
  phone.device.network.setOnline(true);
  phone.launch();
  phone.services.account.requestDeletion();
  for (const writeCount of [...writeCounts, Infinity]) {
    phone.launch(writeCount);
    await waitForServer(async () => expect(phone.isDead || isSignedOut()).toBe(true));
  }
}

/**
 * The purge that follows is tested in test/account. It can fail here: the Firestore emulator keeps
 * the listener of a process that was killed during a read, and fails when it notifies that listener.
 */
async function expectServerToHaveAcceptedDeletion(uid: string) {
  const account = await adminFirestore.doc(`accounts/${uid}`).get();
  expect(['deleting', undefined]).toContain(account.get('status'));
}

it.each(SEEDS)(
  'journey %i loses, duplicates and leaks nothing',
  async seed => {
    const plan = generateJourney(seed);
    const journey = new Journey(plan);
    const {device} = journey.phone;
    const uid = await journey.signUp();
    const publishedIds = new Set<string>();
    cleanUp = combineSubscriptions(watchPublishedIds(uid, publishedIds), () =>
      journey.phone.kill(),
    );

    await journey.runSteps();
    await expectServerToMatch(journey, uid);
    await expectAppToOpen(journey);
    const neverSharedIds = [...publishedIds].filter(id => !journey.expected.everSharedIds.has(id));
    expect(neverSharedIds).toEqual([]);

    await deleteAccount(journey, plan.deletionWriteCounts);
    expect(device.storage.exportValues()).toEqual(readNewInstallValues());
    expect([...device.files.contents.keys(), ...device.secrets.values.keys()]).toEqual([]);
    await expectServerToHaveAcceptedDeletion(uid);
    await expectAppToOpen(journey);
  },
  JOURNEY_TIMEOUT_MS,
);
