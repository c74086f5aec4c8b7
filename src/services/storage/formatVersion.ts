import {z} from 'zod';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {readRecord, writeRecord} from './records';

const VERSION_KEY = 'formatVersion';

export type Migration = (storage: KeyValueStorage) => void;

/**
 * `MIGRATIONS[n]` converts format `n + 1` to format `n + 2`. A migration must be idempotent: the
 * process can die before the new version is written.
 */
const MIGRATIONS: readonly Migration[] = [];

/** Brings the stored data to the current format. Empty storage is in the current format. */
export function migrateStorage(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): void {
  const currentVersion = migrations.length + 1;
  const storedVersion = readRecord(storage, VERSION_KEY, z.int().positive());
  try {
    if (storedVersion === null) {
      writeRecord(storage, VERSION_KEY, currentVersion);
      return;
    }
    for (let version = storedVersion; version < currentVersion; version++) {
      migrations[version - 1](storage);
      writeRecord(storage, VERSION_KEY, version + 1);
    }
  } catch (error) {
    // The app must open on a full disk. The next launch resumes from the stored version.
    console.warn(`Could not bring storage format ${storedVersion} to ${currentVersion}`, error);
  }
}
