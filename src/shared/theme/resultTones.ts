import type {AptitudeGrade} from '../../domain/aptitude/aptitudeResult';
import {getScoreBand, type ScoreBand} from '../../domain/drive/scoring';
import type {Tone} from './palette';

const SCORE_TONES: Record<ScoreBand, Tone> = {
  excellent: 'success',
  safe: 'success',
  caution: 'warning',
  risky: 'danger',
};

export const GRADE_TONES: Record<AptitudeGrade, Tone> = {
  A: 'success',
  B: 'success',
  C: 'warning',
  D: 'danger',
  E: 'danger',
};

export function getScoreTone(score: number | null): Tone {
  return score === null ? 'neutral' : SCORE_TONES[getScoreBand(score)];
}
