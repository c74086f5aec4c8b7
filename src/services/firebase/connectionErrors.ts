import {FirebaseError} from 'firebase/app';

/** The request was not sent, or its outcome is unknown. */
export class ConnectionError extends Error {
  constructor(readonly kind: 'offline' | 'timeout' | 'cancelled') {
    super(`The server request did not complete: ${kind}`);
  }
}

/** The Functions SDK reports a failed connection as `internal`. */
const CONNECTION_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/cancelled',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'unavailable',
];

/** Whether the same request can succeed later. */
export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof FirebaseError && CONNECTION_ERROR_CODES.includes(error.code))
  );
}

/** Whether a Firestore rule refused the request. */
export function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}
