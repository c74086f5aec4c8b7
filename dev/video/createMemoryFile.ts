import {fromByteArray} from 'base64-js';
import type {MediaFile} from '../../src/domain/mp4/readVideoTrack';

export function createMemoryFile(bytes: Uint8Array): MediaFile {
  return {
    size: bytes.length,
    readBase64: async (offset, length) => fromByteArray(bytes.subarray(offset, offset + length)),
  };
}
