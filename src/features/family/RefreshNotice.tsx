import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {RefreshTask} from '../../services/family/RefreshTask';
import {useServices} from '../../services/ServicesContext';
import {Banner} from '../../shared/components/Banner';

/** Says when the screen may be out of date: the phone is offline, or `refresh` has failed. */
export function RefreshNotice({refresh}: {refresh: RefreshTask}): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useStore(useServices().connectivity, state => state.isOnline);
  const status = useStore(refresh.status);
  if (!isOnline) {
    return <Banner icon={WifiOff} tone="warning" message={t('family.offline')} />;
  }
  return status === 'failed' ? (
    <Banner
      icon={CloudOff}
      tone="warning"
      message={t('family.refreshFailed')}
      action={{label: t('common.retry'), onPress: () => refresh.request()}}
    />
  ) : null;
}
