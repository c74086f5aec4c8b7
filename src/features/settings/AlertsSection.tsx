import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {Card} from '../../shared/components/Card';
import {SwitchRow} from '../../shared/components/SwitchRow';
import {useToast} from '../../shared/dialog/useToast';
import {useFormatter} from '../../shared/format/useFormatter';
import {VoiceSetting} from './VoiceSetting';

export function AlertsSection(): ReactElement {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatter();
  const {profile, spotCache} = useServices();
  const {trySave} = useToast();
  const hasSpotAlerts = useStore(profile, state => state.spotAlerts);
  const refreshedAt = useStore(spotCache.store, state => state.refreshedAt);
  const year = spotCache.getLatestYear();
  return (
    <Card title={t('settings.driving.alertsTitle')}>
      <SwitchRow
        icon={TriangleAlert}
        tone="warning"
        title={t('settings.driving.spotAlerts')}
        caption={
          refreshedAt === null
            ? t('settings.driving.spotListYear', {year})
            : t('settings.driving.spotListDate', {year, date: formatFullDate(refreshedAt)})
        }
        isOn={hasSpotAlerts}
        onChange={spotAlerts => trySave(() => profile.update({spotAlerts}))}
      />
      <VoiceSetting />
    </Card>
  );
}
