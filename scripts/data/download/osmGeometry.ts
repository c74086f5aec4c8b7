import type {Feature, Geometry} from 'geojson';
import polygonClipping, {type Ring} from 'polygon-clipping';
import {z} from 'zod';
import type {LatLng} from '../../../src/domain/geo/coordinates';
import {AddressIndex} from '../../../src/domain/places/AddressIndex';
import {encodeArea} from '../assets/buildAreas';
import {formatTownRomaji, removeBlockNumber} from '../assets/romaji';
import {findInteriorPoint} from '../geometry';
import {joinRings} from './joinRings';
import {geometrySchema, queryOverpass, tagsSchema} from './overpass';

const waySchema = z.object({tags: tagsSchema, geometry: geometrySchema});

const boundarySchema = z.object({
  id: z.number(),
  tags: z.object({name: z.string(), 'name:en': z.string().optional(), ref: z.string().default('')}),
  // A label node or a subarea has no geometry.
  members: z.array(z.object({geometry: geometrySchema.optional()})),
});

interface Boundary {
  tags: z.output<typeof boundarySchema>['tags'];
  rings: LatLng[][];
}

function toCoordinates(path: readonly LatLng[]): Ring {
  return path.map(({lat, lng}) => [lng, lat]);
}

/** A ring inside another becomes a hole. */
function toMultiPolygon(rings: readonly LatLng[][]): Geometry {
  const [first, ...others] = rings.map(ring => [toCoordinates(ring)]);
  return {type: 'MultiPolygon', coordinates: polygonClipping.xor(first, ...others)};
}

function formatGeoJson(features: Omit<Feature, 'type'>[]): string {
  const lines = features.map(feature => JSON.stringify({type: 'Feature', ...feature}));
  return `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`;
}

export async function downloadCoastline(overpassUrl: string): Promise<string> {
  const ways = await queryOverpass(overpassUrl, {
    name: 'coastline',
    statements: 'way["natural"="coastline"](area.okinawa);out geom;',
    elementSchema: waySchema,
  });
  const rings = joinRings(
    ways.map(({geometry}) => geometry),
    'Overpass response "coastline"',
  );
  return formatGeoJson(
    rings.map(ring => ({
      properties: {},
      geometry: {type: 'Polygon', coordinates: [toCoordinates(ring)]},
    })),
  );
}

/** National routes and expressways, one feature per route number. */
export async function downloadRoads(overpassUrl: string): Promise<string> {
  const ways = await queryOverpass(overpassUrl, {
    name: 'roads',
    statements: 'way["highway"~"^(motorway|trunk)$"](area.okinawa);out geom;',
    elementSchema: waySchema,
  });
  const linesByRef = new Map<string, Ring[]>();
  for (const {tags, geometry} of ways) {
    // A way that two routes share has a ref such as "58;330".
    for (const ref of (tags.ref ?? '').split(';')) {
      linesByRef.set(ref, [...(linesByRef.get(ref) ?? []), toCoordinates(geometry)]);
    }
  }
  return formatGeoJson(
    [...linesByRef].map(([ref, coordinates]) => ({
      properties: {ref},
      geometry: {type: 'MultiLineString', coordinates},
    })),
  );
}

async function downloadBoundaries(
  overpassUrl: string,
  name: string,
  filter: string,
): Promise<Boundary[]> {
  const relations = await queryOverpass(overpassUrl, {
    name,
    statements: `relation["boundary"="administrative"]["name"]${filter}(area.okinawa);out geom;`,
    elementSchema: boundarySchema,
  });
  return relations
    .map(({id, tags, members}) => {
      const ways = members.flatMap(({geometry}) => (geometry ? [geometry] : []));
      return {tags, rings: joinRings(ways, `Overpass response "${name}", relation ${id}`)};
    })
    .filter(({rings}) => rings.length > 0);
}

/** A municipality's `ref` is its JIS code followed by a check digit. */
function getMunicipalityCode({tags}: Boundary): string {
  return tags.ref.slice(0, 5);
}

function formatMunicipalities(municipalities: readonly Boundary[]): string {
  return formatGeoJson(
    municipalities.map(municipality => ({
      properties: {
        municipality_code: getMunicipalityCode(municipality),
        name: municipality.tags.name,
        full_name_romaji: municipality.tags['name:en'],
      },
      geometry: toMultiPolygon(municipality.rings),
    })),
  );
}

/** A town outside every municipality belongs to another prefecture and is left out. */
function formatTowns(towns: readonly Boundary[], municipalities: readonly Boundary[]): string {
  const addressIndex = new AddressIndex({
    towns: [],
    municipalities: municipalities.map(municipality => ({
      municipalityCode: getMunicipalityCode(municipality),
      name: municipality.tags.name,
      romaji: null,
      ...encodeArea(municipality.rings),
    })),
  });
  return formatGeoJson(
    towns.flatMap(({tags, rings}) => {
      const address = addressIndex.findAddress(findInteriorPoint(rings));
      const properties = {
        municipality_code: address?.municipalityCode,
        town: removeBlockNumber(tags.name),
        town_romaji: formatTownRomaji(tags['name:en'] ?? '') || undefined,
      };
      return address ? [{properties, geometry: toMultiPolygon(rings)}] : [];
    }),
  );
}

/** In Japan, admin_level 7 is a municipality, 9 a town (大字 or 町) and 10 a block (丁目). */
export async function downloadAreas(
  overpassUrl: string,
): Promise<{municipalities: string; towns: string}> {
  const municipalities = await downloadBoundaries(
    overpassUrl,
    'municipalities',
    '["admin_level"="7"]["ref"~"^47"]',
  );
  const towns = await downloadBoundaries(overpassUrl, 'towns', '["admin_level"~"^(9|10)$"]');
  return {
    municipalities: formatMunicipalities(municipalities),
    towns: formatTowns(towns, municipalities),
  };
}
