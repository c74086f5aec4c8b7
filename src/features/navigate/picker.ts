import type {LatLng} from '../../domain/geo/coordinates';

export const PICKER_METHODS = ['current', 'pin', 'search'] as const;
export type PickerMethod = (typeof PICKER_METHODS)[number];

/** A picker is a whole screen that chooses a destination's position. */
export interface PickerProps {
  title: string;
  onBack: () => void;
  onPick: (position: LatLng, placeName?: string) => void;
}
