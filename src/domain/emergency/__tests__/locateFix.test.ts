import {calculateOffset} from '../../geo/coordinates';
import {locateFix} from '../locateFix';

const ORIGIN = {lat: 26.26512, lng: 127.72298};

function createAddress(municipalityCode: string, town: string) {
  return {municipalityCode, municipality: 'city', municipalityRomaji: null, town, townRomaji: town};
}

/** Sea from 60 m to the west; another town from 200 m and another city from 1 km to the east. */
const gazetteer = {
  findAddress(position) {
    const {eastM} = calculateOffset(ORIGIN, position);
    if (eastM < -60) {
      return null;
    }
    return createAddress(eastM > 1000 ? 'far' : 'near', eastM > 200 ? 'east' : 'west');
  },
  findNearestLandmark: () => ({name: 'landmark', distanceM: 120, bearingDeg: 225}),
};

function locateWithAccuracy(accuracyM: number) {
  return locateFix({...ORIGIN, timestampMs: 0, accuracyM, speedMps: 0, headingDeg: 0}, gazetteer);
}

test('gives the direction from the landmark to the fix', () => {
  expect(locateWithAccuracy(8).landmark).toMatchObject({distanceM: 120, direction: 'northEast'});
});

test('gives no landmark for a coarse fix', () => {
  expect(locateWithAccuracy(100).landmark).toBeNull();
});

test('keeps the town when the accuracy circle holds only that town and the sea', () => {
  expect(locateWithAccuracy(100).address).toEqual(createAddress('near', 'west'));
});

test('omits the town when the accuracy circle reaches another town', () => {
  expect(locateWithAccuracy(500).address).toMatchObject({
    municipalityCode: 'near',
    town: null,
    townRomaji: null,
  });
});

test('omits the address when the accuracy circle reaches another municipality', () => {
  expect(locateWithAccuracy(1500).address).toBeNull();
});
