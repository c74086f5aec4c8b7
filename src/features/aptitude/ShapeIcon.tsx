import type {LucideIcon} from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import Cloud from 'lucide-react-native/icons/cloud';
import Cross from 'lucide-react-native/icons/cross';
import Diamond from 'lucide-react-native/icons/diamond';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import Triangle from 'lucide-react-native/icons/triangle';
import {memo, type ReactElement} from 'react';
import type {Shape} from '../../domain/aptitude/rounds';
import {usePalette} from '../../shared/theme/ThemeContext';

const ICONS: Record<Shape, LucideIcon> = {
  circle: Circle,
  triangle: Triangle,
  heart: Heart,
  cross: Cross,
  moon: Moon,
  star: Star,
  diamond: Diamond,
  square: Square,
  cloud: Cloud,
};

interface ShapeIconProps {
  shape: Shape;
  size: number;
}

/** Every shape has the same colour, so that colour vision plays no part in the score. */
export const ShapeIcon = memo(function ShapeIcon({shape, size}: ShapeIconProps): ReactElement {
  const {text} = usePalette();
  const Icon = ICONS[shape];
  return <Icon color={text} fill={text} size={size} />;
});
