import {inviteCodeSchema} from '../../../src/domain/account/codes';
import {familyLinkSchema} from '../../../src/domain/family/familyLink';
import {DAY_MS} from '../../../src/domain/units';
import {handleCreateInviteCode} from '../callables/createInviteCode';
import {handleDeleteAccount} from '../callables/deleteAccount';
import {
  addWatcher,
  ADDRESS_LIMIT,
  createAccount,
  createContext,
  createInviteCode,
  createUser,
  firestore,
  getOutcome,
  listLinks,
  listNotifications,
  NOW,
  redeemInviteCode,
} from './support/server';

const UNKNOWN_CODE = '222222';

async function repeatCall(count, call) {
  const results = [];
  while (results.length < count) {
    results.push(await call());
  }
  return results;
}

let driver;
let watcher;

beforeEach(async () => {
  [driver, watcher] = [await createUser('和子'), await createUser('Ken')];
});

describe('createInviteCode', () => {
  function createCode(requestId) {
    return handleCreateInviteCode({requestId}, createContext({token: driver.token}));
  }

  it('returns a valid code that expires in 24 hours', async () => {
    const {code, expiresAt} = await createCode('request-1');

    expect(inviteCodeSchema.parse(code)).toBe(code);
    expect(expiresAt).toBe(NOW + DAY_MS);
  });

  it('returns the same code for a repeated requestId', async () => {
    expect(await createCode('request-1')).toEqual(await createCode('request-1'));
  });

  it('revokes the previous code', async () => {
    const {code} = await createCode('request-1');
    await createCode('request-2');

    expect(await getOutcome(redeemInviteCode(watcher, code))).toBe('expiredCode');
  });

  it('keeps the newer code when an older request is repeated', async () => {
    await createCode('request-1');
    const {code} = await createCode('request-2');

    await createCode('request-1');

    expect(await getOutcome(redeemInviteCode(watcher, code))).toBe('ok');
  });

  it('refuses an account without a profile', async () => {
    expect(await getOutcome(createInviteCode(await createAccount()))).toBe('profileRequired');
  });

  it('refuses a driver with 5 watchers', async () => {
    await repeatCall(5, () => addWatcher(driver));

    expect(await getOutcome(createInviteCode(driver))).toBe('familyFull');
  });

  it('refuses the 21st code in an hour', async () => {
    await repeatCall(20, () => createInviteCode(driver));

    expect(await getOutcome(createInviteCode(driver))).toBe('rateLimited');
  });
});

describe('redeemInviteCode', () => {
  let code;

  beforeEach(async () => {
    code = await createInviteCode(driver);
  });

  it('creates a link with both display names', async () => {
    const response = await redeemInviteCode(watcher, code);

    expect(response).toEqual({driverId: driver.uid, driverName: '和子'});
    expect(
      (await listLinks(driver)).map(link => familyLinkSchema.parse(link.data())),
    ).toMatchObject([
      {driverId: driver.uid, driverName: '和子', watcherId: watcher.uid, watcherName: 'Ken'},
    ]);
  });

  it('notifies the driver of the new watcher', async () => {
    await redeemInviteCode(watcher, code);

    expect(await listNotifications(driver)).toMatchObject([
      {type: 'watcherLinked', senderId: watcher.uid, senderName: 'Ken'},
    ]);
  });

  it('succeeds on a retry and changes nothing', async () => {
    const response = await redeemInviteCode(watcher, code);
    const [link] = await listLinks(driver);

    expect(await redeemInviteCode(watcher, code)).toEqual(response);
    expect((await link.ref.get()).updateTime).toEqual(link.updateTime);
    expect(await listNotifications(driver)).toHaveLength(1);
  });

  it.each([
    [DAY_MS - 1, 'ok'],
    [DAY_MS, 'expiredCode'],
  ])('at an age of %d ms gives %s', async (ageMs, expectedOutcome) => {
    expect(await getOutcome(redeemInviteCode(watcher, code, {now: NOW + ageMs}))).toBe(
      expectedOutcome,
    );
  });

  it('refuses an unknown code', async () => {
    expect(await getOutcome(redeemInviteCode(watcher, UNKNOWN_CODE))).toBe('unknownCode');
  });

  it("refuses the driver's own code", async () => {
    expect(await getOutcome(redeemInviteCode(driver, code))).toBe('ownCode');
  });

  it('refuses a used code, also from its watcher after an unlink', async () => {
    await redeemInviteCode(watcher, code);
    await (await listLinks(driver))[0].ref.delete();

    expect(await getOutcome(redeemInviteCode(watcher, code))).toBe('usedCode');
  });

  it('refuses a linked watcher and keeps the code for someone else', async () => {
    await redeemInviteCode(watcher, code);
    const secondCode = await createInviteCode(driver);

    expect(await getOutcome(redeemInviteCode(watcher, secondCode))).toBe('alreadyLinked');
    expect(await getOutcome(redeemInviteCode(await createUser(), secondCode))).toBe('ok');
  });

  it('refuses the code of a driver who is being deleted', async () => {
    await handleDeleteAccount(driver);

    expect(await getOutcome(redeemInviteCode(watcher, code))).toBe('unknownCode');
  });

  it('refuses a correct code after 10 failures of the account', async () => {
    await repeatCall(10, () => getOutcome(redeemInviteCode(watcher, UNKNOWN_CODE)));

    expect(await getOutcome(redeemInviteCode(watcher, code))).toBe('rateLimited');
  });

  it('refuses a correct code after too many failures of other accounts at the address', async () => {
    const {address} = createContext();
    await repeatCall(ADDRESS_LIMIT, () =>
      getOutcome(redeemInviteCode(driver, UNKNOWN_CODE, {address})),
    );

    expect(await getOutcome(redeemInviteCode(watcher, code, {address}))).toBe('rateLimited');
  });

  it('counts no successful attempt against the limits', async () => {
    const {address} = createContext();

    const outcomes = await repeatCall(11, () =>
      getOutcome(redeemInviteCode(watcher, code, {address})),
    );

    expect(new Set(outcomes)).toEqual(new Set(['ok']));
  });
});

describe('concurrent requests', () => {
  it('make one link from 20 redemptions of one code', async () => {
    const code = await createInviteCode(driver);
    const candidates = await repeatCall(20, createUser);

    const outcomes = await Promise.all(
      candidates.map(user => getOutcome(redeemInviteCode(user, code))),
    );

    expect(outcomes.sort()).toEqual(['ok', ...Array(19).fill('usedCode')]);
    expect(await listLinks(driver)).toHaveLength(1);
  });

  it('make no sixth watcher, even from several pending codes', async () => {
    await repeatCall(4, () => addWatcher(driver));
    const codes = await repeatCall(4, () => createInviteCode(driver));
    await Promise.all(
      codes.map(code => firestore.doc(`inviteCodes/${code}`).update({status: 'pending'})),
    );
    const candidates = await repeatCall(4, createUser);

    const outcomes = await Promise.all(
      candidates.map((user, index) => getOutcome(redeemInviteCode(user, codes[index]))),
    );

    expect(outcomes.sort()).toEqual(['familyFull', 'familyFull', 'familyFull', 'ok']);
    expect(await listLinks(driver)).toHaveLength(5);
  });

  it('leave one pending code', async () => {
    const codes = await Promise.all([1, 2, 3].map(() => createInviteCode(driver)));

    const invites = await firestore.getAll(
      ...codes.map(code => firestore.doc(`inviteCodes/${code}`)),
    );

    expect(invites.map(invite => invite.get('status')).sort()).toEqual([
      'pending',
      'revoked',
      'revoked',
    ]);
  });
});
