import type {LucideIcon} from 'lucide-react-native';
import Fuel from 'lucide-react-native/icons/fuel';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import type {PlaceKind} from '../../domain/places/place';

export const PLACE_ICONS: Record<PlaceKind, LucideIcon> = {
  fuel: Fuel,
  parking: SquareParking,
  convenience_store: Store,
  restaurant: Utensils,
  hospital: Hospital,
  tourist_spot: Landmark,
  intersection: Signpost,
};
