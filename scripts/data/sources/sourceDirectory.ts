import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT, REFERENCE_DATA_DIRECTORY} from '../../support/paths';

export const DOWNLOAD_DIRECTORY = path.join(PROJECT_ROOT, 'data', 'okinawa');
export const REFERENCE_SOURCE_DIRECTORY = path.join(REFERENCE_DATA_DIRECTORY, 'okinawa');
export const STARTER_PLACES_PATH = path.join(PROJECT_ROOT, 'data', 'starter-places.csv');
export const SPOT_LIST_PATH = path.join(PROJECT_ROOT, 'src/assets/data/accident-spots.json');

export const SOURCE_FILE_NAMES = {
  addressPoints: 'address-points.csv',
  coastline: 'coastline.geojson',
  intersections: 'named-intersections.csv',
  municipalities: 'municipality-boundaries.geojson',
  roads: 'national-roads.geojson',
  towns: 'town-boundaries.geojson',
};

/** The directory of public data to read, or null when the clone has none. */
export function findSourceDirectory(): string | null {
  return [DOWNLOAD_DIRECTORY, REFERENCE_SOURCE_DIRECTORY].find(existsSync) ?? null;
}

/** The paths of the files `<prefix>-*.csv` in `directory`. Throws when there is none. */
export function listCsvFiles(directory: string, prefix: string): string[] {
  const fileNames = readdirSync(directory).filter(
    fileName => fileName.startsWith(`${prefix}-`) && fileName.endsWith('.csv'),
  );
  if (fileNames.length === 0) {
    throw new Error(`${directory} has no ${prefix}-*.csv; run "npm run data:download"`);
  }
  return fileNames.sort().map(fileName => path.join(directory, fileName));
}
