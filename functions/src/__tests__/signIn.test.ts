import {HOUR_MS} from '../../../src/domain/units';
import {findDocumentsContaining} from '../../../test/support/server/findUserTraces';
import {handleSignIn} from '../callables/signIn';
import {getCallerAddress} from '../support/callerAddress';
import {
  ADDRESS_LIMIT,
  createContext,
  createDeviceSecret,
  createUser,
  getOutcome,
  NOW,
  PROJECT_ID,
} from './support/server';

function signUp(context = createContext(), deviceSecret = createDeviceSecret()) {
  return handleSignIn({deviceSecret, createAccount: true}, context);
}

async function exhaustAddress(context) {
  for (let count = 0; count < ADDRESS_LIMIT; count += 1) {
    await signUp(context);
  }
}

describe('signIn', () => {
  it('returns a custom token with the uid and credentialVersion 1 for a new secret', async () => {
    const {uid, customToken, profile} = await signUp();

    const payload = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
    expect(payload).toMatchObject({uid, claims: {credentialVersion: 1}});
    expect(profile).toBeNull();
  });

  it('returns the same account and its profile for a known secret', async () => {
    const {uid, deviceSecret} = await createUser('和子');

    const response = await handleSignIn({deviceSecret, createAccount: false}, createContext());

    expect(response).toMatchObject({uid, profile: {displayName: '和子'}});
  });

  it('creates one account for concurrent requests with one secret', async () => {
    const deviceSecret = createDeviceSecret();

    const responses = await Promise.all([1, 2].map(() => signUp(createContext(), deviceSecret)));

    expect(responses[0].uid).toBe(responses[1].uid);
  });

  it('refuses an unknown secret with accountDeleted when createAccount is false', async () => {
    const request = {deviceSecret: createDeviceSecret(), createAccount: false};

    expect(await getOutcome(handleSignIn(request, createContext()))).toBe('accountDeleted');
  });

  it('stores neither the secret nor the address', async () => {
    const deviceSecret = createDeviceSecret();

    await signUp(createContext({address: '203.0.113.7'}), deviceSecret);

    expect(await findDocumentsContaining([deviceSecret, '203.0.113.7'], PROJECT_ID)).toEqual([]);
  });

  it('refuses accounts beyond the limit of an address until the next hour', async () => {
    const context = createContext();
    await exhaustAddress(context);

    expect(await getOutcome(signUp(context))).toBe('rateLimited');
    expect(await getOutcome(signUp({...context, now: NOW + HOUR_MS}))).toBe('ok');
  });

  it('signs in an existing account from an address that is at its limit', async () => {
    const {deviceSecret} = await createUser();
    const context = createContext();
    await exhaustAddress(context);

    expect(await getOutcome(signUp(context, deviceSecret))).toBe('ok');
  });
});

describe('getCallerAddress', () => {
  it.each([
    ['203.0.113.7', '203.0.113.7'],
    ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
    ['::ffff:203.0.113.7', '203.0.113.7'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
    ['2001:0DB8::9', '2001:db8:0:0::/64'],
    ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
    [undefined, ''],
  ])('maps X-Forwarded-For %s to "%s"', (header, expectedAddress) => {
    expect(getCallerAddress(header)).toBe(expectedAddress);
  });
});
