/** Returns a number from 0 up to, but not including, 1. */
export type RandomGenerator = () => number;

export const TEST_NAMES = ['cognition', 'visual'] as const;
export type TestName = (typeof TEST_NAMES)[number];

export const ROUND_COUNTS: Record<TestName, {practice: number; scored: number}> = {
  cognition: {practice: 3, scored: 20},
  visual: {practice: 2, scored: 10},
};

export const SHAPES = [
  'circle',
  'triangle',
  'heart',
  'cross',
  'moon',
  'star',
  'diamond',
  'square',
  'cloud',
] as const;
export type Shape = (typeof SHAPES)[number];

const MIN_GRID_DELAY_MS = 800;
const MAX_GRID_DELAY_MS = 2000;
const FIRST_CROSSING_MS = 1000;
const CROSSING_RATIO = 0.8;

export interface ShapeRound {
  target: Shape;
  /** Every shape once, row by row. */
  shapes: Shape[];
  /** How long the target is shown alone. */
  delayMs: number;
}

export interface DigitRound {
  digit: number;
  crossingMs: number;
}

function drawIndex(count: number, random: RandomGenerator): number {
  return Math.floor(random() * count);
}

export function createShapeRound(random: RandomGenerator): ShapeRound {
  const shapes: Shape[] = [];
  for (const shape of SHAPES) {
    shapes.splice(drawIndex(shapes.length + 1, random), 0, shape);
  }
  return {
    target: SHAPES[drawIndex(SHAPES.length, random)],
    shapes,
    delayMs: MIN_GRID_DELAY_MS + drawIndex(MAX_GRID_DELAY_MS - MIN_GRID_DELAY_MS + 1, random),
  };
}

export function createDigitRound(roundIndex: number, random: RandomGenerator): DigitRound {
  return {
    digit: drawIndex(10, random),
    crossingMs: FIRST_CROSSING_MS * CROSSING_RATIO ** roundIndex,
  };
}
