import type {LatLng} from '../../domain/geo/coordinates';
import {formatCoordinates} from '../../domain/navigation/displayedPosition';
import {getPlaceName, type Place} from '../../domain/places/place';
import type {Services} from '../../services/createServices';

type TextServices = Pick<Services, 'gazetteer' | 'getLanguage' | 't'>;

/** An unnamed place is called by its kind. */
export function formatPlaceName({getLanguage, t}: TextServices, place: Place): string {
  return getPlaceName(place, getLanguage()) ?? t(`navigate.kind.${place.kind}`);
}

/** "Makiminato, Urasoe" or "浦添市 牧港". Outside the town data it is the coordinates. */
export function formatArea({gazetteer, getLanguage}: TextServices, position: LatLng): string {
  const address = gazetteer.findAddress(position);
  if (address === null) {
    return formatCoordinates(position);
  }
  const {municipality, municipalityRomaji, town, townRomaji} = address;
  return getLanguage() === 'en'
    ? [townRomaji ?? town, municipalityRomaji ?? municipality].filter(Boolean).join(', ')
    : [municipality, town].filter(Boolean).join(' ');
}
