import {getErrorReason} from '../../domain/api/errorReasons';

const EXPLAINED_REASONS = [
  'unknownCode',
  'ownCode',
  'usedCode',
  'expiredCode',
  'alreadyLinked',
  'familyFull',
  'rateLimited',
  'profileRequired',
] as const;

/** A key of the `family.errors` messages. */
export type InviteError = (typeof EXPLAINED_REASONS)[number] | 'unreachable';

export function toInviteError(error: unknown): InviteError {
  const reason = getErrorReason(error);
  return EXPLAINED_REASONS.find(explainedReason => explainedReason === reason) ?? 'unreachable';
}
