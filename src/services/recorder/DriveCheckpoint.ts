import type {DrivingEvent} from '../../domain/drive/drive';
import {
  joinRecordings,
  recordingSchema,
  type Recording,
  type RoutePoint,
} from '../../domain/drive/recording';
import {simplifyRoute} from '../../domain/geo/polyline';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {hasRecord, readRecord, writeRecord} from '../storage/records';

const CHUNK_POINT_COUNT = 60;

function getChunkKey(chunkIndex: number): string {
  return `recorder/checkpoint/${chunkIndex}`;
}

function listChunkKeys(storage: KeyValueStorage): string[] {
  const keys: string[] = [];
  while (hasRecord(storage, getChunkKey(keys.length))) {
    keys.push(getChunkKey(keys.length));
  }
  return keys;
}

/** Returns null when there is no checkpoint. Unreadable chunks are skipped. */
export function readCheckpoint(storage: KeyValueStorage): Recording | null {
  const chunks = listChunkKeys(storage).flatMap(
    key => readRecord(storage, key, recordingSchema) ?? [],
  );
  return chunks.length > 0 ? joinRecordings(chunks) : null;
}

/** Removes the last chunk first, so that an interruption leaves no chunk that cannot be listed. */
export function removeCheckpoint(storage: KeyValueStorage): void {
  listChunkKeys(storage)
    .reverse()
    .forEach(key => storage.remove(key));
}

/**
 * The route and events of the drive in progress, in chunks. Each chunk also holds the summary at
 * its time, so a save rewrites only the last chunk, and any readable chunk yields a drive.
 */
export class DriveCheckpoint {
  private readonly closedChunks: Recording[] = [];
  private storedChunkCount = 0;
  private route: RoutePoint[] = [];
  private events: DrivingEvent[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  addRoutePoint(point: RoutePoint): void {
    this.route.push(point);
  }

  /** Adds `event`, or replaces the event that has its ID. */
  putEvent(event: DrivingEvent): void {
    this.events = [...this.events.filter(({id}) => id !== event.id), event];
  }

  /** Never throws: the drive continues in memory, and the next save writes what this one missed. */
  save(summary: Recording['summary']): void {
    const openChunk = this.createOpenChunk(summary);
    const isFull = this.route.length >= CHUNK_POINT_COUNT;
    const unstoredChunks = [...this.closedChunks.slice(this.storedChunkCount), openChunk];
    if (isFull) {
      this.closedChunks.push(openChunk);
      this.route = [];
      this.events = [];
    }
    try {
      for (const chunk of unstoredChunks) {
        writeRecord(this.storage, getChunkKey(this.storedChunkCount), chunk);
        this.storedChunkCount = Math.min(this.storedChunkCount + 1, this.closedChunks.length);
      }
    } catch (error) {
      console.warn(`Could not write the checkpoint of drive ${summary.id}`, error);
    }
  }

  toRecording(summary: Recording['summary']): Recording {
    return joinRecordings([...this.closedChunks, this.createOpenChunk(summary)]);
  }

  private createOpenChunk(summary: Recording['summary']): Recording {
    return {summary, route: simplifyRoute(this.route), events: this.events};
  }
}
