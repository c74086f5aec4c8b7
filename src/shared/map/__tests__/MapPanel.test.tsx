import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {I18nextProvider} from 'react-i18next';
import {calculateDistanceM} from '../../../domain/geo/coordinates';
import {createI18n} from '../../i18n/createI18n';
import {NativeViewsContext} from '../../NativeViewsContext';
import {MapPanel} from '../MapPanel';

const NAHA = {lat: 26.2124, lng: 127.6792};
const CENTER = {x: 180, y: 100};
const MARKER = {id: 'a', position: NAHA, tone: 'danger', label: '!', accessibilityLabel: 'Brake'};

function renderMap(props, TileMap = null) {
  const i18n = createI18n();
  i18n.changeLanguage('en');
  const createElement = overrides => (
    <I18nextProvider i18n={i18n}>
      <NativeViewsContext value={{TileMap}}>
        <MapPanel accessibilityLabel="Map" height={200} {...props} {...overrides} />
      </NativeViewsContext>
    </I18nextProvider>
  );
  render(createElement());
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {width: 360, height: 200}}});
  return overrides => screen.rerender(createElement(overrides));
}

/** Each frame lists the pixels of the fingers. The map is at page position (16, 300). */
function performGesture(...frames) {
  const dispatch = (handlerName, pixels) => {
    const touches = pixels.map(({x, y}) => ({
      pageX: x + 16,
      pageY: y + 300,
      locationX: x,
      locationY: y,
    }));
    act(() => {
      screen.getByLabelText('Map').props[handlerName]({nativeEvent: {...touches[0], touches}});
    });
  };
  dispatch('onResponderGrant', frames[0]);
  frames.slice(1).forEach(pixels => dispatch('onResponderMove', pixels));
  dispatch('onResponderRelease', []);
}

function renderPicker() {
  const onPressPosition = jest.fn();
  const rerender = renderMap({markers: [MARKER], onPressPosition});
  const measureTapDistanceM = pixel => {
    performGesture([pixel]);
    return calculateDistanceM(NAHA, onPressPosition.mock.lastCall[0]);
  };
  return {onPressPosition, rerender, measureTapDistanceM};
}

describe('SVG map', () => {
  test('calls onPress of a marker', () => {
    const onPress = jest.fn();
    renderMap({markers: [{...MARKER, onPress}]});
    fireEvent.press(screen.getByRole('button', {name: 'Brake'}));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('shows a scale bar outside the bundled data', () => {
    renderMap({currentPosition: {lat: 35.68, lng: 139.77}});
    expect(screen.getByText('200 m')).toBeOnTheScreen();
  });

  test('has no zoom buttons without onPressPosition', () => {
    renderMap({markers: [MARKER]});
    expect(screen.queryByLabelText('Zoom in')).not.toBeOnTheScreen();
  });
});

describe('pin picker', () => {
  const offCenter = {x: 280, y: 100};

  test('reports the position under a tap', () => {
    expect(renderPicker().measureTapDistanceM(CENTER)).toBeCloseTo(0);
  });

  test('treats a touch that slips 8 pixels as a tap', () => {
    const {onPressPosition} = renderPicker();
    performGesture([CENTER], [{x: 188, y: 100}]);
    expect(onPressPosition).toHaveBeenCalledTimes(1);
  });

  test('reports no position for a drag', () => {
    const {onPressPosition} = renderPicker();
    performGesture([CENTER], [offCenter]);
    expect(onPressPosition).not.toHaveBeenCalled();
  });

  test('moves the ground with a drag', () => {
    const {measureTapDistanceM} = renderPicker();
    performGesture([CENTER], [{x: 220, y: 60}], [offCenter]);
    expect(measureTapDistanceM(offCenter)).toBeCloseTo(0);
  });

  test('doubles the scale with Zoom in', () => {
    const {measureTapDistanceM} = renderPicker();
    const initialDistanceM = measureTapDistanceM(offCenter);
    fireEvent.press(screen.getByLabelText('Zoom in'));
    expect(measureTapDistanceM(offCenter)).toBeCloseTo(initialDistanceM / 2);
  });

  test('doubles the scale when a pinch doubles its spread', () => {
    const {measureTapDistanceM} = renderPicker();
    const initialDistanceM = measureTapDistanceM(offCenter);
    const spread = offset => [-offset, offset].map(x => ({x: CENTER.x + x, y: CENTER.y}));
    performGesture([CENTER], spread(20), spread(40));
    expect(measureTapDistanceM(offCenter)).toBeCloseTo(initialDistanceM / 2);
  });

  test('keeps the camera when the pin moves', () => {
    const {rerender, measureTapDistanceM} = renderPicker();
    rerender({markers: [{...MARKER, position: {lat: 26.3, lng: 127.8}}]});
    expect(measureTapDistanceM(CENTER)).toBeCloseTo(0);
  });
});

describe('tile map', () => {
  function renderTileMap(props) {
    const zoomBy = jest.fn();
    const TileMap = jest.fn(function useTileMap({ref}) {
      useImperativeHandle(ref, () => ({zoomBy}));
      return null;
    });
    const rerender = renderMap(props, TileMap);
    return {zoomBy, rerender, getProps: () => TileMap.mock.lastCall[0]};
  }

  test('keeps the identity of bounds for equal content', () => {
    const {rerender, getProps} = renderTileMap({markers: [MARKER]});
    const {bounds} = getProps();
    rerender({markers: [{...MARKER}]});
    expect(getProps().bounds).toBe(bounds);
  });

  test('receives presses of the zoom buttons', () => {
    const {zoomBy} = renderTileMap({onPressPosition: jest.fn()});
    fireEvent.press(screen.getByLabelText('Zoom out'));
    expect(zoomBy).toHaveBeenCalledWith(-1);
  });

  test('is replaced by the SVG map after a load error', () => {
    const {getProps} = renderTileMap({markers: [MARKER]});
    expect(screen.queryByText(/OpenStreetMap/)).not.toBeOnTheScreen();
    act(() => getProps().onLoadError());
    expect(screen.getByText(/OpenStreetMap/)).toBeOnTheScreen();
  });
});
