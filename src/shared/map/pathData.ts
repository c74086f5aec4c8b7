import simplify from 'simplify-js';
import type {Point} from '../../domain/geo/mercator';
import {toPixel, type Viewport} from './viewport';

/** Wider than any stroke, so that a shortcut outside the viewport stays invisible. */
const CLIP_MARGIN = 8;
const SIMPLIFY_TOLERANCE = 0.5;

/** The Cohen-Sutherland code of the region that holds `pixel`; 0 is the viewport. */
function calculateOutcode({x, y}: Point, {width, height}: Viewport): number {
  const horizontal = x < -CLIP_MARGIN ? 1 : x > width + CLIP_MARGIN ? 2 : 0;
  const vertical = y < -CLIP_MARGIN ? 4 : y > height + CLIP_MARGIN ? 8 : 0;
  return horizontal | vertical;
}

/**
 * Reduces each run of points in one region outside the viewport to its two ends. The regions are
 * convex, so neither a line nor the fill of a ring changes inside the viewport.
 */
function dropHiddenPoints(pixels: readonly Point[], viewport: Viewport): Point[] {
  const outcodes = pixels.map(pixel => calculateOutcode(pixel, viewport));
  return pixels.filter((_pixel, index) => {
    const outcode = outcodes[index];
    return outcode === 0 || outcode !== outcodes[index - 1] || outcode !== outcodes[index + 1];
  });
}

/** SVG path data for `paths`, which are in Mercator units, clipped and simplified for `viewport`. */
export function createPathData(paths: readonly Point[][], viewport: Viewport): string {
  return paths
    .map(path => path.map(point => toPixel(viewport, point)))
    .map(pixels => simplify(dropHiddenPoints(pixels, viewport), SIMPLIFY_TOLERANCE))
    .filter(pixels => pixels.length > 1)
    .map(pixels => `M${pixels.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
}

/** SVG path data for a square grid with cells of `spacing` pixels that moves with the ground. */
export function createGridData(viewport: Viewport, spacing: number): string {
  const origin = toPixel(viewport, {x: 0, y: 0});
  const listOffsets = (start: number, length: number): string[] =>
    Array.from({length: Math.ceil(length / spacing) + 2}, (_value, index) =>
      ((start % spacing) + (index - 1) * spacing).toFixed(1),
    );
  return [
    ...listOffsets(origin.x, viewport.width + spacing).map(x => `M${x} 0V${viewport.height}`),
    ...listOffsets(origin.y, viewport.height + spacing).map(y => `M0 ${y}H${viewport.width}`),
  ].join('');
}
