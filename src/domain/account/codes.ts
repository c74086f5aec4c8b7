import {z} from 'zod';
import {normalizeCode} from './inputNormalization';

/** Digits and capitals without 0, O, 1, I and L, which are easily confused. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const INVITE_CODE_LENGTH = 6;
export const TRANSFER_CODE_LENGTH = 16;

/** Normalizes typed text. The first issue's message is `wrongLength` or `invalidCharacter`. */
function createCodeSchema(length: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeCode)
    .length(length, 'wrongLength')
    .regex(new RegExp(`^[${CODE_ALPHABET}]*$`), 'invalidCharacter');
}

export const inviteCodeSchema = createCodeSchema(INVITE_CODE_LENGTH);
export const transferCodeSchema = createCodeSchema(TRANSFER_CODE_LENGTH);
