import type {LucideIcon} from 'lucide-react-native';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Gauge from 'lucide-react-native/icons/gauge';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {EventType} from '../../domain/drive/drive';

export const EVENT_ICONS: Record<EventType, LucideIcon> = {
  hardBrake: OctagonAlert,
  hardAccel: ChevronsUp,
  sharpTurn: CornerUpRight,
  speeding: Gauge,
  phoneUse: Smartphone,
};
