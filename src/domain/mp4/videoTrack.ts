/** The timescale of every time in ticks: a multiple of all common frame rates. */
export const TICKS_PER_SECOND = 90_000;
export const TICKS_PER_MS = TICKS_PER_SECOND / 1000;

export interface ByteRange {
  offset: number;
  size: number;
}

/** One encoded frame. */
export interface Sample {
  size: number;
  decodeTicks: number;
  presentationTicks: number;
  isKeyframe: boolean;
}

export type StoredSample = Sample & ByteRange;

export interface VideoFormat {
  /** The complete `stsd` entry, for example an `avc1` box. */
  sampleEntry: Uint8Array;
  /** The end of `tkhd`: the rotation matrix, the width and the height. */
  geometry: Uint8Array;
}

/** Times count from the start of the file's presentation, after its edit list is applied. */
export interface VideoTrack {
  format: VideoFormat;
  /** The payload of `avcC` or `hvcC`. */
  codecConfiguration: Uint8Array;
  /** In decode order. The first is a keyframe. */
  samples: StoredSample[];
  /** Samples presented outside `startTicks` to `endTicks` are hidden by the edit list. */
  startTicks: number;
  endTicks: number;
}
