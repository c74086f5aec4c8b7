import {sum} from '../math';
import type {Box} from './Box';
import {Mp4Error} from './Mp4Error';
import type {ByteRange} from './videoTrack';

/** Over five minutes at 60 fps. It bounds every allocation that a corrupt count could request. */
const MAX_SAMPLE_COUNT = 20_000;

/** One value per sample, in decode order. Times are in the media's own timescale. */
export interface SampleTable {
  ranges: ByteRange[];
  durations: number[];
  compositionOffsets: number[];
  /** Null when every sample is a keyframe. */
  keyframeIndexes: Set<number> | null;
}

function parseSizes(stsz: Box): number[] {
  const constantSize = stsz.readUint32(4);
  const sampleCount = stsz.readUint32(8);
  if (sampleCount === 0 || sampleCount > MAX_SAMPLE_COUNT) {
    throw new Mp4Error(`Box "stsz" has ${sampleCount} samples; expected 1 to ${MAX_SAMPLE_COUNT}`);
  }
  return constantSize === 0
    ? stsz.readTable(8, 4, offset => stsz.readUint32(offset))
    : new Array<number>(sampleCount).fill(constantSize);
}

/** Values are signed also in version 0 of `ctts`, as QuickTime writes them. */
function expandRuns(box: Box, sampleCount: number): number[] {
  const runs = box.readTable(4, 8, offset => ({
    length: box.readUint32(offset),
    value: box.readInt32(offset + 4),
  }));
  const coveredCount = sum(runs.map(run => run.length));
  if (coveredCount !== sampleCount) {
    throw new Mp4Error(`Box "${box.type}" covers ${coveredCount} of ${sampleCount} samples`);
  }
  const values: number[] = [];
  for (const {length, value} of runs) {
    for (let index = 0; index < length; index++) {
      values.push(value);
    }
  }
  return values;
}

function parseChunkOffsets(stbl: Box): number[] {
  const co64 = stbl.findChild('co64');
  if (co64) {
    return co64.readTable(4, 8, offset => co64.readUint64(offset));
  }
  const stco = stbl.getChild('stco');
  return stco.readTable(4, 4, offset => stco.readUint32(offset));
}

function locateSamples(stbl: Box, sizes: number[]): ByteRange[] {
  const stsc = stbl.getChild('stsc');
  const runs = stsc.readTable(4, 12, offset => ({
    firstChunkIndex: stsc.readUint32(offset) - 1,
    samplesPerChunk: stsc.readUint32(offset + 4),
  }));
  const ranges: ByteRange[] = [];
  let nextRunIndex = 0;
  let samplesPerChunk = 0;
  parseChunkOffsets(stbl).forEach((chunkOffset, chunkIndex) => {
    if (runs[nextRunIndex]?.firstChunkIndex === chunkIndex) {
      samplesPerChunk = runs[nextRunIndex++].samplesPerChunk;
    }
    if (ranges.length + samplesPerChunk > sizes.length) {
      throw new Mp4Error(`Box "stsc" covers more than ${sizes.length} samples`);
    }
    for (let index = 0, offset = chunkOffset; index < samplesPerChunk; index++) {
      const size = sizes[ranges.length];
      ranges.push({offset, size});
      offset += size;
    }
  });
  if (ranges.length !== sizes.length) {
    throw new Mp4Error(`Box "stsc" covers ${ranges.length} of ${sizes.length} samples`);
  }
  return ranges;
}

/** Ranges that ascend without overlap also bound the output by the size of the input. */
function validateRanges(ranges: ByteRange[], fileSize: number): void {
  let previousEnd = 0;
  ranges.forEach(({offset, size}, index) => {
    if (offset < previousEnd || offset + size > fileSize) {
      throw new Mp4Error(
        `Sample ${index} is at bytes ${offset} to ${offset + size}; ` +
          `expected within ${previousEnd} to ${fileSize}`,
      );
    }
    previousEnd = offset + size;
  });
}

export function parseSampleTable(stbl: Box, fileSize: number): SampleTable {
  const sizes = parseSizes(stbl.getChild('stsz'));
  const ranges = locateSamples(stbl, sizes);
  validateRanges(ranges, fileSize);
  const durations = expandRuns(stbl.getChild('stts'), sizes.length);
  if (durations.some(duration => duration < 0)) {
    throw new Mp4Error('Box "stts" has a negative sample duration');
  }
  const ctts = stbl.findChild('ctts');
  const stss = stbl.findChild('stss');
  return {
    ranges,
    durations,
    compositionOffsets: ctts ? expandRuns(ctts, sizes.length) : sizes.map(() => 0),
    keyframeIndexes: stss
      ? new Set(stss.readTable(4, 4, offset => stss.readUint32(offset) - 1))
      : null,
  };
}
