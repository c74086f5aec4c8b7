import {z} from 'zod';
import {inviteCodeSchema, transferCodeSchema} from '../account/codes';
import type {Profile} from '../account/profile';
import {type TrophyState, trophyDriveSchema} from '../trophies/trophies';
import {clientIdSchema} from './fields';

export const FUNCTIONS_REGION = 'asia-northeast1';

export const DEVICE_SECRET_BYTE_COUNT = 32;
export const MAX_DRIVES_PER_SUBMISSION = 50;

/** Lowercase hexadecimal. */
const deviceSecretSchema = z
  .string()
  .regex(new RegExp(`^[0-9a-f]{${DEVICE_SECRET_BYTE_COUNT * 2}}$`));

/**
 * A request with `deviceSecret` needs no ID token; the others need one. A repeated request has
 * the same response and no further effect, so a retry keeps its `requestId`.
 */
export const REQUEST_SCHEMAS = {
  signIn: z.strictObject({
    deviceSecret: deviceSecretSchema,
    /** True only for the sign-in button. When false, an unknown secret is `accountDeleted`. */
    createAccount: z.boolean(),
  }),
  /** Replaces the account's previous transfer code. */
  issueTransferCode: z.strictObject({deviceSecret: deviceSecretSchema, requestId: clientIdSchema}),
  redeemTransferCode: z.strictObject({
    /** The secret that this phone has already stored, with or without an account. */
    deviceSecret: deviceSecretSchema,
    code: transferCodeSchema,
    /** Confirms the deletion of the account that `deviceSecret` has now. */
    replaceAccount: z.boolean(),
  }),
  /** Succeeds for an account that is missing or already being deleted. */
  deleteAccount: z.strictObject({deviceSecret: deviceSecretSchema}),
  /** Revokes the driver's pending invite code. */
  createInviteCode: z.strictObject({requestId: clientIdSchema}),
  redeemInviteCode: z.strictObject({code: inviteCodeSchema}),
  /** With no drives, it only reads the state. */
  awardTrophies: z.strictObject({
    /** Generated with the phone's queue, so that `sequenceNumber` can restart on a new install. */
    queueId: clientIdSchema,
    drives: z
      .array(trophyDriveSchema.extend({sequenceNumber: z.int().positive()}))
      .max(MAX_DRIVES_PER_SUBMISSION),
  }),
};

export interface SignInResponse {
  uid: string;
  /** For `signInWithCustomToken`. It carries the `credentialVersion` claim. */
  customToken: string;
  /** Null until the profile form has been saved. */
  profile: Profile | null;
}

interface Responses {
  signIn: SignInResponse;
  issueTransferCode: {code: string};
  redeemTransferCode: SignInResponse;
  deleteAccount: null;
  /** `expiresAt` is epoch milliseconds on the server's clock. */
  createInviteCode: {code: string; expiresAt: number};
  redeemInviteCode: {driverId: string; driverName: string};
  awardTrophies: TrophyState;
}

export type CallableName = keyof typeof REQUEST_SCHEMAS;
export type CallableRequest<Name extends CallableName> = z.infer<(typeof REQUEST_SCHEMAS)[Name]>;
export type CallableResponse<Name extends CallableName> = Responses[Name];
