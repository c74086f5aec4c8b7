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
  return listCsvFiles(sourceDirectory, 'traffic-accidents').flatMap(filePath =>
    readCsv(filePath, accidentRowSchema),
  );
}
