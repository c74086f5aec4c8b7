import {Timestamp} from 'firebase/firestore';
import {z} from 'zod';
import {familyLinkSchema} from '../../domain/family/familyLink';

type FamilyRole = 'driver' | 'watcher';

/** The other party of a family link. */
export const linkedPersonSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(['driver', 'watcher']),
  activationId: z.string(),
  /** At the server's full precision, which the queries for a driver's results need. */
  activatedAt: z.object({seconds: z.int(), nanoseconds: z.int()}),
});
export type LinkedPerson = z.infer<typeof linkedPersonSchema>;

const linkDocumentSchema = familyLinkSchema.extend({
  activatedAt: z.custom<Timestamp>(value => value instanceof Timestamp),
});

/** The party of the link document `data` that has `role`. */
export function toLinkedPerson(data: unknown, role: FamilyRole): LinkedPerson {
  const link = linkDocumentSchema.parse(data);
  const {seconds, nanoseconds} = link.activatedAt;
  return {
    id: link[`${role}Id`],
    name: link[`${role}Name`],
    role,
    activationId: link.activationId,
    activatedAt: {seconds, nanoseconds},
  };
}
