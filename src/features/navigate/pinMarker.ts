import type {TFunction} from 'i18next';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {LatLng} from '../../domain/geo/coordinates';
import type {MapMarker} from '../../shared/map/MapMarkerView';

export function createPinMarker(t: TFunction, position: LatLng): MapMarker {
  return {
    id: 'pin',
    position,
    tone: 'danger',
    icon: MapPin,
    accessibilityLabel: t('navigate.new.pin'),
  };
}
