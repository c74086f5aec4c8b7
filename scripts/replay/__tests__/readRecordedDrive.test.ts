import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {readRecordedDrive} from '../readRecordedDrive';

const MOTION_HEADER = 'timestamp_ms,accel_x,accel_y,accel_z';
const MOTION_CSV = `${MOTION_HEADER}\n0,0.1,-0.2,9.8\n20,0.3,0,9.7\n`;
const SAMPLES = [
  {timestampMs: 0, x: 0.1, y: -0.2, z: 9.8},
  {timestampMs: 20, x: 0.3, y: 0, z: 9.7},
];
const LOCATION_HEADER = 'timestamp_ms,latitude,longitude,speed_mps,heading_deg,accuracy_m';

let directory: string;

function writeFile(fileName: string, content: string | Buffer) {
  writeFileSync(path.join(directory, fileName), content);
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'recorded-drive-'));
  writeFile('location.csv', `${LOCATION_HEADER}\n0,26.2,127.7,8.3,90,5\n`);
});

afterEach(() => rmSync(directory, {recursive: true}));

it('reads samples and fixes', () => {
  writeFile('motion.csv', MOTION_CSV);

  expect(readRecordedDrive(directory)).toEqual({
    samples: SAMPLES,
    fixes: [{timestampMs: 0, lat: 26.2, lng: 127.7, speedMps: 8.3, headingDeg: 90, accuracyM: 5}],
  });
});

it('reads a gzipped file', () => {
  writeFile('motion.csv.gz', gzipSync(MOTION_CSV));

  expect(readRecordedDrive(directory).samples).toEqual(SAMPLES);
});

it.each([
  ['a byte order mark', `\uFEFF${MOTION_CSV}`],
  ['CRLF line ends', MOTION_CSV.replaceAll('\n', '\r\n')],
  ['blank lines and empty rows', `\n${MOTION_CSV.replaceAll('\n', '\n\n,,,\n')}`],
  ['padding', MOTION_CSV.replaceAll(',', ' , ')],
  ['semicolons', MOTION_CSV.replaceAll(',', ';')],
  ['tabs', MOTION_CSV.replaceAll(',', '\t')],
  ['quoted values', MOTION_CSV.replace(/[^,\n]+/g, '"$&"')],
  ['an upper-case header', MOTION_CSV.toUpperCase()],
  ['empty gyroscope columns', `${MOTION_HEADER},gyro_x\n0,0.1,-0.2,9.8,\n20,0.3,0,9.7,\n`],
  ['other column order', 'accel_z,accel_y,accel_x,timestamp_ms\n9.8,-0.2,0.1,0\n9.7,0,3e-1,20'],
  ['rows out of order', `${MOTION_HEADER}\n20,0.3,0,9.7\n0,0.1,-0.2,9.8\n`],
])('gives the same samples with %s', (_, content) => {
  writeFile('motion.csv', content);

  expect(readRecordedDrive(directory).samples).toEqual(SAMPLES);
});

it.each(['-1,-1,', ',,'])('reads speed, heading and accuracy "%s" as unknown', values => {
  writeFile('motion.csv', MOTION_CSV);
  writeFile('location.csv', `${LOCATION_HEADER}\n0,26.2,127.7,${values}\n`);

  expect(readRecordedDrive(directory).fixes).toMatchObject([
    {speedMps: null, headingDeg: null, accuracyM: null},
  ]);
});

it.each([
  ['a word', `${MOTION_CSV}\n40,n/a,0,9.8`, 'motion.csv, line 5: accel_x is "n/a"'],
  ['a hexadecimal number', `${MOTION_CSV}0x28,0,0,9.8`, 'line 4: timestamp_ms is "0x28"'],
  ['an overflowing number', `${MOTION_CSV}40,1e999,0,9.8`, 'line 4: accel_x is "1e999"'],
  ['an empty value', `${MOTION_CSV}40,,0,9.8`, 'line 4: accel_x is ""'],
  ['a truncated row', `${MOTION_CSV}40,0.1`, 'line 4: "40,0.1" has 2 values; expected 4'],
  ['decimal commas', `${MOTION_CSV}40,0,1,0,2,9,8`, 'line 4: "40,0,1,0,2,9,8" has 7 values'],
  ['a missing column', 'timestamp_ms,accel_x,accel_y\n', /line 1: .* one accel_z column/],
  ['a repeated column', `${MOTION_HEADER},accel_x\n`, /line 1: .* one accel_x column/],
  ['an unclosed quote', `${MOTION_CSV}"40,0,0,9.8`, /motion\.csv: .*line 4/],
  ['no content', '', 'motion.csv, line 1: the file is empty'],
])('names the cause for %s', (_, content, message) => {
  writeFile('motion.csv', content);

  expect(() => readRecordedDrive(directory)).toThrow(message);
});

it('names a truncated gzip file', () => {
  writeFile('motion.csv.gz', gzipSync(MOTION_CSV).subarray(0, 20));

  expect(() => readRecordedDrive(directory)).toThrow('motion.csv.gz: unexpected end of file');
});

it('names a missing file', () => {
  expect(() => readRecordedDrive(directory)).toThrow('found neither motion.csv nor motion.csv.gz');
});
