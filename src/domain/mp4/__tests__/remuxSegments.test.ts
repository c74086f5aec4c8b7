import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createMemoryFile} from '../../../../dev/video/createMemoryFile';
import {runFfmpeg, runFfprobe} from '../../../../dev/video/ffmpeg';
import {readVideoTrack} from '../readVideoTrack';
import {remuxSegments} from '../remuxSegments';

const H264 = '-c:v libx264 -preset ultrafast -g 10 -bf 0';
const H264_B_FRAMES = '-c:v libx264 -preset veryfast -g 10 -bf 3 -b_strategy 0';
const HEVC = '-c:v libx265 -preset ultrafast -tag:v hvc1 -x265-params log-level=none:keyint=10';
const SECOND_START_MS = 20_700;
const WINDOW = {startMs: 8_300, markMs: 23_300, endMs: 38_300};

const directory = mkdtempSync(path.join(tmpdir(), 'remux-'));
let fileCount = 0;
const createPath = (extension = 'mp4') => path.join(directory, `${fileCount++}.${extension}`);

afterAll(() => rmSync(directory, {recursive: true}));

/** Two segments of 20 s and 21.4 s at 10 fps, in which every frame differs. */
function encodeSegments(options, extension = 'mp4') {
  return ['d=20', 'd=21.4,negate'].map(suffix => {
    const filePath = createPath(extension);
    const source = `testsrc2=s=96x64:r=10:${suffix}`;
    runFfmpeg('-f lavfi', source, `${options} -threads 1 -pix_fmt yuv420p`, filePath);
    return filePath;
  });
}

function copyStream(filePath, inputOptions, outputOptions) {
  const copyPath = createPath(path.extname(filePath).slice(1));
  runFfmpeg(inputOptions, filePath, `${outputOptions} -c:v copy`, copyPath);
  return copyPath;
}

/** Throws on any decode error. */
function decodeFrames(filePath, startMs = 0) {
  const outputOptions = '-an -fps_mode passthrough -enc_time_base 1:1000 -f framemd5';
  return runFfmpeg('-xerror -copyts -threads 1', filePath, outputOptions, '-')
    .split('\n')
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => line.split(/,\s*/))
    .map(fields => ({timeMs: startMs + Number(fields[2]), hash: fields[5]}));
}

async function remuxFiles(filePaths, window = WINDOW, startTimesMs = [0, SECOND_START_MS]) {
  const sources = [];
  for (const [index, filePath] of filePaths.entries()) {
    const file = createMemoryFile(readFileSync(filePath));
    sources.push({file, track: await readVideoTrack(file), startMs: startTimesMs[index]});
  }
  const chunks = [];
  const result = await remuxSegments(sources, window, async data => {
    chunks.push(Buffer.from(data, 'base64'));
  });
  const outputPath = createPath();
  writeFileSync(outputPath, Buffer.concat(chunks));
  return {...result, outputPath};
}

function decodeWindow([firstPath, secondPath]) {
  return [...decodeFrames(firstPath), ...decodeFrames(secondPath, SECOND_START_MS)].filter(
    frame => frame.timeMs >= WINDOW.startMs && frame.timeMs < WINDOW.endMs,
  );
}

const rotate = filePath => copyStream(filePath, '', '-metadata:s:v rotate=90');
const addAudioFirst = filePath =>
  copyStream(filePath, '-f lavfi -i sine=d=22:r=8000', '-map 0:a -map 1:v');

