import MapPin from 'lucide-react-native/icons/map-pin';
import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {usePosition} from '../../services/location/usePosition';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {usePermissionPrompt} from '../../shared/dialog/usePermissionPrompt';
import {SPACING} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';
import {FixCard} from './FixCard';

export function PositionPanel(): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const obtainPermission = usePermissionPrompt(useServices().permissions);
  const {fix: latestFix, problem} = usePosition();
  // The first address lookup builds its index, which must not delay the call buttons.
  const fix = useDeferredValue(latestFix, null);

  const permissionButton = (problem === 'noPermission' || problem === 'approximate') && (
    <Button
      label={t(`navigate.position.allow.${problem}`)}
      variant="tinted"
      icon={MapPin}
      onPress={() => obtainPermission('location')}
    />
  );

  if (fix !== null) {
    return <FixCard fix={fix}>{permissionButton}</FixCard>;
  }
  return (
    <Card title={t('emergency.position.title')}>
      <View style={styles.status}>
        {problem === null && <ActivityIndicator color={palette.primary.text} />}
        <AppText variant="heading">
          {t(`navigate.position.status.${problem ?? 'searching'}`)}
        </AppText>
      </View>
      <AppText>{t('emergency.position.withoutFix')}</AppText>
      {problem === 'noSignal' && (
        <AppText tone="neutral">{t('navigate.position.advice.noSignal')}</AppText>
      )}
      {permissionButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
