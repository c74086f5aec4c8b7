import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LatLng} from '../../domain/geo/coordinates';
import type {PositionedElement} from '../../ports/TileMap';
import {TOUCH_TARGET} from '../theme/metrics';
import {MapDrawing} from './MapDrawing';
import {MapFooter} from './MapFooter';
import {calculateScale} from './mapScale';
import {useMapGestures} from './useMapGestures';
import {projectPosition, unprojectPixel, type CameraMove, type Viewport} from './viewport';

interface SvgMapProps {
  accessibilityLabel: string;
  viewport: Viewport;
  route: readonly LatLng[];
  /** Later elements are drawn above earlier ones. */
  markers: readonly PositionedElement[];
  onMoveCamera: (move: CameraMove) => void;
  /** Enables taps, drags and pinches. */
  onPressPosition?: (position: LatLng) => void;
}

/** The map that needs no token and no network. It fills its parent. */
export function SvgMap({
  accessibilityLabel,
  viewport,
  route,
  markers,
  onMoveCamera,
  onPressPosition,
}: SvgMapProps): ReactElement {
  const gestureHandlers = useMapGestures(onMoveCamera, pixel =>
    onPressPosition?.(unprojectPixel(viewport, pixel)),
  );
  const markerPixels = markers.map(({position}) => projectPosition(viewport, position));
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={styles.surface}
        {...(onPressPosition && gestureHandlers)}>
        <MapDrawing viewport={viewport} route={route} markerPixels={markerPixels} />
      </View>
      <MapFooter scale={calculateScale(viewport)} />
      {markers.map(({id, element}, index) => (
        <View
          key={id}
          style={[styles.anchor, {left: markerPixels[index].x, top: markerPixels[index].y}]}>
          {element}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // box-only makes the surface the touch target, so that locationX and locationY refer to it.
  surface: {flex: 1, pointerEvents: 'box-only', userSelect: 'none'},
  anchor: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
