import {v4 as createUuid} from 'uuid';
import type {Profile} from '../../domain/account/profile';
import type {SignInResponse} from '../../domain/api/callables';
import {getErrorReason} from '../../domain/api/errorReasons';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {CoreServices} from '../CoreServices';
import type {FirebaseConnection} from '../firebase/FirebaseConnection';
import {withDeadline} from '../firebase/withDeadline';
import type {PersistedStore, ReadonlyStore} from '../storage/persistedStore';
import {type AccountState, createAccountStateStore, type ReadyAccount} from './accountState';
import type {DeviceSecret} from './DeviceSecret';
import type {ProfileStore} from './profileStore';

interface AccountServiceOptions extends Pick<CoreServices, 'clock' | 'storage'> {
  connection: FirebaseConnection;
  deviceSecret: DeviceSecret;
  profile: ProfileStore;
  resetLocalData: () => Promise<void>;
}

function getAccessLossReason(error: unknown): AccountState['accessLossReason'] {
  const reason = getErrorReason(error);
  return reason === 'accountMoved' || reason === 'accountDeleted' ? reason : null;
}

/** The phone's relation to its account: sign-in, transfer and deletion. */
export class AccountService {
  readonly state: ReadonlyStore<AccountState>;

  private readonly store: PersistedStore<AccountState>;
  private pendingRenewal: Promise<void> | null = null;

  constructor(private readonly options: AccountServiceOptions) {
    this.store = createAccountStateStore(options.storage);
    this.state = this.store;
  }

  /** Runs `start` while the phase is `ready`, and anew when `uid` or `restoreId` changes. */
  runWhileReady(start: (account: ReadyAccount) => Unsubscribe): Unsubscribe {
    let stop: Unsubscribe | null = null;
    const restart = ({phase, uid, restoreId}: AccountState): void => {
      stop?.();
      stop = phase === 'ready' && uid !== null ? start({uid, restoreId}) : null;
    };
    restart(this.state.getState());
    const unsubscribe = this.state.subscribe(restart);
    return () => {
      unsubscribe();
      stop?.();
    };
  }

  /** A response after the deadline unlocks nothing; the next attempt finds the same account. */
  async signIn(): Promise<void> {
    this.joinAccount(await this.authenticate(this.requestOwnAccount()));
  }

  completeProfile(fields: Omit<Profile, 'shareByDefault' | 'spotAlerts'>): void {
    this.options.profile.update({...fields, shareByDefault: false});
    this.store.update({phase: 'ready'});
  }

  /** The same `requestId` gives the same code; a new one revokes the previous code. */
  async issueTransferCode(requestId: string): Promise<string> {
    const {clock, connection} = this.options;
    const deviceSecret = await this.requireDeviceSecret();
    const request = connection.callFunction('issueTransferCode', {deviceSecret, requestId});
    return (await withDeadline(clock, this.detectAccessLoss(request))).code;
  }

  /** Rejects with `phoneHasAccount` unless `replaceAccount` confirms that account's deletion. */
  async redeemTransferCode(code: string, replaceAccount = false): Promise<void> {
    const {connection} = this.options;
    const deviceSecret = await this.options.deviceSecret.readOrCreate();
    const request = {deviceSecret, code, replaceAccount};
    this.joinAccount(
      await this.authenticate(connection.callFunction('redeemTransferCode', request)),
    );
  }

  /** Signs in again from the device secret, which also reveals a moved or deleted account. */
  renewSession(): Promise<void> {
    this.pendingRenewal ??= this.signInAgain().finally(() => {
      this.pendingRenewal = null;
    });
    return this.pendingRenewal;
  }

  /** Leaves the `moved` phase for Welcome and keeps the local data. */
  startOver(): void {
    this.store.update({phase: 'signedOut', accessLossReason: null});
  }

  /** Erases this phone and leaves the server as it is. */
  eraseLocalData(): Promise<void> {
    // A running Auth could store its tokens again after the secrets are cleared.
    this.options.connection.disconnect();
    return this.options.resetLocalData();
  }

  /** Stores the decision, so that a restart resumes it. */
  requestDeletion(): void {
    // The `deleting` phase starts `completeDeletion`, whose request needs a new Firebase app.
    this.options.connection.disconnect();
    this.store.update({phase: 'deleting'});
  }

  /** Does not sign in, because a custom token would recreate the deleted Auth user. */
  async completeDeletion(): Promise<void> {
    const {clock, connection} = this.options;
    const deviceSecret = await this.options.deviceSecret.read();
    // The secret is missing when an earlier attempt ended while it was erasing the phone.
    if (deviceSecret !== null) {
      const request = connection.callFunction('deleteAccount', {deviceSecret});
      await withDeadline(clock, this.detectAccessLoss(request));
    }
    await this.eraseLocalData();
  }

  private async requestOwnAccount(): Promise<SignInResponse> {
    const {connection, deviceSecret} = this.options;
    const requestAccount = (secret: string): Promise<SignInResponse> =>
      connection.callFunction('signIn', {deviceSecret: secret, createAccount: true});
    try {
      return await requestAccount(await deviceSecret.readOrCreate());
    } catch (error) {
      if (getAccessLossReason(error) === null) {
        throw error;
      }
      // The stored secret belongs to an account that has left this phone.
      return requestAccount(await deviceSecret.replace());
    }
  }

  private async signInAgain(): Promise<void> {
    const stateAtStart = this.state.getState();
    const deviceSecret = await this.requireDeviceSecret();
    const request = this.options.connection.callFunction('signIn', {
      deviceSecret,
      createAccount: false,
    });
    const response = await this.authenticate(this.detectAccessLoss(request));
    // Another uid means that a transfer to this phone succeeded and its response was lost.
    if (response.uid !== stateAtStart.uid && this.state.getState() === stateAtStart) {
      this.joinAccount(response);
    }
  }

  /** One deadline covers the callable and the token exchange. */
  private authenticate(request: Promise<SignInResponse>): Promise<SignInResponse> {
    const {clock, connection} = this.options;
    const exchangeToken = async (response: SignInResponse): Promise<SignInResponse> => {
      await connection.signIn(response.customToken);
      return response;
    };
    return withDeadline(clock, request.then(exchangeToken));
  }

  private joinAccount({uid, profile}: SignInResponse): void {
    if (profile) {
      this.options.profile.setSynced(profile);
    }
    this.store.update({
      phase: profile ? 'ready' : 'needsProfile',
      uid,
      restoreId: profile ? createUuid() : null,
      accessLossReason: null,
    });
  }

  private async requireDeviceSecret(): Promise<string> {
    const deviceSecret = await this.options.deviceSecret.read();
    if (deviceSecret === null) {
      this.recordAccessLoss('accountDeleted');
      throw new Error('The secret store holds no device secret');
    }
    return deviceSecret;
  }

  /** A refusal counts only if no transfer has given this phone an account in the meantime. */
  private async detectAccessLoss<Response>(request: Promise<Response>): Promise<Response> {
    const stateAtStart = this.state.getState();
    try {
      return await request;
    } catch (error) {
      const reason = getAccessLossReason(error);
      if (reason !== null && this.state.getState() === stateAtStart) {
        this.recordAccessLoss(reason);
      }
      throw error;
    }
  }

  private recordAccessLoss(accessLossReason: AccountState['accessLossReason']): void {
    this.store.update({phase: 'moved', accessLossReason});
    this.options.connection.disconnect();
  }
}
