import {RADIANS_PER_DEGREE} from '../../src/domain/geo/coordinates';

/** All zero: the phone lies face up with its top towards the front of the vehicle. */
export interface PhoneOrientation {
  yawDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

export type Vector = readonly [x: number, y: number, z: number];

/** The phone's x, y and z axes in the vehicle frame (right, forward, up). */
export type PhoneAxes = readonly [Vector, Vector, Vector];

function rotateInPlane(vector: Vector, from: number, to: number, angleDeg: number): Vector {
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const rotated: [number, number, number] = [...vector];
  rotated[from] = vector[from] * cosine - vector[to] * sine;
  rotated[to] = vector[from] * sine + vector[to] * cosine;
  return rotated;
}

export function calculatePhoneAxes({yawDeg, pitchDeg, rollDeg}: PhoneOrientation): PhoneAxes {
  const rotate = (axis: Vector): Vector =>
    rotateInPlane(rotateInPlane(rotateInPlane(axis, 2, 0, rollDeg), 1, 2, pitchDeg), 0, 1, yawDeg);
  return [rotate([1, 0, 0]), rotate([0, 1, 0]), rotate([0, 0, 1])];
}
