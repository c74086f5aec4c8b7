import {z} from 'zod';
import {Emitter} from '../../domain/Emitter';
import type {ClipRequest} from '../../domain/clips/clipRequest';
import {sessionSchema, type Segment, type Session} from '../../domain/clips/session';
import type {LatLng} from '../../domain/geo/coordinates';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {readRecord, writeRecord} from '../storage/records';

const STORAGE_KEY = 'clips/sessions';

/**
 * The segments and clip requests that the next launch needs after process death. Memory is
 * authoritative, so a refused write costs only that recovery and never the running drive's clips.
 */
export class SessionJournal {
  readonly changes = new Emitter();

  private sessions: Session[];

  constructor(private readonly storage: KeyValueStorage) {
    this.sessions = readRecord(storage, STORAGE_KEY, z.array(sessionSchema)) ?? [];
  }

  list(): readonly Session[] {
    return this.sessions;
  }

  get(driveId: string): Session | undefined {
    return this.sessions.find(session => session.driveId === driveId);
  }

  /** The session of the drive in progress. */
  getActive(): Session | undefined {
    return this.sessions.find(session => !session.isEnded);
  }

  begin(driveId: string, epochOffsetMs: number): void {
    this.replaceAll([
      ...this.sessions,
      {driveId, epochOffsetMs, lastPosition: null, segments: [], requests: [], isEnded: false},
    ]);
  }

  /** Adds to the active session. Call before the camera creates the file, or it is an orphan. */
  addSegment(fileName: string, startMs: number, lastPosition: LatLng | null): void {
    const session = this.getActive();
    if (session) {
      const segments = [...session.segments, {fileName, startMs, endMs: null, isFinalized: false}];
      this.update(session.driveId, () => ({segments, lastPosition}));
    }
  }

  /** Has no effect once the session is removed. */
  update(driveId: string, change: (session: Session) => Partial<Session>): void {
    this.replaceAll(
      this.sessions.map(session =>
        session.driveId === driveId ? {...session, ...change(session)} : session,
      ),
    );
  }

  updateRequest(driveId: string, clipId: string, changes: Partial<ClipRequest>): void {
    this.update(driveId, ({requests}) => ({
      requests: requests.map(request =>
        request.clipId === clipId ? {...request, ...changes} : request,
      ),
    }));
  }

  /** Null for `changes` removes the segment. */
  updateSegment(fileName: string, changes: Partial<Segment> | null): void {
    this.replaceAll(
      this.sessions.map(session => ({
        ...session,
        segments: session.segments.flatMap(segment => {
          if (segment.fileName !== fileName) {
            return [segment];
          }
          return changes === null ? [] : [{...segment, ...changes}];
        }),
      })),
    );
  }

  remove(driveId: string): void {
    this.replaceAll(this.sessions.filter(session => session.driveId !== driveId));
  }

  private replaceAll(sessions: Session[]): void {
    this.sessions = sessions;
    try {
      if (sessions.length === 0) {
        this.storage.remove(STORAGE_KEY);
      } else {
        writeRecord(this.storage, STORAGE_KEY, sessions);
      }
    } catch (error) {
      console.warn(`Could not write "${STORAGE_KEY}"`, error);
    }
    this.changes.emit();
  }
}
