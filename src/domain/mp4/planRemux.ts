import type {Movie} from './encodeMovieHeader';
import {Mp4Error} from './Mp4Error';
import type {MediaFile} from './readVideoTrack';
import {TICKS_PER_MS, type StoredSample, type VideoTrack} from './videoTrack';

/** A recorded file. `startMs` places it on the timeline that all sources and the window share. */
export interface RemuxSource {
  file: MediaFile;
  track: VideoTrack;
  startMs: number;
}

export interface RemuxWindow {
  startMs: number;
  endMs: number;
  /** The moment of interest. The source that holds it decides the rotation of the output. */
  markMs: number;
}

/** The samples taken from one source, with times on the shared timeline. */
interface Part {
  source: RemuxSource;
  /** Where the source's presentation starts. */
  originTicks: number;
  samples: StoredSample[];
  /** Where the last presented sample of `samples` ends. */
  mediaEndTicks: number;
}

interface RemuxPlan {
  movie: Movie;
  parts: Part[];
  /** Null when the mark lies outside the output. */
  markOffsetMs: number | null;
}

const toTicks = (timeMs: number): number => Math.round(timeMs * TICKS_PER_MS);

/**
 * A source's start time is measured, so it can precede the end of the previous part. The source
 * then moves later, by just enough to keep decode and presentation times ascending.
 */
function calculateOriginTicks({track, startMs}: RemuxSource, previous: Part | undefined): number {
  if (!previous) {
    return toTicks(startMs);
  }
  const [firstSample] = track.samples;
  const lastDecodeTicks = previous.samples[previous.samples.length - 1].decodeTicks;
  return Math.max(
    toTicks(startMs),
    previous.mediaEndTicks - firstSample.presentationTicks,
    lastDecodeTicks + 1 - firstSample.decodeTicks,
  );
}

/** Takes the samples that present `fromTicks` to `untilTicks`, and those that they need. */
function cutPart(
  source: RemuxSource,
  originTicks: number,
  fromTicks: number,
  untilTicks: number,
): Part {
  const {samples, endTicks} = source.track;
  let firstIndex = 0;
  let lastIndex = 0;
  samples.forEach(({isKeyframe, presentationTicks}, index) => {
    if (isKeyframe && presentationTicks <= fromTicks) {
      firstIndex = index;
    }
    if (presentationTicks < untilTicks) {
      lastIndex = index;
    }
  });
  const selected = samples.slice(firstIndex, lastIndex + 1);
  const mediaEndTicks = selected.reduce(
    (end, sample) => Math.max(end, sample.presentationTicks + 1),
    Math.min(untilTicks, endTicks),
  );
  return {
    source,
    originTicks,
    mediaEndTicks: originTicks + mediaEndTicks,
    samples: selected.map(({offset, size, decodeTicks, presentationTicks, isKeyframe}) => ({
      offset,
      size,
      decodeTicks: originTicks + decodeTicks,
      presentationTicks: originTicks + presentationTicks,
      isKeyframe,
    })),
  };
}

function cutParts(sources: readonly RemuxSource[], window: RemuxWindow): Part[] {
  const parts: Part[] = [];
  for (const source of sources) {
    const previous = parts.at(-1);
    const originTicks = calculateOriginTicks(source, previous);
    const fromTicks = Math.max(toTicks(window.startMs) - originTicks, source.track.startTicks);
    const untilTicks = Math.min(toTicks(window.endMs) - originTicks, source.track.endTicks);
    if (fromTicks < untilTicks) {
      parts.push(cutPart(source, originTicks, fromTicks, untilTicks));
    }
  }
  return parts;
}

/** Compares `avcC` or `hvcC` alone: the rest of `stsd` holds the bit rate, which always differs. */
function requireOneCodecConfiguration(parts: Part[]): void {
  const [expected, ...others] = parts.map(part => part.source.track.codecConfiguration.join());
  const mismatchIndex = others.findIndex(configuration => configuration !== expected);
  if (mismatchIndex >= 0) {
    throw new Mp4Error(`Source ${mismatchIndex + 1} has another codec configuration than source 0`);
  }
}

/** Selects the samples of `window` from `sources`, which are in recording order. */
export function planRemux(sources: readonly RemuxSource[], window: RemuxWindow): RemuxPlan {
  const parts = cutParts(sources, window);
  if (parts.length === 0) {
    throw new Mp4Error(`No source has video between ${window.startMs} and ${window.endMs} ms`);
  }
  requireOneCodecConfiguration(parts);

  const first = parts[0];
  const last = parts[parts.length - 1];
  const startTicks = Math.max(
    toTicks(window.startMs),
    first.originTicks + first.source.track.startTicks,
    first.samples[0].presentationTicks,
  );
  const endTicks = Math.min(toTicks(window.endMs), last.originTicks + last.source.track.endTicks);
  if (endTicks <= startTicks) {
    throw new Mp4Error(`No keyframe is presented before ${window.endMs} ms`);
  }

  const marked = parts.filter(part => part.source.startMs <= window.markMs).at(-1) ?? first;
  const markTicks = marked.originTicks + toTicks(window.markMs - marked.source.startMs);
  const isMarkPresented = markTicks >= startTicks && markTicks <= endTicks;
  return {
    parts,
    movie: {
      format: marked.source.track.format,
      samples: parts.flatMap(part => part.samples),
      mediaEndTicks: last.mediaEndTicks,
      startTicks,
      endTicks,
    },
    markOffsetMs: isMarkPresented ? Math.round((markTicks - startTicks) / TICKS_PER_MS) : null,
  };
}
