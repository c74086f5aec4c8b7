import {v4 as uuid} from 'uuid';
import type {ClipCause} from '../../domain/clips/clip';
import {
  createClipRequest,
  getCooldownEndMs,
  mergeTrigger,
  PRE_TRIGGER_MS,
  type ClipRequest,
} from '../../domain/clips/clipRequest';
import {MAX_CLIP_COUNT} from '../../domain/clips/retention';
import {calculateRotationMs} from '../../domain/clips/rotation';
import {countProtectedClips, hasVideoSince, MAX_TRIGGER_DELAY_MS} from '../../domain/clips/session';
import type {LatLng} from '../../domain/geo/coordinates';
import type {Clock} from '../../ports/Clock';
import type {ClipLibrary} from './ClipLibrary';
import type {SessionJournal} from './SessionJournal';

/** `saving`: the trigger's moment will be in a clip. The others say why it will not. */
export type TriggerResult = 'saving' | 'tooSoon' | 'notSaved' | 'limitReached';

/** The triggers of the dashcam drive in progress, which decide when its segments rotate. */
export class DashcamDrive {
  position: LatLng | null = null;

  private crossingMs: number | null = null;
  private impactTimesMs: number[] = [];

  constructor(
    readonly id: string,
    private readonly clock: Clock,
    private readonly journal: SessionJournal,
    private readonly library: ClipLibrary,
  ) {}

  /** `at` is epoch milliseconds. */
  addThresholdCrossing(at: number): void {
    this.crossingMs = this.toMonotonicMs(at);
  }

  addTrigger(cause: ClipCause, isCameraAvailable: boolean): TriggerResult {
    const triggerMs = this.toMonotonicMs(cause.triggeredAt);
    // A manoeuvre in a tunnel can be confirmed minutes later, when its video is gone.
    if (this.clock.monotonicNow() - triggerMs > MAX_TRIGGER_DELAY_MS) {
      return 'notSaved';
    }
    if (cause.trigger === 'impact') {
      const recentTimesMs = this.impactTimesMs.filter(
        timeMs => timeMs > triggerMs - PRE_TRIGGER_MS,
      );
      this.impactTimesMs = [...recentTimesMs, triggerMs];
    }
    const coolingRequest = this.findCoolingRequest(triggerMs);
    if (coolingRequest) {
      const request = mergeTrigger(coolingRequest, cause, triggerMs);
      this.journal.updateRequest(this.id, request.clipId, request);
      return triggerMs < request.endMs ? 'saving' : 'tooSoon';
    }
    const session = this.journal.get(this.id);
    if (!session || !(isCameraAvailable || hasVideoSince(session, triggerMs - PRE_TRIGGER_MS))) {
      return 'notSaved';
    }
    if (countProtectedClips(this.journal.list(), this.library.list()) >= MAX_CLIP_COUNT) {
      return 'limitReached';
    }
    this.journal.update(this.id, ({requests}) => ({
      requests: [...requests, createClipRequest(uuid(), cause, triggerMs)],
    }));
    return 'saving';
  }

  getRotationMs(segmentStartMs: number): number {
    const {crossingMs, impactTimesMs} = this;
    const canTrigger = crossingMs !== null && !this.findCoolingRequest(crossingMs);
    return calculateRotationMs(segmentStartMs, {
      requests: this.listRequests(),
      crossingMs: canTrigger ? crossingMs : null,
      impactTimesMs,
    });
  }

  private listRequests(): ClipRequest[] {
    return this.journal.get(this.id)?.requests ?? [];
  }

  private findCoolingRequest(timeMs: number): ClipRequest | undefined {
    return this.listRequests().find(request => timeMs < getCooldownEndMs(request));
  }

  private toMonotonicMs(at: number): number {
    return this.clock.monotonicNow() - Math.max(this.clock.now() - at, 0);
  }
}
