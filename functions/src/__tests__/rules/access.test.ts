import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import {
  createAptitudeSummaryFixture,
  createDriveSummaryFixture,
  createProfileFixture,
} from '../../../../test/support/server/documentFixtures';
import {ACTIVE_ACCOUNT, createRulesEnvironment, isAllowed} from '../support/rulesEnvironment';

const ACTIVATED_AT = new Timestamp(1_700_000_000, 500_000);
const LINK = {driverId: 'owner', watcherId: 'watcher', activatedAt: ACTIVATED_AT};
const LINK_PATH = 'familyLinks/owner_watcher';

const BASE_STATE = {
  'accounts/owner': ACTIVE_ACCOUNT,
  'accounts/watcher': ACTIVE_ACCOUNT,
  'accounts/former': ACTIVE_ACCOUNT,
  'accounts/stranger': ACTIVE_ACCOUNT,
  [LINK_PATH]: LINK,
};

const DELETING_ACCOUNT = {...ACTIVE_ACCOUNT, status: 'deleting'};
const MOVED_ACCOUNT = {...ACTIVE_ACCOUNT, credentialVersion: 2};

/** The uid of each role's token, and how the database differs from `BASE_STATE` for it. */
const ROLES = {
  owner: {uid: 'owner'},
  watcher: {uid: 'watcher'},
  formerWatcher: {uid: 'former'},
  stranger: {uid: 'stranger'},
  signedOut: {uid: null},
  deletedOwner: {uid: 'owner', state: {'accounts/owner': null}},
  deletingOwner: {uid: 'owner', state: {'accounts/owner': DELETING_ACCOUNT}},
  deletingWatcher: {uid: 'watcher', state: {'accounts/watcher': DELETING_ACCOUNT}},
  ownerOldPhone: {uid: 'owner', state: {'accounts/owner': MOVED_ACCOUNT}},
  watcherOldPhone: {uid: 'watcher', state: {'accounts/watcher': MOVED_ACCOUNT}},
};

const OWNER = ['owner'];
const FAMILY = ['owner', 'watcher'];
const SIGNED_IN = ['owner', 'watcher', 'formerWatcher', 'stranger'];

const WATCHER_QUERY = [
  where('sharedAt', '>=', ACTIVATED_AT),
  orderBy('sharedAt', 'desc'),
  limit(30),
];
const RESULT_ACCESS = {get: FAMILY, list: FAMILY, create: OWNER, delete: OWNER};

/** Each path with valid data and the roles that may run each operation. All else is denied. */
const PATHS = [
  {
    path: 'users/owner',
    data: createProfileFixture(),
    allowed: {get: OWNER, create: OWNER, update: OWNER},
  },
  {
    path: 'users/owner/sharedDrives/a',
    data: {...createDriveSummaryFixture(), sharedAt: serverTimestamp()},
    constraints: WATCHER_QUERY,
    allowed: RESULT_ACCESS,
  },
  {
    path: 'users/owner/sharedAptitudeResults/a',
    data: {...createAptitudeSummaryFixture(), sharedAt: serverTimestamp()},
    constraints: WATCHER_QUERY,
    allowed: RESULT_ACCESS,
  },
  {path: 'users/owner/notifications/a', allowed: {get: OWNER, list: OWNER, delete: OWNER}},
  {path: 'users/owner/trophies/firstDrive', allowed: {get: OWNER, list: OWNER}},
  {path: 'users/owner/trophyProgress/current', allowed: {get: OWNER, list: OWNER}},
  {path: 'users/owner/unlisted/a', allowed: {}},
  {
    path: LINK_PATH,
    data: LINK,
    constraints: [where('driverId', '==', 'owner')],
    allowed: {get: FAMILY, list: OWNER, delete: FAMILY},
  },
  {path: 'accidentSpots/a', allowed: {get: SIGNED_IN, list: SIGNED_IN}},
  {path: 'accounts/owner', data: ACTIVE_ACCOUNT, allowed: {}},
  {
    path: 'credentials/a',
    data: {uid: 'owner'},
    constraints: [where('uid', '==', 'owner')],
    allowed: {},
  },
  {
    path: 'inviteCodes/AB3K7M',
    data: {driverId: 'owner'},
    constraints: [where('driverId', '==', 'owner')],
    allowed: {},
  },
  {path: 'rateLimits/a', data: {subject: 'owner'}, allowed: {}},
];

