import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createAssetModules} from '../assets/assetModules';
import {createAssets} from '../assets/createAssets';
import {SOURCE_FILE_NAMES} from '../sources/sourceDirectory';
import {writeFiles} from '../writeFiles';
import {downloadBytes} from './downloadBytes';
import {formatCsv} from './formatCsv';
import {downloadAreas, downloadCoastline, downloadRoads} from './osmGeometry';
import {downloadIntersectionsCsv, downloadPlacesCsv} from './osmPlaces';
import {parsePoliceRecords} from './policeRecords';

interface DownloadOptions {
  /** The file of a year is at `<policeUrl>/<year>/honhyo_<year>.csv`. */
  policeUrl: string;
  overpassUrl: string;
  years: readonly number[];
  outputDirectory: string;
}

async function downloadAccidentsCsv({policeUrl, years}: DownloadOptions): Promise<string> {
  const rows: number[][] = [];
  for (const year of new Set(years)) {
    const fileName = `honhyo_${year}.csv`;
    const bytes = await downloadBytes(`${policeUrl}/${year}/${fileName}`);
    rows.push(...parsePoliceRecords(fileName, bytes).map(({lat, lng}) => [year, lat, lng]));
  }
  return formatCsv(['statistics_year', 'lat', 'lng'], rows);
}

/** Requests are sequential, because Overpass limits concurrent queries per client. */
async function downloadFiles(options: DownloadOptions): Promise<Record<string, string>> {
  const accidents = await downloadAccidentsCsv(options);
  const {municipalities, towns} = await downloadAreas(options.overpassUrl);
  return {
    'traffic-accidents-npa.csv': accidents,
    'places-openstreetmap.csv': await downloadPlacesCsv(options.overpassUrl),
    [SOURCE_FILE_NAMES.intersections]: await downloadIntersectionsCsv(options.overpassUrl),
    [SOURCE_FILE_NAMES.coastline]: await downloadCoastline(options.overpassUrl),
    [SOURCE_FILE_NAMES.roads]: await downloadRoads(options.overpassUrl),
    [SOURCE_FILE_NAMES.municipalities]: municipalities,
    [SOURCE_FILE_NAMES.towns]: towns,
  };
}

/** Throws unless `files` build, since `npm ci` would otherwise fail on them. */
function assertBuildable(files: Record<string, string>): void {
  const stagingDirectory = mkdtempSync(path.join(tmpdir(), 'yonna-data-'));
  try {
    writeFiles(stagingDirectory, files);
    createAssetModules(createAssets(stagingDirectory));
  } finally {
    rmSync(stagingDirectory, {recursive: true});
  }
}

/** Downloads and checks every source, and only then writes. Returns the file names. */
export async function fillSourceDirectory(options: DownloadOptions): Promise<string[]> {
  const files = await downloadFiles(options);
  assertBuildable(files);
  writeFiles(options.outputDirectory, files);
  return Object.keys(files);
}
