import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../shared/components/Card';
import {ChoiceSetting} from './ChoiceSetting';
import {useSetting} from './useSetting';

const THEMES = ['system', 'light', 'dark'] as const;

/** Each name is in its own language, so that it can be found from the other one. */
const LANGUAGE_OPTIONS = [
  {value: 'ja', label: '日本語'},
  {value: 'en', label: 'English'},
] as const;

export function DisplaySection(): ReactElement {
  const {t} = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const [theme, setTheme] = useSetting('theme');
  return (
    <Card title={t('settings.display.title')}>
      <ChoiceSetting
        title={t('settings.display.language')}
        options={[
          {value: 'system', label: t('settings.display.systemLanguage')},
          ...LANGUAGE_OPTIONS,
        ]}
        selectedValue={language}
        onSelect={setLanguage}
      />
      <ChoiceSetting
        title={t('settings.display.theme')}
        options={THEMES.map(value => ({value, label: t(`settings.display.themes.${value}`)}))}
        selectedValue={theme}
        onSelect={setTheme}
      />
    </Card>
  );
}
