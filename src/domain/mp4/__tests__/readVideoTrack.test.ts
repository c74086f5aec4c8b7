import fc from 'fast-check';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createMemoryFile} from '../../../../dev/video/createMemoryFile';
import {runFfmpeg} from '../../../../dev/video/ffmpeg';
import {Box} from '../Box';
import {concatenateBytes, encodeAscii, encodeBox, encodeUint32s} from '../encodeBox';
import {Mp4Error} from '../Mp4Error';
import {readVideoTrack} from '../readVideoTrack';
import {remuxSegments} from '../remuxSegments';

const SEED = 20270110;
const CONTAINER_TYPES = ['file', 'moov', 'trak', 'edts', 'mdia', 'minf', 'stbl'];

function encodeVideo(options) {
  const directory = mkdtempSync(path.join(tmpdir(), 'mp4-'));
  const filePath = path.join(directory, 'video.mp4');
  runFfmpeg('-f lavfi', 'testsrc2=s=64x48:r=10:d=3', `-c:v libx264 -g 10 ${options}`, filePath);
  const bytes = readFileSync(filePath);
  rmSync(directory, {recursive: true});
  return bytes;
}

const moovLast = encodeVideo('');
const moovFirst = encodeVideo('-movflags faststart');
const moovOffset = moovLast.lastIndexOf('moov') - 4;

const readTrack = bytes => readVideoTrack(createMemoryFile(bytes));

/** Rebuilds `moovLast` with the box of `type` replaced by the result of `replaceBox`. */
function rewriteBox(type, replaceBox) {
  const encodeChildren = parent =>
    parent.readChildren().map(box => {
      if (box.type === type) {
        return replaceBox(box);
      }
      const isContainer = CONTAINER_TYPES.includes(box.type);
      return encodeBox(box.type, ...(isContainer ? encodeChildren(box) : [box.payload]));
    });
  return concatenateBytes(encodeChildren(new Box('file', moovLast)));
}

function overwriteUint32(offset, value) {
  const bytes = Buffer.from(moovLast);
  bytes.writeUInt32BE(value, offset);
  return bytes;
}

describe('64-bit fields', () => {
  it.each([
    ['co64', 'stco', stco => encodeBox('co64', encodeUint32s([0, 1, 0, stco.readUint32(8)]))],
    [
      'a 64-bit box size',
      'moov',
      ({payload}) =>
        concatenateBytes([
          encodeUint32s([1]),
          encodeAscii('moov'),
          encodeUint32s([0, payload.length + 16]),
          payload,
        ]),
    ],
    [
      'a version 1 edit list',
      'elst',
      elst =>
        encodeBox(
          'elst',
          encodeUint32s([1 << 24, 1, 0, elst.readUint32(8), 0, elst.readUint32(12), 1 << 16]),
        ),
    ],
    [
      'a version 1 media header',
      'mdhd',
      mdhd => encodeBox('mdhd', encodeUint32s([1 << 24, 0, 0, 0, 0, mdhd.readUint32(12), 0, 0, 0])),
    ],
  ])('reads the same track with %s', async (_, type, replaceBox) => {
    expect(await readTrack(rewriteBox(type, replaceBox))).toEqual(await readTrack(moovLast));
  });
});

it('starts a track without an edit list at its first presented frame', async () => {
  const bytes = rewriteBox('edts', () => new Uint8Array(0));
  expect(await readTrack(bytes)).toEqual(await readTrack(moovLast));
});

describe('bad input', () => {
  it('names the missing moov box of an unfinished recording', async () => {
    await expect(readTrack(moovLast.subarray(0, moovOffset))).rejects.toThrow('no "moov" box');
  });

  it('rejects a file truncated at any length', async () => {
    const truncatedFiles = fc
      .constantFrom(moovLast, moovFirst)
      .chain(bytes => fc.nat(bytes.length - 1).map(length => bytes.subarray(0, length)));
    await fc.assert(
      fc.asyncProperty(truncatedFiles, async bytes => {
        await expect(readTrack(bytes)).rejects.toThrow(Mp4Error);
      }),
      {seed: SEED, numRuns: 500},
    );
  });

  it.each([
    ['stsz', 12],
    ['stts', 8],
    ['stts', 12],
    ['ctts', 8],
    ['ctts', 12],
    ['stss', 8],
    ['stsc', 8],
    ['stsc', 16],
    ['stco', 8],
    ['elst', 8],
  ])('names box %s when its count at byte %d is huge', async (type, fieldOffset) => {
    const offset = moovLast.indexOf(type, moovOffset) + fieldOffset;
    await expect(readTrack(overwriteUint32(offset, 0xffffffff))).rejects.toThrow(`Box "${type}"`);
  });

  it('refuses an oversized moov box without reading it', async () => {
    const readBase64 = jest.fn(async () => Buffer.from('\x7f\0\0\0moov').toString('base64'));
    await expect(readVideoTrack({size: 2 ** 31, readBase64})).rejects.toThrow('expected at most');
    expect(readBase64).toHaveBeenCalledTimes(1);
  });

  it('gives up on a file of endless empty boxes', async () => {
    const readBase64 = async () => Buffer.from('\0\0\0\x08free').toString('base64');
    await expect(readVideoTrack({size: 2 ** 40, readBase64})).rejects.toThrow('no "moov" box');
  });

  it('ends in an Mp4Error or a readable, bounded output for any corruption of moov', async () => {
    const corruption = fc.record({
      offset: fc.integer({min: moovOffset, max: moovLast.length - 4}),
      value: fc.oneof(fc.constantFrom(0, 1, 0x7fffffff, 0xffffffff), fc.nat(0xffffffff)),
    });
    let errorCount = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(corruption, {minLength: 1, maxLength: 4}), async corruptions => {
        const bytes = Buffer.from(moovLast);
        corruptions.forEach(({offset, value}) => bytes.writeUInt32BE(value, offset));
        const file = createMemoryFile(bytes);
        const chunks = [];
        try {
          await remuxSegments(
            [{file, track: await readVideoTrack(file), startMs: 0}],
            {startMs: 500, markMs: 1000, endMs: 2500},
            async data => void chunks.push(Buffer.from(data, 'base64')),
          );
        } catch (error) {
          expect(error).toBeInstanceOf(Mp4Error);
          errorCount += 1;
          return;
        }
        const output = Buffer.concat(chunks);
        expect(output.length).toBeLessThan(bytes.length + 1024);
        expect((await readTrack(output)).samples.length).toBeGreaterThan(0);
      }),
      {seed: SEED, numRuns: 2000},
    );
    expect(errorCount).toBeGreaterThan(500);
  });
});

it('rejects a source that shrinks while it is copied', async () => {
  const source = {
    file: createMemoryFile(moovLast.subarray(0, 1000)),
    track: await readTrack(moovLast),
    startMs: 0,
  };
  await expect(
    remuxSegments([source], {startMs: 0, markMs: 0, endMs: 3000}, async () => {}),
  ).rejects.toThrow(/^Read \d+ bytes at offset \d+; expected \d+$/);
});
