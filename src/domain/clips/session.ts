import {z} from 'zod';
import {latLngSchema} from '../geo/coordinates';
import {sum} from '../math';
import {SECOND_MS} from '../units';
import {isProtected, type Clip} from './clip';
import {
  clipRequestSchema,
  createClipRequest,
  getCooldownEndMs,
  getDueMs,
  isWritten,
  POST_TRIGGER_MS,
  protectRequest,
  type ClipRequest,
} from './clipRequest';
import {MAX_POSTPONED_SEGMENT_MS, MAX_SEGMENT_MS} from './rotation';

const BUFFER_MS = 20 * SECOND_MS;
/** An event that is reported later than this after it began triggers no clip. */
export const MAX_TRIGGER_DELAY_MS = 15 * SECOND_MS;
/** Less video than this after the last clip's end is not worth another clip. */
const MIN_LEFTOVER_MS = 2 * SECOND_MS;

const segmentSchema = z.object({
  fileName: z.string(),
  startMs: z.number(),
  /** Null while the camera writes the file. */
  endMs: z.number().nullable(),
  /** Whether the camera reported the file as complete. */
  isFinalized: z.boolean(),
});
export type Segment = z.infer<typeof segmentSchema>;

/** The video of one dashcam drive that is not a clip yet. Times are on the monotonic clock. */
export const sessionSchema = z.object({
  driveId: z.string(),
  /** Added to a monotonic time, it gives epoch milliseconds. */
  epochOffsetMs: z.number(),
  lastPosition: latLngSchema.nullable(),
  segments: z.array(segmentSchema),
  requests: z.array(clipRequestSchema),
  isEnded: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

function overlaps(segment: Segment, startMs: number, endMs: number): boolean {
  return segment.startMs < endMs && (segment.endMs ?? Infinity) > startMs;
}

export function hasVideoSince(session: Session, startMs: number): boolean {
  return session.segments.some(segment => overlaps(segment, startMs, Infinity));
}

/** How much of the last 20 s is on disk. */
export function calculateBufferedMs(session: Session, nowMs: number): number {
  return sum(
    session.segments.map(({startMs, endMs}) =>
      Math.max((endMs ?? nowMs) - Math.max(startMs, nowMs - BUFFER_MS), 0),
    ),
  );
}

/** Includes earlier segments, which stand in when the one that holds the trigger is lost. */
export function selectSegments(session: Session, request: ClipRequest): Segment[] {
  return session.segments.filter(segment =>
    overlaps(segment, request.startMs - MAX_POSTPONED_SEGMENT_MS, request.endMs),
  );
}

/** The requests whose video is complete and not written yet. */
export function selectDueRequests(session: Session, nowMs: number): ClipRequest[] {
  return session.requests.filter(
    request =>
      !isWritten(request) &&
      (session.isEnded || nowMs >= getDueMs(request)) &&
      selectSegments(session, request).every(segment => segment.endMs !== null),
  );
}

/** Drops the requests that no trigger can change any more, and the segments that nothing needs. */
export function pruneSession(session: Session, nowMs: number): Session {
  const requests = session.requests.filter(
    request => !isWritten(request) || nowMs < getCooldownEndMs(request) + MAX_TRIGGER_DELAY_MS,
  );
  // An impact at the end of the cooldown would extend a request this far.
  const requestedSegments = requests.flatMap(request =>
    selectSegments(session, {...request, endMs: getCooldownEndMs(request) + POST_TRIGGER_MS}),
  );
  const latestEndMs = Math.max(...session.segments.map(segment => segment.endMs ?? -Infinity));
  const segments = session.segments.filter(
    segment =>
      overlaps(segment, latestEndMs - BUFFER_MS, Infinity) || requestedSegments.includes(segment),
  );
  return {...session, requests, segments};
}

export function isSessionComplete({isEnded, requests, segments}: Session): boolean {
  return isEnded && requests.every(isWritten) && segments.every(({endMs}) => endMs !== null);
}

/** The clips that are protected, including those that are requested and not written yet. */
export function countProtectedClips(sessions: readonly Session[], clips: readonly Clip[]): number {
  const requestedIds = sessions
    .flatMap(session => session.requests)
    .filter(request => !isWritten(request) && isProtected(request.cause))
    .map(request => request.clipId);
  const savedIds = clips.filter(isProtected).map(clip => clip.id);
  return new Set([...requestedIds, ...savedIds]).size;
}

/** Puts the last video into a protected clip: a request that covers it, or else a new one. */
function requestLastVideo(session: Session): ClipRequest[] {
  const {driveId, epochOffsetMs, lastPosition, requests, segments} = session;
  const lastSegment = segments.at(-1);
  if (!lastSegment) {
    return requests;
  }
  const videoEndMs = lastSegment.endMs ?? lastSegment.startMs;
  const coversVideoEnd = (request: ClipRequest): boolean =>
    request.endMs + MIN_LEFTOVER_MS > videoEndMs;
  if (requests.some(coversVideoEnd)) {
    return requests.map(request => (coversVideoEnd(request) ? protectRequest(request) : request));
  }
  const cause = {
    trigger: 'interrupted',
    event: null,
    triggeredAt: epochOffsetMs + videoEndMs,
    position: lastPosition,
  } as const;
  // With the drive's ID, a recovery that is repeated replaces its own clip.
  return [...requests, createClipRequest(driveId, cause, videoEndMs)];
}

/** Ends a session that an earlier process left. What ended that process may have been a crash. */
export function recoverSession(session: Session, hasRoomForClip: boolean): Session {
  return {
    ...session,
    isEnded: true,
    requests: !session.isEnded && hasRoomForClip ? requestLastVideo(session) : session.requests,
    // The length of an unfinished file is unknown until it is read.
    segments: session.segments.map(segment => ({
      ...segment,
      endMs: segment.endMs ?? segment.startMs + MAX_SEGMENT_MS,
    })),
  };
}
