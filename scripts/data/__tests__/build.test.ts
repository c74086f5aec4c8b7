import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {AddressIndex} from '../../../src/domain/places/AddressIndex';
import {createAssetModules} from '../assets/assetModules';
import {createAssets} from '../assets/createAssets';
import {readPlaceFile} from '../sources/readPlaces';
import {REFERENCE_SOURCE_DIRECTORY} from '../sources/sourceDirectory';
import {writeFiles} from '../writeFiles';
import {createTemporaryDirectory, describeWithReferenceData, readFiles} from './fixtures';

const HEADER = 'genre,name,name_en,lat,lng';
const ROW = 'tourist_spot,首里城,Shuri Castle,26.217,127.7194';

function writePlaces(content) {
  const directory = createTemporaryDirectory();
  writeFiles(directory, {'places-test.csv': content});
  return directory;
}

const readPlaceText = content => readPlaceFile(path.join(writePlaces(content), 'places-test.csv'));

function runBuild(...options) {
  const nodeArguments = ['--import', 'tsx', 'scripts/data/buildAssets.ts', ...options];
  return spawnSync(process.execPath, nodeArguments, {encoding: 'utf8'});
}

describe('readPlaceFile', () => {
  test.each([
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['empty rows', `${HEADER}\n\n${ROW}\n,,,,\n`],
    ['spaces and a capitalised header', `${HEADER.toUpperCase()}\n${ROW.replaceAll(',', ' , ')}`],
  ])('accepts %s', (_description, content) => {
    expect(readPlaceText(content)).toEqual(readPlaceText(`${HEADER}\n${ROW}`));
  });

  test('skips a row with duplicate_of', () => {
    expect(readPlaceText(`${HEADER},duplicate_of\n${ROW},\n${ROW},osm-1`)).toHaveLength(1);
  });

  test.each([
    ['bank,a,,26.2,127.7', /places-test\.csv line 3: genre .* received "bank"/],
    ['fuel,a,,,127.7', /line 3: lat must be a number.* received ""/],
    ['fuel,a,,127.7,26.2', /line 3: lat must be a latitude in Okinawa.* received "127.7"/],
  ])('reports the line and the value of the row %s', (row, expectedMessage) => {
    expect(() => readPlaceText(`${HEADER}\n${ROW}\n${row}`)).toThrow(expectedMessage);
  });

  test('reports a file that is not UTF-8', () => {
    expect(() => readPlaceText(Buffer.from([0x8e, 0xf1]))).toThrow(/places-test\.csv: .*utf-8/);
  });
});

describe('data:build', () => {
  const outputDirectory = createTemporaryDirectory();
  beforeAll(() => runBuild('--starter', '--output', outputDirectory));

  test('writes every module from the starter list alone', () => {
    expect(Object.keys(readFiles(outputDirectory))).toEqual([
      'areas.ts',
      'baseMap.ts',
      'places.ts',
    ]);
  });

  test('fails on a bad row and keeps the previous modules', () => {
    const previousFiles = readFiles(outputDirectory);
    const sourceDirectory = writePlaces(`${HEADER}\nfuel,a,,n/a,127.7`);
    expect(runBuild('--source', sourceDirectory, '--output', outputDirectory)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/line 2: lat .* received "n\/a"/),
    });
    expect(readFiles(outputDirectory)).toEqual(previousFiles);
  });
});

test('createAssetModules rejects more than 1.5 MB', () => {
  const assets = createAssets(null);
  assets.places.fuel.push(['x'.repeat(1_500_000), '', 26.2, 127.7]);
  expect(() => createAssetModules(assets)).toThrow('exceed 1500000 bytes');
});

describeWithReferenceData('the areas built from the public data', () => {
  let areas;
  beforeAll(() => {
    areas = createAssets(REFERENCE_SOURCE_DIRECTORY).areas;
  });

  test('give 浦添市 牧港 with romaji', () => {
    expect(new AddressIndex(areas).findAddress({lat: 26.26512, lng: 127.72298})).toMatchObject({
      municipality: '浦添市',
      municipalityRomaji: 'Urasoe',
      town: '牧港',
      townRomaji: 'Makiminato',
    });
  });

  test('have each municipality label inside its municipality', () => {
    const index = new AddressIndex({...areas, towns: []});
    const names = areas.municipalities.map(({center}) => index.findAddress(center)?.municipality);
    expect(names).toEqual(areas.municipalities.map(({name}) => name));
  });
});
