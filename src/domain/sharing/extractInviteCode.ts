import {CODE_ALPHABET, INVITE_CODE_LENGTH} from '../account/codes';
import {normalizeCode} from '../account/inputNormalization';

const CODE_PATTERN = new RegExp(`\\b[${CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}\\b`);

/** The code in typed or pasted text. Messaging apps copy the whole invitation, not the code. */
export function extractInviteCode(text: string): string {
  return CODE_PATTERN.exec(text)?.[0] ?? normalizeCode(text).slice(0, INVITE_CODE_LENGTH);
}
