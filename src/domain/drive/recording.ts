import {z} from 'zod';
import {latLngSchema} from '../geo/coordinates';
import {encodePolyline} from '../geo/polyline';
import {MINUTE_MS, SECOND_MS} from '../units';
import {countEvents, driveSchema, drivingEventSchema, type DriveOutcome} from './drive';
import {calculateScore} from './scoring';

const MIN_DISTANCE_KM = 1;
const MIN_DURATION_MS = 3 * MINUTE_MS;
/** A final brake can begin just after the last fix at driving speed. */
const EVENT_GRACE_MS = 2 * SECOND_MS;

const totalsSchema = driveSchema.pick({
  endedAt: true,
  distanceKm: true,
  scoredDistanceKm: true,
  missingMotionMs: true,
  endPosition: true,
});
/** What a drive amounts to if it ends at `endedAt`. */
export type DriveTotals = z.infer<typeof totalsSchema>;

const routePointSchema = latLngSchema.extend({at: z.number()});
export type RoutePoint = z.infer<typeof routePointSchema>;

export const recordingSchema = z.object({
  summary: driveSchema
    .pick({id: true, mode: true, startedAt: true, endReason: true})
    .extend(totalsSchema.shape),
  route: z.array(routePointSchema),
  events: z.array(drivingEventSchema),
});
/** A drive before scoring. `route` and `events` can extend beyond `summary.endedAt`. */
export type Recording = z.infer<typeof recordingSchema>;

/** Joins consecutive parts of one recording. An event that is listed again replaces the earlier. */
export function joinRecordings(parts: readonly Recording[]): Recording {
  const events = parts.flatMap(part => part.events);
  return {
    summary: parts[parts.length - 1].summary,
    route: parts.flatMap(part => part.route),
    events: [...new Map(events.map(event => [event.id, event])).values()],
  };
}

/** Cuts off the tail, scores the drive and applies the short-drive rule. */
export function createOutcome(recording: Recording): DriveOutcome {
  const {summary} = recording;
  const {startedAt, endedAt, distanceKm, scoredDistanceKm, endPosition} = summary;
  const events = recording.events
    .filter(event => event.at <= endedAt + EVENT_GRACE_MS)
    .sort((a, b) => a.at - b.at);
  const route = recording.route
    .filter(point => point.at < endedAt)
    .map(({lat, lng}) => ({lat, lng}))
    .concat(endPosition ?? []);
  const eventCounts = countEvents(events);
  const isTooShort = distanceKm < MIN_DISTANCE_KM || endedAt - startedAt < MIN_DURATION_MS;
  return {
    status: isTooShort ? 'discarded' : 'done',
    drive: {
      ...summary,
      score: isTooShort ? null : calculateScore(eventCounts, scoredDistanceKm),
      eventCounts,
      startPosition: route[0] ?? null,
      shared: false,
    },
    detail: {routePolyline: encodePolyline(route), events},
  };
}
