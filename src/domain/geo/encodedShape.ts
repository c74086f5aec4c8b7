import type {Bounds} from './bounds';

/** A set of lines or polygon rings that stays encoded until a query reaches its bounding box. */
export interface EncodedShape {
  box: [south: number, west: number, north: number, east: number];
  /** Encoded polylines with five decimals. Polygon rings are closed and filled by the even-odd rule. */
  paths: string[];
}

export function getShapeBounds({box: [south, west, north, east]}: EncodedShape): Bounds {
  return {southWest: {lat: south, lng: west}, northEast: {lat: north, lng: east}};
}
