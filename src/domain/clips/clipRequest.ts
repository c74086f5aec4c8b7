import {z} from 'zod';
import {SECOND_MS} from '../units';
import {clipCauseSchema, type ClipCause} from './clip';

export const PRE_TRIGGER_MS = 15 * SECOND_MS;
export const POST_TRIGGER_MS = 15 * SECOND_MS;
/** Covers the error of a segment's measured start, so that its video reaches the clip's end. */
export const CLIP_END_MARGIN_MS = 500;
const MIN_CLIP_INTERVAL_MS = 30 * SECOND_MS;

/** A clip to write from the segments. Times are on the session's monotonic clock. */
export const clipRequestSchema = z.object({
  clipId: z.string(),
  cause: clipCauseSchema,
  /** The moment that the player marks. */
  triggerMs: z.number(),
  startMs: z.number(),
  endMs: z.number(),
  /** Increments when a later trigger changes the request, which then is written again. */
  revision: z.int(),
  /** 0 until the first write. */
  writtenRevision: z.int(),
});
export type ClipRequest = z.infer<typeof clipRequestSchema>;

export function createClipRequest(
  clipId: string,
  cause: ClipCause,
  triggerMs: number,
): ClipRequest {
  return {
    clipId,
    cause,
    triggerMs,
    startMs: triggerMs - PRE_TRIGGER_MS,
    endMs: triggerMs + POST_TRIGGER_MS,
    revision: 1,
    writtenRevision: 0,
  };
}

export function isWritten(request: ClipRequest): boolean {
  return request.writtenRevision === request.revision;
}

/** When the video of `request` is complete. */
export function getDueMs(request: ClipRequest): number {
  return request.endMs + CLIP_END_MARGIN_MS;
}

/** Until then a trigger joins `request` and starts no second clip. */
export function getCooldownEndMs(request: ClipRequest): number {
  return request.startMs + PRE_TRIGGER_MS + MIN_CLIP_INTERVAL_MS;
}

function calculateChanges(
  request: ClipRequest,
  cause: ClipCause,
  triggerMs: number,
): Partial<ClipRequest> | null {
  const {trigger, event} = request.cause;
  if (cause.trigger === 'impact') {
    const endMs = Math.max(request.endMs, triggerMs + POST_TRIGGER_MS);
    // The first impact becomes the marked moment.
    return trigger === 'impact' ? {endMs} : {endMs, triggerMs, cause: {...cause, event}};
  }
  if (cause.trigger === 'manual') {
    return trigger === 'auto' ? {cause: {...request.cause, trigger: 'manual'}} : null;
  }
  const showsEvent = triggerMs >= request.startMs && triggerMs < request.endMs;
  return event === null && showsEvent ? {cause: {...request.cause, event: cause.event}} : null;
}

/** Applies a trigger that falls in the cooldown of `request`. */
export function mergeTrigger(
  request: ClipRequest,
  cause: ClipCause,
  triggerMs: number,
): ClipRequest {
  const changes = calculateChanges(request, cause, triggerMs);
  return changes === null ? request : {...request, ...changes, revision: request.revision + 1};
}

/** Has the effect of Save Clip: an `auto` clip becomes `manual`. */
export function protectRequest(request: ClipRequest): ClipRequest {
  return mergeTrigger(request, {...request.cause, trigger: 'manual'}, request.triggerMs);
}
