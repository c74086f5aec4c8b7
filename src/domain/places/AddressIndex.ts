import {decode} from '@googlemaps/polyline-codec';
import pointInPolygon from 'point-in-polygon-hao';
import {BoundsIndex} from '../geo/BoundsIndex';
import type {LatLng} from '../geo/coordinates';
import {getShapeBounds} from '../geo/encodedShape';
import type {Area, AreasAsset} from './assetFormats';
import {memoize} from './memoize';
import type {Address} from './place';

/** Reverse geocoding by point-in-polygon tests. */
export class AddressIndex {
  private readonly municipalitiesByCode: Map<string, Area>;
  private readonly municipalities: BoundsIndex<Area>;
  private readonly towns: BoundsIndex<Area>;
  private readonly getRings = memoize((area: Area) => area.paths.map(path => decode(path)));

  constructor({municipalities, towns}: AreasAsset) {
    this.municipalitiesByCode = new Map(municipalities.map(area => [area.municipalityCode, area]));
    this.municipalities = new BoundsIndex(municipalities, getShapeBounds);
    this.towns = new BoundsIndex(towns, getShapeBounds);
  }

  /** Null when no polygon contains `position`; a nearby polygon is never substituted. */
  findAddress(position: LatLng): Address | null {
    // Town polygons are more detailed, so they decide where the two layers disagree.
    const town = this.findContainingArea(this.towns, position);
    const municipality = town
      ? this.municipalitiesByCode.get(town.municipalityCode)
      : this.findContainingArea(this.municipalities, position);
    if (!municipality) {
      return null;
    }
    return {
      municipalityCode: municipality.municipalityCode,
      municipality: municipality.name,
      municipalityRomaji: municipality.romaji,
      town: town?.name ?? null,
      townRomaji: town?.romaji ?? null,
    };
  }

  private findContainingArea(index: BoundsIndex<Area>, position: LatLng): Area | undefined {
    // pointInPolygon returns 0 for a point on an edge, which counts as inside.
    return index
      .findIntersecting({southWest: position, northEast: position})
      .find(area => pointInPolygon([position.lat, position.lng], this.getRings(area)) !== false);
  }
}
