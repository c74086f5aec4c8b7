import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {DriveSimulator} from '../../../dev/simulation/DriveSimulator';
import {createHeadlessRecorder} from '../createHeadlessRecorder';

const MOTION_HEADER = 'timestamp_ms,accel_x,accel_y,accel_z';
const LOCATION_HEADER = 'timestamp_ms,latitude,longitude,speed_mps,heading_deg,accuracy_m';
/** The files' clock need not start at 0. */
const FILE_CLOCK_START_MS = 500_000;

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'replay-'));

function writeDrive(name: string, motionRows: unknown[][], locationRows: unknown[][]) {
  const directory = path.join(rootDirectory, name);
  mkdirSync(directory);
  writeFileSync(path.join(directory, 'motion.csv'), [MOTION_HEADER, ...motionRows].join('\n'));
  writeFileSync(
    path.join(directory, 'location.csv'),
    [LOCATION_HEADER, ...locationRows].join('\n'),
  );
  return directory;
}

/** A drive with one hard brake that starts 30 s in. */
async function writeSimulatedDrive(name: string, distanceKm: number) {
  const device = createHeadlessRecorder();
  const motionRows: unknown[][] = [];
  const locationRows: unknown[][] = [];
  const getTime = () => FILE_CLOCK_START_MS + device.clock.monotonicNow();
  device.motionSensor.subscribe(({x, y, z}) => motionRows.push([getTime(), x, y, z]), jest.fn());
  device.locationProvider.watch(
    fix => locationRows.push([getTime(), fix.lat, fix.lng, fix.speedMps, fix.headingDeg, '']),
    jest.fn(),
  );
  const simulator = new DriveSimulator(device);
  simulator.start();
  device.clock.setTimeout(() => simulator.inject('hardBrake'), 30_000);
  await simulator.runDrive({distanceKm});
  return writeDrive(name, motionRows, locationRows);
}

function runReplay(...args: string[]) {
  return spawnSync('npm', ['run', '--silent', 'replay', '--', ...args], {encoding: 'utf8'});
}

let longDirectory: string;
let shortDirectory: string;

beforeAll(async () => {
  longDirectory = await writeSimulatedDrive('long', 2.5);
  shortDirectory = await writeSimulatedDrive('short', 0.5);
});

afterAll(() => rmSync(rootDirectory, {recursive: true}));

it('prints one JSON line per directory, in argument order', () => {
  const {stdout} = runReplay('--json', shortDirectory, longDirectory);

  const events = [
    {
      type: 'hardBrake',
      timestampMs: expect.closeTo(FILE_CLOCK_START_MS + 30_000, -3.3),
      magnitude: expect.closeTo(0.45, 0.7),
    },
  ];
  const durationSec = expect.any(Number);
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    {status: 'discarded', distanceKm: expect.closeTo(0.5), durationSec, score: null, events},
    {status: 'done', distanceKm: expect.closeTo(2.5), durationSec, score: 88, events},
  ]);
});

it('prints a table without --json', () => {
  const [header, row] = runReplay(longDirectory).stdout.split('\n');

  expect(header).toMatch(/^directory +status +distanceKm +durationSec +score +hardBrake/);
  expect(row).toMatch(/long +done +2\.50 +\d+ +88 +1 +0 +0 +0 +0$/);
});

it('exits with status 1 and names the file, line and value of a malformed file', () => {
  const directory = writeDrive('malformed', [[0, 'n/a', 0, 9.8]], [[0, 26.2, 127.7, 0, 0, 5]]);

  const {status, stderr} = runReplay('--json', directory);

  expect(status).toBe(1);
  expect(stderr).toMatch(/motion\.csv.*line 2.*"n\/a"/);
});

it('exits with status 1 and prints the usage without a directory', () => {
  expect(runReplay('--json')).toMatchObject({status: 1, stderr: expect.stringContaining('Usage')});
});
