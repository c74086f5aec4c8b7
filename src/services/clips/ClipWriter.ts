import {v4 as uuid} from 'uuid';
import {Emitter} from '../../domain/Emitter';
import {getClipFileName, isProtected, parseClipId, type Clip} from '../../domain/clips/clip';
import {getDueMs, type ClipRequest} from '../../domain/clips/clipRequest';
import {MAX_CLIP_COUNT} from '../../domain/clips/retention';
import {
  countProtectedClips,
  isSessionComplete,
  pruneSession,
  recoverSession,
  selectDueRequests,
  selectSegments,
  type Session,
} from '../../domain/clips/session';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {CoreServices, Startable} from '../CoreServices';
import {assembleClip, type AssembledVideo} from './assembleClip';
import type {ClipLibrary} from './ClipLibrary';
import type {SessionJournal} from './SessionJournal';

/** Turns due requests into clips and deletes the files that nothing needs, one task at a time. */
export class ClipWriter implements Startable {
  /** Reports the first write of each request. */
  readonly results = new Emitter<{driveId: string; isSaved: boolean}>();

  private queueTail: Promise<void> = Promise.resolve();
  private isRunning = false;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly ports: Pick<CoreServices, 'clock' | 'files'>,
    private readonly journal: SessionJournal,
    private readonly library: ClipLibrary,
  ) {}

  start(): Unsubscribe {
    this.isRunning = true;
    for (const {driveId} of this.journal.list()) {
      const hasRoomForClip =
        countProtectedClips(this.journal.list(), this.library.list()) < MAX_CLIP_COUNT;
      this.journal.update(driveId, session => recoverSession(session, hasRoomForClip));
    }
    this.enqueue(() => this.ports.files.prepare());
    this.processSessions();
    return () => {
      this.isRunning = false;
      this.cancelTimer?.();
    };
  }

  /** Call when a segment ends, a request changes or a session ends. */
  processSessions(): void {
    this.scheduleNextDueTime();
    this.enqueue(async () => {
      for (const {driveId} of this.journal.list()) {
        await this.processSession(driveId);
      }
      await this.removeOrphanedFiles();
    });
  }

  /** While the camera is out, no segment ends when a request falls due. */
  private scheduleNextDueTime(): void {
    const {clock} = this.ports;
    const delaysMs = (this.journal.getActive()?.requests ?? [])
      .map(request => getDueMs(request) - clock.monotonicNow())
      .filter(delayMs => delayMs > 0);
    this.cancelTimer?.();
    if (delaysMs.length > 0) {
      this.cancelTimer = clock.setTimeout(() => this.processSessions(), Math.min(...delaysMs));
    }
  }

  private enqueue(task: () => Promise<void>): void {
    this.queueTail = this.queueTail
      .then(() => (this.isRunning ? task() : undefined))
      .catch(error => console.warn('A clip task failed', error));
  }

  /** Undefined once the service has stopped or the drive was deleted; nothing is written then. */
  private getSession(driveId: string): Session | undefined {
    return this.isRunning ? this.journal.get(driveId) : undefined;
  }

  private async processSession(driveId: string): Promise<void> {
    const session = this.getSession(driveId);
    if (!session) {
      return;
    }
    for (const request of selectDueRequests(session, this.ports.clock.monotonicNow())) {
      await this.writeClip(session, request).catch(error =>
        console.warn(`Could not write clip ${request.clipId}; it stays requested`, error),
      );
    }
    const latestSession = this.getSession(driveId);
    if (latestSession && isSessionComplete(latestSession)) {
      this.journal.remove(driveId);
    } else if (latestSession) {
      this.journal.update(driveId, () =>
        pruneSession(latestSession, this.ports.clock.monotonicNow()),
      );
    }
  }

  private async writeClip(session: Session, request: ClipRequest): Promise<void> {
    const {driveId} = session;
    const irreplaceableClip = await this.findIrreplaceableClip(session, request);
    if (irreplaceableClip) {
      this.keepClip(driveId, request, irreplaceableClip);
      return;
    }
    const video = await assembleClip(this.ports.files, request, selectSegments(session, request));
    if (video && this.getSession(driveId)) {
      await (video.isSegment
        ? this.storeSegment(driveId, request, video)
        : this.storeRemuxedVideo(driveId, request, video));
    }
    if (!this.getSession(driveId)) {
      return;
    }
    this.journal.updateRequest(driveId, request.clipId, {
      writtenRevision: request.revision,
      // The segment has left the buffer, so a later revision would lack it and needs its own clip.
      ...(video?.isSegment && {clipId: uuid()}),
    });
    if (request.writtenRevision === 0) {
      this.results.emit({driveId, isSaved: video !== null});
    }
  }

  /**
   * The saved clip of `request`, if a segment of it is gone. After process death the journal can be
   * older than the files, and the remaining segments would replace the clip with a worse one.
   */
  private async findIrreplaceableClip(
    session: Session,
    request: ClipRequest,
  ): Promise<Clip | undefined> {
    const fileNames = await this.ports.files.listFileNames();
    const isSegmentGone = selectSegments(session, request).some(
      ({fileName, isFinalized}) => isFinalized && !fileNames.includes(fileName),
    );
    return isSegmentGone && fileNames.includes(getClipFileName(request.clipId))
      ? this.library.list().find(({id}) => id === request.clipId)
      : undefined;
  }

  private keepClip(driveId: string, request: ClipRequest, clip: Clip): void {
    if (!this.getSession(driveId)) {
      return;
    }
    if (isProtected(request.cause) && !isProtected(clip)) {
      this.library.protect(clip);
    }
    this.journal.updateRequest(driveId, request.clipId, {writtenRevision: request.revision});
  }

  private async storeRemuxedVideo(
    driveId: string,
    request: ClipRequest,
    video: AssembledVideo,
  ): Promise<void> {
    await this.ports.files.rename(video.fileName, getClipFileName(request.clipId));
    if (this.getSession(driveId)) {
      this.library.save({id: request.clipId, driveId, ...request.cause, ...video.properties});
    }
  }

  private async storeSegment(
    driveId: string,
    request: ClipRequest,
    video: AssembledVideo,
  ): Promise<void> {
    // A lone segment must not replace the video that an earlier revision saved.
    const id = request.writtenRevision === 0 ? request.clipId : uuid();
    const clip = {id, driveId, ...request.cause, ...video.properties};
    // The record comes first: the segment is the only copy, and without a record it is an orphan.
    this.library.save(clip);
    try {
      await this.ports.files.rename(video.fileName, getClipFileName(id));
    } catch (error) {
      await this.library.remove([clip]);
      throw error;
    }
  }

  private async removeOrphanedFiles(): Promise<void> {
    const {files} = this.ports;
    for (const fileName of await files.listFileNames()) {
      if (this.isRunning && !this.isFileReferenced(fileName)) {
        await files.remove(fileName);
      }
    }
  }

  private isFileReferenced(fileName: string): boolean {
    const clipId = parseClipId(fileName);
    return clipId === null
      ? this.journal
          .list()
          .flatMap(session => session.segments)
          .some(segment => segment.fileName === fileName)
      : this.library.hasRecord(clipId);
  }
}
