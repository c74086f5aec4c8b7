import fc from 'fast-check';
import {calculateDistanceM} from '../coordinates';
import {PointIndex} from '../PointIndex';

const position = fc.record({
  lat: fc.integer({min: 2_615_000, max: 2_625_000}).map(value => value / 1e5),
  lng: fc.integer({min: 12_765_000, max: 12_775_000}).map(value => value / 1e5),
});

test('findNearest equals a linear scan within 5 km', () => {
  fc.assert(
    fc.property(position, fc.array(position, {maxLength: 200, size: 'max'}), (origin, items) => {
      const measureDistance = item => calculateDistanceM(origin, item);
      const expectedDistances = items
        .map(measureDistance)
        .filter(distanceM => distanceM <= 5000)
        .sort((first, second) => first - second);
      const results = new PointIndex(items).findNearest(origin, 5000, Infinity);
      expect(results.map(measureDistance)).toEqual(expectedDistances);
    }),
    {seed: 1},
  );
});
