import type {Clip} from '../../domain/clips/clip';
import {POST_TRIGGER_MS, PRE_TRIGGER_MS, type ClipRequest} from '../../domain/clips/clipRequest';
import type {Segment} from '../../domain/clips/session';
import type {RemuxSource, RemuxWindow} from '../../domain/mp4/planRemux';
import {readVideoTrack} from '../../domain/mp4/readVideoTrack';
import {remuxSegments} from '../../domain/mp4/remuxSegments';
import {TICKS_PER_MS} from '../../domain/mp4/videoTrack';
import type {FileSystem} from '../../ports/FileSystem';

const TEMPORARY_FILE_NAME = 'assembly.tmp';

export type AssemblyFiles = Pick<
  FileSystem,
  'appendBase64' | 'getSize' | 'listFileNames' | 'readBase64' | 'remove'
>;

export interface AssembledVideo {
  /** The file to rename to the clip's name. */
  fileName: string;
  /** True when remuxing failed, and `fileName` is the segment that holds the trigger. */
  isSegment: boolean;
  properties: Pick<Clip, 'durationMs' | 'triggerOffsetMs' | 'sizeBytes'>;
}

interface Candidate {
  segment: Segment;
  sizeBytes: number;
  endMs: number;
  /** Null for a file that the camera finalized but the remuxer cannot read. */
  source: RemuxSource | null;
}

/** Null for an unfinished file, which no player could open either. */
async function readCandidate(files: AssemblyFiles, segment: Segment): Promise<Candidate | null> {
  const {fileName, startMs} = segment;
  const file = {
    size: await files.getSize(fileName),
    readBase64: (offset: number, length: number) => files.readBase64(fileName, offset, length),
  };
  try {
    const track = await readVideoTrack(file);
    const endMs = startMs + track.endTicks / TICKS_PER_MS;
    return {segment, sizeBytes: file.size, endMs, source: {file, track, startMs}};
  } catch (error) {
    if (!segment.isFinalized || segment.endMs === null) {
      return null;
    }
    console.warn(`Could not read ${fileName}`, error);
    return {segment, sizeBytes: file.size, endMs: segment.endMs, source: null};
  }
}

async function readCandidates(files: AssemblyFiles, segments: Segment[]): Promise<Candidate[]> {
  const fileNames = await files.listFileNames();
  const candidates: (Candidate | null)[] = [];
  for (const segment of segments.filter(({fileName}) => fileNames.includes(fileName))) {
    candidates.push(await readCandidate(files, segment));
  }
  return candidates.filter(candidate => candidate !== null);
}

/** The last 30 s of video stand in when the requested time was not recorded. */
function selectWindow(request: ClipRequest, videoEndMs: number): RemuxWindow {
  if (request.cause.trigger !== 'interrupted' && videoEndMs > request.startMs) {
    return {startMs: request.startMs, endMs: request.endMs, markMs: request.triggerMs};
  }
  const startMs = videoEndMs - PRE_TRIGGER_MS - POST_TRIGGER_MS;
  return {startMs, endMs: videoEndMs, markMs: Infinity};
}

function describeSegment({segment, sizeBytes, endMs}: Candidate, markMs: number): AssembledVideo {
  const {fileName, startMs} = segment;
  const triggerOffsetMs = markMs >= startMs && markMs <= endMs ? markMs - startMs : null;
  return {
    fileName,
    isSegment: true,
    properties: {durationMs: endMs - startMs, triggerOffsetMs, sizeBytes},
  };
}

async function remuxToTemporaryFile(
  files: AssemblyFiles,
  sources: RemuxSource[],
  window: RemuxWindow,
): Promise<AssembledVideo> {
  await files.remove(TEMPORARY_FILE_NAME);
  const {durationMs, markOffsetMs} = await remuxSegments(sources, window, data =>
    files.appendBase64(TEMPORARY_FILE_NAME, data),
  );
  const sizeBytes = await files.getSize(TEMPORARY_FILE_NAME);
  return {
    fileName: TEMPORARY_FILE_NAME,
    isSegment: false,
    properties: {durationMs, triggerOffsetMs: markOffsetMs, sizeBytes},
  };
}

/** Produces the video of `request`, or null when no segment is usable. Run one at a time. */
export async function assembleClip(
  files: AssemblyFiles,
  request: ClipRequest,
  segments: Segment[],
): Promise<AssembledVideo | null> {
  const allCandidates = await readCandidates(files, segments);
  if (allCandidates.length === 0) {
    return null;
  }
  const window = selectWindow(request, Math.max(...allCandidates.map(({endMs}) => endMs)));
  const candidates = allCandidates.filter(({endMs}) => endMs >= window.startMs);
  const triggerCandidate =
    candidates.find(({endMs}) => endMs > window.markMs) ?? candidates[candidates.length - 1];
  if (triggerCandidate.source !== null) {
    const sources = candidates.flatMap(({source}) => source ?? []);
    try {
      return await remuxToTemporaryFile(files, sources, window);
    } catch (error) {
      console.warn(`Could not remux clip ${request.clipId}`, error);
    }
  }
  return describeSegment(triggerCandidate, window.markMs);
}
