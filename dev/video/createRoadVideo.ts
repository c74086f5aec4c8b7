import {toByteArray} from 'base64-js';
import {concatenateBytes} from '../../src/domain/mp4/encodeBox';
import {encodeMovieHeader} from '../../src/domain/mp4/encodeMovieHeader';
import {TICKS_PER_MS, TICKS_PER_SECOND} from '../../src/domain/mp4/videoTrack';
import roadLoop from './roadLoop.json';

const FRAME_TICKS = TICKS_PER_SECOND / roadLoop.framesPerSecond;
const FORMAT = {
  sampleEntry: toByteArray(roadLoop.sampleEntry),
  geometry: toByteArray(roadLoop.geometry),
};
const FRAMES = roadLoop.frames.map(frame => ({...frame, data: toByteArray(frame.data)}));

export const ROAD_LOOP_DURATION_MS = (FRAMES.length * FRAME_TICKS) / TICKS_PER_MS;

/** An H.264 MP4 file that repeats the road loop for `durationMs`, rounded up to a whole frame. */
export function createRoadVideo(durationMs: number): Uint8Array {
  const frameCount = Math.max(Math.ceil((durationMs * TICKS_PER_MS) / FRAME_TICKS), 1);
  const frames = Array.from({length: frameCount}, (_, index) => FRAMES[index % FRAMES.length]);
  const endTicks = frameCount * FRAME_TICKS;
  const header = encodeMovieHeader({
    format: FORMAT,
    samples: frames.map(({data, isKeyframe}, index) => ({
      size: data.length,
      decodeTicks: index * FRAME_TICKS,
      presentationTicks: index * FRAME_TICKS,
      isKeyframe,
    })),
    mediaEndTicks: endTicks,
    startTicks: 0,
    endTicks,
  });
  return concatenateBytes([header, ...frames.map(frame => frame.data)]);
}
