import {z} from 'zod';
import {notificationSchema} from '../family/notification';

const [driveSchema, aptitudeSchema, watcherLinkedSchema] = notificationSchema.options;

const localFields = {
  id: z.string(),
  /** Epoch milliseconds on the server's clock. */
  createdAt: z.number(),
};

/** A notification document in a form that the phone can store. */
export const feedItemSchema = z.discriminatedUnion('type', [
  driveSchema.extend(localFields),
  aptitudeSchema.extend(localFields),
  watcherLinkedSchema.extend(localFields),
]);
export type FeedItem = z.infer<typeof feedItemSchema>;

/** Skips a document that does not parse, such as a type that a later version introduces. */
export function toFeedItems(documents: readonly {id: string; data(): unknown}[]): FeedItem[] {
  return documents.flatMap(snapshot => {
    const {data} = notificationSchema.safeParse(snapshot.data());
    return data ? [{...data, id: snapshot.id, createdAt: data.createdAt.toMillis()}] : [];
  });
}
