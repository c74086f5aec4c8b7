import path from 'node:path';
import {z} from 'zod';
import type {LatLng} from '../../../src/domain/geo/coordinates';
import type {Area, AreasAsset} from '../../../src/domain/places/assetFormats';
import {municipalityCodeSchema, nameSchema} from '../sources/fieldSchemas';
import {POLYGON_GEOMETRY, readFeatures} from '../sources/readGeoJson';
import {SOURCE_FILE_NAMES} from '../sources/sourceDirectory';
import {encodeShape, findInteriorPoint} from '../geometry';
import {formatMunicipalityRomaji, readTownRomaji} from './romaji';

const municipalitySchema = z.object({
  municipality_code: municipalityCodeSchema,
  name: nameSchema,
  full_name_romaji: z.string().transform(formatMunicipalityRomaji).optional(),
});

const townSchema = z.object({
  municipality_code: municipalityCodeSchema,
  town: nameSchema,
  town_romaji: z.string().optional(),
});

/** Rings are not simplified, which would open gaps between neighbouring areas. */
export function encodeArea(rings: LatLng[][]): Pick<Area, 'box' | 'paths' | 'center'> {
  return {...encodeShape(rings), center: findInteriorPoint(rings)};
}

function buildMunicipalities(sourceDirectory: string): Area[] {
  const filePath = path.join(sourceDirectory, SOURCE_FILE_NAMES.municipalities);
  return readFeatures(filePath, POLYGON_GEOMETRY, municipalitySchema).map(
    ({properties, paths}) => ({
      municipalityCode: properties.municipality_code,
      name: properties.name,
      romaji: properties.full_name_romaji ?? null,
      ...encodeArea(paths),
    }),
  );
}

function buildTowns(sourceDirectory: string): Area[] {
  const findRomaji = readTownRomaji(sourceDirectory);
  const filePath = path.join(sourceDirectory, SOURCE_FILE_NAMES.towns);
  return readFeatures(filePath, POLYGON_GEOMETRY, townSchema).map(({properties, paths}) => ({
    municipalityCode: properties.municipality_code,
    // The prefix 字 is omitted when an address is spoken.
    name: properties.town.replace(/^大?字/, ''),
    romaji: properties.town_romaji ?? findRomaji(properties.municipality_code, properties.town),
    ...encodeArea(paths),
  }));
}

export function buildAreas(sourceDirectory: string): AreasAsset {
  return {municipalities: buildMunicipalities(sourceDirectory), towns: buildTowns(sourceDirectory)};
}
