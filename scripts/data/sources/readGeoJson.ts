import {z} from 'zod';
import type {LatLng} from '../../../src/domain/geo/coordinates';
import {isClosedRing} from '../geometry';
import {latitudeSchema, longitudeSchema} from './fieldSchemas';
import {readJson} from './parseJson';

export interface Feature<Properties> {
  properties: Properties;
  /** The lines of the feature, or the outer and inner rings of all its polygons. */
  paths: LatLng[][];
}

const positionSchema = z
  .tuple([longitudeSchema, latitudeSchema], z.number())
  .transform(([lng, lat]): LatLng => ({lat, lng}));

const lineSchema = z.array(positionSchema).min(2);

const polygonSchema = z.array(lineSchema.refine(isClosedRing, 'must be a closed ring')).min(1);

export const LINE_GEOMETRY = z
  .discriminatedUnion('type', [
    z.object({type: z.literal('LineString'), coordinates: lineSchema}),
    z.object({type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1)}),
  ])
  .transform(({type, coordinates}) => (type === 'LineString' ? [coordinates] : coordinates));

export const POLYGON_GEOMETRY = z
  .discriminatedUnion('type', [
    z.object({type: z.literal('Polygon'), coordinates: polygonSchema}),
    z.object({type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1)}),
  ])
  .transform(({type, coordinates}) => (type === 'Polygon' ? coordinates : coordinates.flat()));

export function readFeatures<Properties>(
  filePath: string,
  geometrySchema: z.ZodType<LatLng[][]>,
  propertiesSchema: z.ZodType<Properties>,
): Feature<Properties>[] {
  const featureSchema = z.object({geometry: geometrySchema, properties: propertiesSchema});
  return readJson(filePath, z.object({features: z.array(featureSchema)})).features.map(
    ({geometry, properties}) => ({properties, paths: geometry}),
  );
}
