import type {Box} from './Box';
import {Mp4Error} from './Mp4Error';

const EMPTY_EDIT_MEDIA_TIME = -1;

interface MediaEdit {
  /** The empty time before the media, in the movie's timescale. */
  delay: number;
  /** The first presented time, in the media's timescale. */
  mediaTime: number;
  /** In the movie's timescale. Zero presents the media to its end. */
  duration: number;
}

function readEntries(elst: Box): {duration: number; mediaTime: number}[] {
  return elst.version === 1
    ? elst.readTable(4, 20, offset => ({
        duration: elst.readUint64(offset),
        mediaTime: elst.readInt64(offset + 8),
      }))
    : elst.readTable(4, 12, offset => ({
        duration: elst.readUint32(offset),
        mediaTime: elst.readInt32(offset + 4),
      }));
}

/** Accepts what cameras write: one media edit, with optional empty edits. Null without a list. */
export function parseEditList(trak: Box): MediaEdit | null {
  const elst = trak.findChild('edts')?.findChild('elst');
  if (!elst) {
    return null;
  }
  const mediaEdits: MediaEdit[] = [];
  let delay = 0;
  for (const {duration, mediaTime} of readEntries(elst)) {
    if (mediaTime === EMPTY_EDIT_MEDIA_TIME) {
      delay += duration;
    } else {
      mediaEdits.push({delay, mediaTime, duration});
    }
  }
  if (mediaEdits.length > 1) {
    throw new Mp4Error(`Box "elst" has ${mediaEdits.length} media edits; expected 1`);
  }
  return mediaEdits[0] ?? null;
}
