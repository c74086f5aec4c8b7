import {MAX_FIX_INTERVAL_MS} from '../location/fixQuality';
import {KMH_PER_MPS, SECOND_MS} from '../units';

const SPEEDING_THRESHOLD_MPS = (60 + 15) / KMH_PER_MPS;
const MIN_DURATION_MS = 10 * SECOND_MS;
/** An episode continues through a shorter dip below the threshold. */
const MIN_SEPARATION_MS = 5 * SECOND_MS;

interface SpeedingListener {
  onStart(startedAt: number, peakKmh: number): void;
  /** The episode last reported to `onStart` has a higher peak. */
  onPeak(peakKmh: number): void;
}

/** Reports each episode of 10 s or more above 75 km/h. */
export class SpeedingDetector {
  private episode: {startedAt: number; peakMps: number; isConfirmed: boolean} | null = null;
  private lastAt = -Infinity;
  private dipStartedAt: number | null = null;

  constructor(private readonly listener: SpeedingListener) {}

  addSpeed(at: number, speedMps: number): void {
    const isSpeeding = speedMps > SPEEDING_THRESHOLD_MPS;
    const isAfterGap = at - this.lastAt > MAX_FIX_INTERVAL_MS;
    this.lastAt = at;
    this.dipStartedAt = isSpeeding ? null : (this.dipStartedAt ?? at);

    const hasEnded = this.episode?.isConfirmed
      ? at - (this.dipStartedAt ?? at) >= MIN_SEPARATION_MS
      : !isSpeeding || isAfterGap;
    if (hasEnded) {
      this.episode = null;
    }
    if (isSpeeding) {
      this.extendEpisode(at, speedMps);
    }
  }

  private extendEpisode(at: number, speedMps: number): void {
    this.episode ??= {startedAt: at, peakMps: 0, isConfirmed: false};
    const {episode} = this;
    const isNewPeak = speedMps > episode.peakMps;
    episode.peakMps = Math.max(episode.peakMps, speedMps);
    if (episode.isConfirmed && isNewPeak) {
      this.listener.onPeak(episode.peakMps * KMH_PER_MPS);
    } else if (!episode.isConfirmed && at - episode.startedAt >= MIN_DURATION_MS) {
      episode.isConfirmed = true;
      this.listener.onStart(episode.startedAt, episode.peakMps * KMH_PER_MPS);
    }
  }
}
