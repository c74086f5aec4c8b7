import type {Firestore} from 'firebase/firestore';
import type {CallableName, CallableRequest, CallableResponse} from '../../domain/api/callables';
import {getErrorReason} from '../../domain/api/errorReasons';
import type {Clock} from '../../ports/Clock';
import {ConnectionError, isPermissionDenied} from '../firebase/connectionErrors';
import type {FirebaseConnection} from '../firebase/FirebaseConnection';
import {withDeadline} from '../firebase/withDeadline';
import type {AccountService} from './AccountService';
import type {AccountState} from './accountState';
import type {DeviceSecret} from './DeviceSecret';

export interface Session {
  uid: string;
  firestore: Firestore;
}

interface FirebaseGatewayOptions {
  account: AccountService;
  clock: Clock;
  connection: FirebaseConnection;
  deviceSecret: DeviceSecret;
}

const ACCESS_REFUSALS = ['signedOut', 'accountMoved', 'accountDeleted'];

/**
 * The server, as the signed-in user. A request rejects with `ConnectionError` while offline, after
 * its deadline, unless the phase is `ready`, and when the account changes or the services stop
 * before it completes.
 */
export class FirebaseGateway {
  constructor(private readonly options: FirebaseGatewayOptions) {}

  /** Signs in again when Auth has no user, and reports a refusal through `reportError`. */
  async runRequest<Result>(request: (session: Session) => Promise<Result>): Promise<Result> {
    try {
      return await withDeadline(this.options.clock, this.runSignedIn(request));
    } catch (error) {
      this.reportError(error);
      throw error;
    }
  }

  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>> {
    return this.runRequest(() => this.options.connection.callFunction(name, request));
  }

  /** For listeners. The session is valid until the enclosing `runWhileReady` callback stops. */
  getSession(): Promise<Session> {
    return this.runRequest(async session => session);
  }

  /** Takes any error of a listener. A refusal can mean that the account has moved or is deleted. */
  reportError(error: unknown): void {
    const {account} = this.options;
    const isRefusal =
      isPermissionDenied(error) || ACCESS_REFUSALS.includes(getErrorReason(error) ?? '');
    if (isRefusal && account.state.getState().phase === 'ready') {
      // The outcome is the account's phase. After a failure, the next refusal asks again.
      account.renewSession().catch(() => undefined);
    }
  }

  private async runSignedIn<Result>(
    request: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    const {account, connection, deviceSecret} = this.options;
    const stateAtStart = account.state.getState();
    const {phase, uid} = stateAtStart;
    if (phase !== 'ready' || uid === null) {
      throw new ConnectionError('cancelled');
    }
    // The first request follows the launch, so the secret is cached before the screen locks.
    await deviceSecret.read();
    this.assertUnchanged(stateAtStart);
    if ((await connection.getSignedInUid()) !== uid) {
      this.assertUnchanged(stateAtStart);
      await account.renewSession();
    }
    this.assertUnchanged(stateAtStart);
    const result = await connection.runInFirestore(firestore => request({uid, firestore}));
    this.assertUnchanged(stateAtStart);
    return result;
  }

  private assertUnchanged(expectedState: AccountState): void {
    if (this.options.account.state.getState() !== expectedState) {
      throw new ConnectionError('cancelled');
    }
  }
}
