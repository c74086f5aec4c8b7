import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatter, type Formatter} from './createFormatter';

export function useFormatter(): Formatter {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  return useMemo(() => createFormatter(t, language), [t, language]);
}
