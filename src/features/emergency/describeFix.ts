import type {Fix} from '../../domain/drive/sensorData';
import {locateFix, type Landmark} from '../../domain/emergency/locateFix';
import {formatCoordinates, formatLength} from '../../domain/navigation/displayedPosition';
import {getPlaceName, type Address} from '../../domain/places/place';
import type {Services} from '../../services/createServices';

/** Nearer than this, the direction from a landmark is within the error of the fix. */
const MIN_DIRECTED_DISTANCE_M = 30;

type TextServices = Pick<Services, 'gazetteer' | 'getLanguage' | 't'>;

export interface FixDescription {
  /** In Japanese for every user, because a dispatcher or a passer-by reads it. */
  address: string | null;
  /** For users of English only. */
  addressRomaji: string | null;
  landmark: string | null;
  coordinates: string;
  accuracy: string | null;
}

function formatRomaji({municipalityRomaji, townRomaji}: Address): string | null {
  return [townRomaji, municipalityRomaji].filter(Boolean).join(', ') || null;
}

function formatLandmark(
  {t, getLanguage}: TextServices,
  {place, distanceM, direction}: Landmark,
): string {
  const name = getPlaceName(place, getLanguage());
  return distanceM < MIN_DIRECTED_DISTANCE_M
    ? t('emergency.position.besideLandmark', {name})
    : t('emergency.position.fromLandmark', {
        name,
        distance: formatLength(distanceM),
        direction: t(`navigate.direction.${direction}`),
      });
}

export function describeFix(services: TextServices, fix: Fix): FixDescription {
  const {t, gazetteer, getLanguage} = services;
  const {address, landmark} = locateFix(fix, gazetteer);
  const {accuracyM} = fix;
  return {
    address: address && [address.municipality, address.town].filter(Boolean).join(' '),
    addressRomaji: address && getLanguage() === 'en' ? formatRomaji(address) : null,
    landmark: landmark && formatLandmark(services, landmark),
    coordinates: formatCoordinates(fix),
    accuracy:
      accuracyM === null
        ? null
        : t('emergency.position.accuracy', {length: formatLength(accuracyM)}),
  };
}
