import {z} from 'zod';
import type {LatLng} from '../../../src/domain/geo/coordinates';
import {latitudeSchema, longitudeSchema} from '../sources/fieldSchemas';
import {parseJson} from '../sources/parseJson';
import {downloadBytes} from './downloadBytes';

const QUERY_PREFIX = '[out:json][timeout:300];area["ISO3166-2"="JP-47"]->.okinawa;';

export const pointSchema = z.object({lat: latitudeSchema, lon: longitudeSchema});

function toLatLng({lat, lon}: z.output<typeof pointSchema>): LatLng {
  return {lat, lng: lon};
}

export const geometrySchema = z.array(pointSchema.transform(toLatLng)).min(2);

export const tagsSchema = z.record(z.string(), z.string().optional()).default({});

export interface OverpassQuery<Element> {
  /** Names the query in error messages. */
  name: string;
  /** Overpass QL. The set `.okinawa` is the area of the prefecture. */
  statements: string;
  elementSchema: z.ZodType<Element>;
}

export async function queryOverpass<Element>(
  url: string,
  {name, statements, elementSchema}: OverpassQuery<Element>,
): Promise<Element[]> {
  const bytes = await downloadBytes(url, new URLSearchParams({data: QUERY_PREFIX + statements}));
  const responseSchema = z.object({
    // Overpass reports a timeout as HTTP 200 with a remark and a partial result.
    remark: z.undefined('reports an incomplete result').optional(),
    elements: z.array(elementSchema).min(1, 'must not be empty'),
  });
  return parseJson(`Overpass response "${name}"`, bytes, responseSchema).elements;
}
