import {z} from 'zod';
import {serverTimestampSchema} from '../api/fields';

export const MAX_WATCHER_COUNT = 5;

/** The document `familyLinks/{driverId}_{watcherId}`. It exists only while the link is active. */
export const familyLinkSchema = z.object({
  driverId: z.string(),
  driverName: z.string(),
  watcherId: z.string(),
  watcherName: z.string(),
  /** Differs each time the same two people link. */
  activationId: z.string(),
  /** The watcher can read the results whose `sharedAt` is this or later. */
  activatedAt: serverTimestampSchema,
});
export type FamilyLink = z.infer<typeof familyLinkSchema>;
