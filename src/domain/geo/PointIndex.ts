import Flatbush from 'flatbush';
import {calculateDistanceM, type LatLng} from './coordinates';
import {calculateMetersPerUnit, projectMercator} from './mercator';

/** Covers the change of the Mercator scale between the origin and the edge of a search. */
const RADIUS_MARGIN = 1.01;

/** A static R-tree of positions, for nearest-neighbour searches. */
export class PointIndex<Item extends LatLng> {
  /** Null for an empty list, which Flatbush rejects. */
  private readonly tree: Flatbush | null = null;

  constructor(private readonly items: readonly Item[]) {
    if (items.length > 0) {
      this.tree = new Flatbush(items.length);
      for (const item of items) {
        const {x, y} = projectMercator(item);
        this.tree.add(x, y);
      }
      this.tree.finish();
    }
  }

  /** Up to `maxCount` items within `radiusM` of `origin`, nearest first. */
  findNearest(origin: LatLng, radiusM: number, maxCount: number): Item[] {
    const {x, y} = projectMercator(origin);
    const radius = (radiusM * RADIUS_MARGIN) / calculateMetersPerUnit(origin.lat);
    return (this.tree?.neighbors(x, y, maxCount, radius) ?? [])
      .map(index => this.items[index])
      .map(item => ({item, distanceM: calculateDistanceM(origin, item)}))
      .filter(({distanceM}) => distanceM <= radiusM)
      .sort((first, second) => first.distanceM - second.distanceM)
      .map(({item}) => item);
  }
}
