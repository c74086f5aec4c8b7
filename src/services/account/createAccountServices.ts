import {doc, getDocFromServer, setDoc} from 'firebase/firestore';
import {profileSchema} from '../../domain/account/profile';
import {getProfilePath} from '../../domain/api/paths';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import {FirebaseConnection} from '../firebase/FirebaseConnection';
import {RetryingTask} from '../firebase/RetryingTask';
import {AccountService} from './AccountService';
import {DeviceSecret} from './DeviceSecret';
import {FirebaseGateway} from './FirebaseGateway';
import {createProfileStore, type ProfileStore} from './profileStore';

export interface AccountServices {
  account: AccountService;
  firebase: FirebaseGateway;
  profile: ProfileStore;
}

type AccountCore = Pick<
  CoreServices,
  'clock' | 'connectivity' | 'firebaseConfig' | 'lifecycle' | 'secrets' | 'storage'
>;

/** The read also reveals a moved account. */
async function restoreProfileIfLost({firebase, profile}: AccountServices): Promise<void> {
  const snapshot = await firebase.runRequest(({uid, firestore}) =>
    getDocFromServer(doc(firestore, getProfilePath(uid))),
  );
  // An unreadable local record leaves the default state, which has no display name.
  if (snapshot.exists() && profile.getState().displayName === '') {
    profile.setSynced(profileSchema.parse(snapshot.data()));
  }
}

async function uploadProfile({firebase, profile}: AccountServices): Promise<void> {
  const state = profile.getState();
  const fields = profileSchema.parse(state);
  await firebase.runRequest(({uid, firestore}) =>
    setDoc(doc(firestore, getProfilePath(uid)), fields),
  );
  if (profile.getState() === state) {
    profile.setSynced(fields);
  }
}

function startProfileSync(core: AccountCore, services: AccountServices): Unsubscribe {
  const task = new RetryingTask(core, () =>
    services.profile.getState().isSynced ? restoreProfileIfLost(services) : uploadProfile(services),
  );
  return combineSubscriptions(
    task.start(),
    services.profile.subscribe(({isSynced}) => !isSynced && task.request()),
  );
}

function startPendingDeletion(core: AccountCore, account: AccountService): Unsubscribe {
  const task = new RetryingTask(core, async () => {
    if (account.state.getState().phase === 'deleting') {
      await account.completeDeletion();
    }
  });
  return combineSubscriptions(
    task.start(),
    account.state.subscribe(() => task.request()),
  );
}

export function createAccountServices(
  core: AccountCore,
  {resetLocalData}: {resetLocalData: () => Promise<void>},
): AccountServices & Startable {
  const connection = new FirebaseConnection(core);
  const deviceSecret = new DeviceSecret(core.secrets);
  const profile = createProfileStore(core.storage);
  const account = new AccountService({...core, connection, deviceSecret, profile, resetLocalData});
  const firebase = new FirebaseGateway({account, clock: core.clock, connection, deviceSecret});
  const services = {account, firebase, profile};
  return {
    ...services,
    start: () =>
      combineSubscriptions(
        connection.start(),
        account.runWhileReady(() => startProfileSync(core, services)),
        startPendingDeletion(core, account),
      ),
  };
}
