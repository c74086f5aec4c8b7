import fc from 'fast-check';
import {APTITUDE_GRADES} from '../aptitudeResult';
import {calculateGrade, scoreCheck, selectAdviceTopic} from '../scoring';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 2000};

function scoreUniformAnswers(answer, correctDigitCount = 0) {
  return scoreCheck({shapeAnswers: Array(20).fill(answer), correctDigitCount});
}

describe('grade', () => {
  test.each([
    [100, 100, 'A'],
    [90, 80, 'A'],
    [89, 80, 'B'],
    [70, 70, 'B'],
    [69, 70, 'C'],
    [60, 50, 'C'],
    [59, 50, 'D'],
    [40, 40, 'D'],
    [39, 40, 'E'],
    [0, 0, 'E'],
  ])('cognition %i and visual %i give %s', (cognitionScore, visualScore, expectedGrade) => {
    expect(calculateGrade({cognitionScore, visualScore})).toBe(expectedGrade);
  });
});

describe('cognition score', () => {
  test.each([
    [149, 0],
    [150, 100],
    [500, 100],
    [510, 99],
    [1000, 50],
    [1500, 0],
    [3000, 0],
  ])('correct taps after %i ms score %i', (reactionMs, expectedScore) => {
    expect(scoreUniformAnswers({isTarget: true, reactionMs}).cognitionScore).toBe(expectedScore);
  });

  test('wrong, early and missing taps count as 0 in the rounded mean', () => {
    const shapeAnswers = [
      ...Array(17).fill({isTarget: true, reactionMs: 700}),
      {isTarget: false, reactionMs: 700},
      {isTarget: true, reactionMs: 100},
      null,
    ];
    expect(scoreCheck({shapeAnswers, correctDigitCount: 0})).toMatchObject({
      cognitionScore: 68,
      accuracyPercent: 85,
    });
  });

  test('a slow correct tap counts towards accuracy', () => {
    expect(scoreUniformAnswers({isTarget: true, reactionMs: 2900}).accuracyPercent).toBe(100);
  });

  test('the median reaction time covers correct rounds only', () => {
    const shapeAnswers = [
      ...[1200, 600, 900, 700].map(reactionMs => ({isTarget: true, reactionMs})),
      ...Array(16).fill({isTarget: false, reactionMs: 200}),
    ];
    expect(scoreCheck({shapeAnswers, correctDigitCount: 0}).medianReactionMs).toBe(800);
  });

  test('the median reaction time is null without a correct round', () => {
    expect(scoreUniformAnswers(null).medianReactionMs).toBeNull();
  });
});

test('each correct digit is worth 10 points', () => {
  expect(scoreUniformAnswers(null, 7).visualScore).toBe(70);
});

describe('monotonicity', () => {
  const reactionMs = fc.integer({min: 150, max: 3000});
  const tap = fc.record({isTarget: fc.boolean(), reactionMs: fc.integer({min: 0, max: 3000})});
  const goodTap = fc.record({
    isTarget: fc.constant(true),
    reactionMs: fc.integer({min: 150, max: 1000}),
  });
  const listPerRound = arbitrary => fc.array(arbitrary, {minLength: 20, maxLength: 20});
  // Answers of every quality, so that the runs cover all five grades.
  const answers = fc.record({
    shapeAnswers: fc.oneof(
      listPerRound(fc.option(tap)),
      listPerRound(fc.oneof({arbitrary: goodTap, weight: 6}, fc.option(tap))),
    ),
    correctDigitCount: fc.integer({min: 0, max: 10}),
  });

  function expectNoLowerGrade(improvedAnswers, originalAnswers) {
    const getRank = checkAnswers => APTITUDE_GRADES.indexOf(scoreCheck(checkAnswers).grade);
    expect(getRank(improvedAnswers)).toBeLessThanOrEqual(getRank(originalAnswers));
  }

  test('faster taps, down to 150 ms, never lower the grade', () => {
    fc.assert(
      fc.property(answers, listPerRound(reactionMs), (original, limitsMs) => {
        const shapeAnswers = original.shapeAnswers.map(
          (answer, index) =>
            answer && {...answer, reactionMs: Math.min(answer.reactionMs, limitsMs[index])},
        );
        expectNoLowerGrade({...original, shapeAnswers}, original);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('correcting wrong or missing taps, however slowly, never lowers the grade', () => {
    fc.assert(
      fc.property(answers, listPerRound(fc.option(reactionMs)), (original, correctionsMs) => {
        const shapeAnswers = original.shapeAnswers.map((answer, index) =>
          answer?.isTarget || correctionsMs[index] === null
            ? answer
            : {isTarget: true, reactionMs: correctionsMs[index]},
        );
        expectNoLowerGrade({...original, shapeAnswers}, original);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('one more correct digit never lowers the grade', () => {
    fc.assert(
      fc.property(answers, original => {
        const correctDigitCount = Math.min(original.correctDigitCount + 1, 10);
        expectNoLowerGrade({...original, correctDigitCount}, original);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  ['A', 90, 90, null, 'maintain'],
  ['B', 60, 90, 'A', 'cognition'],
  ['C', 80, 50, 'E', 'visual'],
  ['D', 50, 40, null, 'retake'],
  ['E', 20, 20, 'C', 'retake'],
  ['D', 50, 40, 'D', 'consult'],
])(
  'grade %s with scores %i and %i after grade %s selects the advice "%s"',
  (grade, cognitionScore, visualScore, previousGrade, expectedTopic) => {
    const scores = {grade, cognitionScore, visualScore};
    expect(selectAdviceTopic(scores, previousGrade)).toBe(expectedTopic);
  },
);
