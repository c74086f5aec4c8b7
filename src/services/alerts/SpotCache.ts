import {z} from 'zod';
import BUNDLED_SPOTS from '../../assets/data/accident-spots.json';
import {accidentSpotSchema, type AccidentSpot} from '../../domain/spots/accidentSpot';
import {DAY_MS} from '../../domain/units';
import type {CoreServices} from '../CoreServices';
import {
  createPersistedStore,
  type PersistedStore,
  type ReadonlyStore,
} from '../storage/persistedStore';
import {readRecord, writeRecord} from '../storage/records';

const LIST_KEY = 'spots/list';
const REFRESH_INTERVAL_MS = 7 * DAY_MS;
const REJECTED_LIST_RETRY_DELAY_MS = DAY_MS;

const spotListSchema = z.array(accidentSpotSchema).min(1);

const scheduleSchema = z.object({
  /** The time of the last successful refresh. */
  refreshedAt: z.number().nullable(),
  dueAt: z.number().nullable(),
});
type Schedule = z.infer<typeof scheduleSchema>;

function findLatestYear(spots: readonly AccidentSpot[]): number {
  return Math.max(...spots.map(({year}) => year));
}

/** The accident spots on this phone: the last download, or the list that the app bundles. */
export class SpotCache {
  readonly store: ReadonlyStore<Schedule>;

  private readonly schedule: PersistedStore<Schedule>;

  constructor(private readonly core: Pick<CoreServices, 'clock' | 'storage'>) {
    this.schedule = createPersistedStore<Schedule>(core.storage, 'spots/schedule', scheduleSchema, {
      refreshedAt: null,
      dueAt: null,
    });
    this.store = this.schedule;
  }

  /** Reads storage on every call. An app update can bundle a later year than the download has. */
  listSpots(): readonly AccidentSpot[] {
    const cachedSpots = readRecord(this.core.storage, LIST_KEY, spotListSchema);
    return cachedSpots !== null && findLatestYear(cachedSpots) >= findLatestYear(BUNDLED_SPOTS)
      ? cachedSpots
      : BUNDLED_SPOTS;
  }

  /** The last year of police data behind `listSpots`. */
  getLatestYear(): number {
    return findLatestYear(this.listSpots());
  }

  /** Rejects when `download` or a write fails. The list changes only to a wholly valid one. */
  async refreshIfDue(download: () => Promise<unknown[]>): Promise<void> {
    const {clock, storage} = this.core;
    const {dueAt} = this.schedule.getState();
    if (dueAt === null) {
      // A new install has a current list. The random delay spreads installs over the week.
      const delayMs = DAY_MS + Math.random() * (REFRESH_INTERVAL_MS - DAY_MS);
      this.schedule.update({dueAt: clock.now() + delayMs});
      return;
    }
    // More than an interval remains only when the clock was set back.
    const remainingMs = dueAt - clock.now();
    if (remainingMs > 0 && remainingMs <= REFRESH_INTERVAL_MS) {
      return;
    }
    const list = spotListSchema.safeParse(await download());
    // Written first, so that a list that is invalid or cannot be stored is not read again at once.
    this.schedule.update({dueAt: clock.now() + REJECTED_LIST_RETRY_DELAY_MS});
    if (list.success) {
      writeRecord(storage, LIST_KEY, list.data);
      this.schedule.update({refreshedAt: clock.now(), dueAt: clock.now() + REFRESH_INTERVAL_MS});
    }
  }
}
