import {getClipFileName, isProtected, type Clip} from '../../../src/domain/clips/clip';
import type {Drive} from '../../../src/domain/drive/drive';
import {MINUTE_MS, SECOND_MS} from '../../../src/domain/units';
import type {ResultRef} from '../../../src/services/sharing/resultRef';
import type {FaultyPhone} from './FaultyPhone';
import type {DriveTrace} from './runDrive';

const MAX_LOSS_MS = 5 * SECOND_MS;
/** 5 s at 60 km/h, and the second by which distance lags. */
const MAX_LOSS_KM = 0.1;
const MIN_DURATION_MS = 3 * MINUTE_MS;

const omitShared = ({shared: _, ...drive}: Drive) => drive;
const sortById = <Item extends {id: string}>(items: Item[]) =>
  items.sort((a, b) => a.id.localeCompare(b.id));

/** What the user has been shown or has chosen, which the phone must hold after every fault. */
export class ExpectedState {
  readonly drives = new Map<string, Omit<Drive, 'shared'>>();
  readonly protectedClips = new Map<string, Clip>();
  readonly results = new Map<string, ResultRef & {isShared: boolean}>();
  readonly everSharedIds = new Set<string>();
  /** Includes the drives that were deleted later. */
  savedDriveCount = 0;
  /** The one record that the journey has made unreadable. */
  corruptKey = '';

  constructor(private readonly phone: FaultyPhone) {}

  setShared(ref: ResultRef, isShared: boolean) {
    this.results.set(ref.resultId, {resultType: ref.resultType, resultId: ref.resultId, isShared});
    if (isShared) {
      this.everSharedIds.add(ref.resultId);
    }
  }

  /** After an operation that did not complete, the phone may hold the old state or the new. */
  adoptResult(ref: ResultRef) {
    const result = this.readResult(ref);
    if (result === null) {
      this.removeResult(ref.resultId);
    } else {
      this.setShared(ref, result.shared);
    }
  }

  removeResult(resultId: string) {
    this.results.delete(resultId);
    this.drives.delete(resultId);
  }

  removeClips(isRemoved: (clip: Clip) => boolean) {
    [...this.protectedClips.values()]
      .filter(isRemoved)
      .forEach(({id}) => this.protectedClips.delete(id));
  }

  /** Checks what became of a drive, and expects it from now on. */
  addDrive(trace: DriveTrace, shareByDefault: boolean) {
    const {drives, clips} = this.phone.services;
    const drive = drives.get(trace.id);
    const isRecordIntact = ![trace.id, 'recorder/'].some(text => this.corruptKey.includes(text));
    if (isRecordIntact) {
      this.verifyDrive(trace, drive);
    }
    if (trace.hasManualClip && !this.corruptKey.startsWith('clips/')) {
      expect(
        clips
          .list()
          .filter(isProtected)
          .map(clip => clip.driveId),
      ).toContain(trace.id);
    }
    this.savedDriveCount += Number(drives.has(trace.id));
    if (drive !== null) {
      this.drives.set(drive.id, omitShared(drive));
      this.setShared({resultType: 'drive', resultId: drive.id}, shareByDefault && drive.shared);
    }
  }

  async verifyPhone() {
    const {drives, aptitudeResults, trophies} = this.phone.services;
    const corruptId = this.corruptKey.split('/item/')[1];
    this.removeResult(corruptId);
    this.protectedClips.delete(corruptId);

    expect(sortById(drives.listNewest().map(omitShared))).toEqual(
      sortById([...this.drives.values()]),
    );
    expect(drives.count() + aptitudeResults.listNewest().length).toBe(this.results.size);
    for (const result of this.results.values()) {
      expect({...result, isShared: this.readResult(result)?.shared}).toEqual(result);
    }
    this.verifyDriveCount(trophies.store.getState().counters.driveCount);
    await this.verifyClips(corruptId);
  }

  /** An unreadable trophy record loses the drives that it had not submitted. */
  verifyDriveCount(driveCount: number) {
    expect(driveCount).toBeLessThanOrEqual(this.savedDriveCount);
    expect(driveCount).toBeGreaterThanOrEqual(
      this.corruptKey === 'trophies' ? 0 : this.savedDriveCount,
    );
  }

  private verifyDrive(trace: DriveTrace, drive: Drive | null) {
    if (trace.shownDrive !== null) {
      expect(drive && omitShared(drive)).toEqual(omitShared(trace.shownDrive));
    }
    if (drive === null) {
      expect(trace.durationMs - MAX_LOSS_MS).toBeLessThan(MIN_DURATION_MS);
      return;
    }
    expect(drive.endedAt - drive.startedAt).toBeGreaterThanOrEqual(trace.durationMs - MAX_LOSS_MS);
    expect(drive.distanceKm).toBeGreaterThanOrEqual(trace.distanceKm - MAX_LOSS_KM);
    const {events} = this.phone.services.drives.getDetail(drive.id);
    // Each drive has one brake at most.
    expect([trace.eventCount, 1]).toContain(events.length);
    expect(drive.eventCounts.hardBrake).toBe(events.length);
  }

  private async verifyClips(corruptId: string | undefined) {
    const {files} = this.phone.device;
    const library = this.phone.services.clips;
    const clips = library.list();
    expect(clips).toEqual(expect.arrayContaining([...this.protectedClips.values()]));
    const moments = clips.map(({driveId, triggeredAt}) => `${driveId} ${triggeredAt}`);
    expect([...new Set(moments)]).toEqual(moments);
    const clipIds = clips.map(({id}) => id).concat(library.hasRecord(corruptId) ? [corruptId] : []);
    expect((await files.listFileNames()).sort()).toEqual(clipIds.map(getClipFileName).sort());
    for (const {id, sizeBytes} of clips) {
      expect(await files.getSize(getClipFileName(id))).toBe(sizeBytes);
    }
    clips.filter(isProtected).forEach(clip => this.protectedClips.set(clip.id, clip));
  }

  private readResult({resultType, resultId}: ResultRef) {
    const {drives, aptitudeResults} = this.phone.services;
    return (resultType === 'drive' ? drives : aptitudeResults).get(resultId);
  }
}
