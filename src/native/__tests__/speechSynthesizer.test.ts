import {Linking, NativeModules} from 'react-native';
import {setPlatform} from '../../../test/native/platform';

const nativeTts = {
  getInitStatus: jest.fn(),
  voices: jest.fn(),
  setDefaultLanguage: jest.fn(),
  setDefaultVoice: jest.fn(),
  setDucking: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  speak: jest.fn(),
  requestInstallData: jest.fn(),
  requestInstallEngine: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TextToSpeech = nativeTts;
// The library's real JavaScript reads the native module while it loads.
const speech = jest.requireActual('../speechSynthesizer').createSpeechSynthesizer();

const OPTIONS = {language: 'ja', volume: 0.6};
const NETWORK_VOICE = {id: 'ja-network', language: 'ja-JP', networkConnectionRequired: true};
const MISSING_VOICE = {id: 'ja-missing', language: 'ja-JP', notInstalled: true};
const OFFLINE_VOICE = {id: 'ja-local', language: 'ja-JP'};

beforeEach(() => {
  Object.values(nativeTts).forEach(method => method.mockReset().mockResolvedValue('success'));
  nativeTts.voices.mockResolvedValue([NETWORK_VOICE, MISSING_VOICE, OFFLINE_VOICE]);
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('speaks with an installed offline voice', async () => {
    await speech.speak('事故多発地点です', OPTIONS);

    expect(nativeTts.setDefaultVoice).toHaveBeenCalledWith('ja-local');
  });

  it('speaks at the given volume on the media stream', async () => {
    await speech.speak('事故多発地点です', OPTIONS);

    expect(nativeTts.speak).toHaveBeenCalledWith('事故多発地点です', {
      KEY_PARAM_STREAM: 'STREAM_MUSIC',
      KEY_PARAM_VOLUME: 0.6,
    });
  });

  it('accepts a voice of another region', async () => {
    nativeTts.voices.mockResolvedValue([{id: 'en-local', language: 'en-GB'}]);

    expect(await speech.hasVoice('en')).toBe(true);
  });

  it('has no voice when each one needs a network or a download', async () => {
    nativeTts.voices.mockResolvedValue([NETWORK_VOICE, MISSING_VOICE]);

    expect(await speech.hasVoice('ja')).toBe(false);
    await expect(speech.speak('事故多発地点です', OPTIONS)).rejects.toThrow('No offline voice');
  });

  it('has no voice without a speech engine', async () => {
    nativeTts.getInitStatus.mockRejectedValue(new Error('no_engine'));

    expect(await speech.hasVoice('ja')).toBe(false);
  });

  it('rejects when audio focus is refused', async () => {
    nativeTts.speak.mockRejectedValue(new Error('failed to request audio focus'));

    await expect(speech.speak('事故多発地点です', OPTIONS)).rejects.toThrow('audio focus');
  });

  it('offers to install an engine when there is no voice installer', async () => {
    nativeTts.requestInstallData.mockRejectedValue(new Error('no_engine'));

    await speech.requestVoiceInstall();

    expect(nativeTts.requestInstallEngine).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  it('speaks with the default voice of the language at the given volume', async () => {
    await speech.speak('事故多発地点です', OPTIONS);

    expect(nativeTts.setDefaultLanguage).toHaveBeenCalledWith('ja-JP');
    expect(nativeTts.speak.mock.lastCall[1]).toMatchObject({volume: 0.6});
  });

  it('speaks while the silent switch is on', async () => {
    await speech.speak('事故多発地点です', OPTIONS);

    expect(nativeTts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  it('opens Settings to install a voice', async () => {
    await speech.requestVoiceInstall();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
