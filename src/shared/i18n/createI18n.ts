// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import {en, ja} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(): i18n {
  const instance = createInstance({
    resources: {en: {translation: en}, ja: {translation: ja}},
    fallbackLng: 'ja',
    initAsync: false,
    // Messages are rendered as plain text, so users' names must not be HTML-escaped.
    interpolation: {escapeValue: false},
  });
  instance.init();
  return instance;
}
