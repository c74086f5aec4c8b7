import type {RecordedDrive} from '../../dev/simulation/recordedDrive';
import type {MotionSample, RawFix} from '../../src/domain/drive/sensorData';
import {type CsvRow, readCsvTable} from './readCsvTable';

const MOTION_COLUMNS = ['timestamp_ms', 'accel_x', 'accel_y', 'accel_z'];
const LOCATION_COLUMNS = ['timestamp_ms', 'latitude', 'longitude', 'speed_mps', 'heading_deg'];

function toSample(row: CsvRow): MotionSample {
  return {
    timestampMs: row.getNumber('timestamp_ms'),
    x: row.getNumber('accel_x'),
    y: row.getNumber('accel_y'),
    z: row.getNumber('accel_z'),
  };
}

/** iOS reports an unknown speed or heading as -1. */
function getKnownValue(row: CsvRow, column: string): number | null {
  const value = row.getOptionalNumber(column);
  return value === null || value < 0 ? null : value;
}

function toFix(row: CsvRow): RawFix {
  return {
    timestampMs: row.getNumber('timestamp_ms'),
    lat: row.getNumber('latitude'),
    lng: row.getNumber('longitude'),
    speedMps: getKnownValue(row, 'speed_mps'),
    headingDeg: getKnownValue(row, 'heading_deg'),
    accuracyM: row.getOptionalNumber('accuracy_m'),
  };
}

function sortByTime<Item extends {timestampMs: number}>(items: Item[]): Item[] {
  return items.sort((first, second) => first.timestampMs - second.timestampMs);
}

/** Reads the `motion` and `location` tables of `directory`. Throws for a malformed file. */
export function readRecordedDrive(directory: string): RecordedDrive {
  return {
    samples: sortByTime(readCsvTable(directory, 'motion', MOTION_COLUMNS).map(toSample)),
    fixes: sortByTime(readCsvTable(directory, 'location', LOCATION_COLUMNS).map(toFix)),
  };
}
