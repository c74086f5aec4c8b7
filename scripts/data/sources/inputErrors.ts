import type {z} from 'zod';

const MAX_QUOTED_LENGTH = 80;

/** Runs `read` and prefixes the message of its error with `fileName`. */
export function withFileName<Result>(fileName: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw new Error(`${fileName}: ${(error as Error).message}`, {cause: error});
  }
}

/** Decodes `bytes` and drops a byte order mark. Throws when they are not valid in `encoding`. */
export function decodeText(bytes: Uint8Array, encoding: string): string {
  return new TextDecoder(encoding, {fatal: true}).decode(bytes);
}

/** The path, the message and the value in `input` of the first issue of `error`. */
export function describeIssue(error: z.ZodError, input: unknown): string {
  const [{path, message}] = error.issues;
  const value = path.reduce((parent, key) => Object(parent)[key], input);
  const quotedValue = String(JSON.stringify(value)).slice(0, MAX_QUOTED_LENGTH);
  return `${path.join('.')} ${message}, received ${quotedValue}`.trim();
}
