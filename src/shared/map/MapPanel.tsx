import {useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {LatLng} from '../../domain/geo/coordinates';
import type {PositionedElement, TileMapHandle} from '../../ports/TileMap';
import {useNativeViews} from '../NativeViewsContext';
import {RADIUS, SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeContext';
import {CurrentPositionDot} from './CurrentPositionDot';
import {MapMarkerView, type MapMarker} from './MapMarkerView';
import {SvgMap} from './SvgMap';
import {useViewport} from './useViewport';
import {getVisibleBounds} from './viewport';
import {ZoomButtons} from './ZoomButtons';

const NO_ROUTE: readonly LatLng[] = [];

interface MapPanelProps {
  accessibilityLabel: string;
  height: number;
  route?: readonly LatLng[];
  /** Where markers overlap, the earlier one is on top. */
  markers?: readonly MapMarker[];
  currentPosition?: LatLng | null;
  /**
   * Makes the map a pin picker that pans and zooms. A picker fits its content once; change its `key`
   * to fit again. Keep it outside a ScrollView, which takes vertical drags on iOS.
   */
  onPressPosition?: (position: LatLng) => void;
}

/** The elements in drawing order. */
function listElements(
  markers: readonly MapMarker[],
  currentPosition: LatLng | null,
): PositionedElement[] {
  const elements = markers.map(marker => ({
    id: marker.id,
    position: marker.position,
    element: <MapMarkerView marker={marker} />,
  }));
  if (currentPosition) {
    elements.push({
      id: 'current-position',
      position: currentPosition,
      element: <CurrentPositionDot />,
    });
  }
  return elements.reverse();
}

/** A map that fits its content: the tile map where it works, otherwise the SVG map. */
export function MapPanel({
  accessibilityLabel,
  height,
  route = NO_ROUTE,
  markers = [],
  currentPosition = null,
  onPressPosition,
}: MapPanelProps): ReactElement {
  const {TileMap} = useNativeViews();
  const palette = usePalette();
  const tileMapRef = useRef<TileMapHandle>(null);
  const [hasTileMapFailed, setHasTileMapFailed] = useState(false);
  // The estimate is exact on a phone, so the first frame needs no second layout.
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SPACING.lg);
  const elements = listElements(markers, currentPosition);
  const positions = [...route, ...elements.map(({position}) => position)];
  const {viewport, applyMove, holdCamera} = useViewport(
    positions,
    {width, height},
    !!onPressPosition,
  );
  const bounds = useMemo(() => getVisibleBounds(viewport), [viewport]);

  const pressPosition = (position: LatLng): void => {
    holdCamera();
    onPressPosition?.(position);
  };

  const zoomBy = (levelCount: number): void => {
    if (tileMapRef.current) {
      holdCamera();
      tileMapRef.current.zoomBy(levelCount);
    } else {
      const center = {x: width / 2, y: height / 2};
      applyMove({fromPixel: center, toPixel: center, zoomFactor: 2 ** levelCount});
    }
  };

  const contentProps = {
    route,
    markers: elements,
    onPressPosition: onPressPosition && pressPosition,
  };
  return (
    <View
      // A hidden screen reports a width of 0.
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.panel, {height}]}>
      {TileMap && !hasTileMapFailed ? (
        <>
          <TileMap
            {...contentProps}
            ref={tileMapRef}
            bounds={bounds}
            routeColor={palette.primary.fill}
            isDark={palette.isDark}
            onLoadError={() => setHasTileMapFailed(true)}
          />
          <View accessible role="img" aria-label={accessibilityLabel} style={styles.overlay} />
        </>
      ) : (
        <SvgMap
          {...contentProps}
          accessibilityLabel={accessibilityLabel}
          viewport={viewport}
          onMoveCamera={applyMove}
        />
      )}
      <View style={[styles.overlay, styles.border, {borderColor: palette.border}]} />
      {onPressPosition && <ZoomButtons onZoom={zoomBy} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {borderRadius: RADIUS.lg, overflow: 'hidden'},
  overlay: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
  border: {borderRadius: RADIUS.lg, borderWidth: 1},
});
