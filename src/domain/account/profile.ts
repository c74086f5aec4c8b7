import {z} from 'zod';
import {normalizeDisplayName, normalizePhoneNumber} from './inputNormalization';

// firestore.rules repeats these two limits.
/** In UTF-16 code units, as `TextInput`'s `maxLength` counts. */
export const MAX_DISPLAY_NAME_LENGTH = 40;
const PHONE_NUMBER_PATTERN = /^[+#*]?[0-9]{3,15}$/;

const displayNameSchema = z
  .string()
  .min(1, 'required')
  .refine(name => name.length <= MAX_DISPLAY_NAME_LENGTH, 'tooLong');

const phoneNumberSchema = z.string().regex(PHONE_NUMBER_PATTERN, 'invalidPhoneNumber').nullable();

/** The document `users/{uid}`. */
export const profileSchema = z.object({
  displayName: displayNameSchema,
  insurerPhone: phoneNumberSchema,
  agentPhone: phoneNumberSchema,
  roadServicePhone: phoneNumberSchema,
  shareByDefault: z.boolean(),
  spotAlerts: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

const phoneNumberInputSchema = z
  .string()
  .transform(text => normalizePhoneNumber(text) || null)
  .pipe(phoneNumberSchema);

/** Typed text to profile fields. Messages are `required`, `tooLong` and `invalidPhoneNumber`. */
export const profileFormSchema = z.object({
  displayName: z.string().transform(normalizeDisplayName).pipe(displayNameSchema),
  insurerPhone: phoneNumberInputSchema,
  agentPhone: phoneNumberInputSchema,
  roadServicePhone: phoneNumberInputSchema,
});
