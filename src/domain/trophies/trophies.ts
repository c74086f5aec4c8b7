import {z} from 'zod';
import {clientIdSchema, distanceKmSchema, phoneTimeSchema, scoreSchema} from '../api/fields';

export const TROPHY_CODES = ['firstDrive', 'perfect100', 'steadyFive', 'hundredKmSafe'] as const;
export type TrophyCode = (typeof TROPHY_CODES)[number];

const STEADY_MIN_SCORE = 80;
const SAFE_MIN_SCORE = 90;

/** What the rules read of a finished drive. Parsing a `Drive` drops its other fields. */
export const trophyDriveSchema = z.object({
  id: clientIdSchema,
  endedAt: phoneTimeSchema,
  score: scoreSchema.nullable(),
  scoredDistanceKm: distanceKmSchema,
});
export type TrophyDrive = z.infer<typeof trophyDriveSchema>;

/** The document `users/{uid}/trophies/{code}`. `earnedAt` is the drive's `endedAt`. */
export const earnedTrophySchema = z.object({
  code: z.enum(TROPHY_CODES),
  earnedAt: z.number(),
  driveId: z.string(),
});

const trophyCountersSchema = z.object({
  driveCount: z.int(),
  bestScore: z.int(),
  /** Scored drives since the last score below 80. */
  steadyDriveCount: z.int(),
  /** Scored distance since the last score below 90. */
  safeDistanceKm: z.number(),
});
type TrophyCounters = z.infer<typeof trophyCountersSchema>;

export const trophyStateSchema = z.object({
  counters: trophyCountersSchema,
  earned: z.array(earnedTrophySchema),
});
export type TrophyState = z.infer<typeof trophyStateSchema>;

export const INITIAL_TROPHY_STATE: TrophyState = {
  counters: {driveCount: 0, bestScore: 0, steadyDriveCount: 0, safeDistanceKm: 0},
  earned: [],
};

/** A trophy is earned when its counter reaches `target`. */
const TROPHY_RULES: Record<TrophyCode, {counter: keyof TrophyCounters; target: number}> = {
  firstDrive: {counter: 'driveCount', target: 1},
  perfect100: {counter: 'bestScore', target: 100},
  steadyFive: {counter: 'steadyDriveCount', target: 5},
  hundredKmSafe: {counter: 'safeDistanceKm', target: 100},
};

/** Keeps floating-point error from leaving a sum of distances just below its target. */
function roundToMetre(distanceKm: number): number {
  return Math.round(distanceKm * 1000) / 1000;
}

function updateCounters(counters: TrophyCounters, drive: TrophyDrive): TrophyCounters {
  const {score, scoredDistanceKm} = drive;
  const driveCount = counters.driveCount + 1;
  if (score === null) {
    return {...counters, driveCount};
  }
  return {
    driveCount,
    bestScore: Math.max(counters.bestScore, score),
    steadyDriveCount: score >= STEADY_MIN_SCORE ? counters.steadyDriveCount + 1 : 0,
    safeDistanceKm:
      score >= SAFE_MIN_SCORE ? roundToMetre(counters.safeDistanceKm + scoredDistanceKm) : 0,
  };
}

/** The state after one more drive. Trophies that it earns are appended with its ID. */
export function applyDrive(state: TrophyState, drive: TrophyDrive): TrophyState {
  const counters = updateCounters(state.counters, drive);
  const newTrophies = TROPHY_CODES.filter(code => {
    const {counter, target} = TROPHY_RULES[code];
    return counters[counter] >= target && !state.earned.some(trophy => trophy.code === code);
  }).map(code => ({code, earnedAt: drive.endedAt, driveId: drive.id}));
  return {counters, earned: [...state.earned, ...newTrophies]};
}

export interface TrophyStatus {
  code: TrophyCode;
  /** Null while the trophy is locked. */
  earnedAt: number | null;
  /** Drives, best score, drives in a row or whole kilometres; `target` once earned. */
  current: number;
  target: number;
}

/** Every trophy, in display order. */
export function listTrophyStatuses({counters, earned}: TrophyState): TrophyStatus[] {
  return TROPHY_CODES.map(code => {
    const {counter, target} = TROPHY_RULES[code];
    const earnedAt = earned.find(trophy => trophy.code === code)?.earnedAt ?? null;
    const current = earnedAt === null ? Math.floor(counters[counter]) : target;
    return {code, earnedAt, current, target};
  });
}

/**
 * The locked trophy to aim for next, or null when all are earned. A best score does not
 * accumulate, so `perfect100` comes last.
 */
export function findNextTrophy(state: TrophyState): TrophyStatus | null {
  const locked = listTrophyStatuses(state).filter(status => status.earnedAt === null);
  return locked.find(status => status.code !== 'perfect100') ?? locked[0] ?? null;
}
