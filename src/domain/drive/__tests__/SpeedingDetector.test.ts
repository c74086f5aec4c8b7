import {KMH_PER_MPS} from '../../units';
import {SpeedingDetector} from '../SpeedingDetector';

/** Each phase is a speed in km/h, or null without fixes, and its number of 1 Hz fixes. */
function detectStartSeconds(...phases: [speedKmh: number | null, fixCount: number][]) {
  const startSeconds: number[] = [];
  const detector = new SpeedingDetector({onStart: at => startSeconds.push(at / 1000), onPeak() {}});
  phases
    .flatMap(([speedKmh, fixCount]) => Array(fixCount).fill(speedKmh))
    .forEach((speedKmh, second) => {
      if (speedKmh !== null) {
        detector.addSpeed(second * 1000, speedKmh / KMH_PER_MPS);
      }
    });
  return startSeconds;
}

it('reports 76 km/h for 10 s, at its start', () => {
  expect(detectStartSeconds([60, 5], [76, 11])).toEqual([5]);
});

it('ignores 90 km/h for 9 s', () => {
  expect(detectStartSeconds([90, 10], [60, 5])).toEqual([]);
});

it('ignores exactly 75 km/h', () => {
  expect(detectStartSeconds([75, 60])).toEqual([]);
});

it('does not add up separate short bursts', () => {
  expect(detectStartSeconds([80, 8], [70, 1], [80, 8])).toEqual([]);
});

it('does not count a gap between fixes towards the 10 s', () => {
  expect(detectStartSeconds([80, 2], [null, 30], [80, 2])).toEqual([]);
});

it('keeps one episode through a short dip', () => {
  expect(detectStartSeconds([80, 20], [74, 3], [80, 20])).toEqual([0]);
});

it('keeps one episode through a tunnel', () => {
  expect(detectStartSeconds([80, 20], [null, 90], [80, 20])).toEqual([0]);
});

it('reports a second episode after 5 s below the threshold', () => {
  expect(detectStartSeconds([80, 20], [70, 6], [80, 20])).toEqual([0, 26]);
});
