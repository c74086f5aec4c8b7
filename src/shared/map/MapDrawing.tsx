import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {G, Path, Rect} from 'react-native-svg';
import type {LatLng} from '../../domain/geo/coordinates';
import {projectMercator, type Point} from '../../domain/geo/mercator';
import type {Language} from '../../domain/language';
import {clamp} from '../../domain/math';
import {usePalette} from '../theme/ThemeContext';
import {BaseMap} from './BaseMap';
import {selectLabels} from './labelLayout';
import {useMapColors} from './mapColors';
import {MapLabelText} from './MapLabelText';
import {calculateScale} from './mapScale';
import {createScene, type MapScene} from './mapScene';
import {createGridData, createPathData} from './pathData';
import {calculateMetersPerPixel, toPixel, type Viewport} from './viewport';

const ROUTE_WIDTH = 5;
const EMPTY_SCENE: MapScene = {land: '', townBorders: '', roads: '', labelCandidates: []};

interface MapDrawingProps {
  viewport: Viewport;
  route: readonly LatLng[];
  /** Labels keep clear of these. */
  markerPixels: readonly Point[];
}

function calculateRoadWidth(viewport: Viewport): number {
  return clamp(12 / Math.sqrt(calculateMetersPerPixel(viewport)), 1, 10);
}

/** Sea, land, roads, route and labels; a grid in place of the first three outside the data. */
export function MapDrawing({viewport, route, markerPixels}: MapDrawingProps): ReactElement {
  const language = useTranslation().i18n.language as Language;
  const palette = usePalette();
  const colors = useMapColors();
  const [baseMap] = useState(() => new BaseMap());
  // Decoding the base map takes longer than a frame, so the screen opens with the route alone.
  const shouldDrawScene = useDeferredValue(true, false);
  const scene = useMemo(
    () => (shouldDrawScene ? createScene(baseMap, viewport, language) : EMPTY_SCENE),
    [baseMap, shouldDrawScene, viewport, language],
  );
  const routePoints = route.map(projectMercator);
  const routeData = createPathData([routePoints], viewport);
  const routePixels = routePoints.map(point => toPixel(viewport, point));
  const labels = selectLabels(scene.labelCandidates, {markerPixels, routePixels}, viewport);
  const {width, height} = viewport;
  const roadWidth = calculateRoadWidth(viewport);
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={scene.land === null ? colors.land : colors.sea} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {scene.land === null ? (
          <Path d={createGridData(viewport, calculateScale(viewport).width)} stroke={colors.rule} />
        ) : (
          <>
            <Path d={scene.land} fill={colors.land} fillRule="evenodd" stroke={colors.coast} />
            <Path d={scene.townBorders} stroke={colors.rule} />
            <Path d={scene.roads} stroke={colors.roadCasing} strokeWidth={roadWidth + 1.5} />
            <Path d={scene.roads} stroke={colors.road} strokeWidth={roadWidth} />
          </>
        )}
        <Path d={routeData} stroke={palette.surface} strokeWidth={ROUTE_WIDTH + 3} />
        <Path d={routeData} stroke={palette.primary.fill} strokeWidth={ROUTE_WIDTH} />
      </G>
      {labels.map(label => (
        <MapLabelText key={label.text} label={label} />
      ))}
    </Svg>
  );
}
