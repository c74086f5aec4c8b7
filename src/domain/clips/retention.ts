import {DAY_MS} from '../units';
import {isProtected, type Clip} from './clip';

export const MAX_CLIP_COUNT = 50;
/** From this many protected clips the app warns before a dashcam drive. */
export const PROTECTED_CLIP_WARNING_COUNT = 45;
/** Room for the longest segment, the longest clip and the app's records, with a margin. */
export const MIN_FREE_BYTES = 200_000_000;

function listUnprotectedOldestFirst(clips: readonly Clip[]): Clip[] {
  return clips.filter(clip => !isProtected(clip)).sort((a, b) => a.triggeredAt - b.triggeredAt);
}

/** The clips to remove so that at most `MAX_CLIP_COUNT` remain. */
export function selectExcessClips(clips: readonly Clip[]): Clip[] {
  return listUnprotectedOldestFirst(clips).slice(0, Math.max(clips.length - MAX_CLIP_COUNT, 0));
}

/** The clips older than `retentionDays`; none when it is null. */
export function selectExpiredClips(
  clips: readonly Clip[],
  retentionDays: number | null,
  now: number,
): Clip[] {
  return listUnprotectedOldestFirst(clips).filter(
    clip => retentionDays !== null && now - clip.triggeredAt > retentionDays * DAY_MS,
  );
}

/** The clips to remove so that `MIN_FREE_BYTES` are free, as far as unprotected clips allow. */
export function selectClipsForSpace(clips: readonly Clip[], freeBytes: number): Clip[] {
  const selectedClips: Clip[] = [];
  let missingBytes = MIN_FREE_BYTES - freeBytes;
  for (const clip of listUnprotectedOldestFirst(clips)) {
    if (missingBytes > 0) {
      selectedClips.push(clip);
      missingBytes -= clip.sizeBytes;
    }
  }
  return selectedClips;
}
