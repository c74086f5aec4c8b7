import type {LatLng} from '../geo/coordinates';
import {clamp} from '../math';
import type {MotionCoverage} from './MotionCoverage';
import {Odometer} from './Odometer';
import type {DriveTotals, RoutePoint} from './recording';
import type {Fix} from './sensorData';

/** Enough to locate a manoeuvre in a tunnel, which can be confirmed 5 min late. */
const RECENT_POINT_COUNT = 360;

function toPosition({lat, lng}: LatLng): LatLng {
  return {lat, lng};
}

/** Accumulates the distance of a drive, and the part of it that has accelerometer samples. */
export class DriveProgress {
  private readonly odometer = new Odometer((fix, distanceM) => this.advance(fix, distanceM));
  private readonly recentPoints: RoutePoint[] = [];
  private distanceM = 0;
  private unscoredDistanceM = 0;
  private accountedMissingMs = 0;

  constructor(
    private readonly coverage: MotionCoverage,
    private readonly onRoutePoint: (point: RoutePoint) => void,
  ) {}

  addFix(fix: Fix): void {
    this.odometer.addFix(fix);
  }

  flush(): void {
    this.odometer.flush();
  }

  getTotals(now: number): DriveTotals {
    const lastPoint = this.recentPoints.at(-1);
    const scoredDistanceM = this.coverage.hasSamples ? this.distanceM - this.unscoredDistanceM : 0;
    return {
      endedAt: Math.round(now),
      distanceKm: Math.round(this.distanceM) / 1000,
      scoredDistanceKm: Math.round(clamp(scoredDistanceM, 0, this.distanceM)) / 1000,
      missingMotionMs: Math.round(this.coverage.getMissingMs(now)),
      endPosition: lastPoint ? toPosition(lastPoint) : null,
    };
  }

  /** The confirmed position nearest in time to `at`. Null before the first. */
  findPosition(at: number): LatLng | null {
    let nearest: RoutePoint | null = null;
    for (const point of this.recentPoints) {
      if (nearest === null || Math.abs(point.at - at) < Math.abs(nearest.at - at)) {
        nearest = point;
      }
    }
    return nearest && toPosition(nearest);
  }

  private advance(fix: Fix, distanceM: number): void {
    const previous = this.recentPoints.at(-1);
    const missingMs = this.coverage.getMissingMs(fix.timestampMs);
    if (previous !== undefined) {
      // The ratio exceeds 1 when a gap is first noticed, which covers its first seconds too.
      const missingRatio = (missingMs - this.accountedMissingMs) / (fix.timestampMs - previous.at);
      this.unscoredDistanceM += distanceM * missingRatio;
    }
    this.distanceM += distanceM;
    this.accountedMissingMs = missingMs;

    const point = {lat: fix.lat, lng: fix.lng, at: Math.round(fix.timestampMs)};
    this.recentPoints.push(point);
    if (this.recentPoints.length > RECENT_POINT_COUNT) {
      this.recentPoints.shift();
    }
    if (previous === undefined || distanceM > 0) {
      this.onRoutePoint(point);
    }
  }
}
