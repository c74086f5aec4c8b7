import {SECOND_MS} from '../units';
import {CLIP_END_MARGIN_MS, getDueMs, POST_TRIGGER_MS, type ClipRequest} from './clipRequest';

const SEGMENT_MS = 20 * SECOND_MS;
/** Unconfirmed crossings on a rough road postpone a rotation up to this segment length. */
export const MAX_POSTPONED_SEGMENT_MS = 70 * SECOND_MS;
/** The camera's own limit: a trigger at the end of a postponed segment still fits. */
export const MAX_SEGMENT_MS = 90 * SECOND_MS;
/** Android reports an error for a recording that stops before its first keyframe. */
const MIN_SEGMENT_MS = SECOND_MS;
/** Leaves the camera 0.5 s to finalize the file within 2 s of the impact. */
const IMPACT_ROTATION_DELAY_MS = 1500;

interface RotationInputs {
  requests: readonly ClipRequest[];
  /** The latest threshold crossing that could still become a trigger. */
  crossingMs: number | null;
  impactTimesMs: readonly number[];
}

/** When to stop the segment that began at `segmentStartMs`. All times are monotonic. */
export function calculateRotationMs(segmentStartMs: number, inputs: RotationInputs): number {
  const {requests, crossingMs, impactTimesMs} = inputs;
  const impactMs = impactTimesMs.find(timeMs => timeMs >= segmentStartMs);
  if (impactMs !== undefined) {
    // An unfinished file does not survive a power loss, which is worse than a gap.
    return impactMs + IMPACT_ROTATION_DELAY_MS;
  }
  const clipEndsMs = requests.filter(request => request.endMs > segmentStartMs).map(getDueMs);
  const dueMs = clipEndsMs.length > 0 ? Math.max(...clipEndsMs) : segmentStartMs + SEGMENT_MS;
  const postponedMs = Math.min(
    (crossingMs ?? -Infinity) + POST_TRIGGER_MS + CLIP_END_MARGIN_MS,
    segmentStartMs + MAX_POSTPONED_SEGMENT_MS,
  );
  return Math.max(dueMs, postponedMs, segmentStartMs + MIN_SEGMENT_MS);
}
