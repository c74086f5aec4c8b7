import {z} from 'zod';

const errorReasonSchema = z.enum([
  /** The request does not match the callable's schema. */
  'invalidRequest',
  /** The request has no ID token. */
  'signedOut',
  /** The account was transferred to another phone. */
  'accountMoved',
  /** The account does not exist or is being deleted. */
  'accountDeleted',
  'rateLimited',
  /** The caller's profile has not reached the server yet. */
  'profileRequired',
  /** No such invite or transfer code. A used or replaced transfer code is unknown too. */
  'unknownCode',
  /** The invite or transfer code belongs to the caller's account. */
  'ownCode',
  'usedCode',
  /** The invite code is older than 24 hours, or a newer one has revoked it. */
  'expiredCode',
  'alreadyLinked',
  /** The driver has `MAX_WATCHER_COUNT` watchers. */
  'familyFull',
  /** The transfer would delete this phone's account, and `replaceAccount` is false. */
  'phoneHasAccount',
]);
export type ErrorReason = z.infer<typeof errorReasonSchema>;

const refusalSchema = z.object({details: z.object({reason: errorReasonSchema})});

/** Why a callable refused. Null for any other failure, such as a lost connection. */
export function getErrorReason(error: unknown): ErrorReason | null {
  return refusalSchema.safeParse(error).data?.details.reason ?? null;
}
