import {applyOffset, RADIANS_PER_DEGREE, type LatLng} from '../../src/domain/geo/coordinates';

/** Acceleration in the vehicle frame, in m/s², without gravity. */
export interface VehicleAcceleration {
  forward: number;
  left: number;
}

const MIN_TURNING_RADIUS_M = 4;

/** A point mass on a level road. */
export class Vehicle {
  speedMps = 0;
  odometerM = 0;

  constructor(
    public position: LatLng,
    public headingDeg: number,
  ) {}

  /** Returns the achieved acceleration: the vehicle neither reverses nor turns on the spot. */
  advance(requested: VehicleAcceleration, durationSec: number): VehicleAcceleration {
    const forward = Math.max(requested.forward, -this.speedMps / durationSec);
    const meanSpeedMps = this.speedMps + (forward * durationSec) / 2;
    this.speedMps = Math.max(this.speedMps + forward * durationSec, 0);
    if (meanSpeedMps <= 0) {
      return {forward: 0, left: 0};
    }

    const maxLateral = meanSpeedMps ** 2 / MIN_TURNING_RADIUS_M;
    const left = Math.sign(requested.left) * Math.min(Math.abs(requested.left), maxLateral);
    const leftTurnDeg = ((left / meanSpeedMps) * durationSec) / RADIANS_PER_DEGREE;
    this.headingDeg = (this.headingDeg - leftTurnDeg + 360) % 360;

    const distanceM = meanSpeedMps * durationSec;
    const headingRad = this.headingDeg * RADIANS_PER_DEGREE;
    this.position = applyOffset(this.position, {
      eastM: distanceM * Math.sin(headingRad),
      northM: distanceM * Math.cos(headingRad),
    });
    this.odometerM += distanceM;
    return {forward, left};
  }
}
