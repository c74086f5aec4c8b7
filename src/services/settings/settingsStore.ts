import {z} from 'zod';
import {DRIVE_MODES} from '../../domain/drive/drive';
import {LANGUAGES} from '../../domain/language';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {createPersistedStore, type PersistedStore} from '../storage/persistedStore';

const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  defaultMode: z.enum(DRIVE_MODES),
  voiceVolume: z.number().min(0).max(1),
  /** Null keeps auto clips without an age limit. */
  clipRetentionDays: z.literal([7, 30, 90]).nullable(),
  hasAcceptedMountingNotice: z.boolean(),
  /** The "Score this trip" switch of Navigate. */
  scoresNavigatedTrips: z.boolean(),
});

/** Preferences of this phone. Those that follow the account are in the profile. */
export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createPersistedStore<Settings>(storage, 'settings', settingsSchema, {
    language: 'system',
    theme: 'system',
    defaultMode: 'pocket',
    voiceVolume: 1,
    clipRetentionDays: null,
    hasAcceptedMountingNotice: false,
    scoresNavigatedTrips: false,
  });
}
