import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {GpsQuality} from '../../services/recorder/recorderState';
import {useServices} from '../../services/ServicesContext';
import {Chip} from '../../shared/components/Chip';
import {SPACING} from '../../shared/theme/metrics';
import type {Tone} from '../../shared/theme/palette';
import {useShortLayout} from './useShortLayout';

const GPS_TONES: Record<GpsQuality, Tone> = {
  searching: 'neutral',
  good: 'success',
  weak: 'warning',
  lost: 'danger',
};

export function DriveStatusChips(): ReactElement {
  const {t} = useTranslation();
  const {recorder, profile} = useServices();
  const isShort = useShortLayout();
  const gpsQuality = useStore(
    recorder.store,
    state => state.activeDrive?.gpsQuality ?? 'searching',
  );
  const isUnscored = useStore(
    recorder.store,
    state => state.activeDrive?.motionAccess === 'unavailable',
  );
  const hasAlerts = useStore(profile, state => state.spotAlerts);
  return (
    <View style={styles.row}>
      <Chip icon={MapPin} tone={GPS_TONES[gpsQuality]} label={t(`drive.gps.${gpsQuality}`)} />
      {!isShort && (
        <Chip
          icon={hasAlerts ? Volume2 : VolumeX}
          tone={hasAlerts ? 'primary' : 'neutral'}
          label={t(hasAlerts ? 'drive.alertsOn' : 'drive.alertsOff')}
        />
      )}
      {isUnscored && <Chip icon={TriangleAlert} tone="warning" label={t('drive.noMotion')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm},
});
