import {z} from 'zod';
import {countEvents, EVENT_TYPES, type EventCounts} from '../drive/drive';
import {aptitudeSummarySchema, driveSummarySchema} from '../family/sharedResults';
import {sum} from '../math';
import {DAY_MS} from '../units';

/** The drives in the chart and the list of a watched driver. */
export const RECENT_DRIVE_COUNT = 10;

const STALE_AFTER_MS = 7 * DAY_MS;

/** What a watcher has of one driver. Both lists are newest first. */
export const driverResultsSchema = z.object({
  drives: z.array(driveSummarySchema),
  aptitudeResults: z.array(aptitudeSummarySchema),
  /** Epoch milliseconds on the server's clock; null without a result. */
  lastSharedAt: z.number().nullable(),
});
export type DriverResults = z.infer<typeof driverResultsSchema>;

/** True when an old score could be mistaken for a current one. */
export function isStale(lastSharedAt: number, now: number): boolean {
  return now - lastSharedAt >= STALE_AFTER_MS;
}

export function sumEventCounts(drives: readonly {eventCounts: EventCounts}[]): EventCounts {
  const totals = countEvents([]);
  for (const type of EVENT_TYPES) {
    totals[type] = sum(drives.map(drive => drive.eventCounts[type]));
  }
  return totals;
}
