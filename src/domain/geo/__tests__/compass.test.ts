import {toCompassDirection} from '../compass';

test.each([
  [22, 'north'],
  [23, 'northEast'],
  [180, 'south'],
  [315, 'northWest'],
  [359, 'north'],
])('toCompassDirection(%i) is %s', (bearingDeg, expectedDirection) => {
  expect(toCompassDirection(bearingDeg)).toBe(expectedDirection);
});
