import {randomUUID} from 'node:crypto';
import {transferCodeSchema} from '../../../src/domain/account/codes';
import {findDocumentsContaining} from '../../../test/support/server/findUserTraces';
import {handleDeleteAccount} from '../callables/deleteAccount';
import {handleIssueTransferCode} from '../callables/issueTransferCode';
import {handleRedeemTransferCode} from '../callables/redeemTransferCode';
import {handleSignIn} from '../callables/signIn';
import {purgeAccount} from '../triggers/purgeAccount';
import {
  ADDRESS_LIMIT,
  createAccount,
  createContext,
  createDeviceSecret,
  createUser,
  firestore,
  getOutcome,
  PROJECT_ID,
} from './support/server';

async function issueCode({deviceSecret}, requestId = randomUUID()) {
  return (await handleIssueTransferCode({deviceSecret, requestId})).code;
}

function redeemCode(
  code,
  {deviceSecret = createDeviceSecret(), replaceAccount = false, context = createContext()} = {},
) {
  return handleRedeemTransferCode({code, deviceSecret, replaceAccount}, context);
}

function signIn({deviceSecret}, createAccount = false) {
  return handleSignIn({deviceSecret, createAccount}, createContext());
}

async function readAccount({uid}) {
  return (await firestore.doc(`accounts/${uid}`).get()).data();
}

describe('issueTransferCode', () => {
  it('returns a valid code that is not stored in clear', async () => {
    const code = await issueCode(await createUser());

    expect(transferCodeSchema.parse(code)).toBe(code);
    expect(await findDocumentsContaining([code], PROJECT_ID)).toEqual([]);
  });

  it('returns the same code for a repeated requestId', async () => {
    const user = await createUser();
    const requestId = randomUUID();

    expect(await issueCode(user, requestId)).toBe(await issueCode(user, requestId));
  });

  it('replaces the previous code', async () => {
    const user = await createUser();
    const previousCode = await issueCode(user);

    await issueCode(user);

    expect(await getOutcome(redeemCode(previousCode))).toBe('unknownCode');
  });
});

describe('redeemTransferCode', () => {
  it('gives the account and its profile to the new secret', async () => {
    const user = await createUser('和子');
    const deviceSecret = createDeviceSecret();

    const response = await redeemCode(await issueCode(user), {deviceSecret});

    expect(response).toMatchObject({uid: user.uid, profile: {displayName: '和子'}});
    expect((await signIn({deviceSecret})).uid).toBe(user.uid);
  });

  it.each([
    ['signIn', user => signIn(user)],
    ['signIn with createAccount', user => signIn(user, true)],
    ['issueTransferCode', user => issueCode(user)],
    ['deleteAccount', ({deviceSecret}) => handleDeleteAccount({deviceSecret})],
  ])('makes %s refuse the old secret with accountMoved', async (_, call) => {
    const user = await createUser();

    await redeemCode(await issueCode(user));

    expect(await getOutcome(call(user))).toBe('accountMoved');
  });

  it('succeeds on a retry without a second transfer', async () => {
    const user = await createUser();
    const code = await issueCode(user);
    const deviceSecret = createDeviceSecret();
    await redeemCode(code, {deviceSecret});

    expect((await redeemCode(code, {deviceSecret})).uid).toBe(user.uid);
    expect(await readAccount(user)).toMatchObject({status: 'active', credentialVersion: 2});
  });

  it('gives the account to one of two phones that enter the code concurrently', async () => {
    const code = await issueCode(await createUser());

    const outcomes = await Promise.all([1, 2].map(() => getOutcome(redeemCode(code))));

    expect(outcomes.sort()).toEqual(['ok', 'unknownCode']);
  });

  it('refuses the issuing phone with ownCode and keeps the code valid', async () => {
    const user = await createUser();
    const code = await issueCode(user);

    expect(await getOutcome(redeemCode(code, {...user, replaceAccount: true}))).toBe('ownCode');
    expect(await getOutcome(redeemCode(code))).toBe('ok');
  });

  it('moves an account back to its first phone', async () => {
    const user = await createUser();
    const secondPhone = {deviceSecret: createDeviceSecret()};
    await redeemCode(await issueCode(user), secondPhone);

    await redeemCode(await issueCode(secondPhone), user);

    expect((await signIn(user)).uid).toBe(user.uid);
    expect(await getOutcome(signIn(secondPhone))).toBe('accountMoved');
  });

  it('refuses the code of an account that is being deleted', async () => {
    const user = await createUser();
    const code = await issueCode(user);
    await handleDeleteAccount(user);

    expect(await getOutcome(redeemCode(code))).toBe('unknownCode');
  });

  it('refuses a correct code after too many failures from the address', async () => {
    const code = await issueCode(await createUser());
    const context = createContext();
    for (let count = 0; count < ADDRESS_LIMIT; count += 1) {
      await getOutcome(redeemCode('2'.repeat(16), {context}));
    }

    expect(await getOutcome(redeemCode(code, {context}))).toBe('rateLimited');
  });
});

describe('redeemTransferCode on a phone that has an account', () => {
  it('refuses with phoneHasAccount unless replaceAccount is true', async () => {
    const code = await issueCode(await createUser());

    expect(await getOutcome(redeemCode(code, await createUser()))).toBe('phoneHasAccount');
  });

  it('keeps that account when the code is wrong', async () => {
    const phone = await createUser();

    await getOutcome(redeemCode('2'.repeat(16), {...phone, replaceAccount: true}));

    expect(await readAccount(phone)).toMatchObject({status: 'active'});
  });

  it('replaces an account without a profile unconfirmed', async () => {
    const phone = await createAccount();

    await redeemCode(await issueCode(await createUser()), phone);

    expect(await readAccount(phone)).toMatchObject({status: 'deleting'});
  });

  it('deletes that account and keeps the secret valid for the transferred one', async () => {
    const [user, phone] = [await createUser(), await createUser()];

    await redeemCode(await issueCode(user), {...phone, replaceAccount: true});
    expect(await readAccount(phone)).toMatchObject({status: 'deleting'});
    await purgeAccount(phone.uid);

    expect((await signIn(phone)).uid).toBe(user.uid);
  });
});
