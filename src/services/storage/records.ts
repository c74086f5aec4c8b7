import type {ZodType} from 'zod';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';

function parseRecord<Value>(text: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function getCopyKey(key: string, copyIndex: number): string {
  return `unreadable/${key}/${copyIndex}`;
}

/** Copies an unreadable value to `unreadable/<key>/<n>`, so that no later write destroys it. */
function preserveUnreadableValue(storage: KeyValueStorage, key: string, text: string): void {
  for (let copyIndex = 0; ; copyIndex++) {
    const copyKey = getCopyKey(key, copyIndex);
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

/** True also for an unreadable record. */
export function hasRecord(storage: KeyValueStorage, key: string): boolean {
  return storage.getString(key) !== undefined;
}

/** For a deletion by the user: it also removes the unreadable copies, which can hold positions. */
export function eraseRecord(storage: KeyValueStorage, key: string): void {
  for (let copyIndex = 0; hasRecord(storage, getCopyKey(key, copyIndex)); copyIndex++) {
    storage.remove(getCopyKey(key, copyIndex));
  }
  storage.remove(key);
}

/** Throws when the storage refuses the write. */
export function writeRecord(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}
