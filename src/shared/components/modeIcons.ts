import type {LucideIcon} from 'lucide-react-native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import type {DriveMode} from '../../domain/drive/drive';

export const MODE_ICONS: Record<DriveMode, LucideIcon> = {pocket: Smartphone, dashcam: Video};
