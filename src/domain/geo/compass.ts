const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** The nearest of the eight compass points to `bearingDeg`, which is in [0, 360). */
export function toCompassDirection(bearingDeg: number): CompassDirection {
  return COMPASS_DIRECTIONS[Math.round(bearingDeg / 45) % COMPASS_DIRECTIONS.length];
}
