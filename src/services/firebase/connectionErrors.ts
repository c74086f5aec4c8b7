import {z} from 'zod';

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

const codedErrorSchema = z.object({code: z.string()});

/** Not `instanceof FirebaseError`: a bundle can hold both the ESM and the CommonJS class. */
function getErrorCode(error: unknown): string {
  return codedErrorSchema.safeParse(error).data?.code ?? '';
}

/** Whether the same request can succeed later. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ConnectionError || CONNECTION_ERROR_CODES.includes(getErrorCode(error));
}

/** Whether a Firestore rule refused the request. */
export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}
