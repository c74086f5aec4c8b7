import type {ReactElement, Ref} from 'react';
import type {LatLng} from '../domain/geo/coordinates';

export interface PositionedElement {
  id: string;
  position: LatLng;
  /** Drawn centred on `position`; handles its own presses. */
  element: ReactElement;
}

export interface TileMapHandle {
  /** Zooms in by `levelCount` levels, or out when it is negative. */
  zoomBy(levelCount: number): void;
}

/** A map that fills its parent. */
export interface TileMapProps {
  ref?: Ref<TileMapHandle>;
  /** The area to show whole. The camera moves only when its identity changes. */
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
