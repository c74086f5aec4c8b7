import {calculateMetersPerPixel, type Viewport} from './viewport';

const MAX_SCALE_WIDTH = 80;

export interface MapScale {
  distanceM: number;
  /** The length of `distanceM` on the screen. */
  width: number;
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits the scale bar. */
export function calculateScale(viewport: Viewport): MapScale {
  const metersPerPixel = calculateMetersPerPixel(viewport);
  const maxDistanceM = MAX_SCALE_WIDTH * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find(step => step * magnitude <= maxDistanceM) ?? 1);
  return {distanceM, width: distanceM / metersPerPixel};
}
