import Flatbush from 'flatbush';
import type {Bounds} from './bounds';

/** A static R-tree of items that cover an area. */
export class BoundsIndex<Item> {
  /** Null for an empty list, which Flatbush rejects. */
  private readonly tree: Flatbush | null = null;

  constructor(
    private readonly items: readonly Item[],
    getBounds: (item: Item) => Bounds,
  ) {
    if (items.length > 0) {
      this.tree = new Flatbush(items.length);
      for (const item of items) {
        const {southWest, northEast} = getBounds(item);
        this.tree.add(southWest.lng, southWest.lat, northEast.lng, northEast.lat);
      }
      this.tree.finish();
    }
  }

  findIntersecting({southWest, northEast}: Bounds): Item[] {
    const indexes = this.tree?.search(southWest.lng, southWest.lat, northEast.lng, northEast.lat);
    return (indexes ?? []).map(index => this.items[index]);
  }
}
