import {z} from 'zod';
import type {PlaceGenre} from '../../../src/domain/places/place';
import {formatCsv} from './formatCsv';
import {pointSchema, queryOverpass, tagsSchema} from './overpass';

/** The first rule that matches decides the genre. */
const GENRE_RULES: {genre: PlaceGenre; key: string; values: string[]; isNameRequired: boolean}[] = [
  {genre: 'fuel', key: 'amenity', values: ['fuel'], isNameRequired: false},
  {genre: 'parking', key: 'amenity', values: ['parking'], isNameRequired: false},
  {genre: 'convenience_store', key: 'shop', values: ['convenience'], isNameRequired: true},
  {
    genre: 'restaurant',
    key: 'amenity',
    values: ['restaurant', 'fast_food', 'cafe'],
    isNameRequired: true,
  },
  {genre: 'hospital', key: 'amenity', values: ['hospital'], isNameRequired: true},
  {
    genre: 'tourist_spot',
    key: 'tourism',
    values: ['attraction', 'museum', 'viewpoint', 'theme_park', 'zoo', 'aquarium', 'gallery'],
    isNameRequired: true,
  },
];

const CLOSED_ACCESS_VALUES = ['private', 'no', 'military', 'permit', 'customers'];

const nodeSchema = pointSchema.extend({type: z.literal('node'), tags: tagsSchema});

/** A way or a relation is reduced to its centre. */
const placeElementSchema = z
  .discriminatedUnion('type', [
    nodeSchema,
    z.object({type: z.enum(['way', 'relation']), center: pointSchema, tags: tagsSchema}),
  ])
  .transform(element =>
    element.type === 'node' ? element : {...element.center, tags: element.tags},
  );

export async function downloadPlacesCsv(overpassUrl: string): Promise<string> {
  const selectors = GENRE_RULES.map(
    ({key, values}) => `nwr["${key}"~"^(${values.join('|')})$"](area.okinawa);`,
  );
  const elements = await queryOverpass(overpassUrl, {
    name: 'places',
    statements: `(${selectors.join('')});out center;`,
    elementSchema: placeElementSchema,
  });
  const rows = elements.flatMap(({lat, lon, tags}) => {
    const rule = GENRE_RULES.find(({key, values}) => values.includes(tags[key] ?? ''));
    const name = tags['name:ja'] ?? tags.name ?? tags.brand ?? '';
    if (
      !rule ||
      (rule.isNameRequired && !name) ||
      CLOSED_ACCESS_VALUES.includes(tags.access ?? '')
    ) {
      return [];
    }
    return [[rule.genre, name, tags['name:en'] ?? '', lat, lon]];
  });
  return formatCsv(['genre', 'name', 'name_en', 'lat', 'lng'], rows);
}

export async function downloadIntersectionsCsv(overpassUrl: string): Promise<string> {
  const nodes = await queryOverpass(overpassUrl, {
    name: 'intersections',
    statements:
      '(node["highway"~"^(traffic_signals|motorway_junction)$"]["name"](area.okinawa);' +
      'node["junction"="yes"]["name"](area.okinawa););out;',
    elementSchema: nodeSchema.extend({tags: z.object({name: z.string()})}),
  });
  return formatCsv(
    ['name', 'lat', 'lng'],
    nodes.map(({tags, lat, lon}) => [tags.name, lat, lon]),
  );
}
