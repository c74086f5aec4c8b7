import {useWindowDimensions} from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** True on a small phone, in landscape and with large text: the drive screen, which cannot scroll, then shows less. */
export function useShortLayout(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