describe.each([
  ['H.264 in MP4 with moov last', () => encodeSegments(H264)],
  ['H.264 in MP4 with moov first', () => encodeSegments(`${H264} -movflags faststart`)],
  ['H.264 with B-frames', () => encodeSegments(H264_B_FRAMES)],
  ['H.264 with B-frames in MOV, rotated', () => encodeSegments(H264_B_FRAMES, 'mov').map(rotate)],
  [
    'H.264 with negative composition offsets',
    () => encodeSegments(`${H264_B_FRAMES} -movflags negative_cts_offsets`),
  ],
  ['H.264 without stss', () => encodeSegments(`${H264} -g 1`)],
  ['H.264 at timescale 600', () => encodeSegments(`${H264} -video_track_timescale 600`, 'mov')],
  ['H.264 interleaved with an audio track', () => encodeSegments(H264).map(addAudioFirst)],
  ['HEVC with open GOPs in MP4', () => encodeSegments(HEVC)],
  ['HEVC in MOV, rotated', () => encodeSegments(`${HEVC}:open-gop=0`, 'mov').map(rotate)],
  [
    'an edit list that hides the first frames',
    () => {
      const [firstPath, secondPath] = encodeSegments(H264_B_FRAMES);
      return [copyStream(firstPath, '-ss 0.4', ''), secondPath];
    },
  ],
  [
    'an edit list with an empty edit',
    () => encodeSegments(H264).map(filePath => copyStream(filePath, '-itsoffset 0.2', '')),
  ],
])('%s', (_, createSegments) => {
  let segmentPaths;
  let output;

  beforeAll(async () => {
    segmentPaths = createSegments();
    output = await remuxFiles(segmentPaths);
  });

  it('lasts 30 s according to ffprobe', () => {
    expect(runFfprobe(output.outputPath, 'format=duration')).toEqual(['30.000000']);
    expect(output).toMatchObject({durationMs: 30_000, markOffsetMs: 15_000});
  });

  it('decodes to the frames of the sources, each at its recorded time', () => {
    const expectedFrames = decodeWindow(segmentPaths);
    expect(expectedFrames.length).toBeGreaterThan(280);
    expect(decodeFrames(output.outputPath, WINDOW.startMs)).toEqual(expectedFrames);
  });
});

describe('remuxSegments', () => {
  let segmentPaths;
  const decodeHashes = filePath => decodeFrames(filePath).map(frame => frame.hash);

  beforeAll(() => {
    segmentPaths = encodeSegments(H264_B_FRAMES);
  });

  it('takes the rotation from the source that holds the mark', async () => {
    const {outputPath} = await remuxFiles([segmentPaths[0], rotate(segmentPaths[1])]);
    expect(runFfprobe(outputPath, 'stream_side_data=rotation')).toEqual(['90']);
  });

  it('reports the true duration when the video is shorter than the window', async () => {
    const output = await remuxFiles([segmentPaths[0]], {startMs: -9e3, markMs: 6e3, endMs: 21e3});
    expect(output).toMatchObject({startMs: 0, durationMs: 20_000, markOffsetMs: 6_000});
    expect(runFfprobe(output.outputPath, 'format=duration')).toEqual(['20.000000']);
  });

  it('reports no mark offset when the mark follows the video', async () => {
    expect((await remuxFiles([segmentPaths[0]])).markOffsetMs).toBeNull();
  });

  it('keeps every frame when measured start times make two sources overlap', async () => {
    const window = {startMs: 0, markMs: 20_700, endMs: 60_000};
    const output = await remuxFiles(segmentPaths, window, [0, 19_700]);
    expect(decodeHashes(output.outputPath)).toEqual(segmentPaths.flatMap(decodeHashes));
    expect(output.markOffsetMs).toBe(21_000);
  });

  it('shows the frames that the edit list of a later source hides during the gap', async () => {
    const trimmedPath = copyStream(segmentPaths[1], '-ss 0.4', '');
    const window = {startMs: 0, markMs: 21_700, endMs: 60_000};
    const output = await remuxFiles([segmentPaths[0], trimmedPath], window);
    expect(decodeHashes(output.outputPath)).toEqual(segmentPaths.flatMap(decodeHashes));
    expect(output.markOffsetMs).toBe(21_700);
  });

  it('rejects sources with different codec configurations', async () => {
    await expect(remuxFiles([segmentPaths[0], encodeSegments(H264)[1]])).rejects.toThrow(
      'Source 1 has another codec configuration than source 0',
    );
  });

  it('rejects a window without video', async () => {
    await expect(remuxFiles(segmentPaths, {startMs: 5e4, markMs: 6e4, endMs: 7e4})).rejects.toThrow(
      'No source has video between 50000 and 70000 ms',
    );
  });
});
