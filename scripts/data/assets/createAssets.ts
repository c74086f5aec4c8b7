import type {AreasAsset, BaseMapAsset, PlacesAsset} from '../../../src/domain/places/assetFormats';
import {readIntersections, readPlaces, type SourcePlace} from '../sources/readPlaces';
import {buildAreas} from './buildAreas';
import {buildBaseMap} from './buildBaseMap';
import {roundPosition} from '../geometry';
import {addEnglishNames, readStarterPlaces} from './starterPlaces';

export interface Assets {
  places: PlacesAsset;
  areas: AreasAsset;
  baseMap: BaseMapAsset;
}

function groupPlaces(places: readonly SourcePlace[]): PlacesAsset {
  const asset: PlacesAsset = {
    fuel: [],
    parking: [],
    convenience_store: [],
    restaurant: [],
    hospital: [],
    tourist_spot: [],
    intersection: [],
  };
  for (const place of places) {
    const {lat, lng} = roundPosition(place);
    asset[place.kind].push([place.name, place.nameEn, lat, lng]);
  }
  return asset;
}

/** Builds the assets from `sourceDirectory`, or from the starter list alone when it is null. */
export function createAssets(sourceDirectory: string | null): Assets {
  if (sourceDirectory === null) {
    return {
      places: groupPlaces(readStarterPlaces()),
      areas: {municipalities: [], towns: []},
      baseMap: {islands: [], roads: []},
    };
  }
  return {
    places: groupPlaces([
      ...addEnglishNames(readPlaces(sourceDirectory)),
      ...readIntersections(sourceDirectory),
    ]),
    areas: buildAreas(sourceDirectory),
    baseMap: buildBaseMap(sourceDirectory),
  };
}
