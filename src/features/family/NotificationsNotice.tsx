import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {Banner} from '../../shared/components/Banner';
import {usePermissionPrompt} from '../../shared/dialog/usePermissionPrompt';

/** Shown while the notification permission is missing. */
export function NotificationsNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const obtainPermission = usePermissionPrompt(permissions);
  const status = useStore(permissions.statuses, statuses => statuses.notifications);
  return status === null || status === 'granted' ? null : (
    <Banner
      icon={BellOff}
      tone="warning"
      message={t('family.prompts.notificationsMessage')}
      action={{
        label: t('family.prompts.notificationsAction'),
        onPress: () => obtainPermission('notifications'),
      }}
    />
  );
}
