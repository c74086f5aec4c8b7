import type {AccountServices} from '../../src/services/account/createAccountServices';
import type {ProfileStore} from '../../src/services/account/profileStore';

function waitUntilSynced(profile: ProfileStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = profile.subscribe(({isSynced}) => {
      if (isSynced) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Creates an account on the emulators, profile included, and returns its uid. Start `services` first. */
export async function signUp(
  {account, firebase, profile}: AccountServices,
  displayName: string,
): Promise<string> {
  await account.signIn();
  account.completeProfile({
    displayName,
    insurerPhone: null,
    agentPhone: null,
    roadServicePhone: null,
  });
  await waitUntilSynced(profile);
  return (await firebase.getSession()).uid;
}
