import path from 'node:path';
import {z} from 'zod';
import type {LatLng} from '../../../src/domain/geo/coordinates';
import {PLACE_GENRES, type PlaceKind} from '../../../src/domain/places/place';
import {nameSchema, positionColumns} from './fieldSchemas';
import {readCsv} from './parseCsv';
import {listCsvFiles, SOURCE_FILE_NAMES} from './sourceDirectory';

/** A missing name is the empty string. */
export interface SourcePlace extends LatLng {
  kind: PlaceKind;
  name: string;
  nameEn: string;
}

const placeRowSchema = z.object({
  genre: z.enum(PLACE_GENRES, `must be one of ${PLACE_GENRES.join(', ')}`),
  name: nameSchema,
  name_en: nameSchema,
  ...positionColumns,
  duplicate_of: z.string().optional(),
});

const intersectionRowSchema = z.object({
  name: nameSchema.refine(name => name !== '', 'must not be empty'),
  ...positionColumns,
});

/** Names that already say what kind of junction they are. */
const JUNCTION_SUFFIX = /交差点|[十三]字路|三叉路|IC|JCT|インター|料金所|ロータリー|ランプ/;

export function readPlaceFile(filePath: string): SourcePlace[] {
  return readCsv(filePath, placeRowSchema)
    .filter(row => !row.duplicate_of)
    .map(({genre, name, name_en, lat, lng}) => ({kind: genre, name, nameEn: name_en, lat, lng}));
}

export function readPlaces(sourceDirectory: string): SourcePlace[] {
  return listCsvFiles(sourceDirectory, 'places').flatMap(readPlaceFile);
}

export function readIntersections(sourceDirectory: string): SourcePlace[] {
  const filePath = path.join(sourceDirectory, SOURCE_FILE_NAMES.intersections);
  return readCsv(filePath, intersectionRowSchema).map(({name, lat, lng}) => ({
    kind: 'intersection',
    name: name.replace(' (', '(') + (JUNCTION_SUFFIX.test(name) ? '' : '交差点'),
    nameEn: '',
    lat,
    lng,
  }));
}
