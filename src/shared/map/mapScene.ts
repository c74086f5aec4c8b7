import type {EncodedShape} from '../../domain/geo/encodedShape';
import type {Language} from '../../domain/language';
import type {Area} from '../../domain/places/assetFormats';
import {getPlaceName, type Place, type PlaceKind} from '../../domain/places/place';
import type {BaseMap} from './BaseMap';
import type {LabelKind, MapLabel} from './labelLayout';
import {createPathData} from './pathData';
import {
  calculateMetersPerPixel,
  getVisibleBounds,
  projectPosition,
  type Viewport,
} from './viewport';

/** The widest scale, in metres per pixel, at which each layer is drawn. */
const MAX_METERS_PER_PIXEL = {roads: 500, townLabels: 30, townBorders: 9};

/** The same for the names of places, in order of precedence. */
const PLACE_LABEL_LAYERS: {kind: PlaceKind; maxMetersPerPixel: number}[] = [
  {kind: 'intersection', maxMetersPerPixel: 5},
  {kind: 'hospital', maxMetersPerPixel: 5},
  {kind: 'tourist_spot', maxMetersPerPixel: 5},
  {kind: 'convenience_store', maxMetersPerPixel: 2.5},
  {kind: 'restaurant', maxMetersPerPixel: 1.2},
];
/** Without land to draw, tourist spots are the only orientation at any scale. */
const GRID_LABEL_KINDS: PlaceKind[] = ['tourist_spot'];
const MAX_PLACE_LABEL_LENGTH = 24;

/** SVG path data and label candidates for one viewport. */
export interface MapScene {
  /** Null where the bundled data has no land, and the map draws a grid. */
  land: string | null;
  townBorders: string;
  roads: string;
  /** In order of precedence. */
  labelCandidates: MapLabel[];
}

function listAreaLabels(
  areas: Area[],
  kind: LabelKind,
  viewport: Viewport,
  language: Language,
): MapLabel[] {
  // Municipality codes put cities first, and a fixed order keeps labels steady during a pan.
  return areas
    .sort((first, second) => Number(first.municipalityCode) - Number(second.municipalityCode))
    .map(({name, romaji, center}) => ({
      kind,
      text: language === 'en' ? (romaji ?? name) : name,
      ...projectPosition(viewport, center),
    }));
}

function listPlaceLabels(places: Place[], viewport: Viewport, language: Language): MapLabel[] {
  return places
    .map((place): MapLabel => {
      const text = getPlaceName(place, language) ?? '';
      return {kind: 'place', text, ...projectPosition(viewport, place)};
    })
    .filter(({text}) => text !== '' && text.length <= MAX_PLACE_LABEL_LENGTH);
}

export function createScene(baseMap: BaseMap, viewport: Viewport, language: Language): MapScene {
  const bounds = getVisibleBounds(viewport);
  const metersPerPixel = calculateMetersPerPixel(viewport);
  const labelPlaces = (kinds: PlaceKind[]): MapLabel[] =>
    listPlaceLabels(
      kinds.flatMap(kind => baseMap.findPlaces(kind, bounds)),
      viewport,
      language,
    );
  const islands = baseMap.findShapes('islands', bounds);
  if (islands.length === 0) {
    return {land: null, townBorders: '', roads: '', labelCandidates: labelPlaces(GRID_LABEL_KINDS)};
  }

  const isVisible = (layer: keyof typeof MAX_METERS_PER_PIXEL): boolean =>
    metersPerPixel <= MAX_METERS_PER_PIXEL[layer];
  const drawShapes = (shapes: EncodedShape[]): string =>
    createPathData(shapes.flatMap(baseMap.projectShape), viewport);
  const municipalities = baseMap.findAreas('municipalities', bounds);
  const towns = isVisible('townLabels') ? baseMap.findAreas('towns', bounds) : [];
  const placeLayers = PLACE_LABEL_LAYERS.filter(layer => metersPerPixel <= layer.maxMetersPerPixel);
  return {
    land: drawShapes(islands),
    townBorders: isVisible('townBorders') ? drawShapes(towns) : '',
    roads: isVisible('roads') ? drawShapes(baseMap.findShapes('roads', bounds)) : '',
    labelCandidates: [
      ...listAreaLabels(municipalities, 'municipality', viewport, language),
      ...listAreaLabels(towns, 'town', viewport, language),
      ...labelPlaces(placeLayers.map(({kind}) => kind)),
    ],
  };
}
