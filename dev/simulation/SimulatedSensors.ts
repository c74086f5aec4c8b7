import {uniformFloat32} from 'pure-rand/distribution/uniformFloat32';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import type {MotionSample, RawFix} from '../../src/domain/drive/sensorData';
import {applyOffset} from '../../src/domain/geo/coordinates';
import {STANDARD_GRAVITY} from '../../src/domain/units';
import {calculatePhoneAxes, type PhoneOrientation, type Vector} from './phoneOrientation';
import type {Vehicle, VehicleAcceleration} from './Vehicle';

export interface SensorOptions {
  seed?: number;
  orientation?: PhoneOrientation;
  /** RMS per axis while moving. */
  vibrationG?: number;
  /** RMS per axis. */
  positionNoiseM?: number;
  /** RMS. */
  speedNoiseMps?: number;
}

const TIMESTAMP_JITTER_MS = 4;
const PARKED_VIBRATION_RATIO = 0.2;
const MIN_ACCURACY_M = 5;

/** Turns the true motion of a vehicle into the readings of a phone inside it. */
export class SimulatedSensors {
  private readonly generator;
  private axes;

  constructor(private readonly options: SensorOptions) {
    this.generator = xoroshiro128plus(options.seed ?? 1);
    this.axes = calculatePhoneAxes(options.orientation ?? {yawDeg: 0, pitchDeg: 0, rollDeg: 0});
  }

  setOrientation(orientation: PhoneOrientation): void {
    this.axes = calculatePhoneAxes(orientation);
  }

  /** `verticalG` is 1 at rest and 0 in free fall. */
  createSample(
    now: number,
    {forward, left}: VehicleAcceleration,
    verticalG: number,
    isMoving: boolean,
  ): MotionSample {
    const {vibrationG = 0.02} = this.options;
    const vibration = vibrationG * STANDARD_GRAVITY * (isMoving ? 1 : PARKED_VIBRATION_RATIO);
    const measure = (axis: Vector): number =>
      -left * axis[0] +
      forward * axis[1] +
      verticalG * STANDARD_GRAVITY * axis[2] +
      this.createNoise(vibration);
    return {
      timestampMs: now - Math.floor(uniformFloat32(this.generator) * TIMESTAMP_JITTER_MS),
      x: measure(this.axes[0]),
      y: measure(this.axes[1]),
      z: measure(this.axes[2]),
    };
  }

  measureFix({position, speedMps, headingDeg}: Vehicle): Omit<RawFix, 'timestampMs'> {
    const {positionNoiseM = 0, speedNoiseMps = 0} = this.options;
    return {
      ...applyOffset(position, {
        eastM: this.createNoise(positionNoiseM),
        northM: this.createNoise(positionNoiseM),
      }),
      speedMps: Math.max(speedMps + this.createNoise(speedNoiseMps), 0),
      headingDeg: speedMps > 0 ? headingDeg : null,
      accuracyM: Math.max(2 * positionNoiseM, MIN_ACCURACY_M),
    };
  }

  /** A triangular distribution with zero mean. */
  private createNoise(rms: number): number {
    return (uniformFloat32(this.generator) - uniformFloat32(this.generator)) * Math.sqrt(6) * rms;
  }
}
