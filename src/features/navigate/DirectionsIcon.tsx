import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {usePalette} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

/** Marks a row that opens directions. It gives its room to the text in the compact layout. */
export function DirectionsIcon(): ReactElement | null {
  const palette = usePalette();
  return useCompactLayout() ? null : <Navigation color={palette.primary.text} size={22} />;
}
