import type {CompassDirection} from '../geo/compass';
import type {LatLng} from '../geo/coordinates';
import type {Language} from '../language';

export const PLACE_GENRES = [
  'fuel',
  'parking',
  'convenience_store',
  'restaurant',
  'hospital',
  'tourist_spot',
] as const;
export type PlaceGenre = (typeof PLACE_GENRES)[number];

/** Intersections serve as landmarks only. */
export type PlaceKind = PlaceGenre | 'intersection';

export interface Place extends LatLng {
  /** Unique within one build of the data. Do not store it. */
  id: string;
  kind: PlaceKind;
  /** Usually Japanese. Null for an unnamed car park or fuel station. */
  name: string | null;
  nameEn: string | null;
}

export interface NearbyPlace extends Place {
  distanceM: number;
  /** From the origin of the search to the place, clockwise from north. */
  bearingDeg: number;
  /** `bearingDeg` as a compass point. */
  direction: CompassDirection;
}

export interface Address {
  /** The five-digit JIS X 0402 code. */
  municipalityCode: string;
  municipality: string;
  municipalityRomaji: string | null;
  /** Null on land that belongs to no town polygon, such as recently reclaimed land. */
  town: string | null;
  townRomaji: string | null;
}

/** The name in `language` where the data has one, otherwise the name in the other language. */
export function getPlaceName({name, nameEn}: Place, language: Language): string | null {
  return language === 'en' ? (nameEn ?? name) : (name ?? nameEn);
}
