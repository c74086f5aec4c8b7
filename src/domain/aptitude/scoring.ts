import {clamp, sum} from '../math';
import {APTITUDE_GRADES, type AptitudeGrade, type AptitudeResult} from './aptitudeResult';
import type {TestName} from './rounds';

export const RESPONSE_TIMEOUT_MS = 3000;
/** A faster tap began before the grid could be seen. */
const MIN_REACTION_MS = 150;
const ZERO_POINT_REACTION_MS = 1500;
const MS_PER_POINT = 10;
const POINTS_PER_DIGIT = 10;

const MIN_MEAN_SCORES: Record<AptitudeGrade, number> = {A: 85, B: 70, C: 55, D: 40, E: 0};

/** Null is a round without a tap. */
export type ShapeAnswer = {isTarget: boolean; reactionMs: number} | null;
export type ShapeOutcome = 'correct' | 'wrong' | 'early' | 'timeout';

/** The answers of the scored rounds. */
export interface CheckAnswers {
  shapeAnswers: ShapeAnswer[];
  correctDigitCount: number;
}

export type CheckScores = Omit<AptitudeResult, 'id' | 'takenAt' | 'shared'>;
type TestScores = Pick<AptitudeResult, 'cognitionScore' | 'visualScore'>;

export function getShapeOutcome(answer: ShapeAnswer): ShapeOutcome {
  if (answer === null || answer.reactionMs > RESPONSE_TIMEOUT_MS) {
    return 'timeout';
  }
  if (answer.reactionMs < MIN_REACTION_MS) {
    return 'early';
  }
  return answer.isTarget ? 'correct' : 'wrong';
}

export function calculateGrade({cognitionScore, visualScore}: TestScores): AptitudeGrade {
  const meanScore = (cognitionScore + visualScore) / 2;
  return APTITUDE_GRADES.find(grade => meanScore >= MIN_MEAN_SCORES[grade]) ?? 'E';
}

function calculateRoundPoints(reactionMs: number): number {
  return clamp((ZERO_POINT_REACTION_MS - reactionMs) / MS_PER_POINT, 0, 100);
}

function calculateMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export function scoreCheck({shapeAnswers, correctDigitCount}: CheckAnswers): CheckScores {
  const reactionTimesMs = shapeAnswers.flatMap(answer =>
    answer !== null && getShapeOutcome(answer) === 'correct' ? [answer.reactionMs] : [],
  );
  const testScores = {
    cognitionScore: Math.round(
      sum(reactionTimesMs.map(calculateRoundPoints)) / shapeAnswers.length,
    ),
    visualScore: POINTS_PER_DIGIT * correctDigitCount,
  };
  return {
    ...testScores,
    grade: calculateGrade(testScores),
    medianReactionMs:
      reactionTimesMs.length > 0 ? Math.round(calculateMedian(reactionTimesMs)) : null,
    accuracyPercent: Math.round((100 * reactionTimesMs.length) / shapeAnswers.length),
  };
}

export type AdviceTopic = 'maintain' | TestName | 'retake' | 'consult';

function isLowGrade(grade: AptitudeGrade): boolean {
  return grade === 'D' || grade === 'E';
}

/** One low grade can be a bad day, so only a second one in a row advises a consultation. */
export function selectAdviceTopic(
  scores: CheckScores,
  previousGrade: AptitudeGrade | null,
): AdviceTopic {
  if (isLowGrade(scores.grade)) {
    return previousGrade !== null && isLowGrade(previousGrade) ? 'consult' : 'retake';
  }
  if (scores.grade === 'A') {
    return 'maintain';
  }
  return scores.cognitionScore <= scores.visualScore ? 'cognition' : 'visual';
}
