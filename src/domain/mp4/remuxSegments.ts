import {byteLength, fromByteArray} from 'base64-js';
import {encodeMovieHeader} from './encodeMovieHeader';
import {Mp4Error} from './Mp4Error';
import {planRemux, type RemuxSource, type RemuxWindow} from './planRemux';
import {TICKS_PER_MS, type ByteRange} from './videoTrack';

/** 1 MiB as base64. */
const MAX_COPY_SIZE = 768 * 1024;

interface RemuxResult {
  /** The start of the output on the sources' timeline. */
  startMs: number;
  durationMs: number;
  markOffsetMs: number | null;
}

/** Joins adjacent ranges, and splits the result into ranges of at most `MAX_COPY_SIZE`. */
function planCopies(ranges: readonly ByteRange[]): ByteRange[] {
  const joinedRanges: ByteRange[] = [];
  for (const {offset, size} of ranges) {
    const previous = joinedRanges.at(-1);
    if (previous && previous.offset + previous.size === offset) {
      previous.size += size;
    } else {
      joinedRanges.push({offset, size});
    }
  }
  return joinedRanges.flatMap(({offset, size}) =>
    Array.from({length: Math.ceil(size / MAX_COPY_SIZE)}, (_, index) => ({
      offset: offset + index * MAX_COPY_SIZE,
      size: Math.min(MAX_COPY_SIZE, size - index * MAX_COPY_SIZE),
    })),
  );
}

/**
 * Writes `window` of `sources` as one MP4 file, without re-encoding. The media passes from
 * `readBase64` to `appendBase64` undecoded, because JavaScript base64 takes seconds on Hermes.
 */
export async function remuxSegments(
  sources: readonly RemuxSource[],
  window: RemuxWindow,
  appendBase64: (data: string) => Promise<void>,
): Promise<RemuxResult> {
  const {movie, parts, markOffsetMs} = planRemux(sources, window);
  await appendBase64(fromByteArray(encodeMovieHeader(movie)));
  for (const {source, samples} of parts) {
    for (const {offset, size} of planCopies(samples)) {
      const data = await source.file.readBase64(offset, size);
      if (byteLength(data) !== size) {
        throw new Mp4Error(`Read ${byteLength(data)} bytes at offset ${offset}; expected ${size}`);
      }
      await appendBase64(data);
    }
  }
  return {
    startMs: movie.startTicks / TICKS_PER_MS,
    durationMs: Math.round((movie.endTicks - movie.startTicks) / TICKS_PER_MS),
    markOffsetMs,
  };
}
