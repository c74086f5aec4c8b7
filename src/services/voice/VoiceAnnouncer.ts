import type {TFunction} from 'i18next';
import type {Language} from '../../domain/language';
import type {AppDependencies} from '../../ports/AppDependencies';
import type {SettingsStore} from '../settings/settingsStore';

interface VoiceAnnouncerOptions extends Pick<AppDependencies, 'speech' | 'notifier'> {
  settings: SettingsStore;
  t: TFunction;
  getLanguage: () => Language;
}

/** Speaks to the driver in the app's language, at the set volume. */
export class VoiceAnnouncer {
  constructor(private readonly options: VoiceAnnouncerOptions) {}

  hasVoice(): Promise<boolean> {
    return this.options.speech.hasVoice(this.options.getLanguage());
  }

  /** Rejects when `text` cannot be spoken. */
  speak(text: string): Promise<void> {
    const {speech, settings, t, getLanguage} = this.options;
    // Bluetooth audio drops the first syllables, so the message starts with a lead-in.
    return speech.speak(`${t('common.voiceLeadIn')}${text}`, {
      language: getLanguage(),
      volume: settings.getState().voiceVolume,
    });
  }

  /** Speaks `text`, or shows it as a notification when speech fails. Never throws. */
  announce(text: string): void {
    const {notifier, t} = this.options;
    this.speak(text)
      .catch(() =>
        notifier.display({
          id: 'announcement',
          channel: {id: 'drive', name: t('common.driveChannelName')},
          title: t('common.appName'),
          body: text,
        }),
      )
      .catch(error => console.warn('Speech and its fallback notification both failed', error));
  }
}
