import {toByteArray} from 'base64-js';
import {Box, BOX_HEADER_SIZE, LARGE_BOX_HEADER_SIZE, parseBoxHeader} from './Box';
import {Mp4Error} from './Mp4Error';
import {parseVideoTrack} from './parseVideoTrack';
import type {VideoTrack} from './videoTrack';

const MAX_TOP_LEVEL_BOX_COUNT = 64;
/** The `moov` box of 90 s at 60 fps is about 100 KB. */
const MAX_MOOV_SIZE = 1024 * 1024;

/** Contents are base64, which is how they cross the native boundary. */
export interface MediaFile {
  size: number;
  readBase64(offset: number, length: number): Promise<string>;
}

async function readMoov(file: MediaFile): Promise<Box> {
  let offset = 0;
  for (let boxIndex = 0; boxIndex < MAX_TOP_LEVEL_BOX_COUNT; boxIndex++) {
    const availableSize = file.size - offset;
    if (availableSize < BOX_HEADER_SIZE) {
      break;
    }
    const header = await file.readBase64(offset, Math.min(availableSize, LARGE_BOX_HEADER_SIZE));
    const {type, headerSize, size} = parseBoxHeader(toByteArray(header), availableSize);
    if (type === 'moov') {
      if (size > MAX_MOOV_SIZE) {
        throw new Mp4Error(`Box "moov" has size ${size}; expected at most ${MAX_MOOV_SIZE}`);
      }
      return new Box(type, toByteArray(await file.readBase64(offset, size)).subarray(headerSize));
    }
    offset += size;
  }
  throw new Mp4Error(`The file of ${file.size} bytes has no "moov" box; it was not finalized`);
}

/** Reads only box headers and `moov`. Rejects with `Mp4Error` for a truncated or corrupt file. */
export async function readVideoTrack(file: MediaFile): Promise<VideoTrack> {
  return parseVideoTrack(await readMoov(file), file.size);
}
