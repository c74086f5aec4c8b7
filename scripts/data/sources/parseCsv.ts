import {parse, type Info} from 'csv-parse/sync';
import {readFileSync} from 'node:fs';
import type {z} from 'zod';
import {decodeText, describeIssue, withFileName} from './inputErrors';

type CsvRecord = Record<string, string>;

interface CsvOptions {
  encoding?: 'utf-8' | 'shift_jis';
  /** Records for which this returns false are dropped before validation. */
  isRelevant?: (record: CsvRecord) => boolean;
}

function normalizeHeader(header: string[], schema: z.ZodObject): string[] {
  const columns = header.map(column => column.normalize('NFKC').replace(/\s/g, '').toLowerCase());
  for (const [column, columnSchema] of Object.entries(schema.shape)) {
    const occurrenceCount = columns.filter(candidate => candidate === column).length;
    if (occurrenceCount > 1 || (occurrenceCount === 0 && !columnSchema.isOptional())) {
      throw new Error(
        `line 1 must be a comma-separated header with one column "${column}", received "${header.slice(0, 8)}"`,
      );
    }
  }
  return columns;
}

/** Parses CSV bytes with a header row. An error names `fileName`, the line and the value. */
export function parseCsv<Schema extends z.ZodObject>(
  fileName: string,
  bytes: Uint8Array,
  schema: Schema,
  {encoding = 'utf-8', isRelevant = () => true}: CsvOptions = {},
): z.output<Schema>[] {
  const records = withFileName(fileName, () =>
    parse<{record: CsvRecord; info: Info}, CsvRecord>(decodeText(bytes, encoding), {
      columns: header => normalizeHeader(header, schema),
      on_record: (record, info) => (isRelevant(record) ? {record, info} : null),
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    }),
  );
  if (records.length === 0) {
    throw new Error(`${fileName}: contains no record for Okinawa`);
  }
  return records.map(({record, info}) => {
    const result = schema.safeParse(record);
    if (!result.success) {
      throw new Error(`${fileName} line ${info.lines}: ${describeIssue(result.error, record)}`);
    }
    return result.data;
  });
}

export function readCsv<Schema extends z.ZodObject>(
  filePath: string,
  schema: Schema,
): z.output<Schema>[] {
  return parseCsv(filePath, readFileSync(filePath), schema);
}
