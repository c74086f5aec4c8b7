import {clamp, sum} from '../math';
import {EVENT_TYPES, type EventCounts, type EventType} from './drive';

export const MAX_SCORE = 100;
const MIN_SCORED_DISTANCE_KM = 1;

const PENALTIES: Record<EventType, number> = {
  hardBrake: 3,
  hardAccel: 2,
  sharpTurn: 2,
  speeding: 4,
  phoneUse: 5,
};

function calculatePenalty(type: EventType, counts: EventCounts): number {
  return PENALTIES[type] * counts[type];
}

function calculateTotalPenalty(counts: EventCounts): number {
  return sum(EVENT_TYPES.map(type => calculatePenalty(type, counts)));
}

/** Returns null when `scoredDistanceKm` is too short to score. */
export function calculateScore(counts: EventCounts, scoredDistanceKm: number): number | null {
  if (scoredDistanceKm < MIN_SCORED_DISTANCE_KM) {
    return null;
  }
  const pointsLost = (calculateTotalPenalty(counts) / scoredDistanceKm) * 10;
  return Math.round(clamp(MAX_SCORE - pointsLost, 0, MAX_SCORE));
}

/** Splits `100 - score` over the event types by largest remainder, so that the rows add up. */
export function calculatePointsLost(counts: EventCounts, score: number): EventCounts {
  const totalPointsLost = MAX_SCORE - score;
  const totalPenalty = Math.max(calculateTotalPenalty(counts), 1);
  const shares = EVENT_TYPES.map(type => {
    const exactPoints = (calculatePenalty(type, counts) / totalPenalty) * totalPointsLost;
    return {type, points: Math.floor(exactPoints), remainder: exactPoints % 1};
  });
  const unassignedPoints = totalPointsLost - sum(shares.map(share => share.points));
  shares.sort((a, b) => b.remainder - a.remainder);

  const pointsLost = {...counts};
  shares.forEach(({type, points}, index) => {
    pointsLost[type] = index < unassignedPoints ? points + 1 : points;
  });
  return pointsLost;
}

/** Returns null for a drive without events. */
export function findCostliestEventType(counts: EventCounts): EventType | null {
  const costliestType = EVENT_TYPES.reduce((costliest, type) =>
    calculatePenalty(type, counts) > calculatePenalty(costliest, counts) ? type : costliest,
  );
  return counts[costliestType] > 0 ? costliestType : null;
}

export type ScoreBand = 'excellent' | 'safe' | 'caution' | 'risky';

export function getScoreBand(score: number): ScoreBand {
  if (score >= 95) {
    return 'excellent';
  }
  if (score >= 80) {
    return 'safe';
  }
  return score >= 60 ? 'caution' : 'risky';
}
