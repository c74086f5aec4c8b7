import type {Language} from '../domain/language';

export interface SpeechSynthesizer {
  /** Whether an installed voice speaks `language` without a network. */
  hasVoice(language: Language): Promise<boolean>;
  /** Opens the system's voice installer or settings. */
  requestVoiceInstall(): Promise<void>;
  /** Queues `text` over other audio. `volume` is 0 to 1. Rejects when it cannot be spoken. */
  speak(text: string, options: {language: Language; volume: number}): Promise<void>;
}
