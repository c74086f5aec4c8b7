export interface Vector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export const ZERO_VECTOR: Vector = {x: 0, y: 0, z: 0};

export function subtract(a: Vector, b: Vector): Vector {
  return {x: a.x - b.x, y: a.y - b.y, z: a.z - b.z};
}

export function scale(a: Vector, factor: number): Vector {
  return {x: a.x * factor, y: a.y * factor, z: a.z * factor};
}

/** Returns `a + b × factor`. */
export function addScaled(a: Vector, b: Vector, factor: number): Vector {
  return {x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor};
}

/** Returns `a × factorA + b × factorB`. */
export function combine(a: Vector, factorA: number, b: Vector, factorB: number): Vector {
  return {
    x: a.x * factorA + b.x * factorB,
    y: a.y * factorA + b.y * factorB,
    z: a.z * factorA + b.z * factorB,
  };
}

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  return {x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x};
}

export function norm(a: Vector): number {
  return Math.sqrt(a.x * a.x + a.y * a.y + a.z * a.z);
}

export function distance(a: Vector, b: Vector): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** The zero vector stays zero. */
export function normalize(a: Vector): Vector {
  const length = norm(a);
  return length === 0 ? a : scale(a, 1 / length);
}

/** Removes the component of `a` along the unit vector `normal`. */
export function projectOntoPlane(a: Vector, normal: Vector): Vector {
  return addScaled(a, normal, -dot(a, normal));
}
