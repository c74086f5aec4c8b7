import {existsSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {municipalityCodeSchema} from '../sources/fieldSchemas';
import {readCsv} from '../sources/parseCsv';
import {SOURCE_FILE_NAMES} from '../sources/sourceDirectory';

const addressPointSchema = z.object({
  municipality_code: municipalityCodeSchema,
  town: z.string(),
  subarea: z.string(),
  town_romaji: z.string(),
});

function toTitleCase(text: string): string {
  return text.toLowerCase().replace(/(^|\s)\S/g, initial => initial.toUpperCase());
}

/** "NAKAGAMI GUN CHATAN CHO" and "Chatan Town" both give "Chatan". */
export function formatMunicipalityRomaji(romaji: string): string {
  return toTitleCase(romaji.replace(/^.* GUN | (SHI|CHO|SON|City|Town|Village)$/gi, ''));
}

/** "牧港一丁目" gives "牧港". */
export function removeBlockNumber(townName: string): string {
  return townName.replace(/[一二三四五六七八九十\d]+丁目$/, '');
}

/** "AKEBONO 1" and "Akebono 1-chome" both give "Akebono". */
export function formatTownRomaji(romaji: string): string {
  return toTitleCase(romaji.replace(/[\s-]*\d.*$/, ''));
}

function createTownKey(municipalityCode: string, townName: string): string {
  return municipalityCode + removeBlockNumber(townName).replaceAll('字', '');
}

type TownRomajiLookup = (municipalityCode: string, townName: string) => string | null;

/** Reads the optional address points. A town with no reading, or with several, gets null. */
export function readTownRomaji(sourceDirectory: string): TownRomajiLookup {
  const filePath = path.join(sourceDirectory, SOURCE_FILE_NAMES.addressPoints);
  const rows = existsSync(filePath) ? readCsv(filePath, addressPointSchema) : [];
  const readingsByTown = new Map<string, Set<string>>();
  for (const row of rows.filter(({town_romaji}) => town_romaji !== '')) {
    const key = createTownKey(row.municipality_code, row.town + row.subarea);
    const readings = readingsByTown.get(key) ?? new Set();
    readingsByTown.set(key, readings.add(formatTownRomaji(row.town_romaji)));
  }
  return (municipalityCode, townName) => {
    const readings = [...(readingsByTown.get(createTownKey(municipalityCode, townName)) ?? [])];
    return readings.length === 1 ? readings[0] : null;
  };
}