const OPERATIONS = {
  get: ref => getDocFromServer(ref),
  list: (ref, {constraints = []}) => getDocsFromServer(query(ref.parent, ...constraints)),
  create: (ref, {data}) => setDoc(ref, data),
  update: (ref, {data}) => setDoc(ref, data),
  delete: ref => deleteDoc(ref),
};

let environment;
const clients = {};

beforeAll(async () => {
  environment = await createRulesEnvironment();
  for (const [role, {uid}] of Object.entries(ROLES)) {
    clients[role] = environment.connect(uid);
  }
  await environment.seed({
    ...BASE_STATE,
    'familyLinks/owner_former': {...LINK, watcherId: 'former'},
  });
  await deleteDoc(doc(clients.owner, 'familyLinks/owner_former'));
});

afterAll(() => environment.cleanUp());

describe.each(PATHS)('$path', ({path, data = {value: 1}, constraints, allowed}) => {
  it.each(Object.keys(OPERATIONS).map(name => [name, allowed[name] ?? []]))(
    'allows %s to %j only',
    async (operation, expectedRoles) => {
      const allowedRoles = [];
      for (const [role, {state}] of Object.entries(ROLES)) {
        await environment.seed({
          ...BASE_STATE,
          [path]: operation === 'create' ? null : data,
          ...state,
        });
        if (await isAllowed(OPERATIONS[operation](doc(clients[role], path), {data, constraints}))) {
          allowedRoles.push(role);
        }
      }

      expect(allowedRoles).toEqual(expectedRoles);
    },
  );
});

describe.each(['sharedDrives', 'sharedAptitudeResults'])('a watcher of %s', collectionId => {
  const resultsPath = `users/owner/${collectionId}`;
  const justBefore = new Timestamp(ACTIVATED_AT.seconds, ACTIVATED_AT.nanoseconds - 1000);

  beforeEach(() =>
    environment.seed({
      ...BASE_STATE,
      [`${resultsPath}/before`]: {sharedAt: justBefore},
      [`${resultsPath}/since`]: {sharedAt: ACTIVATED_AT},
      [`users/watcher/${collectionId}/a`]: {sharedAt: serverTimestamp()},
    }),
  );

  function canGet(role, path) {
    return isAllowed(getDocFromServer(doc(clients[role], path)));
  }

  it('gets a result from activatedAt on, and none from 1 µs before', async () => {
    expect(await canGet('watcher', `${resultsPath}/since`)).toBe(true);
    expect(await canGet('watcher', `${resultsPath}/before`)).toBe(false);
  });

  it.each([
    ['without a filter', []],
    ['from before activatedAt', [where('sharedAt', '>=', justBefore)]],
  ])('cannot query %s', async (_, constraints) => {
    const results = query(collection(clients.watcher, resultsPath), ...constraints);

    expect(await isAllowed(getDocsFromServer(results))).toBe(false);
  });

  it('cannot query the collection group', async () => {
    const results = query(collectionGroup(clients.watcher, collectionId), ...WATCHER_QUERY);

    expect(await isAllowed(getDocsFromServer(results))).toBe(false);
  });

  it('loses access when the driver is being deleted', async () => {
    await environment.seed({'accounts/owner': DELETING_ACCOUNT});

    expect(await canGet('watcher', `${resultsPath}/since`)).toBe(false);
  });

  it("does not reveal the watcher's own results to the driver", async () => {
    expect(await canGet('owner', `users/watcher/${collectionId}/a`)).toBe(false);
  });
});

describe('with an active link', () => {
  beforeEach(() => environment.seed(BASE_STATE));

  it('only the watcher can list links by watcherId', async () => {
    const listLinks = role =>
      getDocsFromServer(
        query(collection(clients[role], 'familyLinks'), where('watcherId', '==', 'watcher')),
      );

    expect(await isAllowed(listLinks('watcher'))).toBe(true);
    expect(await isAllowed(listLinks('owner'))).toBe(false);
  });

  it('the watcher can delete it after the driver has', async () => {
    await deleteDoc(doc(clients.owner, LINK_PATH));

    expect(await isAllowed(deleteDoc(doc(clients.watcher, LINK_PATH)))).toBe(true);
  });

  it('a token without the credentialVersion claim is refused', async () => {
    const client = environment.connect('owner', {});

    expect(await isAllowed(getDocFromServer(doc(client, LINK_PATH)))).toBe(false);
  });
});
