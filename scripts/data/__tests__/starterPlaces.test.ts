import {calculateDistanceM} from '../../../src/domain/geo/coordinates';
import {PLACE_GENRES} from '../../../src/domain/places/place';
import {isSamePlace, readStarterPlaces} from '../assets/starterPlaces';
import {readPlaces} from '../sources/readPlaces';
import {REFERENCE_SOURCE_DIRECTORY} from '../sources/sourceDirectory';
import {describeWithReferenceData} from './fixtures';

const starterPlaces = readStarterPlaces();

test('the starter list has all six genres', () => {
  expect(new Set(starterPlaces.map(({kind}) => kind))).toEqual(new Set(PLACE_GENRES));
});

test.each([
  ['southern Okinawa Island', 26.15, 127.7],
  ['northern Okinawa Island', 26.8, 128.25],
  ['Kume', 26.34, 126.78],
  ['Miyako', 24.78, 125.31],
  ['Ishigaki', 24.4, 124.18],
  ['Iriomote', 24.35, 123.82],
  ['Yonaguni', 24.45, 122.99],
  ['Minamidaito', 25.84, 131.24],
])('the starter list has a place on %s', (_island, lat, lng) => {
  const distancesM = starterPlaces.map(place => calculateDistanceM(place, {lat, lng}));
  expect(Math.min(...distancesM)).toBeLessThan(10_000);
});

describeWithReferenceData('the public data', () => {
  test('has each starter place within 50 m, with its genre and its name', () => {
    const publicPlaces = readPlaces(REFERENCE_SOURCE_DIRECTORY);
    const isConfirmed = place => publicPlaces.some(candidate => isSamePlace(place, candidate));
    expect(starterPlaces.filter(place => !isConfirmed(place)).map(({name}) => name)).toEqual([]);
  });
});
