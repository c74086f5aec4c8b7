import {sum} from '../math';
import type {Drive} from './drive';

export type ScoredTrip = Pick<Drive, 'startedAt' | 'score' | 'distanceKm' | 'scoredDistanceKm'>;

export interface WeeklySummary {
  averageScore: number | null;
  /** `averageScore` minus the previous week's; null when either week has no score. */
  scoreChange: number | null;
  distanceKm: number;
  driveCount: number;
  /** Monday to Sunday. */
  days: {startsAt: number; averageScore: number | null}[];
}

const DAYS_PER_WEEK = 7;

/** Local midnight, `dayOffset` days after the Monday of the week that contains `now`. */
function getDayStart(now: number, dayOffset: number): number {
  const date = new Date(now);
  const daysSinceMonday = (date.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const dayOfMonth = date.getDate() - daysSinceMonday + dayOffset;
  return new Date(date.getFullYear(), date.getMonth(), dayOfMonth).getTime();
}

/** The earliest `startedAt` that `summarizeWeek` reads. */
export function getPreviousWeekStart(now: number): number {
  return getDayStart(now, -DAYS_PER_WEEK);
}

/** The mean score, weighted by scored distance. */
function calculateAverageScore(drives: readonly ScoredTrip[]): number | null {
  const scoredDrives = drives.filter(drive => drive.score !== null);
  const distanceKm = sum(scoredDrives.map(drive => drive.scoredDistanceKm));
  const weightedScore = sum(scoredDrives.map(drive => (drive.score ?? 0) * drive.scoredDistanceKm));
  return distanceKm > 0 ? Math.round(weightedScore / distanceKm) : null;
}

export function summarizeWeek(drives: readonly ScoredTrip[], now: number): WeeklySummary {
  function selectDays(firstDayOffset: number, dayCount: number): ScoredTrip[] {
    const from = getDayStart(now, firstDayOffset);
    const until = getDayStart(now, firstDayOffset + dayCount);
    return drives.filter(drive => drive.startedAt >= from && drive.startedAt < until);
  }

  const thisWeek = selectDays(0, DAYS_PER_WEEK);
  const averageScore = calculateAverageScore(thisWeek);
  const previousScore = calculateAverageScore(selectDays(-DAYS_PER_WEEK, DAYS_PER_WEEK));
  return {
    averageScore,
    scoreChange:
      averageScore === null || previousScore === null ? null : averageScore - previousScore,
    distanceKm: sum(thisWeek.map(drive => drive.distanceKm)),
    driveCount: thisWeek.length,
    days: Array.from({length: DAYS_PER_WEEK}, (_, dayOffset) => ({
      startsAt: getDayStart(now, dayOffset),
      averageScore: calculateAverageScore(selectDays(dayOffset, 1)),
    })),
  };
}
