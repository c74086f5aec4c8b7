import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {PERMISSION_NAMES, type PermissionName} from '../../ports/PermissionGateway';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {Chip} from '../../shared/components/Chip';
import {IconBadge} from '../../shared/components/IconBadge';
import {Screen} from '../../shared/components/Screen';
import {usePermissionPrompt} from '../../shared/dialog/usePermissionPrompt';
import {SPACING} from '../../shared/theme/metrics';

const ICONS = {location: MapPin, camera: Camera, notifications: Bell};

function PermissionCard({name}: {name: PermissionName}): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const obtainPermission = usePermissionPrompt(permissions);
  const status = useStore(permissions.statuses, statuses => statuses[name]);
  const isGranted = status === 'granted';
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon={ICONS[name]} />
        <AppText role="heading" variant="heading" style={styles.name}>
          {t(`settings.permissions.${name}.name`)}
        </AppText>
        <Chip
          icon={isGranted ? Check : CircleAlert}
          tone={isGranted ? 'success' : 'warning'}
          label={t(`settings.permissions.status.${status ?? 'checking'}`)}
        />
      </View>
      <AppText tone="neutral">{t(`settings.permissions.${name}.purpose`)}</AppText>
      {!isGranted && (
        <Button
          label={t(`settings.permissions.${name}.allow`)}
          variant="tinted"
          onPress={() => obtainPermission(name)}
        />
      )}
    </Card>
  );
}

export function PermissionsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {permissions} = useServices();
  return (
    <Screen title={t('settings.permissions.title')} onBack={navigation.goBack}>
      <AppText tone="neutral">{t('settings.permissions.intro')}</AppText>
      {PERMISSION_NAMES.map(name => (
        <PermissionCard key={name} name={name} />
      ))}
      <AppText variant="caption" tone="neutral">
        {t('settings.permissions.motionNote')}
      </AppText>
      <Button
        label={t('permissions.openSettings')}
        variant="link"
        onPress={() => permissions.openSettings()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md},
  name: {flexGrow: 1},
});
