import type {Point} from '../../domain/geo/mercator';
import {sum} from '../../domain/math';
import type {Size} from './viewport';

export type LabelKind = 'municipality' | 'town' | 'place';

/** `x` and `y` are the pixel that the label names. */
export interface MapLabel extends Point {
  kind: LabelKind;
  text: string;
}

/** `textOffsetY` is the distance from the named pixel down to the middle of the text. */
export const LABEL_METRICS: Record<LabelKind, {fontSize: number; textOffsetY: number}> = {
  municipality: {fontSize: 13, textOffsetY: 0},
  town: {fontSize: 12, textOffsetY: 0},
  place: {fontSize: 11, textOffsetY: 11},
};

const LABEL_GAP = {x: 14, y: 12};
const MARKER_SIZE = 26;
/** The strip of the scale bar and the attribution. */
const FOOTER_HEIGHT = 24;
const LATIN_CHARACTER_WIDTH_EM = 0.56;

/** `x` and `y` are the centre. */
type Box = Point & Size;

/** The text with the space that it keeps free around it. */
function estimateBox({kind, text, x, y}: MapLabel): Box {
  const {fontSize, textOffsetY} = LABEL_METRICS[kind];
  const widthEm = sum([...text].map(letter => (letter < '\u3000' ? LATIN_CHARACTER_WIDTH_EM : 1)));
  return {
    x,
    y: y + textOffsetY,
    width: widthEm * fontSize + LABEL_GAP.x,
    height: fontSize + LABEL_GAP.y,
  };
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function isInside(box: Box, {width, height}: Size): boolean {
  return (
    Math.abs(box.x - width / 2) < (width - box.width) / 2 &&
    box.y > box.height / 2 &&
    box.y < height - FOOTER_HEIGHT - box.height / 2
  );
}

/** One of `routePixels` per grid cell, which bounds the number of collision tests. */
function thinRoute(routePixels: readonly Point[]): Point[] {
  const cells = routePixels.map(
    pixel =>
      [`${Math.round(pixel.x / LABEL_GAP.x)} ${Math.round(pixel.y / LABEL_GAP.y)}`, pixel] as const,
  );
  return [...new Map(cells).values()];
}

/** Keeps, in order, each candidate that fits and is clear of `obstacles` and of earlier labels. */
export function selectLabels(
  candidates: readonly MapLabel[],
  obstacles: {markerPixels: readonly Point[]; routePixels: readonly Point[]},
  size: Size,
): MapLabel[] {
  const boxes: Box[] = [
    ...obstacles.markerPixels.map(({x, y}) => ({x, y, width: MARKER_SIZE, height: MARKER_SIZE})),
    ...thinRoute(obstacles.routePixels).map(({x, y}) => ({x, y, width: 0, height: 0})),
  ];
  const labels: MapLabel[] = [];
  for (const label of candidates) {
    const box = estimateBox(label);
    const isRepeated = labels.some(({text}) => text === label.text);
    if (!isRepeated && isInside(box, size) && !boxes.some(other => isOverlapping(box, other))) {
      boxes.push(box);
      labels.push(label);
    }
  }
  return labels;
}
