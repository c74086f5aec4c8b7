import {Linking, Platform} from 'react-native';
import Tts, {type Voice} from 'react-native-tts';
import type {Language} from '../domain/language';
import type {SpeechSynthesizer} from '../ports/SpeechSynthesizer';

const LANGUAGE_TAGS: Record<Language, string> = {ja: 'ja-JP', en: 'en-US'};

/** Rejects when the phone has no speech engine. */
async function findOfflineVoice(language: Language): Promise<Voice | undefined> {
  await Tts.getInitStatus();
  const voices = (await Tts.voices()).filter(
    voice =>
      voice.language.split('-')[0] === language &&
      !voice.networkConnectionRequired &&
      !voice.notInstalled,
  );
  return voices.find(voice => voice.language === LANGUAGE_TAGS[language]) ?? voices[0];
}

async function selectVoice(language: Language): Promise<void> {
  if (Platform.OS === 'ios') {
    // Every iOS voice works offline, and the list includes novelty voices: use the default one.
    await Tts.setDefaultLanguage(LANGUAGE_TAGS[language]);
    return;
  }
  const voice = await findOfflineVoice(language);
  if (!voice) {
    throw new Error(`No offline voice is installed for language "${language}"`);
  }
  await Tts.setDefaultVoice(voice.id);
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  return {
    hasVoice: language => findOfflineVoice(language).then(Boolean, () => false),
    async requestVoiceInstall() {
      if (Platform.OS === 'ios') {
        await Linking.openSettings();
      } else {
        await Tts.requestInstallData().catch(() => Tts.requestInstallEngine());
      }
    },
    async speak(text, {language, volume}) {
      await selectVoice(language);
      // Ducking also makes iOS release the audio session afterwards, so that other audio resumes.
      await Tts.setDucking(true);
      await Tts.setIgnoreSilentSwitch('ignore');
      await Tts.speak(text, {
        volume,
        androidParams: {KEY_PARAM_STREAM: 'STREAM_MUSIC', KEY_PARAM_VOLUME: volume},
      });
    },
  };
}
