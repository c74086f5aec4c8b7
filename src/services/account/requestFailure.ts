import {getErrorReason} from '../../domain/api/errorReasons';
import {ConnectionError, isConnectionError} from '../firebase/connectionErrors';
import {KeystoreError} from './DeviceSecret';

/** Why a sign-in or transfer request failed, as far as it changes what the user should do. */
export type RequestFailure =
  'offline' | 'timeout' | 'unreachable' | 'keystore' | 'rateLimited' | 'refused';

export function classifyRequestFailure(error: unknown): RequestFailure {
  if (error instanceof ConnectionError && error.kind !== 'cancelled') {
    return error.kind;
  }
  if (isConnectionError(error)) {
    return 'unreachable';
  }
  if (error instanceof KeystoreError) {
    return 'keystore';
  }
  return getErrorReason(error) === 'rateLimited' ? 'rateLimited' : 'refused';
}
