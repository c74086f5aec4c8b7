import {Camera, LineLayer, MapView, MarkerView, ShapeSource, StyleURL} from '@rnmapbox/maps';
import {useImperativeHandle, useMemo, useRef, type ComponentRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {LatLng} from '../domain/geo/coordinates';
import type {TileMapProps} from '../ports/TileMap';

const ZOOM_DURATION_MS = 200;

/** GeoJSON puts the longitude first. */
function toPosition({lat, lng}: LatLng): [number, number] {
  return [lng, lat];
}

function RouteLine({route, routeColor}: Pick<TileMapProps, 'route' | 'routeColor'>): ReactElement {
  const shape = useMemo(
    () => ({type: 'LineString' as const, coordinates: route.map(toPosition)}),
    [route],
  );
  return (
    <ShapeSource id="route" shape={shape}>
      <LineLayer
        id="route-line"
        style={{lineColor: routeColor, lineWidth: 5, lineCap: 'round', lineJoin: 'round'}}
      />
    </ShapeSource>
  );
}

/** Crashes on Android unless the access token is set. `createTileMap` sets it first. */
export function MapboxMap({
  ref,
  bounds,
  route,
  routeColor,
  markers,
  isDark,
  onPressPosition,
  onLoadError,
}: TileMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const isInteractive = onPressPosition !== undefined;
  const cameraStop = useMemo(
    () => ({bounds: {sw: toPosition(bounds.southWest), ne: toPosition(bounds.northEast)}}),
    [bounds],
  );

  useImperativeHandle(ref, () => ({
    zoomBy(levelCount) {
      mapRef.current
        ?.getZoom()
        .then(zoomLevel => cameraRef.current?.zoomTo(zoomLevel + levelCount, ZOOM_DURATION_MS))
        .catch(error => console.warn('Could not read the zoom level of the map', error));
    },
  }));

  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      localizeLabels
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      // Android clips a TextureView to the parent's rounded corners, but not a SurfaceView.
      surfaceView={false}
      onPress={({geometry: {coordinates}}) =>
        onPressPosition?.({lat: coordinates[1], lng: coordinates[0]})
      }
      onMapLoadingError={onLoadError}>
      <Camera
        ref={cameraRef}
        defaultSettings={cameraStop}
        bounds={cameraStop.bounds}
        animationMode="none"
        animationDuration={0}
      />
      {route.length >= 2 && <RouteLine route={route} routeColor={routeColor} />}
      {markers.map(({id, position, element}) => (
        <MarkerView key={id} coordinate={toPosition(position)} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
});
