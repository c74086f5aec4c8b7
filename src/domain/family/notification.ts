import {z} from 'zod';
import {scoreSchema, serverTimestampSchema} from '../api/fields';
import {APTITUDE_GRADES} from '../aptitude/aptitudeResult';

const commonFields = {
  /** The driver of a result, or the new watcher. */
  senderId: z.string(),
  /** The display name at `createdAt`. The family link has the current one. */
  senderName: z.string(),
  /** The `activationId` of the link that the notification came through. */
  activationId: z.string(),
  createdAt: serverTimestampSchema,
};

/** A document of `users/{uid}/notifications`. There is one per recipient and `resultId`. */
export const notificationSchema = z.discriminatedUnion('type', [
  z.object({
    ...commonFields,
    type: z.literal('drive'),
    resultId: z.string(),
    score: scoreSchema.nullable(),
    distanceKm: z.number(),
  }),
  z.object({
    ...commonFields,
    type: z.literal('aptitude'),
    resultId: z.string(),
    grade: z.enum(APTITUDE_GRADES),
  }),
  z.object({...commonFields, type: z.literal('watcherLinked')}),
]);
