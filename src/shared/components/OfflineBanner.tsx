import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

export function OfflineBanner(): ReactElement {
  const {t} = useTranslation();
  return <Banner icon={WifiOff} tone="warning" message={t('common.offline')} />;
}
