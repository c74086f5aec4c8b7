import {applyOffset} from '../../geo/coordinates';
import {formatLength, stabilizeFix} from '../displayedPosition';

const DISPLAYED_FIX = {
  lat: 26.26512,
  lng: 127.72298,
  timestampMs: 0,
  accuracyM: 20,
  speedMps: 0,
  headingDeg: null,
};

function createLaterFix(eastM: number, accuracyM: number) {
  const position = applyOffset(DISPLAYED_FIX, {eastM, northM: 0});
  return {...DISPLAYED_FIX, ...position, accuracyM, timestampMs: 1000};
}

test('stabilizeFix renews only the time for jitter within the accuracy', () => {
  expect(stabilizeFix(DISPLAYED_FIX, createLaterFix(15, 18))).toEqual({
    ...DISPLAYED_FIX,
    timestampMs: 1000,
  });
});

test.each([
  ['lies beyond the accuracy', createLaterFix(25, 20)],
  ['is twice as accurate', createLaterFix(5, 10)],
  ['is too coarse to confirm the position', createLaterFix(5, 1500)],
])('stabilizeFix takes a fix that %s', (_, latestFix) => {
  expect(stabilizeFix(DISPLAYED_FIX, latestFix)).toBe(latestFix);
});

test.each([
  [8.4, '8\u00A0m'],
  [124, '120\u00A0m'],
  [996, '1.0\u00A0km'],
  [3712, '3.7\u00A0km'],
])('formatLength shows %d as %s', (lengthM, expectedText) => {
  expect(formatLength(lengthM)).toBe(expectedText);
});
