import {MIN_FREE_BYTES} from '../../domain/clips/retention';
import {SECOND_MS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {CoreServices} from '../CoreServices';
import type {ClipLibrary} from './ClipLibrary';

const CHECK_INTERVAL_MS = 10 * SECOND_MS;
/** More than the buffer's size, so that deleting the buffer does not resume the recording. */
const RESUME_MARGIN_BYTES = 100_000_000;

/** Removes unprotected clips while storage is low, and reports when that is not enough. */
export function watchFreeSpace(
  {clock, files}: Pick<CoreServices, 'clock' | 'files'>,
  library: ClipLibrary,
  onChange: (isFull: boolean) => void,
): Unsubscribe {
  let isWatching = true;
  let isChecking = false;
  let isFull = false;

  async function measureFreeBytes(): Promise<number> {
    const freeBytes = await files.getFreeBytes();
    if (freeBytes >= MIN_FREE_BYTES || !isWatching) {
      return freeBytes;
    }
    await library.removeForSpace(freeBytes);
    return files.getFreeBytes();
  }

  async function checkFreeSpace(): Promise<void> {
    // Two checks at once would both remove clips for the same shortage.
    if (isChecking) {
      return;
    }
    isChecking = true;
    try {
      isFull = (await measureFreeBytes()) < MIN_FREE_BYTES + (isFull ? RESUME_MARGIN_BYTES : 0);
      if (isWatching) {
        onChange(isFull);
      }
    } catch (error) {
      console.warn('Could not read the free space', error);
    }
    isChecking = false;
  }

  checkFreeSpace();
  const cancelInterval = clock.setInterval(checkFreeSpace, CHECK_INTERVAL_MS);
  return () => {
    isWatching = false;
    cancelInterval();
  };
}
