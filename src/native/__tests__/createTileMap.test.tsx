import {Camera, MapView, setAccessToken, setTelemetryEnabled, ShapeSource} from '@rnmapbox/maps';
import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import {flushPromises} from '../../../test/native/platform';
import {createTileMap} from '../createTileMap';

jest.mock('@rnmapbox/maps', () => {
  const {Component} = jest.requireActual('react');
  class MockView extends Component {
    render() {
      return this.props.children ?? null;
    }
  }
  return {
    MapView: class extends MockView {
      getZoom = async () => 12;
    },
    Camera: class extends MockView {
      zoomTo = jest.fn();
    },
    ShapeSource: class extends MockView {},
    LineLayer: class extends MockView {},
    MarkerView: class extends MockView {},
    StyleURL: {Street: 'street', Dark: 'dark'},
    setAccessToken: jest.fn(async token => token),
    setTelemetryEnabled: jest.fn(),
  };
});

const NAHA = {lat: 26.21, lng: 127.68};
const NAGO = {lat: 26.59, lng: 127.98};
const PROPS = {
  bounds: {southWest: NAHA, northEast: NAGO},
  route: [NAHA, NAGO],
  routeColor: '#1A73E8',
  markers: [{id: 'start', position: NAHA, element: <Text>Start</Text>}],
  isDark: false,
  onLoadError: jest.fn(),
};

async function renderMap(props = {}) {
  const TileMap = createTileMap('pk.token');
  render(<TileMap {...PROPS} {...props} />);
  await act(flushPromises);
  return TileMap;
}

const getProps = type => screen.UNSAFE_getByType(type).props;

beforeEach(() => jest.clearAllMocks());

it('is null and never calls Mapbox without a token', () => {
  expect(createTileMap(null)).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
});

it('creates no map view until the token is set', async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

it('turns telemetry off', async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('draws the route in longitude, latitude order', async () => {
  await renderMap();

  expect(getProps(ShapeSource).shape.coordinates).toEqual([
    [127.68, 26.21],
    [127.98, 26.59],
  ]);
});

it('draws no line for one point, which is not a valid LineString', async () => {
  await renderMap({route: [NAHA]});

  expect(screen.UNSAFE_queryByType(ShapeSource)).toBeNull();
});

it('shows the markers', async () => {
  await renderMap();

  expect(screen.getByText('Start')).toBeOnTheScreen();
});

it('reports the pressed position', async () => {
  const onPressPosition = jest.fn();
  await renderMap({onPressPosition});

  getProps(MapView).onPress({geometry: {type: 'Point', coordinates: [127.68, 26.21]}});

  expect(onPressPosition).toHaveBeenCalledWith(NAHA);
});

it('leaves gestures to the page unless it takes presses', async () => {
  await renderMap();

  expect(getProps(MapView)).toMatchObject({scrollEnabled: false, zoomEnabled: false});
});

it('does not move the camera when only the markers change', async () => {
  const TileMap = await renderMap();
  const {bounds} = getProps(Camera);

  screen.rerender(<TileMap {...PROPS} markers={[]} />);

  expect(getProps(Camera).bounds).toBe(bounds);
});

it('zooms from the current level', async () => {
  const ref = createRef();
  await renderMap({ref});

  ref.current.zoomBy(-1);
  await flushPromises();

  expect(screen.UNSAFE_getByType(Camera).instance.zoomTo.mock.lastCall[0]).toBe(11);
});

it('reports a style or tile that fails to load', async () => {
  await renderMap();

  getProps(MapView).onMapLoadingError();

  expect(PROPS.onLoadError).toHaveBeenCalledTimes(1);
});

it('reports a token that cannot be set as a load error', async () => {
  setAccessToken.mockRejectedValueOnce(new Error('No context'));

  await renderMap();

  expect(PROPS.onLoadError).toHaveBeenCalledTimes(1);
});
