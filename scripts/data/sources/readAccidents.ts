import {z} from 'zod';
import {municipalityCodeSchema, positionColumns} from './fieldSchemas';
import {readCsv} from './parseCsv';
import {listCsvFiles} from './sourceDirectory';

const accidentRowSchema = z.object({
  statistics_year: z
    .string()
    .regex(/^20\d\d$/, 'must be a four-digit year')
    .transform(Number),
  ...positionColumns,
  municipality_code: municipalityCodeSchema.optional(),
});

export type Accident = z.output<typeof accidentRowSchema>;

export function readAccidents(sourceDirectory: string): Accident[] {
  const filePaths = listCsvFiles(sourceDirectory, 'traffic-accidents');
  if (filePaths.length > 1) {
    throw new Error(`Keep one of ${filePaths.join(' and ')}, or accidents are counted twice`);
  }
  return readCsv(filePaths[0], accidentRowSchema);
}
