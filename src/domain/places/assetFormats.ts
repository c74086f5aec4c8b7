/** The formats that `npm run data:build` writes to src/assets/generated, each as a JSON string. */
import type {LatLng} from '../geo/coordinates';
import type {EncodedShape} from '../geo/encodedShape';
import type {Place, PlaceKind} from './place';

/** A missing name is the empty string. */
type PlaceRow = [name: string, nameEn: string, lat: number, lng: number];

export type PlacesAsset = Record<PlaceKind, PlaceRow[]>;

/** A municipality or a town. */
export interface Area extends EncodedShape {
  municipalityCode: string;
  name: string;
  romaji: string | null;
  /** A point inside the largest ring, where the map writes the name. */
  center: LatLng;
}

export interface AreasAsset {
  municipalities: Area[];
  towns: Area[];
}

export interface BaseMapAsset {
  islands: EncodedShape[];
  roads: EncodedShape[];
}

export function decodePlaces(asset: PlacesAsset, kind: PlaceKind): Place[] {
  return asset[kind].map(([name, nameEn, lat, lng], index) => ({
    id: `${kind}-${index}`,
    kind,
    name: name || null,
    nameEn: nameEn || null,
    lat,
    lng,
  }));
}
