import {calculateBounds, type Bounds} from '../../domain/geo/bounds';
import type {LatLng} from '../../domain/geo/coordinates';
import {
  calculateMetersPerUnit,
  projectMercator,
  unprojectMercator,
  type Point,
} from '../../domain/geo/mercator';
import {clamp} from '../../domain/math';

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  /** In Mercator units. */
  center: Point;
  pixelsPerUnit: number;
}

export type Viewport = Camera & Size;

/** Keeps markers clear of the edges, the scale bar and the attribution. */
const FIT_PADDING = 34;
/** The closest automatic zoom: about 4 m per pixel for one position and 1.5 m for several. */
const MAX_FIT_PIXELS_PER_UNIT = {single: 25_000, multiple: 66_000};
/** The range of manual zoom: from the whole prefecture to about 0.5 m per pixel. */
const MIN_PIXELS_PER_UNIT = 30;
const MAX_PIXELS_PER_UNIT = 200_000;

const MAIN_ISLAND_CORNERS: LatLng[] = [
  {lat: 26.07, lng: 127.63},
  {lat: 26.88, lng: 128.34},
];

/** The camera that shows all of `positions`, or Okinawa Island when there is none. */
export function fitCamera(positions: readonly LatLng[], {width, height}: Size): Camera {
  const bounds = calculateBounds(positions.length > 0 ? positions : MAIN_ISLAND_CORNERS);
  const southWest = projectMercator(bounds.southWest);
  const northEast = projectMercator(bounds.northEast);
  return {
    center: {x: (southWest.x + northEast.x) / 2, y: (southWest.y + northEast.y) / 2},
    pixelsPerUnit: Math.min(
      Math.max(width - 2 * FIT_PADDING, 1) / (northEast.x - southWest.x),
      Math.max(height - 2 * FIT_PADDING, 1) / (northEast.y - southWest.y),
      MAX_FIT_PIXELS_PER_UNIT[positions.length === 1 ? 'single' : 'multiple'],
    ),
  };
}

/** The pixel of `mercatorPoint`, measured from the top left corner. */
export function toPixel(viewport: Viewport, mercatorPoint: Point): Point {
  return {
    x: viewport.width / 2 + (mercatorPoint.x - viewport.center.x) * viewport.pixelsPerUnit,
    y: viewport.height / 2 - (mercatorPoint.y - viewport.center.y) * viewport.pixelsPerUnit,
  };
}

export function projectPosition(viewport: Viewport, position: LatLng): Point {
  return toPixel(viewport, projectMercator(position));
}

function fromPixel(viewport: Viewport, pixel: Point): Point {
  return {
    x: viewport.center.x + (pixel.x - viewport.width / 2) / viewport.pixelsPerUnit,
    y: viewport.center.y - (pixel.y - viewport.height / 2) / viewport.pixelsPerUnit,
  };
}

export function unprojectPixel(viewport: Viewport, pixel: Point): LatLng {
  return unprojectMercator(fromPixel(viewport, pixel));
}

export function getVisibleBounds(viewport: Viewport): Bounds {
  return {
    southWest: unprojectPixel(viewport, {x: 0, y: viewport.height}),
    northEast: unprojectPixel(viewport, {x: viewport.width, y: 0}),
  };
}

export function calculateMetersPerPixel({center, pixelsPerUnit}: Camera): number {
  return calculateMetersPerUnit(unprojectMercator(center).lat) / pixelsPerUnit;
}

export interface CameraMove {
  fromPixel: Point;
  toPixel: Point;
  zoomFactor: number;
}

/** Zooms by `zoomFactor` and pans so that the ground under `fromPixel` comes to `toPixel`. */
export function moveCamera(viewport: Viewport, move: CameraMove): Camera {
  const anchor = fromPixel(viewport, move.fromPixel);
  const pixelsPerUnit = clamp(
    viewport.pixelsPerUnit * move.zoomFactor,
    MIN_PIXELS_PER_UNIT,
    MAX_PIXELS_PER_UNIT,
  );
  const center = {
    x: anchor.x - (move.toPixel.x - viewport.width / 2) / pixelsPerUnit,
    y: anchor.y + (move.toPixel.y - viewport.height / 2) / pixelsPerUnit,
  };
  return {center, pixelsPerUnit};
}
