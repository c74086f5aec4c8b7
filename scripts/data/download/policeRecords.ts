import {z} from 'zod';
import type {LatLng} from '../../../src/domain/geo/coordinates';
import {latitudeSchema, longitudeSchema} from '../sources/fieldSchemas';
import {parseCsv} from '../sources/parseCsv';

/** The police's own prefecture code, not the JIS code 47. */
const OKINAWA_POLICE_CODE = '97';

/** Converts DDMMSSsss or DDDMMSSsss, where sss is thousandths of a second, to decimal degrees. */
function toDecimalDegrees(digits: string): number {
  const degrees = Number(digits.slice(0, -7));
  const minutes = Number(digits.slice(-7, -5));
  const seconds = Number(digits.slice(-5)) / 1000;
  return Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
}

function createAngleSchema(degreeDigitCount: number): z.ZodType<number, string> {
  const pattern = new RegExp(`^\\d{${degreeDigitCount}}[0-5]\\d[0-5]\\d{4}$`);
  const format = `${'D'.repeat(degreeDigitCount)}MMSSsss`;
  return z.string().regex(pattern, `must have the form ${format}`).transform(toDecimalDegrees);
}

/** Columns are found by name, which covers the layouts of 2019-2021 and of 2022 onward. */
const recordSchema = z.object({
  都道府県コード: z.string().regex(/^\d\d$/, 'must be two digits'),
  '地点緯度(北緯)': createAngleSchema(2).pipe(latitudeSchema),
  '地点経度(東経)': createAngleSchema(3).pipe(longitudeSchema),
});

/** A malformed code is kept, so that validation reports it. */
function isOtherPrefecture(code: string): boolean {
  return /^\d\d$/.test(code) && code !== OKINAWA_POLICE_CODE;
}

/** The positions of the accidents in Okinawa in one CP932 本票 file. */
export function parsePoliceRecords(fileName: string, bytes: Uint8Array): LatLng[] {
  return parseCsv(fileName, bytes, recordSchema, {
    encoding: 'shift_jis',
    isRelevant: record => !isOtherPrefecture(record.都道府県コード),
  }).map(record => ({lat: record['地点緯度(北緯)'], lng: record['地点経度(東経)']}));
}
