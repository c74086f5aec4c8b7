import {selectLabels} from '../labelLayout';
import {createPathData} from '../pathData';
import {fitCamera, projectPosition} from '../viewport';

const SIZE = {width: 300, height: 200};

test('fitCamera keeps a marker at each position inside the map', () => {
  const positions = [
    {lat: 26.21, lng: 127.68},
    {lat: 26.59, lng: 127.98},
    {lat: 24.34, lng: 124.16},
  ];
  const viewport = {...fitCamera(positions, SIZE), ...SIZE};
  for (const {x, y} of positions.map(position => projectPosition(viewport, position))) {
    expect(Math.min(x, y, SIZE.width - x, SIZE.height - y)).toBeGreaterThan(24);
  }
});

describe('createPathData', () => {
  const viewport = {...SIZE, center: {x: 150, y: -100}, pixelsPerUnit: 1};
  const createPath = pixels => pixels.map(([x, y]) => ({x, y: -y}));

  test('drops the inner points of a run outside the viewport', () => {
    const path = createPath([
      [10, 10],
      [400, 10],
      [900, 50],
      [500, 80],
      [400, 100],
      [10, 100],
    ]);
    expect(createPathData([path], viewport)).toBe('M10.0 10.0L400.0 10.0L400.0 100.0L10.0 100.0');
  });

  test('keeps the corners of a ring that encloses the viewport', () => {
    const ring = createPath([
      [-99, -99],
      [999, -99],
      [999, 999],
      [-99, 999],
      [-99, -99],
    ]);
    expect(createPathData([ring], viewport).split('L')).toHaveLength(5);
  });
});

describe('selectLabels', () => {
  const label = {kind: 'town', text: '牧港', x: 100, y: 100};
  const noObstacles = {markerPixels: [], routePixels: []};

  test('keeps the first of two overlapping labels', () => {
    const candidates = [label, {...label, text: '港川', x: 110}];
    expect(selectLabels(candidates, noObstacles, SIZE)).toEqual([label]);
  });

  test.each(['markerPixels', 'routePixels'])('drops a label that covers one of %s', key => {
    expect(selectLabels([label], {...noObstacles, [key]: [{x: 105, y: 100}]}, SIZE)).toEqual([]);
  });

  test('drops a label that crosses the edge', () => {
    expect(selectLabels([{...label, x: 5}], noObstacles, SIZE)).toEqual([]);
  });
});
