import {readFileSync} from 'node:fs';
import path from 'node:path';
import {AddressIndex} from '../../../src/domain/places/AddressIndex';
import {createAssets} from '../assets/createAssets';
import {fillSourceDirectory} from '../download/fillSourceDirectory';
import {parsePoliceRecords} from '../download/policeRecords';
import {REFERENCE_SOURCE_DIRECTORY} from '../sources/sourceDirectory';
import {createSpots} from '../spots/createSpots';
import {createTemporaryDirectory, describeWithReferenceData, readFiles} from './fixtures';
import {createPoliceFile, createResponses, withPublisherServer} from './publisherServer';

function download(outputDirectory, overrides = {}) {
  return withPublisherServer({...createResponses(), ...overrides}, urls =>
    fillSourceDirectory({...urls, years: [2023, 2024, 2025], outputDirectory}),
  );
}

const directory = createTemporaryDirectory();
beforeAll(() => download(directory));

describe('the downloaded files', () => {
  test('build places with their names, without private car parks', () => {
    expect(createAssets(directory).places).toMatchObject({
      restaurant: [['Cafe "A", B', '', 26.201, 127.7]],
      parking: [['', '', 26.203, 127.7]],
    });
  });

  test('build an address lookup with romaji', () => {
    expect(
      new AddressIndex(createAssets(directory).areas).findAddress({lat: 26.2, lng: 127.7}),
    ).toEqual({
      municipalityCode: '47201',
      municipality: '那覇市',
      municipalityRomaji: 'Naha',
      town: '古波蔵',
      townRomaji: 'Kohagura',
    });
  });

  test('keep the hole of a town', () => {
    const index = new AddressIndex(createAssets(directory).areas);
    expect(index.findAddress({lat: 26.23, lng: 127.73}).town).toBeNull();
  });

  test('build the coastline and the roads', () => {
    expect(createAssets(directory).baseMap).toMatchObject({
      islands: [{box: [26.1, 127.6, 26.3, 127.8]}],
      roads: [{box: [26.1, 127.7, 26.3, 127.7]}],
    });
  });

  test('give a spot named after its intersection', () => {
    expect(createSpots(directory)).toMatchObject([
      {name: '古波蔵交差点', accidents: 6, year: 2025},
    ]);
  });

  test('give no spots for a period with a missing year', () => {
    expect(() => createSpots(directory, 2024)).toThrow('need accidents of 2022');
  });
});

test.each([
  [
    'a short latitude',
    {'honhyo_2024.csv': createPoliceFile(['97,261200000,1274200000', '97,2612000,1274200000'])},
    'honhyo_2024.csv line 3: 地点緯度(北緯) must have the form DDMMSSsss, received "2612000"',
  ],
  [
    'a truncated police file',
    {'honhyo_2024.csv': createPoliceFile(['97,261200000,1274200000', '97,2612'])},
    /honhyo_2024\.csv: .*line 3/,
  ],
  [
    'an HTML page in place of a police file',
    {'honhyo_2025.csv': Buffer.from('<html>\n</html>')},
    /honhyo_2025\.csv: line 1 .*received "<html>"/,
  ],
  ['a missing police file', {'honhyo_2025.csv': undefined}, '/2025/honhyo_2025.csv: HTTP 404'],
  [
    'an Overpass timeout',
    {roads: {...createResponses().roads, remark: 'Query timed out'}},
    'Overpass response "roads": remark reports an incomplete result, received "Query timed out"',
  ],
  ['an empty Overpass result', {places: {elements: []}}, '"places": elements must not be empty'],
  [
    'a coastline with a gap',
    {coastline: {elements: createResponses().coastline.elements.slice(1)}},
    '"coastline": the outline has a gap at 26.3, 127.8',
  ],
])('reports %s and keeps the previous files', async (_description, overrides, expectedMessage) => {
  const previousFiles = readFiles(directory);
  const changedFile = {'honhyo_2023.csv': createPoliceFile(['97,261300000,1274300000'])};
  await expect(download(directory, {...changedFile, ...overrides})).rejects.toThrow(
    expectedMessage,
  );
  expect(readFiles(directory)).toEqual(previousFiles);
});

describeWithReferenceData('parsePoliceRecords', () => {
  test.each([
    ['npa-honhyo-2021-sample-cp932.csv', {lat: 26.199265, lng: 127.701046}],
    ['npa-honhyo-2022-reconstructed-sample-cp932.csv', {lat: 26.219516, lng: 127.668806}],
  ])('reads the 100 records of %s', (fileName, expectedSecondPosition) => {
    const bytes = readFileSync(path.join(REFERENCE_SOURCE_DIRECTORY, fileName));
    const positions = parsePoliceRecords(fileName, bytes);
    expect(positions).toHaveLength(100);
    expect(positions[1]).toEqual(expectedSecondPosition);
  });
});
