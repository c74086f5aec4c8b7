// Writes roadLoop.json, the footage of the fake camera: npx tsx dev/video/generateRoadLoop.ts
import {fromByteArray} from 'base64-js';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runCommand} from '../../scripts/support/runCommand';
import {readVideoTrack} from '../../src/domain/mp4/readVideoTrack';
import {createMemoryFile} from './createMemoryFile';
import {drawRoadScene} from './drawRoadScene';
import {runFfmpeg} from './ffmpeg';

const FRAMES_PER_SECOND = 20;
const FRAME_COUNT = 2 * FRAMES_PER_SECOND;

function encodeScene(): Uint8Array {
  const directory = mkdtempSync(path.join(tmpdir(), 'road-loop-'));
  for (let index = 0; index < FRAME_COUNT; index++) {
    writeFileSync(path.join(directory, `${index}.svg`), drawRoadScene(index / FRAME_COUNT));
  }
  const videoPath = path.join(directory, 'loop.mp4');
  runFfmpeg(
    `-framerate ${FRAMES_PER_SECOND}`,
    path.join(directory, '%d.svg'),
    `-c:v libx264 -preset veryslow -crf 27 -bf 0 -g ${FRAMES_PER_SECOND} -pix_fmt yuv420p`,
    videoPath,
  );
  const bytes = readFileSync(videoPath);
  rmSync(directory, {recursive: true});
  return bytes;
}

runCommand(async () => {
  const bytes = encodeScene();
  const {format, samples} = await readVideoTrack(createMemoryFile(bytes));
  const roadLoop = {
    framesPerSecond: FRAMES_PER_SECOND,
    sampleEntry: fromByteArray(format.sampleEntry),
    geometry: fromByteArray(format.geometry),
    frames: samples.map(({offset, size, isKeyframe}) => ({
      isKeyframe,
      data: fromByteArray(bytes.subarray(offset, offset + size)),
    })),
  };
  writeFileSync(path.join(__dirname, 'roadLoop.json'), `${JSON.stringify(roadLoop, null, 2)}\n`);
});
