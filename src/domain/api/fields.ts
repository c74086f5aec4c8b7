import {z} from 'zod';

/** The part of a Firestore `Timestamp` that the client SDK and the Admin SDK have in common. */
interface ServerTimestamp {
  toMillis(): number;
}

/** Returns the SDK's own instance, so that a query can use it without rounding. */
export const serverTimestampSchema = z.custom<ServerTimestamp>(
  value => typeof value === 'object' && value !== null && 'toMillis' in value,
  'Expected a Firestore Timestamp',
);

// firestore.rules repeats the limits below.

/** An ID that a phone generates. It is safe as a part of a document ID. */
export const clientIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** Epoch milliseconds on the phone's clock, which can be wrong by any amount. */
export const phoneTimeSchema = z.number().min(0).max(1e13);

export const distanceKmSchema = z.number().min(0).max(10_000);

export const scoreSchema = z.int().min(0).max(100);
