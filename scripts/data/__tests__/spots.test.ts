import shippedSpots from '../../../src/assets/data/accident-spots.json';
import {applyOffset, calculateDistanceM} from '../../../src/domain/geo/coordinates';
import {accidentSpotSchema} from '../../../src/domain/spots/accidentSpot';
import {readAccidents} from '../sources/readAccidents';
import {REFERENCE_SOURCE_DIRECTORY} from '../sources/sourceDirectory';
import {selectSpots} from '../spots/selectSpots';
import {describeWithReferenceData} from './fixtures';

const NAHA = {lat: 26.2, lng: 127.7};
const moveEast = eastM => applyOffset(NAHA, {eastM, northM: 0});
const createCluster = (count, position) => Array.from({length: count}, () => position);

function listCounts(accidents, roads = []) {
  return selectSpots(accidents, roads, 2025).map(spot => spot.accidents);
}

describe('selectSpots', () => {
  const twoClusters = [...createCluster(6, NAHA), ...createCluster(9, moveEast(500))];

  test('requires 5 accidents', () => {
    expect(listCounts([...createCluster(5, NAHA), ...createCluster(4, moveEast(2000))])).toEqual([
      5,
    ]);
  });

  test('keeps two clusters 500 m apart that share no national route', () => {
    expect(listCounts(twoClusters)).toEqual([9, 6]);
  });

  test('keeps the worse of two clusters 500 m apart on one national route', () => {
    expect(listCounts(twoClusters, [[[moveEast(-1000), moveEast(1000)]]])).toEqual([9]);
  });

  test('keeps a spot on Miyako beside 200 worse clusters on Okinawa Island', () => {
    const mainIsland = Array.from({length: 200}, (_value, index) =>
      createCluster(6, moveEast(400 * index)),
    );
    const miyako = createCluster(5, {lat: 24.8, lng: 125.28});
    expect(listCounts([...mainIsland.flat(), ...miyako])).toEqual([...Array(150).fill(6), 5]);
  });
});

test('the shipped spots match the schema', () => {
  expect(accidentSpotSchema.array().min(1).parse(shippedSpots)).toEqual(shippedSpots);
});

test('the shipped spots have distinct IDs', () => {
  expect(new Set(shippedSpots.map(({id}) => id)).size).toBe(shippedSpots.length);
});

describeWithReferenceData('the police records', () => {
  test('of 2023-2025 give the accidents count of each shipped spot', () => {
    const accidents = readAccidents(REFERENCE_SOURCE_DIRECTORY).filter(
      accident => accident.statistics_year >= 2023,
    );
    const expectedCounts = shippedSpots.map(
      spot =>
        accidents.filter(accident => calculateDistanceM(spot, accident) <= spot.radiusM).length,
    );
    expect(shippedSpots.map(spot => spot.accidents)).toEqual(expectedCounts);
  });
});
