import type {ManeuverType} from './maneuver';

interface Direction {
  type: ManeuverType;
  axisName: 'forward' | 'left';
  sign: 1 | -1;
}

/** Left and right turns are separate manoeuvres. */
export const DIRECTIONS: readonly Direction[] = [
  {type: 'hardBrake', axisName: 'forward', sign: -1},
  {type: 'hardAccel', axisName: 'forward', sign: 1},
  {type: 'sharpTurn', axisName: 'left', sign: 1},
  {type: 'sharpTurn', axisName: 'left', sign: -1},
];
