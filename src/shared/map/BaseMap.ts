import {decode} from '@googlemaps/polyline-codec';
import {AREAS_JSON} from '../../assets/generated/areas';
import {BASE_MAP_JSON} from '../../assets/generated/baseMap';
import {PLACES_JSON} from '../../assets/generated/places';
import type {Bounds} from '../../domain/geo/bounds';
import {BoundsIndex} from '../../domain/geo/BoundsIndex';
import {getShapeBounds, type EncodedShape} from '../../domain/geo/encodedShape';
import {projectMercator, type Point} from '../../domain/geo/mercator';
import {
  decodePlaces,
  type Area,
  type AreasAsset,
  type BaseMapAsset,
  type PlacesAsset,
} from '../../domain/places/assetFormats';
import {memoize} from '../../domain/places/memoize';
import type {Place, PlaceKind} from '../../domain/places/place';

function getPlaceBounds(place: Place): Bounds {
  return {southWest: place, northEast: place};
}

/** The bundled geometry of the SVG map. Each layer and each shape is decoded when first visible. */
export class BaseMap {
  private readonly getBaseMap = memoize((): BaseMapAsset => JSON.parse(BASE_MAP_JSON));
  private readonly getAreas = memoize((): AreasAsset => JSON.parse(AREAS_JSON));
  private readonly getPlaceRows = memoize((): PlacesAsset => JSON.parse(PLACES_JSON));

  private readonly getShapeIndex = memoize(
    (layer: keyof BaseMapAsset) => new BoundsIndex(this.getBaseMap()[layer], getShapeBounds),
  );

  private readonly getAreaIndex = memoize(
    (layer: keyof AreasAsset) => new BoundsIndex(this.getAreas()[layer], getShapeBounds),
  );

  private readonly getPlaceIndex = memoize(
    (kind: PlaceKind) => new BoundsIndex(decodePlaces(this.getPlaceRows(), kind), getPlaceBounds),
  );

  /** The paths of `shape` in Mercator units. */
  readonly projectShape = memoize((shape: EncodedShape): Point[][] =>
    shape.paths.map(path => decode(path).map(([lat, lng]) => projectMercator({lat, lng}))),
  );

  findShapes(layer: keyof BaseMapAsset, bounds: Bounds): EncodedShape[] {
    return this.getShapeIndex(layer).findIntersecting(bounds);
  }

  findAreas(layer: keyof AreasAsset, bounds: Bounds): Area[] {
    return this.getAreaIndex(layer).findIntersecting(bounds);
  }

  findPlaces(kind: PlaceKind, bounds: Bounds): Place[] {
    return this.getPlaceIndex(kind).findIntersecting(bounds);
  }
}
