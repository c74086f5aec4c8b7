import {readFileSync} from 'node:fs';
import type {z} from 'zod';
import {decodeText, describeIssue, withFileName} from './inputErrors';

/** Parses JSON bytes. An error names `fileName`, the path within the document and the value. */
export function parseJson<Schema extends z.ZodType>(
  fileName: string,
  bytes: Uint8Array,
  schema: Schema,
): z.output<Schema> {
  return withFileName(fileName, () => {
    const document: unknown = JSON.parse(decodeText(bytes, 'utf-8'));
    const result = schema.safeParse(document);
    if (!result.success) {
      throw new Error(describeIssue(result.error, document));
    }
    return result.data;
  });
}

export function readJson<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): z.output<Schema> {
  return parseJson(filePath, readFileSync(filePath), schema);
}
