import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/v2/https';
import type {ErrorReason} from '../../../src/domain/api/errorReasons';

const ERROR_CODES: Record<ErrorReason, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  signedOut: 'unauthenticated',
  accountMoved: 'permission-denied',
  accountDeleted: 'permission-denied',
  rateLimited: 'resource-exhausted',
  profileRequired: 'failed-precondition',
  unknownCode: 'not-found',
  ownCode: 'failed-precondition',
  usedCode: 'failed-precondition',
  expiredCode: 'failed-precondition',
  alreadyLinked: 'already-exists',
  familyFull: 'failed-precondition',
  phoneHasAccount: 'failed-precondition',
};

/** An error whose `reason` the app reads with `getErrorReason`. */
export class Refusal extends HttpsError {
  constructor(reason: ErrorReason, message = `Request refused: ${reason}`) {
    super(ERROR_CODES[reason], message, {reason});
  }
}
