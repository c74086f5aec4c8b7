import {useNavigation} from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {PERMISSION_NAMES} from '../../ports/PermissionGateway';
import {useServices} from '../../services/ServicesContext';
import {Card} from '../../shared/components/Card';
import {ListRow} from '../../shared/components/ListRow';

export function AboutSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {device, permissions} = useServices();
  const grantedCount = useStore(
    permissions.statuses,
    statuses => PERMISSION_NAMES.filter(name => statuses[name] === 'granted').length,
  );
  return (
    <Card title={t('settings.about.title')}>
      <ListRow
        icon={ToggleRight}
        title={t('settings.permissions.title')}
        caption={t('settings.permissions.summary', {
          grantedCount,
          totalCount: PERMISSION_NAMES.length,
        })}
        onPress={() => navigation.navigate('Permissions')}
      />
      <ListRow
        icon={OctagonAlert}
        tone="warning"
        title={t('settings.about.safetyNotice')}
        onPress={() => navigation.navigate('SafetyNotice')}
      />
      <ListRow
        icon={ShieldCheck}
        tone="success"
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={Database}
        tone="accent"
        title={t('credits.title')}
        caption={t('credits.version', {version: device.appVersion})}
        onPress={() => navigation.navigate('Credits')}
      />
    </Card>
  );
}
