import {z} from 'zod';
import type {Fix} from '../drive/sensorData';
import {calculateDistanceM} from '../geo/coordinates';
import {isReachable} from '../location/fixQuality';
import {KMH_PER_MPS, MINUTE_MS, SECOND_MS} from '../units';
import type {AccidentSpot} from './accidentSpot';
import {SpotIndex} from './SpotIndex';

const MIN_ALERT_SPEED_KMH = 10;
const COOLDOWN_MS = 10 * MINUTE_MS;
/** Across a longer gap the straight segment is not the road, and the spot would be long behind. */
const MAX_SEGMENT_DURATION_MS = 10 * SECOND_MS;

/** By spot ID, the epoch milliseconds at which the spot's cooldown began. */
export const spotCooldownsSchema = z.record(z.string(), z.number());
export type SpotCooldowns = z.infer<typeof spotCooldownsSchema>;

export interface SpotCheck {
  /** The spot to announce now. When it is not null, `getCooldowns` has changed. */
  alertSpot: AccidentSpot | null;
  /** Every spot entered since the previous fix, whether or not it gives an alert. */
  enteredSpots: AccidentSpot[];
}

/** The absolute value keeps a clock that was set back from silencing a spot for longer. */
function isCooldownActive(startedAtMs: number | undefined, nowMs: number): boolean {
  return startedAtMs !== undefined && Math.abs(nowMs - startedAtMs) < COOLDOWN_MS;
}

/** False across a gap, and when the receiver corrects a wrong position with a jump. */
function isDrivenSegment(start: Fix, end: Fix): boolean {
  const durationMs = Math.abs(end.timestampMs - start.timestampMs);
  return durationMs <= MAX_SEGMENT_DURATION_MS && isReachable(start, end);
}

/** Decides, fix by fix, when a driver is warned of an accident spot. */
export class SpotAlertRule {
  private readonly index: SpotIndex;
  private cooldowns: Map<string, number>;
  private previousFix: Fix | null = null;

  /** `cooldowns` is an earlier result of `getCooldowns`. */
  constructor(spots: readonly AccidentSpot[], cooldowns: SpotCooldowns = {}) {
    this.index = new SpotIndex(spots);
    this.cooldowns = new Map(Object.entries(cooldowns));
  }

  checkFix(fix: Fix): SpotCheck {
    const enteredSpots = this.findEnteredSpots(fix);
    this.previousFix = fix;
    const isFastEnough = (fix.speedMps ?? 0) > MIN_ALERT_SPEED_KMH / KMH_PER_MPS;
    const [alertSpot = null] = enteredSpots
      .filter(({id}) => isFastEnough && !isCooldownActive(this.cooldowns.get(id), fix.timestampMs))
      .sort((first, second) => second.accidents - first.accidents);
    if (alertSpot) {
      this.startCooldown(alertSpot, fix.timestampMs);
    }
    return {alertSpot, enteredSpots};
  }

  /** The state to store so that cooldowns survive a restart. It holds recent alerts only. */
  getCooldowns(): SpotCooldowns {
    return Object.fromEntries(this.cooldowns);
  }

  private findEnteredSpots(fix: Fix): AccidentSpot[] {
    const start = this.previousFix;
    if (!start || !isDrivenSegment(start, fix)) {
      return this.index.findOnSegment(fix, fix);
    }
    return this.index
      .findOnSegment(start, fix)
      .filter(spot => calculateDistanceM(spot, start) > spot.radiusM);
  }

  /** One alert stands for `spot` and for every spot that overlaps it. */
  private startCooldown(spot: AccidentSpot, nowMs: number): void {
    const activeCooldowns = [...this.cooldowns].filter(([, startedAtMs]) =>
      isCooldownActive(startedAtMs, nowMs),
    );
    const newCooldowns = this.index.findOverlapping(spot).map(({id}) => [id, nowMs] as const);
    // An active cooldown keeps its start time.
    this.cooldowns = new Map([...newCooldowns, ...activeCooldowns]);
  }
}
