import {
  addDoc,
  collection,
  doc,
  GeoPoint,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';
import {profileSchema} from '../../../../src/domain/account/profile';
import {countEvents} from '../../../../src/domain/drive/drive';
import {
  aptitudeSummarySchema,
  driveSummarySchema,
} from '../../../../src/domain/family/sharedResults';
import {
  createAptitudeSummaryFixture,
  createDriveSummaryFixture,
  createProfileFixture,
} from '../../../../test/support/server/documentFixtures';
import {ACTIVE_ACCOUNT, createRulesEnvironment, isAllowed} from '../support/rulesEnvironment';

let environment;
let owner;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.seed({'accounts/owner': ACTIVE_ACCOUNT});
  owner = environment.connect('owner');
});

afterAll(() => environment.cleanUp());

function addResult(collectionId, data) {
  return addDoc(collection(owner, `users/owner/${collectionId}`), {
    sharedAt: serverTimestamp(),
    ...data,
  });
}

const NO_EVENTS = countEvents([]);
const SCORES = {valid: [0, 100], invalid: [-1, 101, 87.5, '88']};
const DISTANCES = {valid: [0, 5.25, 10_000], invalid: [-0.1, 10_001, NaN, Infinity, '5']};
// The phone's clock can be years behind or ahead of the server's.
const TIMES = {valid: [0, 1.5, Date.UTC(2099, 0)], invalid: [-1, 1e13 + 1, '2027-01-09', null]};
const RESULT_IDS = {
  valid: ['a'.repeat(64)],
  invalid: ['', 'a'.repeat(65), 'a/b', '26.21,127.68', 1],
};
const PHONE_NUMBERS = {
  valid: [null, '0980000000', '#8139', '+81980000000'],
  invalid: ['', '098-000-0000', '1'.repeat(16), 'tel:110', '110\n', 110],
};
const BOOLEANS = {valid: [true, false], invalid: [null, 'true']};

const DOCUMENTS = [
  {
    name: 'profile',
    schema: profileSchema,
    data: createProfileFixture(),
    write: data => setDoc(doc(owner, 'users/owner'), data),
    fields: {
      displayName: {
        valid: ['和'.repeat(40), '🌺'.repeat(20), '<b>&{{name}}'],
        invalid: ['', 'a'.repeat(41), null, ['a']],
      },
      insurerPhone: PHONE_NUMBERS,
      agentPhone: PHONE_NUMBERS,
      roadServicePhone: PHONE_NUMBERS,
      shareByDefault: BOOLEANS,
      spotAlerts: BOOLEANS,
    },
  },
  {
    name: 'shared drive',
    schema: driveSummarySchema,
    data: createDriveSummaryFixture(),
    write: data => addResult('sharedDrives', data),
    fields: {
      resultId: RESULT_IDS,
      mode: {valid: ['pocket', 'dashcam'], invalid: ['那覇', null]},
      startedAt: TIMES,
      endedAt: TIMES,
      distanceKm: DISTANCES,
      scoredDistanceKm: DISTANCES,
      score: {...SCORES, valid: [...SCORES.valid, null]},
      eventCounts: {
        valid: [{...NO_EVENTS, hardBrake: 2}],
        invalid: [
          {},
          {...NO_EVENTS, lat: 26},
          ...Object.keys(NO_EVENTS).map(type => ({...NO_EVENTS, [type]: -1})),
          {...NO_EVENTS, speeding: 0.5},
          [0, 0, 0, 0, 0],
        ],
      },
    },
  },
  {
    name: 'shared aptitude result',
    schema: aptitudeSummarySchema,
    data: createAptitudeSummaryFixture(),
    write: data => addResult('sharedAptitudeResults', data),
    fields: {
      resultId: RESULT_IDS,
      takenAt: TIMES,
      cognitionScore: SCORES,
      visualScore: SCORES,
      grade: {valid: ['A', 'E'], invalid: ['F', 'a', null]},
    },
  },
];

describe.each(DOCUMENTS)('$name', ({schema, data, write, fields}) => {
  describe.each(Object.entries(fields))('%s', (field, {valid, invalid}) => {
    async function checkValue(value) {
      const document = {...data, [field]: value};
      return {rules: await isAllowed(write(document)), schema: schema.safeParse(document).success};
    }

    it.each(valid.map(value => [value]))('rules and schema accept %p', async value => {
      expect(await checkValue(value)).toEqual({rules: true, schema: true});
    });

    it.each(invalid.map(value => [value]))('rules and schema refuse %p', async value => {
      expect(await checkValue(value)).toEqual({rules: false, schema: false});
    });

    it('is required', async () => {
      const rest = Object.fromEntries(Object.entries(data).filter(([key]) => key !== field));

      expect(await isAllowed(write(rest))).toBe(false);
    });
  });

  it.each([
    {role: 'admin'},
    {lat: 26.21, lng: 127.68},
    {position: new GeoPoint(26.21, 127.68)},
    {routePolyline: '_p~iF~ps|U'},
  ])('refuses the extra fields %j', async extraFields => {
    expect(await isAllowed(write({...data, ...extraFields}))).toBe(false);
  });
});

describe.each(DOCUMENTS.slice(1))('$name', ({data, write}) => {
  it("refuses a sharedAt that is not the server's time", async () => {
    const sharedAt = Timestamp.fromMillis(Date.UTC(2099, 0));

    expect(await isAllowed(write({...data, sharedAt}))).toBe(false);
  });
});
