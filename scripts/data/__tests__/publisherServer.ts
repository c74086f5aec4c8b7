import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

/** The official column names of prefecture code, latitude and longitude, in CP932. */
const POLICE_HEADER = Buffer.from(
  '937393b9957b8ca78352815b83682c926e935f814088dc93788169966b88dc816a2c926e935f81408c6f93788169938c8c6f816a',
  'hex',
);

export function createPoliceFile(rows) {
  return Buffer.concat([POLICE_HEADER, Buffer.from(rows.map(row => `\r\n${row}`).join(''))]);
}

const createLine = (...points) => points.map(([lat, lon]) => ({lat, lon}));

/** Two ways that meet at both ends and run in the same direction. */
function createOutline(south, west, north, east) {
  return [
    {geometry: createLine([south, west], [south, east], [north, east])},
    {geometry: createLine([south, west], [north, west], [north, east])},
  ];
}

/** Synthetic responses in the publishers' formats, by file or query name. */
export function createResponses() {
  const police = createPoliceFile([
    '97,261200000,1274200000',
    '97,261200500,1274200500',
    '30,000000000,0000000000',
  ]);
  const node = (lat, lon, tags) => ({type: 'node', lat, lon, tags});
  return {
    'honhyo_2023.csv': police,
    'honhyo_2024.csv': police,
    'honhyo_2025.csv': police,
    municipalities: {
      elements: [
        {
          id: 1,
          tags: {name: '那覇市', 'name:en': 'Naha City', ref: '472018'},
          members: [{type: 'node', role: 'label'}, ...createOutline(26.1, 127.6, 26.3, 127.8)],
        },
      ],
    },
    towns: {
      elements: [
        {
          id: 2,
          tags: {name: '古波蔵三丁目', 'name:en': 'Kohagura 3-chome'},
          members: [
            ...createOutline(26.15, 127.65, 26.25, 127.75),
            ...createOutline(26.22, 127.72, 26.24, 127.74),
          ],
        },
      ],
    },
    places: {
      elements: [
        node(26.201, 127.7, {amenity: 'cafe', name: 'Cafe "A", B'}),
        node(26.202, 127.7, {amenity: 'parking', access: 'private'}),
        {type: 'way', center: {lat: 26.203, lon: 127.7}, tags: {amenity: 'parking'}},
      ],
    },
    intersections: {elements: [node(26.2001, 127.7001, {name: '古波蔵'})]},
    coastline: {elements: createOutline(26.1, 127.6, 26.3, 127.8)},
    roads: {elements: [{tags: {ref: '330'}, geometry: createLine([26.1, 127.7], [26.3, 127.7])}]},
  };
}

const QUERY_KEYWORDS = {
  municipalities: '"admin_level"="7"',
  towns: '(9|10)',
  places: '"amenity"',
  intersections: 'traffic_signals',
  coastline: '"coastline"',
  roads: 'trunk',
};

/** Serves `responses` on a loopback port while `run` executes. A missing response is HTTP 404. */
export async function withPublisherServer(responses, run) {
  const server = createServer(async (request, response) => {
    const query = new URLSearchParams(await text(request)).get('data');
    const name = query
      ? Object.keys(QUERY_KEYWORDS).find(key => query.includes(QUERY_KEYWORDS[key]))
      : request.url.split('/').at(-1);
    const body = responses[name];
    response.statusCode = body ? 200 : 404;
    response.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;
  try {
    return await run({policeUrl: `${origin}/police`, overpassUrl: `${origin}/overpass`});
  } finally {
    server.closeAllConnections();
    server.close();
  }
}
