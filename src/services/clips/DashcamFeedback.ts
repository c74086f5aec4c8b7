import {createStore} from 'zustand/vanilla';
import {SECOND_MS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {CoreServices} from '../CoreServices';
import type {TriggerResult} from './DashcamDrive';
import type {RecordingStatus} from './SegmentRecorder';

const NOTICE_DURATION_MS = 4 * SECOND_MS;

export type ClipNotice = TriggerResult | 'saved';

export type Outage = 'fault' | 'paused' | 'storageFull';

export function isOutage(status: RecordingStatus): status is Outage {
  return status === 'fault' || status === 'paused' || status === 'storageFull';
}

export interface DashcamState {
  status: RecordingStatus;
  /** The latest drive with a clip that is requested and not written yet. */
  savingDriveId: string | null;
  /** The last spoken notice about a clip, shown for a few seconds. */
  notice: ClipNotice | null;
}

/** What the driver sees and hears of the dashcam. */
export class DashcamFeedback {
  readonly state = createStore<DashcamState>(() => ({
    status: 'off',
    savingDriveId: null,
    notice: null,
  }));

  private readonly announcedOutages = new Set<Outage>();
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly services: Pick<CoreServices, 'clock' | 't' | 'voice'>) {}

  /** Speaks an outage once, however often the camera is retried during it. */
  setStatus(status: RecordingStatus): void {
    const {t, voice} = this.services;
    this.state.setState({status});
    if (isOutage(status) && !this.announcedOutages.has(status)) {
      this.announcedOutages.add(status);
      voice.announce(t(`clips.outage.${status}`));
    }
  }

  /** The next outage is a new one. */
  endOutage(): void {
    this.announcedOutages.clear();
  }

  announce(notice: ClipNotice): void {
    const {clock, t, voice} = this.services;
    voice.announce(t(`clips.notice.${notice}`));
    this.state.setState({notice});
    this.cancelNoticeTimer();
    this.cancelTimer = clock.setTimeout(
      () => this.state.setState({notice: null}),
      NOTICE_DURATION_MS,
    );
  }

  cancelNoticeTimer(): void {
    this.cancelTimer?.();
  }

  /** Call when the drive ends. */
  reset(): void {
    this.endOutage();
    this.state.setState({notice: null});
  }
}
