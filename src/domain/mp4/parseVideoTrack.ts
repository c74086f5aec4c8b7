import type {Box} from './Box';
import {encodeBox} from './encodeBox';
import {Mp4Error} from './Mp4Error';
import {parseEditList} from './parseEditList';
import {parseSampleTable, type SampleTable} from './parseSampleTable';
import {TICKS_PER_SECOND, type StoredSample, type VideoTrack} from './videoTrack';

/** Keeps every time of the output within the 32 bits of a version 0 box. */
const MAX_TIME_TICKS = 3600 * TICKS_PER_SECOND;
const VISUAL_SAMPLE_ENTRY_FIELDS_SIZE = 78;
const GEOMETRY_SIZE = 44;

/** In the media's timescale, before the edit list is applied. */
interface MediaTimes {
  times: {decodeTime: number; presentationTime: number}[];
  start: number;
  end: number;
}

function findVideoTrak(moov: Box): Box {
  const trak = moov
    .readChildren()
    .filter(box => box.type === 'trak')
    .find(box => box.getChild('mdia').getChild('hdlr').readFourCc(8) === 'vide');
  if (!trak) {
    throw new Mp4Error('Box "moov" has no track with the "vide" handler');
  }
  return trak;
}

/** Returns the converter from the timescale of an `mvhd` or `mdhd` box to ticks. */
function createTickConverter(header: Box): (time: number) => number {
  const timescale = header.readUint32(header.version === 1 ? 20 : 12);
  if (timescale === 0) {
    throw new Mp4Error(`Box "${header.type}" has timescale 0`);
  }
  return time => {
    const ticks = Math.round((time * TICKS_PER_SECOND) / timescale);
    if (Math.abs(ticks) > MAX_TIME_TICKS) {
      throw new Mp4Error(`Time ${time} at timescale ${timescale} exceeds one hour`);
    }
    return ticks;
  };
}

function parseFormat(trak: Box, stsd: Box): Pick<VideoTrack, 'format' | 'codecConfiguration'> {
  const entries = stsd.readChildren(8);
  if (entries.length !== 1) {
    throw new Mp4Error(`Box "stsd" has ${entries.length} entries; expected 1`);
  }
  const [entry] = entries;
  const configuration = entry
    .readChildren(VISUAL_SAMPLE_ENTRY_FIELDS_SIZE)
    .find(box => box.type === 'avcC' || box.type === 'hvcC');
  if (!configuration) {
    throw new Mp4Error(`Sample entry ${JSON.stringify(entry.type)} has no "avcC" or "hvcC" box`);
  }
  const tkhd = trak.getChild('tkhd');
  return {
    format: {
      sampleEntry: encodeBox(entry.type, entry.payload),
      geometry: tkhd.readBytes(tkhd.version === 1 ? 52 : 40, GEOMETRY_SIZE),
    },
    codecConfiguration: configuration.payload,
  };
}

function calculateMediaTimes({durations, compositionOffsets}: SampleTable): MediaTimes {
  // Decoding moves earlier by the most negative offset, so that it never follows presentation.
  const decodeShift = compositionOffsets.reduce((minimum, offset) => Math.min(minimum, offset), 0);
  let elapsed = 0;
  let start = Infinity;
  let end = -Infinity;
  const times = durations.map((duration, index) => {
    const decodeTime = elapsed + decodeShift;
    const presentationTime = elapsed + compositionOffsets[index];
    elapsed += duration;
    start = Math.min(start, presentationTime);
    end = Math.max(end, presentationTime + duration);
    return {decodeTime, presentationTime};
  });
  return {times, start, end};
}

export function parseVideoTrack(moov: Box, fileSize: number): VideoTrack {
  const trak = findVideoTrak(moov);
  const mdia = trak.getChild('mdia');
  const stbl = mdia.getChild('minf').getChild('stbl');
  const convertMovieTime = createTickConverter(moov.getChild('mvhd'));
  const convertMediaTime = createTickConverter(mdia.getChild('mdhd'));
  const table = parseSampleTable(stbl, fileSize);
  const media = calculateMediaTimes(table);
  const edit = parseEditList(trak) ?? {delay: 0, mediaTime: media.start, duration: 0};

  const startTicks = convertMovieTime(edit.delay);
  const toTicks = (time: number): number => startTicks + convertMediaTime(time - edit.mediaTime);
  const editEndTicks = edit.duration > 0 ? startTicks + convertMovieTime(edit.duration) : Infinity;
  const endTicks = Math.min(toTicks(media.end), editEndTicks);
  const samples = table.ranges.map(({offset, size}, index): StoredSample => ({
    offset,
    size,
    decodeTicks: toTicks(media.times[index].decodeTime),
    presentationTicks: toTicks(media.times[index].presentationTime),
    isKeyframe: table.keyframeIndexes?.has(index) ?? true,
  }));

  if (!samples[0].isKeyframe) {
    throw new Mp4Error('Sample 0 is not a keyframe');
  }
  if (endTicks <= startTicks) {
    throw new Mp4Error(`The track presents nothing: ticks ${startTicks} to ${endTicks}`);
  }
  return {...parseFormat(trak, stbl.getChild('stsd')), samples, startTicks, endTicks};
}
