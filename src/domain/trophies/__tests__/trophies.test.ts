import fc from 'fast-check';
import {applyDrive, findNextTrophy, INITIAL_TROPHY_STATE, listTrophyStatuses} from '../trophies';

function applyScores(scores, scoredDistanceKm = 5) {
  return scores
    .map((score, index) => ({id: `drive-${index}`, endedAt: index, score, scoredDistanceKm}))
    .reduce(applyDrive, INITIAL_TROPHY_STATE);
}

it.each([
  ['firstDrive', [], 5, false],
  ['firstDrive', [0], 5, true],
  ['firstDrive', [null], 5, true],
  ['perfect100', [99], 5, false],
  ['perfect100', [100], 5, true],
  ['steadyFive', [80, 80, 80, 80], 5, false],
  ['steadyFive', [80, 80, 80, 80, 80], 5, true],
  ['steadyFive', [80, 80, 79, 80, 80, 80], 5, false],
  ['steadyFive', [80, 80, null, 80, 80], 5, false],
  ['steadyFive', [80, 80, null, 80, 80, 80], 5, true],
  ['hundredKmSafe', [90, 90], 49.99, false],
  ['hundredKmSafe', [90, 90], 50, true],
  ['hundredKmSafe', [90, 89, 90], 50, false],
  ['hundredKmSafe', [90, null], 50, false],
  ['hundredKmSafe', [90, null, 90], 50, true],
])('%s for scores %j of %d km each is earned: %s', (code, scores, distanceKm, isExpected) => {
  const {earned} = applyScores(scores, distanceKm);

  expect(earned.some(trophy => trophy.code === code)).toBe(isExpected);
});

it('sums distances without floating-point error', () => {
  expect(applyScores(Array(10).fill(90), 1.1).counters.safeDistanceKm).toBe(11);
});

it('records the drive that earned each trophy', () => {
  expect(applyScores([70, 100, 100]).earned).toEqual([
    {code: 'firstDrive', earnedAt: 0, driveId: 'drive-0'},
    {code: 'perfect100', earnedAt: 1, driveId: 'drive-1'},
  ]);
});

it('never removes, changes or repeats a trophy', () => {
  const scoresArbitrary = fc.array(fc.option(fc.integer({min: 75, max: 100})), {maxLength: 30});

  fc.assert(
    fc.property(scoresArbitrary, scoresArbitrary, (earlierScores, laterScores) => {
      const before = applyScores(earlierScores, 40).earned;
      const after = applyScores([...earlierScores, ...laterScores], 40).earned;

      expect(after.slice(0, before.length)).toEqual(before);
      expect(new Set(after.map(trophy => trophy.code)).size).toBe(after.length);
    }),
    {seed: 1},
  );
});

it('lists the date of earned trophies and the progress of locked ones', () => {
  expect(listTrophyStatuses(applyScores([96, 92], 32.4))).toEqual([
    {code: 'firstDrive', earnedAt: 0, current: 1, target: 1},
    {code: 'perfect100', earnedAt: null, current: 96, target: 100},
    {code: 'steadyFive', earnedAt: null, current: 2, target: 5},
    {code: 'hundredKmSafe', earnedAt: null, current: 64, target: 100},
  ]);
});

it.each([
  [[], 5, 'firstDrive'],
  [[96], 5, 'steadyFive'],
  [[96, 96, 96, 96, 96], 5, 'hundredKmSafe'],
  [[96, 96, 96, 96, 96], 20, 'perfect100'],
  [[100, 96, 96, 96, 96], 20, undefined],
])('after scores %j of %d km each the next trophy is %s', (scores, distanceKm, expectedCode) => {
  expect(findNextTrophy(applyScores(scores, distanceKm))?.code).toBe(expectedCode);
});
