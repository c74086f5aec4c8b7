import {AREAS_JSON} from '../../assets/generated/areas';
import {PLACES_JSON} from '../../assets/generated/places';
import {toCompassDirection} from '../../domain/geo/compass';
import {calculateBearingDeg, calculateDistanceM, type LatLng} from '../../domain/geo/coordinates';
import {PointIndex} from '../../domain/geo/PointIndex';
import {AddressIndex} from '../../domain/places/AddressIndex';
import {decodePlaces, type PlacesAsset} from '../../domain/places/assetFormats';
import {memoize} from '../../domain/places/memoize';
import {NameIndex} from '../../domain/places/NameIndex';
import {
  PLACE_GENRES,
  type Address,
  type NearbyPlace,
  type Place,
  type PlaceGenre,
  type PlaceKind,
} from '../../domain/places/place';

const GENRE_SEARCH_RADIUS_M = 5000;
const LANDMARK_RADIUS_M = 10_000;
const MAX_RESULT_COUNT = 50;

/** Restaurants are too obscure to guide a rescuer, and many fuel stations have changed brand. */
const LANDMARK_KINDS: PlaceKind[] = [
  'intersection',
  'tourist_spot',
  'hospital',
  'convenience_store',
  'parking',
];

export interface GazetteerAssets {
  placesJson: string;
  areasJson: string;
}

function toNearbyPlace(origin: LatLng, place: Place): NearbyPlace {
  const bearingDeg = calculateBearingDeg(origin, place);
  const distanceM = calculateDistanceM(origin, place);
  return {...place, distanceM, bearingDeg, direction: toCompassDirection(bearingDeg)};
}

/** Offline place and address lookups. Each index is built by the first call that needs it. */
export class OkinawaGazetteer {
  private readonly getPlaceRows = memoize((): PlacesAsset => JSON.parse(this.assets.placesJson));

  private readonly getPlaces = memoize((kind: PlaceKind) =>
    decodePlaces(this.getPlaceRows(), kind),
  );

  private readonly getGenreIndex = memoize(
    (genre: PlaceGenre) => new PointIndex(this.getPlaces(genre)),
  );

  private readonly getLandmarkIndex = memoize(
    () => new PointIndex(LANDMARK_KINDS.flatMap(this.getPlaces).filter(({name}) => name !== null)),
  );

  private readonly getNameIndex = memoize(
    () => new NameIndex(PLACE_GENRES.flatMap(this.getPlaces)),
  );

  private readonly getAddressIndex = memoize(
    () => new AddressIndex(JSON.parse(this.assets.areasJson)),
  );

  constructor(
    private readonly assets: GazetteerAssets = {placesJson: PLACES_JSON, areasJson: AREAS_JSON},
  ) {}

  /** The nearest `maxCount` places of `genre` within 5 km of `origin`, nearest first. */
  searchByGenre(genre: PlaceGenre, origin: LatLng, maxCount = MAX_RESULT_COUNT): NearbyPlace[] {
    return this.getGenreIndex(genre)
      .findNearest(origin, GENRE_SEARCH_RADIUS_M, maxCount)
      .map(place => toNearbyPlace(origin, place));
  }

  /** Places anywhere in the prefecture whose name matches `query`; see `NameIndex.search`. */
  searchByName(query: string, origin: LatLng | null = null): Place[] {
    return this.getNameIndex().search(query, origin, MAX_RESULT_COUNT);
  }

  /** Null outside the bundled boundaries, and everywhere in a build from the starter list. */
  findAddress(position: LatLng): Address | null {
    return this.getAddressIndex().findAddress(position);
  }

  /** The nearest named landmark within 10 km. Its direction is as seen from `position`. */
  findNearestLandmark(position: LatLng): NearbyPlace | null {
    const [landmark] = this.getLandmarkIndex().findNearest(position, LANDMARK_RADIUS_M, 1);
    return landmark ? toNearbyPlace(position, landmark) : null;
  }
}
