import type {LatLng} from '../../domain/geo/coordinates';
import type {Language} from '../../domain/language';
import type {OkinawaGazetteer} from './OkinawaGazetteer';

/** The municipality at `position`, in the app's language. Null outside the bundled boundaries. */
export function findMunicipalityName(
  {gazetteer, getLanguage}: {gazetteer: OkinawaGazetteer; getLanguage(): Language},
  position: LatLng | null,
): string | null {
  const address = position && gazetteer.findAddress(position);
  if (address === null) {
    return null;
  }
  return (getLanguage() === 'en' && address.municipalityRomaji) || address.municipality;
}
