import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../shared/components/Banner';

export function Disclaimer(): ReactElement {
  const {t} = useTranslation();
  return <Banner icon={Info} tone="neutral" message={t('aptitude.disclaimer')} />;
}
