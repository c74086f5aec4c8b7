import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {EmergencyChip} from '../../shared/components/EmergencyChip';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';

/** Only reports progress; the account services retry the deletion until it completes. */
export function AccountDeletingScreen(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useStore(useServices().connectivity, state => state.isOnline);
  return (
    <Screen title={t('common.appName')} accessory={<EmergencyChip />}>
      {isOnline ? (
        <StateView title={t('auth.deleting.title')} message={t('auth.deleting.message')} />
      ) : (
        <StateView
          icon={WifiOff}
          tone="warning"
          title={t('auth.deleting.offlineTitle')}
          message={t('auth.deleting.offlineMessage')}
        />
      )}
    </Screen>
  );
}
