import moment from 'moment';
import {createStore} from 'zustand/vanilla';
import {clipSchema, getClipFileName, type Clip} from '../../domain/clips/clip';
import {
  selectClipsForSpace,
  selectExcessClips,
  selectExpiredClips,
} from '../../domain/clips/retention';
import type {CoreServices} from '../CoreServices';
import {RecordList} from '../storage/RecordList';

type ClipLibraryOptions = Pick<
  CoreServices,
  'clock' | 'files' | 'settings' | 'shareSheet' | 'storage'
>;

/** The saved clips: one record and one file each. */
export class ClipLibrary {
  /** Newest first. */
  readonly store = createStore<{clips: Clip[]}>(() => ({clips: []}));

  private readonly records: RecordList<Clip>;

  constructor(private readonly options: ClipLibraryOptions) {
    this.records = new RecordList(options.storage, {
      name: 'clips',
      schema: clipSchema,
      getTime: clip => clip.triggeredAt,
    });
    this.publish(this.records.listNewest());
  }

  list(): Clip[] {
    return this.store.getState().clips;
  }

  /** True also for an unreadable record, whose video must not be taken for an orphan. */
  hasRecord(clipId: string): boolean {
    return this.records.has(clipId);
  }

  getPath(clipId: string): string {
    return this.options.files.getAbsolutePath(getClipFileName(clipId));
  }

  /** Inserts or replaces `clip` and enforces the count limit. Throws when the write fails. */
  save(clip: Clip): void {
    this.records.save(clip);
    const clips = [clip, ...this.list().filter(({id}) => id !== clip.id)];
    this.removeFrom(clips, selectExcessClips(clips));
  }

  /** Exempts an unprotected clip from automatic removal. Throws when the write fails. */
  protect(clip: Clip): void {
    this.save({...clip, trigger: 'manual'});
  }

  /** The list changes at once; the result resolves when the files are gone, and never rejects. */
  remove(clips: readonly Clip[]): Promise<void> {
    return this.removeFrom(this.list(), clips);
  }

  removeExpired(): Promise<void> {
    const {clock, settings} = this.options;
    const {clipRetentionDays} = settings.getState();
    return this.remove(selectExpiredClips(this.list(), clipRetentionDays, clock.now()));
  }

  removeForSpace(freeBytes: number): Promise<void> {
    return this.remove(selectClipsForSpace(this.list(), freeBytes));
  }

  /** Opens the share sheet with a copy that is named after the clip's local time. */
  async share(clip: Clip): Promise<void> {
    const {files, shareSheet} = this.options;
    const sharedName = `YonnaDrive_${moment(clip.triggeredAt).format('YYYY-MM-DD_HH-mm-ss')}.mp4`;
    const path = await files.copyForSharing(getClipFileName(clip.id), sharedName);
    await shareSheet.shareFile(path, 'video/mp4');
  }

  private async removeFrom(clips: readonly Clip[], removedClips: readonly Clip[]): Promise<void> {
    removedClips.forEach(({id}) => this.records.remove(id));
    this.publish(clips.filter(clip => !removedClips.some(({id}) => id === clip.id)));
    try {
      await Promise.all(removedClips.map(({id}) => this.options.files.remove(getClipFileName(id))));
    } catch (error) {
      console.warn('Could not remove a clip file; it remains as an orphan', error);
    }
  }

  private publish(clips: Clip[]): void {
    const currentClips = this.list();
    clips.sort((a, b) => b.triggeredAt - a.triggeredAt);
    if (clips.length !== currentClips.length || clips.some(clip => !currentClips.includes(clip))) {
      this.store.setState({clips});
    }
  }
}
