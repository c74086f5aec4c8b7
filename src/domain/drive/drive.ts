import {z} from 'zod';
import {latLngSchema} from '../geo/coordinates';

export const DRIVE_MODES = ['pocket', 'dashcam'] as const;
export type DriveMode = (typeof DRIVE_MODES)[number];

export const EVENT_TYPES = ['hardBrake', 'hardAccel', 'sharpTurn', 'speeding', 'phoneUse'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const eventCountsSchema = z.record(z.enum(EVENT_TYPES), z.int().nonnegative());
export type EventCounts = z.infer<typeof eventCountsSchema>;

export const drivingEventSchema = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  /** Epoch milliseconds at which the event began. */
  at: z.number(),
  /** Null when the drive had no fix yet. */
  position: latLngSchema.nullable(),
  /** Peak g for a manoeuvre; km/h for `speeding` and `phoneUse`. */
  magnitude: z.number(),
});
export type DrivingEvent = z.infer<typeof drivingEventSchema>;

/** What lists show of a finished drive. Times are epoch milliseconds. */
export const driveSchema = z.object({
  id: z.string(),
  mode: z.enum(DRIVE_MODES),
  startedAt: z.number(),
  endedAt: z.number(),
  distanceKm: z.number().nonnegative(),
  /** The part of `distanceKm` that has accelerometer samples. */
  scoredDistanceKm: z.number().nonnegative(),
  score: z.int().min(0).max(100).nullable(),
  eventCounts: eventCountsSchema,
  /** Time without accelerometer samples. */
  missingMotionMs: z.number().nonnegative(),
  /** `restored` marks a shared result that came from another phone, without route or events. */
  endReason: z.enum(['user', 'automatic', 'interrupted', 'restored']),
  startPosition: latLngSchema.nullable(),
  endPosition: latLngSchema.nullable(),
  shared: z.boolean(),
});
export type Drive = z.infer<typeof driveSchema>;

/** The large part of a drive, read only when the drive is opened. */
export const driveDetailSchema = z.object({
  routePolyline: z.string(),
  events: z.array(drivingEventSchema),
});
export type DriveDetail = z.infer<typeof driveDetailSchema>;

/** How a recording ended. A `discarded` drive is too short and is not stored. */
export interface DriveOutcome {
  status: 'done' | 'discarded';
  drive: Drive;
  detail: DriveDetail;
}

export function countEvents(events: readonly {type: EventType}[]): EventCounts {
  const counts = {hardBrake: 0, hardAccel: 0, sharpTurn: 0, speeding: 0, phoneUse: 0};
  for (const {type} of events) {
    counts[type] += 1;
  }
  return counts;
}
