import {existsSync} from 'node:fs';
import path from 'node:path';
import {REFERENCE_DATA_DIRECTORY} from '../../support/paths';
import {readRecordedDrive} from '../readRecordedDrive';
import {replayDrive} from '../replayDrive';

const DRIVES_DIRECTORY = path.join(REFERENCE_DATA_DIRECTORY, 'drives');
const describeWithDrives = existsSync(DRIVES_DIRECTORY) ? describe : describe.skip;

describeWithDrives('on recorded drives', () => {
  it.each([
    ['repeated phone fixes', 'auckland-2', 3.7],
    ['noisy positions and gaps', 'buffalo-shuttle', 3.8],
    ['a tunnel', 'ettlingen-tunnel-1', 7.4],
    ['racing speeds', 'hockenheim-track-3', 22.5],
  ])('measures the distance within 2%% despite %s (%s)', async (_, name, expectedKm) => {
    const {distanceKm} = await replayDrive(readRecordedDrive(path.join(DRIVES_DIRECTORY, name)));

    expect(Math.abs(distanceKm / expectedKm - 1)).toBeLessThan(0.02);
  });
});
