import {LANGUAGES, type Language} from '../../src/domain/language';
import type {SpeechSynthesizer} from '../../src/ports/SpeechSynthesizer';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  installedLanguages: Language[] = [...LANGUAGES];
  installRequestCount = 0;
  readonly utterances: {text: string; language: Language; volume: number}[] = [];

  async hasVoice(language: Language): Promise<boolean> {
    return this.installedLanguages.includes(language);
  }

  async requestVoiceInstall(): Promise<void> {
    this.installRequestCount += 1;
  }

  async speak(text: string, options: {language: Language; volume: number}): Promise<void> {
    if (!this.installedLanguages.includes(options.language)) {
      throw new Error(`lang_missing_data: ${options.language}`);
    }
    this.utterances.push({text, ...options});
  }
}
