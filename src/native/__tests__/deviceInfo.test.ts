import {createDeviceInfo} from '../deviceInfo';

let mockPreferredLanguages;
jest.mock('react-native-localize', () => ({
  findBestLanguageTag(supportedLanguages) {
    const languageTag = mockPreferredLanguages.find(tag => supportedLanguages.includes(tag));
    return languageTag && {languageTag, isRTL: false};
  },
}));

it.each([
  [['ja', 'en'], 'ja'],
  [['zh', 'ja'], 'ja'],
  [['ko'], 'en'],
])('chooses from the preferences %j the language %s', (preferredLanguages, expected) => {
  mockPreferredLanguages = preferredLanguages;

  expect(createDeviceInfo().getLanguage()).toBe(expected);
});
