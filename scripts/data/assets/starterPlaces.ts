import {calculateDistanceM} from '../../../src/domain/geo/coordinates';
import {foldSearchText} from '../../../src/domain/places/searchText';
import {readPlaceFile, type SourcePlace} from '../sources/readPlaces';
import {STARTER_PLACES_PATH} from '../sources/sourceDirectory';

const MAX_MATCH_DISTANCE_M = 50;

function foldName({name}: SourcePlace): string {
  return foldSearchText(name).replaceAll(' ', '');
}

export function readStarterPlaces(): SourcePlace[] {
  return readPlaceFile(STARTER_PLACES_PATH);
}

/** A public name may be longer, because it often starts with the name of a corporation. */
export function isSamePlace(starterPlace: SourcePlace, publicPlace: SourcePlace): boolean {
  return (
    starterPlace.kind === publicPlace.kind &&
    calculateDistanceM(starterPlace, publicPlace) <= MAX_MATCH_DISTANCE_M &&
    foldName(publicPlace).includes(foldName(starterPlace))
  );
}

/** The public data has no English name for many well-known places; the starter list supplies it. */
export function addEnglishNames(publicPlaces: readonly SourcePlace[]): SourcePlace[] {
  const starterPlaces = readStarterPlaces();
  return publicPlaces.map(place => ({
    ...place,
    nameEn:
      place.nameEn ||
      (starterPlaces.find(starterPlace => isSamePlace(starterPlace, place))?.nameEn ?? ''),
  }));
}
