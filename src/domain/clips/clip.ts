import {z} from 'zod';
import {EVENT_TYPES, type DrivingEvent} from '../drive/drive';
import {latLngSchema} from '../geo/coordinates';
import {sum} from '../math';

/** Why, when and where a clip was saved. */
export const clipCauseSchema = z.object({
  /** `interrupted` marks the last video of a drive that ended with the death of the process. */
  trigger: z.enum(['auto', 'manual', 'impact', 'interrupted']),
  event: z.object({id: z.string(), type: z.enum(EVENT_TYPES)}).nullable(),
  /** Epoch milliseconds. */
  triggeredAt: z.number(),
  position: latLngSchema.nullable(),
});
export type ClipCause = z.infer<typeof clipCauseSchema>;

export const clipSchema = clipCauseSchema.extend({
  id: z.string(),
  driveId: z.string(),
  durationMs: z.number().nonnegative(),
  /** The position of the trigger in the video. Null when that moment was not recorded. */
  triggerOffsetMs: z.number().nonnegative().nullable(),
  sizeBytes: z.number().nonnegative(),
});
export type Clip = z.infer<typeof clipSchema>;

export function getClipFileName(clipId: string): string {
  return `clip-${clipId}.mp4`;
}

/** Null for a file that is not a clip. */
export function parseClipId(fileName: string): string | null {
  return /^clip-(.+)\.mp4$/.exec(fileName)?.[1] ?? null;
}

/** A protected clip is removed by the user alone. What interrupted a drive may have been a crash. */
export function isProtected({trigger}: Pick<ClipCause, 'trigger'>): boolean {
  return trigger !== 'auto';
}

export function calculateTotalBytes(clips: readonly Clip[]): number {
  return sum(clips.map(clip => clip.sizeBytes));
}

function showsTime({triggeredAt, triggerOffsetMs, durationMs}: Clip, time: number): boolean {
  if (triggerOffsetMs === null) {
    return false;
  }
  const startedAt = triggeredAt - triggerOffsetMs;
  return time >= startedAt && time < startedAt + durationMs;
}

/** The clip that `event` triggered, or else one that shows its moment. */
export function findClipOfEvent(
  clips: readonly Clip[],
  event: Pick<DrivingEvent, 'id' | 'at'>,
): Clip | null {
  return (
    clips.find(clip => clip.event?.id === event.id) ??
    clips.find(clip => showsTime(clip, event.at)) ??
    null
  );
}
