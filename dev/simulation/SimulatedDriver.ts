import {clamp} from '../../src/domain/math';
import {KMH_PER_MPS, SECOND_MS, STANDARD_GRAVITY} from '../../src/domain/units';
import {calculateApproachSpeedMps, type RouteFollower} from './RouteFollower';
import type {Vehicle, VehicleAcceleration} from './Vehicle';

const MAX_ACCELERATION = 0.15 * STANDARD_GRAVITY;
const MAX_DECELERATION = 0.18 * STANDARD_GRAVITY;
const SPEED_TIME_CONSTANT_SEC = 0.5;
const STANDSTILL_SPEED_MPS = 0.3;
/** The speed controller lags, so a stop is planned this much travel time early. */
const STOP_LEAD_SEC = 0.5;

/** Replaces normal driving for `durationMs`. */
export interface DriverAction {
  durationMs: number;
  /** Negative to brake. */
  forwardG?: number;
  /** Negative to turn right. */
  leftG?: number;
  /** The vehicle first speeds up to this, and does not cruise below it during the action. */
  minSpeedKmh?: number;
  onStart?(): void;
  onEnd?(): void;
}

/** Chooses the acceleration: gentle enough to cause no event, except during an action. */
export class SimulatedDriver {
  cruiseSpeedMps = 0;
  /** Null on a straight road. */
  route: RouteFollower | null = null;
  stopOdometerM = Infinity;

  private readonly actions: DriverAction[] = [];
  private actionElapsedMs = 0;

  get hasActions(): boolean {
    return this.actions.length > 0;
  }

  enqueueAction(action: DriverAction): void {
    this.actions.push(action);
  }

  chooseAcceleration(vehicle: Vehicle, stepMs: number): VehicleAcceleration {
    const left = this.route?.steer(vehicle) ?? 0;
    const minSpeedMps = (this.actions[0]?.minSpeedKmh ?? 0) / KMH_PER_MPS;
    const targetMps = Math.max(this.planSpeedMps(vehicle), minSpeedMps);
    const action = this.advanceAction(vehicle.speedMps >= minSpeedMps * 0.99, stepMs);
    return {
      forward:
        action?.forwardG === undefined
          ? this.controlSpeed(vehicle.speedMps, targetMps, stepMs)
          : action.forwardG * STANDARD_GRAVITY,
      left: action?.leftG === undefined ? left : action.leftG * STANDARD_GRAVITY,
    };
  }

  private planSpeedMps({odometerM, speedMps}: Vehicle): number {
    const remainingM = this.route?.remainingM ?? this.stopOdometerM - odometerM;
    if (remainingM <= 0.1) {
      this.cruiseSpeedMps = 0;
      this.route = null;
      this.stopOdometerM = Infinity;
    }
    return Math.min(
      this.cruiseSpeedMps,
      this.route?.calculateSpeedLimitMps() ?? Infinity,
      calculateApproachSpeedMps(0, remainingM - speedMps * STOP_LEAD_SEC),
    );
  }

  private controlSpeed(speedMps: number, targetMps: number, stepMs: number): number {
    const isStopping = targetMps === 0 && speedMps < STANDSTILL_SPEED_MPS;
    const timeConstantSec = isStopping ? stepMs / SECOND_MS / 2 : SPEED_TIME_CONSTANT_SEC;
    return clamp((targetMps - speedMps) / timeConstantSec, -MAX_DECELERATION, MAX_ACCELERATION);
  }

  /** Returns the action that applies during this step. */
  private advanceAction(isFastEnough: boolean, stepMs: number): DriverAction | null {
    const action = this.actions[0];
    if (action === undefined || (this.actionElapsedMs === 0 && !isFastEnough)) {
      return null;
    }
    if (this.actionElapsedMs === 0) {
      action.onStart?.();
    }
    this.actionElapsedMs += stepMs;
    if (this.actionElapsedMs >= action.durationMs) {
      this.actions.shift();
      this.actionElapsedMs = 0;
      action.onEnd?.();
    }
    return action;
  }
}
