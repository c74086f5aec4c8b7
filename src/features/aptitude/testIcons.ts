import type {LucideIcon} from 'lucide-react-native';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Shapes from 'lucide-react-native/icons/shapes';
import type {TestName} from '../../domain/aptitude/rounds';

export const TEST_ICONS: Record<TestName, LucideIcon> = {cognition: Shapes, visual: ScanEye};
