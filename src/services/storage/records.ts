import type {ZodType} from 'zod';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';

function parseRecord<Value>(text: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Copies an unreadable value to `unreadable/<key>/<n>`, so that no later write destroys it. */
function preserveUnreadableValue(storage: KeyValueStorage, key: string, text: string): void {
  for (let copyIndex = 0; ; copyIndex++) {
    const copyKey = `unreadable/${key}/${copyIndex}`;
    const existingCopy = storage.getString(copyKey);
    if (existingCopy === text) {
      return;
    }
    if (existingCopy === undefined) {
      storage.set(copyKey, text);
      return;
    }
  }
}

/** Returns null when `key` is missing or its value does not match `schema`. Never throws. */
export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Value | null {
  const text = storage.getString(key);
  if (text === undefined) {
    return null;
  }
  const value = parseRecord(text, schema);
  if (value === null) {
    try {
      preserveUnreadableValue(storage, key, text);
    } catch (error) {
      console.warn(`Could not copy the unreadable value of key "${key}"`, error);
    }
  }
  return value;
}

/** Throws when the storage refuses the write. */
export function writeRecord(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}
