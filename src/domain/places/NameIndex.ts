import {calculateDistanceM, type LatLng} from '../geo/coordinates';
import type {Place} from './place';
import {foldSearchText} from './searchText';

const NAME_SEPARATOR = '\t';

/** Substring search over the Japanese and English names of places. */
export class NameIndex {
  /** Per place, both folded names without spaces, each enclosed in `NAME_SEPARATOR`. */
  private readonly keys: string[];

  constructor(private readonly places: readonly Place[]) {
    // One call for all names, because each `normalize` call is a JNI round trip on Android.
    const lines = places.map(({name, nameEn}) => ['', name, nameEn, ''].join(NAME_SEPARATOR));
    this.keys = foldSearchText(lines.join('\n')).replace(/ /g, '').split('\n');
  }

  /**
   * Up to `maxCount` places that match every word of `query`. A place whose whole name is the query
   * comes first; the others follow nearest to `origin` first or, without one, shortest name first.
   */
  search(query: string, origin: LatLng | null, maxCount: number): Place[] {
    const words = foldSearchText(query).match(/\S+/g);
    if (!words) {
      return [];
    }
    const wholeName = ['', words.join(''), ''].join(NAME_SEPARATOR);
    const matchIndexes = words.reduce(
      (indexes, word) => indexes.filter(index => this.keys[index].includes(word)),
      this.keys.map((_key, index) => index),
    );
    return matchIndexes
      .map(index => ({
        place: this.places[index],
        tier: this.keys[index].includes(wholeName) ? 0 : 1,
        cost: origin ? calculateDistanceM(origin, this.places[index]) : this.keys[index].length,
      }))
      .sort((first, second) => first.tier - second.tier || first.cost - second.cost)
      .slice(0, maxCount)
      .map(({place}) => place);
  }
}
