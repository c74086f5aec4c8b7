import type {ReactElement} from 'react';
import type {LatLng} from '../domain/geo/coordinates';

export interface PositionedElement {
  id: string;
  position: LatLng;
  /** Drawn centred on `position`; handles its own presses. */
  element: ReactElement;
}

/** A map that fills its parent. */
export interface TileMapProps {
  /** The area to show whole. */
  bounds: {southWest: LatLng; northEast: LatLng};
  route: readonly LatLng[];
  routeColor: string;
  markers: readonly PositionedElement[];
  isDark: boolean;
  /** Makes the map pannable and zoomable, and reports where the user taps it. */
  onPressPosition?: (position: LatLng) => void;
  /** The style or the tiles failed to load. */
  onLoadError: () => void;
}
