import {encode} from '@googlemaps/polyline-codec';
import {applyOffset} from '../../../domain/geo/coordinates';
import {getPlaceName} from '../../../domain/places/place';
import {OkinawaGazetteer} from '../OkinawaGazetteer';

const ORIGIN = {lat: 26.25, lng: 127.75};

function createRow(name, eastM, northM = 0) {
  const {lat, lng} = applyOffset(ORIGIN, {eastM, northM});
  return [name, '', lat, lng];
}

function encodeSquare(halfSide) {
  const corners = [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ];
  return encode(corners.map(([y, x]) => [ORIGIN.lat + y * halfSide, ORIGIN.lng + x * halfSide]));
}

function createArea(name, romaji, halfSides) {
  const box = [26.1, 127.6, 26.4, 127.9];
  return {municipalityCode: '47208', name, romaji, box, paths: halfSides.map(encodeSquare)};
}

function createGazetteer(places = {}) {
  const kinds = 'fuel parking convenience_store restaurant hospital tourist_spot intersection';
  const emptyPlaces = Object.fromEntries(kinds.split(' ').map(kind => [kind, []]));
  return new OkinawaGazetteer({
    placesJson: JSON.stringify({...emptyPlaces, ...places}),
    areasJson: JSON.stringify({
      municipalities: [createArea('浦添市', 'Urasoe', [0.1])],
      towns: [createArea('牧港', 'Makiminato', [0.05, 0.01])],
    }),
  });
}

describe('searchByGenre', () => {
  test('returns the places of the genre within 5 km, nearest first', () => {
    const gazetteer = createGazetteer({
      fuel: [createRow('far', 4990), createRow('outside', 0, 5010), createRow('near', -100)],
      parking: [createRow('other genre', 10)],
    });
    expect(gazetteer.searchByGenre('fuel', ORIGIN).map(({name}) => name)).toEqual(['near', 'far']);
  });

  test('gives the distance and the direction from the origin', () => {
    const gazetteer = createGazetteer({fuel: [createRow('a', -300, 400)]});
    expect(gazetteer.searchByGenre('fuel', ORIGIN)).toMatchObject([
      {distanceM: expect.closeTo(500), bearingDeg: expect.closeTo(323.13), direction: 'northWest'},
    ]);
  });

  test('returns nothing for a genre without places', () => {
    expect(createGazetteer().searchByGenre('hospital', ORIGIN)).toEqual([]);
  });
});

describe('findAddress', () => {
  test('returns the municipality and the town that contain the position', () => {
    expect(createGazetteer().findAddress({lat: 26.28, lng: 127.75})).toEqual({
      municipalityCode: '47208',
      municipality: '浦添市',
      municipalityRomaji: 'Urasoe',
      town: '牧港',
      townRomaji: 'Makiminato',
    });
  });

  test('returns the municipality alone in a hole of the town polygon', () => {
    expect(createGazetteer().findAddress(ORIGIN)).toMatchObject({
      municipality: '浦添市',
      town: null,
    });
  });

  test('returns null 10 m outside the municipality', () => {
    expect(createGazetteer().findAddress({lat: 26.3501, lng: 127.75})).toBeNull();
  });
});

describe('findNearestLandmark', () => {
  test('passes over restaurants and unnamed places', () => {
    const gazetteer = createGazetteer({
      restaurant: [createRow('restaurant', 10)],
      parking: [createRow('', 20)],
      intersection: [createRow('牧港交差点', 200)],
    });
    expect(gazetteer.findNearestLandmark(ORIGIN)).toMatchObject({
      name: '牧港交差点',
      direction: 'east',
    });
  });

  test('returns null beyond 10 km', () => {
    const gazetteer = createGazetteer({hospital: [createRow('hospital', 10_100)]});
    expect(gazetteer.findNearestLandmark(ORIGIN)).toBeNull();
  });
});

test('the constructor decodes nothing', () => {
  expect(() => new OkinawaGazetteer({placesJson: '{', areasJson: '{'})).not.toThrow();
});

test('the bundled data has 沖縄美ら海水族館 with an English name', () => {
  const [place] = new OkinawaGazetteer().searchByName('沖縄美ら海水族館');
  expect(getPlaceName(place, 'en')).toMatch(/Churaumi/);
});
